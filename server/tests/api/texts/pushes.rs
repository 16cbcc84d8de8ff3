use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde_json::json;
use shopbell::db::schema::devices;
use shopbell_dev::fakes::push::{FLAKY_TOKEN_PREFIX, INVALID_TOKEN_PREFIX};

use super::{CUSTOMER, OTHER_CUSTOMER, TestLine, line::PUSH_TOKEN};
use crate::{
    contacts::{create_contact, update_contact},
    support::wait_until,
};

/// Returns the token of the new phone.
async fn register_second_phone(line: &TestLine, token_prefix: &str) -> String {
    let token = format!("{token_prefix}phone");
    line.post("/devices", json!({ "token": token, "platform": "ios" }))
        .await
        .expect_success();
    token
}

#[tokio::test]
async fn push_names_the_contact_and_the_thread() {
    let line = TestLine::spawn().await;
    create_contact(&line, "Maria Alvarez", &[CUSTOMER]).await;

    line.receive_text(CUSTOMER, "Free today?").await;

    let thread = line.fetch_thread(CUSTOMER).await;
    let expected_push = json!({
        "title": "Maria Alvarez",
        "body": "Free today?",
        "badgeCount": 1,
        "data": { "type": "message", "threadId": thread["id"], "remoteNumber": CUSTOMER },
    });
    assert_eq!(line.fetch_pushes().await, [expected_push]);
}

#[tokio::test]
async fn push_shows_an_unknown_sender_as_a_formatted_number() {
    let line = TestLine::spawn().await;

    line.receive_text(CUSTOMER, "Hello").await;

    assert_eq!(line.fetch_pushes().await[0]["title"], "(415) 555-0101");
}

#[tokio::test]
async fn badge_counts_unread_threads() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "1").await;
    line.receive_text(CUSTOMER, "2").await;
    line.app.run_due_jobs().await;

    line.receive_text(OTHER_CUSTOMER, "3").await;

    assert_eq!(line.fetch_pushes().await[0]["badgeCount"], 2);
}

#[tokio::test]
async fn muted_contact_is_unread_without_a_push() {
    let line = TestLine::spawn().await;
    let contact = create_contact(&line, "Maria", &[CUSTOMER]).await;
    update_contact(&line, &contact, json!({ "muted": true })).await;

    line.receive_text(CUSTOMER, "Hello").await;

    assert!(line.fetch_pushes().await.is_empty());
    assert_eq!(line.fetch_thread(CUSTOMER).await["unreadCount"], 1);
}

#[tokio::test]
async fn blocked_number_causes_no_push() {
    let line = TestLine::spawn().await;
    line.set_blocked(CUSTOMER, true).await;

    line.receive_text(CUSTOMER, "Hello").await;

    assert!(line.fetch_pushes().await.is_empty());
}

#[tokio::test]
async fn sign_out_removes_the_push_token() {
    let line = TestLine::spawn().await;
    line.post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    line.receive_text(CUSTOMER, "Hello").await;

    assert!(line.fetch_pushes().await.is_empty());
}

#[tokio::test]
async fn token_that_another_account_registers_gets_no_more_pushes() {
    let line = TestLine::spawn().await;
    let device = json!({ "token": PUSH_TOKEN, "platform": "android" });
    line.app
        .create_owner()
        .await
        .post("/devices", device)
        .await
        .expect_success();

    line.receive_text(CUSTOMER, "Hello").await;

    assert!(line.fetch_pushes().await.is_empty());
}

#[tokio::test]
async fn invalid_token_is_removed_and_the_other_phone_is_notified_once() {
    let line = TestLine::spawn().await;
    register_second_phone(&line, INVALID_TOKEN_PREFIX).await;

    line.receive_text(CUSTOMER, "Hello").await;

    assert_eq!(line.fetch_pushes().await.len(), 1);
    let mut connection = line.app.get_connection().await;
    let tokens: Vec<String> = devices::table
        .select(devices::token)
        .load(&mut connection)
        .await
        .unwrap();
    assert_eq!(tokens, [PUSH_TOKEN]);
}

#[tokio::test]
async fn failed_push_is_repeated_only_for_its_own_phone() {
    let line = TestLine::spawn().await;
    let flaky_token = register_second_phone(&line, FLAKY_TOKEN_PREFIX).await;

    line.receive_text(CUSTOMER, "Hello").await;

    assert_eq!(line.fetch_pushes().await.len(), 1);
    assert_eq!(line.app.fakes.push.list_pushes(&flaky_token).len(), 1);
}

#[tokio::test]
async fn failed_ring_push_is_repeated_only_for_its_own_phone() {
    let line = TestLine::spawn().await;
    let flaky_token = register_second_phone(&line, FLAKY_TOKEN_PREFIX).await;

    line.post(
        "/dev/calls",
        json!({ "from": CUSTOMER, "to": line.owner.e164 }),
    )
    .await
    .expect_success();
    wait_until("the ring is repeated", async || {
        !line.app.fakes.push.list_pushes(&flaky_token).is_empty()
    })
    .await;

    assert_eq!(line.fetch_pushes().await.len(), 1);
}

#[tokio::test]
async fn long_text_is_truncated_in_its_push() {
    let line = TestLine::spawn().await;

    line.receive_text(CUSTOMER, &"🔧".repeat(1600)).await;

    assert_eq!(line.fetch_pushes().await[0]["body"], "🔧".repeat(240) + "…");
}
