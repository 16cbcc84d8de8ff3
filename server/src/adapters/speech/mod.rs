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

use crate::http::client::{append_path, build_http_client};
use crate::{providers::speech::SpeechProvider, text::normalize_line};

/// A server without a GPU can need as long as the voicemail lasts.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(180);
/// Shorter, because an owner waits for the result.
const SYNTHESIS_TIMEOUT: Duration = Duration::from_secs(30);
/// What whisper.cpp writes for a segment without speech.
const SILENCE_MARKER: &str = "[BLANK_AUDIO]";

#[derive(Args, Clone, Debug)]
pub struct SpeechArgs {
    /// Speech server: the part of its address before /v1/audio. Without it, voicemail is not
    /// transcribed and greetings cannot be typed.
    #[arg(long, env, hide_env_values = true)]
    pub speech_url: Option<Url>,

    /// Bearer token, if the speech server requires one.
    #[arg(long, env, hide_env_values = true)]
    pub speech_api_key: Option<SecretString>,

    /// Model that transcribes recordings. Required with SPEECH_URL.
    #[arg(long, env)]
    pub speech_transcription_model: Option<String>,

    /// Model that speaks typed greetings. Required with SPEECH_URL.
    #[arg(long, env)]
    pub speech_synthesis_model: Option<String>,

    /// A voice of SPEECH_SYNTHESIS_MODEL. Required with SPEECH_URL.
    #[arg(long, env)]
    pub speech_voice: Option<String>,

    /// ISO 639-1 code of the callers' language. Default: the speech server decides.
    #[arg(long, env)]
    pub speech_language: Option<String>,
}

pub struct SpeechClient {
    client: Client,
    url: Url,
    api_key: Option<SecretString>,
    transcription_model: String,
    synthesis_model: String,
    voice: String,
    language: Option<String>,
}

#[derive(Deserialize)]
struct Transcription {
    text: String,
}

impl SpeechClient {
    /// Returns `None` when `SPEECH_URL` is not set.
    pub fn from_args(args: &SpeechArgs) -> anyhow::Result<Option<Self>> {
        let args = args.clone();
        let Some(url) = args.speech_url else {
            return Ok(None);
        };
        ensure!(
            !url.path().trim_end_matches('/').ends_with("/v1"),
            "SPEECH_URL must not end with /v1, which is appended to it"
        );
        Ok(Some(Self {
            client: build_http_client("SPEECH_URL", &url, REQUEST_TIMEOUT)?,
            url,
            api_key: args.speech_api_key,
            transcription_model: args
                .speech_transcription_model
                .context("SPEECH_TRANSCRIPTION_MODEL is required with SPEECH_URL")?,
            synthesis_model: args
                .speech_synthesis_model
                .context("SPEECH_SYNTHESIS_MODEL is required with SPEECH_URL")?,
            voice: args
                .speech_voice
                .context("SPEECH_VOICE is required with SPEECH_URL")?,
            language: args.speech_language,
        }))
    }

    fn build_request(&self, path: &str) -> RequestBuilder {
        let request = self.client.post(append_path(&self.url, path));
        match &self.api_key {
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
            .text("model", self.transcription_model.clone())
            .text("response_format", "json")
            .part("file", file);
        if let Some(language) = &self.language {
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
            "model": self.synthesis_model,
            "voice": self.voice,
            "input": text,
            "response_format": "wav",
        }));
        let wav = send_request(request.timeout(SYNTHESIS_TIMEOUT))
            .await?
            .bytes()
            .await?;
        ensure!(
            wav.starts_with(b"RIFF"),
            "speech from SPEECH_URL is not a WAV file"
        );
        Ok(wav)
    }
}
