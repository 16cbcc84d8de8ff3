//! Transcription and synthesis on a speech server that the operator runs.

use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use bytes::Bytes;
use clap::Args;
use reqwest::{
    Client, RequestBuilder, Response,
    multipart::{Form, Part},
};
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use serde_json::json;
use url::Url;

use super::http_client::{append_path, build_http_client};
use crate::{providers::speech::SpeechProvider, text::normalize_line};

/// A server without a GPU can need as long as the voicemail lasts.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(180);
/// What whisper.cpp writes for a segment without speech.
const SILENCE_MARKER: &str = "[BLANK_AUDIO]";

#[derive(Args, Clone, Debug)]
pub struct SpeechArgs {
    /// Speech server: the part of its address before /v1/audio.
    #[arg(long, env, hide_env_values = true)]
    pub speech_url: Url,

    /// Bearer token, if the speech server requires one.
    #[arg(long, env, hide_env_values = true)]
    pub speech_api_key: Option<SecretString>,

    /// The speech server's name for the model that transcribes recordings.
    #[arg(long, env)]
    pub speech_transcription_model: String,

    /// The speech server's name for the model that speaks typed greetings.
    #[arg(long, env)]
    pub speech_synthesis_model: String,

    /// A voice of SPEECH_SYNTHESIS_MODEL.
    #[arg(long, env)]
    pub speech_voice: String,

    /// ISO 639-1 code of the callers' language. Default: the speech server decides.
    #[arg(long, env)]
    pub speech_language: Option<String>,
}

pub struct SpeechClient {
    client: Client,
    args: SpeechArgs,
}

#[derive(Deserialize)]
struct Transcription {
    text: String,
}

impl SpeechClient {
    pub fn new(args: &SpeechArgs) -> anyhow::Result<Self> {
        ensure!(
            !args
                .speech_url
                .path()
                .trim_end_matches('/')
                .ends_with("/v1"),
            "SPEECH_URL must not end with /v1, which is appended to it"
        );
        Ok(Self {
            client: build_http_client("SPEECH_URL", &args.speech_url, REQUEST_TIMEOUT)?,
            args: args.clone(),
        })
    }

    fn build_request(&self, path: &str) -> RequestBuilder {
        let request = self.client.post(append_path(&self.args.speech_url, path));
        match &self.args.speech_api_key {
            Some(api_key) => request.bearer_auth(api_key.expose_secret()),
            None => request,
        }
    }
}

async fn send_request(request: RequestBuilder) -> anyhow::Result<Response> {
    request
        .send()
        .await
        .and_then(Response::error_for_status)
        .context("request to SPEECH_URL failed")
}

#[async_trait]
impl SpeechProvider for SpeechClient {
    async fn transcribe_audio(&self, wav: Bytes) -> anyhow::Result<String> {
        let file = Part::bytes(Vec::from(wav))
            .file_name("recording.wav")
            .mime_str("audio/wav")?;
        let mut form = Form::new()
            .text("model", self.args.speech_transcription_model.clone())
            .text("response_format", "json")
            .part("file", file);
        if let Some(language) = &self.args.speech_language {
            form = form.text("language", language.clone());
        }
        let request = self.build_request("/v1/audio/transcriptions");
        let transcription: Transcription = send_request(request.multipart(form))
            .await?
            .json()
            .await
            .context("transcription from SPEECH_URL has no text field")?;
        Ok(normalize_line(
            &transcription.text.replace(SILENCE_MARKER, " "),
        ))
    }

    async fn synthesize_speech(&self, text: &str) -> anyhow::Result<Bytes> {
        let request = self.build_request("/v1/audio/speech").json(&json!({
            "model": self.args.speech_synthesis_model,
            "voice": self.args.speech_voice,
            "input": text,
            "response_format": "wav",
        }));
        let wav = send_request(request).await?.bytes().await?;
        ensure!(
            wav.starts_with(b"RIFF"),
            "speech from SPEECH_URL is not a WAV file"
        );
        Ok(wav)
    }
}
