use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;

use crate::{
    businesses::submit_registration,
    support::{ApiClient, ApiResponse, TestApp},
};

pub const FIRST_NUMBER: &str = "+14155552000";
const SECOND_NUMBER: &str = "+14155552001";

pub async fn create_registered_client(app: &TestApp, name: &str) -> ApiClient {
    let client = app.sign_in(&format!("{name}@example.com")).await;
    submit_registration(&client, json!({}))
        .await
        .expect_success();
    client
}

pub async fn reserve_number(client: &ApiClient, e164: &str) -> ApiResponse {
    client
        .post("/numbers/reserve", json!({ "e164": e164 }))
        .await
}

pub async fn is_offered(client: &ApiClient, e164: &str) -> bool {
    client
        .get_items("/numbers?area=415")
        .await
        .iter()
        .any(|number| number["e164"] == e164)
}

#[tokio::test]
async fn search_by_area_code_lists_its_numbers() {
    let app = TestApp::spawn().await;
    let client = create_registered_client(&app, "sam").await;

    let numbers = client.get_items("/numbers?area=(512)").await;

    assert_eq!(
        numbers[0],
        json!({ "e164": "+15125552000", "locality": "Austin, TX" })
    );
}

#[tokio::test]
async fn search_by_city_lists_its_numbers() {
    let app = TestApp::spawn().await;
    let client = create_registered_client(&app, "sam").await;

    let numbers = client.get_items("/numbers?area=new%20%20YORK,%20NY").await;

    assert_eq!(numbers[0]["locality"], "New York, NY");
}

#[tokio::test]
async fn search_needs_a_registration() {
    let app = TestApp::spawn().await;
    let client = app.sign_in("sam@example.com").await;

    client
        .get("/numbers?area=415")
        .await
        .assert_error(409, "registration_required");
}

#[tokio::test]
async fn search_reports_an_unavailable_carrier() {
    let app = TestApp::spawn().await;
    let client = create_registered_client(&app, "sam").await;

    app.fakes.faults.write().carrier_unavailable = true;

    client
        .get("/numbers?area=415")
        .await
        .assert_error(503, "service_unavailable");
}

#[tokio::test]
async fn reserved_number_is_offered_only_to_its_holder() {
    let app = TestApp::spawn().await;
    let (holder, other_client) = (
        create_registered_client(&app, "sam").await,
        create_registered_client(&app, "ana").await,
    );

    reserve_number(&holder, FIRST_NUMBER).await.expect_success();

    assert!(is_offered(&holder, FIRST_NUMBER).await);
    assert!(!is_offered(&other_client, FIRST_NUMBER).await);
}

#[tokio::test]
async fn concurrent_owners_on_two_instances_never_get_one_number() {
    let app = TestApp::spawn().await;
    let instances = [&app, &app.spawn_second_instance().await];
    let owners = instances.iter().cycle().zip(["a", "b", "c", "d", "e", "f"]);
    let clients = join_all(owners.map(|(app, name)| create_registered_client(app, name))).await;

    let responses = join_all(
        clients
            .iter()
            .map(|client| reserve_number(client, FIRST_NUMBER)),
    )
    .await;

    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409, 409, 409, 409, 409]);
}

#[tokio::test]
async fn reservation_holds_for_exactly_ten_minutes() {
    let app = TestApp::spawn().await;
    let (holder, other_client) = (
        create_registered_client(&app, "sam").await,
        create_registered_client(&app, "ana").await,
    );
    app.freeze_clock("2027-03-05T12:00:00Z");
    reserve_number(&holder, FIRST_NUMBER).await.expect_success();

    app.freeze_clock("2027-03-05T12:09:59Z");
    let early_response = reserve_number(&other_client, FIRST_NUMBER).await;
    app.freeze_clock("2027-03-05T12:10:00Z");
    let late_response = reserve_number(&other_client, FIRST_NUMBER).await;

    early_response.assert_error(409, "number_unavailable");
    assert_eq!(late_response.status, 200);
}

#[tokio::test]
async fn second_reservation_frees_the_first() {
    let app = TestApp::spawn().await;
    let (holder, other_client) = (
        create_registered_client(&app, "sam").await,
        create_registered_client(&app, "ana").await,
    );
    reserve_number(&holder, FIRST_NUMBER).await.expect_success();

    reserve_number(&holder, SECOND_NUMBER)
        .await
        .expect_success();

    assert!(is_offered(&other_client, FIRST_NUMBER).await);
}

#[tokio::test]
async fn number_outside_the_inventory_cannot_be_reserved() {
    let app = TestApp::spawn().await;
    let client = create_registered_client(&app, "sam").await;

    reserve_number(&client, "+14152220101")
        .await
        .assert_error(409, "number_unavailable");
}

#[tokio::test]
async fn active_number_cannot_be_reserved_after_ten_minutes() {
    let app = TestApp::spawn().await;
    let (owner, client) = (
        app.create_owner().await,
        create_registered_client(&app, "sam").await,
    );

    app.advance_clock(SignedDuration::from_mins(11));

    reserve_number(&client, &owner.e164)
        .await
        .assert_error(409, "number_unavailable");
}

#[tokio::test]
async fn owner_with_an_active_number_cannot_reserve_another() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    reserve_number(&owner, SECOND_NUMBER)
        .await
        .assert_error(409, "number_already_active");
}
