use serde_json::Value;
use shopbell_dev::fakes::messaging::SubmitBehavior;

use super::{CUSTOMER, TestLine, delivery::retry_text};

async fn send_with_receipts(line: &TestLine, statuses: &[&str]) -> Value {
    let message = line.send_text(CUSTOMER, "Hi").await;
    let accepted_text = line.fetch_accepted_texts().await.pop().unwrap();
    for status in statuses {
        line.receive_receipt(&accepted_text, status).await;
    }
    line.fetch_message(&message).await
}

#[tokio::test]
async fn delivered_wins_in_any_order_of_receipts() {
    let line = TestLine::spawn().await;

    for statuses in [
        ["sent", "delivered", "delivered"],
        ["delivered", "sent", "delivered"],
        ["delivered", "failed", "sent"],
        ["failed", "delivered", "failed"],
    ] {
        assert_eq!(
            send_with_receipts(&line, &statuses).await["status"],
            "delivered",
            "{statuses:?}"
        );
    }
}

#[tokio::test]
async fn receipt_that_precedes_the_submit_response_is_applied() {
    let line = TestLine::spawn().await;
    line.set_carrier_behavior(SubmitBehavior::DeliverBeforeResponse);

    let message = send_with_receipts(&line, &["sent"]).await;

    assert_eq!(message["status"], "delivered");
}

#[tokio::test]
async fn failure_receipt_fails_a_sent_text() {
    let line = TestLine::spawn().await;

    let message = send_with_receipts(&line, &["failed", "sent"]).await;

    assert_eq!(message["status"], "failed");
    assert_eq!(message["failureReason"], "undelivered");
}

#[tokio::test]
async fn receipt_of_an_earlier_attempt_does_not_affect_a_retry() {
    let line = TestLine::spawn().await;
    let message = send_with_receipts(&line, &["failed"]).await;
    retry_text(&line, &message, 2).await;

    line.receive_receipt(&line.fetch_accepted_texts().await[0], "failed")
        .await;

    assert_eq!(line.fetch_message(&message).await["status"], "sent");
}

#[tokio::test]
async fn receipt_is_published_to_the_socket() {
    let line = TestLine::spawn().await;
    let message = send_with_receipts(&line, &[]).await;
    let mut socket = line.open_event_socket().await;

    line.receive_receipt(&line.fetch_accepted_texts().await[0], "delivered")
        .await;

    assert_eq!(
        socket.wait_for_event("message_changed").await["messageId"],
        message["id"]
    );
}
