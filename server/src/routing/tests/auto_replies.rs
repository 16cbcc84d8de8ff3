use super::*;

fn build_missed_call_rules() -> RoutingRules {
    RoutingRules {
        replies_to_missed_calls: true,
        ..build_weekday_rules()
    }
}

#[test]
fn opted_out_number_gets_no_reply() {
    let sender = Caller {
        is_opted_out: true,
        ..SAVED_CALLER
    };
    let rules = build_weekday_rules();

    let decision = route_message_at(SUNDAY_NOON, &sender, &rules);

    assert_eq!(decision.auto_reply, None);
    assert_eq!(decision.reply_suppression, Some(ReplySuppression::OptedOut));
}

#[test]
fn address_that_is_not_a_full_number_gets_no_reply() {
    let sender = Caller {
        has_full_number: false,
        ..UNKNOWN_CALLER
    };
    let rules = build_weekday_rules();

    let decision = route_message_at(SUNDAY_NOON, &sender, &rules);

    assert_eq!(decision.auto_reply, None);
    assert_eq!(
        decision.reply_suppression,
        Some(ReplySuppression::IneligibleNumber)
    );
}

#[test]
fn line_does_not_reply_to_itself() {
    let sender = Caller {
        is_own_line: true,
        ..UNKNOWN_CALLER
    };
    let rules = build_weekday_rules();

    let decision = route_message_at(SUNDAY_NOON, &sender, &rules);

    assert_eq!(decision.auto_reply, None);
}

#[test]
fn suspended_line_sends_no_reply() {
    let rules = build_suspended_dnd_rules();

    let decision = route_message_at(TUESDAY_NOON, &SAVED_CALLER, &rules);

    assert_eq!(decision.auto_reply, None);
    assert_eq!(
        decision.reply_suppression,
        Some(ReplySuppression::Suspended)
    );
}

#[test]
fn enabled_missed_call_reply_has_its_own_text() {
    let reply = select_missed_call_reply(&SAVED_CALLER, &build_missed_call_rules()).unwrap();

    assert_eq!(reply.trigger, AutoReplyTrigger::MissedCall);
    assert_eq!(reply.body, "Sorry I missed you.");
}

#[test]
fn disabled_missed_call_reply_is_not_selected() {
    let reply = select_missed_call_reply(&SAVED_CALLER, &build_weekday_rules());

    assert_eq!(reply, None);
}

#[test]
fn blocked_number_gets_no_missed_call_reply() {
    let reply = select_missed_call_reply(&BLOCKED_CALLER, &build_missed_call_rules());

    assert_eq!(reply, None);
}
