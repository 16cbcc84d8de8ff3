//! Commits each `deliver_sm` and chooses the status of its response.

use std::{panic::AssertUnwindSafe, sync::Arc, time::Duration};

use anyhow::anyhow;
use futures_util::FutureExt;
use rusmpp::{CommandStatus, Pdu, pdus::DeliverSm};
use tokio::time::{MissedTickBehavior, interval};

use super::{
    delivery::{Delivery, Segment, parse_delivery},
    encoding::decode_text,
    frame::Frame,
    reassembly::Reassembler,
    receipt::MessageIdFormat,
    receipt_tracker::ReceiptTracker,
};
use crate::{
    phone::{Country, RemoteAddress},
    providers::{carrier_events::CarrierEventHandler, messaging::InboundMessage},
};

const MAINTENANCE_INTERVAL: Duration = Duration::from_secs(30);

pub struct InboundProcessor {
    pub reassembler: Reassembler,
    pub receipts: ReceiptTracker,
    pub id_format: MessageIdFormat,
    pub default_country: Country,
}

impl InboundProcessor {
    /// Returns `ESME_ROK` only after the commit. `ESME_RX_T_APPN` requests a redelivery, and
    /// `ESME_RX_P_APPN` declines one.
    pub async fn process_delivery(
        &self,
        frame: &Frame,
        handler: &dyn CarrierEventHandler,
    ) -> CommandStatus {
        let Some(Pdu::DeliverSm(pdu)) = &frame.pdu else {
            tracing::error!("deliver_sm {} is undecodable", frame.sequence_number);
            return CommandStatus::EsmeRxPAppn;
        };
        // A panic would otherwise end the task that keeps the session bound.
        let result = AssertUnwindSafe(self.commit_delivery(pdu, handler))
            .catch_unwind()
            .await
            .unwrap_or_else(|_| Err(anyhow!("handler panicked")));
        match result {
            Ok(()) => CommandStatus::EsmeRok,
            Err(error) => {
                tracing::error!("deliver_sm was not committed: {error:#}");
                CommandStatus::EsmeRxTAppn
            }
        }
    }

    async fn commit_delivery(
        &self,
        pdu: &DeliverSm,
        handler: &dyn CarrierEventHandler,
    ) -> anyhow::Result<()> {
        match parse_delivery(pdu, self.id_format) {
            Some(Delivery::Segment(segment)) => self.commit_segment(segment, handler).await,
            Some(Delivery::Receipt(receipt)) => self.receipts.add_receipt(receipt, handler).await,
            None => Ok(()),
        }
    }

    async fn commit_segment(
        &self,
        segment: Segment,
        handler: &dyn CarrierEventHandler,
    ) -> anyhow::Result<()> {
        let RemoteAddress::Number(recipient) =
            RemoteAddress::from_carrier(&segment.recipient, self.default_country)
        else {
            tracing::warn!("deliver_sm was discarded: destination_addr is not a full number");
            return Ok(());
        };
        if let Some(position) = segment.position {
            return self
                .reassembler
                .add_segment(segment, position, recipient, handler)
                .await;
        }
        let message = InboundMessage {
            from: segment.sender,
            to: recipient,
            body: decode_text(segment.data_coding, &segment.content),
            media: Vec::new(),
            // SMPP gives an inbound text no ID.
            carrier_ref: None,
        };
        handler.handle_message(message).await
    }

    /// Reports what no later `deliver_sm` will trigger, and deletes expired rows. Never returns.
    pub async fn run_maintenance(self: Arc<Self>, handler: Arc<dyn CarrierEventHandler>) {
        let mut timer = interval(MAINTENANCE_INTERVAL);
        timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
        loop {
            let result = tokio::select! {
                _ = timer.tick() => self.maintain_tables(&*handler).await,
                () = self.receipts.wait_for_early_receipt() => {
                    self.receipts.report_all_outcomes(&*handler).await
                }
            };
            if let Err(error) = result {
                tracing::error!("SMPP maintenance failed: {error:#}");
            }
        }
    }

    async fn maintain_tables(&self, handler: &dyn CarrierEventHandler) -> anyhow::Result<()> {
        self.receipts.delete_expired_rows().await?;
        self.reassembler.delete_expired_rows().await?;
        self.receipts.report_all_outcomes(handler).await?;
        self.reassembler.report_overdue_texts(handler).await
    }
}
