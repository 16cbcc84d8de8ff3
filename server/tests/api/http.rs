use serde_json::json;

use crate::support::{TestApp, wait_until};

#[tokio::test]
async fn unknown_route_answers_in_the_error_format() {
    let app = TestApp::spawn().await;

    app.delete("/unknown").await.assert_error(404, "not_found");
}

#[tokio::test]
async fn body_with_a_missing_field_names_the_field() {
    let app = TestApp::spawn().await;

    let response = app.post("/auth/code", json!({})).await;

    response.assert_error(400, "invalid_request");
    assert!(response.body["message"].as_str().unwrap().contains("email"));
}

#[tokio::test]
async fn oversized_body_is_refused() {
    let app = TestApp::spawn().await;

    let response = app
        .post("/auth/code", json!({ "email": "a".repeat(300_000) }))
        .await;

    response.assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn health_fails_during_a_database_outage() {
    let app = TestApp::spawn().await;

    app.set_database_reachable(false).await;

    app.get("/health")
        .await
        .assert_error(503, "service_unavailable");
}

#[tokio::test]
async fn health_recovers_after_a_database_outage() {
    let app = TestApp::spawn().await;
    app.set_database_reachable(false).await;

    app.set_database_reachable(true).await;

    wait_until("health succeeds", async || {
        app.get("/health").await.status == 200
    })
    .await;
}

#[tokio::test]
async fn instance_is_not_ready_during_shutdown() {
    let app = TestApp::spawn().await;

    app.state.shutdown.cancel();

    app.get("/ready")
        .await
        .assert_error(503, "service_unavailable");
}
