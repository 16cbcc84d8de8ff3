use serde_json::{Value, json};
use shopbell_dev::fakes::messaging::SubmitBehavior;

use super::{
    cancel_campaign, fetch_campaign, fetch_texted_indexes, get_recipient_number, post_send,
    preview::fetch_preview, run_for_seconds, spawn_line_with_draft,
    spawn_line_with_started_campaign, start_campaign,
};
use crate::texts::{TestLine, collect_field};

/// The carrier has throttled the first of two texts, and accepts texts again.
async fn spawn_line_with_throttled_campaign() -> (TestLine, Value) {
    let (line, campaign) = spawn_line_with_draft(2).await;
    line.set_carrier_behavior(SubmitBehavior::Throttle);
    start_campaign(&line, &campaign).await;
    line.set_carrier_behavior(SubmitBehavior::AcceptWithoutReceipt);
    (line, campaign)
}

#[tokio::test]
async fn preview_during_quiet_hours_gives_their_end() {
    let (line, campaign) = spawn_line_with_draft(1).await;

    line.set_local_time(0, "21:00");

    assert_eq!(
        fetch_preview(&line, &campaign).await["quietHoursEndAt"],
        json!(line.get_local_time(1, "09:00"))
    );
}

#[tokio::test]
async fn campaign_that_runs_into_quiet_hours_waits_until_nine() {
    let (line, campaign) = spawn_line_with_draft(2).await;
    line.set_local_time(0, "19:59:59");

    start_campaign(&line, &campaign).await;
    run_for_seconds(&line, 3).await;
    let waiting_campaign = fetch_campaign(&line, &campaign).await;
    line.set_local_time(1, "09:00");

    assert_eq!(waiting_campaign["counts"]["sent"], 1);
    assert_eq!(waiting_campaign["waitReason"], "quiet_hours");
    assert_eq!(fetch_texted_indexes(&line).await, [0, 1]);
}

#[tokio::test]
async fn urgent_campaign_ignores_quiet_hours() {
    let (line, campaign) = spawn_line_with_draft(1).await;
    line.set_local_time(0, "22:00");

    post_send(&line, &campaign, json!({ "ignoreQuietHours": true }))
        .await
        .expect_success();

    assert_eq!(fetch_texted_indexes(&line).await, [0]);
}

#[tokio::test]
async fn campaign_waits_at_the_daily_cap_and_resumes_the_next_day() {
    let (line, campaign) = spawn_line_with_draft(2).await;
    line.set_daily_text_count(4999).await;

    start_campaign(&line, &campaign).await;
    run_for_seconds(&line, 3).await;
    let waiting_campaign = fetch_campaign(&line, &campaign).await;
    line.set_local_time(1, "09:00");

    assert_eq!(waiting_campaign["waitReason"], "daily_limit");
    assert_eq!(
        waiting_campaign["resumesAt"],
        json!(line.get_local_time(1, "09:00"))
    );
    assert_eq!(fetch_texted_indexes(&line).await, [0, 1]);
}

#[tokio::test]
async fn campaign_waits_at_a_carrier_rate_limit_and_resumes() {
    let (line, campaign) = spawn_line_with_throttled_campaign().await;
    let waiting_campaign = fetch_campaign(&line, &campaign).await;

    run_for_seconds(&line, 10).await;

    assert_eq!(waiting_campaign["waitReason"], "carrier_rate_limit");
    assert_eq!(fetch_texted_indexes(&line).await, [0, 1]);
}

#[tokio::test]
async fn manual_text_does_not_wait_behind_a_campaign_text_to_the_same_number() {
    let (line, _campaign) = spawn_line_with_throttled_campaign().await;

    line.send_text(&get_recipient_number(0), "On my way").await;

    assert_eq!(
        collect_field(&line.fetch_accepted_texts().await, "/body"),
        ["On my way"]
    );
}

#[tokio::test]
async fn opt_out_stops_a_text_that_the_carrier_has_deferred() {
    let (line, _campaign) = spawn_line_with_throttled_campaign().await;

    line.receive_text(&get_recipient_number(0), "STOP").await;
    run_for_seconds(&line, 10).await;

    assert_eq!(fetch_texted_indexes(&line).await, [1]);
}

#[tokio::test]
async fn cancel_removes_a_text_that_the_carrier_has_deferred() {
    let (line, campaign) = spawn_line_with_throttled_campaign().await;

    cancel_campaign(&line, &campaign).await;
    run_for_seconds(&line, 10).await;

    assert!(line.fetch_accepted_texts().await.is_empty());
    assert!(
        line.fetch_conversation(&get_recipient_number(0))
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn registration_is_checked_before_each_text() {
    let (line, campaign) = spawn_line_with_started_campaign(2).await;

    line.update_account(json!({ "registrationStatus": "rejected" }))
        .await;
    run_for_seconds(&line, 3).await;

    assert_eq!(fetch_texted_indexes(&line).await, [0]);
    assert_eq!(
        fetch_campaign(&line, &campaign).await["waitReason"],
        "registration_not_approved"
    );
}

#[tokio::test]
async fn campaign_waits_for_an_expired_subscription_to_be_renewed() {
    let (line, campaign) = spawn_line_with_started_campaign(2).await;
    line.update_account(json!({ "subscriptionState": "expired" }))
        .await;
    run_for_seconds(&line, 3).await;
    let waiting_campaign = fetch_campaign(&line, &campaign).await;

    line.update_account(json!({ "subscriptionState": "active" }))
        .await;
    run_for_seconds(&line, 5).await;

    assert_eq!(waiting_campaign["waitReason"], "subscription_required");
    assert_eq!(fetch_texted_indexes(&line).await, [0, 1]);
}
