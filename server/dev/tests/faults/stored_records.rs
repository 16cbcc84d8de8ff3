//! Compares what the server acknowledged with its database and with the carrier's log.

use std::collections::{HashMap, HashSet};

use diesel::{dsl::sql, prelude::*, sql_types::Bool};
use diesel_async::RunQueryDsl;
use shopbell::{
    db::{
        Connection,
        schema::{calls, messages},
    },
    messages::{FailureReason, MessageRow, MessageStatus},
};
use shopbell_dev::fakes::messaging::carrier_messages;

use crate::traffic::{AcknowledgedTraffic, TextKey};

pub async fn has_unfinished_work(connection: &mut Connection) -> bool {
    let condition = sql::<Bool>(
        "EXISTS (SELECT FROM messages WHERE status = 'queued')
         OR EXISTS (SELECT FROM calls WHERE outcome IS NULL)
         OR EXISTS (SELECT FROM campaigns WHERE state = 'sending')",
    );
    diesel::select(condition)
        .get_result(connection)
        .await
        .unwrap()
}

pub struct StoredRecords {
    /// Oldest first.
    messages: Vec<MessageRow>,
    /// In the order in which the carrier accepted them.
    carrier_texts: Vec<TextKey>,
    caller_numbers: Vec<String>,
}

impl StoredRecords {
    pub async fn load_from(connection: &mut Connection) -> QueryResult<Self> {
        Ok(Self {
            messages: messages::table
                .order(messages::at)
                .select(MessageRow::as_select())
                .load(connection)
                .await?,
            carrier_texts: carrier_messages::table
                .order(carrier_messages::carrier_ref)
                .select((carrier_messages::recipient, carrier_messages::body))
                .load(connection)
                .await?,
            caller_numbers: calls::table
                .select(calls::remote_number)
                .load(connection)
                .await?,
        })
    }

    pub fn assert_stored_once(&self, traffic: &AcknowledgedTraffic) {
        let row_counts = count_texts(self.messages.iter().map(get_text_key));
        let texts = [
            &traffic.inbound_texts,
            &traffic.outbound_texts,
            &traffic.campaign_texts,
        ];
        for text in texts.into_iter().flatten() {
            assert_eq!(row_counts.get(text), Some(&1), "rows of {text:?}");
        }
        let caller_numbers: HashSet<_> = self.caller_numbers.iter().collect();
        for number in &traffic.caller_numbers {
            assert!(
                caller_numbers.contains(number),
                "call from {number} has no row"
            );
        }
    }

    pub fn assert_sent_once_or_failed(&self) {
        let send_counts = count_texts(self.carrier_texts.iter().cloned());
        for message in &self.messages {
            let text = get_text_key(message);
            let expected_send_counts = match (message.status, message.failure_reason) {
                (MessageStatus::Received, _) => 0..=0,
                (MessageStatus::Sent | MessageStatus::Delivered, _) => 1..=1,
                (MessageStatus::Failed, Some(FailureReason::OutcomeUnknown)) => 0..=1,
                status => panic!("{text:?} is {status:?}"),
            };
            let send_count = send_counts.get(&text).unwrap_or(&0);
            assert!(
                expected_send_counts.contains(send_count),
                "{text:?} was sent {send_count} times"
            );
        }
    }

    pub fn assert_sent_in_thread_order(&self) {
        let row_indexes: HashMap<TextKey, usize> =
            self.messages.iter().map(get_text_key).zip(0..).collect();
        let mut last_index_by_number = HashMap::new();
        for text @ (number, _) in &self.carrier_texts {
            let previous_index = last_index_by_number.insert(number, row_indexes[text]);
            assert!(
                previous_index < Some(row_indexes[text]),
                "{text:?} was sent late"
            );
        }
    }

    pub fn print_counts(&self) {
        let count_rows = |is_match: fn(&MessageRow) -> bool| {
            self.messages
                .iter()
                .filter(|message| is_match(message))
                .count()
        };
        for (description, count) in [
            ("calls", self.caller_numbers.len()),
            (
                "inbound texts",
                count_rows(|row| row.status == MessageStatus::Received),
            ),
            (
                "outbound texts",
                count_rows(|row| row.status != MessageStatus::Received),
            ),
            (
                "campaign texts",
                count_rows(|row| row.campaign_id.is_some()),
            ),
            (
                "auto-replies",
                count_rows(|row| row.auto_reply_kind.is_some()),
            ),
            (
                "failed texts",
                count_rows(|row| row.status == MessageStatus::Failed),
            ),
            ("texts at the carrier", self.carrier_texts.len()),
        ] {
            println!("{description}: {count}");
        }
    }
}

fn get_text_key(message: &MessageRow) -> TextKey {
    (message.remote_number.to_string(), message.body.clone())
}

fn count_texts(texts: impl Iterator<Item = TextKey>) -> HashMap<TextKey, usize> {
    let mut counts = HashMap::new();
    for text in texts {
        *counts.entry(text).or_default() += 1;
    }
    counts
}
