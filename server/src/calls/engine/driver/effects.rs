use std::time::Duration;

use tokio::time::timeout;

use super::Driver;
use crate::{
    audio::{AudioClip, Recorder, prompts},
    calls::{
        engine::registry::DriverMessage,
        machine::{CallInput, Effect, Phase, Prompt},
        screening::store_name,
    },
    voicemails::load_greeting_clip,
};

/// A caller hangs up on a longer silence.
const GREETING_LOAD_TIMEOUT: Duration = Duration::from_secs(5);

impl Driver {
    pub(super) fn apply_entry_effects(&mut self) {
        for effect in self.machine.list_entry_effects() {
            self.apply_effect(effect);
        }
    }

    fn apply_effect(&mut self, effect: Effect) {
        let state = &self.context.engine.state;
        match effect {
            Effect::SendToCarrier(command) => {
                if let Some(leg) = &self.carrier_leg {
                    leg.send_command(command);
                }
            }
            Effect::Dial => {
                if let Some((from, to)) = &self.dial_numbers {
                    self.carrier_leg = Some(state.providers.voice.place_call(from, to));
                }
            }
            Effect::Play(prompt) => self.play_prompt(prompt),
            Effect::StopPlayback => self.player.stop_playback(),
            Effect::StartRecording(max_duration) => self.recorder = Recorder::new(max_duration),
            Effect::ProcessName => self.start_processing_name(),
            Effect::CloseApp => self.app_leg = None,
            Effect::CloseCarrier => self.carrier_leg = None,
        }
    }

    fn play_prompt(&mut self, prompt: Prompt) {
        match prompt {
            Prompt::Ringback => self.player.repeat_clip(&prompts::RINGBACK),
            Prompt::Busy => self.player.repeat_clip(&prompts::BUSY),
            Prompt::AskName => self.player.play_clip(&prompts::ASK_NAME),
            Prompt::NoName => self.player.play_clip(&prompts::NO_NAME),
            Prompt::Beep => self.player.play_clip(&prompts::BEEP),
            Prompt::Greeting => self.start_loading_greeting(),
        }
    }

    /// The call rings whether or not this succeeds.
    fn start_processing_name(&self) {
        let (context, recording) = (self.context.clone(), self.recorder.to_clip());
        self.context.engine.state.spawn_task(async move {
            let header = &context.header;
            if let Err(error) = store_name(&context.engine.state, header, &recording).await {
                tracing::warn!(call_id = %header.id, "caller's name was not processed: {error:#}");
            }
            context.send_to_driver(DriverMessage::Input(CallInput::NameProcessed));
        });
    }

    /// Any failure gives the default greeting, so that the caller can still leave a message.
    fn start_loading_greeting(&mut self) {
        let context = self.context.clone();
        self.context.engine.state.spawn_task(async move {
            let loading = load_greeting_clip(&context.engine.state, context.header.user_id);
            let result = async { anyhow::Ok(timeout(GREETING_LOAD_TIMEOUT, loading).await??) };
            let clip = result.await.unwrap_or_else(|error| {
                tracing::warn!(call_id = %context.header.id, "greeting was not loaded: {error:#}");
                prompts::DEFAULT_GREETING.clone()
            });
            context.send_to_driver(DriverMessage::GreetingLoaded(clip));
        });
    }

    pub(super) fn play_greeting(&mut self, clip: &AudioClip) {
        if self.machine.get_phase() == Phase::PlayingGreeting {
            self.player.play_clip(clip);
        }
    }
}
