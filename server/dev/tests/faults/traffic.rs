//! One owner's texts, calls and campaigns. Each text has a unique pair of number and body.

use std::time::Duration;

use rand::prelude::*;
use reqwest::Method;
use serde_json::{Value, json};
use tokio::time::sleep;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::server_process::ServerProcess;

const CUSTOMER_COUNT: usize = 20;
const CAMPAIGN_RECIPIENT_COUNT: usize = 4;
const RING_DURATION: Duration = Duration::from_millis(700);
/// Keeps a long run below the daily cap.
const MAX_STEP_COUNT: usize = 4000;

/// The remote number and the body.
pub type TextKey = (String, String);

/// What the server has promised to store or send.
pub struct AcknowledgedTraffic {
    pub inbound_texts: Vec<TextKey>,
    pub outbound_texts: Vec<TextKey>,
    pub campaign_texts: Vec<TextKey>,
    pub caller_numbers: Vec<String>,
}

pub struct Owner<'a> {
    pub server: &'a ServerProcess,
    pub token: String,
    e164: String,
    /// Shared by this owner's customers, and by no other owner's.
    area_code: &'a str,
}

impl<'a> Owner<'a> {
    pub async fn create_on(server: &'a ServerProcess, area_code: &'a str) -> Self {
        let account = server
            .send_until_acknowledged(Method::POST, "/dev/accounts", "", json!({}))
            .await;
        Self {
            server,
            token: get_string(&account, "token"),
            e164: get_string(&account, "e164"),
            area_code,
        }
    }

    /// Turns on the missed-call reply, and saves the recipients of campaigns under one label.
    pub async fn configure_line(&self) {
        let settings = json!({ "missedCallReplyOn": true });
        self.send_request(Method::PUT, "/availability", settings)
            .await;
        let label = json!({ "name": "Clients", "color": "#3572F0" });
        let label = self.send_request(Method::POST, "/labels", label).await;
        let contacts: Value = self
            .list_recipients()
            .map(|number| json!({ "phones": [number] }))
            .collect();
        let import = json!({ "source": "device", "contacts": contacts, "labelIds": [label["id"]] });
        self.send_request(Method::POST, "/contacts/import", import)
            .await;
    }

    pub async fn run_traffic(&self, seed: u64, stop: &CancellationToken) -> AcknowledgedTraffic {
        let label_id = get_string(&self.fetch_items("/labels").await[0], "id");
        let (inbound_texts, outbound_texts, campaign_texts, caller_numbers) = tokio::join!(
            repeat_step(seed, 200, stop, |index| self.receive_text(index)),
            repeat_step(seed, 150, stop, |index| self.send_text(index)),
            repeat_step(seed, 500, stop, |index| self
                .start_campaign_if_idle(&label_id, index)),
            repeat_step(seed, 300, stop, |index| self.receive_unanswered_call(index)),
        );
        AcknowledgedTraffic {
            inbound_texts,
            outbound_texts,
            campaign_texts: campaign_texts.concat(),
            caller_numbers,
        }
    }

    async fn receive_text(&self, index: usize) -> TextKey {
        let (number, body) = (
            self.format_number(555, index % CUSTOMER_COUNT),
            format!("Question {index}"),
        );
        let text = json!({ "from": number, "to": self.e164, "body": body, "carrierRef": body });
        self.send_request(Method::POST, "/dev/messages", text).await;
        (number, body)
    }

    async fn send_text(&self, index: usize) -> TextKey {
        let (number, body) = (
            self.format_number(555, index % CUSTOMER_COUNT),
            format!("Answer {index}"),
        );
        let text = json!({ "id": Uuid::now_v7(), "remoteNumber": number, "body": body });
        self.send_request(Method::POST, "/messages", text).await;
        (number, body)
    }

    async fn start_campaign_if_idle(&self, label_id: &str, index: usize) -> Vec<TextKey> {
        let campaigns = self.fetch_items("/campaigns?limit=1").await;
        if campaigns
            .iter()
            .any(|campaign| campaign["state"] == "sending")
        {
            return Vec::new();
        }
        // With the notice in the body, the server appends nothing.
        let body = format!("Offer {index}. Reply STOP to opt out.");
        let draft =
            json!({ "id": Uuid::new_v4(), "name": "", "labelIds": [label_id], "body": body });
        let draft = self.send_request(Method::POST, "/campaigns", draft).await;
        let path = format!("/campaigns/{}/send", get_string(&draft, "id"));
        self.send_request(Method::POST, &path, json!({ "ignoreQuietHours": true }))
            .await;
        self.list_recipients()
            .map(|number| (number, body.clone()))
            .collect()
    }

    /// Returns the caller's number.
    async fn receive_unanswered_call(&self, index: usize) -> String {
        let number = self.format_number(557, index);
        let path = format!("/dev/calls/{}", self.receive_call(&number).await);
        sleep(RING_DURATION).await;
        // After a restart the simulated call is gone, so the response does not matter.
        if let Some(hang_up) = self.server.build_request(Method::DELETE, &path) {
            let _ = hang_up.send().await;
        }
        number
    }

    /// Returns the ID of the simulated call.
    pub async fn receive_call(&self, number: &str) -> String {
        let call = json!({ "from": number, "to": self.e164 });
        get_string(
            &self.send_request(Method::POST, "/dev/calls", call).await,
            "id",
        )
    }

    pub async fn fetch_items(&self, path: &str) -> Vec<Value> {
        let page = self.send_request(Method::GET, path, Value::Null).await;
        page["items"].as_array().unwrap().clone()
    }

    async fn send_request(&self, method: Method, path: &str, body: Value) -> Value {
        self.server
            .send_until_acknowledged(method, path, &self.token, body)
            .await
    }

    fn list_recipients(&self) -> impl Iterator<Item = String> {
        (0..CAMPAIGN_RECIPIENT_COUNT).map(|index| self.format_number(556, index))
    }

    fn format_number(&self, exchange: u16, index: usize) -> String {
        format!("+1{}{exchange}{index:04}", self.area_code)
    }
}

/// Runs `run_step` at random intervals until `stop` is cancelled, and returns its results.
async fn repeat_step<T>(
    seed: u64,
    max_interval_ms: u64,
    stop: &CancellationToken,
    run_step: impl AsyncFn(usize) -> T,
) -> Vec<T> {
    let (mut rng, mut results) = (StdRng::seed_from_u64(seed), Vec::new());
    while !stop.is_cancelled() && results.len() < MAX_STEP_COUNT {
        results.push(run_step(results.len()).await);
        sleep(Duration::from_millis(rng.random_range(0..max_interval_ms))).await;
    }
    results
}

fn get_string(record: &Value, key: &str) -> String {
    record[key].as_str().unwrap().to_owned()
}
