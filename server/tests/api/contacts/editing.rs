use futures_util::future::join_all;
use serde_json::{Value, json};

use super::{
    MAIN_NUMBER, OTHER_NUMBER, create_contact, create_label, fetch_contact, get_contact_path,
    update_contact,
};
use crate::support::{ApiClient, ApiResponse, TestApp};

/// Posts a valid contact with `field_name` replaced by `value`.
async fn post_contact_with(client: &ApiClient, field_name: &str, value: Value) -> ApiResponse {
    let mut contact = json!({ "name": "Maria", "phones": [MAIN_NUMBER] });
    contact[field_name] = value;
    client.post("/contacts", contact).await
}

#[tokio::test]
async fn typed_values_are_stored_in_their_clean_form() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let request = json!({
        "name": "  Maria\u{a0} Alvarez ",
        "phones": ["(415) 555-0183", "415.555.0118", "1 415 555 0183"],
        "email": " Maria@Example.com ",
        "notes": "Gate code 4471.\0\nDog is friendly. ",
    });

    let contact = owner.post("/contacts", request).await.expect_success();

    assert_eq!(contact["name"], "Maria Alvarez");
    assert_eq!(contact["phones"], json!([OTHER_NUMBER, MAIN_NUMBER]));
    assert_eq!(contact["email"], "maria@example.com");
    assert_eq!(contact["notes"], "Gate code 4471.\nDog is friendly.");
}

#[tokio::test]
async fn invalid_fields_are_refused_with_their_code() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    for (field_name, value, expected_code) in [
        ("phones", json!(["(415) 555-018"]), "invalid_number"),
        ("phones", json!(["555-0118"]), "missing_area_code"),
        ("phones", json!([]), "invalid_request"),
        ("phones", json!(vec![MAIN_NUMBER; 11]), "invalid_request"),
        ("email", json!("maria@"), "invalid_email"),
        ("name", json!("é".repeat(201)), "invalid_request"),
        ("notes", json!("é".repeat(5001)), "invalid_request"),
    ] {
        let response = post_contact_with(&owner, field_name, value).await;

        response.assert_error(400, expected_code);
    }
}

#[tokio::test]
async fn notes_of_5000_characters_are_accepted() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let response = post_contact_with(&owner, "notes", json!("é".repeat(5000))).await;

    assert_eq!(response.expect_success()["notes"], "é".repeat(5000));
}

#[tokio::test]
async fn number_of_another_contact_is_refused() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    create_contact(&owner, "Maria", &[MAIN_NUMBER]).await;

    let response = post_contact_with(&owner, "phones", json!(["415-555-0118"])).await;

    response.assert_error(409, "number_already_saved");
}

#[tokio::test]
async fn concurrent_requests_save_a_number_once() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let requests = (0..4).map(|_| post_contact_with(&owner, "name", json!("Maria")));
    let responses = join_all(requests).await;

    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 409, 409, 409]);
}

#[tokio::test]
async fn two_owners_can_save_the_same_number() {
    let app = TestApp::spawn().await;
    create_contact(&*app.create_owner().await, "Maria", &[MAIN_NUMBER]).await;

    let contact = create_contact(&*app.create_owner().await, "Mom", &[MAIN_NUMBER]).await;

    assert_eq!(contact["phones"], json!([MAIN_NUMBER]));
}

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let response = post_contact_with(&owner, "notes", json!("Gate code 4471")).await;
    let mut expected_contact = response.expect_success();

    let contact = update_contact(&owner, &expected_contact, json!({ "vip": true })).await;

    expected_contact["vip"] = json!(true);
    assert_eq!(contact, expected_contact);
}

#[tokio::test]
async fn null_removes_the_email() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let response = post_contact_with(&owner, "email", json!("maria@example.com")).await;

    let changes = json!({ "email": null });
    let contact = update_contact(&owner, &response.expect_success(), changes).await;

    assert_eq!(contact["email"], Value::Null);
}

#[tokio::test]
async fn removed_number_can_go_to_another_contact() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let maria = create_contact(&owner, "Maria", &[MAIN_NUMBER, OTHER_NUMBER]).await;
    update_contact(&owner, &maria, json!({ "phones": [OTHER_NUMBER] })).await;

    let contact = create_contact(&owner, "Luis", &[MAIN_NUMBER]).await;

    assert_eq!(contact["phones"], json!([MAIN_NUMBER]));
}

#[tokio::test]
async fn update_with_a_label_of_another_owner_changes_nothing() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let contact = create_contact(&owner, "Maria", &[MAIN_NUMBER]).await;
    let label_id = create_label(&*app.create_owner().await, "Clients").await;

    let changes = json!({ "name": "Mary", "labelIds": [label_id] });
    let response = owner.patch(&get_contact_path(&contact), changes).await;

    response.assert_error(404, "not_found");
    assert_eq!(fetch_contact(&owner, &contact).await, contact);
}

#[tokio::test]
async fn new_contact_has_the_last_activity_of_its_earlier_texts() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let text = json!({ "from": OTHER_NUMBER, "to": owner.e164, "body": "Free today?" });
    app.post("/dev/messages", text).await.expect_success();

    let contact = create_contact(&owner, "Maria", &[MAIN_NUMBER, OTHER_NUMBER]).await;

    let threads = owner.get_items("/threads").await;
    assert_eq!(contact["lastActivityAt"], threads[0]["lastMessage"]["at"]);
}

#[tokio::test]
async fn deleted_contact_is_not_found() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let path = get_contact_path(&create_contact(&owner, "Maria", &[MAIN_NUMBER]).await);

    owner.delete(&path).await.expect_success();

    owner.get(&path).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn contact_of_another_owner_is_not_found() {
    let app = TestApp::spawn().await;
    let contact = create_contact(&*app.create_owner().await, "Maria", &[MAIN_NUMBER]).await;
    let (other_owner, path) = (app.create_owner().await, get_contact_path(&contact));

    for response in [
        other_owner.get(&path).await,
        other_owner.patch(&path, json!({ "vip": true })).await,
        other_owner.delete(&path).await,
    ] {
        response.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn new_contact_is_announced_to_the_owners_phones() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let mut socket = owner.open_event_socket().await;

    create_contact(&owner, "Maria", &[MAIN_NUMBER]).await;

    let event = socket.wait_for_event("contacts_changed").await;
    assert_eq!(event, json!({ "type": "contacts_changed" }));
}
