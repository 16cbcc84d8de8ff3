use jiff::{Timestamp, civil::Time, tz::TimeZone};

const QUIET_HOURS_START: Time = Time::constant(20, 0, 0, 0);
const QUIET_HOURS_END: Time = Time::constant(9, 0, 0, 0);

/// Returns the end of the quiet hours that contain `time`, or `None` during the day.
pub fn find_quiet_hours_end(timezone: &TimeZone, time: Timestamp) -> Option<Timestamp> {
    let local_time = timezone.to_datetime(time);
    let end_date = if local_time.time() >= QUIET_HOURS_START {
        local_time.date().tomorrow().ok()?
    } else if local_time.time() < QUIET_HOURS_END {
        local_time.date()
    } else {
        return None;
    };
    timezone
        .to_timestamp(end_date.to_datetime(QUIET_HOURS_END))
        .ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_end(time: &str) -> Option<Timestamp> {
        find_quiet_hours_end(
            &TimeZone::get("America/Los_Angeles").unwrap(),
            time.parse().unwrap(),
        )
    }

    #[test]
    fn day_runs_from_nine_until_just_before_twenty() {
        assert_eq!(find_end("2027-03-09T09:00:00-08:00"), None);
        assert_eq!(find_end("2027-03-09T19:59:59-08:00"), None);
    }

    #[test]
    fn evening_waits_for_the_next_morning() {
        assert_eq!(
            find_end("2027-03-09T20:00:00-08:00"),
            Some("2027-03-10T09:00:00-08:00".parse().unwrap())
        );
    }

    #[test]
    fn early_morning_waits_for_the_same_morning() {
        assert_eq!(
            find_end("2027-03-09T08:59:59-08:00"),
            Some("2027-03-09T09:00:00-08:00".parse().unwrap())
        );
    }

    #[test]
    fn night_of_a_daylight_saving_change_ends_at_local_nine() {
        assert_eq!(
            find_end("2027-03-13T22:00:00-08:00"),
            Some("2027-03-14T09:00:00-07:00".parse().unwrap())
        );
    }
}
