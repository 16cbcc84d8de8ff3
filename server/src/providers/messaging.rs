use async_trait::async_trait;
use bytes::Bytes;

use crate::phone::{E164, RemoteAddress};

/// Of an outbound text, in Unicode code points.
pub const MAX_BODY_LENGTH: usize = 1600;

#[derive(Clone)]
pub struct MediaPart {
    pub content_type: String,
    pub file_name: Option<String>,
    pub content: Bytes,
}

pub struct OutboundMessage {
    pub from: E164,
    /// A full number or a short code.
    pub to: RemoteAddress,
    pub body: String,
    pub media: Vec<MediaPart>,
}

/// Each variant's text is for logs, so it holds no number or message body.
#[derive(Debug, thiserror::Error)]
pub enum SendError {
    /// Nothing reached the carrier, so a retry is safe.
    #[error("carrier is unavailable: {0}")]
    Unavailable(String),
    /// The carrier accepted nothing and asks for a lower rate, so a retry is safe.
    #[error("carrier rate limit is reached")]
    Throttled,
    #[error("carrier rejected the message: {0:?}")]
    Rejected(RejectionReason),
    /// The carrier may have accepted the message, so it must not be resent automatically.
    #[error("send outcome is unknown: {0}")]
    OutcomeUnknown(String),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum RejectionReason {
    InvalidDestination,
    SenderNotRegistered,
    MediaNotSupported,
    Other,
}

#[async_trait]
pub trait MessagingProvider: Send + Sync {
    /// Returns the carrier reference that the message's receipts will name.
    async fn send_message(&self, message: OutboundMessage) -> Result<String, SendError>;

    /// The carrier's limit for all the media of one message, in bytes.
    fn get_max_media_size(&self) -> usize;
}

pub struct InboundMessage {
    /// As the carrier gave it; `RemoteAddress::from_carrier` classifies it.
    pub from: String,
    pub to: E164,
    pub body: String,
    pub media: Vec<MediaPart>,
    /// Identifies a redelivery, where the carrier gives a reference.
    pub carrier_ref: Option<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, serde::Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum ReceiptStatus {
    Sent,
    Delivered,
    Failed,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct DeliveryReceipt {
    pub carrier_ref: String,
    pub status: ReceiptStatus,
}
