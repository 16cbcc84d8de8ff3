use bytes::Bytes;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};

use super::TranscriptStatus;
use crate::{
    db::{ids::VoicemailId, schema::voicemails},
    events::Event,
    jobs::{Job, Queue},
    state::AppState,
    text::{fold_for_search, normalize_line},
};

/// Several times what anyone says in three minutes.
const MAX_TRANSCRIPT_LENGTH: usize = 10_000;

/// Returns `None` when `wav` has no words, or the server has no speech service.
pub async fn transcribe_recording(state: &AppState, wav: Bytes) -> anyhow::Result<Option<String>> {
    let Some(speech) = &state.providers.speech else {
        return Ok(None);
    };
    let text = normalize_line(&speech.transcribe_audio(wav).await?);
    Ok((!text.is_empty()).then(|| text.chars().take(MAX_TRANSCRIPT_LENGTH).collect()))
}

#[derive(Serialize, Deserialize)]
pub struct TranscribeVoicemail {
    pub voicemail_id: VoicemailId,
}

impl Job for TranscribeVoicemail {
    const KIND: &'static str = "transcribe_voicemail";
    const QUEUE: Queue = Queue::Slow;
    /// About an hour of retries.
    const MAX_ATTEMPT_COUNT: i32 = 20;

    /// A failed attempt shows at once, so that the owner listens instead of waiting. A later
    /// attempt still adds the transcript.
    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let result = self.fetch_transcript(state).await;
        let transcript = result.as_ref().ok().and_then(Option::as_deref);
        self.store_transcript(state, transcript).await?;
        result.map(drop)
    }

    async fn handle_exhaustion(&self, state: &AppState) -> anyhow::Result<()> {
        self.store_transcript(state, None).await
    }
}

impl TranscribeVoicemail {
    async fn fetch_transcript(&self, state: &AppState) -> anyhow::Result<Option<String>> {
        let audio_key = voicemails::table
            .find(self.voicemail_id)
            .select(voicemails::audio_key)
            .get_result(&mut state.get_connection().await?)
            .await
            .optional()?;
        match audio_key {
            Some(key) => transcribe_recording(state, state.storage.read_file(&key).await?).await,
            None => Ok(None),
        }
    }

    async fn store_transcript(
        &self,
        state: &AppState,
        transcript: Option<&str>,
    ) -> anyhow::Result<()> {
        let status = transcript.map_or(TranscriptStatus::Failed, |_| TranscriptStatus::Done);
        let changed_row = diesel::update(voicemails::table.find(self.voicemail_id))
            .filter(voicemails::transcript.is_null())
            .filter(voicemails::transcript_status.ne(status))
            .set((
                voicemails::transcript.eq(transcript),
                voicemails::search_text.eq(transcript.map(fold_for_search)),
                voicemails::transcript_status.eq(status),
            ))
            .returning((voicemails::user_id, voicemails::thread_id))
            .get_result(&mut state.get_connection().await?)
            .await
            .optional()?;
        if let Some((user_id, thread_id)) = changed_row {
            let event = Event::VoicemailChanged {
                voicemail_id: self.voicemail_id,
                thread_id,
            };
            state.events.publish_event(user_id, event);
        }
        Ok(())
    }
}
