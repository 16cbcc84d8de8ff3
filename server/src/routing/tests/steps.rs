use super::*;
use crate::routing::decision::{RoutingRule, StepResult};

fn list_steps<Action>(decision: &Decision<Action>) -> Vec<(RoutingRule, StepResult)> {
    decision
        .steps
        .iter()
        .map(|step| (step.rule, step.result))
        .collect()
}

#[test]
fn call_steps_list_every_rule_in_order() {
    let rules = build_weekday_rules();

    let decision = route_call_at(SUNDAY_NOON, &VIP_CALLER, &rules);

    assert_eq!(
        list_steps(&decision),
        [
            (RoutingRule::Blocked, StepResult::NoMatch),
            (RoutingRule::Spam, StepResult::NoMatch),
            (RoutingRule::Suspended, StepResult::NoMatch),
            (RoutingRule::DoNotDisturb, StepResult::Disabled),
            (RoutingRule::OffHours, StepResult::Decides),
            (RoutingRule::UnknownCaller, StepResult::NotReached),
            (RoutingRule::Muted, StepResult::NotReached),
            (RoutingRule::Default, StepResult::NotReached)
        ]
    );
}

#[test]
fn text_steps_end_at_the_default_rule_when_none_matches() {
    let rules = build_weekday_rules();

    let decision = route_message_at(TUESDAY_NOON, &SAVED_CALLER, &rules);

    assert_eq!(
        list_steps(&decision),
        [
            (RoutingRule::Blocked, StepResult::NoMatch),
            (RoutingRule::DoNotDisturb, StepResult::Disabled),
            (RoutingRule::OffHours, StepResult::NoMatch),
            (RoutingRule::Muted, StepResult::NoMatch),
            (RoutingRule::Default, StepResult::Decides)
        ]
    );
}

#[test]
fn off_hours_ring_is_an_exempt_step() {
    let rules = build_off_hours_rules(OffHoursAction::Ring);

    let decision = route_call_at(SUNDAY_NOON, &SAVED_CALLER, &rules);

    assert!(list_steps(&decision).contains(&(RoutingRule::OffHours, StepResult::Exempt)));
}

#[test]
fn not_spam_is_an_exempt_step() {
    let caller = Caller {
        is_marked_not_spam: true,
        ..UNKNOWN_CALLER
    };
    let rules = build_weekday_rules();

    let decision = route_call(&caller, 1.0, &rules, parse_time(TUESDAY_NOON));

    assert!(list_steps(&decision).contains(&(RoutingRule::Spam, StepResult::Exempt)));
}
