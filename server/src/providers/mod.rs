//! Traits for everything outside the process. `adapters` implements them for production.

pub mod carrier_events;
pub mod clock;
pub mod mail;
pub mod messaging;
pub mod numbers;
pub mod push;
pub mod speech;
pub mod voice;

use std::sync::Arc;

#[derive(Clone)]
pub struct Providers {
    pub clock: Arc<dyn clock::Clock>,
    pub mail: Arc<dyn mail::MailProvider>,
    pub messaging: Arc<dyn messaging::MessagingProvider>,
    pub numbers: Arc<dyn numbers::NumberProvider>,
    pub push: Arc<dyn push::PushProvider>,
    /// Without it, voicemails have no transcript and greetings cannot be typed.
    pub speech: Option<Arc<dyn speech::SpeechProvider>>,
    pub voice: Arc<dyn voice::VoiceProvider>,
}
