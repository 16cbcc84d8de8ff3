use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair};
use base64::{Engine, prelude::BASE64_STANDARD};
use clap::Parser;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::SignedDuration;
use serde_json::{Value, json};
use shopbell::{auth::IdentityConfig, db::schema::platform_identities};
use tempfile::NamedTempFile;

use crate::{
    platform_sign_in::{sign_in, verify_link_code},
    support::TestApp,
};

#[derive(Parser, Debug)]
struct Settings {
    #[command(flatten)]
    identity: IdentityConfig,
}

async fn sign_in_with_apple(app: &TestApp) -> Value {
    sign_in(app, "apple", json!({})).await.expect_success()
}

async fn delete_account(app: &TestApp, session: &Value) {
    let client = app.with_token(session["token"].as_str().unwrap());
    client.delete("/account").await.expect_success();
    app.run_due_jobs().await;
}

fn list_refresh_tokens(app: &TestApp) -> Vec<String> {
    let grants = app.fakes.apple_grants.lock();
    grants.refresh_tokens.iter().cloned().collect()
}

#[tokio::test]
async fn refresh_token_is_stored_encrypted() {
    let app = TestApp::spawn().await;

    sign_in_with_apple(&app).await;

    let stored_value: Option<Vec<u8>> = platform_identities::table
        .select(platform_identities::encrypted_refresh_token)
        .get_result(&mut app.get_connection().await)
        .await
        .unwrap();
    let key = &app.state.keys.stored_secrets;
    let refresh_token = key.decrypt(&stored_value.unwrap()).unwrap();
    assert_eq!(list_refresh_tokens(&app), [refresh_token]);
}

#[tokio::test]
async fn account_deletion_revokes_the_grant() {
    let app = TestApp::spawn().await;
    let session = sign_in_with_apple(&app).await;
    assert_eq!(list_refresh_tokens(&app).len(), 1);

    delete_account(&app, &session).await;

    assert!(list_refresh_tokens(&app).is_empty());
}

#[tokio::test]
async fn grant_that_was_linked_with_a_code_is_revoked() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let unlinked_result = sign_in(&app, "apple", json!({ "email": owner.email }))
        .await
        .expect_success();
    let session = verify_link_code(&app, &unlinked_result).await;
    assert_eq!(list_refresh_tokens(&app).len(), 1);

    delete_account(&app, &session).await;

    assert!(list_refresh_tokens(&app).is_empty());
}

#[tokio::test]
async fn revocation_is_retried_after_an_outage() {
    let app = TestApp::spawn().await;
    let session = sign_in_with_apple(&app).await;
    app.fakes.apple_grants.lock().is_unavailable = true;
    delete_account(&app, &session).await;
    assert_eq!(list_refresh_tokens(&app).len(), 1);

    app.fakes.apple_grants.lock().is_unavailable = false;
    app.advance_clock(SignedDuration::from_mins(10));
    app.run_due_jobs().await;

    assert!(list_refresh_tokens(&app).is_empty());
}

#[tokio::test]
async fn failed_code_exchange_does_not_prevent_sign_in() {
    let app = TestApp::spawn().await;
    app.fakes.apple_grants.lock().is_unavailable = true;

    assert_eq!(sign_in_with_apple(&app).await["status"], "signed_in");
}

#[tokio::test]
async fn failed_code_exchange_keeps_the_stored_token() {
    let app = TestApp::spawn().await;
    sign_in_with_apple(&app).await;
    app.fakes.apple_grants.lock().is_unavailable = true;
    let session = sign_in_with_apple(&app).await;
    app.fakes.apple_grants.lock().is_unavailable = false;

    delete_account(&app, &session).await;

    assert!(list_refresh_tokens(&app).is_empty());
}

#[tokio::test]
async fn later_sign_in_stores_a_missing_token() {
    let app = TestApp::spawn().await;
    app.fakes.apple_grants.lock().is_unavailable = true;
    sign_in_with_apple(&app).await;
    app.fakes.apple_grants.lock().is_unavailable = false;
    let session = sign_in_with_apple(&app).await;
    assert_eq!(list_refresh_tokens(&app).len(), 1);

    delete_account(&app, &session).await;

    assert!(list_refresh_tokens(&app).is_empty());
}

#[test]
fn client_id_without_a_key_is_refused() {
    let error = Settings::try_parse_from(["shopbell", "--apple-client-id=app"]).unwrap_err();

    assert!(error.to_string().contains("--apple-key-file"), "{error}");
}

#[test]
fn key_is_read_from_a_pem_file() {
    let key_pair = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
    let der = key_pair.to_pkcs8v1().unwrap();
    let file = NamedTempFile::new().unwrap();
    let content = BASE64_STANDARD.encode(&der);
    let pem = format!("-----BEGIN PRIVATE KEY-----\n{content}\n-----END PRIVATE KEY-----");
    std::fs::write(&file, pem).unwrap();

    let argument = format!("--apple-key-file={}", file.path().display());
    let settings = Settings::try_parse_from(["shopbell", &argument]).unwrap();

    assert_eq!(
        settings.identity.apple_key.unwrap().as_bytes(),
        der.as_ref()
    );
}
