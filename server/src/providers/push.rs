use async_trait::async_trait;
use diesel::sql_types::Text;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    db::ids::{CallId, CampaignId, ThreadId, VoicemailId},
    phone::RemoteAddress,
};

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum DevicePlatform {
    Ios,
    Android,
}

#[derive(Clone)]
pub struct PushDevice {
    pub platform: DevicePlatform,
    pub token: String,
    /// The PushKit token of an iPhone, for audible rings.
    pub voip_token: Option<String>,
}

/// What a notification is about. The app receives it as the notification's data.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum PushData {
    #[serde(rename_all = "camelCase")]
    IncomingCall {
        call_id: CallId,
        remote_number: RemoteAddress,
        caller_name: String,
        is_silent: bool,
        /// The end of the ring. The push is worthless after it.
        expires_at: Timestamp,
    },
    #[serde(rename_all = "camelCase")]
    MissedCall {
        call_id: CallId,
        remote_number: RemoteAddress,
    },
    #[serde(rename_all = "camelCase")]
    Message {
        thread_id: ThreadId,
        remote_number: RemoteAddress,
    },
    #[serde(rename_all = "camelCase")]
    Voicemail {
        voicemail_id: VoicemailId,
    },
    #[serde(rename_all = "camelCase")]
    Campaign {
        campaign_id: CampaignId,
    },
    Subscription,
}

#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PushNotification {
    pub title: String,
    pub body: String,
    /// The number on the app's icon. `None` leaves it unchanged.
    pub badge_count: Option<i64>,
    pub data: PushData,
}

#[derive(Debug, thiserror::Error)]
pub enum PushError {
    /// The platform no longer knows the device's token, so the device must be removed.
    #[error("push token is invalid")]
    InvalidToken,
    #[error(transparent)]
    Unavailable(#[from] anyhow::Error),
}

#[async_trait]
pub trait PushProvider: Send + Sync {
    async fn send_push(
        &self,
        device: &PushDevice,
        notification: &PushNotification,
    ) -> Result<(), PushError>;
}
