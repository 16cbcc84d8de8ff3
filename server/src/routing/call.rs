use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    Caller, Decision, RoutingReason as Reason, RoutingRules, ScreeningMode,
    decision::{
        RoutingRule as Rule, StepResult, Verdict, build_decision, check_do_not_disturb,
        check_office_hours,
    },
};

const MIN_BLOCKED_SPAM_SCORE: f64 = 0.8;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CallAction {
    Ring,
    RingSilently,
    /// Ask for the caller's name, then ring.
    Screen,
    Voicemail,
    Reject,
}

impl CallAction {
    pub fn can_ring(self) -> bool {
        matches!(self, Self::Ring | Self::RingSilently | Self::Screen)
    }
}

/// `spam_score` is the carrier's estimate, from 0 to 1.
pub fn route_call(
    caller: &Caller,
    spam_score: f64,
    rules: &RoutingRules,
    now: Timestamp,
) -> Decision<CallAction> {
    let verdicts = [
        (
            Rule::Blocked,
            Verdict::decide_if(caller.is_blocked, Reason::Blocked),
        ),
        (Rule::Spam, check_spam(caller, spam_score, rules)),
        (
            Rule::Suspended,
            Verdict::decide_if(rules.is_suspended, Reason::Suspended),
        ),
        (Rule::DoNotDisturb, check_do_not_disturb(rules, now)),
        (Rule::OffHours, check_office_hours(caller, rules, now)),
        (Rule::UnknownCaller, check_screening(caller, rules)),
        (
            Rule::Muted,
            Verdict::decide_if(caller.is_muted, Reason::Muted),
        ),
    ];
    build_decision(&verdicts, caller, rules, |reason| match reason {
        Reason::Blocked | Reason::Spam => CallAction::Reject,
        Reason::UnknownCaller if rules.screening == ScreeningMode::AskName => CallAction::Screen,
        Reason::Suspended | Reason::DoNotDisturb | Reason::OffHours | Reason::UnknownCaller => {
            CallAction::Voicemail
        }
        Reason::Muted => CallAction::RingSilently,
        Reason::Vip | Reason::Available => CallAction::Ring,
    })
}

fn check_spam(caller: &Caller, spam_score: f64, rules: &RoutingRules) -> Verdict {
    let is_likely_spam = spam_score >= MIN_BLOCKED_SPAM_SCORE;
    if !rules.blocks_spam {
        Verdict::Continue(StepResult::Disabled)
    } else if is_likely_spam && caller.is_marked_not_spam {
        Verdict::Continue(StepResult::Exempt)
    } else {
        Verdict::decide_if(is_likely_spam, Reason::Spam)
    }
}

fn check_screening(caller: &Caller, rules: &RoutingRules) -> Verdict {
    if rules.screening == ScreeningMode::Off {
        Verdict::Continue(StepResult::Disabled)
    } else {
        Verdict::decide_if(!caller.is_saved_contact, Reason::UnknownCaller)
    }
}
