use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    eligibility::{MAX_RECIPIENT_COUNT, SendBlocker, find_blocker},
    personalization::{find_first_name, personalize_body},
    quiet_hours::find_quiet_hours_end,
    recipients::{AudienceMember, ExclusionReason, load_audience},
    sender::{estimate_duration_seconds, needs_stop_notice},
};
use crate::{
    db::{
        Connection,
        ids::{LabelId, UserId},
    },
    error::ApiResult,
    state::AppState,
    subscriptions::find_line,
    threads::find_thread_id,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CampaignPreviewRequest {
    label_ids: Vec<LabelId>,
    #[serde(default)]
    body: String,
    /// The time for which `quietHoursEndAt` is computed. Default: now.
    scheduled_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CampaignPreview {
    recipient_count: usize,
    max_recipient_count: usize,
    opted_out_count: usize,
    blocked_count: usize,
    /// Recipients who have several of the labels.
    duplicate_count: usize,
    /// The first 1,000 recipients, by name.
    recipients: Vec<AudienceMember>,
    /// The first 1,000 contacts who are left out, by name.
    excluded: Vec<AudienceMember>,
    sample: CampaignSample,
    /// The length with the longest first name and the STOP notice. The maximum is 1,600.
    longest_body_length: usize,
    duration_sec: i64,
    /// Why a send would be refused.
    blocker: Option<SendBlocker>,
    /// Set when the start falls into quiet hours.
    quiet_hours_end_at: Option<Timestamp>,
}

/// The text that the first recipient would get.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CampaignSample {
    first_name: Option<String>,
    body: String,
}

pub async fn build_preview(
    state: &AppState,
    user_id: UserId,
    request: &CampaignPreviewRequest,
) -> ApiResult<CampaignPreview> {
    let (mut connection, now) = (state.get_connection().await?, state.now());
    let line = find_line(&mut connection, user_id, now).await?;
    let audience = load_audience(&mut connection, user_id, &request.label_ids).await?;
    let recipients = audience.recipients.as_slice();
    let sample = build_sample(&mut connection, user_id, recipients.first(), &request.body).await?;
    let count_excluded = |reason| {
        audience
            .excluded
            .iter()
            .filter(|member| member.exclusion_reason == Some(reason))
            .count()
    };
    let starts_at = request.scheduled_at.unwrap_or(now);
    Ok(CampaignPreview {
        recipient_count: recipients.len(),
        max_recipient_count: MAX_RECIPIENT_COUNT,
        opted_out_count: count_excluded(ExclusionReason::OptedOut),
        blocked_count: count_excluded(ExclusionReason::Blocked),
        duplicate_count: recipients
            .iter()
            .filter(|member| member.label_count > 1)
            .count(),
        sample,
        longest_body_length: audience.measure_longest_body(&request.body),
        duration_sec: estimate_duration_seconds(recipients.len() as i64),
        blocker: find_blocker(line.as_ref(), &audience, &request.body),
        quiet_hours_end_at: line.and_then(|line| find_quiet_hours_end(&line.timezone, starts_at)),
        recipients: audience
            .recipients
            .into_iter()
            .take(MAX_RECIPIENT_COUNT)
            .collect(),
        excluded: audience
            .excluded
            .into_iter()
            .take(MAX_RECIPIENT_COUNT)
            .collect(),
    })
}

async fn build_sample(
    connection: &mut Connection,
    user_id: UserId,
    recipient: Option<&AudienceMember>,
    template: &str,
) -> ApiResult<CampaignSample> {
    let Some(recipient) = recipient else {
        return Ok(CampaignSample {
            first_name: None,
            body: personalize_body(template, "", true),
        });
    };
    let remote_number = recipient.remote_number.clone().into();
    let needs_notice = match find_thread_id(connection, user_id, &remote_number).await? {
        Some(thread_id) => needs_stop_notice(connection, thread_id).await?,
        None => true,
    };
    Ok(CampaignSample {
        first_name: find_first_name(&recipient.name).map(str::to_owned),
        body: personalize_body(template, &recipient.name, needs_notice),
    })
}
