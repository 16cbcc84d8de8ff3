use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::SignedDuration;
use serde::{Deserialize, Serialize};

use super::{
    pacing::release_send_lease,
    planning::{Step, Wait, abort_campaign, plan_step},
    texts::has_pending_recipient,
};
use crate::{
    campaigns::{CampaignState, models::WaitReason, queries::lock_campaign},
    db::{
        ids::{CampaignId, UserId},
        schema::campaigns,
    },
    error::ApiResult,
    events::Event,
    jobs::{Job, NewJob},
    messages::{Deferral, deliver_message},
    state::AppState,
};

/// Sends until the campaign must wait, and then enqueues its successor.
///
/// It runs outside the queue of manual texts, so those never wait behind a campaign.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct AdvanceCampaign {
    pub user_id: UserId,
    pub campaign_id: CampaignId,
    /// Keeps a job that is repeated after a crash from getting a second successor.
    pub sequence_number: u64,
}

impl Job for AdvanceCampaign {
    const KIND: &'static str = "advance_campaign";
    /// About an hour of retries.
    const MAX_ATTEMPT_COUNT: i32 = 720;

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        if let Some(wait) = self.send_due_texts(state).await? {
            self.record_wait(state, wait).await?;
        }
        Ok(())
    }

    async fn handle_exhaustion(&self, state: &AppState) -> anyhow::Result<()> {
        let mut transaction = state.begin_transaction().await?;
        let campaign = lock_campaign(&mut transaction, self.user_id, self.campaign_id).await?;
        if campaign.state == CampaignState::Sending {
            abort_campaign(&mut transaction, &campaign, state.now()).await?;
        }
        Ok(transaction.commit().await?)
    }

    fn get_retry_delay(_attempt_count: i32) -> SignedDuration {
        SignedDuration::from_secs(5)
    }
}

impl AdvanceCampaign {
    pub fn to_new_job(self) -> NewJob {
        NewJob::new(self.user_id, &self)
            .with_ordering_key(self.campaign_id)
            .with_deduplication_key(format!("{}/{}", self.campaign_id, self.sequence_number))
    }

    /// Returns `None` once the campaign has ended.
    async fn send_due_texts(&self, state: &AppState) -> ApiResult<Option<Wait>> {
        loop {
            let attempt = match self.commit_next_step(state).await? {
                Step::Deliver(attempt) => attempt,
                Step::Wait(wait) => return Ok(Some(wait)),
                Step::Stop => return Ok(None),
            };
            let result = deliver_message(state, attempt).await;
            let mut connection = state.get_connection().await?;
            release_send_lease(&mut connection, self.user_id, state.now()).await?;
            if let Some(deferral) = result? {
                return Ok(Some(Wait::Indefinite(match deferral {
                    Deferral::CarrierUnavailable => WaitReason::CarrierUnavailable,
                    Deferral::CarrierRateLimit => WaitReason::CarrierRateLimit,
                })));
            }
            if has_pending_recipient(&mut connection, self.campaign_id).await? {
                return Ok(Some(Wait::Pacing));
            }
        }
    }

    async fn commit_next_step(&self, state: &AppState) -> ApiResult<Step> {
        let mut transaction = state.begin_transaction().await?;
        let campaign = lock_campaign(&mut transaction, self.user_id, self.campaign_id).await?;
        let step = plan_step(&mut transaction, &campaign, state.now()).await?;
        if !matches!(step, Step::Wait(_)) {
            transaction.commit().await?;
        }
        Ok(step)
    }

    async fn record_wait(&self, state: &AppState, wait: Wait) -> ApiResult<()> {
        let campaign_id = self.campaign_id;
        let (reason, resumes_at) = match wait {
            Wait::Pacing => (None, None),
            Wait::Until(reason, resumes_at) => (Some(reason), Some(resumes_at)),
            Wait::Indefinite(reason) => (Some(reason), None),
        };
        let is_different = campaigns::wait_reason
            .is_distinct_from(reason)
            .or(campaigns::resumes_at.is_distinct_from(resumes_at));
        let mut transaction = state.begin_transaction().await?;
        let changed_row_count = diesel::update(campaigns::table.find(campaign_id))
            .filter(campaigns::state.eq(CampaignState::Sending))
            .filter(is_different)
            .set((
                campaigns::wait_reason.eq(reason),
                campaigns::resumes_at.eq(resumes_at),
            ))
            .execute(&mut transaction)
            .await?;
        if changed_row_count > 0 {
            transaction.publish_event(self.user_id, Event::CampaignChanged { campaign_id });
        }
        let successor = Self {
            sequence_number: self.sequence_number + 1,
            ..*self
        };
        let run_at = wait.get_next_check(state.now());
        transaction
            .enqueue_job(successor.to_new_job().with_run_at(run_at))
            .await?;
        transaction.commit().await
    }
}
