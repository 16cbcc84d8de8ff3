use diesel::{
    dsl::{self, array, auto_type},
    prelude::*,
    sql_types::{self, Text},
};
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::eligibility::SendBlocker;
use crate::{
    db::{
        ids::{CampaignId, LabelId, UserId},
        schema::{campaign_labels, campaigns},
    },
    messages::attachments::{Attachment, AttachmentId},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum CampaignState {
    Draft,
    Scheduled,
    Sending,
    Done,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum WaitReason {
    QuietHours,
    DailyLimit,
    CarrierRateLimit,
    CarrierUnavailable,
    RegistrationNotApproved,
    SubscriptionRequired,
    LineInactive,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Campaign {
    pub id: CampaignId,
    /// May be empty.
    pub name: String,
    pub label_ids: Vec<LabelId>,
    pub body: String,
    pub attachment: Option<Attachment>,
    /// The `url` of `attachment`.
    pub media_url: Option<String>,
    pub state: CampaignState,
    pub scheduled_at: Option<Timestamp>,
    /// Absent for a draft. While `scheduled`, the count at the time of scheduling.
    pub recipient_count: Option<i32>,
    pub counts: CampaignCounts,
    /// Recipients who have answered.
    pub reply_count: i64,
    /// Recipients who opted out or were blocked between the start and their turn.
    pub skipped_count: i32,
    /// Recipients whose text the carrier has not answered for yet.
    pub remaining_count: i64,
    /// The time that `remainingCount` texts take, without any waiting.
    pub remaining_duration_sec: i64,
    /// Why the campaign became a draft again at its scheduled time.
    pub start_failure: Option<SendBlocker>,
    /// Why a `sending` campaign is paused. It resumes by itself.
    pub wait_reason: Option<WaitReason>,
    /// The end of the wait, for quiet hours and the daily limit.
    pub resumes_at: Option<Timestamp>,
    /// The time of the latest edit, scheduling or start.
    pub updated_at: Timestamp,
    pub started_at: Option<Timestamp>,
    pub finished_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema, Queryable)]
#[serde(rename_all = "camelCase")]
pub struct CampaignCounts {
    /// Texts that the carrier accepted, whatever happened to them afterwards.
    pub sent: i64,
    pub delivered: i64,
    pub failed: i64,
    /// Recipients who opted out while this was the latest campaign that they had received.
    pub opted_out: i64,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = campaigns)]
pub struct CampaignRow {
    pub id: CampaignId,
    pub user_id: UserId,
    pub name: String,
    #[diesel(select_expression = array(query_label_ids()))]
    #[diesel(select_expression_type = dsl::array<sql_types::Uuid, query_label_ids>)]
    pub label_ids: Vec<LabelId>,
    pub body: String,
    pub attachment_id: Option<AttachmentId>,
    pub state: CampaignState,
    pub scheduled_at: Option<Timestamp>,
    pub ignores_quiet_hours: bool,
    pub recipient_count: Option<i32>,
    pub skipped_count: i32,
    pub start_failure: Option<SendBlocker>,
    pub wait_reason: Option<WaitReason>,
    pub resumes_at: Option<Timestamp>,
    pub updated_at: Timestamp,
    pub started_at: Option<Timestamp>,
    pub finished_at: Option<Timestamp>,
}

#[auto_type]
fn query_label_ids() -> _ {
    campaign_labels::table
        .filter(campaign_labels::campaign_id.eq(campaigns::id))
        .order(campaign_labels::label_id)
        .select(campaign_labels::label_id)
}

/// A draft may be incomplete.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CampaignRequest {
    /// At most 60 characters.
    pub name: String,
    pub label_ids: Vec<LabelId>,
    /// `{first_name}` is replaced per recipient.
    pub body: String,
    pub attachment_id: Option<AttachmentId>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = CampaignSendRequest)]
pub struct SendRequest {
    /// Default: now.
    pub scheduled_at: Option<Timestamp>,
    #[serde(default)]
    pub ignore_quiet_hours: bool,
}
