use diesel::QueryDsl;
use diesel_async::RunQueryDsl;
use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;
use shopbell::db::schema::sign_in_codes;

use crate::support::{ApiClient, ApiResponse, TestApp};

const EMAIL: &str = "sam@example.com";

pub async fn request_code(app: &TestApp, email: &str) -> String {
    app.post("/auth/code", json!({ "email": email }))
        .await
        .expect_success();
    app.fakes.mail.list_mail(None)[0].subject[..6].to_owned()
}

async fn verify_code(app: &TestApp, email: &str, code: &str) -> ApiResponse {
    app.post("/auth/verify", json!({ "email": email, "code": code }))
        .await
}

async fn sign_in_with_code(app: &TestApp, email: &str) -> ApiClient {
    let code = request_code(app, email).await;
    let session = verify_code(app, email, &code).await.expect_success();
    app.with_token(session["token"].as_str().unwrap())
}

fn build_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "111111" } else { "000000" }
}

#[tokio::test]
async fn first_sign_in_creates_an_account_without_a_line() {
    let app = TestApp::spawn().await;

    let client = sign_in_with_code(&app, EMAIL).await;

    let account = client.get("/account").await.expect_success();
    assert_eq!(account["user"]["email"], EMAIL);
    assert!(account["phoneNumber"].is_null());
    assert_eq!(account["subscription"]["state"], "none");
}

#[tokio::test]
async fn case_and_surrounding_whitespace_name_the_same_account() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let client = sign_in_with_code(
        &app,
        &format!("\u{200b} {}\u{a0}", owner.email.to_uppercase()),
    )
    .await;

    let account = client.get("/account").await.expect_success();
    assert_eq!(account["user"]["id"], json!(owner.user_id));
}

#[tokio::test]
async fn malformed_address_is_refused() {
    let app = TestApp::spawn().await;

    for email in [
        "",
        "sam",
        "sam@example",
        "sam@example.com\r\nBcc: other@example.com",
    ] {
        app.post("/auth/code", json!({ "email": email }))
            .await
            .assert_error(400, "invalid_email");
    }
}

#[tokio::test]
async fn code_request_does_not_reveal_whether_the_account_exists() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let known_response = app
        .post("/auth/code", json!({ "email": owner.email }))
        .await;
    let unknown_response = app.post("/auth/code", json!({ "email": EMAIL })).await;

    assert_eq!(
        (known_response.status, known_response.bytes),
        (unknown_response.status, unknown_response.bytes)
    );
}

#[tokio::test]
async fn code_pasted_with_spaces_is_accepted() {
    let app = TestApp::spawn().await;
    let code = request_code(&app, EMAIL).await;

    let response = verify_code(&app, EMAIL, &format!(" {} {}\n", &code[..3], &code[3..])).await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn concurrent_requests_use_a_code_once() {
    let app = TestApp::spawn().await;
    let code = request_code(&app, EMAIL).await;

    let responses = join_all((0..3).map(|_| verify_code(&app, EMAIL, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.is_success())
            .count(),
        1
    );
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::spawn().await;
    let code = request_code(&app, EMAIL).await;

    app.advance_clock(SignedDuration::from_mins(10));

    verify_code(&app, EMAIL, &code)
        .await
        .assert_error(400, "code_expired");
}

#[tokio::test]
async fn five_wrong_attempts_invalidate_the_code() {
    let app = TestApp::spawn().await;
    let code = request_code(&app, EMAIL).await;

    for _ in 0..5 {
        verify_code(&app, EMAIL, build_wrong_code(&code))
            .await
            .assert_error(400, "invalid_code");
    }

    verify_code(&app, EMAIL, &code)
        .await
        .assert_error(400, "code_expired");
}

#[tokio::test]
async fn sixth_code_for_one_address_waits_for_the_next_window() {
    let app = TestApp::spawn().await;
    for _ in 0..5 {
        request_code(&app, EMAIL).await;
    }

    let limited_response = app.post("/auth/code", json!({ "email": EMAIL })).await;
    app.advance_clock(SignedDuration::from_mins(15));
    let later_response = app.post("/auth/code", json!({ "email": EMAIL })).await;

    limited_response.assert_error(429, "rate_limited");
    assert_eq!(later_response.status, 204);
}

#[tokio::test]
async fn burst_of_requests_from_one_client_is_limited() {
    let app = TestApp::spawn().await;

    let responses = join_all((0..100).map(|_| verify_code(&app, EMAIL, "000000"))).await;

    assert!(responses.iter().any(|response| response.status == 429));
}

#[tokio::test]
async fn eleventh_sign_up_from_one_client_is_limited() {
    let app = TestApp::spawn().await;
    for index in 0..10 {
        sign_in_with_code(&app, &format!("owner{index}@example.com")).await;
    }

    let code = request_code(&app, EMAIL).await;

    verify_code(&app, EMAIL, &code)
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn sign_out_revokes_only_its_own_session() {
    let app = TestApp::spawn().await;
    let (first_phone, second_phone) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    first_phone
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    first_phone
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
    assert_eq!(second_phone.get("/account").await.status, 200);
}

#[tokio::test]
async fn session_survives_a_restart() {
    let app = TestApp::spawn().await;
    let token = app.sign_in(EMAIL).await.token.unwrap();

    let app = app.restart().await;

    assert_eq!(app.with_token(&token).get("/account").await.status, 200);
}

#[tokio::test]
async fn maintenance_deletes_an_expired_code() {
    let app = TestApp::spawn().await;
    request_code(&app, EMAIL).await;

    app.advance_clock(SignedDuration::from_mins(10));
    app.run_maintenance_jobs().await;

    let code_count = sign_in_codes::table
        .count()
        .get_result(&mut app.get_connection().await)
        .await;
    assert_eq!(code_count, Ok(0));
}
