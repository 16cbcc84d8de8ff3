//! A database transaction with the effects that must follow its commit.

use std::ops::{Deref, DerefMut};

use diesel_async::{AnsiTransactionManager, TransactionManager};

use crate::{
    db::{Connection, PooledConnection, ids::UserId},
    error::ApiResult,
    events::Event,
    jobs::{NewJob, Queue},
    state::AppState,
};

/// Dereferences to its [`Connection`]. Dropping it without [`Transaction::commit`] rolls back.
pub struct Transaction {
    state: AppState,
    connection: Option<PooledConnection>,
    events: Vec<(UserId, Event)>,
    changed_queues: Vec<Queue>,
}

impl Transaction {
    pub(crate) async fn begin_with(state: AppState) -> ApiResult<Self> {
        let mut connection = state.get_connection().await?;
        AnsiTransactionManager::begin_transaction(&mut *connection).await?;
        Ok(Self {
            state,
            connection: Some(connection),
            events: Vec::new(),
            changed_queues: Vec::new(),
        })
    }

    /// Stores `job` with this transaction's other writes. The commit wakes its worker.
    pub async fn enqueue_job(&mut self, job: NewJob) -> ApiResult<()> {
        job.insert_row(self).await?;
        self.changed_queues.push(job.queue);
        Ok(())
    }

    /// Sends `event` to the owner's phones after the commit.
    pub fn publish_event(&mut self, user_id: UserId, event: Event) {
        self.events.push((user_id, event));
    }

    pub async fn commit(mut self) -> ApiResult<()> {
        AnsiTransactionManager::commit_transaction(&mut *self).await?;
        self.connection = None;
        for (user_id, event) in self.events.drain(..) {
            self.state.events.publish_event(user_id, event);
        }
        for queue in self.changed_queues.drain(..) {
            self.state.jobs.wake_worker(queue);
        }
        Ok(())
    }
}

impl Deref for Transaction {
    type Target = Connection;

    fn deref(&self) -> &Connection {
        self.connection
            .as_ref()
            .expect("connection is held until commit or drop")
    }
}

impl DerefMut for Transaction {
    fn deref_mut(&mut self) -> &mut Connection {
        self.connection
            .as_mut()
            .expect("connection is held until commit or drop")
    }
}

impl Drop for Transaction {
    fn drop(&mut self) {
        if let Some(mut connection) = self.connection.take() {
            self.state.spawn_task(async move {
                // After a failed rollback the pool discards the connection, which also rolls back.
                let _ = AnsiTransactionManager::rollback_transaction(&mut *connection).await;
            });
        }
    }
}
