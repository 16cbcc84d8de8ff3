use std::time::Duration;

use bytes::Bytes;
use tokio::time::{Instant, sleep_until};

use super::{AudioClip, clip::SILENT_SAMPLE, count_samples};
use crate::providers::voice::AudioFrame;

const FRAME_DURATION: Duration = Duration::from_millis(20);
pub const FRAME_SIZE: usize = count_samples(FRAME_DURATION);

/// Cuts a clip into frames and releases them in real time.
#[derive(Default)]
pub struct Player(Option<Playback>);

struct Playback {
    remaining_samples: Bytes,
    /// Empty for a clip that plays once.
    repeated_clip: AudioClip,
    timestamp: u32,
    next_frame_at: Instant,
}

impl Player {
    pub fn play_clip(&mut self, clip: &AudioClip) {
        self.start_playback(clip, AudioClip::default());
    }

    pub fn repeat_clip(&mut self, clip: &AudioClip) {
        self.start_playback(clip, clip.clone());
    }

    fn start_playback(&mut self, clip: &AudioClip, repeated_clip: AudioClip) {
        self.0 = Some(Playback {
            remaining_samples: clip.as_ulaw().clone(),
            repeated_clip,
            timestamp: rand::random(),
            next_frame_at: Instant::now(),
        });
    }

    pub fn stop_playback(&mut self) {
        self.0 = None;
    }

    /// True while frames remain.
    pub fn is_playing(&self) -> bool {
        self.0
            .as_ref()
            .is_some_and(|playback| !playback.remaining_samples.is_empty())
    }

    /// Returns `None` once, at the end of the clip, and never resolves while idle. Cancel safe.
    pub async fn wait_for_frame(&mut self) -> Option<AudioFrame> {
        let Some(playback) = &mut self.0 else {
            return std::future::pending().await;
        };
        sleep_until(playback.next_frame_at).await;
        let frame = playback.take_frame();
        if frame.is_none() {
            self.stop_playback();
        }
        frame
    }
}

impl Playback {
    fn take_frame(&mut self) -> Option<AudioFrame> {
        let sample_count = self.remaining_samples.len().min(FRAME_SIZE);
        if sample_count == 0 {
            return None;
        }
        let mut payload = self.remaining_samples.split_to(sample_count).to_vec();
        payload.resize(FRAME_SIZE, SILENT_SAMPLE);
        if self.remaining_samples.is_empty() {
            self.remaining_samples = self.repeated_clip.as_ulaw().clone();
        }
        self.next_frame_at += FRAME_DURATION;
        self.timestamp = self.timestamp.wrapping_add(FRAME_SIZE as u32);
        Some(AudioFrame {
            timestamp: self.timestamp,
            payload: payload.into(),
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn last_frame_is_padded_with_silence() {
        let mut player = Player::default();
        player.play_clip(&AudioClip::from_ulaw(vec![1; 100]));

        let frame = player.wait_for_frame().await.unwrap();

        assert_eq!(
            frame.payload,
            [&[1; 100][..], &[SILENT_SAMPLE; 60]].concat()
        );
        assert_eq!(player.wait_for_frame().await, None);
    }

    #[tokio::test]
    async fn repeated_clip_starts_again() {
        let mut player = Player::default();
        player.repeat_clip(&AudioClip::from_ulaw(vec![1; FRAME_SIZE]));

        let first_frame = player.wait_for_frame().await.unwrap();
        let second_frame = player.wait_for_frame().await.unwrap();

        assert_eq!(second_frame.payload, first_frame.payload);
    }
}
