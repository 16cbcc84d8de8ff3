use diesel::{prelude::*, sql_types::Text};
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    contacts::ContactSummary,
    db::{
        ids::{CallId, ThreadId, VoicemailId},
        schema::voicemails,
    },
    phone::RemoteAddress,
    routing::RoutingReason,
    state::AppState,
    storage::StorageKey,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum TranscriptStatus {
    Pending,
    Done,
    /// Also for a recording without words, and on a server without a speech service.
    Failed,
}

/// A voicemail as its call carries it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VoicemailSummary {
    pub id: VoicemailId,
    pub audio_url: String,
    pub duration_sec: i32,
    #[schema(required)]
    pub transcript: Option<String>,
    pub transcript_status: TranscriptStatus,
    pub read: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Voicemail {
    #[serde(flatten)]
    pub summary: VoicemailSummary,
    pub call_id: CallId,
    pub thread_id: ThreadId,
    pub remote_number: RemoteAddress,
    #[schema(required)]
    pub contact: Option<ContactSummary>,
    #[schema(required)]
    pub routing_reason: Option<RoutingReason>,
    /// 64 levels from 0 to 100, for the waveform.
    pub peaks: Vec<u8>,
    /// The start of the call.
    pub at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
pub struct VoicemailChanges {
    pub read: bool,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = voicemails)]
pub struct VoicemailSummaryRow {
    id: VoicemailId,
    audio_key: StorageKey,
    duration_seconds: i32,
    transcript: Option<String>,
    transcript_status: TranscriptStatus,
    is_read: bool,
}

impl VoicemailSummaryRow {
    pub fn into_summary(self, state: &AppState) -> VoicemailSummary {
        VoicemailSummary {
            id: self.id,
            audio_url: state.sign_media_url(&self.audio_key),
            duration_sec: self.duration_seconds,
            transcript: self.transcript,
            transcript_status: self.transcript_status,
            read: self.is_read,
        }
    }
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = voicemails)]
pub struct VoicemailRow {
    #[diesel(embed)]
    summary: VoicemailSummaryRow,
    call_id: CallId,
    thread_id: ThreadId,
    pub remote_number: RemoteAddress,
    routing_reason: Option<RoutingReason>,
    peaks: Vec<u8>,
    at: Timestamp,
}

impl VoicemailRow {
    pub fn into_voicemail(self, state: &AppState, contact: Option<ContactSummary>) -> Voicemail {
        Voicemail {
            summary: self.summary.into_summary(state),
            call_id: self.call_id,
            thread_id: self.thread_id,
            remote_number: self.remote_number,
            contact,
            routing_reason: self.routing_reason,
            peaks: self.peaks,
            at: self.at,
        }
    }
}
