use serde_json::json;

use super::{CUSTOMER, TestLine, collect_field};
use crate::support::{ApiResponse, wait_until};

async fn deliver_referenced_text(line: &TestLine) -> ApiResponse {
    let text =
        json!({ "from": CUSTOMER, "to": line.owner.e164, "body": "Hello", "carrierRef": "ref-1" });
    line.post("/dev/messages", text).await
}

#[tokio::test]
async fn nul_is_removed_from_the_body() {
    let line = TestLine::spawn().await;

    line.receive_text(CUSTOMER, "mail ana\0example.com").await;

    assert_eq!(
        line.fetch_conversation(CUSTOMER).await[0]["body"],
        "mail anaexample.com"
    );
}

#[tokio::test]
async fn redelivery_changes_nothing() {
    let line = TestLine::spawn().await;
    deliver_referenced_text(&line).await.expect_success();
    let expected_thread = line.fetch_thread(CUSTOMER).await;

    deliver_referenced_text(&line).await.expect_success();

    assert_eq!(line.fetch_thread(CUSTOMER).await, expected_thread);
    assert_eq!(line.fetch_pushes().await.len(), 1);
}

#[tokio::test]
async fn equal_texts_without_a_reference_are_both_stored() {
    let line = TestLine::spawn().await;

    line.receive_text(CUSTOMER, "Yes").await;
    line.receive_text(CUSTOMER, "Yes").await;

    assert_eq!(line.fetch_conversation(CUSTOMER).await.len(), 2);
}

#[tokio::test]
async fn text_during_a_database_outage_is_stored_once_on_redelivery() {
    let line = TestLine::spawn().await;

    line.app.set_database_reachable(false).await;
    let outage_response = deliver_referenced_text(&line).await;
    line.app.set_database_reachable(true).await;
    wait_until("the text is acknowledged", async || {
        deliver_referenced_text(&line).await.is_success()
    })
    .await;

    assert_eq!(outage_response.status, 503);
    assert_eq!(line.fetch_conversation(CUSTOMER).await.len(), 1);
}

#[tokio::test]
async fn text_to_an_unassigned_number_is_acknowledged_and_dropped() {
    let line = TestLine::spawn().await;

    let text = json!({ "from": CUSTOMER, "to": "+14155559999", "body": "Hello" });
    line.post("/dev/messages", text).await.expect_success();

    assert!(line.get_items("/threads").await.is_empty());
}

#[tokio::test]
async fn text_is_stored_while_the_subscription_is_expired() {
    let line = TestLine::spawn().await;
    line.update_account(json!({ "subscriptionState": "expired" }))
        .await;

    line.receive_text(CUSTOMER, "Hello").await;

    assert_eq!(line.fetch_thread(CUSTOMER).await["unreadCount"], 1);
}

#[tokio::test]
async fn answer_follows_its_question_when_the_instance_clock_is_behind() {
    let line = TestLine::spawn().await;
    line.send_text(CUSTOMER, "Question").await;

    line.set_local_time(0, "09:59:50");
    line.receive_text(CUSTOMER, "Answer").await;

    assert_eq!(
        collect_field(&line.fetch_conversation(CUSTOMER).await, "/body"),
        ["Question", "Answer"]
    );
}

#[tokio::test]
async fn text_reaches_a_socket_on_another_instance() {
    let line = TestLine::spawn().await;
    let second_instance = line.spawn_second_instance().await;
    let mut socket = second_instance.open_event_socket().await;

    line.receive_text(CUSTOMER, "Hello").await;

    let event = socket.wait_for_event("message_changed").await;
    assert_eq!(event["threadId"], line.fetch_thread(CUSTOMER).await["id"]);
}

#[tokio::test]
async fn text_without_an_open_socket_is_in_the_refetched_list_and_badge_once() {
    let line = TestLine::spawn().await;

    line.receive_text(CUSTOMER, "Hello").await;
    line.open_event_socket().await;

    assert_eq!(
        collect_field(&line.get_items("/threads").await, "/unreadCount"),
        [1]
    );
    assert_eq!(
        line.get("/unread-counts").await.body,
        json!({ "messages": 1, "calls": 0, "voicemails": 0 })
    );
}
