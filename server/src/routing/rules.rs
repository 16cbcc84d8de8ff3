//! The inputs of a routing decision.

use diesel::sql_types::Text;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::OfficeHours;

/// The remote party of a call or text.
#[derive(Clone, Copy, Debug)]
pub struct Caller {
    pub is_saved_contact: bool,
    pub is_vip: bool,
    pub is_muted: bool,
    pub is_blocked: bool,
    pub is_marked_not_spam: bool,
    pub is_opted_out: bool,
    /// False for a short code, a sender name and a withheld number.
    pub has_full_number: bool,
    pub is_own_line: bool,
}

#[derive(Clone, Debug)]
pub struct RoutingRules {
    pub is_suspended: bool,
    pub blocks_spam: bool,
    pub do_not_disturb: DoNotDisturb,
    /// `None` means always open.
    pub office_hours: Option<OfficeHours>,
    pub off_hours_action: OffHoursAction,
    pub screening: ScreeningMode,
    pub replies_to_missed_calls: bool,
    pub reply_texts: AutoReplyTexts,
}

#[derive(Clone, Debug)]
pub struct AutoReplyTexts {
    pub off_hours: String,
    pub do_not_disturb: String,
    pub missed_call: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum DoNotDisturb {
    Off,
    Indefinite,
    Until(Timestamp),
}

impl DoNotDisturb {
    pub fn is_active(self, now: Timestamp) -> bool {
        self == Self::Indefinite || self.get_pending_end(now).is_some()
    }

    /// Returns the end time while it lies in the future.
    pub fn get_pending_end(self, now: Timestamp) -> Option<Timestamp> {
        match self {
            Self::Until(ends_at) if now < ends_at => Some(ends_at),
            _ => None,
        }
    }
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum OffHoursAction {
    /// Diverts nothing: the later rules apply, as in office hours.
    Ring,
    Voicemail,
    /// Voicemail and the off-hours reply.
    AutoReply,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ScreeningMode {
    Off,
    AskName,
    Voicemail,
}
