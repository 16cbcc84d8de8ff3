use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    Caller, Decision, RoutingReason as Reason, RoutingRules,
    decision::{
        RoutingRule as Rule, Verdict, build_decision, check_do_not_disturb, check_office_hours,
    },
};

/// Every action stores the text.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MessageAction {
    /// Unread in the Inbox, with a push.
    Notify,
    /// Unread in the Inbox, without a push.
    StoreSilently,
    /// Outside the Inbox, without a badge or push.
    Hide,
}

pub fn route_message(
    sender: &Caller,
    rules: &RoutingRules,
    now: Timestamp,
) -> Decision<MessageAction> {
    let verdicts = [
        (
            Rule::Blocked,
            Verdict::decide_if(sender.is_blocked, Reason::Blocked),
        ),
        (Rule::DoNotDisturb, check_do_not_disturb(rules, now)),
        (Rule::OffHours, check_office_hours(sender, rules, now)),
        (
            Rule::Muted,
            Verdict::decide_if(sender.is_muted, Reason::Muted),
        ),
    ];
    build_decision(&verdicts, sender, rules, |reason| match reason {
        Reason::Blocked => MessageAction::Hide,
        Reason::Vip | Reason::Available => MessageAction::Notify,
        _ => MessageAction::StoreSilently,
    })
}
