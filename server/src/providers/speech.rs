use async_trait::async_trait;
use bytes::Bytes;

#[async_trait]
pub trait SpeechProvider: Send + Sync {
    /// Returns the words in a WAV file, or an empty string when it has none.
    async fn transcribe_audio(&self, wav: Bytes) -> anyhow::Result<String>;

    /// Returns a WAV file, at any sample rate, in which `text` is spoken.
    async fn synthesize_speech(&self, text: &str) -> anyhow::Result<Bytes>;
}
