use std::{collections::HashMap, sync::Arc, time::Duration};

use tokio::{
    task::{self, JoinError, JoinSet},
    time::{Instant, sleep},
};

use super::{
    JobRegistry, Queue,
    queries::{self, ClaimedJob},
    registry::Outcome,
};
use crate::{error::ApiResult, state::AppState};

/// Bounds the delay of a job that another instance enqueued or abandoned.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const LEASE_RENEWAL_INTERVAL: Duration = Duration::from_secs(4);

pub fn start_workers(state: &AppState, registry: &Arc<JobRegistry>) {
    for queue in Queue::ALL {
        let worker = Worker {
            state: state.clone(),
            registry: registry.clone(),
            queue,
            tasks: JoinSet::new(),
            job_ids: HashMap::new(),
            leases_renewed_at: Instant::now(),
        };
        state.spawn_task(worker.run());
    }
}

struct Worker {
    state: AppState,
    registry: Arc<JobRegistry>,
    queue: Queue,
    tasks: JoinSet<()>,
    job_ids: HashMap<task::Id, i64>,
    leases_renewed_at: Instant,
}

impl Worker {
    /// After shutdown begins, finishes the running jobs and claims no more.
    async fn run(mut self) {
        let state = self.state.clone();
        while !(state.shutdown.is_cancelled() && self.tasks.is_empty()) {
            let idle_duration = self.poll_queue().await.unwrap_or_else(|error| {
                tracing::warn!(queue = ?self.queue, "job poll failed: {:#}", anyhow::Error::new(error));
                POLL_INTERVAL
            });
            tokio::select! {
                Some(result) = self.tasks.join_next_with_id() => self.remove_task(result),
                () = state.jobs.wait_for_wake(self.queue) => {}
                () = sleep(idle_duration) => {}
                () = state.shutdown.cancelled(), if self.tasks.is_empty() => {}
            }
            while let Some(result) = self.tasks.try_join_next_with_id() {
                self.remove_task(result);
            }
        }
    }

    fn remove_task(&mut self, result: Result<(task::Id, ()), JoinError>) {
        let task_id = result.map_or_else(|error| error.id(), |(task_id, ())| task_id);
        self.job_ids.remove(&task_id);
    }

    /// Renews leases, starts due jobs, and returns how long to wait before the next poll.
    async fn poll_queue(&mut self) -> ApiResult<Duration> {
        let mut connection = self.state.get_connection().await?;
        let now = self.state.now();
        let running_ids: Vec<i64> = self.job_ids.values().copied().collect();
        if !running_ids.is_empty() && self.leases_renewed_at.elapsed() >= LEASE_RENEWAL_INTERVAL {
            queries::renew_leases(&mut connection, &running_ids, now).await?;
            self.leases_renewed_at = Instant::now();
        }

        let capacity = self.queue.get_concurrency() - running_ids.len();
        if capacity == 0 || self.state.shutdown.is_cancelled() {
            return Ok(POLL_INTERVAL);
        }
        let claimed_jobs =
            queries::claim_jobs(&mut connection, self.queue, &running_ids, capacity, now).await?;
        if claimed_jobs.is_empty() {
            let next_run_at = queries::find_next_run_at(&mut connection, self.queue, now).await?;
            let delay = next_run_at.map(|run_at| now.duration_until(run_at).unsigned_abs());
            return Ok(delay.map_or(POLL_INTERVAL, |delay| delay.min(POLL_INTERVAL)));
        }
        for claimed_job in claimed_jobs {
            self.start_job(claimed_job);
        }
        Ok(POLL_INTERVAL)
    }

    fn start_job(&mut self, claimed_job: ClaimedJob) {
        let (state, registry, id) = (self.state.clone(), self.registry.clone(), claimed_job.id);
        let task = self.tasks.spawn(async move {
            let outcome = registry.run_job(&state, &claimed_job).await;
            if let Err(error) = record_outcome(&state, id, outcome).await {
                tracing::warn!(
                    id,
                    "job outcome was not stored; it reruns after its lease: {error}"
                );
            }
        });
        self.job_ids.insert(task.id(), id);
    }
}

async fn record_outcome(state: &AppState, id: i64, outcome: Outcome) -> ApiResult<()> {
    let mut connection = state.get_connection().await?;
    match outcome {
        Outcome::Finished => queries::delete_job(&mut connection, id).await?,
        Outcome::RetryAfter(delay) => {
            queries::reschedule_job(&mut connection, id, state.now() + delay).await?
        }
    };
    Ok(())
}
