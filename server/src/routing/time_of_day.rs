use std::str::FromStr;

use jiff::civil::Time;
use serde::{Deserialize, Serialize};

const FORMAT: &str = "%H:%M";
const END_OF_DAY: &str = "24:00";

/// A wall-clock minute, written `HH:mm`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
#[serde(try_from = "String", into = "String")]
pub struct TimeOfDay(pub(super) Time);

#[derive(Debug, thiserror::Error)]
#[error("time must have the form HH:mm, from 00:00 to 24:00")]
pub struct TimeOfDayError;

impl TimeOfDay {
    /// Panics unless `hour` is from 0 to 23.
    pub const fn from_hour(hour: i8) -> Self {
        Self(Time::constant(hour, 0, 0, 0))
    }
}

impl FromStr for TimeOfDay {
    type Err = TimeOfDayError;

    fn from_str(text: &str) -> Result<Self, TimeOfDayError> {
        if text == END_OF_DAY {
            return Ok(Self(Time::midnight()));
        }
        Time::strptime(FORMAT, text)
            .map(Self)
            .map_err(|_| TimeOfDayError)
    }
}

impl TryFrom<String> for TimeOfDay {
    type Error = TimeOfDayError;

    fn try_from(text: String) -> Result<Self, TimeOfDayError> {
        text.parse()
    }
}

impl From<TimeOfDay> for String {
    fn from(time: TimeOfDay) -> Self {
        time.0.strftime(FORMAT).to_string()
    }
}
