//! Whether a campaign may be sent. The preview shows the reason that the send enforces.

use diesel::sql_types::Text;
use serde::Serialize;
use utoipa::ToSchema;

use super::recipients::Audience;
use crate::{
    businesses::RegistrationStatus,
    error::{ApiError, ErrorCode},
    providers::messaging::MAX_BODY_LENGTH,
    subscriptions::Line,
};

pub const MAX_RECIPIENT_COUNT: usize = 1000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum SendBlocker {
    RegistrationNotApproved,
    /// Also during the grace period.
    SubscriptionRequired,
    /// The owner has no number, or the operator suspended the account.
    LineInactive,
    NoRecipients,
    TooManyRecipients,
    EmptyMessage,
    MessageTooLong,
}

impl SendBlocker {
    pub fn to_error(self, audience: &Audience) -> ApiError {
        let recipient_count = audience.recipients.len();
        let count_message = format!(
            "campaign has {recipient_count} recipients; it needs 1 to {MAX_RECIPIENT_COUNT}"
        );
        match self {
            Self::RegistrationNotApproved => ApiError::new(
                ErrorCode::RegistrationNotApproved,
                "registrationStatus is not approved",
            ),
            Self::SubscriptionRequired => ApiError::new(
                ErrorCode::SubscriptionRequired,
                "subscription state is neither trial nor active",
            ),
            Self::LineInactive => ApiError::new(
                ErrorCode::LineInactive,
                "line is suspended or has no number",
            ),
            Self::NoRecipients => ApiError::new(ErrorCode::NoRecipients, count_message),
            Self::TooManyRecipients => ApiError::new(ErrorCode::TooManyRecipients, count_message),
            Self::EmptyMessage => ApiError::invalid_request("body is empty"),
            Self::MessageTooLong => ApiError::new(
                ErrorCode::MessageTooLong,
                format!(
                    "body exceeds {MAX_BODY_LENGTH} characters with the longest first name and the STOP notice"
                ),
            ),
        }
    }
}

pub fn find_blocker(line: Option<&Line>, audience: &Audience, body: &str) -> Option<SendBlocker> {
    line.map_or(Some(SendBlocker::LineInactive), find_line_blocker)
        .or_else(|| find_content_blocker(audience, body))
}

pub fn find_line_blocker(line: &Line) -> Option<SendBlocker> {
    if line.is_suspended_by_operator {
        Some(SendBlocker::LineInactive)
    } else if !line.subscription_state.allows_campaigns() {
        Some(SendBlocker::SubscriptionRequired)
    } else if line.registration_status != RegistrationStatus::Approved {
        Some(SendBlocker::RegistrationNotApproved)
    } else {
        None
    }
}

pub fn find_content_blocker(audience: &Audience, body: &str) -> Option<SendBlocker> {
    if audience.recipients.is_empty() {
        Some(SendBlocker::NoRecipients)
    } else if audience.recipients.len() > MAX_RECIPIENT_COUNT {
        Some(SendBlocker::TooManyRecipients)
    } else if body.trim().is_empty() {
        Some(SendBlocker::EmptyMessage)
    } else if audience.measure_longest_body(body) > MAX_BODY_LENGTH {
        Some(SendBlocker::MessageTooLong)
    } else {
        None
    }
}
