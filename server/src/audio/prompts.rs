//! What the server itself plays into a call.

use std::{sync::LazyLock, time::Duration};

use bytes::Bytes;

use super::{AudioClip, decode_audio_file};

const MAX_BUNDLED_DURATION: Duration = Duration::from_secs(60);

/// "Sorry, we can't take your call right now. Please leave a message after the tone."
pub static DEFAULT_GREETING: LazyLock<AudioClip> = LazyLock::new(|| {
    decode_bundled_file(include_bytes!("../../assets/prompts/default-greeting.wav"))
});

/// "Please say your name after the tone, and we will try to connect you."
pub static ASK_NAME: LazyLock<AudioClip> =
    LazyLock::new(|| decode_bundled_file(include_bytes!("../../assets/prompts/ask-name.wav")));

/// "Sorry, we didn't hear a name. Goodbye."
pub static NO_NAME: LazyLock<AudioClip> =
    LazyLock::new(|| decode_bundled_file(include_bytes!("../../assets/prompts/no-name.wav")));

pub static BEEP: LazyLock<AudioClip> =
    LazyLock::new(|| AudioClip::generate_tone(&[1000.0], Duration::from_millis(300)));

/// One cycle of the North American ringback tone.
pub static RINGBACK: LazyLock<AudioClip> = LazyLock::new(|| {
    AudioClip::generate_tone(&[440.0, 480.0], Duration::from_secs(2))
        .append_clip(&AudioClip::generate_silence(Duration::from_secs(4)))
});

/// One cycle of the North American busy tone.
pub static BUSY: LazyLock<AudioClip> = LazyLock::new(|| {
    AudioClip::generate_tone(&[480.0, 620.0], Duration::from_millis(500))
        .append_clip(&AudioClip::generate_silence(Duration::from_millis(500)))
});

pub fn decode_bundled_file(file: &'static [u8]) -> AudioClip {
    decode_audio_file(Bytes::from_static(file), MAX_BUNDLED_DURATION)
        .expect("bundled audio is a valid WAV file")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn bundled_prompts_hold_speech() {
        for prompt in [&DEFAULT_GREETING, &ASK_NAME, &NO_NAME] {
            assert!(prompt.has_speech());
        }
    }
}
