//! Turns what the carrier reports into records, replies and pushes.

mod keywords;
mod message;

use async_trait::async_trait;

use crate::{
    calls::{CallEngine, receive_call},
    messages::record_receipt,
    providers::{
        carrier_events::CarrierEventHandler,
        messaging::{DeliveryReceipt, InboundMessage},
        voice::InboundCall,
    },
    state::AppState,
};

pub struct InboundHandler {
    state: AppState,
    call_engine: CallEngine,
}

impl InboundHandler {
    pub fn new(state: AppState, call_engine: CallEngine) -> Self {
        Self { state, call_engine }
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

    async fn handle_call(&self, call: InboundCall) -> anyhow::Result<()> {
        Ok(receive_call(&self.call_engine, call).await?)
    }
}
