//! Sending a campaign now or at a scheduled time.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};

use super::{
    CampaignState, SendRequest,
    eligibility::{SendBlocker, find_blocker},
    models::CampaignRow,
    pushes::notify_start_failure,
    queries::{build_state_error, lock_campaign},
    recipients::{Audience, load_audience},
    sender::start_sending,
};
use crate::{
    db::{
        Connection,
        ids::{CampaignId, UserId},
        schema::campaigns,
    },
    error::{ApiError, ApiResult, ErrorCode},
    jobs::{Job, NewJob},
    state::AppState,
    subscriptions::find_line,
};

/// Allows for the time that the confirmation takes, and for a phone's slow clock.
const MAX_SCHEDULE_LAG: SignedDuration = SignedDuration::from_mins(5);
const MAX_SCHEDULE_LEAD: SignedDuration = SignedDuration::from_hours(366 * 24);

/// Starts or schedules a campaign. One that has started is left unchanged.
pub async fn send_campaign(
    state: &AppState,
    user_id: UserId,
    campaign_id: CampaignId,
    request: &SendRequest,
) -> ApiResult<()> {
    let (mut transaction, now) = (state.begin_transaction().await?, state.now());
    let campaign = lock_campaign(&mut transaction, user_id, campaign_id).await?;
    match campaign.state {
        CampaignState::Draft | CampaignState::Scheduled => {}
        CampaignState::Sending | CampaignState::Done => return Ok(()),
        CampaignState::Cancelled => return Err(build_state_error(&campaign)),
    }
    let (audience, blocker) = evaluate_campaign(&mut transaction, &campaign, now).await?;
    if let Some(blocker) = blocker {
        return Err(blocker.to_error(&audience));
    }
    if let Some(scheduled_at) = request.scheduled_at {
        check_schedule(scheduled_at, now)?;
    }
    diesel::update(campaigns::table.find(campaign_id))
        .set((
            campaigns::state.eq(CampaignState::Scheduled),
            campaigns::scheduled_at.eq(request.scheduled_at),
            campaigns::ignores_quiet_hours.eq(request.ignore_quiet_hours),
            campaigns::recipient_count.eq(audience.recipients.len() as i32),
            campaigns::start_failure.eq(None::<SendBlocker>),
            campaigns::updated_at.eq(now),
        ))
        .execute(&mut transaction)
        .await?;
    match request.scheduled_at {
        Some(scheduled_at) => {
            let job = NewJob::new(
                user_id,
                &StartScheduledCampaign {
                    user_id,
                    campaign_id,
                },
            );
            transaction
                .enqueue_job(job.with_run_at(scheduled_at))
                .await?;
        }
        None => start_sending(&mut transaction, &campaign, &audience, now).await?,
    }
    transaction.commit().await
}

fn check_schedule(scheduled_at: Timestamp, now: Timestamp) -> ApiResult<()> {
    if (now - MAX_SCHEDULE_LAG..=now + MAX_SCHEDULE_LEAD).contains(&scheduled_at) {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::InvalidSchedule,
        format!("scheduledAt {scheduled_at} is in the past or more than a year ahead"),
    ))
}

async fn evaluate_campaign(
    connection: &mut Connection,
    campaign: &CampaignRow,
    now: Timestamp,
) -> ApiResult<(Audience, Option<SendBlocker>)> {
    let line = find_line(connection, campaign.user_id, now).await?;
    let audience = load_audience(connection, campaign.user_id, &campaign.label_ids).await?;
    let blocker = find_blocker(line.as_ref(), &audience, &campaign.body);
    Ok((audience, blocker))
}

/// Does nothing when the campaign has been sent, cancelled, deleted or moved to a later time.
#[derive(Serialize, Deserialize)]
pub struct StartScheduledCampaign {
    user_id: UserId,
    campaign_id: CampaignId,
}

impl Job for StartScheduledCampaign {
    const KIND: &'static str = "start_scheduled_campaign";
    /// About a day of retries.
    const MAX_ATTEMPT_COUNT: i32 = 300;

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let (mut transaction, now) = (state.begin_transaction().await?, state.now());
        let due_campaign = lock_campaign(&mut transaction, self.user_id, self.campaign_id)
            .await
            .optional()?
            .filter(|campaign| {
                campaign.state == CampaignState::Scheduled && campaign.scheduled_at <= Some(now)
            });
        let Some(campaign) = due_campaign else {
            return Ok(());
        };
        let (audience, blocker) = evaluate_campaign(&mut transaction, &campaign, now).await?;
        if let Some(blocker) = blocker {
            revert_to_draft(&mut transaction, campaign.id, blocker, now).await?;
            notify_start_failure(&mut transaction, &campaign, blocker).await?;
        } else {
            start_sending(&mut transaction, &campaign, &audience, now).await?;
        }
        Ok(transaction.commit().await?)
    }
}

async fn revert_to_draft(
    connection: &mut Connection,
    campaign_id: CampaignId,
    blocker: SendBlocker,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(campaigns::table.find(campaign_id))
        .set((
            campaigns::state.eq(CampaignState::Draft),
            campaigns::scheduled_at.eq(None::<Timestamp>),
            campaigns::recipient_count.eq(None::<i32>),
            campaigns::start_failure.eq(blocker),
            campaigns::updated_at.eq(now),
        ))
        .execute(connection)
        .await
}
