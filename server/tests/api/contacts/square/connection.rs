use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::SignedDuration;
use shopbell::db::schema::square_connections;

use super::{assert_not_connected, create_connected_owner};
use crate::support::TestApp;

const DAY: SignedDuration = SignedDuration::from_hours(24);

#[tokio::test]
async fn tokens_are_stored_encrypted() {
    let app = TestApp::spawn().await;
    create_connected_owner(&app).await;

    let (access_token, refresh_token): (Vec<u8>, Vec<u8>) = square_connections::table
        .select((
            square_connections::encrypted_access_token,
            square_connections::encrypted_refresh_token,
        ))
        .get_result(&mut app.get_connection().await)
        .await
        .unwrap();

    let (key, grant) = (
        &app.state.keys.stored_secrets,
        &app.fakes.square.lock().grants[0],
    );
    assert_eq!(key.decrypt(&access_token).unwrap(), grant.access_token);
    assert_eq!(key.decrypt(&refresh_token).unwrap(), grant.refresh_token);
}

#[tokio::test]
async fn expired_token_is_refreshed_on_use() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;
    app.fakes.square.lock().grants[0].expires_at = app.state.now();

    let records = owner.get_items("/square/customers").await;

    assert_eq!(records.len(), 100);
}

#[tokio::test]
async fn unused_token_is_refreshed_after_a_week() {
    let app = TestApp::spawn().await;
    create_connected_owner(&app).await;
    app.advance_clock(DAY * 7);

    app.run_maintenance_jobs().await;

    let expires_at = app.fakes.square.lock().grants[0].expires_at;
    assert_eq!(expires_at, app.state.now() + DAY * 30);
}

#[tokio::test]
async fn access_revoked_at_square_ends_the_connection() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;

    app.fakes.square.lock().grants.clear();

    assert_not_connected(&owner).await;
}

#[tokio::test]
async fn disconnecting_revokes_the_access() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;

    owner.delete("/square/connection").await.expect_success();

    assert!(app.fakes.square.lock().grants.is_empty());
    assert_not_connected(&owner).await;
}

#[tokio::test]
async fn disconnecting_succeeds_after_a_revocation_at_square() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;
    app.fakes.square.lock().grants.clear();

    let response = owner.delete("/square/connection").await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn disconnecting_during_an_outage_can_be_repeated() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;
    app.fakes.faults.write().square_fails = true;
    let response = owner.delete("/square/connection").await;
    response.assert_error(503, "service_unavailable");
    app.fakes.faults.write().square_fails = false;

    owner.delete("/square/connection").await.expect_success();

    assert!(app.fakes.square.lock().grants.is_empty());
}

#[tokio::test]
async fn account_deletion_revokes_the_access() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;

    owner.delete("/account").await.expect_success();
    app.run_due_jobs().await;

    assert!(app.fakes.square.lock().grants.is_empty());
}
