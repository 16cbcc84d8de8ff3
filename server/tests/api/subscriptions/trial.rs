use jiff::SignedDuration;
use serde_json::json;

use crate::{
    numbers::{FIRST_NUMBER, create_registered_client, reserve_number},
    support::{ApiClient, ApiResponse, TestApp},
};

async fn create_client_with_reservation(app: &TestApp, name: &str) -> ApiClient {
    let client = create_registered_client(app, name).await;
    reserve_number(&client, FIRST_NUMBER).await.expect_success();
    client
}

async fn start_trial(client: &ApiClient) -> ApiResponse {
    client.post("/subscription/trial", json!({})).await
}

#[tokio::test]
async fn trial_provisions_the_reserved_number_for_seven_days() {
    let app = TestApp::spawn().await;
    app.freeze_clock("2027-03-05T12:00:00Z");
    let client = create_client_with_reservation(&app, "sam").await;

    start_trial(&client).await.expect_success();

    let account = client.get("/account").await.expect_success();
    assert_eq!(account["phoneNumber"]["e164"], FIRST_NUMBER);
    assert_eq!(account["phoneNumber"]["status"], "active");
    assert_eq!(account["subscription"]["state"], "trial");
    assert_eq!(
        account["subscription"]["trialEndsAt"],
        "2027-03-12T12:00:00Z"
    );
}

#[tokio::test]
async fn lapsed_reservation_is_provisioned_while_the_number_is_free() {
    let app = TestApp::spawn().await;
    let client = create_client_with_reservation(&app, "sam").await;
    app.advance_clock(SignedDuration::from_mins(30));

    start_trial(&client).await.expect_success();

    assert_eq!(
        client.get("/account").await.body["phoneNumber"]["status"],
        "active"
    );
}

#[tokio::test]
async fn number_taken_by_another_owner_leaves_the_trial_unused() {
    let app = TestApp::spawn().await;
    let client = create_client_with_reservation(&app, "sam").await;
    app.advance_clock(SignedDuration::from_mins(30));
    create_client_with_reservation(&app, "ana").await;

    start_trial(&client)
        .await
        .assert_error(409, "number_unavailable");

    assert_eq!(client.get("/subscription").await.body["state"], "none");
}

#[tokio::test]
async fn carrier_failure_leaves_the_trial_unused() {
    let app = TestApp::spawn().await;
    let client = create_client_with_reservation(&app, "sam").await;
    app.fakes.faults.write().carrier_unavailable = true;

    start_trial(&client)
        .await
        .assert_error(503, "service_unavailable");

    assert_eq!(client.get("/subscription").await.body["state"], "none");
}

#[tokio::test]
async fn repeated_request_does_not_extend_the_trial() {
    let app = TestApp::spawn().await;
    let client = create_client_with_reservation(&app, "sam").await;
    let subscription = start_trial(&client).await.expect_success();

    app.advance_clock(SignedDuration::from_hours(24));

    assert_eq!(start_trial(&client).await.expect_success(), subscription);
}

#[tokio::test]
async fn account_gets_one_trial() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    app.advance_clock(SignedDuration::from_hours(7 * 24));

    start_trial(&owner)
        .await
        .assert_error(409, "trial_already_used");
}

#[tokio::test]
async fn number_is_not_activated_without_a_subscription() {
    let app = TestApp::spawn().await;
    let client = create_client_with_reservation(&app, "sam").await;

    client
        .post("/numbers/activate", json!({}))
        .await
        .assert_error(402, "subscription_required");
}
