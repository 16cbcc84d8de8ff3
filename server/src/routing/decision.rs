//! Applies an ordered list of rules: the first that matches decides.

use diesel::sql_types::Text;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    AutoReply, AutoReplyTrigger, Caller, OffHoursAction, ReplySuppression, RoutingRules,
    auto_reply::select_reply,
};

#[derive(Clone, Debug)]
pub struct Decision<Action> {
    pub action: Action,
    pub reason: RoutingReason,
    /// To send now, subject to the auto-reply rate limits.
    pub auto_reply: Option<AutoReply>,
    pub reply_suppression: Option<ReplySuppression>,
    /// Every rule of the channel, in order.
    pub steps: Vec<RoutingStep>,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum RoutingReason {
    Blocked,
    Spam,
    Suspended,
    DoNotDisturb,
    OffHours,
    /// A VIP got through outside office hours.
    Vip,
    UnknownCaller,
    Muted,
    /// No rule matched.
    Available,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
pub struct RoutingStep {
    pub rule: RoutingRule,
    pub result: StepResult,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RoutingRule {
    Blocked,
    Spam,
    Suspended,
    DoNotDisturb,
    OffHours,
    UnknownCaller,
    Muted,
    Default,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StepResult {
    /// The owner has turned the rule off.
    Disabled,
    NoMatch,
    /// The rule's condition holds, but an exception lets the caller continue.
    Exempt,
    Decides,
    NotReached,
}

/// What one rule says about a call or text, regardless of the other rules.
#[derive(Clone, Copy)]
pub(super) enum Verdict {
    Continue(StepResult),
    Decide(RoutingReason),
}

impl Verdict {
    pub fn decide_if(is_match: bool, reason: RoutingReason) -> Self {
        if is_match {
            Self::Decide(reason)
        } else {
            Self::Continue(StepResult::NoMatch)
        }
    }
}

pub(super) fn check_do_not_disturb(rules: &RoutingRules, now: Timestamp) -> Verdict {
    if rules.do_not_disturb.is_active(now) {
        Verdict::Decide(RoutingReason::DoNotDisturb)
    } else {
        Verdict::Continue(StepResult::Disabled)
    }
}

pub(super) fn check_office_hours(caller: &Caller, rules: &RoutingRules, now: Timestamp) -> Verdict {
    let Some(office_hours) = &rules.office_hours else {
        return Verdict::Continue(StepResult::Disabled);
    };
    // A muted VIP continues to the mute rule, which silences the alert.
    let is_muted_vip = caller.is_vip && caller.is_muted;
    if office_hours.is_open(now) {
        Verdict::Continue(StepResult::NoMatch)
    } else if rules.off_hours_action == OffHoursAction::Ring || is_muted_vip {
        Verdict::Continue(StepResult::Exempt)
    } else if caller.is_vip {
        Verdict::Decide(RoutingReason::Vip)
    } else {
        Verdict::Decide(RoutingReason::OffHours)
    }
}

/// Takes the first deciding verdict, or the default rule, and records a step for every rule.
pub(super) fn build_decision<Action>(
    verdicts: &[(RoutingRule, Verdict)],
    caller: &Caller,
    rules: &RoutingRules,
    select_action: impl FnOnce(RoutingReason) -> Action,
) -> Decision<Action> {
    let default_verdict = (
        RoutingRule::Default,
        Verdict::Decide(RoutingReason::Available),
    );
    let mut deciding_reason = None;
    let mut steps = Vec::new();
    for &(rule, verdict) in verdicts.iter().chain([&default_verdict]) {
        let result = match verdict {
            _ if deciding_reason.is_some() => StepResult::NotReached,
            Verdict::Continue(result) => result,
            Verdict::Decide(reason) => {
                deciding_reason = Some(reason);
                StepResult::Decides
            }
        };
        steps.push(RoutingStep { rule, result });
    }

    let reason = deciding_reason.unwrap_or(RoutingReason::Available);
    let reply =
        get_reply_trigger(reason, rules).map(|trigger| select_reply(trigger, caller, rules));
    Decision {
        action: select_action(reason),
        reason,
        auto_reply: reply.clone().and_then(Result::ok),
        reply_suppression: reply.and_then(Result::err),
        steps,
    }
}

fn get_reply_trigger(reason: RoutingReason, rules: &RoutingRules) -> Option<AutoReplyTrigger> {
    match (reason, rules.off_hours_action) {
        (RoutingReason::DoNotDisturb, _) => Some(AutoReplyTrigger::DoNotDisturb),
        (RoutingReason::OffHours, OffHoursAction::AutoReply) => Some(AutoReplyTrigger::OffHours),
        _ => None,
    }
}
