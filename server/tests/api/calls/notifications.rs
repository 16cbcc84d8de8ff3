use serde_json::{Value, json};

use super::fixtures::{CUSTOMER_NUMBER, TestLine};
use crate::support::wait_until;

async fn find_push(line: &TestLine, push_type: &str) -> Option<Value> {
    let mut pushes = line.list_pushes().await.into_iter();
    pushes.find(|push| push["data"]["type"] == push_type)
}

async fn wait_for_push(line: &TestLine, push_type: &str) -> Value {
    wait_until(&format!("a {push_type} push is sent"), async || {
        find_push(line, push_type).await.is_some()
    })
    .await;
    find_push(line, push_type).await.unwrap()
}

#[tokio::test]
async fn ring_push_names_the_caller_and_the_line() {
    let line = TestLine::spawn().await;
    line.save_customer(json!({})).await;

    line.receive_call().await;

    let push = wait_for_push(&line, "incoming_call").await;
    assert_eq!(push["title"], "Maria Alvarez");
    assert_eq!(push["data"]["callerName"], "Maria Alvarez · Business line");
}

#[tokio::test]
async fn ring_push_of_a_vip_has_a_star() {
    let line = TestLine::spawn().await;
    line.save_customer(json!({ "vip": true })).await;

    line.receive_call().await;

    let push = wait_for_push(&line, "incoming_call").await;
    assert_eq!(push["title"], "★ Maria Alvarez");
    assert_eq!(
        push["data"]["callerName"],
        "★ Maria Alvarez · Business line"
    );
}

#[tokio::test]
async fn ring_push_expires_with_the_ring() {
    let line = TestLine::spawn().await;
    let expected_expiry = line.app.state.now() + std::time::Duration::from_secs(25);

    line.receive_call().await;

    let push = wait_for_push(&line, "incoming_call").await;
    assert_eq!(push["data"]["expiresAt"], json!(expected_expiry));
}

#[tokio::test]
async fn muted_contact_rings_silently() {
    let line = TestLine::spawn().await;
    line.save_customer(json!({ "muted": true })).await;

    let call = line.receive_call().await;

    assert_eq!(call.fetch_call().await["isSilent"], true);
    assert_eq!(
        wait_for_push(&line, "incoming_call").await["data"]["isSilent"],
        true
    );
}

#[tokio::test]
async fn missed_call_sends_a_push_with_the_badge_count() {
    let line = TestLine::spawn().await;

    line.receive_call().await.hang_up_as_customer().await;

    let push = wait_for_push(&line, "missed_call").await;
    assert_eq!(push["title"], "(415) 555-0118");
    assert_eq!(push["badgeCount"], 1);
}

#[tokio::test]
async fn voicemail_push_replaces_the_missed_call_push() {
    let line = TestLine::spawn().await;

    let call = line.receive_voicemail(CUSTOMER_NUMBER, "Call me").await;

    let push = wait_for_push(&line, "voicemail").await;
    assert_eq!(push["data"]["voicemailId"], call["voicemail"]["id"]);
    assert_eq!(find_push(&line, "missed_call").await, None);
}

#[tokio::test]
async fn declined_call_sends_no_missed_call_push() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;

    call.send_command("decline").await;
    call.hang_up_as_customer().await;

    assert_eq!(find_push(&line, "missed_call").await, None);
}

#[tokio::test]
async fn voicemail_during_dnd_sends_no_push() {
    let line = TestLine::spawn_with_rules(json!({ "dndOn": true })).await;

    line.receive_voicemail(CUSTOMER_NUMBER, "Call me").await;

    assert!(line.list_pushes().await.is_empty());
}
