use jiff::{SignedDuration, Timestamp};
use parking_lot::Mutex;
use shopbell::providers::clock::Clock;

#[derive(Default)]
enum Mode {
    #[default]
    System,
    Offset(SignedDuration),
    Frozen(Timestamp),
}

#[derive(Default)]
pub struct FakeClock(Mutex<Mode>);

impl FakeClock {
    pub fn run_from(&self, time: Timestamp) {
        *self.0.lock() = Mode::Offset(Timestamp::now().duration_until(time));
    }

    pub fn freeze_at(&self, time: Timestamp) {
        *self.0.lock() = Mode::Frozen(time);
    }

    pub fn get_frozen_time(&self) -> Option<Timestamp> {
        match *self.0.lock() {
            Mode::Frozen(time) => Some(time),
            Mode::System | Mode::Offset(_) => None,
        }
    }

    pub fn reset(&self) {
        *self.0.lock() = Mode::System;
    }
}

impl Clock for FakeClock {
    fn read_time(&self) -> Timestamp {
        match *self.0.lock() {
            Mode::System => Timestamp::now(),
            Mode::Offset(offset) => Timestamp::now() + offset,
            Mode::Frozen(time) => time,
        }
    }
}
