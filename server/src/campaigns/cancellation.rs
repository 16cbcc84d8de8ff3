use super::{
    CampaignState,
    queries::{build_state_error, lock_campaign},
    sender::stop_sending,
};
use crate::{
    db::ids::{CampaignId, UserId},
    error::ApiResult,
    state::AppState,
};

/// After this returns, only a text that is already being submitted can still leave.
pub async fn cancel_campaign(
    state: &AppState,
    user_id: UserId,
    campaign_id: CampaignId,
) -> ApiResult<()> {
    let mut transaction = state.begin_transaction().await?;
    let campaign = lock_campaign(&mut transaction, user_id, campaign_id).await?;
    match campaign.state {
        CampaignState::Scheduled | CampaignState::Sending => {}
        CampaignState::Cancelled => return Ok(()),
        CampaignState::Draft | CampaignState::Done => return Err(build_state_error(&campaign)),
    }
    stop_sending(
        &mut transaction,
        &campaign,
        CampaignState::Cancelled,
        state.now(),
    )
    .await?;
    transaction.commit().await
}
