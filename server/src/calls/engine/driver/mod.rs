//! Feeds one call's state machine, and moves its audio.

mod commands;
mod effects;

use std::{sync::Arc, time::Duration};

use tokio::{
    sync::mpsc,
    time::{MissedTickBehavior, interval},
};

use super::{
    CallContext,
    registry::{DriverMessage, DriverReceiver},
    writer::Write,
};
use crate::{
    audio::{AudioClip, Player, Recorder, webrtc::WebRtcLeg},
    calls::{
        machine::{CallInput, CallMachine, Phase},
        models::CallState,
    },
    messages::Direction,
    phone::E164,
    providers::voice::{AudioFrame, CallLeg, LegEvent, receive_optional_event},
};

/// Deadlines are on the injected clock, which can jump, so the driver polls it.
const CLOCK_POLL_INTERVAL: Duration = Duration::from_millis(100);
const CHECKPOINT_INTERVAL: Duration = Duration::from_secs(5);
const SILENCE_AFTER_NAME: Duration = Duration::from_millis(1200);

/// The leg of whoever started the call.
pub enum FirstLeg {
    Carrier(CallLeg),
    App {
        leg: WebRtcLeg,
        from: E164,
        to: E164,
    },
}

pub struct Driver {
    context: Arc<CallContext>,
    machine: CallMachine,
    carrier_leg: Option<CallLeg>,
    app_leg: Option<WebRtcLeg>,
    /// The business number and the destination of an outbound call.
    dial_numbers: Option<(E164, E164)>,
    player: Player,
    recorder: Recorder,
    checkpointed_duration: Duration,
    writes: mpsc::UnboundedSender<Write>,
}

impl Driver {
    pub fn new(
        context: Arc<CallContext>,
        machine: CallMachine,
        first_leg: FirstLeg,
        writes: mpsc::UnboundedSender<Write>,
    ) -> Self {
        let (carrier_leg, app_leg, dial_numbers) = match first_leg {
            FirstLeg::Carrier(leg) => (Some(leg), None, None),
            FirstLeg::App { leg, from, to } => (None, Some(leg), Some((from, to))),
        };
        Self {
            context,
            machine,
            carrier_leg,
            app_leg,
            dial_numbers,
            player: Player::default(),
            recorder: Recorder::new(Duration::ZERO),
            checkpointed_duration: Duration::ZERO,
            writes,
        }
    }

    pub async fn run(mut self, mut messages: DriverReceiver) {
        self.apply_entry_effects();
        let mut clock_polls = interval(CLOCK_POLL_INTERVAL);
        clock_polls.set_missed_tick_behavior(MissedTickBehavior::Delay);
        while self.machine.get_phase() != Phase::Ended {
            let app_leg = self.app_leg.as_mut().map(|app| &mut app.leg);
            tokio::select! {
                event = receive_optional_event(self.carrier_leg.as_mut()) => match event {
                    LegEvent::Audio(frame) => self.handle_carrier_audio(frame),
                    LegEvent::Status(status) => self.apply_input(CallInput::Carrier(status)),
                },
                event = receive_optional_event(app_leg) => match event {
                    LegEvent::Audio(frame) => self.handle_app_audio(frame),
                    LegEvent::Status(status) => self.apply_input(CallInput::App(status)),
                },
                frame = self.player.wait_for_frame() => match frame {
                    Some(frame) => self.send_prompt_frame(frame),
                    None => self.apply_input(CallInput::PromptFinished),
                },
                Some(message) = messages.recv() => match message {
                    DriverMessage::Command(request) => self.handle_command(request).await,
                    DriverMessage::Input(input) => self.apply_input(input),
                    DriverMessage::GreetingLoaded(clip) => self.play_greeting(&clip),
                },
                _ = clock_polls.tick() => self.apply_input(CallInput::Tick),
            }
        }
    }

    fn apply_input(&mut self, input: CallInput) {
        let previous = self.machine;
        self.machine = previous.apply_input(input, self.context.engine.state.now());
        if self.machine.get_phase() != previous.get_phase() {
            self.apply_entry_effects();
        }

        let progress = self.machine.get_progress();
        if progress != previous.get_progress() {
            self.queue_write(match (progress.state, previous.get_phase()) {
                (CallState::Ended, Phase::RecordingVoicemail) => {
                    Write::Completion(progress, self.recorder.to_clip())
                }
                (CallState::Ended, _) => Write::Completion(progress, AudioClip::default()),
                _ => Write::Progress(progress),
            });
        }
    }

    fn queue_write(&self, write: Write) {
        // The writer runs until this sender is dropped.
        let _ = self.writes.send(write);
    }

    fn handle_carrier_audio(&mut self, frame: AudioFrame) {
        match self.machine.get_phase() {
            Phase::Dialing | Phase::RemoteRinging | Phase::Connected => {
                // The carrier's own ringback or announcement replaces the local ringback.
                self.player.stop_playback();
                self.send_to_app(frame);
            }
            // The line can echo the beep.
            _ if self.player.is_playing() => {}
            Phase::RecordingName => self.record_name(&frame),
            Phase::RecordingVoicemail => self.record_voicemail(&frame),
            _ => {}
        }
    }

    fn handle_app_audio(&self, frame: AudioFrame) {
        if self.machine.get_phase() == Phase::Connected {
            self.send_to_carrier(frame);
        }
    }

    fn record_name(&mut self, frame: &AudioFrame) {
        self.recorder.append_frame(frame);
        if self.recorder.has_speech() {
            self.apply_input(CallInput::SpeechDetected);
        }
        if self.recorder.is_full() || self.recorder.has_speech_ended(SILENCE_AFTER_NAME) {
            self.apply_input(CallInput::RecordingFinished);
        }
    }

    fn record_voicemail(&mut self, frame: &AudioFrame) {
        self.recorder.append_frame(frame);
        if self.recorder.is_full() {
            self.apply_input(CallInput::RecordingFinished);
        } else if self.recorder.get_duration() >= self.checkpointed_duration + CHECKPOINT_INTERVAL {
            self.checkpointed_duration = self.recorder.get_duration();
            self.queue_write(Write::Checkpoint(self.recorder.to_clip()));
        }
    }

    fn send_prompt_frame(&self, frame: AudioFrame) {
        match self.context.header.direction {
            Direction::In => self.send_to_carrier(frame),
            Direction::Out => self.send_to_app(frame),
        }
    }

    fn send_to_carrier(&self, frame: AudioFrame) {
        if let Some(leg) = &self.carrier_leg {
            leg.send_audio(frame);
        }
    }

    fn send_to_app(&self, frame: AudioFrame) {
        if let Some(app) = &self.app_leg {
            app.leg.send_audio(frame);
        }
    }
}
