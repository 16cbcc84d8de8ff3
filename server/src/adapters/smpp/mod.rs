//! Texts over one SMPP 3.4 transceiver bind per instance.

mod args;
mod connector;
mod delivery;
mod encoding;
mod frame;
mod inbound;
mod link;
mod reassembly;
mod receipt;
mod receipt_tracker;
mod session;
mod submitter;

use std::sync::Arc;

use tokio_util::{sync::CancellationToken, task::TaskTracker};
use uuid::Uuid;

pub use self::args::SmppArgs;
use self::{
    inbound::InboundProcessor, link::Link, reassembly::Reassembler, receipt::MessageIdFormat,
    receipt_tracker::ReceiptTracker, submitter::Submitter,
};
use crate::{
    db::Database,
    phone::Country,
    providers::{
        carrier_events::CarrierEventHandler,
        clock::Clock,
        messaging::{OutboundMessage, SendError},
    },
};

pub struct SmppClient {
    link: Arc<Link>,
    submitter: Submitter,
    inbound: Arc<InboundProcessor>,
    shutdown: CancellationToken,
    tasks: TaskTracker,
}

impl SmppClient {
    pub fn new(
        args: &SmppArgs,
        database: Database,
        clock: Arc<dyn Clock>,
        default_country: Country,
    ) -> anyhow::Result<Self> {
        let link = Arc::new(Link::new(args)?);
        let id_format = MessageIdFormat {
            submit_radix: args.smpp_submit_id_radix,
            receipt_radix: args
                .smpp_receipt_id_radix
                .unwrap_or(args.smpp_submit_id_radix),
        };
        Ok(Self {
            submitter: Submitter::new(args, link.clone(), id_format),
            link,
            inbound: Arc::new(InboundProcessor {
                reassembler: Reassembler::new(database.clone(), clock.clone()),
                receipts: ReceiptTracker::new(database, clock),
                id_format,
                default_country,
            }),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
        })
    }

    pub fn start_receiving(&self, handler: Arc<dyn CarrierEventHandler>) {
        let maintenance = self.inbound.clone().run_maintenance(handler.clone());
        self.tasks
            .spawn(self.shutdown.clone().run_until_cancelled_owned(maintenance));

        let (link, inbound) = (self.link.clone(), self.inbound.clone());
        let shutdown = self.shutdown.clone();
        self.tasks
            .spawn(async move { link.maintain_bind(&inbound, &*handler, &shutdown).await });
    }

    pub async fn shut_down(&self) {
        self.shutdown.cancel();
        self.tasks.close();
        self.tasks.wait().await;
    }

    /// Returns a reference for the whole text, because the carrier gives each segment its own ID.
    pub async fn send_text(&self, message: &OutboundMessage) -> Result<String, SendError> {
        let message_ids = self.submitter.submit_text(message).await?;
        let carrier_ref = Uuid::now_v7();
        if let Err(error) = self
            .inbound
            .receipts
            .track_text(carrier_ref, &message_ids)
            .await
        {
            // The carrier has accepted the text, so an error here must not cause a resend.
            tracing::error!("receipts of {carrier_ref} will not be matched: {error:#}");
        }
        Ok(carrier_ref.to_string())
    }
}
