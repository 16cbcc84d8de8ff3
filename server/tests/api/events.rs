use serde_json::json;
use shopbell::events::Event;

use crate::support::{EventSocket, TestApp};

#[tokio::test]
async fn socket_without_a_valid_token_is_refused() {
    let app = TestApp::spawn().await;

    let error = EventSocket::connect(&app.with_token("invalid"))
        .await
        .err()
        .unwrap();

    assert!(error.to_string().contains("401"), "{error}");
}

#[tokio::test]
async fn event_reaches_only_its_owner() {
    let app = TestApp::spawn().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);
    let mut socket = owner.open_event_socket().await;

    app.state
        .events
        .publish_event(other_owner.user_id, Event::LabelsChanged);
    app.state
        .events
        .publish_event(owner.user_id, Event::AccountChanged);

    assert_eq!(
        socket.receive_event().await,
        Some(json!({ "type": "account_changed" }))
    );
}

#[tokio::test]
async fn event_reaches_a_socket_on_another_instance() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let second_app = app.spawn_second_instance().await;
    let mut socket = second_app
        .sign_in(&owner.email)
        .await
        .open_event_socket()
        .await;

    app.state
        .events
        .publish_event(owner.user_id, Event::LabelsChanged);

    assert_eq!(
        socket.wait_for_event("labels_changed").await,
        json!({ "type": "labels_changed" })
    );
}

#[tokio::test]
async fn sign_out_closes_the_socket_of_its_session() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let mut socket = owner.open_event_socket().await;

    owner
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    assert_eq!(socket.receive_event().await, None);
}

#[tokio::test]
async fn app_is_told_to_refetch_after_a_database_outage() {
    let app = TestApp::spawn().await;
    let mut socket = app.create_owner().await.open_event_socket().await;

    app.set_database_reachable(false).await;
    app.set_database_reachable(true).await;

    assert_eq!(
        socket.wait_for_event("ready").await,
        json!({ "type": "ready" })
    );
}
