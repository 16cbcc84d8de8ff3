use serde_json::{Value, json};

use super::{CUSTOMER, OTHER_CUSTOMER, TestLine, collect_field, get_id};
use crate::{contacts::create_contact, support::wait_until};

/// The bodies are "1" to "7", oldest first.
async fn spawn_line_with_seven_texts() -> TestLine {
    let line = TestLine::spawn().await;
    for number in 1..=7 {
        line.receive_text(CUSTOMER, &number.to_string()).await;
    }
    line
}

async fn fetch_page(line: &TestLine, query: &str) -> Value {
    let path = format!("{}?limit=3&{query}", line.get_timeline_path(CUSTOMER).await);
    line.get(&path).await.expect_success()
}

async fn follow_cursor(line: &TestLine, cursor: &Value) -> Value {
    fetch_page(line, &format!("cursor={}", cursor.as_str().unwrap())).await
}

async fn fetch_page_around(line: &TestLine, index: usize) -> Value {
    let messages = line.fetch_conversation(CUSTOMER).await;
    fetch_page(
        line,
        &format!("aroundMessageId={}", get_id(&messages[index])),
    )
    .await
}

fn get_bodies(page: &Value) -> Vec<Value> {
    collect_field(page["items"].as_array().unwrap(), "/message/body")
}

#[tokio::test]
async fn older_page_is_unaffected_by_a_new_text() {
    let line = spawn_line_with_seven_texts().await;
    let first_page = fetch_page(&line, "").await;

    line.receive_text(CUSTOMER, "8").await;

    assert_eq!(get_bodies(&first_page), ["7", "6", "5"]);
    assert_eq!(
        get_bodies(&follow_cursor(&line, &first_page["nextCursor"]).await),
        ["4", "3", "2"]
    );
}

#[tokio::test]
async fn page_around_a_message_continues_to_both_ends() {
    let line = spawn_line_with_seven_texts().await;

    let page = fetch_page_around(&line, 3).await;
    let newer_page = follow_cursor(&line, &page["previousCursor"]).await;
    let older_page = follow_cursor(&line, &page["nextCursor"]).await;

    assert_eq!(get_bodies(&newer_page), ["7", "6"]);
    assert_eq!(get_bodies(&page), ["5", "4", "3"]);
    assert_eq!(get_bodies(&older_page), ["2", "1"]);
    assert!(newer_page["previousCursor"].is_null() && older_page["nextCursor"].is_null());
}

#[tokio::test]
async fn page_around_the_newest_message_is_the_first_page() {
    let line = spawn_line_with_seven_texts().await;

    assert_eq!(
        fetch_page_around(&line, 6).await,
        fetch_page(&line, "").await
    );
}

#[tokio::test]
async fn message_of_another_thread_is_no_anchor() {
    let line = TestLine::spawn().await;
    let message = line.send_text(OTHER_CUSTOMER, "Hi").await;

    let path = format!(
        "{}?aroundMessageId={}",
        line.get_timeline_path(CUSTOMER).await,
        get_id(&message)
    );

    line.get(&path).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn call_appears_between_the_texts_around_it() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "Before").await;
    line.set_local_time(0, "10:01");
    let call = json!({ "from": CUSTOMER, "to": line.owner.e164, "spamScore": 1 });
    line.post("/dev/calls", call).await.expect_success();
    wait_until("the call is stored", async || {
        !line.get_items("/calls").await.is_empty()
    })
    .await;
    line.set_local_time(0, "10:02");
    line.receive_text(CUSTOMER, "After").await;

    let items = line
        .get_items(&line.get_timeline_path(CUSTOMER).await)
        .await;

    assert_eq!(
        collect_field(&items, "/type"),
        ["message", "call", "message"]
    );
}

#[tokio::test]
async fn contact_timeline_merges_all_its_numbers() {
    let line = TestLine::spawn().await;
    let contact = create_contact(&line, "Maria", &[CUSTOMER, OTHER_CUSTOMER]).await;
    for (sender, time) in [
        (CUSTOMER, "10:01"),
        (OTHER_CUSTOMER, "10:02"),
        (CUSTOMER, "10:03"),
        ("+14155550103", "10:04"),
    ] {
        line.set_local_time(0, time);
        line.receive_text(sender, time).await;
    }

    let page = line
        .get(&format!("/contacts/{}/timeline", get_id(&contact)))
        .await
        .expect_success();

    assert_eq!(get_bodies(&page), ["10:03", "10:02", "10:01"]);
}
