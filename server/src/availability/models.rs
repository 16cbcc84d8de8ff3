use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::routing::{
    CallAction, LineStatus, MessageAction, OffHoursAction, OfficeInterval, ReplySuppression,
    RoutingReason, RoutingStep, ScreeningMode,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Availability {
    /// False means always open. True without an interval means always closed.
    pub office_hours_enabled: bool,
    /// Sorted by day and start.
    pub weekly: Vec<OfficeInterval>,
    pub timezone: String,
    pub off_hours_action: OffHoursAction,
    pub off_hours_reply: String,
    /// False once `dndUntil` has passed.
    pub dnd_on: bool,
    #[schema(required)]
    pub dnd_until: Option<Timestamp>,
    pub dnd_reply: String,
    pub missed_call_reply_on: bool,
    pub missed_call_reply: String,
    pub screening: ScreeningMode,
    pub spam_block: bool,
    pub line_status: LineStatus,
}

/// An omitted field keeps its value. A blank reply restores the default text.
#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AvailabilityUpdate {
    pub office_hours_enabled: Option<bool>,
    pub weekly: Option<Vec<OfficeInterval>>,
    /// An IANA zone name.
    pub timezone: Option<String>,
    pub off_hours_action: Option<OffHoursAction>,
    pub off_hours_reply: Option<String>,
    pub dnd_on: Option<bool>,
    /// Requires `dndOn`, and is replaced whenever `dndOn` is given.
    pub dnd_until: Option<Timestamp>,
    pub dnd_reply: Option<String>,
    pub missed_call_reply_on: Option<bool>,
    pub missed_call_reply: Option<String>,
    pub screening: Option<ScreeningMode>,
    pub spam_block: Option<bool>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RoutingChannel {
    Call,
    Text,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoutingEvaluationRequest {
    pub channel: RoutingChannel,
    /// Read as a carrier's caller ID, so `anonymous` is a withheld number.
    pub remote_number: String,
    /// Default: now.
    pub timestamp: Option<Timestamp>,
    /// From 0 to 1, for a call. Default: 0.
    pub spam_score: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum RoutingAction {
    Call(CallAction),
    Text(MessageAction),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoutingEvaluation {
    pub action: RoutingAction,
    pub reason: RoutingReason,
    pub steps: Vec<RoutingStep>,
    /// The text that the number would get, unless an auto-reply rate limit applies.
    #[schema(required)]
    pub auto_reply: Option<String>,
    #[schema(required)]
    pub reply_suppression: Option<ReplySuppression>,
    /// The text that the caller would get if this call rang unanswered.
    #[schema(required)]
    pub missed_call_reply: Option<String>,
}
