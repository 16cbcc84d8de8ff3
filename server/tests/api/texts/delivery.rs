use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::{Value, json};
use shopbell::providers::messaging::RejectionReason;
use shopbell_dev::fakes::messaging::SubmitBehavior;

use super::{CUSTOMER, TestLine, collect_field, get_id};
use crate::support::{ApiResponse, wait_until};

async fn create_failed_text(line: &TestLine, body: &str) -> Value {
    line.set_carrier_behavior(SubmitBehavior::Reject(RejectionReason::Other));
    let message = line
        .fetch_message(&line.send_text(CUSTOMER, body).await)
        .await;
    line.set_carrier_behavior(SubmitBehavior::AcceptWithoutReceipt);
    message
}

/// Leaves the carrier unavailable.
async fn create_queued_text(line: &TestLine, body: &str) -> Value {
    line.app.fakes.faults.write().carrier_unavailable = true;
    line.fetch_message(&line.send_text(CUSTOMER, body).await)
        .await
}

fn restore_carrier(line: &TestLine) {
    line.app.fakes.faults.write().carrier_unavailable = false;
    line.app.advance_clock(SignedDuration::from_secs(5));
}

pub async fn retry_text(line: &TestLine, message: &Value, attempt: i32) -> Value {
    let path = format!("/messages/{}/retry", get_id(message));
    line.post(&path, json!({ "attempt": attempt }))
        .await
        .expect_success()
}

async fn delete_text(line: &TestLine, message: &Value) -> ApiResponse {
    line.delete(&format!("/messages/{}", get_id(message))).await
}

#[tokio::test]
async fn texts_queued_during_an_outage_leave_in_order() {
    let line = TestLine::spawn().await;
    for body in ["1", "2", "3", "4"] {
        create_queued_text(&line, body).await;
    }

    restore_carrier(&line);

    assert_eq!(
        collect_field(&line.fetch_accepted_texts().await, "/body"),
        ["1", "2", "3", "4"]
    );
}

#[tokio::test]
async fn text_fails_after_an_outage_of_an_hour() {
    let line = TestLine::spawn().await;
    let message = create_queued_text(&line, "Hi").await;

    line.app.advance_clock(SignedDuration::from_hours(1));

    assert_eq!(
        line.fetch_message(&message).await["failureReason"],
        "carrier_unavailable"
    );
}

#[tokio::test]
async fn queued_text_fails_when_the_subscription_expires() {
    let line = TestLine::spawn().await;
    let message = create_queued_text(&line, "Hi").await;

    line.update_account(json!({ "subscriptionState": "expired" }))
        .await;
    restore_carrier(&line);

    assert_eq!(
        line.fetch_message(&message).await["failureReason"],
        "line_inactive"
    );
}

#[tokio::test]
async fn refusal_of_an_unregistered_sender_is_explained_on_the_message() {
    let line = TestLine::spawn().await;
    line.update_account(json!({ "registrationStatus": "pending" }))
        .await;
    line.set_carrier_behavior(SubmitBehavior::Reject(RejectionReason::SenderNotRegistered));

    let message = line.send_text(CUSTOMER, "Hi").await;

    assert_eq!(
        line.fetch_message(&message).await["failureReason"],
        "sender_not_registered"
    );
}

#[tokio::test]
async fn lost_submit_response_fails_the_text_without_a_resend() {
    let line = TestLine::spawn().await;
    line.set_carrier_behavior(SubmitBehavior::AcceptAndDisconnect);

    let message = line
        .fetch_message(&line.send_text(CUSTOMER, "Hi").await)
        .await;
    line.app.advance_clock(SignedDuration::from_mins(10));

    assert_eq!(message["failureReason"], "outcome_unknown");
    assert_eq!(line.fetch_accepted_texts().await.len(), 1);
}

#[tokio::test]
async fn crash_during_a_submit_fails_that_text_and_sends_the_next() {
    let crashing_line = TestLine::spawn().await;
    crashing_line.set_carrier_behavior(SubmitBehavior::AcceptWithoutResponse);
    let interrupted_message = crashing_line.send_text(CUSTOMER, "1").await;
    crashing_line.send_text(CUSTOMER, "2").await;
    crashing_line.wait_for_accepted_text().await;
    let line = crashing_line.spawn_second_instance().await;

    drop(crashing_line);
    line.app.advance_clock(SignedDuration::from_secs(20));

    assert_eq!(
        line.fetch_message(&interrupted_message).await["failureReason"],
        "outcome_unknown"
    );
    assert_eq!(
        collect_field(&line.fetch_accepted_texts().await, "/body"),
        ["1", "2"]
    );
}

#[tokio::test]
async fn submit_response_during_a_database_outage_is_recorded_afterwards() {
    let line = TestLine::spawn().await;
    line.set_carrier_behavior(SubmitBehavior::AcceptWithoutResponse);
    let path = format!(
        "/messages/{}",
        get_id(&line.send_text(CUSTOMER, "Hi").await)
    );
    line.wait_for_accepted_text().await;

    line.app.set_database_reachable(false).await;
    line.app.fakes.messaging.release_response();
    line.get(&path)
        .await
        .assert_error(503, "service_unavailable");
    line.app.set_database_reachable(true).await;

    wait_until("the text is sent", async || {
        line.get(&path).await.body["status"] == "sent"
    })
    .await;
}

#[tokio::test]
async fn failed_text_waits_for_a_retry_while_a_queued_one_is_sent() {
    let line = TestLine::spawn().await;
    let failed_message = create_failed_text(&line, "Failed").await;
    line.set_local_time(4, "10:00");
    create_queued_text(&line, "Queued").await;

    restore_carrier(&line);

    assert_eq!(
        collect_field(&line.fetch_accepted_texts().await, "/body"),
        ["Queued"]
    );
    assert_eq!(
        line.fetch_message(&failed_message).await["status"],
        "failed"
    );
}

#[tokio::test]
async fn concurrent_retries_of_one_attempt_send_once() {
    let line = TestLine::spawn().await;
    let message = create_failed_text(&line, "Hi").await;

    join_all((0..6).map(|_| retry_text(&line, &message, 2))).await;

    assert_eq!(line.fetch_accepted_texts().await.len(), 1);
    assert_eq!(line.fetch_message(&message).await["status"], "sent");
}

#[tokio::test]
async fn attempt_that_has_failed_is_not_started_again() {
    let line = TestLine::spawn().await;
    let message = create_failed_text(&line, "Hi").await;
    line.set_carrier_behavior(SubmitBehavior::AcceptAndDisconnect);
    retry_text(&line, &message, 2).await;
    line.app.run_due_jobs().await;

    let repeated_response = retry_text(&line, &message, 2).await;

    assert_eq!(repeated_response["status"], "failed");
    assert_eq!(line.fetch_accepted_texts().await.len(), 1);
}

#[tokio::test]
async fn retry_moves_the_text_to_the_end_of_its_thread() {
    let line = TestLine::spawn().await;
    let message = create_failed_text(&line, "Retried").await;
    line.receive_text(CUSTOMER, "Hello?").await;

    retry_text(&line, &message, 2).await;

    assert_eq!(
        collect_field(&line.fetch_conversation(CUSTOMER).await, "/body"),
        ["Hello?", "Retried"]
    );
}

#[tokio::test]
async fn deleted_queued_text_is_never_sent() {
    let line = TestLine::spawn().await;
    let message = create_queued_text(&line, "Deleted").await;
    create_queued_text(&line, "Remaining").await;

    delete_text(&line, &message).await.expect_success();
    restore_carrier(&line);

    assert_eq!(
        collect_field(&line.fetch_accepted_texts().await, "/body"),
        ["Remaining"]
    );
}

#[tokio::test]
async fn deleting_the_only_answer_restores_the_thread() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "Free today?").await;
    let expected_thread = line.fetch_thread(CUSTOMER).await;
    let message = create_failed_text(&line, "Yes").await;

    delete_text(&line, &message).await.expect_success();

    assert_eq!(line.fetch_thread(CUSTOMER).await, expected_thread);
}

#[tokio::test]
async fn text_that_is_being_submitted_cannot_be_deleted() {
    let line = TestLine::spawn().await;
    line.set_carrier_behavior(SubmitBehavior::AcceptWithoutResponse);
    let message = line.send_text(CUSTOMER, "Hi").await;

    line.wait_for_accepted_text().await;

    delete_text(&line, &message)
        .await
        .assert_error(409, "message_not_deletable");
}
