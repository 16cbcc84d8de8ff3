use std::time::Duration;

use super::{
    AudioClip,
    clip::{SILENT_SAMPLE, compute_duration, has_speech},
    count_samples,
    rtp::{FrameOrder, FrameTracker},
};
use crate::providers::voice::AudioFrame;

/// Collects frames up to a maximum duration. Lost frames become silence.
pub struct Recorder {
    samples: Vec<u8>,
    max_sample_count: usize,
    tracker: FrameTracker,
}

impl Recorder {
    pub fn new(max_duration: Duration) -> Self {
        Self {
            samples: Vec::new(),
            max_sample_count: count_samples(max_duration),
            tracker: FrameTracker::default(),
        }
    }

    pub fn append_frame(&mut self, frame: &AudioFrame) {
        let gap = match self.tracker.track_frame(frame) {
            FrameOrder::Late => return,
            FrameOrder::AfterGap(gap) => gap as usize,
            FrameOrder::NewSource => 0,
        };
        self.samples.resize(self.samples.len() + gap, SILENT_SAMPLE);
        self.samples.extend_from_slice(&frame.payload);
        self.samples.truncate(self.max_sample_count);
    }

    pub fn get_duration(&self) -> Duration {
        compute_duration(self.samples.len())
    }

    pub fn has_speech(&self) -> bool {
        has_speech(&self.samples)
    }

    pub fn is_full(&self) -> bool {
        self.samples.len() == self.max_sample_count
    }

    /// True when the speaker has said something and then nothing for `silence_duration`.
    pub fn has_speech_ended(&self, silence_duration: Duration) -> bool {
        let offset = self
            .samples
            .len()
            .saturating_sub(count_samples(silence_duration));
        let (earlier_samples, latest_samples) = self.samples.split_at(offset);
        !has_speech(latest_samples) && has_speech(earlier_samples)
    }

    pub fn to_clip(&self) -> AudioClip {
        AudioClip::from_ulaw(self.samples.clone())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const SECOND: Duration = Duration::from_secs(1);

    fn build_frame(timestamp: u32, samples: &[u8]) -> AudioFrame {
        AudioFrame {
            timestamp,
            payload: samples.to_vec().into(),
        }
    }

    #[test]
    fn lost_samples_become_silence() {
        let mut recorder = Recorder::new(SECOND);

        recorder.append_frame(&build_frame(10, &[1, 2]));
        recorder.append_frame(&build_frame(13, &[3]));

        assert_eq!(recorder.to_clip().as_ulaw()[..], [1, 2, SILENT_SAMPLE, 3]);
    }

    #[test]
    fn recording_stops_at_its_maximum_duration() {
        let mut recorder = Recorder::new(SECOND);

        recorder.append_frame(&build_frame(0, &[1; 9000]));

        assert!(recorder.is_full());
        assert_eq!(recorder.to_clip().get_duration(), SECOND);
    }

    #[test]
    fn silence_after_speech_ends_it() {
        let mut recorder = Recorder::new(5 * SECOND);
        let clip = AudioClip::generate_tone(&[400.0], SECOND)
            .append_clip(&AudioClip::generate_silence(SECOND));

        recorder.append_frame(&build_frame(0, clip.as_ulaw()));

        assert!(recorder.has_speech_ended(SECOND));
    }

    #[test]
    fn silence_before_speech_does_not_end_it() {
        let mut recorder = Recorder::new(5 * SECOND);

        recorder.append_frame(&build_frame(0, &[SILENT_SAMPLE; 16_000]));

        assert!(!recorder.has_speech_ended(SECOND));
    }
}
