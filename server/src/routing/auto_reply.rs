//! Which auto-reply a caller may get. The limits that depend on earlier texts are in `messages`.

use serde::Serialize;
use utoipa::ToSchema;

use super::{Caller, RoutingRules};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum AutoReplyTrigger {
    OffHours,
    DoNotDisturb,
    MissedCall,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct AutoReply {
    pub trigger: AutoReplyTrigger,
    pub body: String,
}

/// Why a caller does not get the auto-reply that a rule asks for.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReplySuppression {
    Suspended,
    Blocked,
    OptedOut,
    /// Not a full number, or the line's own number.
    IneligibleNumber,
}

/// Returns the reply for a call that rang unanswered.
pub fn select_missed_call_reply(caller: &Caller, rules: &RoutingRules) -> Option<AutoReply> {
    if !rules.replies_to_missed_calls {
        return None;
    }
    select_reply(AutoReplyTrigger::MissedCall, caller, rules).ok()
}

pub(super) fn select_reply(
    trigger: AutoReplyTrigger,
    caller: &Caller,
    rules: &RoutingRules,
) -> Result<AutoReply, ReplySuppression> {
    if rules.is_suspended {
        return Err(ReplySuppression::Suspended);
    }
    if caller.is_blocked {
        return Err(ReplySuppression::Blocked);
    }
    if caller.is_opted_out {
        return Err(ReplySuppression::OptedOut);
    }
    if !caller.has_full_number || caller.is_own_line {
        return Err(ReplySuppression::IneligibleNumber);
    }
    let body = match trigger {
        AutoReplyTrigger::OffHours => &rules.reply_texts.off_hours,
        AutoReplyTrigger::DoNotDisturb => &rules.reply_texts.do_not_disturb,
        AutoReplyTrigger::MissedCall => &rules.reply_texts.missed_call,
    };
    Ok(AutoReply {
        trigger,
        body: body.clone(),
    })
}
