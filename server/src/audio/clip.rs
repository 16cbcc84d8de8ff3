use std::{f32::consts::TAU, io::Cursor, time::Duration};

use audio_codec_algorithms::{decode_ulaw, encode_ulaw};
use bytes::Bytes;

pub const SAMPLE_RATE: u32 = 8000;
/// The µ-law code of amplitude zero.
pub(super) const SILENT_SAMPLE: u8 = 0xff;

const PEAK_COUNT: usize = 64;
const MAX_PEAK: f32 = 100.0;
const TONE_AMPLITUDE: f32 = 4000.0;
/// About -4 dBFS, the level of the bundled prompts.
const NORMAL_PEAK_AMPLITUDE: f32 = 20_000.0;
/// More gain would turn a room's noise into hiss.
const MAX_GAIN: f32 = 8.0;
/// About -40 dBFS: above line noise, below quiet speech.
const SPEECH_LEVEL: f32 = 330.0;
const SPEECH_WINDOW: Duration = Duration::from_millis(20);
/// A click is shorter than this.
const MIN_SPEECH_WINDOW_COUNT: usize = 5;

pub const fn count_samples(duration: Duration) -> usize {
    (duration.as_millis() * SAMPLE_RATE as u128 / 1000) as usize
}

pub(super) fn compute_duration(sample_count: usize) -> Duration {
    Duration::from_secs(sample_count as u64) / SAMPLE_RATE
}

/// Mono µ-law samples at 8 kHz. Cheap to clone.
#[derive(Clone, Default, PartialEq, Eq)]
pub struct AudioClip(Bytes);

impl AudioClip {
    pub fn from_ulaw(samples: impl Into<Bytes>) -> Self {
        Self(samples.into())
    }

    pub fn from_samples(samples: impl Iterator<Item = i16>) -> Self {
        Self(samples.map(encode_ulaw).collect())
    }

    /// Mixes one sine wave per frequency, in hertz.
    pub fn generate_tone(frequencies: &[f32], duration: Duration) -> Self {
        Self::from_samples((0..count_samples(duration)).map(|index| {
            let seconds = index as f32 / SAMPLE_RATE as f32;
            let waves = frequencies
                .iter()
                .map(|frequency| (TAU * frequency * seconds).sin());
            (waves.sum::<f32>() * TONE_AMPLITUDE) as i16
        }))
    }

    pub fn generate_silence(duration: Duration) -> Self {
        Self::from_ulaw(vec![SILENT_SAMPLE; count_samples(duration)])
    }

    pub fn append_clip(&self, next_clip: &Self) -> Self {
        Self::from_ulaw([&self.0[..], &next_clip.0].concat())
    }

    /// Amplifies a quiet clip toward the normal level, and leaves a loud one as it is.
    pub fn normalize_level(&self) -> Self {
        let samples = self.0.iter().map(|sample| f32::from(decode_ulaw(*sample)));
        let peak_amplitude = samples.clone().map(f32::abs).fold(1.0, f32::max);
        let gain = (NORMAL_PEAK_AMPLITUDE / peak_amplitude).clamp(1.0, MAX_GAIN);
        Self::from_samples(samples.map(|sample| (sample * gain) as i16))
    }

    pub fn as_ulaw(&self) -> &Bytes {
        &self.0
    }

    pub fn get_duration(&self) -> Duration {
        compute_duration(self.0.len())
    }

    pub fn get_rounded_seconds(&self) -> i32 {
        self.get_duration().as_secs_f32().round() as i32
    }

    pub fn has_speech(&self) -> bool {
        has_speech(&self.0)
    }

    /// Returns 64 levels for drawing a waveform. The loudest is 100, unless the clip is silent.
    pub fn compute_peaks(&self) -> Vec<u8> {
        let get_offset = |index: usize| index * self.0.len() / PEAK_COUNT;
        let levels: Vec<f32> = (0..PEAK_COUNT)
            .map(|index| measure_level(&self.0[get_offset(index)..get_offset(index + 1)]))
            .collect();
        let max_level = levels.iter().copied().fold(SPEECH_LEVEL, f32::max);
        levels
            .iter()
            .map(|level| (level / max_level * MAX_PEAK).round() as u8)
            .collect()
    }

    /// Encodes as 16-bit PCM, which every phone and browser plays.
    pub fn encode_wav(&self) -> anyhow::Result<Bytes> {
        let format = hound::WavSpec {
            channels: 1,
            sample_rate: SAMPLE_RATE,
            bits_per_sample: 16,
            sample_format: hound::SampleFormat::Int,
        };
        let mut file = Cursor::new(Vec::new());
        let mut writer = hound::WavWriter::new(&mut file, format)?;
        let mut sample_writer = writer.get_i16_writer(self.0.len().try_into()?);
        for sample in &self.0 {
            sample_writer.write_sample(decode_ulaw(*sample));
        }
        sample_writer.flush()?;
        writer.finalize()?;
        Ok(file.into_inner().into())
    }
}

pub(super) fn has_speech(samples: &[u8]) -> bool {
    samples
        .chunks(count_samples(SPEECH_WINDOW))
        .filter(|window| measure_level(window) >= SPEECH_LEVEL)
        .nth(MIN_SPEECH_WINDOW_COUNT - 1)
        .is_some()
}

/// Returns the root mean square of the decoded samples.
fn measure_level(samples: &[u8]) -> f32 {
    let squares = samples
        .iter()
        .map(|sample| f32::from(decode_ulaw(*sample)).powi(2));
    (squares.sum::<f32>() / samples.len().max(1) as f32).sqrt()
}

#[cfg(test)]
mod tests {
    use super::*;

    const SECOND: Duration = Duration::from_secs(1);

    #[test]
    fn peaks_follow_the_loudness() {
        let clip = AudioClip::generate_tone(&[400.0], SECOND)
            .append_clip(&AudioClip::generate_silence(SECOND));

        assert_eq!(clip.compute_peaks(), [[100; 32], [0; 32]].concat());
    }

    #[test]
    fn empty_clip_has_flat_peaks() {
        assert_eq!(AudioClip::default().compute_peaks(), [0; 64]);
    }

    #[test]
    fn normalization_makes_faint_speech_audible() {
        let faint_speech = AudioClip::from_samples([200, -200].into_iter().cycle().take(8000));

        assert!(faint_speech.normalize_level().has_speech());
    }

    #[test]
    fn normalization_leaves_a_loud_clip_unchanged() {
        let clip = AudioClip::from_samples([30_000, -900].into_iter());

        assert_eq!(clip.normalize_level().as_ulaw(), clip.as_ulaw());
    }

    #[test]
    fn line_noise_is_not_speech() {
        let noise = AudioClip::from_samples([120, -120].into_iter().cycle().take(8000));

        assert!(!noise.has_speech());
    }

    #[test]
    fn click_is_not_speech() {
        let click = AudioClip::generate_tone(&[400.0], Duration::from_millis(40));

        assert!(!click.has_speech());
    }

    #[test]
    fn one_syllable_is_speech() {
        let syllable = AudioClip::generate_tone(&[400.0], Duration::from_millis(150));

        assert!(syllable.has_speech());
    }
}
