use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use super::{
    create_draft, fetch_campaign, get_path, spawn_line_with_draft, spawn_line_with_started_campaign,
};
use crate::texts::{TestLine, collect_field};

#[tokio::test]
async fn incomplete_draft_is_saved_while_registration_is_pending() {
    let line = TestLine::spawn().await;
    line.update_account(json!({ "registrationStatus": "pending" }))
        .await;

    let campaign = create_draft(&line, json!([]), "").await;

    assert_eq!(campaign["state"], "draft");
}

#[tokio::test]
async fn edited_draft_moves_to_the_top_of_the_list() {
    let line = TestLine::spawn().await;
    let campaign = create_draft(&line, json!([]), "First").await;
    create_draft(&line, json!([]), "Second").await;
    line.set_local_time(0, "10:01");

    let content = json!({ "id": campaign["id"], "name": "", "labelIds": [], "body": "Edited" });
    line.post("/campaigns", content).await.expect_success();

    assert_eq!(
        collect_field(&line.get_items("/campaigns").await, "/body"),
        ["Edited", "Second"]
    );
}

#[tokio::test]
async fn concurrent_requests_with_one_id_save_one_draft() {
    let line = TestLine::spawn().await;
    let request = json!({ "id": Uuid::now_v7(), "name": "", "labelIds": [], "body": "Sale" });

    let responses = join_all((0..4).map(|_| line.post("/campaigns", request.clone()))).await;

    assert!(responses.iter().all(|response| response.is_success()));
    let campaigns = line.get_items("/campaigns").await;
    assert_eq!(collect_field(&campaigns, "/id"), [request["id"].clone()]);
}

#[tokio::test]
async fn deleted_draft_leaves_the_list() {
    let (line, campaign) = spawn_line_with_draft(1).await;

    line.delete(&get_path(&campaign)).await.expect_success();

    assert!(line.get_items("/campaigns").await.is_empty());
}

#[tokio::test]
async fn deleted_label_leaves_the_campaign() {
    let (line, campaign) = spawn_line_with_draft(1).await;

    line.delete(&format!(
        "/labels/{}",
        campaign["labelIds"][0].as_str().unwrap()
    ))
    .await
    .expect_success();

    assert_eq!(
        fetch_campaign(&line, &campaign).await["labelIds"],
        json!([])
    );
}

#[tokio::test]
async fn started_campaign_can_be_neither_edited_nor_deleted() {
    let (line, campaign) = spawn_line_with_started_campaign(2).await;
    let path = get_path(&campaign);

    line.post("/campaigns", campaign)
        .await
        .assert_error(409, "campaign_not_editable");
    line.delete(&path)
        .await
        .assert_error(409, "campaign_not_editable");
}

#[tokio::test]
async fn campaign_and_label_of_another_owner_are_not_found() {
    let (line, campaign) = spawn_line_with_draft(1).await;
    let (other_owner, path) = (line.app.create_owner().await, get_path(&campaign));

    for response in [
        other_owner.get(&path).await,
        other_owner.get(&format!("{path}/replies")).await,
        other_owner.get(&format!("{path}/failures")).await,
        other_owner
            .post(
                "/campaigns",
                json!({ "id": campaign["id"], "name": "", "labelIds": [], "body": "" }),
            )
            .await,
        other_owner.post(&format!("{path}/send"), json!({})).await,
        other_owner.post(&format!("{path}/cancel"), json!({})).await,
        other_owner.delete(&path).await,
        other_owner
            .post(
                "/campaigns",
                json!({ "name": "", "labelIds": campaign["labelIds"], "body": "" }),
            )
            .await,
    ] {
        response.assert_error(404, "not_found");
    }
}
