//! Limits under concurrent requests to two instances. The daily cap, the auto-reply interval,
//! campaign pacing, labels and reservations have such a test in their own modules.

use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::{Value, json};
use shopbell_dev::phone_client::PhoneClient;
use uuid::Uuid;

use crate::{
    auth::request_code,
    contacts::insert_placeholder_contacts,
    support::{ApiResponse, TestApp, TestOwner},
    texts::CUSTOMER,
};

const EMAIL: &str = "sam@example.com";

/// Posts all `bodies` at once as a new owner, half of them to a second instance.
async fn post_to_two_instances(app: &TestApp, path: &str, bodies: Vec<Value>) -> Vec<ApiResponse> {
    post_as_owner_to_two_instances(app, &app.create_owner().await, path, bodies).await
}

async fn post_as_owner_to_two_instances(
    app: &TestApp,
    owner: &TestOwner,
    path: &str,
    bodies: Vec<Value>,
) -> Vec<ApiResponse> {
    app.advance_clock(SignedDuration::ZERO);
    let second_app = app.spawn_second_instance().await;
    let clients = [owner, &owner.connect_to(&second_app)];
    let requests = clients.iter().cycle().zip(bodies);
    join_all(requests.map(|(client, body)| client.post(path, body))).await
}

async fn place_concurrent_calls(call_count: usize) -> Vec<ApiResponse> {
    let app = TestApp::spawn().await;
    let offer = PhoneClient::create_offer().await.unwrap().offer;
    let bodies = (0..call_count)
        .map(|_| json!({ "id": Uuid::now_v7(), "remoteNumber": CUSTOMER, "offer": offer }));
    post_to_two_instances(&app, "/calls", bodies.collect()).await
}

fn count_errors(responses: &[ApiResponse], code: &str) -> usize {
    let has_code = |response: &&ApiResponse| response.body["code"] == code;
    responses.iter().filter(has_code).count()
}

#[tokio::test]
async fn address_gets_five_sign_in_codes() {
    let app = TestApp::spawn().await;
    let bodies = vec![json!({ "email": EMAIL }); 8];

    let responses = post_to_two_instances(&app, "/auth/code", bodies).await;

    assert_eq!(count_errors(&responses, "rate_limited"), 3);
}

#[tokio::test]
async fn sign_in_code_allows_five_attempts() {
    let app = TestApp::spawn().await;
    request_code(&app, EMAIL).await;
    let bodies = vec![json!({ "email": EMAIL, "code": "1" }); 8];

    let responses = post_to_two_instances(&app, "/auth/verify", bodies).await;

    assert_eq!(count_errors(&responses, "invalid_code"), 5);
}

#[tokio::test]
async fn client_gets_ten_sign_ups() {
    let app = TestApp::spawn().await;
    let mut bodies = Vec::new();
    for index in 0..12 {
        let email = format!("owner{index}@example.com");
        bodies.push(json!({ "email": email, "code": request_code(&app, &email).await }));
    }

    let responses = post_to_two_instances(&app, "/auth/verify", bodies).await;

    assert_eq!(count_errors(&responses, "rate_limited"), 2);
}

#[tokio::test]
async fn owner_gets_fifty_thousand_contacts() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    insert_placeholder_contacts(&app, &owner, 49_998).await;
    let bodies =
        (0..6).map(|index| json!({ "name": "", "phones": [format!("+1415555010{index}")] }));

    let responses =
        post_as_owner_to_two_instances(&app, &owner, "/contacts", bodies.collect()).await;

    assert_eq!(count_errors(&responses, "contact_limit_reached"), 4);
}

#[tokio::test]
async fn one_outbound_call_gets_the_line() {
    let responses = place_concurrent_calls(6).await;

    assert_eq!(count_errors(&responses, "call_in_progress"), 5);
}

#[tokio::test]
async fn owner_gets_ten_dials_a_minute() {
    let responses = place_concurrent_calls(14).await;

    assert_eq!(count_errors(&responses, "rate_limited"), 4);
}

#[tokio::test]
async fn owner_gets_one_hundred_saved_replies() {
    let app = TestApp::spawn().await;
    let bodies = vec![json!({ "title": "Rates", "body": "Service calls are $95." }); 104];

    let responses = post_to_two_instances(&app, "/saved-replies", bodies).await;

    assert_eq!(count_errors(&responses, "saved_reply_limit_reached"), 4);
}
