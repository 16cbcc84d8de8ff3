use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use super::{AdvanceCampaign, texts::delete_unsubmitted_text};
use crate::{
    campaigns::{
        CampaignState,
        models::{CampaignRow, WaitReason},
        recipients::Audience,
    },
    db::schema::{campaigns, pending_recipients},
    error::ApiResult,
    transaction::Transaction,
};

/// Fixes the recipients of a locked campaign and enqueues its first job.
pub async fn start_sending(
    transaction: &mut Transaction,
    campaign: &CampaignRow,
    audience: &Audience,
    now: Timestamp,
) -> ApiResult<()> {
    let rows: Vec<_> = (0..)
        .zip(&audience.recipients)
        .map(|(position, recipient)| {
            (
                pending_recipients::campaign_id.eq(campaign.id),
                pending_recipients::position.eq::<i32>(position),
                pending_recipients::e164.eq(&recipient.remote_number),
                pending_recipients::contact_name.eq(&recipient.name),
            )
        })
        .collect();
    let recipient_count = diesel::insert_into(pending_recipients::table)
        .values(rows)
        .execute(transaction)
        .await?;
    diesel::update(campaigns::table.find(campaign.id))
        .set((
            campaigns::state.eq(CampaignState::Sending),
            campaigns::recipient_count.eq(recipient_count as i32),
            campaigns::started_at.eq(now),
            campaigns::updated_at.eq(now),
        ))
        .execute(transaction)
        .await?;
    let job = AdvanceCampaign {
        user_id: campaign.user_id,
        campaign_id: campaign.id,
        sequence_number: 0,
    };
    transaction.enqueue_job(job.to_new_job()).await
}

/// Moves a locked campaign to `final_state` and drops whatever it has not submitted.
pub async fn stop_sending(
    transaction: &mut Transaction,
    campaign: &CampaignRow,
    final_state: CampaignState,
    now: Timestamp,
) -> ApiResult<()> {
    diesel::delete(
        pending_recipients::table.filter(pending_recipients::campaign_id.eq(campaign.id)),
    )
    .execute(transaction)
    .await?;
    delete_unsubmitted_text(transaction, campaign).await?;
    diesel::update(campaigns::table.find(campaign.id))
        .set((
            campaigns::state.eq(final_state),
            campaigns::wait_reason.eq(None::<WaitReason>),
            campaigns::resumes_at.eq(None::<Timestamp>),
            campaigns::finished_at.eq(now),
        ))
        .execute(transaction)
        .await?;
    Ok(())
}
