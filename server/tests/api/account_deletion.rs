use diesel::{
    dsl::sql,
    prelude::*,
    sql_types::{Array, Bool, Text},
};
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use serde_json::json;
use shopbell::db::schema::{jobs, smpp_inbound_segments as segments};
use uuid::Uuid;

use crate::{
    auth::request_code,
    numbers::{create_registered_client, is_offered},
    support::{TestApp, TestOwner},
};

const CUSTOMER_NUMBER: &str = "+14155550101";

async fn create_history(app: &TestApp, owner: &TestOwner) {
    let label = owner
        .post("/labels", json!({ "name": "Clients", "color": "#3572F0" }))
        .await
        .expect_success();
    for (path, body) in [
        ("/devices", json!({ "token": "phone", "platform": "ios" })),
        (
            "/contacts",
            json!({ "name": "Ana", "phones": [CUSTOMER_NUMBER], "labelIds": [label["id"]] }),
        ),
        (
            "/saved-replies",
            json!({ "title": "Rates", "body": "Service calls are $95." }),
        ),
        (
            "/messages",
            json!({ "id": Uuid::new_v4(), "remoteNumber": CUSTOMER_NUMBER, "body": "Hello" }),
        ),
        (
            "/dev/messages",
            json!({ "from": CUSTOMER_NUMBER, "to": owner.e164, "body": "Hi", "imageCount": 1 }),
        ),
    ] {
        owner.post(path, body).await.expect_success();
    }
    request_code(app, &owner.email).await;
    app.run_due_jobs().await;
}

async fn insert_inbound_segment(app: &TestApp, owner: &TestOwner) {
    diesel::insert_into(segments::table)
        .values((
            segments::id.eq(Uuid::now_v7()),
            segments::sender.eq(CUSTOMER_NUMBER),
            segments::recipient.eq(&owner.e164),
            segments::reference.eq(1),
            segments::segment_count.eq(2),
            segments::segment_number.eq(1),
            segments::data_coding.eq(0),
            segments::content.eq(b"Hello".as_slice()),
            segments::is_reported.eq(false),
            segments::received_at.eq(app.state.now()),
        ))
        .execute(&mut app.get_connection().await)
        .await
        .unwrap();
}

/// Searches the text form of every row of every table that the catalog lists.
async fn find_tables_containing(app: &TestApp, text: &str) -> Vec<String> {
    let mut connection = app.get_connection().await;
    let catalog_query = sql::<Array<Text>>(
        "ARRAY(SELECT tablename::text FROM pg_tables WHERE schemaname = 'public')",
    );
    let table_names: Vec<String> = diesel::select(catalog_query)
        .get_result(&mut connection)
        .await
        .unwrap();
    let mut matching_names = Vec::new();
    for name in table_names {
        let has_match = sql::<Bool>(&format!(
            "EXISTS (SELECT FROM {name} AS record WHERE strpos(record::text, '{text}') > 0)"
        ));
        if diesel::select(has_match)
            .get_result(&mut connection)
            .await
            .unwrap()
        {
            matching_names.push(name);
        }
    }
    matching_names
}

#[tokio::test]
async fn no_row_of_the_owner_remains_in_any_table() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    create_history(&app, &owner).await;
    let user_id = owner.user_id.to_string();
    assert!(find_tables_containing(&app, &user_id).await.len() > 10);

    owner.delete("/account").await.expect_success();
    app.run_due_jobs().await;

    for text in [&user_id, &owner.email, CUSTOMER_NUMBER] {
        assert_eq!(
            find_tables_containing(&app, text).await,
            Vec::<String>::new(),
            "{text}"
        );
    }
}

#[tokio::test]
async fn only_the_text_segments_of_another_owner_remain() {
    let app = TestApp::spawn().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);
    insert_inbound_segment(&app, &owner).await;
    insert_inbound_segment(&app, &other_owner).await;

    owner.delete("/account").await.expect_success();
    app.run_due_jobs().await;

    let recipients: Vec<String> = segments::table
        .select(segments::recipient)
        .load(&mut app.get_connection().await)
        .await
        .unwrap();
    assert_eq!(recipients, [other_owner.e164]);
}

#[tokio::test]
async fn no_stored_file_remains() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    create_history(&app, &owner).await;
    let count_entries = || app.get_storage_directory().read_dir().unwrap().count();
    assert_eq!(count_entries(), 1);

    owner.delete("/account").await.expect_success();
    app.run_due_jobs().await;

    assert_eq!(count_entries(), 0);
}

#[tokio::test]
async fn records_of_another_owner_remain() {
    let app = TestApp::spawn().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);
    create_history(&app, &other_owner).await;

    owner.delete("/account").await.expect_success();
    app.run_due_jobs().await;

    assert_eq!(other_owner.get_items("/threads").await.len(), 1);
}

#[tokio::test]
async fn session_on_a_second_phone_ends_at_once() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let second_phone = app.sign_in(&owner.email).await;

    owner.delete("/account").await.expect_success();

    second_phone
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn queued_text_is_never_sent() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    app.fakes.faults.write().carrier_unavailable = true;
    create_history(&app, &owner).await;

    owner.delete("/account").await.expect_success();
    app.fakes.faults.write().carrier_unavailable = false;
    app.advance_clock(SignedDuration::from_mins(5));
    app.run_due_jobs().await;

    assert!(
        app.get_items(&format!(
            "/dev/messages?from={}",
            owner.e164.replace('+', "%2B")
        ))
        .await
        .is_empty()
    );
}

#[tokio::test]
async fn number_stays_in_quarantine_after_the_erasure() {
    let app = TestApp::spawn().await;
    let (owner, client) = (
        app.create_owner().await,
        create_registered_client(&app, "ana").await,
    );
    owner.delete("/account").await.expect_success();
    app.run_due_jobs().await;
    assert!(!is_offered(&client, &owner.e164).await);

    app.advance_clock(SignedDuration::from_hours(45 * 24));

    assert!(is_offered(&client, &owner.e164).await);
}

#[tokio::test]
async fn number_returns_to_the_inventory_when_its_quarantine_ends() {
    let app = TestApp::spawn().await;
    let now = app.freeze_clock("2027-03-05T12:00:00Z");
    let owner = app.create_owner().await;

    owner.delete("/account").await.expect_success();

    let returns_at: Timestamp = jobs::table
        .filter(jobs::kind.eq("return_number_to_carrier"))
        .select(jobs::run_at)
        .get_result(&mut app.get_connection().await)
        .await
        .unwrap();
    assert_eq!(returns_at, now + SignedDuration::from_hours(45 * 24));
}

#[tokio::test]
async fn same_address_starts_a_new_account() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    owner.delete("/account").await.expect_success();

    let account = app
        .sign_in(&owner.email)
        .await
        .get("/account")
        .await
        .expect_success();

    assert_ne!(account["user"]["id"], json!(owner.user_id));
}
