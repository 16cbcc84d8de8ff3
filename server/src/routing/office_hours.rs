//! Weekly opening times. They follow the wall clock, also across daylight saving changes.

use std::collections::BTreeSet;

use jiff::{
    Timestamp, ToSpan,
    civil::{DateTime, Time, Weekday},
    tz::TimeZone,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::TimeOfDay;

/// Two weeks and today, because a daylight saving gap can skip an interval once.
const SEARCH_DAY_COUNT: usize = 15;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
pub struct OfficeInterval {
    /// The day on which the interval starts. 0 is Sunday.
    #[schema(maximum = 6)]
    pub day: u8,
    /// Inclusive.
    #[schema(value_type = String, example = "08:00")]
    pub start: TimeOfDay,
    /// Exclusive. An end at or before the start falls on the next day.
    #[schema(value_type = String, example = "18:00")]
    pub end: TimeOfDay,
}

impl OfficeInterval {
    fn contains(&self, local_time: DateTime) -> bool {
        let (start, end) = (self.start.0, self.end.0);
        let (weekday, time) = (local_time.weekday(), local_time.time());
        if start < end {
            self.starts_on(weekday) && start <= time && time < end
        } else {
            (self.starts_on(weekday) && start <= time)
                || (self.starts_on(weekday.previous()) && time < end)
        }
    }

    fn starts_on(&self, weekday: Weekday) -> bool {
        weekday == Weekday::Sunday.wrapping_add(self.day)
    }
}

/// Always closed without an interval. Intervals may overlap.
#[derive(Clone, Debug)]
pub struct OfficeHours {
    pub intervals: Vec<OfficeInterval>,
    pub timezone: TimeZone,
}

impl OfficeHours {
    pub fn is_open(&self, now: Timestamp) -> bool {
        let local_time = self.timezone.to_datetime(now);
        self.intervals
            .iter()
            .any(|interval| interval.contains(local_time))
    }

    /// Returns the next closing while open and the next opening while closed, if there is one.
    pub fn find_next_change(&self, now: Timestamp) -> Option<Timestamp> {
        let is_open_now = self.is_open(now);
        self.list_boundaries(now)
            .into_iter()
            .find(|&boundary| boundary > now && self.is_open(boundary) != is_open_now)
    }

    /// Lists every instant, from today on, at which `is_open` can change.
    fn list_boundaries(&self, now: Timestamp) -> BTreeSet<Timestamp> {
        let times: BTreeSet<Time> = self
            .intervals
            .iter()
            .flat_map(|interval| [interval.start.0, interval.end.0])
            .collect();
        let today = self.timezone.to_datetime(now).date();

        let mut boundaries = BTreeSet::new();
        for date in today.series(1.day()).take(SEARCH_DAY_COUNT) {
            for &time in &times {
                // A wall-clock time occurs twice when the clocks go back.
                let occurrences = self.timezone.to_ambiguous_timestamp(date.to_datetime(time));
                boundaries.extend(occurrences.earlier());
                boundaries.extend(occurrences.later());
            }
        }
        // An offset transition makes the wall clock jump, possibly into or out of an interval.
        let next_transition = self.timezone.following(now).next();
        boundaries.extend(next_transition.map(|transition| transition.timestamp()));
        boundaries
    }
}
