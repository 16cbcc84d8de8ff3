use futures_util::future::join_all;
use serde_json::{Value, json};

use super::{
    MAIN_NUMBER, OTHER_NUMBER, create_contact, create_label, fetch_contact, fetch_names,
    get_contact_path, post_label, update_contact,
};
use crate::support::{TestApp, TestOwner};

async fn create_owner_with_two_clients(app: &TestApp) -> (TestOwner, [Value; 2]) {
    let owner = app.create_owner().await;
    let label_id = create_label(&owner, "Clients").await;
    let create_client = async |phone| {
        let contact = json!({ "name": "", "phones": [phone], "labelIds": [label_id] });
        owner.post("/contacts", contact).await.expect_success()
    };
    let contacts = [
        create_client(MAIN_NUMBER).await,
        create_client(OTHER_NUMBER).await,
    ];
    (owner, contacts)
}

#[tokio::test]
async fn labels_are_listed_oldest_first_with_their_contact_counts() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let leads_id = create_label(&owner, "Leads").await;
    let clients_id = create_label(&owner, "Clients").await;
    let contact = create_contact(&owner, "Maria", &[MAIN_NUMBER, OTHER_NUMBER]).await;
    update_contact(&owner, &contact, json!({ "labelIds": [clients_id] })).await;

    let labels = owner.get_items("/labels").await;

    assert_eq!(
        labels,
        [
            json!({ "id": leads_id, "name": "Leads", "color": "#3572F0", "contactCount": 0 }),
            json!({ "id": clients_id, "name": "Clients", "color": "#3572F0", "contactCount": 1 }),
        ]
    );
}

#[tokio::test]
async fn contact_count_ignores_a_repeated_assignment() {
    let app = TestApp::spawn().await;
    let (owner, [maria, _]) = create_owner_with_two_clients(&app).await;

    let assignment = json!({ "contactIds": [maria["id"]], "addLabelIds": maria["labelIds"] });
    owner
        .post("/contacts/labels", assignment)
        .await
        .expect_success();

    assert_eq!(owner.get_items("/labels").await[0]["contactCount"], 2);
}

#[tokio::test]
async fn contact_count_falls_when_a_contact_loses_the_label() {
    let app = TestApp::spawn().await;
    let (owner, [maria, _]) = create_owner_with_two_clients(&app).await;

    update_contact(&owner, &maria, json!({ "labelIds": [] })).await;

    assert_eq!(owner.get_items("/labels").await[0]["contactCount"], 1);
}

#[tokio::test]
async fn contact_count_falls_when_a_contact_is_deleted() {
    let app = TestApp::spawn().await;
    let (owner, [maria, _]) = create_owner_with_two_clients(&app).await;

    owner
        .delete(&get_contact_path(&maria))
        .await
        .expect_success();

    assert_eq!(owner.get_items("/labels").await[0]["contactCount"], 1);
}

#[tokio::test]
async fn name_is_limited_to_30_characters() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    post_label(&owner, &"é".repeat(30)).await.expect_success();
    let response = post_label(&owner, &"é".repeat(31)).await;

    response.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn name_is_unique_ignoring_case() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    create_label(&owner, "Café").await;

    let response = post_label(&owner, " CAFÉ ").await;

    response.assert_error(409, "label_name_taken");
}

#[tokio::test]
async fn color_must_be_hexadecimal() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let label = json!({ "name": "Clients", "color": "blue" });
    let response = owner.post("/labels", label).await;

    response.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn concurrent_requests_on_two_instances_stop_at_50_labels() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let second_app = app.spawn_second_instance().await;
    let clients = [(*owner).clone(), second_app.sign_in(&owner.email).await];
    let names: Vec<String> = (0..60).map(|index| format!("Label {index}")).collect();

    let requests = clients.iter().cycle().zip(&names);
    let responses = join_all(requests.map(|(client, name)| post_label(client, name))).await;

    let refusals = responses
        .iter()
        .filter(|response| response.body["code"] == "label_limit_reached");
    assert_eq!(refusals.count(), 10);
    assert_eq!(owner.get_items("/labels").await.len(), 50);
}

#[tokio::test]
async fn label_can_be_renamed_and_recolored() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let path = format!("/labels/{}", create_label(&owner, "clients").await);

    let changes = json!({ "name": "Clients", "color": "#2c9a45" });
    owner.patch(&path, changes).await.expect_success();

    let label = &owner.get_items("/labels").await[0];
    assert_eq!([&label["name"], &label["color"]], ["Clients", "#2C9A45"]);
}

#[tokio::test]
async fn rename_to_the_name_of_another_label_is_refused() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    create_label(&owner, "Clients").await;
    let path = format!("/labels/{}", create_label(&owner, "Leads").await);

    let response = owner.patch(&path, json!({ "name": "clients" })).await;

    response.assert_error(409, "label_name_taken");
}

#[tokio::test]
async fn deleting_a_label_keeps_its_contacts() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let label_id = create_label(&owner, "Clients").await;
    let contact = create_contact(&owner, "Maria", &[MAIN_NUMBER]).await;
    update_contact(&owner, &contact, json!({ "labelIds": [label_id] })).await;

    let response = owner.delete(&format!("/labels/{label_id}")).await;

    response.expect_success();
    assert_eq!(fetch_contact(&owner, &contact).await["labelIds"], json!([]));
}

#[tokio::test]
async fn label_of_another_owner_is_not_found() {
    let app = TestApp::spawn().await;
    let label_id = create_label(&*app.create_owner().await, "Clients").await;
    let (other_owner, path) = (app.create_owner().await, format!("/labels/{label_id}"));

    for response in [
        other_owner.patch(&path, json!({ "name": "Mine" })).await,
        other_owner.delete(&path).await,
    ] {
        response.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn assignment_moves_several_contacts_between_labels() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let leads_id = create_label(&owner, "Leads").await;
    let clients_id = create_label(&owner, "Clients").await;
    let maria = create_contact(&owner, "Maria", &[MAIN_NUMBER]).await;
    let luis = create_contact(&owner, "Luis", &[OTHER_NUMBER]).await;
    update_contact(
        &owner,
        &maria,
        json!({ "labelIds": [leads_id, clients_id] }),
    )
    .await;

    let assignment = json!({
        "contactIds": [maria["id"], luis["id"]],
        "addLabelIds": [clients_id],
        "removeLabelIds": [leads_id],
    });
    owner
        .post("/contacts/labels", assignment)
        .await
        .expect_success();

    for contact in [maria, luis] {
        let label_ids = &fetch_contact(&owner, &contact).await["labelIds"];
        assert_eq!(*label_ids, json!([clients_id]));
    }
}

#[tokio::test]
async fn assignment_with_a_contact_of_another_owner_changes_nothing() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let label_id = create_label(&owner, "Clients").await;
    let maria = create_contact(&owner, "Maria", &[MAIN_NUMBER]).await;
    let luis = create_contact(&*app.create_owner().await, "Luis", &[OTHER_NUMBER]).await;

    let assignment = json!({ "contactIds": [maria["id"], luis["id"]], "addLabelIds": [label_id] });
    let response = owner.post("/contacts/labels", assignment).await;

    response.assert_error(404, "not_found");
    let labeled_names = fetch_names(&owner, &format!("/contacts?labelId={label_id}")).await;
    assert!(labeled_names.is_empty());
}
