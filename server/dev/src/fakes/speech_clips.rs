//! Synthesized speech with its transcripts, for simulated callers and the demo business.

use serde::Serialize;
use shopbell::audio::{AudioClip, prompts::decode_bundled_file};

#[derive(Clone, Copy, Serialize)]
pub struct SpeechClip {
    pub transcript: &'static str,
    #[serde(skip)]
    pub file: &'static [u8],
}

impl SpeechClip {
    pub fn decode_audio(&self) -> AudioClip {
        decode_bundled_file(self.file)
    }
}

pub const CALLER_CLIPS: [SpeechClip; 9] = [
    CALL_BACK, DANA_NAME, DANA, TOM, JAMES, MARIA, BEN, MARCUS, SUPPLIER,
];

pub const CALL_BACK: SpeechClip = SpeechClip {
    transcript: "Hi, please call me back. Thanks.",
    file: include_bytes!("../../assets/speech/call-back.wav"),
};

pub const DANA_NAME: SpeechClip = SpeechClip {
    transcript: "Dana from Bayview Dental",
    file: include_bytes!("../../assets/speech/dana-name.wav"),
};

pub const DANA: SpeechClip = SpeechClip {
    transcript: "This is Dana at Bayview Dental. One of our sinks is draining slowly and we’d like someone to look at it this week. We’re open until five.",
    file: include_bytes!("../../assets/speech/dana.wav"),
};

pub const TOM: SpeechClip = SpeechClip {
    transcript: "Hi Sam, it’s Tom Becker on Alder Street. Our water heater started knocking last night and now it’s only giving us lukewarm water. No leak that I can see. Could you come by Wednesday or Thursday morning? Call me back at (415) 555-0125. Thanks.",
    file: include_bytes!("../../assets/speech/tom.wav"),
};

pub const JAMES: SpeechClip = SpeechClip {
    transcript: "Hey Sam, we talked it over and want to go ahead with the repipe. Is Monday OK?",
    file: include_bytes!("../../assets/speech/james.wav"),
};

pub const MARIA: SpeechClip = SpeechClip {
    transcript: "Hi Sam, it’s Maria. There’s a puddle under the kitchen sink. Call me when you can.",
    file: include_bytes!("../../assets/speech/maria.wav"),
};

pub const BEN: SpeechClip = SpeechClip {
    transcript: "Hi Sam, Ben Carter here. The upstairs toilet keeps running. Do you have time tomorrow?",
    file: include_bytes!("../../assets/speech/ben.wav"),
};

pub const MARCUS: SpeechClip = SpeechClip {
    transcript: "Sam, it’s Marcus. There’s no hot water in the café kitchen and we open at seven tomorrow.",
    file: include_bytes!("../../assets/speech/marcus.wav"),
};

pub const SUPPLIER: SpeechClip = SpeechClip {
    transcript: "This is Mission Supply. The parts that you ordered have arrived.",
    file: include_bytes!("../../assets/speech/supplier.wav"),
};

pub const GREETING: SpeechClip = SpeechClip {
    transcript: "You’ve reached Sam at Harbor Plumbing. Leave your name, your address and what’s wrong, and I’ll call you right back.",
    file: include_bytes!("../../assets/speech/greeting.wav"),
};
