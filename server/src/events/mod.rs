//! Live updates for phones, and signals between instances.

mod bus;
mod relay;
mod socket;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use self::{
    bus::EventBus,
    relay::notify_instances,
    socket::{SOCKET_PROTOCOL, start_socket},
};
use crate::db::ids::{CallId, CampaignId, MessageId, ThreadId, VoicemailId};

/// One frame of `GET /events`. It names what changed, and the app fetches the record.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Event {
    /// Events flow from here on, and earlier ones may have been missed: refetch.
    Ready,
    Heartbeat,
    AccountChanged,

    AvailabilityChanged,

    ContactsChanged,
    LabelsChanged,

    #[serde(rename_all = "camelCase")]
    ThreadChanged {
        thread_id: ThreadId,
    },
    #[serde(rename_all = "camelCase")]
    MessageChanged {
        message_id: MessageId,
        thread_id: ThreadId,
    },

    #[serde(rename_all = "camelCase")]
    CallChanged {
        call_id: CallId,
        thread_id: ThreadId,
    },
    #[serde(rename_all = "camelCase")]
    VoicemailChanged {
        voicemail_id: VoicemailId,
        thread_id: ThreadId,
    },

    #[serde(rename_all = "camelCase")]
    CampaignChanged {
        campaign_id: CampaignId,
    },
}

/// A message to every instance, this one included. Delivery to other instances is best effort.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub enum Signal {
    /// A command or its result is stored for this call.
    CallCommandChanged(CallId),
}
