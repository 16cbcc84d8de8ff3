//! A speech service without a model. A simulated caller sends its transcript ahead of its speech,
//! as nearly silent samples, and the transcriber reads it from the recording. That works on any
//! instance and after a restart.

use std::time::Duration;

use anyhow::ensure;
use async_trait::async_trait;
use bytes::Bytes;
use shopbell::{
    audio::{AudioClip, decode_audio_file},
    providers::speech::SpeechProvider,
};

use super::{faults::SharedFaults, speech_clips::GREETING};

/// The µ-law codes from here to 0xff have amplitudes below 0.4%. Each carries four bits.
const FIRST_DATA_SAMPLE: u8 = 0xf0;
/// Quiet negative samples, which are never data.
const DELIMITER: [u8; 8] = [0x71, 0x7d, 0x72, 0x7c, 0x73, 0x7b, 0x74, 0x7a];
const MAX_AUDIO_DURATION: Duration = Duration::from_mins(10);

pub fn encode_transcript(transcript: &str) -> AudioClip {
    let data_samples: Vec<u8> = transcript
        .bytes()
        .flat_map(|byte| [byte >> 4, byte & 0xf].map(|bits| FIRST_DATA_SAMPLE | bits))
        .collect();
    AudioClip::from_ulaw([&DELIMITER[..], &data_samples, &DELIMITER].concat())
}

fn decode_transcript(samples: &[u8]) -> Option<String> {
    let offset = samples
        .windows(DELIMITER.len())
        .position(|window| window == DELIMITER)?;
    let bytes = samples[offset + DELIMITER.len()..]
        .chunks_exact(2)
        .take_while(|pair| pair[0] >= FIRST_DATA_SAMPLE)
        .map(|pair| pair[0] << 4 | pair[1] & 0xf);
    String::from_utf8(bytes.collect()).ok()
}

pub struct FakeSpeech(pub SharedFaults);

#[async_trait]
impl SpeechProvider for FakeSpeech {
    async fn transcribe_audio(&self, wav: Bytes) -> anyhow::Result<String> {
        ensure!(
            !self.0.read().transcription_fails,
            "fault transcriptionFails is set"
        );
        let clip = decode_audio_file(wav, MAX_AUDIO_DURATION)?;
        Ok(decode_transcript(clip.as_ulaw()).unwrap_or_default())
    }

    async fn synthesize_speech(&self, _text: &str) -> anyhow::Result<Bytes> {
        Ok(Bytes::from_static(GREETING.file))
    }
}
