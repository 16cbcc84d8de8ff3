use std::time::Duration;

use super::{CallMachine, MAX_NAME_DURATION, Phase};
use crate::{
    messages::Direction, providers::voice::LegCommand, voicemails::MAX_VOICEMAIL_DURATION,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Prompt {
    Ringback,
    Busy,
    AskName,
    NoName,
    Greeting,
    Beep,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub enum Effect {
    SendToCarrier(LegCommand),
    Dial,
    /// Plays to whoever started the call, in place of the current prompt.
    Play(Prompt),
    StopPlayback,
    StartRecording(Duration),
    ProcessName,
    CloseApp,
    CloseCarrier,
}

impl CallMachine {
    /// Returns what the driver does when the call enters its current phase.
    pub fn list_entry_effects(&self) -> Vec<Effect> {
        use Effect::{CloseApp, CloseCarrier, Play, SendToCarrier, StartRecording};
        let answer_carrier = SendToCarrier(LegCommand::Answer);
        match self.phase {
            Phase::AskingName => vec![answer_carrier, Play(Prompt::AskName)],
            Phase::RecordingName => vec![Play(Prompt::Beep), StartRecording(MAX_NAME_DURATION)],
            Phase::TranscribingName => vec![Effect::ProcessName, Play(Prompt::Ringback)],
            Phase::Ringing => vec![SendToCarrier(LegCommand::Ring), Play(Prompt::Ringback)],
            Phase::Connecting => Vec::new(),
            Phase::Dialing => vec![Effect::Dial],
            Phase::RemoteRinging => vec![Play(Prompt::Ringback)],
            Phase::Connected => vec![answer_carrier, Effect::StopPlayback],
            Phase::PlayingGreeting => vec![CloseApp, answer_carrier, Play(Prompt::Greeting)],
            Phase::RecordingVoicemail => {
                vec![Play(Prompt::Beep), StartRecording(MAX_VOICEMAIL_DURATION)]
            }
            Phase::Closing => match self.direction {
                Direction::In => vec![Play(Prompt::NoName)],
                Direction::Out => vec![CloseCarrier, Play(Prompt::Busy)],
            },
            Phase::Ended => vec![CloseApp, CloseCarrier],
        }
    }
}
