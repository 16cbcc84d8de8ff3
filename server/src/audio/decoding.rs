//! Converts audio files to telephone audio.

use std::{io::Cursor, ops::RangeInclusive, time::Duration};

use bytes::Bytes;
use rubato::{Fft, FixedSync, Resampler, audioadapter_buffers::direct::InterleavedSlice};
use symphonia::core::{
    errors::Error as SymphoniaError,
    formats::{TrackType, probe::Hint},
    io::MediaSourceStream,
};

use super::{AudioClip, SAMPLE_RATE};

/// With `max_duration`, this bounds the memory that a file can take.
const SUPPORTED_SAMPLE_RATES: RangeInclusive<u32> = 8000..=48_000;
const RESAMPLER_CHUNK_SIZE: usize = 1024;
const FULL_SCALE: f32 = 32_768.0;

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum DecodeError {
    #[error("file is not WAV or AAC audio at 8 to 48 kHz")]
    Unsupported,
    #[error("audio is longer than {} s", .0.as_secs())]
    TooLong(Duration),
}

impl From<SymphoniaError> for DecodeError {
    fn from(_error: SymphoniaError) -> Self {
        Self::Unsupported
    }
}

/// Decodes WAV, or AAC in MPEG-4. CPU-bound: run it on a blocking pool.
pub fn decode_audio_file(file: Bytes, max_duration: Duration) -> Result<AudioClip, DecodeError> {
    // The demuxers panic on some malformed headers.
    let (samples, sample_rate) = std::panic::catch_unwind(|| decode_to_mono(file, max_duration))
        .unwrap_or(Err(DecodeError::Unsupported))?;
    let samples = resample_audio(samples, sample_rate).ok_or(DecodeError::Unsupported)?;
    let integer_samples = samples.iter().map(|sample| (sample * FULL_SCALE) as i16);
    Ok(AudioClip::from_samples(integer_samples))
}

fn decode_to_mono(file: Bytes, max_duration: Duration) -> Result<(Vec<f32>, u32), DecodeError> {
    let source = MediaSourceStream::new(Box::new(Cursor::new(file)), Default::default());
    let mut reader = symphonia::default::get_probe().probe(
        &Hint::new(),
        source,
        Default::default(),
        Default::default(),
    )?;
    let (track_id, parameters) = reader
        .default_track(TrackType::Audio)
        .and_then(|track| Some((track.id, track.codec_params.as_ref()?.audio()?)))
        .ok_or(DecodeError::Unsupported)?;
    let sample_rate = parameters
        .sample_rate
        .filter(|sample_rate| SUPPORTED_SAMPLE_RATES.contains(sample_rate))
        .ok_or(DecodeError::Unsupported)?;
    let mut decoder =
        symphonia::default::get_codecs().make_audio_decoder(parameters, &Default::default())?;

    let max_sample_count = (max_duration * sample_rate).as_secs() as usize;
    let (mut samples, mut interleaved_samples) = (Vec::new(), Vec::<f32>::new());
    while let Some(packet) = reader.next_packet().or_else(accept_end_of_file)? {
        if packet.track_id != track_id {
            continue;
        }
        let buffer = decoder.decode(&packet)?;
        let channel_count = buffer.spec().channels().count();
        buffer.copy_to_vec_interleaved(&mut interleaved_samples);
        samples.extend(
            interleaved_samples
                .chunks(channel_count)
                .map(|channels| channels.iter().sum::<f32>() / channel_count as f32),
        );
        if samples.len() > max_sample_count {
            return Err(DecodeError::TooLong(max_duration));
        }
    }
    Ok((samples, sample_rate))
}

/// A streamed WAV file, as speech servers write it, declares more data than it holds.
fn accept_end_of_file<Packet>(error: SymphoniaError) -> Result<Option<Packet>, SymphoniaError> {
    match error {
        SymphoniaError::IoError(_) => Ok(None),
        _ => Err(error),
    }
}

fn resample_audio(samples: Vec<f32>, sample_rate: u32) -> Option<Vec<f32>> {
    if sample_rate == SAMPLE_RATE {
        return Some(samples);
    }
    let mut resampler = Fft::<f32>::new(
        sample_rate as usize,
        SAMPLE_RATE as usize,
        RESAMPLER_CHUNK_SIZE,
        1,
        FixedSync::Both,
    )
    .ok()?;
    let input = InterleavedSlice::new(&samples, 1, samples.len()).ok()?;
    let output = resampler.process_all(&input, samples.len(), None).ok()?;
    Some(output.take_data())
}

#[cfg(test)]
mod tests {
    use audio_codec_algorithms::decode_ulaw;

    use super::*;

    const SECOND: Duration = Duration::from_secs(1);
    const MINUTE: Duration = Duration::from_secs(60);
    /// One second of 440 Hz in stereo at 44.1 kHz, the format in which phones record.
    const AAC_TONE: Bytes = Bytes::from_static(include_bytes!("../../tests/fixtures/tone.m4a"));

    #[test]
    fn encoded_wav_decodes_to_the_same_samples() {
        let clip = AudioClip::from_samples([8, -900, 20_000].into_iter());

        let decoded_clip = decode_audio_file(clip.encode_wav().unwrap(), MINUTE).unwrap();

        assert_eq!(decoded_clip.as_ulaw(), clip.as_ulaw());
    }

    #[test]
    fn stereo_aac_keeps_its_pitch() {
        let clip = decode_audio_file(AAC_TONE, MINUTE).unwrap();

        let half_second = &clip.as_ulaw()[2000..6000];
        let cycle_count = half_second
            .windows(2)
            .filter(|pair| decode_ulaw(pair[0]) < 0 && decode_ulaw(pair[1]) >= 0)
            .count();
        assert!((219..=221).contains(&cycle_count), "{cycle_count} cycles");
    }

    #[test]
    fn wav_shorter_than_its_header_declares_is_decoded() {
        let file = AudioClip::generate_tone(&[440.0], 3 * SECOND).encode_wav();

        let clip = decode_audio_file(file.unwrap().slice(..32_044), MINUTE).unwrap();

        assert_eq!(clip.get_rounded_seconds(), 2);
    }

    #[test]
    fn audio_above_the_maximum_duration_is_refused() {
        let file = AudioClip::generate_silence(2 * SECOND).encode_wav();

        let result = decode_audio_file(file.unwrap(), SECOND);

        assert_eq!(result.err(), Some(DecodeError::TooLong(SECOND)));
    }

    #[test]
    fn file_that_is_not_audio_is_refused() {
        let result = decode_audio_file(Bytes::from_static(b"<html></html>"), MINUTE);

        assert_eq!(result.err(), Some(DecodeError::Unsupported));
    }
}
