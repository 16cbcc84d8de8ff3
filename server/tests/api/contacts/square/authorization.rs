use jiff::SignedDuration;

use super::{answer_consent_page, assert_not_connected};
use crate::support::TestApp;

#[tokio::test]
async fn denial_returns_to_the_app_without_a_connection() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let query = answer_consent_page(&owner, false).await;

    assert_eq!(query["error"], "access_denied");
    assert_not_connected(&owner).await;
}

#[tokio::test]
async fn state_is_consumed_by_its_first_use() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let grant = answer_consent_page(&owner, true).await;
    let mut grant_with_unknown_code = grant.clone();
    grant_with_unknown_code["code"] = "unknown".into();
    owner
        .put("/square/connection", grant_with_unknown_code)
        .await;

    let response = owner.put("/square/connection", grant).await;

    response.assert_error(400, "invalid_square_grant");
}

#[tokio::test]
async fn state_of_another_owner_is_refused() {
    let app = TestApp::spawn().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);
    let grant = answer_consent_page(&owner, true).await;
    answer_consent_page(&other_owner, true).await;

    let response = other_owner.put("/square/connection", grant).await;

    response.assert_error(400, "invalid_square_grant");
}

#[tokio::test]
async fn state_expires_after_15_minutes() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let grant = answer_consent_page(&owner, true).await;
    app.advance_clock(SignedDuration::from_mins(15));

    let response = owner.put("/square/connection", grant).await;

    assert_eq!(
        response.body["message"],
        "state is used, expired or another owner's"
    );
}

#[tokio::test]
async fn expired_code_is_refused() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let grant = answer_consent_page(&owner, true).await;
    app.advance_clock(SignedDuration::from_mins(5));

    let response = owner.put("/square/connection", grant).await;

    response.assert_error(400, "invalid_square_grant");
}
