use std::time::Duration;

use bytes::Bytes;
use jiff::SignedDuration;

use super::models::GreetingPreview;
use crate::{
    audio::{AudioClip, DecodeError, decode_audio_file},
    db::{ids::UserId, rate_limit::RateLimit},
    error::{ApiError, ApiResult, ErrorCode},
    jobs::NewJob,
    state::AppState,
    storage::{FileType, StorageKey},
    voicemails::{deletion::DeleteRecording, write_recording},
};

/// One minute, and a margin for a recorder that stops late.
pub const MAX_GREETING_DURATION: Duration = Duration::from_secs(62);
const PREVIEW_LIFETIME: SignedDuration = SignedDuration::from_hours(2);
const SYNTHESIS_LIMIT: RateLimit = RateLimit {
    name: "greeting syntheses",
    max_count: 30,
    window: SignedDuration::from_mins(10),
};

pub async fn decode_greeting(state: &AppState, file: Bytes) -> ApiResult<AudioClip> {
    let decoding =
        || decode_audio_file(file, MAX_GREETING_DURATION).map(|clip| clip.normalize_level());
    let clip = state
        .media_pool
        .run_task(decoding)
        .await?
        .map_err(|error| {
            let code = match error {
                DecodeError::Unsupported => ErrorCode::InvalidAudio,
                DecodeError::TooLong(_) => ErrorCode::GreetingTooLong,
            };
            ApiError::new(code, error.to_string())
        })?;
    if !clip.has_speech() {
        return Err(ApiError::new(
            ErrorCode::GreetingSilent,
            "audio has no speech",
        ));
    }
    Ok(clip)
}

pub async fn synthesize_greeting(
    state: &AppState,
    user_id: UserId,
    text: &str,
) -> ApiResult<AudioClip> {
    let speech = state.providers.speech.as_ref().ok_or_else(|| {
        ApiError::new(
            ErrorCode::SpeechNotConfigured,
            "server has no speech service",
        )
    })?;
    SYNTHESIS_LIMIT
        .record_hit(
            &mut *state.get_connection().await?,
            &user_id.to_string(),
            state.now(),
        )
        .await?;
    let file = speech
        .synthesize_speech(text)
        .await
        .map_err(|error| ApiError::service_unavailable("speech service", error))?;
    decode_greeting(state, file).await
}

pub async fn create_preview(
    state: &AppState,
    user_id: UserId,
    text: &str,
) -> ApiResult<GreetingPreview> {
    let clip = synthesize_greeting(state, user_id, text).await?;
    let key = StorageKey::generate_key(user_id, FileType::Wav);
    write_recording(state, &key, &clip).await?;
    let preview = GreetingPreview {
        audio_url: state.sign_media_url(&key),
        duration_sec: clip.get_rounded_seconds(),
    };

    let job = NewJob::new(user_id, &DeleteRecording { key });
    let mut transaction = state.begin_transaction().await?;
    transaction
        .enqueue_job(job.with_run_at(state.now() + PREVIEW_LIFETIME))
        .await?;
    transaction.commit().await?;
    Ok(preview)
}
