use std::sync::Arc;

use tokio_cron_scheduler::JobScheduler;

use super::JobRegistry;
use crate::{error::ApiResult, state::AppState};

const EVERY_MINUTE: &str = "0 * * * * *";

/// Every instance ticks; the deduplication key leaves one job of each kind.
pub async fn start_scheduler(
    state: &AppState,
    registry: &Arc<JobRegistry>,
) -> anyhow::Result<JobScheduler> {
    let (state, registry) = (state.clone(), registry.clone());
    let tick = tokio_cron_scheduler::Job::new_async(EVERY_MINUTE, move |_id, _scheduler| {
        let (state, registry) = (state.clone(), registry.clone());
        Box::pin(async move {
            if let Err(error) = enqueue_maintenance_jobs(&state, &registry).await {
                tracing::warn!("maintenance jobs were not enqueued: {error}");
            }
        })
    })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(tick).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

pub async fn enqueue_maintenance_jobs(state: &AppState, registry: &JobRegistry) -> ApiResult<()> {
    let mut transaction = state.begin_transaction().await?;
    for job in &registry.maintenance_jobs {
        transaction.enqueue_job(job.clone()).await?;
    }
    transaction.commit().await
}
