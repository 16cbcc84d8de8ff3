//! Properties of the import, over address books generated from a fixed seed.

use proptest::{collection::vec, option, prelude::*, strategy::ValueTree, test_runner::TestRunner};
use serde_json::{Value, json};

use super::{create_label, import::get_counts, import_records};
use crate::support::TestApp;

const CASE_COUNT: usize = 40;

/// Few distinct numbers in several spellings, so that records often overlap.
fn generate_number() -> impl Strategy<Value = String> {
    prop_oneof![
        4 => "(\\+1|1-|tel:)?415[ .-]?555[ .-]?01[0-5][0-9]( x12)?",
        1 => "(555-01[0-9]{2}|[0-9*#]{0,5})",
    ]
}

fn generate_address_book() -> impl Strategy<Value = Vec<Value>> {
    // The long lists exceed the limit of 10 numbers per contact.
    let phones = prop_oneof![5 => vec(generate_number(), 0..3), 1 => vec(generate_number(), 8..16)];
    let name = option::of("\\PC{0,12}");
    let email = option::of("[a-c]{0,2}@example\\.com");
    let record = (name, phones, email).prop_map(
        |(name, phones, email)| json!({ "name": name, "phones": phones, "email": email }),
    );
    vec(record, 0..25)
}

/// Returns pairs of the records that are already saved and the records to import.
fn generate_cases() -> Vec<(Vec<Value>, Vec<Value>)> {
    let mut runner = TestRunner::deterministic();
    let strategy = vec(
        (generate_address_book(), generate_address_book()),
        CASE_COUNT,
    );
    strategy.new_tree(&mut runner).unwrap().current()
}

#[tokio::test]
async fn counts_add_up_to_the_submitted_records() {
    let app = TestApp::spawn().await;
    for (saved_records, records) in generate_cases() {
        let owner = app.create_owner().await;
        import_records(&owner, json!(saved_records))
            .await
            .expect_success();

        let counts = get_counts(import_records(&owner, json!(records)).await);

        assert_eq!(
            counts.iter().sum::<u64>(),
            records.len() as u64,
            "{records:?}"
        );
    }
}

#[tokio::test]
async fn repeating_an_import_changes_nothing() {
    let app = TestApp::spawn().await;
    for (saved_records, records) in generate_cases() {
        let owner = app.create_owner().await;
        import_records(&owner, json!(saved_records))
            .await
            .expect_success();
        let label_id = create_label(&owner, "Clients").await;
        let request = json!({ "source": "device", "contacts": records, "labelIds": [label_id] });
        owner
            .post("/contacts/import", request.clone())
            .await
            .expect_success();
        let expected_contacts = owner.get_items("/contacts").await;

        owner
            .post("/contacts/import", request)
            .await
            .expect_success();

        assert_eq!(
            owner.get_items("/contacts").await,
            expected_contacts,
            "{records:?}"
        );
    }
}
