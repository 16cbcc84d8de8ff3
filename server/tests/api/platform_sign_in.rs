use jiff::SignedDuration;
use serde_json::{Value, json};

use crate::{
    auth::request_code,
    support::{ApiResponse, TestApp},
};

/// Returns the body for `POST /auth/platform`.
async fn create_credential(app: &TestApp, provider: &str, claim_overrides: Value) -> Value {
    let nonce = app.post("/auth/nonce", json!({})).await.expect_success()["nonce"].take();
    let mut request = json!({ "provider": provider, "nonce": nonce, "email": "sam@example.com" });
    request
        .as_object_mut()
        .unwrap()
        .extend(claim_overrides.as_object().unwrap().clone());
    let mut credential = app
        .post("/dev/identity/tokens", request)
        .await
        .expect_success();
    credential["provider"] = provider.into();
    credential
}

async fn submit_credential(app: &TestApp, credential: &Value) -> ApiResponse {
    app.post("/auth/platform", credential.clone()).await
}

pub async fn sign_in(app: &TestApp, provider: &str, claim_overrides: Value) -> ApiResponse {
    let credential = create_credential(app, provider, claim_overrides).await;
    submit_credential(app, &credential).await
}

/// Enters the code that a `code_required` result sent, and returns the session.
pub async fn verify_link_code(app: &TestApp, result: &Value) -> Value {
    let email = result["email"].as_str().unwrap();
    let code = &app.fakes.mail.list_mail(Some(email))[0].subject[..6];
    let request = json!({ "email": email, "code": code, "linkToken": result["linkToken"] });
    app.post("/auth/verify", request).await.expect_success()
}

#[tokio::test]
async fn new_identity_with_a_verified_address_gets_an_account() {
    let app = TestApp::spawn().await;

    let result = sign_in(&app, "apple", json!({ "email_verified": "true" }))
        .await
        .expect_success();

    let account = app
        .with_token(result["token"].as_str().unwrap())
        .get("/account")
        .await;
    assert_eq!(account.expect_success()["user"]["email"], "sam@example.com");
}

#[tokio::test]
async fn subject_identifies_the_account_after_its_address_changes() {
    let app = TestApp::spawn().await;
    let first_result = sign_in(&app, "google", json!({ "sub": "1" }))
        .await
        .expect_success();

    let claims = json!({ "sub": "1", "email": "new@example.com", "iss": "accounts.google.com" });
    let second_result = sign_in(&app, "google", claims).await.expect_success();

    assert_eq!(
        second_result["userId"].as_str().unwrap(),
        first_result["userId"]
    );
}

#[tokio::test]
async fn invalid_claim_is_refused() {
    let app = TestApp::spawn().await;

    for claims in [
        json!({ "iss": "https://appleid.apple.com" }),
        json!({ "iss": null }),
        json!({ "aud": "another-app" }),
        json!({ "aud": null }),
        json!({ "exp": app.state.now().as_second() }),
        json!({ "nonce": uuid::Uuid::new_v4() }),
        json!({ "nonce": null }),
    ] {
        let response = sign_in(&app, "google", claims.clone()).await;

        assert_eq!(response.body["code"], "invalid_identity_token", "{claims}");
    }
}

#[tokio::test]
async fn signature_of_another_token_is_refused() {
    let app = TestApp::spawn().await;
    let mut credential = create_credential(&app, "apple", json!({})).await;
    let other_credential = create_credential(&app, "apple", json!({})).await;
    let (message, _) = credential["idToken"]
        .as_str()
        .unwrap()
        .rsplit_once('.')
        .unwrap();
    let (_, signature) = other_credential["idToken"]
        .as_str()
        .unwrap()
        .rsplit_once('.')
        .unwrap();
    credential["idToken"] = format!("{message}.{signature}").into();

    let response = submit_credential(&app, &credential).await;

    response.assert_error(400, "invalid_identity_token");
}

#[tokio::test]
async fn id_token_works_once() {
    let app = TestApp::spawn().await;
    let credential = create_credential(&app, "apple", json!({})).await;
    submit_credential(&app, &credential).await.expect_success();

    submit_credential(&app, &credential)
        .await
        .assert_error(400, "invalid_identity_token");
}

#[tokio::test]
async fn rotated_key_is_fetched_at_most_once_a_minute() {
    let app = TestApp::spawn().await;
    app.freeze_clock("2027-03-05T12:00:00Z");
    sign_in(&app, "apple", json!({})).await.expect_success();

    app.fakes.issuer.rotate_key();
    let early_response = sign_in(&app, "apple", json!({})).await;
    app.advance_clock(SignedDuration::from_mins(1));
    let later_response = sign_in(&app, "apple", json!({})).await;

    assert_eq!([early_response.status, later_response.status], [400, 200]);
}

#[tokio::test]
async fn withdrawn_key_stops_working_after_the_cache_lifetime() {
    let app = TestApp::spawn().await;
    sign_in(&app, "apple", json!({})).await.expect_success();
    app.advance_clock(SignedDuration::from_mins(10));
    let credential = create_credential(&app, "apple", json!({})).await;

    app.fakes.issuer.rotate_key();

    submit_credential(&app, &credential)
        .await
        .assert_error(400, "invalid_identity_token");
}

#[tokio::test]
async fn existing_account_is_linked_only_with_its_code() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let claims = json!({ "email": owner.email });

    let unlinked_result = sign_in(&app, "google", claims.clone())
        .await
        .expect_success();
    verify_link_code(&app, &unlinked_result).await;
    let linked_result = sign_in(&app, "google", claims).await.expect_success();

    assert_eq!(unlinked_result["status"], "code_required");
    assert_eq!(linked_result["userId"], json!(owner.user_id));
}

#[tokio::test]
async fn address_that_the_provider_does_not_guarantee_needs_a_code() {
    let app = TestApp::spawn().await;

    for (provider, claims) in [
        ("google", json!({ "hd": null })),
        ("apple", json!({ "email_verified": "false" })),
    ] {
        let result = sign_in(&app, provider, claims).await.expect_success();

        assert_eq!(result["status"], "code_required", "{provider}");
    }
}

#[tokio::test]
async fn identity_without_an_address_is_linked_to_a_typed_one() {
    let app = TestApp::spawn().await;
    let result = sign_in(&app, "apple", json!({ "email": null }))
        .await
        .expect_success();

    let code = request_code(&app, "ana@example.com").await;
    let request =
        json!({ "email": "ana@example.com", "code": code, "linkToken": result["linkToken"] });
    let session = app.post("/auth/verify", request).await.expect_success();

    assert_eq!(
        sign_in(&app, "apple", json!({ "email": null })).await.body["userId"],
        session["userId"]
    );
}
