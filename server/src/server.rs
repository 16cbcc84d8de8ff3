//! Assembles the features into a running instance.

use std::{net::TcpListener, sync::Arc, time::Duration};

use actix_cors::Cors;
use actix_web::{
    App, HttpResponse, HttpServer,
    dev::ServerHandle,
    middleware::{Compress, Condition},
    web::{self, Data},
};
use tokio_cron_scheduler::JobScheduler;
use tracing_actix_web::TracingLogger;

use crate::{
    allocator::limit_retained_memory,
    calls::CallEngine,
    config::Config,
    db::Database,
    error::ApiError,
    http::{
        extractor_errors::configure_extractors, openapi, request_span::RequestSpan,
        service_config::ServiceConfig,
    },
    inbound::InboundHandler,
    jobs::{self, JobRegistry},
    providers::{Providers, carrier_events::CarrierEventHandler},
    state::AppState,
};

const REQUEST_DRAIN_TIMEOUT_SECONDS: u64 = 5;
/// Longer than proxies keep an idle connection. A request that crosses the server's close is lost.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(150);

/// Actix tests the path patterns one by one, so the busiest features come first.
fn configure_routes(config: &mut ServiceConfig) {
    crate::timeline::configure_routes(config);
    crate::messages::configure_routes(config);
    crate::http::health::configure_routes(config);
    crate::auth::configure_routes(config);
    crate::businesses::configure_routes(config);
    crate::notifications::configure_routes(config);
    crate::numbers::configure_routes(config);
    crate::subscriptions::configure_routes(config);
    crate::contacts::configure_routes(config);
    crate::availability::configure_routes(config);
    crate::voicemails::configure_routes(config);
    crate::calls::configure_routes(config);
    crate::campaigns::configure_routes(config);
    crate::search::configure_routes(config);
    crate::accounts::configure_routes(config);
}

pub fn build_job_registry() -> JobRegistry {
    let mut registry = JobRegistry::default();
    crate::auth::register_jobs(&mut registry);
    crate::businesses::register_jobs(&mut registry);
    crate::contacts::register_jobs(&mut registry);
    crate::notifications::register_jobs(&mut registry);
    crate::numbers::register_jobs(&mut registry);
    crate::messages::register_jobs(&mut registry);
    crate::subscriptions::register_jobs(&mut registry);
    crate::voicemails::register_jobs(&mut registry);
    crate::campaigns::register_jobs(&mut registry);
    crate::accounts::register_jobs(&mut registry);
    registry
}

pub fn build_openapi_document() -> utoipa::openapi::OpenApi {
    openapi::build_document(configure_routes)
}

/// Two TLS backends are linked, so one must be chosen before the first TLS configuration.
pub fn install_tls_provider() {
    // An error only means that it is installed already.
    let _ = rustls::crypto::aws_lc_rs::default_provider().install_default();
}

pub struct ServerOptions {
    pub config: Config,
    pub listener: TcpListener,
    /// Already migrated.
    pub database: Database,
    pub providers: Providers,
}

pub struct RunningServer {
    pub state: AppState,
    /// The entry point connects its carrier adapters to this.
    pub carrier_event_handler: Arc<dyn CarrierEventHandler>,
    pub call_engine: CallEngine,
    http_handle: ServerHandle,
    scheduler: JobScheduler,
}

/// Starts serving on the current multi-threaded runtime. `extra_routes` are the entry point's own.
pub async fn run_server(
    options: ServerOptions,
    extra_routes: impl Fn(&mut web::ServiceConfig) + Clone + Send + 'static,
) -> anyhow::Result<RunningServer> {
    limit_retained_memory();
    let state = AppState::new(options.config, options.database, options.providers)?;
    state.events.wait_until_listening().await;
    let call_engine = CallEngine::start_engine(&state).await?;

    let registry = Arc::new(build_job_registry());
    jobs::start_workers(&state, &registry);
    let scheduler = jobs::start_scheduler(&state, &registry).await?;

    let sign_in_limiter = Data::new(crate::auth::SignInLimiter::new(
        state.config.http.trusted_proxy_count,
    ));
    let carrier_event_handler: Arc<dyn CarrierEventHandler> =
        Arc::new(InboundHandler::new(state.clone(), call_engine.clone()));
    let handler_data = Data::from(carrier_event_handler.clone());
    let engine_data = Data::new(call_engine.clone());
    let id_token_verifier = Data::new(crate::auth::IdTokenVerifier::new(&state.config.identity));
    let http_handle = start_http_server(&state, options.listener, move |config| {
        config.app_data(sign_in_limiter.clone());
        config.app_data(handler_data.clone());
        config.app_data(id_token_verifier.clone());
        config.app_data(engine_data.clone());
        extra_routes(config);
        configure_routes(&mut ServiceConfig::Server(config));
    })?;
    Ok(RunningServer {
        state,
        carrier_event_handler,
        call_engine,
        http_handle,
        scheduler,
    })
}

fn start_http_server(
    state: &AppState,
    listener: TcpListener,
    configure_app: impl Fn(&mut web::ServiceConfig) + Clone + Send + 'static,
) -> anyhow::Result<ServerHandle> {
    let (worker_count, state) = (state.config.http.http_worker_count, state.clone());
    let mut http_server = HttpServer::new(move || {
        App::new()
            .app_data(state.clone())
            .configure(configure_extractors)
            .configure(&configure_app)
            .default_service(web::to(async || {
                HttpResponse::from_error(ApiError::not_found("route"))
            }))
            .wrap(Compress::default())
            .wrap(Condition::new(
                state.config.http.allows_any_origin,
                Cors::permissive(),
            ))
            .wrap(TracingLogger::<RequestSpan>::new())
    });
    if let Some(worker_count) = worker_count {
        http_server = http_server.workers(worker_count.get());
    }
    let http_server = http_server
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .tcp_nodelay(true)
        .disable_signals()
        .shutdown_timeout(REQUEST_DRAIN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run();
    let http_handle = http_server.handle();
    tokio::spawn(http_server);
    Ok(http_handle)
}

impl RunningServer {
    /// Lets running calls and jobs finish. HTTP stays up until then, because calls need it.
    pub async fn shut_down(mut self) -> anyhow::Result<()> {
        self.scheduler.shutdown().await?;
        self.state.drain_tasks().await;
        self.http_handle.stop(true).await;
        Ok(())
    }

    /// Stops the HTTP threads at once. Every other task ends with the runtime.
    pub async fn abort(self) {
        self.http_handle.stop(false).await;
    }
}
