use jiff::SignedDuration;
use reqwest::Method;
use serde_json::{Value, json};
use url::Url;

use crate::support::{ApiResponse, TestApp, TestOwner};

/// Goes through the billing link and the simulator's billing page. `action` is `subscribe`,
/// which pays for 30 days, or `cancel`.
pub async fn change_billing(owner: &TestOwner, action: &str) {
    let link = owner
        .get("/subscription/billing-link")
        .await
        .expect_success();
    let url = Url::parse(link["url"].as_str().unwrap()).unwrap();
    owner
        .post(
            &format!("/dev/billing?{}", url.query().unwrap()),
            json!({ "action": action }),
        )
        .await
        .expect_success();
}

struct Webhook {
    timestamp: i64,
    signature: String,
    body: String,
}

fn build_payment_event(app: &TestApp, owner: &TestOwner) -> Value {
    let now = app.state.now();
    json!({ "userId": owner.user_id, "occurredAt": now, "paidUntil": now + SignedDuration::from_hours(720), "willRenew": true })
}

fn sign_webhook(app: &TestApp, event: &Value) -> Webhook {
    let timestamp = app.state.now().as_second();
    Webhook {
        timestamp,
        signature: app
            .state
            .keys
            .billing
            .sign_message(format!("{timestamp}.{event}")),
        body: event.to_string(),
    }
}

async fn send_webhook(app: &TestApp, webhook: Webhook) -> ApiResponse {
    let request = app
        .build_request(Method::POST, "/billing/webhook")
        .header("Shopbell-Timestamp", webhook.timestamp)
        .header("Shopbell-Signature", webhook.signature);
    ApiResponse::fetch_from(request.body(webhook.body)).await
}

#[tokio::test]
async fn signed_payment_makes_the_subscription_active() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    send_webhook(&app, sign_webhook(&app, &build_payment_event(&app, &owner)))
        .await
        .expect_success();

    assert_eq!(owner.get("/subscription").await.body["state"], "active");
}

#[tokio::test]
async fn session_token_cannot_report_a_payment() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let response = owner
        .post("/billing/webhook", build_payment_event(&app, &owner))
        .await;

    response.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn altered_body_is_refused() {
    let app = TestApp::spawn().await;
    let mut webhook = sign_webhook(&app, &build_payment_event(&app, &app.create_owner().await));

    webhook.body = webhook.body.replace("true", "false");

    send_webhook(&app, webhook)
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn request_signed_over_five_minutes_ago_is_refused() {
    let app = TestApp::spawn().await;
    let webhook = sign_webhook(&app, &build_payment_event(&app, &app.create_owner().await));

    app.advance_clock(SignedDuration::from_secs(301));

    send_webhook(&app, webhook)
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn replayed_payment_does_not_undo_a_cancellation() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let payment_event = build_payment_event(&app, &owner);
    send_webhook(&app, sign_webhook(&app, &payment_event))
        .await
        .expect_success();
    change_billing(&owner, "cancel").await;

    send_webhook(&app, sign_webhook(&app, &payment_event))
        .await
        .expect_success();

    assert!(owner.get("/subscription").await.expect_success()["renewsAt"].is_null());
}

#[tokio::test]
async fn time_far_in_the_future_is_refused() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    for field in ["occurredAt", "paidUntil"] {
        let mut event = build_payment_event(&app, &owner);
        event[field] = json!("9999-12-29T00:00:00Z");

        send_webhook(&app, sign_webhook(&app, &event))
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn event_for_an_unknown_account_is_not_found() {
    let app = TestApp::spawn().await;
    let mut event = build_payment_event(&app, &app.create_owner().await);

    event["userId"] = json!(uuid::Uuid::new_v4());

    send_webhook(&app, sign_webhook(&app, &event))
        .await
        .assert_error(404, "not_found");
}
