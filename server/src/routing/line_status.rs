//! How the line treats an ordinary caller now, and until when.

use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::RoutingRules;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LineState {
    Suspended,
    DoNotDisturb,
    Closed,
    Open,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LineStatus {
    pub state: LineState,
    /// When `state` ends by itself.
    #[schema(required)]
    pub changes_at: Option<Timestamp>,
    /// When the current office hours end, whatever the state. Null outside them.
    #[schema(required)]
    pub closes_at: Option<Timestamp>,
    /// The server's time, against which a phone measures the other times.
    pub evaluated_at: Timestamp,
}

pub fn get_line_status(rules: &RoutingRules, now: Timestamp) -> LineStatus {
    let office_hours = rules.office_hours.as_ref();
    let is_open = office_hours.is_none_or(|hours| hours.is_open(now));
    let hours_change_at = office_hours.and_then(|hours| hours.find_next_change(now));

    let (state, changes_at) = if rules.is_suspended {
        (LineState::Suspended, None)
    } else if rules.do_not_disturb.is_active(now) {
        let ends_at = rules.do_not_disturb.get_pending_end(now);
        (LineState::DoNotDisturb, ends_at)
    } else if is_open {
        (LineState::Open, hours_change_at)
    } else {
        (LineState::Closed, hours_change_at)
    };
    LineStatus {
        state,
        changes_at,
        closes_at: hours_change_at.filter(|_| is_open),
        evaluated_at: now,
    }
}
