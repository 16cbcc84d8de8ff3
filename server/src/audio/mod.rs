//! Telephone audio: G.711 µ-law at 8 kHz, which WebRTC and SIP trunks share.

mod clip;
mod decoding;
mod player;
pub mod prompts;
mod recorder;
mod rtp;
pub mod webrtc;

pub use self::{
    clip::{AudioClip, SAMPLE_RATE, count_samples},
    decoding::{DecodeError, decode_audio_file},
    player::{FRAME_SIZE, Player},
    recorder::Recorder,
    rtp::{PCMU_PAYLOAD_TYPE, RtpPosition, RtpSequencer},
};
