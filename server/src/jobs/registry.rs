use std::{collections::HashMap, panic::AssertUnwindSafe};

use anyhow::anyhow;
use futures_util::{FutureExt, future::BoxFuture};
use jiff::SignedDuration;

use super::{Job, NewJob, queries::ClaimedJob};
use crate::state::AppState;

/// During a rolling upgrade, a newer instance can run a job that this one cannot read.
const UNREADABLE_JOB_DELAY: SignedDuration = SignedDuration::from_mins(1);

pub enum Outcome {
    Finished,
    RetryAfter(SignedDuration),
}

type Handler = for<'a> fn(&'a AppState, &'a ClaimedJob) -> BoxFuture<'a, Outcome>;

#[derive(Default)]
pub struct JobRegistry {
    handlers: HashMap<&'static str, Handler>,
    pub(super) maintenance_jobs: Vec<NewJob>,
}

impl JobRegistry {
    pub fn register_job<J: Job>(&mut self) {
        let previous_handler = self.handlers.insert(J::KIND, |state, claimed_job| {
            run_attempt::<J>(state, claimed_job).boxed()
        });
        assert!(
            previous_handler.is_none(),
            "job kind {} is registered twice",
            J::KIND
        );
    }

    /// Registers `job` and has one instance run it every minute.
    pub fn register_maintenance<J: Job>(&mut self, job: J) {
        self.register_job::<J>();
        self.maintenance_jobs
            .push(NewJob::without_owner(&job).with_deduplication_key("maintenance"));
    }

    pub(super) async fn run_job(&self, state: &AppState, claimed_job: &ClaimedJob) -> Outcome {
        match self.handlers.get(claimed_job.kind.as_str()) {
            Some(handler) => handler(state, claimed_job).await,
            None => {
                tracing::error!(kind = claimed_job.kind, "job kind is not registered");
                Outcome::RetryAfter(UNREADABLE_JOB_DELAY)
            }
        }
    }
}

async fn run_attempt<J: Job>(state: &AppState, claimed_job: &ClaimedJob) -> Outcome {
    let ClaimedJob {
        id, attempt_count, ..
    } = *claimed_job;
    let Ok(job) = J::deserialize(&claimed_job.payload) else {
        tracing::error!(id, kind = J::KIND, "job payload does not match its kind");
        return Outcome::RetryAfter(UNREADABLE_JOB_DELAY);
    };
    if attempt_count <= J::MAX_ATTEMPT_COUNT {
        let Err(error) = catch_panic(job.run(state)).await else {
            return Outcome::Finished;
        };
        tracing::warn!(id, kind = J::KIND, attempt_count, "job failed: {error:#}");
    }
    if attempt_count >= J::MAX_ATTEMPT_COUNT {
        tracing::error!(id, kind = J::KIND, "job has no attempt left");
        let Err(error) = catch_panic(job.handle_exhaustion(state)).await else {
            return Outcome::Finished;
        };
        tracing::error!(id, kind = J::KIND, "handle_exhaustion failed: {error:#}");
    }
    Outcome::RetryAfter(J::get_retry_delay(attempt_count))
}

async fn catch_panic(task: impl Future<Output = anyhow::Result<()>>) -> anyhow::Result<()> {
    let result = AssertUnwindSafe(task).catch_unwind().await;
    result.unwrap_or_else(|_| Err(anyhow!("handler panicked")))
}
