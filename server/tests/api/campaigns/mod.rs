mod editing;
mod opt_outs;
mod preview;
mod scheduling;
mod sending;
mod waiting;

use jiff::SignedDuration;
use serde_json::{Value, json};

use crate::{
    contacts::create_label,
    support::ApiResponse,
    texts::{TestLine, get_id},
};

fn get_recipient_number(index: usize) -> String {
    format!("+1510{}", 2_000_000 + index)
}

/// Returns the ID of a label whose contacts are texted in the order of their index.
async fn create_recipients(line: &TestLine, recipient_count: usize) -> String {
    let label_id = create_label(line, "Clients").await;
    let contacts: Vec<_> = (0..recipient_count)
        .map(|index| json!({ "name": format!("Client{index:04} Doe"), "phones": [get_recipient_number(index)] }))
        .collect();
    let request = json!({ "source": "device", "contacts": contacts, "labelIds": [label_id] });
    line.post("/contacts/import", request)
        .await
        .expect_success();
    label_id
}

async fn create_draft(line: &TestLine, label_ids: Value, body: &str) -> Value {
    let request = json!({ "name": "Spring sale", "labelIds": label_ids, "body": body });
    line.post("/campaigns", request).await.expect_success()
}

async fn spawn_line_with_draft(recipient_count: usize) -> (TestLine, Value) {
    let line = TestLine::spawn().await;
    let label_id = create_recipients(&line, recipient_count).await;
    let campaign = create_draft(&line, json!([label_id]), "Hi {first_name}").await;
    (line, campaign)
}

/// Returns once the first recipient has had their turn.
async fn spawn_line_with_started_campaign(recipient_count: usize) -> (TestLine, Value) {
    let (line, campaign) = spawn_line_with_draft(recipient_count).await;
    start_campaign(&line, &campaign).await;
    (line, campaign)
}

fn get_path(campaign: &Value) -> String {
    format!("/campaigns/{}", get_id(campaign))
}

async fn post_send(line: &TestLine, campaign: &Value, options: Value) -> ApiResponse {
    line.post(&format!("{}/send", get_path(campaign)), options)
        .await
}

async fn start_campaign(line: &TestLine, campaign: &Value) {
    post_send(line, campaign, json!({})).await.expect_success();
    line.app.run_due_jobs().await;
}

async fn cancel_campaign(line: &TestLine, campaign: &Value) {
    line.post(&format!("{}/cancel", get_path(campaign)), json!({}))
        .await
        .expect_success();
}

async fn fetch_campaign(line: &TestLine, campaign: &Value) -> Value {
    line.app.run_due_jobs().await;
    line.get(&get_path(campaign)).await.expect_success()
}

/// Moves the clock one second at a time and runs the jobs that become due.
async fn run_for_seconds(line: &TestLine, second_count: usize) {
    line.app.run_due_jobs().await;
    for _ in 0..second_count {
        line.app.advance_clock(SignedDuration::from_secs(1));
        line.app.run_due_jobs().await;
    }
}

/// Returns the index of the recipient of each text that the carrier has accepted.
async fn fetch_texted_indexes(line: &TestLine) -> Vec<usize> {
    let texts = line.fetch_accepted_texts().await;
    let parse_index = |text: &Value| {
        text["to"].as_str().unwrap()["+15102".len()..]
            .parse()
            .unwrap()
    };
    texts.iter().map(parse_index).collect()
}
