//! A carrier that records each text it accepts and reports it delivered after a short delay.

use std::{
    sync::{Arc, OnceLock, Weak},
    time::Duration,
};

use async_trait::async_trait;
use diesel::prelude::*;
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use parking_lot::Mutex;
use shopbell::{
    db::Database,
    providers::{
        carrier_events::CarrierEventHandler,
        clock::Clock,
        messaging::{
            DeliveryReceipt, MessagingProvider, OutboundMessage, ReceiptStatus, RejectionReason,
            SendError,
        },
    },
};
use tokio::sync::Notify;
use uuid::Uuid;

use super::{clock::FakeClock, faults::SharedFaults};

pub const MAX_MEDIA_SIZE: usize = 600_000;
const RECEIPT_DELAY: Duration = Duration::from_secs(1);

diesel::table! {
    dev.carrier_messages (sender, carrier_ref) {
        carrier_ref -> Uuid,
        sender -> Text,
        recipient -> Text,
        body -> Text,
        media -> Array<Bytea>,
        at -> Timestamptz,
    }
}

/// The accepted texts are in PostgreSQL, so that they outlive a crash and span instances.
pub async fn create_carrier_table(database: &Database) -> anyhow::Result<()> {
    let statements = "
        SELECT pg_advisory_xact_lock(hashtext('migrations'));
        CREATE SCHEMA IF NOT EXISTS dev;
        CREATE TABLE IF NOT EXISTS dev.carrier_messages (
            carrier_ref uuid NOT NULL,
            sender text NOT NULL,
            recipient text NOT NULL,
            body text NOT NULL,
            media bytea[] NOT NULL,
            at timestamptz NOT NULL,
            PRIMARY KEY (sender, carrier_ref)
        )";
    Ok(database
        .get_connection()
        .await?
        .batch_execute(statements)
        .await?)
}

/// How the carrier answers a submit when no fault is set. Only tests change it.
#[derive(Clone, Copy, Default)]
pub enum SubmitBehavior {
    #[default]
    Deliver,
    AcceptWithoutReceipt,
    DeliverBeforeResponse,
    /// Responds only after `release_response`.
    AcceptWithoutResponse,
    AcceptAndDisconnect,
    Throttle,
    Reject(RejectionReason),
}

pub struct FakeMessaging {
    database: Database,
    faults: SharedFaults,
    clock: Arc<FakeClock>,
    behavior: Mutex<SubmitBehavior>,
    response_release: Notify,
    /// Weak, because the handler owns the providers.
    handler: OnceLock<Weak<dyn CarrierEventHandler>>,
}

impl FakeMessaging {
    pub fn new(database: Database, faults: SharedFaults, clock: Arc<FakeClock>) -> Self {
        Self {
            database,
            faults,
            clock,
            behavior: Mutex::default(),
            response_release: Notify::new(),
            handler: OnceLock::new(),
        }
    }

    /// The carrier is unavailable until this is called.
    pub fn connect(&self, handler: &Arc<dyn CarrierEventHandler>) {
        self.handler.get_or_init(|| Arc::downgrade(handler));
    }

    pub fn set_behavior(&self, behavior: SubmitBehavior) {
        *self.behavior.lock() = behavior;
    }

    pub fn release_response(&self) {
        self.response_release.notify_one();
    }

    fn check_faults(&self, message: &OutboundMessage) -> Result<(), SendError> {
        let faults = self.faults.read();
        if faults.carrier_unavailable {
            return Err(SendError::Unavailable(
                "fault carrierUnavailable is set".into(),
            ));
        }
        if faults
            .rejected_numbers
            .iter()
            .any(|number| number == message.to.as_str())
        {
            return Err(SendError::Rejected(RejectionReason::InvalidDestination));
        }
        Ok(())
    }

    async fn record_message(&self, message: OutboundMessage) -> Result<String, SendError> {
        let carrier_ref = Uuid::now_v7();
        let media: Vec<&[u8]> = message.media.iter().map(|part| &*part.content).collect();
        let mut connection = self
            .database
            .get_connection()
            .await
            .map_err(|error| SendError::Unavailable(error.to_string()))?;
        diesel::insert_into(carrier_messages::table)
            .values((
                carrier_messages::carrier_ref.eq(carrier_ref),
                carrier_messages::sender.eq(&message.from),
                carrier_messages::recipient.eq(&message.to),
                carrier_messages::body.eq(&message.body),
                carrier_messages::media.eq(media),
                carrier_messages::at.eq(self.clock.now()),
            ))
            .execute(&mut connection)
            .await
            .map_err(|error| SendError::OutcomeUnknown(error.to_string()))?;
        Ok(carrier_ref.to_string())
    }
}

#[async_trait]
impl MessagingProvider for FakeMessaging {
    async fn send_message(&self, message: OutboundMessage) -> Result<String, SendError> {
        self.check_faults(&message)?;
        let handler = self.handler.get().and_then(Weak::upgrade);
        let handler = handler.ok_or_else(|| SendError::Unavailable("not connected".into()))?;
        let behavior = *self.behavior.lock();
        let carrier_ref = match behavior {
            SubmitBehavior::Throttle => return Err(SendError::Throttled),
            SubmitBehavior::Reject(reason) => return Err(SendError::Rejected(reason)),
            _ => self.record_message(message).await?,
        };
        let receipt = DeliveryReceipt {
            carrier_ref: carrier_ref.clone(),
            status: ReceiptStatus::Delivered,
        };
        match behavior {
            SubmitBehavior::Deliver => {
                tokio::spawn(send_receipt(handler, receipt, RECEIPT_DELAY));
            }
            SubmitBehavior::DeliverBeforeResponse => {
                send_receipt(handler, receipt, Duration::ZERO).await
            }
            SubmitBehavior::AcceptWithoutResponse => self.response_release.notified().await,
            SubmitBehavior::AcceptAndDisconnect => {
                return Err(SendError::OutcomeUnknown("connection closed".into()));
            }
            _ => {}
        }
        Ok(carrier_ref)
    }

    fn get_max_media_size(&self) -> usize {
        MAX_MEDIA_SIZE
    }
}

/// Repeats `receipt` until it is acknowledged, as a carrier does.
async fn send_receipt(
    handler: Arc<dyn CarrierEventHandler>,
    receipt: DeliveryReceipt,
    delay: Duration,
) {
    tokio::time::sleep(delay).await;
    while handler.handle_receipt(receipt.clone()).await.is_err() {
        tokio::time::sleep(RECEIPT_DELAY).await;
    }
}
