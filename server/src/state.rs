//! What every route, job and call of one instance shares.

use std::{
    convert::Infallible,
    future::{Ready, ready},
    ops::Deref,
    sync::Arc,
};

use actix_web::{FromRequest, HttpRequest, dev::Payload};
use jiff::Timestamp;
use tokio::runtime::Handle;
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use crate::{
    blocking::BlockingPool,
    config::Config,
    crypto::Keys,
    db::{Database, PooledConnection},
    error::ApiResult,
    events::EventBus,
    jobs::JobNotifier,
    providers::Providers,
    storage::{Storage, StorageKey, sign_media_url},
    transaction::Transaction,
};

const HASHING_CONCURRENCY: usize = 1;
const MEDIA_CONCURRENCY: usize = 2;

/// Cheap to clone. A handler takes it as an argument.
#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pub config: Config,
    pub database: Database,
    pub providers: Providers,
    pub storage: Storage,
    pub keys: Keys,
    pub events: EventBus,
    pub jobs: JobNotifier,
    /// Separate from `media_pool`, so that a flood of sign-ins delays no picture or greeting.
    pub hashing_pool: BlockingPool,
    /// For decoding and encoding images and audio.
    pub media_pool: BlockingPool,
    /// Cancelled when the instance starts to shut down.
    pub shutdown: CancellationToken,
    tasks: TaskTracker,
    runtime: Handle,
}

impl AppState {
    /// Must be called on the multi-threaded runtime that background tasks will use.
    pub fn new(config: Config, database: Database, providers: Providers) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(SharedState {
            keys: Keys::derive_from(&config.secret_key, &config.billing.billing_secret)?,
            storage: Storage::open(&config.storage_url)?,
            events: EventBus::new(database.clone()),
            jobs: JobNotifier::default(),
            hashing_pool: BlockingPool::new(HASHING_CONCURRENCY),
            media_pool: BlockingPool::new(MEDIA_CONCURRENCY),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            runtime: Handle::current(),
            config,
            database,
            providers,
        })))
    }

    pub fn now(&self) -> Timestamp {
        self.providers.clock.now()
    }

    /// Never request a second connection while holding one: a full pool would deadlock.
    pub async fn get_connection(&self) -> ApiResult<PooledConnection> {
        self.database.get_connection().await
    }

    pub async fn begin_transaction(&self) -> ApiResult<Transaction> {
        Transaction::begin_with(self.clone()).await
    }

    /// Returns a short-lived path, relative to the API address, that serves `key`.
    pub fn sign_media_url(&self, key: &StorageKey) -> String {
        sign_media_url(&self.keys.media_urls, key, self.now())
    }

    /// Runs `task` on the main runtime instead of an HTTP worker. Shutdown waits for it.
    pub fn spawn_task(&self, task: impl Future<Output = ()> + Send + 'static) {
        self.tasks.spawn_on(task, &self.runtime);
    }

    /// Cancels `shutdown` and waits for every spawned task.
    pub async fn drain_tasks(&self) {
        self.shutdown.cancel();
        self.tasks.close();
        self.tasks.wait().await;
    }

    pub fn from_http_request(request: &HttpRequest) -> Self {
        request
            .app_data::<Self>()
            .expect("run_server registers AppState")
            .clone()
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}

impl FromRequest for AppState {
    type Error = Infallible;
    type Future = Ready<Result<Self, Infallible>>;

    fn from_request(request: &HttpRequest, _payload: &mut Payload) -> Self::Future {
        ready(Ok(Self::from_http_request(request)))
    }
}
