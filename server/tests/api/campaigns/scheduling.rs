use serde_json::{Value, json};

use super::{
    cancel_campaign, fetch_campaign, fetch_texted_indexes, get_recipient_number, post_send,
    run_for_seconds, spawn_line_with_draft,
};
use crate::texts::{TestLine, collect_field};

/// The campaign has one recipient and is scheduled for 10:00 on the next day.
async fn spawn_line_with_scheduled_campaign() -> (TestLine, Value) {
    let (line, draft) = spawn_line_with_draft(1).await;
    let options = json!({ "scheduledAt": line.get_local_time(1, "10:00") });
    let campaign = post_send(&line, &draft, options).await.expect_success();
    (line, campaign)
}

async fn count_texts_at(line: &TestLine, time: &str) -> usize {
    line.set_local_time(1, time);
    line.fetch_accepted_texts().await.len()
}

#[tokio::test]
async fn campaign_starts_at_its_scheduled_time() {
    let (line, campaign) = spawn_line_with_scheduled_campaign().await;

    assert_eq!(campaign["state"], "scheduled");
    assert_eq!(count_texts_at(&line, "09:59:59").await, 0);
    assert_eq!(count_texts_at(&line, "10:00").await, 1);
}

#[tokio::test]
async fn campaign_cancelled_a_minute_before_its_time_sends_nothing() {
    let (line, campaign) = spawn_line_with_scheduled_campaign().await;

    line.set_local_time(1, "09:59");
    cancel_campaign(&line, &campaign).await;

    assert_eq!(count_texts_at(&line, "10:01").await, 0);
}

#[tokio::test]
async fn rescheduled_campaign_ignores_its_earlier_time() {
    let (line, campaign) = spawn_line_with_scheduled_campaign().await;

    post_send(
        &line,
        &campaign,
        json!({ "scheduledAt": line.get_local_time(1, "11:00") }),
    )
    .await
    .expect_success();

    assert_eq!(count_texts_at(&line, "10:30").await, 0);
    assert_eq!(count_texts_at(&line, "11:00").await, 1);
}

#[tokio::test]
async fn edited_campaign_stays_scheduled() {
    let (line, mut campaign) = spawn_line_with_scheduled_campaign().await;

    campaign["body"] = json!("Edited");
    line.post("/campaigns", campaign).await.expect_success();
    line.set_local_time(1, "10:00");

    assert_eq!(
        line.fetch_accepted_texts().await[0]["body"],
        "Edited\nReply STOP to opt out."
    );
}

#[tokio::test]
async fn recipients_are_resolved_when_sending_starts() {
    let (line, campaign) = spawn_line_with_scheduled_campaign().await;

    let contact = json!({ "name": "New", "phones": [get_recipient_number(1)], "labelIds": campaign["labelIds"] });
    line.post("/contacts", contact).await.expect_success();
    line.set_local_time(1, "10:00");
    run_for_seconds(&line, 1).await;

    assert_eq!(fetch_texted_indexes(&line).await, [0, 1]);
}

#[tokio::test]
async fn campaign_that_cannot_start_becomes_a_draft_and_notifies_the_owner() {
    let (line, campaign) = spawn_line_with_scheduled_campaign().await;

    line.update_account(json!({ "registrationStatus": "pending" }))
        .await;
    line.set_local_time(1, "10:00");

    let campaign = fetch_campaign(&line, &campaign).await;
    assert_eq!(campaign["state"], "draft");
    assert_eq!(campaign["startFailure"], "registration_not_approved");
    assert_eq!(
        collect_field(&line.fetch_pushes().await, "/title"),
        ["Campaign couldn’t start"]
    );
}

#[tokio::test]
async fn time_in_the_past_or_beyond_a_year_is_refused() {
    let (line, campaign) = spawn_line_with_draft(1).await;

    for day_index in [-1, 400] {
        let options = json!({ "scheduledAt": line.get_local_time(day_index, "10:00") });

        post_send(&line, &campaign, options)
            .await
            .assert_error(400, "invalid_schedule");
    }
}
