mod editing;
mod import;
mod import_properties;
mod labels;
mod listing;
mod number_flags;
mod square;

use diesel::sql_types::{Integer, Uuid};
use diesel_async::RunQueryDsl;
use serde_json::{Value, json};

use crate::support::{ApiClient, ApiResponse, TestApp, TestOwner};

const MAIN_NUMBER: &str = "+14155550118";
const OTHER_NUMBER: &str = "+14155550183";

pub async fn create_contact(client: &ApiClient, name: &str, phones: &[&str]) -> Value {
    let contact = json!({ "name": name, "phones": phones });
    client.post("/contacts", contact).await.expect_success()
}

pub async fn update_contact(client: &ApiClient, contact: &Value, changes: Value) -> Value {
    let path = get_contact_path(contact);
    client.patch(&path, changes).await.expect_success()
}

/// Returns the label's ID.
pub async fn create_label(client: &ApiClient, name: &str) -> String {
    let label = post_label(client, name).await.expect_success();
    label["id"].as_str().unwrap().to_owned()
}

pub async fn insert_placeholder_contacts(app: &TestApp, owner: &TestOwner, contact_count: i32) {
    diesel::sql_query(
        "INSERT INTO contacts (id, user_id, name, source, sort_name, search_text, created_at)
         SELECT gen_random_uuid(), $1, '', 'manual', '~', '', now() FROM generate_series(1, $2)",
    )
    .bind::<Uuid, _>(owner.user_id)
    .bind::<Integer, _>(contact_count)
    .execute(&mut app.get_connection().await)
    .await
    .unwrap();
}

async fn post_label(client: &ApiClient, name: &str) -> ApiResponse {
    let label = json!({ "name": name, "color": "#3572F0" });
    client.post("/labels", label).await
}

async fn import_records(client: &ApiClient, records: Value) -> ApiResponse {
    let request = json!({ "source": "device", "contacts": records });
    client.post("/contacts/import", request).await
}

async fn fetch_contact(client: &ApiClient, contact: &Value) -> Value {
    let path = get_contact_path(contact);
    client.get(&path).await.expect_success()
}

async fn fetch_names(client: &ApiClient, path: &str) -> Vec<String> {
    let items = client.get_items(path).await;
    let get_name = |item: &Value| item["name"].as_str().unwrap().to_owned();
    items.iter().map(get_name).collect()
}

fn get_contact_path(contact: &Value) -> String {
    format!("/contacts/{}", contact["id"].as_str().unwrap())
}
