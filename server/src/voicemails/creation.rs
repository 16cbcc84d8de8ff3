use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use super::{TranscriptStatus, transcription::TranscribeVoicemail};
use crate::{
    audio::AudioClip,
    db::{
        ids::{CallId, ThreadId, UserId, VoicemailId},
        schema::voicemails,
    },
    error::ApiResult,
    events::Event,
    jobs::NewJob,
    phone::RemoteAddress,
    routing::RoutingReason,
    storage::StorageKey,
    transaction::Transaction,
};

#[derive(Insertable)]
#[diesel(table_name = voicemails)]
pub struct NewVoicemail<'a> {
    pub user_id: UserId,
    pub thread_id: ThreadId,
    pub call_id: CallId,
    pub remote_number: &'a RemoteAddress,
    pub routing_reason: Option<RoutingReason>,
    /// Already written to storage.
    pub audio_key: StorageKey,
    pub at: Timestamp,
}

/// Stores an unread voicemail of `recording`, and its transcription job.
pub async fn create_voicemail(
    transaction: &mut Transaction,
    voicemail: &NewVoicemail<'_>,
    recording: &AudioClip,
) -> ApiResult<VoicemailId> {
    let (voicemail_id, user_id) = (VoicemailId::generate_id(), voicemail.user_id);
    // Speech recognizers invent words for silence.
    let transcript_status = if recording.has_speech() {
        let job = NewJob::new(user_id, &TranscribeVoicemail { voicemail_id });
        transaction.enqueue_job(job).await?;
        TranscriptStatus::Pending
    } else {
        TranscriptStatus::Failed
    };
    diesel::insert_into(voicemails::table)
        .values((
            voicemail,
            voicemails::id.eq(voicemail_id),
            voicemails::duration_seconds.eq(recording.get_rounded_seconds()),
            voicemails::peaks.eq(recording.compute_peaks()),
            voicemails::transcript_status.eq(transcript_status),
            voicemails::is_read.eq(false),
        ))
        .execute(transaction)
        .await?;
    let event = Event::VoicemailChanged {
        voicemail_id,
        thread_id: voicemail.thread_id,
    };
    transaction.publish_event(user_id, event);
    Ok(voicemail_id)
}
