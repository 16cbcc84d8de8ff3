use serde_json::{Value, json};
use shopbell::contacts::set_customer_opt_out;

use super::{
    MAIN_NUMBER, OTHER_NUMBER, create_contact, fetch_contact, get_contact_path, update_contact,
};
use crate::support::{ApiClient, ApiResponse, TestApp, TestOwner};

async fn set_flag(client: &ApiClient, number: &str, flag_name: &str, value: bool) -> ApiResponse {
    let changes = json!({ "remoteNumber": number, flag_name: value });
    client.patch("/number-flags", changes).await
}

async fn fetch_flags(client: &ApiClient, number: &str) -> Value {
    let path = format!("/number-flags?remoteNumber={}", number.replace('+', "%2B"));
    client.get(&path).await.expect_success()["flags"].take()
}

pub async fn fetch_blocked_numbers(client: &ApiClient) -> Vec<Value> {
    let items = client.get_items("/blocked-numbers").await.into_iter();
    items.map(|mut item| item["remoteNumber"].take()).collect()
}

async fn record_customer_opt_out(app: &TestApp, owner: &TestOwner, number: &str) {
    let mut transaction = app.state.begin_transaction().await.unwrap();
    let address = number.to_owned().into();
    set_customer_opt_out(&mut transaction, owner.user_id, &address, true)
        .await
        .unwrap();
    transaction.commit().await.unwrap();
}

#[tokio::test]
async fn every_kind_of_unsaved_address_can_be_blocked() {
    let app = TestApp::spawn().await;

    for (input, expected_address) in [
        ("(415) 555-0118", MAIN_NUMBER),
        ("72345", "72345"),
        ("ACME", "ACME"),
        ("anonymous", "anonymous"),
    ] {
        let owner = app.create_owner().await;

        set_flag(&owner, input, "blocked", true)
            .await
            .expect_success();

        assert_eq!(fetch_blocked_numbers(&owner).await, [expected_address]);
    }
}

#[tokio::test]
async fn blank_number_cannot_be_blocked() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let response = set_flag(&owner, " ", "blocked", true).await;

    response.assert_error(400, "invalid_number");
}

#[tokio::test]
async fn blocking_a_contact_blocks_all_its_numbers() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let contact = create_contact(&owner, "Brad", &[MAIN_NUMBER, OTHER_NUMBER]).await;

    update_contact(&owner, &contact, json!({ "blocked": true })).await;

    let blocked_numbers = fetch_blocked_numbers(&owner).await;
    assert_eq!(blocked_numbers, [MAIN_NUMBER, OTHER_NUMBER]);
}

#[tokio::test]
async fn unblocking_one_number_unblocks_its_contact() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let contact = create_contact(&owner, "Brad", &[MAIN_NUMBER, OTHER_NUMBER]).await;
    update_contact(&owner, &contact, json!({ "blocked": true })).await;

    set_flag(&owner, OTHER_NUMBER, "blocked", false)
        .await
        .expect_success();

    assert_eq!(fetch_contact(&owner, &contact).await["blocked"], false);
}

#[tokio::test]
async fn contact_with_one_blocked_number_is_blocked() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    set_flag(&owner, OTHER_NUMBER, "blocked", true)
        .await
        .expect_success();

    let contact = create_contact(&owner, "Brad", &[MAIN_NUMBER, OTHER_NUMBER]).await;

    assert_eq!(contact["blocked"], true);
}

#[tokio::test]
async fn number_added_to_a_blocked_contact_is_blocked() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let contact = create_contact(&owner, "Brad", &[MAIN_NUMBER]).await;
    update_contact(&owner, &contact, json!({ "blocked": true })).await;

    let changes = json!({ "phones": [MAIN_NUMBER, OTHER_NUMBER] });
    update_contact(&owner, &contact, changes).await;

    assert_eq!(fetch_flags(&owner, OTHER_NUMBER).await["blocked"], true);
}

#[tokio::test]
async fn flags_outlive_a_deleted_contact() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let contact = create_contact(&owner, "Brad", &[MAIN_NUMBER]).await;
    update_contact(
        &owner,
        &contact,
        json!({ "blocked": true, "optedOut": true }),
    )
    .await;

    owner
        .delete(&get_contact_path(&contact))
        .await
        .expect_success();

    assert_eq!(
        fetch_flags(&owner, MAIN_NUMBER).await,
        json!({ "blocked": true, "optOutSource": "owner", "notSpam": false })
    );
}

#[tokio::test]
async fn blocked_list_names_the_contact() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    create_contact(&owner, "Brad", &[MAIN_NUMBER]).await;
    set_flag(&owner, MAIN_NUMBER, "blocked", true)
        .await
        .expect_success();

    let blocked_numbers = owner.get_items("/blocked-numbers").await;

    assert_eq!(blocked_numbers[0]["contact"]["name"], "Brad");
}

#[tokio::test]
async fn blocked_list_continues_after_its_cursor() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let contact = create_contact(&owner, "Brad", &[MAIN_NUMBER, OTHER_NUMBER]).await;
    update_contact(&owner, &contact, json!({ "blocked": true })).await;
    let first_page = owner.get("/blocked-numbers?limit=1").await.expect_success();

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let items = owner
        .get_items(&format!("/blocked-numbers?cursor={cursor}"))
        .await;

    assert_eq!(items[0]["remoteNumber"], OTHER_NUMBER);
}

#[tokio::test]
async fn not_spam_leaves_the_other_flags_unchanged() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    record_customer_opt_out(&app, &owner, MAIN_NUMBER).await;

    set_flag(&owner, MAIN_NUMBER, "notSpam", true)
        .await
        .expect_success();

    assert_eq!(
        fetch_flags(&owner, MAIN_NUMBER).await,
        json!({ "blocked": false, "optOutSource": "customer", "notSpam": true })
    );
}

#[tokio::test]
async fn owner_can_undo_an_opt_out_that_they_recorded() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let contact = create_contact(&owner, "Ana", &[MAIN_NUMBER]).await;
    update_contact(&owner, &contact, json!({ "optedOut": true })).await;

    let contact = update_contact(&owner, &contact, json!({ "optedOut": false })).await;

    assert_eq!(contact["optedOut"], false);
}

#[tokio::test]
async fn owner_cannot_undo_a_customers_opt_out() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    record_customer_opt_out(&app, &owner, MAIN_NUMBER).await;

    let response = set_flag(&owner, MAIN_NUMBER, "optedOut", false).await;

    response.assert_error(409, "opted_out_by_customer");
}

#[tokio::test]
async fn owners_opt_out_does_not_replace_the_customers() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let contact = create_contact(&owner, "Ana", &[MAIN_NUMBER, OTHER_NUMBER]).await;
    record_customer_opt_out(&app, &owner, OTHER_NUMBER).await;

    let contact = update_contact(&owner, &contact, json!({ "optedOut": true })).await;

    assert_eq!(contact["optedOutByCustomer"], true);
}

#[tokio::test]
async fn block_does_not_affect_another_owner() {
    let app = TestApp::spawn().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);

    set_flag(&owner, MAIN_NUMBER, "blocked", true)
        .await
        .expect_success();

    assert_eq!(
        fetch_flags(&other_owner, MAIN_NUMBER).await["blocked"],
        false
    );
}
