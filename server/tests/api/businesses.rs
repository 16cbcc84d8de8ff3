use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde_json::{Value, json};
use shopbell::db::schema::businesses;

use crate::support::{ApiClient, ApiResponse, TestApp};

/// Submits a valid registration with `overrides` applied.
pub async fn submit_registration(client: &ApiClient, overrides: Value) -> ApiResponse {
    let mut registration = json!({
        "legalName": "Harbor Plumbing LLC",
        "type": "llc",
        "country": "US",
        "region": "California",
        "timezone": "America/Los_Angeles",
    });
    registration
        .as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    client.put("/business", registration).await
}

#[tokio::test]
async fn registration_is_pending_until_the_carrier_approves() {
    let app = TestApp::spawn().await;
    let client = app.sign_in("sam@example.com").await;

    let business = submit_registration(&client, json!({}))
        .await
        .expect_success();
    app.run_due_jobs().await;

    assert_eq!(business["registrationStatus"], "pending");
    assert_eq!(
        client.get("/account").await.body["business"]["registrationStatus"],
        "approved"
    );
}

#[tokio::test]
async fn blank_display_name_defaults_to_the_normalized_legal_name() {
    let app = TestApp::spawn().await;
    let client = app.sign_in("sam@example.com").await;

    let response = submit_registration(
        &client,
        json!({ "legalName": " Ana’s\u{a0} Café\n", "displayName": " " }),
    )
    .await;

    assert_eq!(response.expect_success()["displayName"], "Ana’s Café");
}

#[tokio::test]
async fn invalid_field_is_refused_by_name() {
    let app = TestApp::spawn().await;
    let client = app.sign_in("sam@example.com").await;

    for (field, value) in [
        ("legalName", " ".to_owned()),
        ("legalName", "a".repeat(101)),
        ("region", String::new()),
        ("country", "FR".to_owned()),
        ("taxId", "1".repeat(21)),
        ("timezone", "Pacific Time".to_owned()),
    ] {
        let response = submit_registration(&client, json!({ field: value })).await;

        response.assert_error(400, "invalid_request");
        assert!(
            response.body["message"]
                .as_str()
                .unwrap()
                .starts_with(field)
        );
    }
}

#[tokio::test]
async fn tax_id_is_stored_encrypted() {
    let app = TestApp::spawn().await;
    let client = app.sign_in("sam@example.com").await;

    submit_registration(&client, json!({ "taxId": "12-3454821" }))
        .await
        .expect_success();

    let query = businesses::table.select(businesses::encrypted_tax_id.assume_not_null());
    let stored_value: Vec<u8> = query
        .get_result(&mut app.get_connection().await)
        .await
        .unwrap();
    assert_eq!(
        app.state
            .keys
            .stored_secrets
            .decrypt(&stored_value)
            .unwrap(),
        "123454821"
    );
}

#[tokio::test]
async fn resubmission_without_a_tax_id_keeps_the_stored_one() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let business = submit_registration(&owner, json!({}))
        .await
        .expect_success();

    assert_eq!(business["taxIdSuffix"], "4821");
}

#[tokio::test]
async fn empty_tax_id_removes_the_stored_one() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let business = submit_registration(&owner, json!({ "taxId": "" }))
        .await
        .expect_success();

    assert!(business["taxIdSuffix"].is_null());
}

#[tokio::test]
async fn resubmission_clears_the_rejection() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    app.patch(
        &format!("/dev/accounts/{}", owner.user_id),
        json!({ "registrationStatus": "rejected" }),
    )
    .await
    .expect_success();

    let business = submit_registration(&owner, json!({}))
        .await
        .expect_success();

    assert_eq!(business["registrationStatus"], "pending");
    assert!(business["rejectionReason"].is_null());
}

#[tokio::test]
async fn new_display_name_keeps_the_approval() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let business = owner
        .patch("/business", json!({ "displayName": "Harbor" }))
        .await
        .expect_success();

    assert_eq!(business["displayName"], "Harbor");
    assert_eq!(business["registrationStatus"], "approved");
}
