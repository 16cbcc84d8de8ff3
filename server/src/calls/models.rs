use diesel::{prelude::*, sql_types::Text};
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    contacts::ContactSummary,
    db::{
        ids::{CallId, ThreadId, UserId},
        schema::calls,
    },
    events::Event,
    messages::Direction,
    phone::RemoteAddress,
    routing::RoutingReason,
    storage::{FileType, StorageKey},
    voicemails::{NewVoicemail, VoicemailSummary},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum CallState {
    /// The caller is being asked for a name.
    Screening,
    /// The called party's phone is ringing.
    Ringing,
    /// The owner's audio is connecting.
    Connecting,
    /// The carrier is setting up an outbound call.
    Dialing,
    Connected,
    /// The caller is hearing the greeting or leaving a message.
    Voicemail,
    Ended,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum CallOutcome {
    Answered,
    /// Also for an outbound call that did not connect.
    Missed,
    Declined,
    Voicemail,
    Blocked,
    ScreenedOut,
}

impl CallOutcome {
    /// The outcomes after which an inbound caller expects a reply.
    pub const UNANSWERED: [Self; 3] = [Self::Missed, Self::Declined, Self::Voicemail];
}

/// Why the owner's part in a call ended. An inbound caller may have continued to voicemail.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum EndReason {
    OwnerHungUp,
    RemoteHungUp,
    Declined,
    NoAnswer,
    /// The called number is busy or refused the call.
    Busy,
    /// The owner was in another call.
    LineBusy,
    /// A screened caller said nothing.
    NoName,
    /// The carrier could not complete or keep the call.
    Failed,
    /// The owner's audio did not connect.
    MediaTimeout,
    /// The owner's audio was interrupted and did not return.
    ConnectionLost,
    DurationLimit,
    /// The server instance crashed or stopped, or the account was suspended or deleted.
    Interrupted,
}

/// The columns that never change.
#[derive(Clone, Queryable, Selectable, Insertable)]
#[diesel(table_name = calls, treat_none_as_default_value = false)]
pub struct CallHeader {
    pub id: CallId,
    pub user_id: UserId,
    pub thread_id: ThreadId,
    pub remote_number: RemoteAddress,
    pub direction: Direction,
    pub routing_reason: Option<RoutingReason>,
    pub is_silent: bool,
    pub spam_score: f64,
    pub at: Timestamp,
}

impl CallHeader {
    /// Derived from the call's ID, so that recovery finds the recording of a crashed instance.
    pub fn get_voicemail_key(&self) -> StorageKey {
        StorageKey::new(self.user_id, self.id.0, FileType::Wav)
    }

    pub fn build_change_event(&self) -> Event {
        Event::CallChanged {
            call_id: self.id,
            thread_id: self.thread_id,
        }
    }

    pub fn build_voicemail(&self) -> NewVoicemail<'_> {
        NewVoicemail {
            user_id: self.user_id,
            thread_id: self.thread_id,
            call_id: self.id,
            remote_number: &self.remote_number,
            routing_reason: self.routing_reason,
            audio_key: self.get_voicemail_key(),
            at: self.at,
        }
    }
}

/// The columns that follow the live call.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = calls, treat_none_as_default_value = false, treat_none_as_null = true)]
pub struct CallProgress {
    pub state: CallState,
    pub end_reason: Option<EndReason>,
    /// Set once the owner's phones have started to ring, and kept afterwards.
    pub ring_expires_at: Option<Timestamp>,
    pub connected_at: Option<Timestamp>,
    pub duration_seconds: i32,
}

impl CallProgress {
    pub const NEVER_STARTED: Self = Self {
        state: CallState::Ended,
        end_reason: None,
        ring_expires_at: None,
        connected_at: None,
        duration_seconds: 0,
    };

    /// Returns `None` unless the owner's phones are ringing.
    pub fn find_ring_deadline(&self) -> Option<Timestamp> {
        self.ring_expires_at
            .filter(|_| self.state == CallState::Ringing)
    }

    pub fn end_at(self, ended_at: Timestamp) -> Self {
        let duration = ended_at.duration_since(self.connected_at.unwrap_or(ended_at));
        Self {
            state: CallState::Ended,
            duration_seconds: duration.as_secs_f64().max(0.0).round() as i32,
            ..self
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Call {
    pub id: CallId,
    pub thread_id: ThreadId,
    pub remote_number: RemoteAddress,
    #[schema(required)]
    pub contact: Option<ContactSummary>,
    pub direction: Direction,
    pub state: CallState,
    /// Null until `state` is `ended`.
    #[schema(required)]
    pub outcome: Option<CallOutcome>,
    /// Null for an outbound call.
    #[schema(required)]
    pub routing_reason: Option<RoutingReason>,
    /// Null for a call that the routing rules kept from the owner.
    #[schema(required)]
    pub end_reason: Option<EndReason>,
    /// The caller is muted.
    pub is_silent: bool,
    pub spam_score: f64,
    /// Time left until a ringing inbound call moves to voicemail.
    #[schema(required)]
    pub ring_remaining_ms: Option<i64>,
    #[schema(required)]
    pub connected_at: Option<Timestamp>,
    /// Talk time. 0 until `state` is `ended`.
    pub duration_sec: i32,
    #[schema(required)]
    pub screening: Option<CallScreening>,
    #[schema(required)]
    pub voicemail: Option<VoicemailSummary>,
    /// False for a missed call that the owner has not seen.
    pub read: bool,
    pub at: Timestamp,
}

/// The name that a screened caller stated.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CallScreening {
    pub audio_url: String,
    pub duration_sec: i32,
    /// 64 levels from 0 to 100, for the waveform.
    pub peaks: Vec<u8>,
    /// Can arrive after the ring has started, or never.
    #[schema(required)]
    pub transcript: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewCall {
    /// Generated by the app. A repeated request starts no second call.
    pub id: CallId,
    pub remote_number: String,
    /// SDP. It needs no candidates.
    pub offer: String,
}

#[derive(Deserialize, ToSchema)]
pub struct CallOffer {
    /// SDP. It needs no candidates.
    pub offer: String,
}

#[derive(Serialize, ToSchema)]
pub struct CallConnection {
    pub call: Call,
    /// SDP.
    pub answer: String,
}

#[derive(Deserialize, ToSchema)]
pub struct CallDigits {
    /// 1 to 32 of the characters `0` to `9`, `*` and `#`.
    pub digits: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CallsReadRequest {
    /// Limits the change to one thread's calls.
    pub thread_id: Option<ThreadId>,
}
