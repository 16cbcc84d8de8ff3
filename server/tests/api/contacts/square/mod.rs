mod authorization;
mod connection;
mod customers;

use std::collections::HashMap;

use serde_json::{Value, json};
use url::Url;

use crate::support::{ApiClient, TestApp, TestOwner};

/// Does what the owner does in the browser, and returns the query with which the app is reopened.
async fn answer_consent_page(client: &ApiClient, is_approved: bool) -> Value {
    let authorization = client
        .post("/square/authorizations", json!({}))
        .await
        .expect_success();
    let consent = json!({ "isApproved": is_approved });
    let answer = client
        .post(authorization["url"].as_str().unwrap(), consent)
        .await
        .expect_success();
    let redirect = client.get(answer["redirectUrl"].as_str().unwrap()).await;
    let location = redirect.headers["location"].to_str().unwrap();
    assert!(location.starts_with(authorization["returnUrl"].as_str().unwrap()));
    let app_url: Url = location.parse().unwrap();
    json!(app_url.query_pairs().collect::<HashMap<_, _>>())
}

async fn create_connected_owner(app: &TestApp) -> TestOwner {
    let owner = app.create_owner().await;
    let grant = answer_consent_page(&owner, true).await;
    owner
        .put("/square/connection", grant)
        .await
        .expect_success();
    owner
}

async fn assert_not_connected(client: &ApiClient) {
    let response = client.get("/square/customers").await;
    response.assert_error(409, "square_not_connected");
}
