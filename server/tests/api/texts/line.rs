use std::ops::Deref;

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{Timestamp, ToSpan, civil::Date};
use serde_json::{Value, json};
use shopbell::db::schema::daily_text_counts;
use shopbell_dev::{fakes::messaging::SubmitBehavior, seed::owners::SEEDED_TIMEZONE};
use uuid::Uuid;

use crate::support::{ApiClient, ApiResponse, TestApp, TestOwner, wait_until};

pub const CUSTOMER: &str = "+14155550101";
pub const OTHER_CUSTOMER: &str = "+14155550102";
pub const PUSH_TOKEN: &str = "owner-phone";

/// An instance with one owner, whose client it dereferences to.
///
/// The clock is stopped at 10:00 local time, the carrier sends no receipts, and one phone is
/// registered for pushes.
pub struct TestLine {
    pub app: TestApp,
    pub owner: TestOwner,
    /// Ahead of the system clock, on which the owner is created.
    start_date: Date,
}

pub fn get_id(record: &Value) -> &str {
    record["id"].as_str().unwrap()
}

/// Returns the value at the JSON pointer `pointer` of each item.
pub fn collect_field(items: &[Value], pointer: &str) -> Vec<Value> {
    items
        .iter()
        .map(|item| item.pointer(pointer).cloned().unwrap_or_default())
        .collect()
}

impl TestLine {
    pub async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        let start_date = app
            .state
            .now()
            .in_tz(SEEDED_TIMEZONE)
            .unwrap()
            .date()
            .tomorrow()
            .unwrap();
        let line = Self {
            owner: app.create_owner().await,
            app,
            start_date,
        };
        line.set_local_time(0, "10:00");
        line.set_carrier_behavior(SubmitBehavior::AcceptWithoutReceipt);
        let device = json!({ "token": PUSH_TOKEN, "platform": "android" });
        line.post("/devices", device).await.expect_success();
        line
    }

    /// Returns the same owner on another instance, whose clock is stopped at the same time.
    pub async fn spawn_second_instance(&self) -> Self {
        let app = self.app.spawn_second_instance().await;
        app.fakes
            .messaging
            .set_behavior(SubmitBehavior::AcceptWithoutReceipt);
        Self {
            owner: self.owner.connect_to(&app),
            app,
            start_date: self.start_date,
        }
    }

    /// `day_index` 0 is the day on which the test starts.
    pub fn get_local_time(&self, day_index: i32, time: &str) -> Timestamp {
        let date = self.start_date + day_index.days();
        date.to_datetime(time.parse().unwrap())
            .in_tz(SEEDED_TIMEZONE)
            .unwrap()
            .timestamp()
    }

    pub fn set_local_time(&self, day_index: i32, time: &str) {
        self.app
            .fakes
            .clock
            .freeze_at(self.get_local_time(day_index, time));
    }

    pub fn set_carrier_behavior(&self, behavior: SubmitBehavior) {
        self.app.fakes.messaging.set_behavior(behavior);
    }

    pub async fn update_account(&self, changes: Value) {
        let path = format!("/dev/accounts/{}", self.owner.user_id);
        self.patch(&path, changes).await.expect_success();
    }

    pub async fn set_blocked(&self, number: &str, is_blocked: bool) {
        let changes = json!({ "remoteNumber": number, "blocked": is_blocked });
        self.patch("/number-flags", changes).await.expect_success();
    }

    /// Sets the number of texts that count toward the first day's cap.
    pub async fn set_daily_text_count(&self, text_count: i32) {
        diesel::insert_into(daily_text_counts::table)
            .values((
                daily_text_counts::user_id.eq(self.owner.user_id),
                daily_text_counts::text_count.eq(text_count),
                daily_text_counts::resets_at.eq(self.get_local_time(1, "00:00")),
            ))
            .execute(&mut self.app.get_connection().await)
            .await
            .unwrap();
    }

    pub async fn post_text(&self, number: &str, body: &str) -> ApiResponse {
        let request = json!({ "id": Uuid::new_v4(), "remoteNumber": number, "body": body });
        self.post("/messages", request).await
    }

    pub async fn send_text(&self, number: &str, body: &str) -> Value {
        self.post_text(number, body).await.expect_success()
    }

    pub async fn receive_text(&self, sender: &str, body: &str) {
        let text = json!({ "from": sender, "to": self.owner.e164, "body": body });
        self.post("/dev/messages", text).await.expect_success();
    }

    pub async fn receive_receipt(&self, accepted_text: &Value, status: &str) {
        let receipt = json!({ "carrierRef": accepted_text["carrierRef"], "status": status });
        self.post("/dev/receipts", receipt).await.expect_success();
    }

    /// Returns the stored `message` once the due jobs have run.
    pub async fn fetch_message(&self, message: &Value) -> Value {
        self.app.run_due_jobs().await;
        self.get(&format!("/messages/{}", get_id(message)))
            .await
            .expect_success()
    }

    pub async fn fetch_thread(&self, number: &str) -> Value {
        self.post("/threads", json!({ "remoteNumber": number }))
            .await
            .expect_success()
    }

    pub async fn update_thread(&self, number: &str, changes: Value) -> Value {
        let path = format!("/threads/{}", get_id(&self.fetch_thread(number).await));
        self.patch(&path, changes).await.expect_success()
    }

    pub async fn get_timeline_path(&self, number: &str) -> String {
        format!(
            "/threads/{}/timeline",
            get_id(&self.fetch_thread(number).await)
        )
    }

    /// Returns the first page of the thread's messages, oldest first.
    pub async fn fetch_conversation(&self, number: &str) -> Vec<Value> {
        let mut items = self.get_items(&self.get_timeline_path(number).await).await;
        items.reverse();
        collect_field(&items, "/message")
    }

    /// Returns what the carrier has accepted once the due jobs have run, oldest first.
    pub async fn fetch_accepted_texts(&self) -> Vec<Value> {
        self.app.run_due_jobs().await;
        self.get_items("/dev/messages").await
    }

    /// For a submit that never returns, whose job therefore stays due.
    pub async fn wait_for_accepted_text(&self) {
        wait_until("the carrier accepts a text", async || {
            !self.get_items("/dev/messages").await.is_empty()
        })
        .await;
    }

    /// Returns the pushes to the owner's phone once the due jobs have run, newest first.
    pub async fn fetch_pushes(&self) -> Vec<Value> {
        self.app.run_due_jobs().await;
        self.get_items(&format!("/dev/pushes?token={PUSH_TOKEN}"))
            .await
    }
}

impl Deref for TestLine {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.owner
    }
}
