use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SubscriptionState {
    None,
    Trial,
    Active,
    Grace,
    Expired,
}

impl SubscriptionState {
    pub fn allows_calls_and_texts(self) -> bool {
        matches!(self, Self::Trial | Self::Active | Self::Grace)
    }

    pub fn allows_campaigns(self) -> bool {
        matches!(self, Self::Trial | Self::Active)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Subscription {
    pub state: SubscriptionState,
    /// Set from the start of the account's only trial on.
    pub trial_ends_at: Option<Timestamp>,
    /// When the next payment is due; in `grace`, when it was due. Absent after a cancellation.
    pub renews_at: Option<Timestamp>,
    /// When the line is or was suspended, if no further payment arrives.
    pub expires_at: Option<Timestamp>,
    /// When the number is or was released. Set only while `expired`.
    pub releases_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
pub struct BillingLink {
    pub url: String,
}
