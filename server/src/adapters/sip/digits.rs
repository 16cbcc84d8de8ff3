//! Keypad digits as RFC 4733 events.

use std::{collections::VecDeque, time::Duration};

pub(super) const PACKET_INTERVAL: Duration = Duration::from_millis(20);

/// A character's index is its event code.
const KEYPAD: &str = "0123456789*#";
const SAMPLES_PER_PACKET: u16 = 160;
/// A digit takes ten packet intervals: the tone until the fifth, whose packet marks the end and is
/// sent three times, then a pause.
const TONE_END_TICK: u16 = 5;
const LAST_PACKET_TICK: u16 = 7;
const LAST_TICK: u16 = 10;
const END_FLAG: u8 = 0x80;
/// In -dBm0.
const VOLUME: u8 = 10;

pub(super) struct DigitPacket {
    /// The start of the digit, in each of its packets.
    pub timestamp: u32,
    pub is_first: bool,
    pub payload: [u8; 4],
}

#[derive(Default)]
pub(super) struct DigitQueue {
    event_codes: VecDeque<u8>,
    tick: u16,
    start_timestamp: u32,
}

impl DigitQueue {
    pub(super) fn push_digits(&mut self, digits: &str) {
        let event_codes = digits.chars().filter_map(|digit| KEYPAD.find(digit));
        self.event_codes
            .extend(event_codes.map(|event_code| event_code as u8));
    }

    pub(super) fn is_empty(&self) -> bool {
        self.event_codes.is_empty()
    }

    /// Call it once per `PACKET_INTERVAL`. Returns `None` during a pause.
    pub(super) fn take_packet(&mut self, current_timestamp: u32) -> Option<DigitPacket> {
        let event_code = *self.event_codes.front()?;
        self.tick = self.tick % LAST_TICK + 1;
        if self.tick == 1 {
            self.start_timestamp = current_timestamp;
        } else if self.tick == LAST_TICK {
            self.event_codes.pop_front();
        }
        let flags = if self.tick >= TONE_END_TICK {
            END_FLAG | VOLUME
        } else {
            VOLUME
        };
        let duration = (self.tick.min(TONE_END_TICK) * SAMPLES_PER_PACKET).to_be_bytes();
        (self.tick <= LAST_PACKET_TICK).then_some(DigitPacket {
            timestamp: self.start_timestamp,
            is_first: self.tick == 1,
            payload: [event_code, flags, duration[0], duration[1]],
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn collect_packets(digits: &str) -> Vec<DigitPacket> {
        let mut queue = DigitQueue::default();
        queue.push_digits(digits);
        (0..100)
            .filter_map(|tick| queue.take_packet(tick * 160))
            .collect()
    }

    #[test]
    fn end_packet_is_sent_three_times() {
        let payloads: Vec<_> = collect_packets("#")
            .iter()
            .map(|packet| packet.payload)
            .collect();

        assert_eq!(
            payloads[3..],
            [
                [11, 10, 2, 128],
                [11, 138, 3, 32],
                [11, 138, 3, 32],
                [11, 138, 3, 32]
            ]
        );
    }

    #[test]
    fn repeated_digit_gets_its_own_timestamp() {
        let mut timestamps: Vec<_> = collect_packets("11")
            .iter()
            .map(|packet| packet.timestamp)
            .collect();
        timestamps.dedup();

        assert_eq!(timestamps, [0, 1600]);
    }
}
