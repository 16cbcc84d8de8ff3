//! A job queue in PostgreSQL. Jobs commit with the records that cause them and run at least once.

mod queries;
mod registry;
mod schedule;
mod worker;

use diesel::{prelude::*, sql_types::Text};
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use serde::{Serialize, de::DeserializeOwned};
use tokio::sync::Notify;

pub use self::{
    queries::count_due_jobs,
    registry::JobRegistry,
    schedule::{enqueue_maintenance_jobs, start_scheduler},
    worker::start_workers,
};
use crate::{
    db::{Connection, ids::UserId, schema::jobs},
    state::AppState,
};

const MAX_RETRY_DELAY_SECONDS: i64 = 300;

/// Each queue has its own worker, so that a backlog in one never delays another.
#[derive(Clone, Copy, Debug, PartialEq, Eq, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum Queue {
    /// Delivery of texts to the carrier.
    Messages,
    /// Work that takes about a second, such as push and mail.
    General,
    /// Work that can take minutes, such as transcription.
    Slow,
}

impl Queue {
    pub const ALL: [Self; 3] = [Self::Messages, Self::General, Self::Slow];

    fn get_concurrency(self) -> usize {
        match self {
            Self::Messages | Self::General => 32,
            Self::Slow => 4,
        }
    }
}

/// A job's payload and its handler. `run` must tolerate a repeat after a crash.
///
/// `KIND` and the payload's JSON are stored data: later releases must still read them.
pub trait Job: Serialize + DeserializeOwned + Send + Sync + 'static {
    const KIND: &'static str;
    const QUEUE: Queue = Queue::General;
    const MAX_ATTEMPT_COUNT: i32 = 10;

    /// An error schedules a retry.
    fn run(&self, state: &AppState) -> impl Future<Output = anyhow::Result<()>> + Send;

    /// Runs after the last attempt has failed, to make the failure visible. Retried until it succeeds.
    fn handle_exhaustion(
        &self,
        _state: &AppState,
    ) -> impl Future<Output = anyhow::Result<()>> + Send {
        async { Ok(()) }
    }

    /// Default: 1 s after the first attempt, doubling up to 5 minutes.
    fn get_retry_delay(attempt_count: i32) -> SignedDuration {
        let exponent = attempt_count.unsigned_abs().saturating_sub(1);
        SignedDuration::from_secs(2_i64.saturating_pow(exponent).min(MAX_RETRY_DELAY_SECONDS))
    }
}

/// A job to pass to `Transaction::enqueue_job`.
#[derive(Clone, Insertable)]
#[diesel(table_name = jobs, treat_none_as_default_value = false)]
pub struct NewJob {
    user_id: Option<UserId>,
    kind: &'static str,
    pub(crate) queue: Queue,
    payload: serde_json::Value,
    run_at: Timestamp,
    ordering_key: Option<String>,
    deduplication_key: Option<String>,
}

impl NewJob {
    /// A job that is due at once, and is erased with the account of `user_id`.
    pub fn new<J: Job>(user_id: UserId, job: &J) -> Self {
        Self {
            user_id: Some(user_id),
            ..Self::without_owner(job)
        }
    }

    pub fn without_owner<J: Job>(job: &J) -> Self {
        Self {
            user_id: None,
            kind: J::KIND,
            queue: J::QUEUE,
            payload: serde_json::json!(job),
            // Due on every instance, whatever its clock says.
            run_at: Timestamp::UNIX_EPOCH,
            ordering_key: None,
            deduplication_key: None,
        }
    }

    pub fn with_run_at(self, run_at: Timestamp) -> Self {
        Self { run_at, ..self }
    }

    /// Jobs that share `key` run one at a time, in insertion order, retries included.
    pub fn with_ordering_key(self, key: impl ToString) -> Self {
        Self {
            ordering_key: Some(key.to_string()),
            ..self
        }
    }

    /// The job is dropped while one of the same kind and `key` is waiting or running.
    pub fn with_deduplication_key(self, key: impl ToString) -> Self {
        Self {
            deduplication_key: Some(key.to_string()),
            ..self
        }
    }

    pub(crate) async fn insert_row(&self, connection: &mut Connection) -> QueryResult<usize> {
        diesel::insert_into(jobs::table)
            .values(self)
            .on_conflict_do_nothing()
            .execute(connection)
            .await
    }
}

/// Wakes this instance's workers. Other instances find a job by polling.
#[derive(Default)]
pub struct JobNotifier([Notify; Queue::ALL.len()]);

impl JobNotifier {
    pub fn wake_worker(&self, queue: Queue) {
        self.0[queue as usize].notify_one();
    }

    async fn wait_for_wake(&self, queue: Queue) {
        self.0[queue as usize].notified().await;
    }
}
