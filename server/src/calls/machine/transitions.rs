use jiff::Timestamp;

use super::{CallInput, CallMachine, CallStart, Phase, RECONNECT_TIMEOUT};
use crate::{
    calls::models::EndReason,
    messages::Direction,
    providers::voice::{LegEndReason, LegStatus},
};

impl CallMachine {
    pub fn new(start: CallStart, now: Timestamp) -> Self {
        let (direction, phase, session_id) = match start {
            CallStart::Ring => (Direction::In, Phase::Ringing, None),
            CallStart::Screen => (Direction::In, Phase::AskingName, None),
            CallStart::Voicemail | CallStart::LineBusy => {
                (Direction::In, Phase::PlayingGreeting, None)
            }
            CallStart::Outbound(session_id) => {
                (Direction::Out, Phase::Connecting, Some(session_id))
            }
        };
        let deadline = now + phase.get_timeout();
        Self {
            direction,
            phase,
            deadline,
            reconnect_deadline: None,
            session_id,
            has_heard_speech: false,
            ring_expires_at: (phase == Phase::Ringing).then_some(deadline),
            connected_at: None,
            ended_at: None,
            end_reason: (start == CallStart::LineBusy).then_some(EndReason::LineBusy),
        }
    }

    /// Returns the next state. An input that means nothing in the current phase is ignored.
    pub fn apply_input(mut self, input: CallInput, now: Timestamp) -> Self {
        if let Some(phase) = self.find_next_phase(input, now) {
            self.enter_phase(phase, now);
        }
        self
    }

    fn find_next_phase(&mut self, input: CallInput, now: Timestamp) -> Option<Phase> {
        match (self.phase, input) {
            (Phase::Ended, _) => None,
            (_, CallInput::Carrier(status)) => self.handle_carrier_status(status),
            (_, CallInput::App(status)) if self.session_id.is_some() => {
                self.handle_app_status(status, now)
            }
            (_, CallInput::Answer(session_id)) if self.can_answer(session_id) => {
                self.session_id = Some(session_id);
                // A repeated answer does not extend the timeout.
                (self.phase == Phase::Ringing).then_some(Phase::Connecting)
            }
            (Phase::Ringing, CallInput::Decline | CallInput::HangUp(_)) => {
                Some(self.release_owner(EndReason::Declined))
            }
            (_, CallInput::HangUp(session_id)) if self.is_held_by(session_id) => {
                Some(self.release_owner(self.get_hang_up_reason()))
            }
            (Phase::Ringing, CallInput::LineBusy) => {
                self.ring_expires_at = None;
                Some(self.release_owner(EndReason::LineBusy))
            }
            (_, CallInput::SpeechDetected) => {
                self.has_heard_speech = true;
                None
            }
            (Phase::AskingName | Phase::PlayingGreeting, CallInput::PromptFinished)
            | (Phase::RecordingName | Phase::RecordingVoicemail, CallInput::RecordingFinished)
            | (Phase::TranscribingName, CallInput::NameProcessed) => Some(self.complete_phase()),
            (_, CallInput::Tick) if now >= self.deadline => Some(self.complete_phase()),
            (_, CallInput::Tick) if self.reconnect_deadline.is_some_and(|time| now >= time) => {
                Some(self.release_owner(EndReason::ConnectionLost))
            }
            (_, CallInput::AccountSuspended) if self.is_holding_line() => {
                Some(self.release_owner(EndReason::Interrupted))
            }
            (_, CallInput::Interrupt) => Some(self.end_call(EndReason::Interrupted, Phase::Ended)),
            _ => None,
        }
    }

    fn handle_carrier_status(&mut self, status: LegStatus) -> Option<Phase> {
        let is_dialing = matches!(self.phase, Phase::Dialing | Phase::RemoteRinging);
        match status {
            LegStatus::Ringing if self.phase == Phase::Dialing => Some(Phase::RemoteRinging),
            LegStatus::Connected if is_dialing => Some(Phase::Connected),
            LegStatus::Ended(leg_reason) => Some(match leg_reason {
                LegEndReason::Busy if is_dialing => self.end_call(EndReason::Busy, Phase::Closing),
                LegEndReason::NoAnswer => self.end_call(EndReason::NoAnswer, Phase::Ended),
                LegEndReason::HungUp => self.end_call(EndReason::RemoteHungUp, Phase::Ended),
                _ => self.end_call(EndReason::Failed, Phase::Ended),
            }),
            _ => None,
        }
    }

    fn handle_app_status(&mut self, status: LegStatus, now: Timestamp) -> Option<Phase> {
        match (self.phase, status) {
            (Phase::Connecting, LegStatus::Connected) => Some(match self.direction {
                Direction::In => Phase::Connected,
                Direction::Out => Phase::Dialing,
            }),
            (Phase::Connecting, LegStatus::Ended(_)) => {
                Some(self.release_owner(EndReason::MediaTimeout))
            }
            (_, LegStatus::Ended(LegEndReason::HungUp)) => {
                Some(self.release_owner(EndReason::OwnerHungUp))
            }
            (_, LegStatus::Ended(_)) => Some(self.release_owner(EndReason::ConnectionLost)),
            (_, LegStatus::Interrupted) => {
                self.reconnect_deadline = Some(now + RECONNECT_TIMEOUT);
                None
            }
            (_, LegStatus::Connected | LegStatus::Ringing) => {
                self.reconnect_deadline = None;
                None
            }
        }
    }

    /// Returns what follows a phase that ran to its end or its timeout.
    fn complete_phase(&mut self) -> Phase {
        match self.phase {
            Phase::AskingName => Phase::RecordingName,
            Phase::RecordingName if self.has_heard_speech => Phase::TranscribingName,
            Phase::RecordingName => self.end_call(EndReason::NoName, Phase::Closing),
            Phase::TranscribingName => Phase::Ringing,
            Phase::Ringing | Phase::Dialing | Phase::RemoteRinging => {
                self.release_owner(EndReason::NoAnswer)
            }
            Phase::Connecting => self.release_owner(EndReason::MediaTimeout),
            Phase::Connected => self.release_owner(EndReason::DurationLimit),
            Phase::PlayingGreeting => Phase::RecordingVoicemail,
            Phase::RecordingVoicemail | Phase::Closing | Phase::Ended => Phase::Ended,
        }
    }

    fn is_holding_line(&self) -> bool {
        matches!(
            self.phase,
            Phase::Ringing
                | Phase::Connecting
                | Phase::Dialing
                | Phase::RemoteRinging
                | Phase::Connected
        )
    }

    fn is_caller_waiting(&self) -> bool {
        self.direction == Direction::In && self.connected_at.is_none()
    }

    fn get_hang_up_reason(&self) -> EndReason {
        if self.is_caller_waiting() {
            EndReason::Declined
        } else {
            EndReason::OwnerHungUp
        }
    }

    /// Ends the owner's part. A caller who has not reached the owner continues to voicemail.
    fn release_owner(&mut self, reason: EndReason) -> Phase {
        let next_phase = if self.is_caller_waiting() {
            Phase::PlayingGreeting
        } else {
            Phase::Ended
        };
        self.end_call(reason, next_phase)
    }

    /// Keeps the first reason. In voicemail the owner's part is over, so nothing is recorded.
    fn end_call(&mut self, reason: EndReason, next_phase: Phase) -> Phase {
        if !matches!(
            self.phase,
            Phase::PlayingGreeting | Phase::RecordingVoicemail
        ) {
            self.end_reason.get_or_insert(reason);
        }
        next_phase
    }

    fn enter_phase(&mut self, phase: Phase, now: Timestamp) {
        self.phase = phase;
        self.deadline = now + phase.get_timeout();
        match phase {
            Phase::Ringing => self.ring_expires_at = Some(self.deadline),
            Phase::Connected => self.connected_at = Some(now),
            Phase::PlayingGreeting => (self.session_id, self.reconnect_deadline) = (None, None),
            Phase::Closing | Phase::Ended => self.ended_at = self.ended_at.or(Some(now)),
            _ => {}
        }
    }
}
