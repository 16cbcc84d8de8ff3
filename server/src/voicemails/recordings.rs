//! Telephone audio in storage, as WAV files.

use std::time::Duration;

use crate::{
    audio::{AudioClip, decode_audio_file},
    error::ApiResult,
    state::AppState,
    storage::StorageKey,
};

pub const MAX_VOICEMAIL_DURATION: Duration = Duration::from_mins(3);

// These conversions take milliseconds and a caller waits for them, so they bypass `media_pool`,
// where they would queue behind pictures.

pub async fn write_recording(
    state: &AppState,
    key: &StorageKey,
    clip: &AudioClip,
) -> ApiResult<()> {
    let clip = clip.clone();
    let encoding = tokio::task::spawn_blocking(move || clip.encode_wav());
    let file = encoding.await.map_err(anyhow::Error::new)??;
    state.storage.write_file(key, file).await
}

pub async fn read_recording(state: &AppState, key: &StorageKey) -> ApiResult<AudioClip> {
    let file = state.storage.read_file(key).await?;
    let decoding = tokio::task::spawn_blocking(|| decode_audio_file(file, MAX_VOICEMAIL_DURATION));
    let result = decoding.await.map_err(anyhow::Error::new)?;
    Ok(result.map_err(anyhow::Error::new)?)
}
