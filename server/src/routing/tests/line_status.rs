use super::*;
use crate::routing::line_status::LineState;

#[test]
fn open_line_changes_at_closing_time() {
    let rules = build_weekday_rules();

    let status = get_line_status(&rules, parse_time(TUESDAY_NOON));

    assert_eq!(status.state, LineState::Open);
    assert_eq!(status.changes_at, Some(parse_time(TUESDAY_CLOSING_TIME)));
}

#[test]
fn closed_line_changes_at_the_next_opening() {
    let rules = build_weekday_rules();

    let status = get_line_status(&rules, parse_time(SUNDAY_NOON));

    assert_eq!(status.state, LineState::Closed);
    assert_eq!(
        status.changes_at,
        Some(parse_time("2027-01-18T08:00-08:00"))
    );
    assert_eq!(status.closes_at, None);
}

#[test]
fn line_without_office_hours_stays_open() {
    let rules = RoutingRules {
        office_hours: None,
        ..build_weekday_rules()
    };

    let status = get_line_status(&rules, parse_time(SUNDAY_NOON));

    assert_eq!(status.state, LineState::Open);
    assert_eq!(status.changes_at, None);
}

#[test]
fn dnd_changes_at_its_end_time() {
    let rules = build_dnd_rules(DoNotDisturb::Until(parse_time(SUNDAY_NOON)));

    let status = get_line_status(&rules, parse_time(TUESDAY_NOON));

    assert_eq!(status.state, LineState::DoNotDisturb);
    assert_eq!(status.changes_at, Some(parse_time(SUNDAY_NOON)));
}

#[test]
fn closing_time_is_reported_during_dnd() {
    let rules = build_dnd_rules(DoNotDisturb::Indefinite);

    let status = get_line_status(&rules, parse_time(TUESDAY_NOON));

    assert_eq!(status.closes_at, Some(parse_time(TUESDAY_CLOSING_TIME)));
}

#[test]
fn suspension_precedes_dnd() {
    let rules = build_suspended_dnd_rules();

    let status = get_line_status(&rules, parse_time(TUESDAY_NOON));

    assert_eq!(status.state, LineState::Suspended);
}
