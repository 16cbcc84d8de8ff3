//! The checks that precede every campaign text.

use jiff::{SignedDuration, Timestamp};

use super::{
    pacing::{SEND_INTERVAL, try_acquire_send_lease},
    stop_sending,
    texts::{NextText, delete_unsubmitted_text, find_next_text, find_queued_text, store_text},
};
use crate::{
    campaigns::{
        CampaignState,
        eligibility::{SendBlocker, find_line_blocker},
        models::{CampaignRow, WaitReason},
        pushes::notify_result,
        quiet_hours::find_quiet_hours_end,
    },
    error::ApiResult,
    messages::{SendAttempt, get_next_midnight, try_count_text},
    subscriptions::{Line, find_line},
    transaction::Transaction,
};

const RECHECK_INTERVAL: SignedDuration = SignedDuration::from_secs(5);

pub enum Step {
    Deliver(SendAttempt),
    Wait(Wait),
    Stop,
}

#[derive(Clone, Copy)]
pub enum Wait {
    Pacing,
    Until(WaitReason, Timestamp),
    Indefinite(WaitReason),
}

impl Wait {
    pub fn get_next_check(self, now: Timestamp) -> Timestamp {
        match self {
            Self::Pacing => now + SEND_INTERVAL,
            Self::Until(_, resumes_at) => resumes_at,
            Self::Indefinite(_) => now + RECHECK_INTERVAL,
        }
    }
}

/// Decides the next step of a locked campaign. For `Step::Wait` the transaction must roll back,
/// which restores the recipient and the lease that it took.
pub async fn plan_step(
    transaction: &mut Transaction,
    campaign: &CampaignRow,
    now: Timestamp,
) -> ApiResult<Step> {
    let queued_text = find_queued_text(transaction, campaign.id).await?;
    if let Some(text) = &queued_text
        && text.is_submitted
    {
        // A crash interrupted this submit. Delivery records it as unknown and sends nothing.
        return Ok(Step::Deliver(text.attempt));
    }
    if campaign.state != CampaignState::Sending {
        delete_unsubmitted_text(transaction, campaign).await?;
        return Ok(Step::Stop);
    }
    let Some(next_text) = find_next_text(transaction, campaign, queued_text).await? else {
        stop_sending(transaction, campaign, CampaignState::Done, now).await?;
        notify_result(transaction, campaign, "Campaign finished").await?;
        return Ok(Step::Stop);
    };
    let Some(line) = find_line(transaction, campaign.user_id, now).await? else {
        abort_campaign(transaction, campaign, now).await?;
        return Ok(Step::Stop);
    };
    if let Some(wait) = find_line_wait(&line, campaign, now) {
        return Ok(Step::Wait(wait));
    }
    if !try_acquire_send_lease(transaction, campaign.user_id, now).await? {
        return Ok(Step::Wait(Wait::Pacing));
    }
    let recipient = match next_text {
        NextText::Deferred(attempt) => return Ok(Step::Deliver(attempt)),
        NextText::New(recipient) => recipient,
    };
    let attempt = store_text(transaction, campaign, &recipient, now).await?;
    if !try_count_text(transaction, &line, now).await? {
        let midnight = get_next_midnight(&line.timezone, now)?;
        let resumes_at = find_quiet_wait_end(&line, campaign, midnight).unwrap_or(midnight);
        return Ok(Step::Wait(Wait::Until(WaitReason::DailyLimit, resumes_at)));
    }
    Ok(Step::Deliver(attempt))
}

/// Cancels a campaign that can never continue, and tells the owner.
pub async fn abort_campaign(
    transaction: &mut Transaction,
    campaign: &CampaignRow,
    now: Timestamp,
) -> ApiResult<()> {
    stop_sending(transaction, campaign, CampaignState::Cancelled, now).await?;
    notify_result(transaction, campaign, "Campaign stopped").await
}

fn find_line_wait(line: &Line, campaign: &CampaignRow, now: Timestamp) -> Option<Wait> {
    if let Some(blocker) = find_line_blocker(line) {
        return Some(Wait::Indefinite(match blocker {
            SendBlocker::RegistrationNotApproved => WaitReason::RegistrationNotApproved,
            SendBlocker::SubscriptionRequired => WaitReason::SubscriptionRequired,
            _ => WaitReason::LineInactive,
        }));
    }
    find_quiet_wait_end(line, campaign, now).map(|end| Wait::Until(WaitReason::QuietHours, end))
}

fn find_quiet_wait_end(line: &Line, campaign: &CampaignRow, time: Timestamp) -> Option<Timestamp> {
    find_quiet_hours_end(&line.timezone, time).filter(|_| !campaign.ignores_quiet_hours)
}
