use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use futures_util::future::join_all;
use jiff::{SignedDuration, Timestamp};
use serde_json::{Value, json};
use shopbell::{db::schema::messages, messages::MessageStatus};
use shopbell_dev::fakes::messaging::SubmitBehavior;

use super::{
    cancel_campaign, create_draft, fetch_campaign, fetch_texted_indexes, get_path,
    get_recipient_number, post_send, run_for_seconds, spawn_line_with_draft,
    spawn_line_with_started_campaign, start_campaign,
};
use crate::texts::{CUSTOMER, collect_field, get_id, upload_sample_image};

fn get_shortest_interval(texts: &[Value]) -> SignedDuration {
    let get_time = |text: &Value| text["at"].as_str().unwrap().parse::<Timestamp>().unwrap();
    texts
        .windows(2)
        .map(|pair| get_time(&pair[0]).duration_until(get_time(&pair[1])))
        .min()
        .unwrap()
}

#[tokio::test]
async fn two_instances_send_five_texts_at_least_one_second_apart() {
    let (line, campaign) = spawn_line_with_draft(5).await;
    let instances = [&line, &line.spawn_second_instance().await];
    post_send(
        &line,
        &campaign,
        json!({ "scheduledAt": line.get_local_time(0, "10:00:01") }),
    )
    .await
    .expect_success();

    for _ in 0..20 {
        for instance in instances {
            instance.app.advance_clock(SignedDuration::from_millis(400));
        }
        join_all(instances.map(|instance| instance.app.run_due_jobs())).await;
    }

    assert_eq!(fetch_texted_indexes(&line).await, [0, 1, 2, 3, 4]);
    assert!(
        get_shortest_interval(&line.fetch_accepted_texts().await) >= SignedDuration::from_secs(1)
    );
}

#[tokio::test]
async fn two_campaigns_share_one_text_a_second() {
    let (line, campaign) = spawn_line_with_started_campaign(3).await;

    start_campaign(
        &line,
        &create_draft(&line, campaign["labelIds"].clone(), "Second").await,
    )
    .await;
    run_for_seconds(&line, 5).await;

    let texts = line.fetch_accepted_texts().await;
    assert_eq!(texts.len(), 6);
    assert_eq!(get_shortest_interval(&texts), SignedDuration::from_secs(1));
}

#[tokio::test]
async fn concurrent_send_requests_start_the_campaign_once() {
    let (line, campaign) = spawn_line_with_draft(2).await;

    let responses = join_all((0..4).map(|_| post_send(&line, &campaign, json!({})))).await;
    run_for_seconds(&line, 5).await;

    assert!(responses.iter().all(|response| response.is_success()));
    assert_eq!(fetch_texted_indexes(&line).await, [0, 1]);
}

#[tokio::test]
async fn campaign_to_1000_recipients_ends_with_counts_that_equal_its_rows() {
    let (line, campaign) = spawn_line_with_draft(1000).await;
    line.set_carrier_behavior(SubmitBehavior::DeliverBeforeResponse);
    line.app.fakes.faults.write().rejected_numbers = [0, 500, 999].map(get_recipient_number).into();

    start_campaign(&line, &campaign).await;
    run_for_seconds(&line, 999).await;

    let campaign = fetch_campaign(&line, &campaign).await;
    let mut connection = line.app.get_connection().await;
    let statuses: Vec<MessageStatus> = messages::table
        .select(messages::status)
        .load(&mut connection)
        .await
        .unwrap();
    let count_rows = |expected_status| {
        statuses
            .iter()
            .filter(|status| **status == expected_status)
            .count()
    };
    assert_eq!(campaign["state"], "done");
    assert_eq!(
        campaign["counts"],
        json!({ "sent": 997, "delivered": 997, "failed": 3, "optedOut": 0 })
    );
    assert_eq!(
        [
            statuses.len(),
            count_rows(MessageStatus::Delivered),
            count_rows(MessageStatus::Failed)
        ],
        [1000, 997, 3]
    );
}

#[tokio::test]
async fn progress_gives_the_remaining_texts_and_time() {
    let (line, campaign) = spawn_line_with_started_campaign(5).await;

    run_for_seconds(&line, 1).await;

    let campaign = fetch_campaign(&line, &campaign).await;
    assert_eq!(campaign["counts"]["sent"], 2);
    assert_eq!(campaign["remainingCount"], 3);
    assert_eq!(campaign["remainingDurationSec"], 3);
}

#[tokio::test]
async fn sent_is_cumulative_and_repeated_receipts_count_once() {
    let (line, campaign) = spawn_line_with_started_campaign(3).await;
    run_for_seconds(&line, 2).await;
    let texts = line.fetch_accepted_texts().await;

    for (index, status) in [
        (0, "delivered"),
        (0, "sent"),
        (0, "delivered"),
        (1, "failed"),
    ] {
        line.receive_receipt(&texts[index], status).await;
    }

    let expected_counts = json!({ "sent": 3, "delivered": 1, "failed": 1, "optedOut": 0 });
    assert_eq!(
        fetch_campaign(&line, &campaign).await["counts"],
        expected_counts
    );
}

#[tokio::test]
async fn rejected_recipient_is_listed_and_affects_no_other() {
    let (line, campaign) = spawn_line_with_started_campaign(3).await;

    line.app.fakes.faults.write().rejected_numbers = vec![get_recipient_number(1)];
    run_for_seconds(&line, 2).await;

    let failures = line
        .get_items(&format!("{}/failures", get_path(&campaign)))
        .await;
    assert_eq!(fetch_texted_indexes(&line).await, [0, 2]);
    assert_eq!(
        collect_field(&failures, "/contact/name"),
        ["Client0001 Doe"]
    );
    assert_eq!(failures[0]["failureReason"], "invalid_destination");
}

#[tokio::test]
async fn contact_outside_the_allowed_countries_visibly_fails() {
    let (line, campaign) = spawn_line_with_draft(1).await;
    let contact =
        json!({ "name": "Abroad", "phones": ["+442079460958"], "labelIds": campaign["labelIds"] });
    line.post("/contacts", contact).await.expect_success();

    start_campaign(&line, &campaign).await;

    assert!(line.fetch_accepted_texts().await.is_empty());
    assert_eq!(
        fetch_campaign(&line, &campaign).await["counts"]["failed"],
        1
    );
}

#[tokio::test]
async fn crash_during_a_submit_texts_nobody_twice() {
    let (crashing_line, campaign) = spawn_line_with_draft(3).await;
    crashing_line.set_carrier_behavior(SubmitBehavior::AcceptWithoutResponse);
    post_send(&crashing_line, &campaign, json!({}))
        .await
        .expect_success();
    crashing_line.wait_for_accepted_text().await;
    let line = crashing_line.spawn_second_instance().await;

    drop(crashing_line);
    line.app.advance_clock(SignedDuration::from_secs(20));
    run_for_seconds(&line, 3).await;

    let failures = line
        .get_items(&format!("{}/failures", get_path(&campaign)))
        .await;
    assert_eq!(fetch_texted_indexes(&line).await, [0, 1, 2]);
    assert_eq!(
        collect_field(&failures, "/failureReason"),
        ["outcome_unknown"]
    );
}

#[tokio::test]
async fn cancel_during_sending_stops_the_remaining_texts() {
    let (line, campaign) = spawn_line_with_started_campaign(3).await;

    cancel_campaign(&line, &campaign).await;
    run_for_seconds(&line, 3).await;

    assert_eq!(fetch_texted_indexes(&line).await, [0]);
    assert_eq!(fetch_campaign(&line, &campaign).await["state"], "cancelled");
}

#[tokio::test]
async fn account_deletion_stops_the_remaining_texts() {
    let (line, _campaign) = spawn_line_with_started_campaign(3).await;

    line.delete("/account").await.expect_success();
    run_for_seconds(&line, 3).await;

    assert_eq!(fetch_texted_indexes(&line).await, [0]);
}

#[tokio::test]
async fn search_omits_campaign_texts() {
    let (line, _campaign) = spawn_line_with_started_campaign(1).await;

    let results = line.get("/search?query=Hi").await.expect_success();

    assert_eq!(results["messages"], json!([]));
}

#[tokio::test]
async fn owner_is_notified_when_the_campaign_finishes() {
    let (line, campaign) = spawn_line_with_started_campaign(2).await;

    run_for_seconds(&line, 3).await;

    let pushes = line.fetch_pushes().await;
    assert_eq!(
        collect_field(&pushes, "/body"),
        ["Spring sale: 2 of 2 sent."]
    );
    assert_eq!(pushes[0]["data"]["campaignId"], campaign["id"]);
}

#[tokio::test]
async fn campaign_text_is_in_the_timeline_but_leaves_the_inbox_unchanged() {
    let (line, campaign) = spawn_line_with_draft(2).await;
    line.receive_text(&get_recipient_number(0), "Older").await;
    line.set_local_time(0, "10:01");
    line.receive_text(CUSTOMER, "Newer").await;
    let expected_threads = line.get_items("/threads").await;

    start_campaign(&line, &campaign).await;
    run_for_seconds(&line, 1).await;

    assert_eq!(line.get_items("/threads").await, expected_threads);
    assert_eq!(
        line.fetch_conversation(&get_recipient_number(1)).await[0]["campaignId"],
        campaign["id"]
    );
}

#[tokio::test]
async fn campaign_image_reaches_the_carrier() {
    let (line, mut campaign) = spawn_line_with_draft(1).await;
    campaign["attachmentId"] = upload_sample_image(&line).await["id"].take();
    line.post("/campaigns", campaign.clone())
        .await
        .expect_success();

    start_campaign(&line, &campaign).await;

    assert_eq!(
        line.fetch_accepted_texts().await[0]["mediaUrls"]
            .as_array()
            .unwrap()
            .len(),
        1
    );
}

#[tokio::test]
async fn failed_campaign_text_cannot_be_retried() {
    let (line, _campaign) = spawn_line_with_started_campaign(1).await;
    line.receive_receipt(&line.fetch_accepted_texts().await[0], "failed")
        .await;
    let messages = line.fetch_conversation(&get_recipient_number(0)).await;

    let response = line
        .post(
            &format!("/messages/{}/retry", get_id(&messages[0])),
            json!({ "attempt": 2 }),
        )
        .await;

    response.assert_error(409, "message_not_retryable");
}
