//! Recorded messages, their transcripts, and the greeting that callers hear.

mod creation;
mod deletion;
mod greetings;
mod models;
mod queries;
mod recordings;
mod routes;
mod transcription;

pub use self::{
    creation::{NewVoicemail, create_voicemail},
    greetings::{MAX_GREETING_DURATION, load_greeting_clip, store_greeting},
    models::{TranscriptStatus, Voicemail, VoicemailSummary, VoicemailSummaryRow},
    queries::search_voicemails,
    recordings::{MAX_VOICEMAIL_DURATION, read_recording, write_recording},
    routes::configure_routes,
    transcription::transcribe_recording,
};
use crate::jobs::JobRegistry;

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<transcription::TranscribeVoicemail>();
    registry.register_job::<deletion::DeleteRecording>();
}
