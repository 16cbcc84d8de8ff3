use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::SignedDuration;
use serde::{Deserialize, Serialize};

use super::connection::{delete_connection, refresh_access_token, revoke_access};
use crate::{
    db::{ids::UserId, schema::square_connections},
    error::{ApiResult, ErrorCode},
    jobs::{Job, JobRegistry, NewJob},
    state::AppState,
    transaction::Transaction,
};

/// Access tokens last 30 days, and Square advises a weekly refresh.
const REFRESH_INTERVAL: SignedDuration = SignedDuration::from_hours(7 * 24);

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_maintenance(EnqueueSquareRefreshes);
    registry.register_job::<RefreshSquareToken>();
    registry.register_job::<RevokeSquareAccess>();
}

/// Deletes the owner's tokens, and enqueues a revocation that outlives the account.
pub async fn enqueue_square_revocation(
    transaction: &mut Transaction,
    user_id: UserId,
) -> ApiResult<()> {
    if let Some(merchant_id) = delete_connection(transaction, user_id).await? {
        let job = NewJob::without_owner(&RevokeSquareAccess { merchant_id });
        transaction.enqueue_job(job).await?;
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
struct EnqueueSquareRefreshes;

impl Job for EnqueueSquareRefreshes {
    const KIND: &'static str = "enqueue_square_refreshes";

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        if state.config.square.get_credentials().is_none() {
            return Ok(());
        }
        let mut transaction = state.begin_transaction().await?;
        let user_ids: Vec<UserId> = square_connections::table
            .filter(square_connections::refreshed_at.le(state.now() - REFRESH_INTERVAL))
            .select(square_connections::user_id)
            .load(&mut transaction)
            .await?;
        for user_id in user_ids {
            let job = NewJob::new(user_id, &RefreshSquareToken { user_id });
            transaction
                .enqueue_job(job.with_deduplication_key(user_id))
                .await?;
        }
        Ok(transaction.commit().await?)
    }
}

#[derive(Serialize, Deserialize)]
struct RefreshSquareToken {
    user_id: UserId,
}

impl Job for RefreshSquareToken {
    const KIND: &'static str = "refresh_square_token";

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        match refresh_access_token(state, self.user_id).await {
            Err(error) if error.code != ErrorCode::SquareNotConnected => Err(error.into()),
            _ => Ok(()),
        }
    }
}

#[derive(Serialize, Deserialize)]
struct RevokeSquareAccess {
    merchant_id: String,
}

impl Job for RevokeSquareAccess {
    const KIND: &'static str = "revoke_square_access";
    /// About a day of retries.
    const MAX_ATTEMPT_COUNT: i32 = 300;

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        Ok(revoke_access(state, &self.merchant_id).await?)
    }
}
