use std::{collections::HashMap, sync::Arc, time::Duration};

use jiff::{SignedDuration, Timestamp};
use tokio::{
    task::{self, JoinError, JoinSet},
    time::{Instant, sleep},
};

use super::{
    JobRegistry, Queue,
    queries::{self, ClaimedJob},
    registry::Outcome,
};
use crate::{error::ApiResult, state::AppState, transaction::Transaction};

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
            finished_ids: Vec::new(),
            leases_renewed_at: Instant::now(),
        };
        state.spawn_task(worker.run());
    }
}

struct Worker {
    state: AppState,
    registry: Arc<JobRegistry>,
    queue: Queue,
    tasks: JoinSet<Outcome>,
    job_ids: HashMap<task::Id, i64>,
    /// The next poll deletes these jobs in one statement.
    finished_ids: Vec<i64>,
    leases_renewed_at: Instant,
}

impl Worker {
    /// After shutdown begins, finishes the running jobs and claims no more.
    async fn run(mut self) {
        let state = self.state.clone();
        loop {
            let idle_duration = self.poll_queue().await.unwrap_or_else(|error| {
                tracing::warn!(queue = ?self.queue, "job poll failed: {:#}", anyhow::Error::new(error));
                POLL_INTERVAL
            });
            if state.shutdown.is_cancelled() && self.tasks.is_empty() {
                return;
            }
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

    fn remove_task(&mut self, result: Result<(task::Id, Outcome), JoinError>) {
        let is_finished = matches!(result, Ok((_, Outcome::Finished)));
        let task_id = result.map_or_else(|error| error.id(), |(task_id, _)| task_id);
        let job_id = self.job_ids.remove(&task_id);
        if is_finished {
            self.finished_ids.extend(job_id);
        }
    }

    /// Deletes finished jobs, renews leases and starts due jobs. Returns the delay of the next poll.
    async fn poll_queue(&mut self) -> ApiResult<Duration> {
        let mut transaction = self.state.begin_transaction().await?;
        if !self.finished_ids.is_empty() {
            queries::delete_jobs(&mut transaction, &self.finished_ids).await?;
        }
        let now = self.state.now();
        let running_ids: Vec<i64> = self.job_ids.values().copied().collect();
        let is_renewal_due = self.leases_renewed_at.elapsed() >= LEASE_RENEWAL_INTERVAL;
        if is_renewal_due && !running_ids.is_empty() {
            queries::renew_leases(&mut transaction, &running_ids, now).await?;
        }
        let (claimed_jobs, poll_delay) = self
            .claim_due_jobs(&mut transaction, &running_ids, now)
            .await?;
        transaction.commit().await?;

        self.finished_ids.clear();
        if is_renewal_due {
            self.leases_renewed_at = Instant::now();
        }
        for claimed_job in claimed_jobs {
            self.start_job(claimed_job);
        }
        Ok(poll_delay)
    }

    /// Returns as many due jobs as this worker has capacity for, and the delay of the next poll.
    async fn claim_due_jobs(
        &self,
        transaction: &mut Transaction,
        running_ids: &[i64],
        now: Timestamp,
    ) -> ApiResult<(Vec<ClaimedJob>, Duration)> {
        let capacity = self.queue.get_concurrency() - running_ids.len();
        if capacity == 0 || self.state.shutdown.is_cancelled() {
            return Ok((Vec::new(), POLL_INTERVAL));
        }
        let jobs = queries::claim_jobs(transaction, self.queue, running_ids, capacity, now).await?;
        if jobs.is_empty()
            && let Some(run_at) = queries::find_next_run_at(transaction, self.queue, now).await?
        {
            return Ok((
                jobs,
                POLL_INTERVAL.min(now.duration_until(run_at).unsigned_abs()),
            ));
        }
        Ok((jobs, POLL_INTERVAL))
    }

    fn start_job(&mut self, claimed_job: ClaimedJob) {
        let (state, registry, id) = (self.state.clone(), self.registry.clone(), claimed_job.id);
        let task = self.tasks.spawn(async move {
            let outcome = registry.run_job(&state, &claimed_job).await;
            if let Outcome::RetryAfter(delay) = outcome
                && let Err(error) = schedule_retry(&state, id, delay).await
            {
                tracing::warn!(
                    id,
                    "job was not rescheduled; it reruns after its lease: {error}"
                );
            }
            outcome
        });
        self.job_ids.insert(task.id(), id);
    }
}

async fn schedule_retry(state: &AppState, id: i64, delay: SignedDuration) -> ApiResult<()> {
    let mut connection = state.get_connection().await?;
    queries::reschedule_job(&mut connection, id, state.now() + delay).await?;
    Ok(())
}
