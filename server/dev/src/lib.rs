//! The real server with fake providers, the `/dev` routes and demo data.

pub mod call_load;
pub mod database;
pub mod event_client;
pub mod fakes;
pub mod flood;
pub mod options;
pub mod phone_client;
pub mod polling;
mod routes;
pub mod seed;

use std::net::TcpListener;

use actix_web::web::Data;
use anyhow::Context;
use shopbell::server::{RunningServer, ServerOptions, install_tls_provider, run_server};
use url::Url;

use crate::{fakes::Fakes, options::DevOptions};

pub struct DevServer {
    pub url: Url,
    pub server: RunningServer,
    pub fakes: Data<Fakes>,
}

pub async fn start_dev_server(options: DevOptions) -> anyhow::Result<DevServer> {
    install_tls_provider();
    let database = database::prepare_database(&options).await?;
    let listener = TcpListener::bind((options.host, options.port))
        .with_context(|| format!("cannot listen on PORT {}", options.port))?;
    let url: Url = format!("http://{}", listener.local_addr()?).parse()?;

    let fakes = Data::new(Fakes::new(&database));
    if let Some(time) = options.frozen_time {
        fakes.clock.freeze_at(time);
    }
    let mut providers = fakes.to_providers();
    if !options.speech_enabled {
        providers.speech = None;
    }
    let server_options = ServerOptions {
        config: options.build_config(&url)?,
        providers,
        listener,
        database,
    };
    let route_fakes = fakes.clone();
    let server = run_server(server_options, move |config| {
        config
            .app_data(route_fakes.clone())
            .configure(routes::configure_routes);
    })
    .await?;

    fakes.messaging.connect(&server.carrier_event_handler);

    let dev_server = DevServer { url, server, fakes };
    if options.seed_demo {
        seed::seed_demo_business(&dev_server).await?;
    }
    Ok(dev_server)
}
