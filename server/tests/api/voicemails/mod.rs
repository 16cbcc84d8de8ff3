mod greetings;
mod mailbox;
mod recording;
mod without_speech;

use std::time::Duration;

use serde_json::Value;
use shopbell::audio::{AudioClip, decode_audio_file};

use crate::support::{ApiResponse, TestApp};

/// Requests `record.audioUrl` without a token.
async fn request_audio(app: &TestApp, record: &Value) -> ApiResponse {
    app.get(record["audioUrl"].as_str().unwrap()).await
}

async fn download_audio(app: &TestApp, record: &Value) -> AudioClip {
    let file = request_audio(app, record).await.bytes;
    decode_audio_file(file, Duration::from_mins(5)).unwrap()
}
