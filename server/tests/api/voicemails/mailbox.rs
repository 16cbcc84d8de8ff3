use serde_json::{Value, json};

use super::request_audio;
use crate::calls::fixtures::{CUSTOMER_NUMBER, OTHER_NUMBER, TestLine};

fn get_voicemail_path(call: &Value) -> String {
    format!("/voicemails/{}", call["voicemail"]["id"].as_str().unwrap())
}

async fn list_transcripts(line: &TestLine, query: &str) -> Vec<Value> {
    line.app.run_due_jobs().await;
    let voicemails = line.owner.get_items(&format!("/voicemails?{query}")).await;
    voicemails
        .iter()
        .map(|voicemail| voicemail["transcript"].clone())
        .collect()
}

/// Returns the line and the call of its older voicemail.
async fn spawn_line_with_two_voicemails() -> (TestLine, Value) {
    let line = TestLine::spawn().await;
    let older_call = line.receive_voicemail(CUSTOMER_NUMBER, "Older").await;
    line.receive_voicemail(OTHER_NUMBER, "Newer").await;
    (line, older_call)
}

#[tokio::test]
async fn list_pages_from_the_newest() {
    let (line, _call) = spawn_line_with_two_voicemails().await;

    let first_page = line.owner.get("/voicemails?limit=1").await.expect_success();

    let query = format!("cursor={}", first_page["nextCursor"].as_str().unwrap());
    assert_eq!(list_transcripts(&line, &query).await, ["Older"]);
}

#[tokio::test]
async fn read_voicemail_leaves_the_unread_filter() {
    let (line, call) = spawn_line_with_two_voicemails().await;

    let response = line
        .owner
        .patch(&get_voicemail_path(&call), json!({ "read": true }))
        .await;

    assert_eq!(response.expect_success()["read"], true);
    assert_eq!(list_transcripts(&line, "filter=unread").await, ["Newer"]);
}

#[tokio::test]
async fn label_filter_lists_only_voicemails_of_its_contacts() {
    let (line, _call) = spawn_line_with_two_voicemails().await;
    let label = json!({ "name": "Clients", "color": "#2F54EB" });
    let label = line.owner.post("/labels", label).await.expect_success();

    line.save_customer(json!({ "labelIds": [label["id"]] }))
        .await;

    let query = format!("labelId={}", label["id"].as_str().unwrap());
    assert_eq!(list_transcripts(&line, &query).await, ["Older"]);
}

#[tokio::test]
async fn search_finds_a_transcript_regardless_of_case_and_accents() {
    let (line, _call) = spawn_line_with_two_voicemails().await;
    let call = line
        .receive_voicemail(OTHER_NUMBER, "No hot water in the Café")
        .await;
    line.app.run_due_jobs().await;

    let results = line.owner.get("/search?query=CAFE").await.expect_success();

    assert_eq!(results["voicemails"].as_array().unwrap().len(), 1);
    assert_eq!(results["voicemails"][0]["callId"], call["id"]);
}

#[tokio::test]
async fn search_finds_a_voicemail_by_the_digits_of_its_number() {
    let (line, call) = spawn_line_with_two_voicemails().await;

    let path = format!("/search?query={}", CUSTOMER_NUMBER.trim_start_matches('+'));
    let results = line.owner.get(&path).await.expect_success();

    assert_eq!(results["voicemails"].as_array().unwrap().len(), 1);
    assert_eq!(results["voicemails"][0]["callId"], call["id"]);
}

#[tokio::test]
async fn deletion_erases_the_audio_and_keeps_the_call() {
    let (line, call) = spawn_line_with_two_voicemails().await;

    line.owner
        .delete(&get_voicemail_path(&call))
        .await
        .expect_success();

    assert_eq!(list_transcripts(&line, "").await, ["Newer"]);
    assert_eq!(
        request_audio(&line.app, &call["voicemail"]).await.status,
        404
    );
    assert_eq!(line.owner.get_items("/calls").await.len(), 2);
}

#[tokio::test]
async fn voicemail_of_another_owner_is_not_found() {
    let line = TestLine::spawn().await;
    let path = get_voicemail_path(&line.receive_voicemail(CUSTOMER_NUMBER, "Call me").await);

    let other_owner = line.app.create_owner().await;

    other_owner.get(&path).await.assert_error(404, "not_found");
    other_owner
        .delete(&path)
        .await
        .assert_error(404, "not_found");
}
