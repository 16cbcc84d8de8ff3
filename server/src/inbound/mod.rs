//! Turns what the carrier reports into records, replies and pushes.

mod keywords;
mod message;

use async_trait::async_trait;

use crate::{
    messages::record_receipt,
    providers::{
        carrier_events::CarrierEventHandler,
        messaging::{DeliveryReceipt, InboundMessage},
    },
    state::AppState,
};

pub struct InboundHandler {
    state: AppState,
}

impl InboundHandler {
    pub fn new(state: AppState) -> Self {
        Self { state }
    }
}

#[async_trait]
impl CarrierEventHandler for InboundHandler {
    async fn handle_message(&self, message: InboundMessage) -> anyhow::Result<()> {
        Ok(message::receive_message(&self.state, message).await?)
    }

    async fn handle_receipt(&self, receipt: DeliveryReceipt) -> anyhow::Result<()> {
        Ok(record_receipt(&self.state, &receipt).await?)
    }
}
