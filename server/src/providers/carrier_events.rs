use async_trait::async_trait;

use super::{
    messaging::{DeliveryReceipt, InboundMessage},
    voice::InboundCall,
};

/// The entry for all inbound traffic.
///
/// `Ok` means that the event is committed, or addressed to no line, and may be acknowledged. After
/// an error the adapter must have the carrier deliver it again.
#[async_trait]
pub trait CarrierEventHandler: Send + Sync {
    async fn handle_message(&self, message: InboundMessage) -> anyhow::Result<()>;

    async fn handle_receipt(&self, receipt: DeliveryReceipt) -> anyhow::Result<()>;

    /// Returns once the call is routed. The leg carries the result, so an error is only for logs.
    async fn handle_call(&self, call: InboundCall) -> anyhow::Result<()>;
}
