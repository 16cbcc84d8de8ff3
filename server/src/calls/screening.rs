//! Stores and transcribes the name that a screened caller stated.

use std::time::Duration;

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use tokio::time::timeout;

use super::models::CallHeader;
use crate::{
    audio::AudioClip,
    db::schema::call_screenings,
    state::AppState,
    storage::{FileType, StorageKey},
    voicemails::{transcribe_recording, write_recording},
};

/// The ring is over by then.
const TRANSCRIPTION_TIMEOUT: Duration = Duration::from_secs(30);

pub async fn store_name(
    state: &AppState,
    header: &CallHeader,
    recording: &AudioClip,
) -> anyhow::Result<()> {
    let audio_key = StorageKey::generate_key(header.user_id, FileType::Wav);
    write_recording(state, &audio_key, recording).await?;
    diesel::insert_into(call_screenings::table)
        .values((
            call_screenings::call_id.eq(header.id),
            call_screenings::audio_key.eq(audio_key),
            call_screenings::duration_seconds.eq(recording.get_rounded_seconds()),
            call_screenings::peaks.eq(recording.compute_peaks()),
        ))
        .execute(&mut state.get_connection().await?)
        .await?;

    let transcription = transcribe_recording(state, recording.encode_wav()?);
    let transcript = timeout(TRANSCRIPTION_TIMEOUT, transcription).await??;
    diesel::update(call_screenings::table.find(header.id))
        .set(call_screenings::transcript.eq(transcript))
        .execute(&mut state.get_connection().await?)
        .await?;
    state
        .events
        .publish_event(header.user_id, header.build_change_event());
    Ok(())
}
