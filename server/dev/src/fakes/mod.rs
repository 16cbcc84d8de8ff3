//! Stand-ins for every provider.

pub mod apple_grants;
pub mod clock;
pub mod faults;
pub mod identity;
pub mod mail;
pub mod messaging;
pub mod numbers;
pub mod push;
pub mod speech;
pub mod speech_clips;
pub mod square;
pub mod voice;

use std::sync::Arc;

use parking_lot::Mutex;
use shopbell::{db::Database, providers::Providers};

pub struct Fakes {
    pub faults: faults::SharedFaults,
    pub clock: Arc<clock::FakeClock>,
    pub issuer: identity::FakeIssuer,
    pub apple_grants: Mutex<apple_grants::FakeAppleGrants>,
    pub mail: Arc<mail::FakeMail>,
    pub messaging: Arc<messaging::FakeMessaging>,
    pub numbers: Arc<numbers::FakeNumbers>,
    pub push: Arc<push::FakePush>,
    pub voice: Arc<voice::FakeVoice>,
    pub square: Mutex<square::FakeSquare>,
}

impl Fakes {
    pub fn new(database: &Database) -> Self {
        let faults = faults::SharedFaults::default();
        let clock = Arc::<clock::FakeClock>::default();
        Self {
            issuer: identity::FakeIssuer::default(),
            apple_grants: Mutex::default(),
            mail: Arc::default(),
            messaging: Arc::new(messaging::FakeMessaging::new(
                database.clone(),
                faults.clone(),
                clock.clone(),
            )),
            push: Arc::default(),
            voice: Arc::new(voice::FakeVoice::new(faults.clone())),
            square: Mutex::default(),
            numbers: Arc::new(numbers::FakeNumbers::new(database.clone(), faults.clone())),
            clock,
            faults,
        }
    }

    pub fn to_providers(&self) -> Providers {
        Providers {
            clock: self.clock.clone(),
            mail: self.mail.clone(),
            messaging: self.messaging.clone(),
            numbers: self.numbers.clone(),
            push: self.push.clone(),
            speech: Some(Arc::new(speech::FakeSpeech(self.faults.clone()))),
            voice: self.voice.clone(),
        }
    }
}
