use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{CUSTOMER, TestLine, collect_field, get_id};

fn build_request() -> Value {
    json!({ "id": Uuid::new_v4(), "remoteNumber": CUSTOMER, "body": "On my way" })
}

#[tokio::test]
async fn text_is_queued_and_then_sent() {
    let line = TestLine::spawn().await;

    let message = line.send_text(CUSTOMER, "On my way").await;

    assert_eq!(message["status"], "queued");
    assert_eq!(line.fetch_message(&message).await["status"], "sent");
    assert_eq!(
        collect_field(&line.fetch_accepted_texts().await, "/to"),
        [CUSTOMER]
    );
}

#[tokio::test]
async fn typed_number_and_its_reply_share_one_thread() {
    let line = TestLine::spawn().await;

    line.send_text("(415) 555-0101", "On my way").await;
    line.receive_text("+14155550101", "Thanks").await;

    assert_eq!(
        collect_field(&line.get_items("/threads").await, "/remoteNumber"),
        [CUSTOMER]
    );
}

#[tokio::test]
async fn pasted_number_with_format_characters_is_accepted() {
    let line = TestLine::spawn().await;

    let message = line
        .send_text("\u{2068}+1 415-555-0104\u{2069}", "Hi")
        .await;

    assert_eq!(message["remoteNumber"], "+14155550104");
}

#[tokio::test]
async fn area_code_missing_from_the_metadata_works_in_both_directions() {
    let line = TestLine::spawn().await;

    line.receive_text("+18615550106", "Hello").await;
    line.send_text("+18615550106", "Hi").await;
    line.app.run_due_jobs().await;

    let messages = line.fetch_conversation("+18615550106").await;
    assert_eq!(collect_field(&messages, "/status"), ["received", "sent"]);
}

#[tokio::test]
async fn unusable_recipient_is_refused_with_its_reason() {
    let line = TestLine::spawn().await;

    for (number, expected_code) in [
        ("911", "emergency_number"),
        ("555-0101", "missing_area_code"),
        ("72345", "invalid_number"),
        ("anonymous", "invalid_number"),
        ("", "invalid_number"),
        ("900 555 0101", "destination_not_allowed"),
        ("+44 20 7946 0958", "destination_not_allowed"),
    ] {
        line.post_text(number, "Hi")
            .await
            .assert_error(400, expected_code);
    }
}

#[tokio::test]
async fn short_code_that_has_texted_can_be_answered() {
    let line = TestLine::spawn().await;
    line.receive_text("72345", "Reply Y to confirm").await;

    line.send_text("72345", "Y").await;

    assert_eq!(
        collect_field(&line.fetch_accepted_texts().await, "/to"),
        ["72345"]
    );
}

#[tokio::test]
async fn body_of_1600_code_points_arrives_intact() {
    let line = TestLine::spawn().await;

    line.send_text(CUSTOMER, &"é".repeat(1600)).await;

    assert_eq!(
        line.fetch_accepted_texts().await[0]["body"],
        "é".repeat(1600)
    );
}

#[tokio::test]
async fn body_of_1601_code_points_is_refused() {
    let line = TestLine::spawn().await;

    line.post_text(CUSTOMER, &"é".repeat(1601))
        .await
        .assert_error(400, "message_too_long");
}

#[tokio::test]
async fn blank_text_is_refused() {
    let line = TestLine::spawn().await;

    line.post_text(CUSTOMER, " \n")
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn concurrent_requests_with_one_id_send_once() {
    let (line, request) = (TestLine::spawn().await, build_request());

    let responses = join_all((0..6).map(|_| line.post("/messages", request.clone()))).await;

    assert!(
        responses
            .iter()
            .all(|response| response.body["id"] == request["id"])
    );
    assert_eq!(line.fetch_accepted_texts().await.len(), 1);
}

#[tokio::test]
async fn retry_and_repeated_request_after_a_lost_response_send_once() {
    let (line, request) = (TestLine::spawn().await, build_request());
    line.post("/messages", request.clone())
        .await
        .expect_success();

    let retry_path = format!("/messages/{}/retry", get_id(&request));
    line.post(&retry_path, json!({ "attempt": 2 }))
        .await
        .expect_success();
    line.post("/messages", request).await.expect_success();

    assert_eq!(line.fetch_accepted_texts().await.len(), 1);
    assert_eq!(line.fetch_conversation(CUSTOMER).await.len(), 1);
}

#[tokio::test]
async fn expired_subscription_refuses_a_new_text() {
    let line = TestLine::spawn().await;

    line.update_account(json!({ "subscriptionState": "expired" }))
        .await;

    line.post_text(CUSTOMER, "Hi")
        .await
        .assert_error(402, "subscription_required");
}

#[tokio::test]
async fn text_is_sent_during_the_grace_period() {
    let line = TestLine::spawn().await;
    line.update_account(json!({ "subscriptionState": "grace" }))
        .await;

    let message = line.send_text(CUSTOMER, "Hi").await;

    assert_eq!(line.fetch_message(&message).await["status"], "sent");
}

#[tokio::test]
async fn suspended_account_refuses_a_new_text() {
    let line = TestLine::spawn().await;

    line.app.suspend_owner(&line.owner).await;

    line.post_text(CUSTOMER, "Hi")
        .await
        .assert_error(403, "account_suspended");
}

#[tokio::test]
async fn repeated_request_succeeds_after_the_subscription_expires() {
    let (line, request) = (TestLine::spawn().await, build_request());
    line.post("/messages", request.clone())
        .await
        .expect_success();
    line.update_account(json!({ "subscriptionState": "expired" }))
        .await;

    let message = line
        .post("/messages", request.clone())
        .await
        .expect_success();

    assert_eq!(message["id"], request["id"]);
}

#[tokio::test]
async fn message_of_another_owner_is_not_found() {
    let (line, request) = (TestLine::spawn().await, build_request());
    line.post("/messages", request.clone())
        .await
        .expect_success();
    let (other_owner, path) = (
        line.app.create_owner().await,
        format!("/messages/{}", get_id(&request)),
    );

    for response in [
        other_owner.get(&path).await,
        other_owner.delete(&path).await,
        other_owner
            .post(&format!("{path}/retry"), json!({ "attempt": 2 }))
            .await,
        other_owner.post("/messages", request).await,
    ] {
        response.assert_error(404, "not_found");
    }
}
