use std::collections::HashSet;

use serde_json::{Value, json};

use super::{CUSTOMER, OTHER_CUSTOMER, TestLine, collect_field, get_id};
use crate::{
    contacts::{create_contact, create_label, update_contact},
    support::TestApp,
};

/// `OTHER_CUSTOMER` has the newer text.
async fn spawn_line_with_two_threads() -> TestLine {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "Hello").await;
    line.set_local_time(0, "10:01");
    line.receive_text(OTHER_CUSTOMER, "Hello").await;
    line
}

async fn fetch_numbers(line: &TestLine, query: &str) -> Vec<Value> {
    collect_field(
        &line.get_items(&format!("/threads?{query}")).await,
        "/remoteNumber",
    )
}

#[tokio::test]
async fn threads_are_listed_newest_first() {
    let line = spawn_line_with_two_threads().await;

    assert_eq!(fetch_numbers(&line, "").await, [OTHER_CUSTOMER, CUSTOMER]);
}

#[tokio::test]
async fn paging_lists_threads_with_equal_times_once() {
    let line = TestLine::spawn().await;
    for suffix in 10..15 {
        line.receive_text(&format!("+141555501{suffix}"), "Hello")
            .await;
    }

    let first_page = line.get("/threads?limit=3").await.expect_success();
    let query = format!(
        "limit=3&cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let mut numbers = collect_field(first_page["items"].as_array().unwrap(), "/remoteNumber");
    numbers.extend(fetch_numbers(&line, &query).await);

    assert_eq!(numbers.len(), 5);
    assert_eq!(numbers.iter().collect::<HashSet<_>>().len(), 5);
}

#[tokio::test]
async fn marking_read_clears_the_thread_and_its_texts() {
    let line = spawn_line_with_two_threads().await;

    line.update_thread(CUSTOMER, json!({ "read": true })).await;

    assert_eq!(
        fetch_numbers(&line, "filter=unread").await,
        [OTHER_CUSTOMER]
    );
    assert_eq!(line.fetch_conversation(CUSTOMER).await[0]["read"], true);
}

#[tokio::test]
async fn thread_can_be_marked_unread() {
    let line = TestLine::spawn().await;
    line.send_text(CUSTOMER, "Hi").await;

    let thread = line.update_thread(CUSTOMER, json!({ "read": false })).await;

    assert_eq!(thread["unreadCount"], 1);
}

#[tokio::test]
async fn manual_text_clears_needs_reply() {
    let line = spawn_line_with_two_threads().await;

    line.send_text(OTHER_CUSTOMER, "Hi").await;

    assert_eq!(fetch_numbers(&line, "filter=needs_reply").await, [CUSTOMER]);
}

#[tokio::test]
async fn owner_can_clear_needs_reply() {
    let line = spawn_line_with_two_threads().await;

    line.update_thread(CUSTOMER, json!({ "needsReply": false }))
        .await;

    assert_eq!(
        fetch_numbers(&line, "filter=needs_reply").await,
        [OTHER_CUSTOMER]
    );
}

#[tokio::test]
async fn text_after_an_answer_needs_a_reply_again() {
    let line = TestLine::spawn().await;
    line.send_text(CUSTOMER, "Hi").await;

    line.receive_text(CUSTOMER, "One more question").await;

    assert_eq!(line.fetch_thread(CUSTOMER).await["needsReply"], true);
}

#[tokio::test]
async fn vip_filter_lists_only_vip_contacts() {
    let line = spawn_line_with_two_threads().await;
    create_contact(&line, "Tom", &[OTHER_CUSTOMER]).await;
    let contact = create_contact(&line, "Maria", &[CUSTOMER]).await;

    update_contact(&line, &contact, json!({ "vip": true })).await;

    assert_eq!(fetch_numbers(&line, "filter=vip").await, [CUSTOMER]);
}

#[tokio::test]
async fn label_filter_lists_only_contacts_with_the_label() {
    let line = spawn_line_with_two_threads().await;
    let label_id = create_label(&line, "Clients").await;
    create_contact(&line, "Tom", &[OTHER_CUSTOMER]).await;
    let contact = create_contact(&line, "Maria", &[CUSTOMER]).await;

    update_contact(&line, &contact, json!({ "labelIds": [label_id] })).await;

    assert_eq!(
        fetch_numbers(&line, &format!("labelId={label_id}")).await,
        [CUSTOMER]
    );
}

#[tokio::test]
async fn new_contact_is_linked_to_earlier_texts() {
    let line = spawn_line_with_two_threads().await;

    create_contact(&line, "Maria", &[CUSTOMER]).await;

    assert_eq!(
        collect_field(&line.get_items("/threads").await, "/contact/name"),
        [json!(null), json!("Maria")]
    );
}

#[tokio::test]
async fn blocking_removes_a_thread_from_the_inbox_and_the_badge() {
    let line = spawn_line_with_two_threads().await;

    line.set_blocked(CUSTOMER, true).await;

    assert_eq!(fetch_numbers(&line, "").await, [OTHER_CUSTOMER]);
    assert_eq!(line.get("/unread-counts").await.body["messages"], 1);
}

#[tokio::test]
async fn text_from_a_blocked_number_is_readable_outside_the_inbox() {
    let line = TestLine::spawn().await;
    line.set_blocked(CUSTOMER, true).await;

    line.receive_text(CUSTOMER, "Hello").await;

    assert!(fetch_numbers(&line, "").await.is_empty());
    assert_eq!(line.fetch_conversation(CUSTOMER).await[0]["body"], "Hello");
}

#[tokio::test]
async fn unblocking_returns_the_thread_to_the_inbox() {
    let line = TestLine::spawn().await;
    line.set_blocked(CUSTOMER, true).await;
    line.receive_text(CUSTOMER, "Hello").await;

    line.set_blocked(CUSTOMER, false).await;

    assert_eq!(fetch_numbers(&line, "").await, [CUSTOMER]);
}

#[tokio::test]
async fn opening_a_new_number_adds_no_inbox_row() {
    let line = TestLine::spawn().await;

    let thread = line.fetch_thread("415.555.0101").await;

    assert_eq!(thread["remoteNumber"], CUSTOMER);
    assert!(fetch_numbers(&line, "").await.is_empty());
}

#[tokio::test]
async fn alphanumeric_sender_cannot_be_texted() {
    let line = TestLine::spawn().await;

    line.receive_text("800FLOWERS", "Your order has shipped")
        .await;

    assert_eq!(line.fetch_thread("800FLOWERS").await["canText"], false);
}

#[tokio::test]
async fn thread_of_another_owner_is_not_found() {
    let line = spawn_line_with_two_threads().await;
    let other_owner = line.app.create_owner().await;
    let path = format!("/threads/{}", get_id(&line.fetch_thread(CUSTOMER).await));

    for response in [
        other_owner.get(&path).await,
        other_owner.get(&format!("{path}/timeline")).await,
        other_owner.patch(&path, json!({ "read": true })).await,
    ] {
        response.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn generated_account_has_the_requested_history() {
    let app = TestApp::spawn().await;

    let account = app
        .post(
            "/dev/accounts",
            json!({ "threadCount": 3, "messageCount": 12 }),
        )
        .await
        .expect_success();

    let client = app.with_token(account["token"].as_str().unwrap());
    let threads = client.get_items("/threads").await;
    let items = client
        .get_items(&format!("/threads/{}/timeline", get_id(&threads[0])))
        .await;
    assert_eq!([threads.len(), items.len()], [3, 4]);
    assert_eq!(threads[0]["lastMessage"], items[0]["message"]);
}
