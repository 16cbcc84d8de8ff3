use diesel::{prelude::*, sql_types::Text};
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    Keyword,
    attachments::{Attachment, AttachmentId},
};
use crate::{
    db::{
        ids::{CampaignId, MessageId, ThreadId, UserId},
        schema::messages,
    },
    phone::RemoteAddress,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum Direction {
    In,
    Out,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum MessageStatus {
    Queued,
    Sent,
    Delivered,
    Failed,
    Received,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum FailureReason {
    InvalidDestination,
    SenderNotRegistered,
    MediaNotSupported,
    /// The carrier refused the message without a specific reason.
    Rejected,
    /// The carrier accepted the message and then reported a failure.
    Undelivered,
    CarrierUnavailable,
    /// The line was suspended or released while the message was queued.
    LineInactive,
    /// The carrier may have accepted the message, so a retry may send it twice.
    OutcomeUnknown,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum AutoReplyKind {
    Dnd,
    OffHours,
    MissedCall,
    OptOutConfirmation,
    Help,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: MessageId,
    pub thread_id: ThreadId,
    pub remote_number: RemoteAddress,
    pub direction: Direction,
    pub body: String,
    pub attachments: Vec<Attachment>,
    /// The `url` of each attachment.
    pub media_urls: Vec<String>,
    pub status: MessageStatus,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub failure_reason: Option<FailureReason>,
    /// 1 for the first send. A retry names the next number.
    pub attempt: i32,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub campaign_id: Option<CampaignId>,
    pub auto_reply: bool,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub auto_reply_kind: Option<AutoReplyKind>,
    /// Set when the whole inbound text is a keyword.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub keyword: Option<Keyword>,
    pub read: bool,
    /// Server time. A retry moves it to the end of the thread.
    pub at: Timestamp,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub delivered_at: Option<Timestamp>,
}

/// A stored message. `build_messages` adds its attachments.
#[derive(Queryable, Selectable)]
#[diesel(table_name = messages)]
pub struct MessageRow {
    pub id: MessageId,
    pub user_id: UserId,
    pub thread_id: ThreadId,
    pub remote_number: RemoteAddress,
    pub direction: Direction,
    pub body: String,
    attachment_ids: Vec<Option<AttachmentId>>,
    pub status: MessageStatus,
    pub failure_reason: Option<FailureReason>,
    pub attempt: i32,
    pub campaign_id: Option<CampaignId>,
    pub auto_reply_kind: Option<AutoReplyKind>,
    pub keyword: Option<Keyword>,
    pub is_read: bool,
    pub at: Timestamp,
    pub delivered_at: Option<Timestamp>,
}

impl MessageRow {
    /// PostgreSQL's array elements are nullable, but none of these is null.
    pub fn iter_attachment_ids(&self) -> impl Iterator<Item = AttachmentId> {
        self.attachment_ids.iter().flatten().copied()
    }

    pub(super) fn into_message(self, attachments: Vec<Attachment>) -> Message {
        let media_urls = attachments.iter().map(|attachment| attachment.url.clone());
        Message {
            id: self.id,
            thread_id: self.thread_id,
            remote_number: self.remote_number,
            direction: self.direction,
            body: self.body,
            media_urls: media_urls.collect(),
            attachments,
            status: self.status,
            failure_reason: self.failure_reason,
            attempt: self.attempt,
            campaign_id: self.campaign_id,
            auto_reply: self.auto_reply_kind.is_some(),
            auto_reply_kind: self.auto_reply_kind,
            keyword: self.keyword,
            read: self.is_read,
            at: self.at,
            delivered_at: self.delivered_at,
        }
    }
}

/// The columns that inbound and outbound messages share.
#[derive(Insertable)]
#[diesel(table_name = messages, treat_none_as_default_value = false)]
pub struct NewMessage<'a> {
    pub id: MessageId,
    pub user_id: UserId,
    pub thread_id: ThreadId,
    pub remote_number: &'a RemoteAddress,
    pub body: &'a str,
    pub attachment_ids: &'a [AttachmentId],
    pub at: Timestamp,
}

/// What caused an outbound message.
#[derive(Clone, Copy)]
pub enum MessageOrigin {
    Manual,
    AutoReply(AutoReplyKind),
    Campaign(CampaignId),
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageRequest {
    /// Generated by the client. A repeated ID returns the stored message and sends nothing.
    pub id: MessageId,
    /// A number in any spelling, or a short code that has texted this line.
    pub remote_number: String,
    /// At most 1,600 Unicode code points. It may be empty when there are attachments.
    pub body: String,
    /// At most 5 IDs from `POST /attachments`.
    #[serde(default)]
    pub attachment_ids: Vec<AttachmentId>,
}

#[derive(Deserialize, ToSchema)]
pub struct RetryRequest {
    /// The message's `attempt` plus 1.
    pub attempt: i32,
}
