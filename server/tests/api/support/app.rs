use std::{net::Ipv4Addr, num::NonZeroUsize, ops::Deref, path::Path, sync::Arc};

use jiff::{SignedDuration, Timestamp};
use serde_json::json;
use shopbell::{
    auth::set_suspension,
    calls::CallEngine,
    db::{DatabaseAddress, PooledConnection, ids::UserId},
    jobs::{Queue, count_due_jobs, enqueue_maintenance_jobs},
    providers::carrier_events::CarrierEventHandler,
    server::build_job_registry,
    state::AppState,
};
use shopbell_dev::{
    DevServer,
    database::{drop_database, set_database_reachable},
    fakes::Fakes,
    options::{DEFAULT_DATABASE_URL, DevOptions},
    seed::owners::create_generated_owner,
    start_dev_server,
};
use tempfile::TempDir;
use tokio::runtime::{Builder, Runtime};
use uuid::Uuid;

use super::{ApiClient, wait_until};

/// The settings, database and storage directory that a test's instances share.
struct TestData {
    options: DevOptions,
    storage_directory: TempDir,
}

/// One server instance. Dereferences to a client without a token.
///
/// It has its own runtime, so that dropping it ends every task at once, as a crash does.
pub struct TestApp {
    pub state: AppState,
    pub fakes: Arc<Fakes>,
    pub call_engine: CallEngine,
    client: ApiClient,
    instance: Option<(DevServer, Runtime)>,
    data: Arc<TestData>,
}

/// An owner with an active number, in America/Los_Angeles. Dereferences to a signed-in client.
pub struct TestOwner {
    pub user_id: UserId,
    pub email: String,
    pub e164: String,
    client: ApiClient,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with(|_options| {}).await
    }

    pub async fn spawn_with(configure_options: impl FnOnce(&mut DevOptions)) -> Self {
        let database_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.into());
        let mut database_address: DatabaseAddress = database_url.parse().unwrap();
        database_address.dbname(format!("shopbell_test_{}", Uuid::new_v4().simple()));
        let storage_directory = TempDir::new().unwrap();
        let mut options = DevOptions {
            database_url: database_address,
            database_pool_size: 4,
            host: Ipv4Addr::LOCALHOST.into(),
            port: 0,
            media_port: 0,
            http_worker_count: NonZeroUsize::new(1),
            storage_url: storage_directory.path().display().to_string(),
            trusted_proxy_count: 0,
            speech_enabled: true,
            seed_demo: false,
            frozen_time: None,
        };
        configure_options(&mut options);
        let data = Arc::new(TestData {
            options,
            storage_directory,
        });
        Self::spawn_on(data, None).await
    }

    /// If this instance's clock is stopped, the second starts with its own stopped at that time.
    pub async fn spawn_second_instance(&self) -> Self {
        Self::spawn_on(self.data.clone(), self.fakes.clock.get_frozen_time()).await
    }

    /// Crashes this instance and starts another, with the system clock, on the same data.
    pub async fn restart(self) -> Self {
        let data = self.data.clone();
        drop(self);
        Self::spawn_on(data, None).await
    }

    async fn spawn_on(data: Arc<TestData>, frozen_time: Option<Timestamp>) -> Self {
        let _ = tracing_subscriber::fmt()
            .with_env_filter("warn")
            .with_test_writer()
            .try_init();
        let runtime = Builder::new_multi_thread()
            .worker_threads(2)
            .enable_all()
            .build()
            .unwrap();
        let options = DevOptions {
            frozen_time,
            ..data.options.clone()
        };
        let dev_server = runtime
            .spawn(start_dev_server(options))
            .await
            .unwrap()
            .unwrap();
        Self {
            state: dev_server.server.state.clone(),
            fakes: dev_server.fakes.clone().into_inner(),
            call_engine: dev_server.server.call_engine.clone(),
            client: ApiClient::new(dev_server.url.clone()),
            instance: Some((dev_server, runtime)),
            data,
        }
    }

    pub async fn create_owner(&self) -> TestOwner {
        let owner = create_generated_owner(&self.state).await.unwrap();
        TestOwner {
            user_id: owner.user_id,
            email: owner.email.as_str().to_owned(),
            e164: owner.e164.to_string(),
            client: self.with_token(&owner.token),
        }
    }

    /// Opens a session on this instance. An unknown address gets an account without a business.
    pub async fn sign_in(&self, email: &str) -> ApiClient {
        let session = self
            .post("/dev/sessions", json!({ "email": email }))
            .await
            .expect_success();
        self.with_token(session["token"].as_str().unwrap())
    }

    /// Does what the operator's `suspend` command does.
    pub async fn suspend_owner(&self, owner: &TestOwner) {
        let mut connection = self.get_connection().await;
        set_suspension(&mut connection, owner.user_id, Some(self.state.now()))
            .await
            .unwrap();
    }

    pub async fn get_connection(&self) -> PooledConnection {
        self.state.get_connection().await.unwrap()
    }

    pub fn get_carrier_event_handler(&self) -> &dyn CarrierEventHandler {
        let (dev_server, _) = self.instance.as_ref().unwrap();
        &*dev_server.server.carrier_event_handler
    }

    pub fn get_storage_directory(&self) -> &Path {
        self.data.storage_directory.path()
    }

    /// Stops the clock at an RFC 3339 time, such as `2027-03-09T17:00:00-08:00`.
    pub fn freeze_clock(&self, time: &str) -> Timestamp {
        let time = time.parse().unwrap();
        self.fakes.clock.freeze_at(time);
        time
    }

    /// Moves the clock forward and leaves it stopped.
    pub fn advance_clock(&self, duration: SignedDuration) {
        self.fakes.clock.freeze_at(self.state.now() + duration);
    }

    /// Returns once no job is running or due.
    pub async fn run_due_jobs(&self) {
        wait_until("no job is due", async || {
            Queue::ALL
                .into_iter()
                .for_each(|queue| self.state.jobs.wake_worker(queue));
            count_due_jobs(&mut *self.get_connection().await, self.state.now())
                .await
                .unwrap()
                == 0
        })
        .await;
    }

    /// Runs the jobs that the scheduler enqueues every minute.
    pub async fn run_maintenance_jobs(&self) {
        self.run_due_jobs().await;
        enqueue_maintenance_jobs(&self.state, &build_job_registry())
            .await
            .unwrap();
        self.run_due_jobs().await;
    }

    /// With `false`, cuts every connection to this test's database and refuses new ones.
    pub async fn set_database_reachable(&self, is_reachable: bool) {
        set_database_reachable(&self.data.options.database_url, is_reachable)
            .await
            .unwrap();
    }
}

impl TestOwner {
    /// Returns the same session as a client of another instance.
    pub fn connect_to(&self, app: &TestApp) -> Self {
        Self {
            user_id: self.user_id,
            email: self.email.clone(),
            e164: self.e164.clone(),
            client: app.with_token(self.token.as_deref().unwrap()),
        }
    }
}

impl Deref for TestApp {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl Deref for TestOwner {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        let (dev_server, runtime) = self.instance.take().unwrap();
        // A runtime cannot be blocked on or dropped inside the test's own.
        std::thread::spawn(move || runtime.block_on(dev_server.server.abort()))
            .join()
            .unwrap();
    }
}

impl Drop for TestData {
    fn drop(&mut self) {
        let address = self.options.database_url.clone();
        let runtime = Builder::new_current_thread().enable_all().build().unwrap();
        let result = std::thread::spawn(move || runtime.block_on(drop_database(&address)))
            .join()
            .unwrap();
        if let Err(error) = result {
            eprintln!("test database was not dropped: {error:#}");
        }
    }
}
