use serde_json::{Value, json};

use super::{TestLine, collect_field, get_id};

fn build_request(title: &str) -> Value {
    json!({ "title": title, "body": "On my way." })
}

/// Returns the reply's path.
async fn create_reply(line: &TestLine, title: &str) -> String {
    let reply = line
        .post("/saved-replies", build_request(title))
        .await
        .expect_success();
    format!("/saved-replies/{}", get_id(&reply))
}

async fn fetch_titles(line: &TestLine) -> Vec<Value> {
    collect_field(&line.get_items("/saved-replies").await, "/title")
}

#[tokio::test]
async fn edited_reply_keeps_its_position() {
    let line = TestLine::spawn().await;
    let path = create_reply(&line, "First").await;
    create_reply(&line, "Second").await;

    line.put(&path, build_request(" Very  first "))
        .await
        .expect_success();

    assert_eq!(fetch_titles(&line).await, ["Very first", "Second"]);
}

#[tokio::test]
async fn deleted_reply_leaves_the_list() {
    let line = TestLine::spawn().await;
    let path = create_reply(&line, "First").await;
    create_reply(&line, "Second").await;

    line.delete(&path).await.expect_success();

    assert_eq!(fetch_titles(&line).await, ["Second"]);
}

#[tokio::test]
async fn blank_body_is_refused() {
    let line = TestLine::spawn().await;

    let response = line
        .post("/saved-replies", json!({ "title": "Rates", "body": " " }))
        .await;

    response.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn reply_beyond_one_hundred_is_refused() {
    let line = TestLine::spawn().await;
    for _ in 0..100 {
        create_reply(&line, "Rates").await;
    }

    let response = line.post("/saved-replies", build_request("Rates")).await;

    response.assert_error(409, "saved_reply_limit_reached");
}

#[tokio::test]
async fn reply_of_another_owner_is_not_found() {
    let line = TestLine::spawn().await;
    let (path, other_owner) = (
        create_reply(&line, "Rates").await,
        line.app.create_owner().await,
    );

    other_owner
        .put(&path, build_request("Changed"))
        .await
        .assert_error(404, "not_found");
    other_owner
        .delete(&path)
        .await
        .assert_error(404, "not_found");
}
