use serde_json::{Value, json};
use shopbell::contacts::record_contact_activity;

use super::{
    MAIN_NUMBER, OTHER_NUMBER, create_contact, create_label, fetch_names, import_records,
    update_contact,
};
use crate::support::{TestApp, TestOwner};

/// One import gives the contacts the same creation time. The first has the number +14155550100.
async fn create_owner_with_contacts(app: &TestApp, names: &[&str]) -> TestOwner {
    let owner = app.create_owner().await;
    let records = names
        .iter()
        .enumerate()
        .map(|(index, name)| json!({ "name": name, "phones": [format!("41555501{index:02}")] }));
    import_records(&owner, records.collect())
        .await
        .expect_success();
    owner
}

#[tokio::test]
async fn name_order_ignores_case_and_accents_and_ends_with_other_initials() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contacts(&app, &["24 Tile", "Zoe", "Élodie", "dana"]).await;

    let names = fetch_names(&owner, "/contacts").await;

    assert_eq!(names, ["dana", "Élodie", "Zoe", "24 Tile"]);
}

#[tokio::test]
async fn creation_order_starts_with_the_newest_contact() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contacts(&app, &["Ana"]).await;
    create_contact(&owner, "Maria", &[MAIN_NUMBER]).await;

    let names = fetch_names(&owner, "/contacts?sort=created").await;

    assert_eq!(names, ["Maria", "Ana"]);
}

#[tokio::test]
async fn activity_order_ends_with_contacts_that_have_no_activity() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contacts(&app, &["Zoe", "Ana"]).await;
    let (zoe_number, now) = ("+14155550100".to_owned().into(), app.state.now());
    record_contact_activity(
        &*app.get_connection().await,
        owner.user_id,
        &zoe_number,
        now,
    )
    .await
    .unwrap();

    let names = fetch_names(&owner, "/contacts?sort=last_activity").await;

    assert_eq!(names, ["Zoe", "Ana"]);
}

#[tokio::test]
async fn cursors_visit_contacts_with_equal_sort_keys_once() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contacts(&app, &["Ana", "Ana", "Ana", "", "Ben"]).await;

    for sort in ["name", "last_activity", "created"] {
        let path = format!("/contacts?sort={sort}");
        let mut paged_contacts: Vec<Value> = Vec::new();
        let mut page_path = Some(format!("{path}&limit=2"));
        while let Some(current_path) = page_path {
            let page = owner.get(&current_path).await.expect_success();
            paged_contacts.extend_from_slice(page["items"].as_array().unwrap());
            let cursor = page["nextCursor"].as_str();
            page_path = cursor.map(|cursor| format!("{path}&limit=2&cursor={cursor}"));
        }

        assert_eq!(paged_contacts, owner.get_items(&path).await, "{sort}");
    }
}

#[tokio::test]
async fn offset_skips_contacts() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contacts(&app, &["Carla", "Ana", "Dana", "Ben"]).await;

    let names = fetch_names(&owner, "/contacts?offset=1&limit=2").await;

    assert_eq!(names, ["Ben", "Carla"]);
}

#[tokio::test]
async fn sections_count_the_contacts_under_each_letter() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contacts(&app, &["Zoe", "", "Élodie", "王伟", "eve"]).await;

    let sections = owner.get_items("/contacts/sections").await;

    assert_eq!(
        sections,
        [
            json!({ "letter": "E", "contactCount": 2 }),
            json!({ "letter": "Z", "contactCount": 1 }),
            json!({ "letter": "#", "contactCount": 2 }),
        ]
    );
}

#[tokio::test]
async fn search_covers_names_digits_and_notes() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contacts(&app, &["Ben Carter"]).await;
    let contact = create_contact(&owner, "José O’Neil", &[MAIN_NUMBER, OTHER_NUMBER]).await;
    update_contact(&owner, &contact, json!({ "notes": "Café, gate 44-71" })).await;

    for query in ["JOSE", "o'neil", "(415) 555-018", "0118", "cafe", "44-71"] {
        let names = fetch_names(&owner, &format!("/contacts?query={query}")).await;

        assert_eq!(names, ["José O’Neil"], "{query}");
    }
}

#[tokio::test]
async fn search_treats_wildcards_as_text() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contacts(&app, &["Ben", "100% Tile"]).await;

    let names = fetch_names(&owner, "/contacts?query=%25").await;

    assert_eq!(names, ["100% Tile"]);
}

#[tokio::test]
async fn label_filter_lists_only_labeled_contacts() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contacts(&app, &["Ben"]).await;
    let label_id = create_label(&owner, "Clients").await;
    let contact = create_contact(&owner, "Maria", &[MAIN_NUMBER]).await;
    update_contact(&owner, &contact, json!({ "labelIds": [label_id] })).await;

    let names = fetch_names(&owner, &format!("/contacts?labelId={label_id}")).await;

    assert_eq!(names, ["Maria"]);
}

#[tokio::test]
async fn id_list_applies_the_filter() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contacts(&app, &["Ben"]).await;
    let contact = create_contact(&owner, "Maria", &[MAIN_NUMBER]).await;
    update_contact(&owner, &contact, json!({ "vip": true })).await;

    let contact_ids = owner.get_items("/contacts/ids?vip=true").await;

    assert_eq!(contact_ids, [contact["id"].clone()]);
}

#[tokio::test]
async fn lists_omit_the_contacts_of_other_owners() {
    let app = TestApp::spawn().await;
    create_owner_with_contacts(&app, &["Ben"]).await;
    let other_owner = app.create_owner().await;

    for path in [
        "/contacts",
        "/contacts/sections",
        "/contacts/ids",
        "/contacts/numbers",
    ] {
        assert!(other_owner.get_items(path).await.is_empty(), "{path}");
    }
}
