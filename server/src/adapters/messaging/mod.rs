//! The production `MessagingProvider`: SMPP for texts, and MM7 for messages with media.

use std::sync::Arc;

use actix_web::web::ServiceConfig;
use async_trait::async_trait;
use clap::Args;

use super::{
    mm7::{Mm7Args, Mm7Client},
    smpp::{SmppArgs, SmppClient},
};
use crate::{
    db::Database,
    phone::Country,
    providers::{
        carrier_events::CarrierEventHandler,
        clock::Clock,
        messaging::{MessagingProvider, OutboundMessage, RejectionReason, SendError},
    },
};

#[derive(Args, Clone, Debug)]
pub struct MessagingArgs {
    #[command(flatten)]
    pub smpp: SmppArgs,

    #[command(flatten)]
    pub mm7: Mm7Args,
}

pub struct CarrierMessaging {
    smpp: SmppClient,
    mm7: Option<Mm7Client>,
    max_media_size: usize,
}

impl CarrierMessaging {
    /// A recipient that the carrier gives without a country code is read in `default_country`.
    pub fn new(
        args: &MessagingArgs,
        database: Database,
        clock: Arc<dyn Clock>,
        default_country: Country,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            smpp: SmppClient::new(&args.smpp, database, clock, default_country)?,
            mm7: Mm7Client::from_args(&args.mm7, default_country)?,
            max_media_size: args.mm7.mm7_max_media_size,
        })
    }

    /// Adds the route that receives MM7 requests, if MM7 is configured.
    pub fn configure_routes(&self, config: &mut ServiceConfig) {
        if let Some(mm7) = &self.mm7 {
            mm7.configure_routes(config);
        }
    }

    /// Binds to the message center in the background and passes its traffic to `handler`.
    pub fn start_receiving(&self, handler: Arc<dyn CarrierEventHandler>) {
        self.smpp.start_receiving(handler);
    }

    /// Unbinds. Call it after the last `send_message` has returned.
    pub async fn shut_down(&self) {
        self.smpp.shut_down().await;
    }
}

#[async_trait]
impl MessagingProvider for CarrierMessaging {
    async fn send_message(&self, message: OutboundMessage) -> Result<String, SendError> {
        if message.media.is_empty() {
            return self.smpp.send_text(&message).await;
        }
        match &self.mm7 {
            Some(mm7) => mm7.submit_message(&message).await,
            None => Err(SendError::Rejected(RejectionReason::MediaNotSupported)),
        }
    }

    fn get_max_media_size(&self) -> usize {
        self.max_media_size
    }
}
