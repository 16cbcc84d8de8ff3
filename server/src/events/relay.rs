//! Carries bus messages between instances with LISTEN and NOTIFY.

use std::{pin::pin, sync::Arc, time::Duration};

use diesel::sql_types::{Array, Text};
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use futures_util::TryStreamExt;
use serde::{Deserialize, Serialize};
use tokio::{
    sync::{SetOnce, mpsc},
    time::{sleep, timeout},
};
use tokio_util::task::AbortOnDropHandle;
use uuid::Uuid;

use super::{
    Event,
    bus::{BusMessage, Subscribers},
};
use crate::db::{Connection, Database, ids::UserId, prepare_query};

const CHANNEL: &str = "shopbell_events";
/// Keeps a batch of ID-only messages under PostgreSQL's payload limit of 8,000 bytes.
const MAX_BATCH_SIZE: usize = 20;
const OUTGOING_BUFFER_SIZE: usize = 10_000;
/// Under load, the messages of this interval share one statement.
const MIN_SEND_INTERVAL: Duration = Duration::from_millis(5);
const RETRY_DELAY: Duration = Duration::from_millis(500);
/// A silently dropped connection yields no error until something is sent on it.
const PROBE_INTERVAL: Duration = Duration::from_secs(15);

#[derive(Serialize, Deserialize)]
struct Batch {
    instance_id: Uuid,
    messages: Vec<BusMessage>,
}

pub(super) struct Relay {
    outgoing: mpsc::Sender<BusMessage>,
    listening: Arc<SetOnce<()>>,
    _tasks: [AbortOnDropHandle<()>; 2],
}

impl Relay {
    pub(super) fn spawn(database: Database, subscribers: Arc<Subscribers>) -> Self {
        let instance_id = Uuid::new_v4();
        let (outgoing, receiver) = mpsc::channel(OUTGOING_BUFFER_SIZE);
        let listening = Arc::new(SetOnce::new());
        let listener = Listener {
            database: database.clone(),
            instance_id,
            subscribers,
            listening: listening.clone(),
        };
        let tasks = [
            tokio::spawn(send_batches(database, instance_id, receiver)),
            tokio::spawn(listener.run()),
        ];
        Self {
            outgoing,
            listening,
            _tasks: tasks.map(AbortOnDropHandle::new),
        }
    }

    pub(super) fn forward_message(&self, message: BusMessage) {
        if self.outgoing.try_send(message).is_err() {
            tracing::warn!("event relay buffer is full; other instances miss a message");
        }
    }

    pub(super) async fn wait_until_listening(&self) {
        self.listening.wait().await;
    }
}

async fn send_batches(
    database: Database,
    instance_id: Uuid,
    mut receiver: mpsc::Receiver<BusMessage>,
) {
    let mut messages = Vec::new();
    while receiver
        .recv_many(&mut messages, OUTGOING_BUFFER_SIZE)
        .await
        > 0
    {
        let notification = async {
            let mut connection = database.get_connection().await?;
            send_messages(&mut connection, instance_id, &messages).await
        };
        if let Err(error) = notification.await {
            tracing::warn!("NOTIFY failed: {error:#}");
        }
        messages.clear();
        sleep(MIN_SEND_INTERVAL).await;
    }
}

async fn send_messages(
    connection: &mut Connection,
    instance_id: Uuid,
    messages: &[BusMessage],
) -> anyhow::Result<()> {
    let payloads = messages.chunks(MAX_BATCH_SIZE).map(|chunk| {
        serde_json::to_string(&Batch {
            instance_id,
            messages: chunk.to_vec(),
        })
    });
    prepare_query("SELECT pg_notify($channel, payload) FROM unnest($payloads) AS payload")
        .bind::<Text>("channel", CHANNEL)
        .bind::<Array<Text>>("payloads", payloads.collect::<Result<Vec<_>, _>>()?)
        .execute(connection)
        .await?;
    Ok(())
}

/// Publishes `event` from a process that runs no bus, such as an operator's command.
pub async fn notify_instances(
    connection: &mut Connection,
    user_id: UserId,
    event: Event,
) -> anyhow::Result<()> {
    let messages = [BusMessage::Event(user_id, event)];
    send_messages(connection, Uuid::new_v4(), &messages).await
}

struct Listener {
    database: Database,
    instance_id: Uuid,
    subscribers: Arc<Subscribers>,
    listening: Arc<SetOnce<()>>,
}

impl Listener {
    async fn run(self) {
        loop {
            let Err(error) = self.listen_for_batches().await;
            tracing::warn!("LISTEN connection failed: {error:#}");
            sleep(RETRY_DELAY).await;
        }
    }

    async fn listen_for_batches(&self) -> anyhow::Result<std::convert::Infallible> {
        let mut connection = self.database.open_dedicated_connection().await?;
        connection
            .batch_execute(&format!("LISTEN {CHANNEL}"))
            .await?;
        let is_reconnection = self.listening.set(()).is_err();
        if is_reconnection {
            self.subscribers.request_refetch();
        }
        loop {
            if let Ok(result) = timeout(PROBE_INTERVAL, self.deliver_batches(&mut connection)).await
            {
                result?;
            }
            timeout(PROBE_INTERVAL, connection.batch_execute("SELECT 1")).await??;
        }
    }

    async fn deliver_batches(&self, connection: &mut Connection) -> anyhow::Result<()> {
        let mut notifications = pin!(connection.notifications_stream());
        while let Some(notification) = notifications.try_next().await? {
            let batch: Batch = serde_json::from_str(&notification.payload)?;
            if batch.instance_id != self.instance_id {
                batch
                    .messages
                    .iter()
                    .for_each(|message| self.subscribers.deliver_message(message));
            }
        }
        Ok(())
    }
}
