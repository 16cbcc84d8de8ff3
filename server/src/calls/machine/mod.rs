//! A call's state as a function of its previous state, an input and the time. No I/O.

mod effects;
mod transitions;

#[cfg(test)]
mod tests;

use std::time::Duration;

use jiff::Timestamp;

pub use self::effects::{Effect, Prompt};
use super::models::{CallProgress, CallState, EndReason};
use crate::{
    db::ids::SessionId,
    messages::Direction,
    providers::voice::LegStatus,
    voicemails::{MAX_GREETING_DURATION, MAX_VOICEMAIL_DURATION},
};

const RING_TIMEOUT: Duration = Duration::from_secs(25);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const RECONNECT_TIMEOUT: Duration = Duration::from_secs(15);
const DIAL_TIMEOUT: Duration = Duration::from_secs(90);
const MAX_CALL_DURATION: Duration = Duration::from_hours(4);
const MAX_NAME_DURATION: Duration = Duration::from_secs(5);
const NAME_TRANSCRIPT_TIMEOUT: Duration = Duration::from_secs(3);
const CLOSING_DURATION: Duration = Duration::from_secs(3);
/// Covers the beep, which plays before a recording starts.
const RECORDING_MARGIN: Duration = Duration::from_millis(500);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Phase {
    AskingName,
    RecordingName,
    TranscribingName,
    /// The owner's phones are ringing.
    Ringing,
    /// The owner's audio is connecting.
    Connecting,
    Dialing,
    /// The customer's phone is ringing.
    RemoteRinging,
    Connected,
    PlayingGreeting,
    RecordingVoicemail,
    /// The call is over, and one party hears why.
    Closing,
    Ended,
}

impl Phase {
    /// Every phase has a timeout, so that no lost input can keep a call open.
    fn get_timeout(self) -> Duration {
        match self {
            Self::AskingName | Self::PlayingGreeting => MAX_GREETING_DURATION,
            Self::RecordingName => MAX_NAME_DURATION + RECORDING_MARGIN,
            Self::TranscribingName => NAME_TRANSCRIPT_TIMEOUT,
            Self::Ringing => RING_TIMEOUT,
            Self::Connecting => CONNECT_TIMEOUT,
            Self::Dialing | Self::RemoteRinging => DIAL_TIMEOUT,
            Self::Connected => MAX_CALL_DURATION,
            Self::RecordingVoicemail => MAX_VOICEMAIL_DURATION + RECORDING_MARGIN,
            Self::Closing => CLOSING_DURATION,
            Self::Ended => Duration::ZERO,
        }
    }

    fn to_state(self) -> CallState {
        match self {
            Self::AskingName | Self::RecordingName | Self::TranscribingName => CallState::Screening,
            Self::Ringing | Self::RemoteRinging => CallState::Ringing,
            Self::Connecting => CallState::Connecting,
            Self::Dialing => CallState::Dialing,
            Self::Connected => CallState::Connected,
            Self::PlayingGreeting | Self::RecordingVoicemail => CallState::Voicemail,
            Self::Closing | Self::Ended => CallState::Ended,
        }
    }
}

/// How a call begins.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum CallStart {
    Ring,
    Screen,
    Voicemail,
    LineBusy,
    Outbound(SessionId),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum CallInput {
    /// Time has passed.
    Tick,
    Carrier(LegStatus),
    App(LegStatus),
    Answer(SessionId),
    Decline,
    HangUp(SessionId),
    PromptFinished,
    SpeechDetected,
    RecordingFinished,
    /// The transcription of the name succeeded or failed.
    NameProcessed,
    /// Another call holds the line, so this one cannot ring.
    LineBusy,
    /// The operator has suspended the account.
    AccountSuspended,
    /// The instance is stopping, or the account is deleted.
    Interrupt,
}

#[derive(Clone, Copy, Debug)]
pub struct CallMachine {
    direction: Direction,
    phase: Phase,
    deadline: Timestamp,
    /// Set while the owner's audio is interrupted.
    reconnect_deadline: Option<Timestamp>,
    /// The phone that holds the owner's audio.
    session_id: Option<SessionId>,
    has_heard_speech: bool,
    ring_expires_at: Option<Timestamp>,
    connected_at: Option<Timestamp>,
    ended_at: Option<Timestamp>,
    end_reason: Option<EndReason>,
}

impl CallMachine {
    pub fn get_phase(&self) -> Phase {
        self.phase
    }

    /// The phone that answered may do so again, in case it lost the response.
    pub fn can_answer(&self, session_id: SessionId) -> bool {
        let is_repeat = self.phase == Phase::Connecting && self.is_held_by(session_id);
        self.direction == Direction::In && (self.phase == Phase::Ringing || is_repeat)
    }

    pub fn is_held_by(&self, session_id: SessionId) -> bool {
        self.session_id == Some(session_id)
    }

    /// Returns the part of the state that is stored.
    pub fn get_progress(&self) -> CallProgress {
        let progress = CallProgress {
            state: self.phase.to_state(),
            end_reason: self.end_reason,
            ring_expires_at: self.ring_expires_at,
            connected_at: self.connected_at,
            duration_seconds: 0,
        };
        self.ended_at
            .map_or(progress, |ended_at| progress.end_at(ended_at))
    }
}
