use std::sync::atomic::{AtomicBool, Ordering};

use anyhow::{bail, ensure};
use async_trait::async_trait;
use parking_lot::Mutex;
use shopbell::providers::{
    carrier_events::CarrierEventHandler,
    messaging::{DeliveryReceipt, InboundMessage},
    voice::InboundCall,
};

#[derive(Default)]
pub struct RecordingHandler {
    pub messages: Mutex<Vec<InboundMessage>>,
    receipts: Mutex<Vec<DeliveryReceipt>>,
    is_failing: AtomicBool,
}

impl RecordingHandler {
    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }

    pub fn get_bodies(&self) -> Vec<String> {
        self.messages
            .lock()
            .iter()
            .map(|message| message.body.clone())
            .collect()
    }

    pub fn get_receipts(&self) -> Vec<DeliveryReceipt> {
        self.receipts.lock().clone()
    }

    fn record_event<T>(&self, events: &Mutex<Vec<T>>, event: T) -> anyhow::Result<()> {
        ensure!(
            !self.is_failing.load(Ordering::SeqCst),
            "injected commit failure"
        );
        events.lock().push(event);
        Ok(())
    }
}

#[async_trait]
impl CarrierEventHandler for RecordingHandler {
    async fn handle_message(&self, message: InboundMessage) -> anyhow::Result<()> {
        self.record_event(&self.messages, message)
    }

    async fn handle_receipt(&self, receipt: DeliveryReceipt) -> anyhow::Result<()> {
        self.record_event(&self.receipts, receipt)
    }

    async fn handle_call(&self, _call: InboundCall) -> anyhow::Result<()> {
        bail!("RecordingHandler takes no calls")
    }
}
