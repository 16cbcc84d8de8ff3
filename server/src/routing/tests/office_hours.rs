//! 2027-01-16 is a Saturday. In Los Angeles, the clocks skip from 02:00 to 03:00 on Sunday
//! 2027-03-14, and go back from 02:00 to 01:00 on Sunday 2027-11-07.

use super::*;

const SUNDAY: u8 = 0;
const SATURDAY: u8 = 6;

#[track_caller]
fn assert_next_change(hours: &OfficeHours, now: &str, expected_time: &str) {
    assert_eq!(
        hours.find_next_change(parse_time(now)),
        Some(parse_time(expected_time))
    );
}

#[test]
fn start_is_inclusive() {
    let hours = build_office_hours(&[(SATURDAY, "09:00", "14:00")]);

    assert!(!hours.is_open(parse_time("2027-01-16T08:59:59-08:00")));
    assert!(hours.is_open(parse_time("2027-01-16T09:00:00-08:00")));
}

#[test]
fn end_is_exclusive() {
    let hours = build_office_hours(&[(SATURDAY, "09:00", "14:00")]);

    assert!(hours.is_open(parse_time("2027-01-16T13:59:59-08:00")));
    assert!(!hours.is_open(parse_time("2027-01-16T14:00:00-08:00")));
}

#[test]
fn day_is_closed_between_its_intervals() {
    let hours = build_office_hours(&[(SATURDAY, "08:00", "13:00"), (SATURDAY, "17:00", "21:00")]);

    assert!(hours.is_open(parse_time("2027-01-16T12:00-08:00")));
    assert!(!hours.is_open(parse_time("2027-01-16T15:00-08:00")));
    assert!(hours.is_open(parse_time("2027-01-16T20:00-08:00")));
}

#[test]
fn overnight_interval_does_not_open_the_morning_of_its_own_day() {
    let hours = build_office_hours(&[(SATURDAY, "21:00", "02:00")]);

    assert!(!hours.is_open(parse_time("2027-01-16T01:00-08:00")));
}

#[test]
fn overnight_interval_runs_from_saturday_into_sunday() {
    let hours = build_office_hours(&[(SATURDAY, "21:00", "02:00")]);

    assert!(hours.is_open(parse_time("2027-01-17T00:30-08:00")));
    assert!(hours.is_open(parse_time("2027-01-17T01:59-08:00")));
    assert!(!hours.is_open(parse_time("2027-01-17T02:00-08:00")));
}

#[test]
fn equal_start_and_end_last_24_hours() {
    let hours = build_office_hours(&[(SATURDAY, "09:00", "09:00")]);

    assert_next_change(&hours, "2027-01-16T09:00-08:00", "2027-01-17T09:00-08:00");
}

#[test]
fn end_of_24_00_is_the_next_midnight() {
    let hours = build_office_hours(&[(SATURDAY, "18:00", "24:00")]);

    assert_next_change(&hours, "2027-01-16T19:00-08:00", "2027-01-17T00:00-08:00");
}

#[test]
fn weekday_is_that_of_the_business_zone() {
    let hours = build_office_hours(&[(SATURDAY, "17:00", "21:00")]);

    assert!(hours.is_open(parse_time("2027-01-17T02:00Z")));
    assert!(!hours.is_open(parse_time("2027-01-16T18:00Z")));
}

#[test]
fn no_interval_means_always_closed() {
    let hours = build_office_hours(&[]);

    assert!(!hours.is_open(parse_time(TUESDAY_NOON)));
    assert_eq!(hours.find_next_change(parse_time(TUESDAY_NOON)), None);
}

#[test]
fn seven_full_days_never_close() {
    let hours = build_office_hours(&[0, 1, 2, 3, 4, 5, 6].map(|day| (day, "00:00", "00:00")));

    assert!(hours.is_open(parse_time(TUESDAY_NOON)));
    assert_eq!(hours.find_next_change(parse_time(TUESDAY_NOON)), None);
}

#[test]
fn overlapping_intervals_close_at_the_later_end() {
    let hours = build_office_hours(&[(SATURDAY, "08:00", "13:00"), (SATURDAY, "12:00", "17:00")]);

    assert_next_change(&hours, "2027-01-16T09:00-08:00", "2027-01-16T17:00-08:00");
}

#[test]
fn next_opening_can_be_a_week_away() {
    let hours = build_office_hours(&[(SATURDAY, "09:00", "14:00")]);

    assert_next_change(&hours, "2027-01-16T14:00-08:00", "2027-01-23T09:00-08:00");
}

#[test]
fn opening_keeps_its_wall_clock_time_after_a_daylight_saving_change() {
    let hours = build_office_hours(&[(SUNDAY, "09:00", "14:00")]);

    assert_next_change(&hours, "2027-03-13T12:00-08:00", "2027-03-14T09:00-07:00");
}

#[test]
fn end_in_the_skipped_hour_closes_when_the_clocks_jump() {
    let hours = build_office_hours(&[(SATURDAY, "21:00", "02:30")]);

    assert_next_change(&hours, "2027-03-13T22:00-08:00", "2027-03-14T03:00-07:00");
}

#[test]
fn interval_inside_the_skipped_hour_opens_a_week_later() {
    let hours = build_office_hours(&[(SUNDAY, "02:00", "02:30")]);

    assert_next_change(&hours, "2027-03-07T12:00-08:00", "2027-03-21T02:00-07:00");
}

#[test]
fn end_in_the_repeated_hour_applies_both_times() {
    let hours = build_office_hours(&[(SATURDAY, "21:00", "01:30")]);

    assert_next_change(&hours, "2027-11-07T01:00-07:00", "2027-11-07T01:30-07:00");
    assert_next_change(&hours, "2027-11-07T01:30-07:00", "2027-11-07T01:00-08:00");
    assert_next_change(&hours, "2027-11-07T01:00-08:00", "2027-11-07T01:30-08:00");
}

#[test]
fn malformed_times_are_refused() {
    for text in ["", "9", "24:01", "25:00", "09:60", "09:00:00", "9 AM"] {
        assert!(text.parse::<TimeOfDay>().is_err(), "{text:?}");
    }
}
