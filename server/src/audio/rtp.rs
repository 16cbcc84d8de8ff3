//! Continuity of frames whose source can lose packets, reorder them or be replaced.

use std::time::{Duration, Instant};

use super::count_samples;
use crate::providers::voice::AudioFrame;

pub const PCMU_PAYLOAD_TYPE: u8 = 0;

/// A timestamp outside these distances from the expected one belongs to a new source.
const MAX_GAP: u32 = count_samples(Duration::from_secs(5)) as u32;
const MAX_DELAY: u32 = count_samples(Duration::from_secs(1)) as u32;

pub(super) enum FrameOrder {
    /// Follows the previous frame after this many lost samples.
    AfterGap(u32),
    /// A duplicate, or overtaken by a later frame.
    Late,
    NewSource,
}

#[derive(Default)]
pub(super) struct FrameTracker {
    expected_timestamp: Option<u32>,
}

impl FrameTracker {
    pub(super) fn track_frame(&mut self, frame: &AudioFrame) -> FrameOrder {
        let distance = self
            .expected_timestamp
            .map(|expected_timestamp| frame.timestamp.wrapping_sub(expected_timestamp));
        let order = match distance {
            Some(gap) if gap <= MAX_GAP => FrameOrder::AfterGap(gap),
            Some(gap) if gap.wrapping_neg() <= MAX_DELAY => return FrameOrder::Late,
            _ => FrameOrder::NewSource,
        };
        self.expected_timestamp = Some(frame.timestamp.wrapping_add(frame.payload.len() as u32));
        order
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct RtpPosition {
    /// Does not wrap. A packet carries its low 16 bits.
    pub sequence_number: u64,
    pub timestamp: u32,
    /// The RTP marker bit.
    pub is_first: bool,
}

/// Numbers one leg's outgoing packets as a single stream, across prompts and relayed audio.
/// A receiver discards a stream whose numbers jump backward.
#[derive(Default)]
pub struct RtpSequencer {
    tracker: FrameTracker,
    sequence_number: u64,
    next_timestamp: u32,
    last_sent_at: Option<Instant>,
}

impl RtpSequencer {
    /// Returns `None` for a late frame, which must be dropped.
    pub fn position_frame(&mut self, frame: &AudioFrame, now: Instant) -> Option<RtpPosition> {
        let sample_count = frame.payload.len() as u32;
        match self.tracker.track_frame(frame) {
            FrameOrder::Late => None,
            FrameOrder::AfterGap(gap) => Some(self.advance_position(Some(gap), sample_count, now)),
            FrameOrder::NewSource => Some(self.advance_position(None, sample_count, now)),
        }
    }

    /// Without `gap`, the time since the previous packet is the gap.
    fn advance_position(
        &mut self,
        gap: Option<u32>,
        sample_count: u32,
        now: Instant,
    ) -> RtpPosition {
        let idle_duration = now - self.last_sent_at.replace(now).unwrap_or(now);
        let idle_gap = (count_samples(idle_duration) as u32).saturating_sub(sample_count);
        let timestamp = self.next_timestamp.wrapping_add(gap.unwrap_or(idle_gap));
        self.next_timestamp = timestamp.wrapping_add(sample_count);
        self.sequence_number += 1;
        RtpPosition {
            sequence_number: self.sequence_number,
            timestamp,
            is_first: gap.is_none(),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Returns the outgoing timestamps for (source timestamp, arrival in milliseconds) pairs.
    fn compute_timestamps(arrivals: &[(u32, u64)]) -> Vec<u32> {
        let (mut sequencer, start) = (RtpSequencer::default(), Instant::now());
        let positions = arrivals.iter().filter_map(|&(timestamp, milliseconds)| {
            let payload = vec![0; 160].into();
            let now = start + Duration::from_millis(milliseconds);
            sequencer.position_frame(&AudioFrame { timestamp, payload }, now)
        });
        positions.map(|position| position.timestamp).collect()
    }

    #[test]
    fn lost_frame_leaves_its_gap() {
        assert_eq!(compute_timestamps(&[(1000, 0), (1320, 40)]), [0, 320]);
    }

    #[test]
    fn late_frame_is_dropped() {
        let timestamps = compute_timestamps(&[(1160, 0), (1000, 1), (1320, 20)]);

        assert_eq!(timestamps, [0, 160]);
    }

    #[test]
    fn new_source_continues_after_the_elapsed_time() {
        assert_eq!(compute_timestamps(&[(900_000, 0), (5, 1000)]), [0, 8000]);
    }

    #[test]
    fn source_timestamp_can_wrap() {
        assert_eq!(
            compute_timestamps(&[(u32::MAX - 159, 0), (0, 20)]),
            [0, 160]
        );
    }
}
