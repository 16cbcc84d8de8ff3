use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{error::ApiResult, text::parse_required_line};

/// Under a minute at a normal speaking rate.
const MAX_TEXT_LENGTH: usize = 600;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum GreetingKind {
    Default,
    Recorded,
    Typed,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Greeting {
    pub kind: GreetingKind,
    #[schema(required)]
    pub text: Option<String>,
    pub audio_url: String,
    pub duration_sec: i32,
    #[schema(required)]
    pub updated_at: Option<Timestamp>,
    /// False on a server without a speech service.
    pub is_text_available: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GreetingPreview {
    pub audio_url: String,
    pub duration_sec: i32,
}

#[derive(Deserialize, ToSchema)]
pub struct GreetingText {
    /// At most 600 characters.
    text: String,
}

impl GreetingText {
    pub fn parse_text(&self) -> ApiResult<String> {
        parse_required_line("text", &self.text, MAX_TEXT_LENGTH)
    }
}
