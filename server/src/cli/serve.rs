//! Builds the production adapters and runs the server on them.

use std::{
    net::{IpAddr, TcpListener},
    num::NonZeroUsize,
    sync::Arc,
};

use anyhow::Context;
use clap::Args;
use shopbell::{
    adapters::{
        inventory::NumberInventory,
        messaging::{CarrierMessaging, MessagingArgs},
        push::{PushArgs, PushGateway},
        sip::{SipArgs, SipTrunk},
        smtp::{SmtpArgs, SmtpMailer},
        speech::{SpeechArgs, SpeechClient},
    },
    config::Config,
    db::{Database, DatabaseAddress},
    providers::{Providers, clock::SystemClock, speech::SpeechProvider},
    server::{ServerOptions, run_server},
};
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

/// At lower levels, rsipstack logs whole SIP messages, with numbers and digests.
const SIP_LOG_DIRECTIVE: &str = "rsipstack=error";

#[derive(Args)]
pub struct ServeOptions {
    /// Local address of the HTTP API, which belongs behind a TLS proxy.
    #[arg(long, env, default_value = "127.0.0.1")]
    host: IpAddr,

    /// TCP port of the HTTP API.
    #[arg(long, env, default_value_t = 8080)]
    port: u16,

    /// Pooled PostgreSQL connections. The instance opens two more.
    #[arg(long, env, default_value = "16")]
    database_pool_size: NonZeroUsize,

    /// Log filter, such as "info" or "info,shopbell=debug".
    #[arg(long, env, default_value = "info")]
    rust_log: String,

    #[command(flatten)]
    config: Config,
    #[command(flatten, next_help_heading = "Calls")]
    sip: SipArgs,
    #[command(flatten, next_help_heading = "Texts and pictures")]
    messaging: MessagingArgs,
    #[command(flatten, next_help_heading = "Mail")]
    smtp: SmtpArgs,
    #[command(flatten, next_help_heading = "Push")]
    push: PushArgs,
    #[command(flatten, next_help_heading = "Speech")]
    speech: SpeechArgs,
}

impl ServeOptions {
    pub async fn run(self, address: DatabaseAddress) -> anyhow::Result<()> {
        start_logging(&self.rust_log)?;
        let mut termination = signal(SignalKind::terminate())?;
        let database = Database::new(address.clone(), self.database_pool_size.get())?;
        let country = *self
            .config
            .allowed_countries
            .first()
            .context("ALLOWED_COUNTRIES is empty")?;
        let trunk = Arc::new(SipTrunk::bind(&self.sip, country).await?);
        let messaging = Arc::new(CarrierMessaging::new(
            &self.messaging,
            database.clone(),
            Arc::new(SystemClock),
            country,
        )?);
        let providers = self.build_providers(address, trunk.clone(), messaging.clone())?;
        let listener = TcpListener::bind((self.host, self.port)).with_context(|| {
            format!("cannot listen on HOST {} and PORT {}", self.host, self.port)
        })?;
        database.run_migrations().await?;

        let options = ServerOptions {
            config: self.config,
            listener,
            database,
            providers,
        };
        let route_messaging = messaging.clone();
        let server = run_server(options, move |config| {
            route_messaging.configure_routes(config)
        })
        .await?;
        trunk.start_receiving(server.carrier_event_handler.clone())?;
        messaging.start_receiving(server.carrier_event_handler.clone());

        tokio::select! {
            _ = termination.recv() => {}
            result = tokio::signal::ctrl_c() => result?,
        }
        tracing::info!("draining calls and jobs");
        server.shut_down().await?;
        tokio::join!(trunk.shut_down(), messaging.shut_down());
        Ok(())
    }

    fn build_providers(
        &self,
        address: DatabaseAddress,
        trunk: Arc<SipTrunk>,
        messaging: Arc<CarrierMessaging>,
    ) -> anyhow::Result<Providers> {
        let speech = SpeechClient::from_args(&self.speech)?;
        Ok(Providers {
            clock: Arc::new(SystemClock),
            mail: Arc::new(SmtpMailer::new(&self.smtp)?),
            messaging,
            numbers: Arc::new(NumberInventory::new(Database::new(address, 1)?)),
            push: Arc::new(PushGateway::new(&self.push, Arc::new(SystemClock))?),
            speech: speech.map(|client| Arc::new(client) as Arc<dyn SpeechProvider>),
            voice: trunk,
        })
    }
}

fn start_logging(directives: &str) -> anyhow::Result<()> {
    let filter = EnvFilter::try_new(directives).context("RUST_LOG is invalid")?;
    tracing_subscriber::fmt()
        .json()
        .with_env_filter(filter.add_directive(SIP_LOG_DIRECTIVE.parse()?))
        .init();
    Ok(())
}
