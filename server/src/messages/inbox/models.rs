use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{contacts::ContactSummary, db::ids::ThreadId, messages::Message, phone::RemoteAddress};

/// The Messages list holds the threads that have a `lastMessage` and are not `blocked`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Thread {
    pub id: ThreadId,
    pub remote_number: RemoteAddress,
    #[schema(required)]
    pub contact: Option<ContactSummary>,
    pub unread_count: i32,
    pub needs_reply: bool,
    pub blocked: bool,
    pub opted_out: bool,
    /// False for a withheld number and an alphanumeric sender.
    pub can_text: bool,
    /// Never a campaign text.
    #[schema(required)]
    pub last_message: Option<Message>,
    /// The body of the newest unread text, when an auto-reply has followed it as `lastMessage`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub unread_text: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadRequest {
    /// A number in any spelling, or the `remoteNumber` of an existing text or call.
    pub remote_number: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadChanges {
    /// True marks every text as read; false marks the thread as unread.
    pub read: Option<bool>,
    pub needs_reply: Option<bool>,
}
