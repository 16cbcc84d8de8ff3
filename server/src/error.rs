//! The error type of every route and workflow.

use std::fmt;

use actix_web::{HttpResponse, ResponseError, http::StatusCode};
use diesel::result::{DatabaseErrorKind, Error as DieselError};
use serde::Serialize;
use utoipa::ToSchema;

/// Identifies a failure. The app maps each code to the text that its user sees.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    // General
    InvalidRequest,
    Unauthorized,
    NotFound,
    PayloadTooLarge,
    RateLimited,
    ServiceUnavailable,
    Internal,

    // Sign-in
    InvalidEmail,
    InvalidCode,
    CodeExpired,
    InvalidIdentityToken,

    // Line and subscription
    RegistrationRequired,
    NumberRequired,
    NumberUnavailable,
    NumberAlreadyActive,
    TrialAlreadyUsed,
    SubscriptionRequired,
    AccountSuspended,

    // Remote numbers
    InvalidNumber,
    MissingAreaCode,
    EmergencyNumber,
    DestinationNotAllowed,

    // Calls and greetings
    CallInProgress,
    CallNotRinging,
    CallEnded,
    InvalidAudio,
    GreetingTooLong,
    GreetingSilent,
    SpeechNotConfigured,

    // Contacts
    NumberAlreadySaved,
    ContactLimitReached,
    LabelLimitReached,
    LabelNameTaken,
    OptedOutByCustomer,
    SquareNotConnected,
    InvalidSquareGrant,

    // Texts
    MessageTooLong,
    DailyLimitReached,
    MessageNotDeletable,
    MessageNotRetryable,
    SavedReplyLimitReached,
    InvalidImage,
    ImageTooLarge,
    ImageDimensionsTooLarge,

    // Campaigns
    RegistrationNotApproved,
    LineInactive,
    NoRecipients,
    TooManyRecipients,
    InvalidSchedule,
    CampaignNotEditable,
}

impl ErrorCode {
    fn get_status(self) -> StatusCode {
        match self {
            // General
            Self::InvalidRequest => StatusCode::BAD_REQUEST,
            Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            Self::Internal => StatusCode::INTERNAL_SERVER_ERROR,

            // Sign-in
            Self::InvalidEmail
            | Self::InvalidCode
            | Self::CodeExpired
            | Self::InvalidIdentityToken => StatusCode::BAD_REQUEST,

            // Line and subscription
            Self::RegistrationRequired
            | Self::NumberRequired
            | Self::NumberUnavailable
            | Self::NumberAlreadyActive
            | Self::TrialAlreadyUsed => StatusCode::CONFLICT,
            Self::SubscriptionRequired => StatusCode::PAYMENT_REQUIRED,
            Self::AccountSuspended => StatusCode::FORBIDDEN,

            // Remote numbers
            Self::InvalidNumber
            | Self::MissingAreaCode
            | Self::EmergencyNumber
            | Self::DestinationNotAllowed => StatusCode::BAD_REQUEST,

            // Calls and greetings
            Self::CallInProgress
            | Self::CallNotRinging
            | Self::CallEnded
            | Self::SpeechNotConfigured => StatusCode::CONFLICT,
            Self::InvalidAudio | Self::GreetingTooLong | Self::GreetingSilent => {
                StatusCode::BAD_REQUEST
            }

            // Contacts
            Self::NumberAlreadySaved
            | Self::ContactLimitReached
            | Self::LabelLimitReached
            | Self::LabelNameTaken
            | Self::OptedOutByCustomer
            | Self::SquareNotConnected => StatusCode::CONFLICT,
            Self::InvalidSquareGrant => StatusCode::BAD_REQUEST,

            // Texts
            Self::MessageTooLong | Self::InvalidImage | Self::ImageDimensionsTooLarge => {
                StatusCode::BAD_REQUEST
            }
            Self::DailyLimitReached => StatusCode::TOO_MANY_REQUESTS,
            Self::MessageNotDeletable
            | Self::MessageNotRetryable
            | Self::SavedReplyLimitReached => StatusCode::CONFLICT,
            Self::ImageTooLarge => StatusCode::PAYLOAD_TOO_LARGE,

            // Campaigns
            Self::RegistrationNotApproved | Self::LineInactive => StatusCode::FORBIDDEN,
            Self::NoRecipients | Self::TooManyRecipients | Self::InvalidSchedule => {
                StatusCode::BAD_REQUEST
            }
            Self::CampaignNotEditable => StatusCode::CONFLICT,
        }
    }
}

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, Serialize, ToSchema)]
pub struct ApiError {
    pub code: ErrorCode,
    /// A technical description for developers, never shown to users.
    pub message: String,
    /// Logged, never sent to the client.
    #[serde(skip)]
    cause: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            cause: None,
        }
    }

    pub fn invalid_request(message: impl Into<String>) -> Self {
        Self::new(ErrorCode::InvalidRequest, message)
    }

    /// Also the answer for a record of another owner.
    pub fn not_found(resource_name: &str) -> Self {
        Self::new(
            ErrorCode::NotFound,
            format!("{resource_name} does not exist"),
        )
    }

    /// A dependency failed, and the same request may succeed later.
    pub fn service_unavailable(service_name: &str, cause: impl Into<anyhow::Error>) -> Self {
        Self {
            code: ErrorCode::ServiceUnavailable,
            message: format!("{service_name} is unavailable"),
            cause: Some(cause.into()),
        }
    }
}

/// For logs: unlike `message`, this includes the cause.
impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match &self.cause {
            Some(cause) => write!(formatter, "{}: {cause:#}", self.message),
            None => formatter.write_str(&self.message),
        }
    }
}

impl std::error::Error for ApiError {}

impl From<anyhow::Error> for ApiError {
    fn from(cause: anyhow::Error) -> Self {
        Self {
            code: ErrorCode::Internal,
            message: "internal server error".into(),
            cause: Some(cause),
        }
    }
}

impl From<DieselError> for ApiError {
    fn from(error: DieselError) -> Self {
        match error {
            DieselError::NotFound => Self::not_found("record"),
            _ if is_transient(&error) => Self::service_unavailable("database", error),
            _ => anyhow::Error::new(error).into(),
        }
    }
}

fn is_transient(error: &DieselError) -> bool {
    /// A deadlock, a server that stops or restarts, and an idle-transaction timeout.
    const SQLSTATE_PREFIXES: [&str; 3] = ["40P01", "57P", "25P03"];
    match error {
        DieselError::DatabaseError(
            DatabaseErrorKind::ClosedConnection | DatabaseErrorKind::UnableToSendCommand,
            _,
        ) => true,
        DieselError::DatabaseError(_, information) => information.sqlstate().is_some_and(|code| {
            SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| code.as_str().starts_with(prefix))
        }),
        _ => false,
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.get_status()
    }

    fn error_response(&self) -> HttpResponse {
        if self.cause.is_some() {
            tracing::error!("{self}");
        }
        HttpResponse::build(self.status_code()).json(self)
    }
}

#[cfg(test)]
mod tests {
    use anyhow::anyhow;
    use serde_json::json;

    use super::*;

    #[test]
    fn cause_is_logged_but_not_sent() {
        let error = ApiError::service_unavailable("storage", anyhow!("disk is full"));

        assert_eq!(error.to_string(), "storage is unavailable: disk is full");
        assert_eq!(
            json!(error),
            json!({ "code": "service_unavailable", "message": "storage is unavailable" })
        );
    }
}
