use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::{calls::Call, db::ids::MessageId, messages::Message};

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum TimelineItem {
    Message {
        message: Box<Message>,
    },
    /// A voicemail is part of its call.
    Call {
        call: Box<Call>,
    },
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelinePage {
    /// Newest first.
    pub items: Vec<TimelineItem>,
    /// The `cursor` of the older items.
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The `cursor` of the newer items.
    #[schema(required)]
    pub previous_cursor: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct AnchorQuery {
    /// Without `cursor`, centers the page on this message instead of starting at the newest item.
    pub around_message_id: Option<MessageId>,
}
