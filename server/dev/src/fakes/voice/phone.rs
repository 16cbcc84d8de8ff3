use std::{ops::ControlFlow, sync::Arc, time::Duration};

use shopbell::{
    audio::{AudioClip, Player, count_samples, prompts, webrtc::WebRtcLeg},
    providers::voice::{
        AudioFrame, LegCommand, LegEndReason, LegEvent, LegStatus, LegTransport,
        receive_optional_event,
    },
};
use tokio::sync::mpsc;

use super::{FakeCall, FakeCallState};
use crate::fakes::{
    speech::encode_transcript,
    speech_clips::{CALL_BACK, CALLER_CLIPS},
};

const RETAINED_SAMPLE_COUNT: usize = count_samples(Duration::from_secs(6));
const SILENCE_AFTER_NAME: Duration = Duration::from_secs(2);

pub enum CustomerAction {
    /// Rings, answers or ends the call.
    ReportStatus(LegStatus),
    /// Speaks the bundled clip that has this transcript, or else a short generic one.
    Speak(String),
    /// Sends a clip as one frame, so that a test need not wait for it to play.
    SendAudio(AudioClip),
    /// Makes a browser the phone's speaker, and its microphone if it sends audio.
    AttachBrowser(WebRtcLeg),
}

pub struct CustomerPhone {
    call: Arc<FakeCall>,
    transport: LegTransport,
    transcript: Option<String>,
    browser: Option<WebRtcLeg>,
    /// False for a browser that only listens.
    has_microphone: bool,
    player: Player,
    has_stated_name: bool,
    hangs_up_after_speech: bool,
}

impl CustomerPhone {
    pub fn new(call: Arc<FakeCall>, transport: LegTransport, transcript: Option<String>) -> Self {
        Self {
            call,
            transport,
            transcript,
            browser: None,
            has_microphone: false,
            player: Player::default(),
            has_stated_name: false,
            hangs_up_after_speech: false,
        }
    }

    pub async fn run(mut self, mut actions: mpsc::UnboundedReceiver<CustomerAction>) {
        while self.handle_next_input(&mut actions).await.is_continue() {}
    }

    async fn handle_next_input(
        &mut self,
        actions: &mut mpsc::UnboundedReceiver<CustomerAction>,
    ) -> ControlFlow<()> {
        let browser_leg = self.browser.as_mut().map(|browser| &mut browser.leg);
        tokio::select! {
            command = self.transport.receive_command() => self.handle_command(command),
            Some(action) = actions.recv() => self.handle_action(action),
            event = receive_optional_event(browser_leg) => self.handle_browser_event(event),
            frame = self.player.wait_for_frame() => match frame {
                Some(frame) => self.transport.send_audio(frame),
                None if self.hangs_up_after_speech => {
                    self.report_status(LegStatus::Ended(LegEndReason::HungUp));
                }
                None => {}
            },
        }
        match self.call.status.lock().state {
            FakeCallState::Rejected | FakeCallState::Ended => ControlFlow::Break(()),
            _ => ControlFlow::Continue(()),
        }
    }

    fn set_state(&self, state: FakeCallState) {
        self.call.status.lock().state = state;
    }

    fn handle_command(&mut self, command: Option<LegCommand>) {
        match command {
            Some(LegCommand::Audio(frame)) => self.hear_frame(frame),
            Some(LegCommand::Ring) => self.set_state(FakeCallState::Ringing),
            Some(LegCommand::Answer) => self.set_state(FakeCallState::Connected),
            Some(LegCommand::Reject(_)) => self.set_state(FakeCallState::Rejected),
            Some(LegCommand::SendDigits(digits)) => self.call.status.lock().digits += &digits,
            None => self.set_state(FakeCallState::Ended),
        }
    }

    fn handle_action(&mut self, action: CustomerAction) {
        match action {
            CustomerAction::ReportStatus(status) => self.report_status(status),
            CustomerAction::Speak(transcript) => self.player.play_clip(&find_speech(&transcript)),
            CustomerAction::SendAudio(clip) => self.transport.send_audio(AudioFrame {
                timestamp: rand::random(),
                payload: clip.as_ulaw().clone(),
            }),
            CustomerAction::AttachBrowser(browser) => self.browser = Some(browser),
        }
    }

    fn report_status(&self, status: LegStatus) {
        self.transport.send_status(status);
        self.set_state(match status {
            LegStatus::Ringing => FakeCallState::Ringing,
            LegStatus::Connected | LegStatus::Interrupted => FakeCallState::Connected,
            LegStatus::Ended(_) => FakeCallState::Ended,
        });
    }

    fn handle_browser_event(&mut self, event: LegEvent) {
        match event {
            LegEvent::Audio(frame) if !self.player.is_playing() => {
                self.has_microphone = true;
                self.transport.send_audio(frame);
            }
            LegEvent::Status(LegStatus::Ended(_)) => self.browser = None,
            _ => {}
        }
    }

    fn hear_frame(&mut self, frame: AudioFrame) {
        let call = self.call.clone();
        let mut samples = call.heard_samples.lock();
        if samples.len() >= 2 * RETAINED_SAMPLE_COUNT {
            samples.drain(..RETAINED_SAMPLE_COUNT);
        }
        samples.extend_from_slice(&frame.payload);
        if let Some(prompt) = samples.strip_suffix(&prompts::BEEP.as_ulaw()[..]) {
            self.answer_prompt(prompt);
        }
        if let Some(browser) = &self.browser {
            browser.leg.send_audio(frame);
        }
    }

    /// States a name and waits, or leaves a message and hangs up.
    fn answer_prompt(&mut self, prompt: &[u8]) {
        let Some(transcript) = &self.transcript else {
            return;
        };
        let mut clip = encode_transcript(transcript);
        if !self.has_microphone {
            clip = clip.append_clip(&find_speech(transcript));
            if is_name_prompt(prompt) && !self.has_stated_name {
                self.has_stated_name = true;
                clip = clip.append_clip(&AudioClip::generate_silence(SILENCE_AFTER_NAME));
            } else {
                self.hangs_up_after_speech = true;
            }
        }
        self.player.play_clip(&clip);
    }
}

/// A jump of the clock cuts a prompt short, so only the common prefix is compared.
fn is_name_prompt(samples: &[u8]) -> bool {
    let mut sample_pairs = samples.iter().zip(prompts::ASK_NAME.as_ulaw());
    sample_pairs.all(|(sample, expected_sample)| sample == expected_sample) && !samples.is_empty()
}

fn find_speech(transcript: &str) -> AudioClip {
    let clip = CALLER_CLIPS
        .into_iter()
        .find(|clip| clip.transcript == transcript);
    clip.unwrap_or(CALL_BACK).decode_audio()
}
