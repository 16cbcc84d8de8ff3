use serde_json::{Value, json};

use super::{
    create_draft, create_recipients, fetch_campaign, fetch_texted_indexes, get_recipient_number,
    post_send, run_for_seconds, spawn_line_with_draft, start_campaign,
};
use crate::{
    contacts::{create_contact, create_label, update_contact},
    support::ApiClient,
    texts::{CUSTOMER, OTHER_CUSTOMER, TestLine, collect_field},
};

pub async fn fetch_preview(client: &ApiClient, campaign: &Value) -> Value {
    let request = json!({ "labelIds": campaign["labelIds"], "body": campaign["body"] });
    client
        .post("/campaigns/preview", request)
        .await
        .expect_success()
}

/// The draft has two labels, and one contact with two numbers has both.
async fn spawn_line_with_overlapping_labels() -> (TestLine, Value) {
    let line = TestLine::spawn().await;
    let label_ids = json!([
        create_label(&line, "Clients").await,
        create_label(&line, "Leads").await
    ]);
    let contact = create_contact(&line, "Maria", &[CUSTOMER, OTHER_CUSTOMER]).await;
    update_contact(&line, &contact, json!({ "labelIds": label_ids })).await;
    let campaign = create_draft(&line, label_ids, "Sale").await;
    (line, campaign)
}

#[tokio::test]
async fn preview_and_send_both_exclude_blocked_and_opted_out_contacts() {
    let (line, campaign) = spawn_line_with_draft(3).await;
    line.set_blocked(&get_recipient_number(0), true).await;
    line.receive_text(&get_recipient_number(1), "STOP").await;

    let preview = fetch_preview(&line, &campaign).await;
    start_campaign(&line, &campaign).await;

    assert_eq!(preview["recipientCount"], 1);
    assert_eq!(
        collect_field(preview["excluded"].as_array().unwrap(), "/exclusionReason"),
        ["blocked", "opted_out"]
    );
    assert_eq!(fetch_texted_indexes(&line).await, [2]);
}

#[tokio::test]
async fn contact_with_two_labels_and_two_numbers_gets_one_text() {
    let (line, campaign) = spawn_line_with_overlapping_labels().await;

    start_campaign(&line, &campaign).await;
    run_for_seconds(&line, 3).await;

    assert_eq!(fetch_preview(&line, &campaign).await["duplicateCount"], 1);
    assert_eq!(
        collect_field(&line.fetch_accepted_texts().await, "/to"),
        [CUSTOMER]
    );
}

#[tokio::test]
async fn opt_out_from_a_second_number_excludes_the_contact() {
    let (line, campaign) = spawn_line_with_overlapping_labels().await;

    line.receive_text(OTHER_CUSTOMER, "STOP").await;

    assert_eq!(fetch_preview(&line, &campaign).await["recipientCount"], 0);
}

#[tokio::test]
async fn sample_is_the_exact_text_that_the_first_recipient_gets() {
    let (line, campaign) = spawn_line_with_draft(2).await;

    let preview = fetch_preview(&line, &campaign).await;
    start_campaign(&line, &campaign).await;

    assert_eq!(
        preview["sample"]["body"],
        "Hi Client0000\nReply STOP to opt out."
    );
    assert_eq!(
        line.fetch_accepted_texts().await[0]["body"],
        preview["sample"]["body"]
    );
}

#[tokio::test]
async fn campaign_without_labels_reaches_nobody() {
    let line = TestLine::spawn().await;
    create_recipients(&line, 2).await;

    let campaign = create_draft(&line, json!([]), "Sale").await;

    assert_eq!(
        fetch_preview(&line, &campaign).await["blocker"],
        "no_recipients"
    );
    post_send(&line, &campaign, json!({}))
        .await
        .assert_error(400, "no_recipients");
}

#[tokio::test]
async fn label_of_another_owner_selects_nobody() {
    let (line, campaign) = spawn_line_with_draft(2).await;
    let other_owner = line.app.create_owner().await;

    assert_eq!(
        fetch_preview(&other_owner, &campaign).await["recipients"],
        json!([])
    );
}

#[tokio::test]
async fn campaign_to_1001_recipients_is_refused_with_the_count() {
    let (line, campaign) = spawn_line_with_draft(1001).await;

    let response = post_send(&line, &campaign, json!({})).await;

    response.assert_error(400, "too_many_recipients");
    assert_eq!(
        response.body["message"],
        "campaign has 1001 recipients; it needs 1 to 1000"
    );
    assert_eq!(fetch_campaign(&line, &campaign).await["state"], "draft");
}

#[tokio::test]
async fn pending_registration_blocks_sending() {
    let (line, campaign) = spawn_line_with_draft(1).await;

    line.update_account(json!({ "registrationStatus": "pending" }))
        .await;

    assert_eq!(
        fetch_preview(&line, &campaign).await["blocker"],
        "registration_not_approved"
    );
    post_send(&line, &campaign, json!({}))
        .await
        .assert_error(403, "registration_not_approved");
}

#[tokio::test]
async fn grace_period_blocks_sending() {
    let (line, campaign) = spawn_line_with_draft(1).await;

    line.update_account(json!({ "subscriptionState": "grace" }))
        .await;

    post_send(&line, &campaign, json!({}))
        .await
        .assert_error(402, "subscription_required");
}

#[tokio::test]
async fn stop_notice_counts_toward_the_length_limit() {
    let line = TestLine::spawn().await;
    let label_ids = json!([create_recipients(&line, 1).await]);
    let max_length = 1600 - "\nReply STOP to opt out.".len();

    let longest_draft = create_draft(&line, label_ids.clone(), &"é".repeat(max_length)).await;
    let overlong_draft = create_draft(&line, label_ids, &"é".repeat(max_length + 1)).await;

    assert_eq!(
        post_send(&line, &longest_draft, json!({})).await.status,
        200
    );
    post_send(&line, &overlong_draft, json!({}))
        .await
        .assert_error(400, "message_too_long");
}
