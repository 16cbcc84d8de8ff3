//! PostgreSQL connections, migrations and the generated schema.

pub mod ids;
mod planner;
mod prepared_query;
pub mod rate_limit;
pub mod schema;

use std::{net::IpAddr, time::Duration};

use anyhow::{Context, anyhow};
use diesel::ConnectionError;
use diesel_async::{
    AsyncMigrationHarness, AsyncPgConnection, SimpleAsyncConnection,
    pooled_connection::{
        AsyncDieselConnectionManager, ManagerConfig, RecyclingMethod,
        deadpool::{Object, Pool},
    },
};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use futures_util::FutureExt;
use rustls_platform_verifier::ConfigVerifierExt;
use tokio::{runtime::Handle, time::timeout};
use tokio_postgres::{
    NoTls,
    config::{Host, SslMode},
};
use tokio_postgres_rustls::MakeRustlsConnect;

pub use self::{
    planner::check_per_row,
    prepared_query::{PreparedQuery, prepare_query},
};
use crate::error::{ApiError, ApiResult};

/// A query that takes `&Connection` can be pipelined: `try_join!` sends several in one round trip.
pub type Connection = AsyncPgConnection;
pub type PooledConnection = Object<Connection>;
/// A parsed `DATABASE_URL`.
pub type DatabaseAddress = tokio_postgres::Config;

pub const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
const CONNECTION_TIMEOUT: Duration = Duration::from_secs(10);
/// By default, a connection whose peer vanishes without a reset hangs for up to two hours.
const DEAD_PEER_TIMEOUT: Duration = Duration::from_secs(20);
const KEEPALIVE_INTERVAL: Duration = Duration::from_secs(5);
/// Frees the row locks of an instance that vanishes. A locked thread would block its calls.
const SESSION_SETTINGS: &str = "SET idle_in_transaction_session_timeout = '30s'";

#[derive(Clone)]
pub struct Database {
    address: DatabaseAddress,
    pool: Pool<Connection>,
}

impl Database {
    /// Opens connections on demand.
    pub fn new(address: DatabaseAddress, pool_size: usize) -> anyhow::Result<Self> {
        let mut manager_config = ManagerConfig::default();
        manager_config.recycling_method = RecyclingMethod::Fast;
        let (pool_address, runtime) = (address.clone(), Handle::current());
        manager_config.custom_setup = Box::new(move |_url| {
            // A connection opened on an HTTP worker's runtime would stall and stop with that worker.
            let address = pool_address.clone();
            let task = runtime.spawn(async move { open_pooled_connection(&address).await });
            async { task.await? }
                .map(|result| {
                    result.map_err(|error| ConnectionError::BadConnection(format!("{error:#}")))
                })
                .boxed()
        });
        let manager = AsyncDieselConnectionManager::new_with_config("", manager_config);
        let pool = Pool::builder(manager).max_size(pool_size).build()?;
        Ok(Self { address, pool })
    }

    pub async fn get_connection(&self) -> ApiResult<PooledConnection> {
        timeout(CONNECTION_TIMEOUT, self.pool.get())
            .await
            .map_err(|error| ApiError::service_unavailable("database", error))?
            .map_err(|error| ApiError::service_unavailable("database", error))
    }

    /// Opens a connection outside the pool, for session state such as LISTEN.
    pub async fn open_dedicated_connection(&self) -> anyhow::Result<Connection> {
        connect(&self.address).await
    }

    /// Needs the multi-threaded runtime. Instances that start together migrate one at a time.
    pub async fn run_migrations(&self) -> anyhow::Result<()> {
        let mut connection = self.open_dedicated_connection().await?;
        connection
            .batch_execute("SELECT pg_advisory_lock(hashtext('migrations'))")
            .await?;
        AsyncMigrationHarness::new(connection)
            .run_pending_migrations(MIGRATIONS)
            .map_err(|error| anyhow!("migration failed: {error}"))?;
        Ok(())
    }
}

async fn open_pooled_connection(address: &DatabaseAddress) -> anyhow::Result<Connection> {
    let mut connection = connect(address).await?;
    connection.batch_execute(planner::PLANNER_SETTINGS).await?;
    Ok(connection)
}

pub async fn connect(address: &DatabaseAddress) -> anyhow::Result<Connection> {
    let mut connection = open_connection(address).await?;
    connection.batch_execute(SESSION_SETTINGS).await?;
    Ok(connection)
}

async fn open_connection(address: &DatabaseAddress) -> anyhow::Result<Connection> {
    const FAILURE: &str = "cannot connect to PostgreSQL at DATABASE_URL";
    let mut address = address.clone();
    address
        .connect_timeout(CONNECTION_TIMEOUT)
        .tcp_user_timeout(DEAD_PEER_TIMEOUT)
        .keepalives_idle(KEEPALIVE_INTERVAL)
        .keepalives_interval(KEEPALIVE_INTERVAL);
    if requires_tls(&address) {
        let tls = MakeRustlsConnect::new(rustls::ClientConfig::with_platform_verifier()?);
        let (client, stream) = address
            .ssl_mode(SslMode::Require)
            .connect(tls)
            .await
            .context(FAILURE)?;
        Ok(Connection::try_from_client_and_connection(client, stream).await?)
    } else {
        let (client, stream) = address.connect(NoTls).await.context(FAILURE)?;
        Ok(Connection::try_from_client_and_connection(client, stream).await?)
    }
}

/// Without an explicit `sslmode`, every host but this machine needs verified TLS.
fn requires_tls(address: &DatabaseAddress) -> bool {
    match address.get_ssl_mode() {
        SslMode::Disable => false,
        SslMode::Prefer => address.get_hosts().iter().any(is_remote_host),
        _ => true,
    }
}

fn is_remote_host(host: &Host) -> bool {
    matches!(host, Host::Tcp(name)
        if name != "localhost" && !name.parse().is_ok_and(|ip: IpAddr| ip.is_loopback()))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn remote_host_requires_tls_by_default() {
        assert!(requires_tls(
            &"postgres://db.example/shopbell".parse().unwrap()
        ));
    }

    #[test]
    fn loopback_host_needs_no_tls() {
        assert!(!requires_tls(
            &"postgres://127.0.0.1/shopbell".parse().unwrap()
        ));
    }

    #[test]
    fn sslmode_disable_turns_tls_off() {
        assert!(!requires_tls(
            &"postgres://db.example/shopbell?sslmode=disable"
                .parse()
                .unwrap()
        ));
    }
}
