use serde_json::{Value, json};
use shopbell_dev::fakes::square::SearchFault;

use super::create_connected_owner;
use crate::support::TestApp;

#[tokio::test]
async fn customer_becomes_an_import_record() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;

    let records = owner.get_items("/square/customers").await;

    assert_eq!(
        records[0],
        json!({
            "name": "Ana Ruiz",
            "phones": ["+14155550100"],
            "email": "ana@example.com",
            "externalId": "CUST1",
        })
    );
}

#[tokio::test]
async fn name_falls_back_to_the_company_and_then_the_nickname() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;
    app.fakes.square.lock().customers = vec![
        json!({ "family_name": "Ruiz", "company_name": "Bluebird" }),
        json!({ "given_name": " ", "company_name": "Bluebird", "nickname": "Al" }),
        json!({ "nickname": "Al" }),
        json!({}),
    ];

    let records = owner.get_items("/square/customers").await;

    let names: Value = records
        .iter()
        .map(|record| record["name"].clone())
        .collect();
    assert_eq!(names, json!(["Ruiz", "Bluebird", "Al", null]));
}

#[tokio::test]
async fn cursors_lead_through_every_page() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;

    let mut page_sizes = Vec::new();
    let mut next_path = Some("/square/customers".to_owned());
    while let Some(path) = next_path {
        let page = owner.get(&path).await.expect_success();
        page_sizes.push(page["items"].as_array().unwrap().len());
        let cursor = page["nextCursor"].as_str();
        next_path = cursor.map(|cursor| format!("/square/customers?cursor={cursor}"));
    }

    assert_eq!(page_sizes, [100, 100, 16]);
}

#[tokio::test]
async fn account_without_customers_gives_an_empty_page() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;
    app.fakes.square.lock().customers.clear();

    let page = owner.get("/square/customers").await.expect_success();

    assert_eq!(page, json!({ "items": [], "nextCursor": null }));
}

#[tokio::test]
async fn cursor_that_square_rejects_is_a_client_error() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;

    let response = owner.get("/square/customers?cursor=expired").await;

    response.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn rate_limited_search_is_retried() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;
    app.fakes.square.lock().search_faults = [SearchFault::RateLimit; 2].into();

    let records = owner.get_items("/square/customers").await;

    assert_eq!(records.len(), 100);
}

#[tokio::test]
async fn search_without_a_response_is_retried_after_its_timeout() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;
    app.fakes.square.lock().search_faults = [SearchFault::NoResponse].into();

    let records = owner.get_items("/square/customers").await;

    assert_eq!(records.len(), 100);
}

#[tokio::test]
async fn search_fails_after_four_attempts() {
    let app = TestApp::spawn().await;
    let owner = create_connected_owner(&app).await;
    app.fakes.square.lock().search_faults = [SearchFault::RateLimit; 5].into();

    let response = owner.get("/square/customers").await;

    response.assert_error(503, "service_unavailable");
    assert_eq!(app.fakes.square.lock().search_faults.len(), 1);
}
