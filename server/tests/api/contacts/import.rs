use serde_json::{Value, json};

use super::{
    MAIN_NUMBER, OTHER_NUMBER, create_contact, create_label, fetch_contact, fetch_names,
    import_records, insert_placeholder_contacts, number_flags::fetch_blocked_numbers,
    update_contact,
};
use crate::support::{ApiResponse, TestApp};

/// Returns the added, merged and skipped counts.
pub fn get_counts(response: ApiResponse) -> [u64; 3] {
    let result = response.expect_success();
    ["addedCount", "mergedCount", "skippedCount"].map(|key| result[key].as_u64().unwrap())
}

fn build_records(record_count: usize) -> Value {
    (0..record_count)
        .map(|index| json!({ "phones": [format!("+1415{}", 2_000_000 + index)] }))
        .collect()
}

#[tokio::test]
async fn numbers_as_people_save_them_merge_with_their_clean_form() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    create_contact(&owner, "Maria", &[MAIN_NUMBER, "+442079460958"]).await;

    for number in [
        "415.555.0118",
        "415-555-0118",
        "1 (415) 555-0118",
        "14155550118",
        "(415) 555-0118 x204",
        "415-555-0118 ext. 2",
        "4155550118,,204",
        "4155550118;204",
        "tel:+1-415-555-0118",
        "tel:4155550118;ext=204",
        "+1\u{a0}(415)\u{a0}555\u{2011}0118",
        "\u{202d}+1 415\u{202f}555 0118\u{202c}",
        "+44 20 7946 0958",
        "+44 (0)20 7946 0958",
        "011 44 20 7946 0958",
    ] {
        let response = import_records(&owner, json!([{ "phones": [number] }])).await;

        assert_eq!(get_counts(response), [0, 1, 0], "{number:?}");
    }
}

#[tokio::test]
async fn record_needs_a_number_but_no_name() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let records = json!([{ "phones": [MAIN_NUMBER] }, { "name": "Bay Tile", "phones": [] }]);

    let response = import_records(&owner, records).await;

    assert_eq!(get_counts(response), [1, 0, 1]);
    assert_eq!(fetch_names(&owner, "/contacts").await, [""]);
}

#[tokio::test]
async fn skipped_records_are_listed_with_their_reasons() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let records =
        json!([{ "phones": [MAIN_NUMBER] }, { "phones": ["555-0118"] }, { "phones": [] }]);

    let result = import_records(&owner, records).await.expect_success();

    assert_eq!(
        result["skipped"],
        json!([{ "index": 1, "reason": "missing_area_code" }, { "index": 2, "reason": "no_number" }])
    );
}

#[tokio::test]
async fn merge_keeps_existing_values_and_fills_the_rest() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let contact = create_contact(&owner, "Maria Alvarez", &[MAIN_NUMBER]).await;
    let flags = json!({ "vip": true, "muted": true, "blocked": true, "optedOut": true });
    let mut expected_contact = update_contact(&owner, &contact, flags).await;
    let record = json!({
        "name": "Maria (sink)",
        "phones": [OTHER_NUMBER, MAIN_NUMBER],
        "email": "maria@example.com",
    });

    import_records(&owner, json!([record]))
        .await
        .expect_success();

    expected_contact["phones"] = json!([MAIN_NUMBER, OTHER_NUMBER]);
    expected_contact["email"] = json!("maria@example.com");
    assert_eq!(fetch_contact(&owner, &contact).await, expected_contact);
}

#[tokio::test]
async fn number_merged_into_a_blocked_contact_is_blocked() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let contact = create_contact(&owner, "Brad", &[MAIN_NUMBER]).await;
    update_contact(&owner, &contact, json!({ "blocked": true })).await;

    let records = json!([{ "phones": [MAIN_NUMBER, OTHER_NUMBER] }]);
    import_records(&owner, records).await.expect_success();

    let blocked_numbers = fetch_blocked_numbers(&owner).await;
    assert_eq!(blocked_numbers, [MAIN_NUMBER, OTHER_NUMBER]);
}

#[tokio::test]
async fn record_that_matches_two_contacts_goes_to_the_first_match() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let luis = create_contact(&owner, "Luis", &[OTHER_NUMBER]).await;
    let mut maria = create_contact(&owner, "Maria", &[MAIN_NUMBER]).await;
    let record = json!({ "phones": [MAIN_NUMBER, OTHER_NUMBER], "email": "home@example.com" });

    import_records(&owner, json!([record]))
        .await
        .expect_success();

    maria["email"] = json!("home@example.com");
    assert_eq!(owner.get_items("/contacts").await, [luis, maria]);
}

#[tokio::test]
async fn duplicate_within_one_import_counts_as_merged() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let records =
        json!([{ "phones": [MAIN_NUMBER] }, { "name": "Maria", "phones": ["4155550118"] }]);

    let response = import_records(&owner, records).await;

    assert_eq!(get_counts(response), [1, 1, 0]);
    assert_eq!(fetch_names(&owner, "/contacts").await, ["Maria"]);
}

#[tokio::test]
async fn labels_are_added_to_new_and_merged_contacts() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let leads_id = create_label(&owner, "Leads").await;
    let clients_id = create_label(&owner, "Clients").await;
    let maria = create_contact(&owner, "Maria", &[MAIN_NUMBER]).await;
    update_contact(&owner, &maria, json!({ "labelIds": [leads_id] })).await;
    let request = json!({
        "source": "device",
        "contacts": [{ "phones": [MAIN_NUMBER] }, { "name": "Luis", "phones": [OTHER_NUMBER] }],
        "labelIds": [clients_id],
    });

    owner
        .post("/contacts/import", request)
        .await
        .expect_success();

    let contacts = owner.get_items("/contacts").await;
    assert_eq!(contacts[0]["labelIds"], json!([clients_id]));
    assert_eq!(contacts[1]["labelIds"], json!([leads_id, clients_id]));
}

#[tokio::test]
async fn failure_in_the_last_step_adds_nothing() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let request = json!({
        "source": "device",
        "contacts": build_records(3),
        "labelIds": [create_label(&*app.create_owner().await, "Clients").await],
    });

    let response = owner.post("/contacts/import", request).await;

    response.assert_error(404, "not_found");
    assert!(owner.get_items("/contacts").await.is_empty());
}

#[tokio::test]
async fn request_with_10000_records_is_imported() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let response = import_records(&owner, build_records(10_000)).await;

    assert_eq!(get_counts(response), [10_000, 0, 0]);
}

#[tokio::test]
async fn request_with_more_than_10000_records_is_refused() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let response = import_records(&owner, build_records(10_001)).await;

    response.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn owner_is_limited_to_50000_contacts() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    insert_placeholder_contacts(&app, &owner, 49_999).await;

    let response_over_limit = import_records(&owner, build_records(2)).await;
    let response_at_limit = import_records(&owner, build_records(1)).await;

    response_over_limit.assert_error(409, "contact_limit_reached");
    assert_eq!(get_counts(response_at_limit), [1, 0, 0]);
}
