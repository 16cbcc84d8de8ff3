use serde_json::{Value, json};
use shopbell::providers::voice::LegStatus;
use uuid::Uuid;

use super::fixtures::{CUSTOMER_NUMBER, OTHER_NUMBER, TestLine};

async fn miss_call(line: &TestLine, caller: &str) -> Value {
    let call = line.receive_call_from(json!({ "from": caller })).await;
    call.hang_up_as_customer().await
}

async fn list_numbers(line: &TestLine, query: &str) -> Vec<Value> {
    let calls = line.owner.get_items(&format!("/calls?{query}")).await;
    calls
        .iter()
        .map(|call| call["remoteNumber"].clone())
        .collect()
}

#[tokio::test]
async fn cursor_continues_between_calls_of_the_same_instant() {
    let line = TestLine::spawn().await;
    miss_call(&line, CUSTOMER_NUMBER).await;
    miss_call(&line, OTHER_NUMBER).await;

    let first_page = line.owner.get("/calls?limit=1").await.expect_success();

    let query = format!("cursor={}", first_page["nextCursor"].as_str().unwrap());
    assert_eq!(first_page["items"][0]["remoteNumber"], OTHER_NUMBER);
    assert_eq!(list_numbers(&line, &query).await, [CUSTOMER_NUMBER]);
}

#[tokio::test]
async fn live_list_omits_ended_calls() {
    let line = TestLine::spawn().await;
    miss_call(&line, OTHER_NUMBER).await;

    let ringing_call = line.receive_call().await.fetch_call().await;

    assert_eq!(line.owner.get_items("/calls/live").await, [ringing_call]);
}

#[tokio::test]
async fn new_contact_links_earlier_calls() {
    let line = TestLine::spawn().await;
    miss_call(&line, CUSTOMER_NUMBER).await;

    line.save_customer(json!({})).await;

    assert_eq!(
        line.owner.get_items("/calls").await[0]["contact"]["name"],
        "Maria Alvarez"
    );
}

#[tokio::test]
async fn vip_filter_lists_only_calls_of_vips() {
    let line = TestLine::spawn().await;
    line.save_customer(json!({ "vip": true })).await;

    miss_call(&line, CUSTOMER_NUMBER).await;
    miss_call(&line, OTHER_NUMBER).await;

    assert_eq!(list_numbers(&line, "filter=vip").await, [CUSTOMER_NUMBER]);
}

#[tokio::test]
async fn reading_one_thread_leaves_other_calls_unread() {
    let line = TestLine::spawn().await;
    let call = miss_call(&line, CUSTOMER_NUMBER).await;
    miss_call(&line, OTHER_NUMBER).await;

    let request = json!({ "threadId": call["threadId"] });
    line.owner
        .post("/calls/read", request)
        .await
        .expect_success();

    assert_eq!(list_numbers(&line, "filter=unread").await, [OTHER_NUMBER]);
}

#[tokio::test]
async fn reading_all_calls_clears_the_badge() {
    let line = TestLine::spawn().await;
    miss_call(&line, CUSTOMER_NUMBER).await;

    line.owner
        .post("/calls/read", json!({}))
        .await
        .expect_success();

    assert_eq!(line.owner.get("/unread-counts").await.body["calls"], 0);
}

#[tokio::test]
async fn missed_call_needs_a_reply() {
    let line = TestLine::spawn().await;

    miss_call(&line, CUSTOMER_NUMBER).await;

    assert_eq!(
        list_numbers(&line, "filter=needs_reply").await,
        [CUSTOMER_NUMBER]
    );
}

#[tokio::test]
async fn answered_call_back_is_the_reply() {
    let line = TestLine::spawn().await;
    miss_call(&line, CUSTOMER_NUMBER).await;

    let (call, _phone) = line.place_call(CUSTOMER_NUMBER).await;
    call.report_customer_status(LegStatus::Connected);
    call.wait_for_state("connected").await;

    assert!(list_numbers(&line, "filter=needs_reply").await.is_empty());
}

#[tokio::test]
async fn text_sent_while_declining_is_the_reply() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;
    line.advance_seconds(5);

    call.send_command("decline").await;
    let text = json!({ "id": Uuid::new_v4(), "remoteNumber": CUSTOMER_NUMBER, "body": "On a job" });
    line.owner.post("/messages", text).await.expect_success();
    call.hang_up_as_customer().await;

    assert!(list_numbers(&line, "filter=needs_reply").await.is_empty());
}
