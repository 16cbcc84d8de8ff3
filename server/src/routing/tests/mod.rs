mod auto_replies;
mod calls;
mod line_status;
mod messages;
mod office_hours;
mod steps;

use jiff::{Timestamp, tz::TimeZone};

use super::*;

const TUESDAY_NOON: &str = "2027-01-12T12:00-08:00";
const TUESDAY_CLOSING_TIME: &str = "2027-01-12T18:00-08:00";
const SUNDAY_NOON: &str = "2027-01-17T12:00-08:00";

const UNKNOWN_CALLER: Caller = Caller {
    is_saved_contact: false,
    is_vip: false,
    is_muted: false,
    is_blocked: false,
    is_marked_not_spam: false,
    is_opted_out: false,
    has_full_number: true,
    is_own_line: false,
};
const SAVED_CALLER: Caller = Caller {
    is_saved_contact: true,
    ..UNKNOWN_CALLER
};
const VIP_CALLER: Caller = Caller {
    is_vip: true,
    ..SAVED_CALLER
};
const MUTED_CALLER: Caller = Caller {
    is_muted: true,
    ..SAVED_CALLER
};
const MUTED_VIP_CALLER: Caller = Caller {
    is_muted: true,
    ..VIP_CALLER
};
const BLOCKED_CALLER: Caller = Caller {
    is_blocked: true,
    ..SAVED_CALLER
};

fn parse_time(time: &str) -> Timestamp {
    time.parse().unwrap()
}

fn build_office_hours(intervals: &[(u8, &str, &str)]) -> OfficeHours {
    let intervals = intervals.iter().map(|&(day, start, end)| OfficeInterval {
        day,
        start: start.parse().unwrap(),
        end: end.parse().unwrap(),
    });
    OfficeHours {
        intervals: intervals.collect(),
        timezone: TimeZone::get("America/Los_Angeles").unwrap(),
    }
}

/// Open from Monday to Friday, 08:00 to 18:00, with the auto-reply at other times.
fn build_weekday_rules() -> RoutingRules {
    let weekdays = [1, 2, 3, 4, 5].map(|day| (day, "08:00", "18:00"));
    RoutingRules {
        is_suspended: false,
        blocks_spam: true,
        do_not_disturb: DoNotDisturb::Off,
        office_hours: Some(build_office_hours(&weekdays)),
        off_hours_action: OffHoursAction::AutoReply,
        screening: ScreeningMode::Off,
        replies_to_missed_calls: false,
        reply_texts: AutoReplyTexts {
            off_hours: "We are closed.".into(),
            do_not_disturb: "I am busy.".into(),
            missed_call: "Sorry I missed you.".into(),
        },
    }
}

fn build_dnd_rules(do_not_disturb: DoNotDisturb) -> RoutingRules {
    RoutingRules {
        do_not_disturb,
        ..build_weekday_rules()
    }
}

fn build_off_hours_rules(off_hours_action: OffHoursAction) -> RoutingRules {
    RoutingRules {
        off_hours_action,
        ..build_weekday_rules()
    }
}

fn build_screening_rules(screening: ScreeningMode) -> RoutingRules {
    RoutingRules {
        screening,
        ..build_weekday_rules()
    }
}

fn build_suspended_dnd_rules() -> RoutingRules {
    RoutingRules {
        is_suspended: true,
        ..build_dnd_rules(DoNotDisturb::Indefinite)
    }
}

/// Routes a call whose spam score is 0.
fn route_call_at(time: &str, caller: &Caller, rules: &RoutingRules) -> Decision<CallAction> {
    route_call(caller, 0.0, rules, parse_time(time))
}

fn route_message_at(time: &str, sender: &Caller, rules: &RoutingRules) -> Decision<MessageAction> {
    route_message(sender, rules, parse_time(time))
}

fn get_reply_body<Action>(decision: &Decision<Action>) -> Option<&str> {
    decision
        .auto_reply
        .as_ref()
        .map(|reply| reply.body.as_str())
}
