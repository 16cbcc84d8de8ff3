use std::process::ExitCode;

use clap::{Parser, Subcommand};
use shopbell::server::{build_openapi_document, install_tls_provider};
use shopbell_dev::{
    call_load::{CallLoadOptions, measure_call_load},
    database::{create_missing_database, drop_database},
    flood::{FloodOptions, run_flood},
    options::DevOptions,
    start_dev_server,
};
use tracing_subscriber::EnvFilter;

/// Serves Shopbell with fake providers and the customer simulator.
#[derive(Parser)]
struct Arguments {
    #[command(flatten)]
    options: DevOptions,
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Prints the OpenAPI document.
    Openapi,
    /// Creates the database of DATABASE_URL, without tables.
    CreateDatabase,
    /// Drops the database of DATABASE_URL.
    DropDatabase,
    /// Holds many calls on a running dev server, and prints frame loss and delay as JSON.
    CallLoad(CallLoadOptions),
    /// Loads the dev server on this machine with sign-in requests and stalled sockets.
    Flood(FloodOptions),
}

#[tokio::main]
async fn main() -> ExitCode {
    install_tls_provider();
    let filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn,shopbell_dev=info".into());
    tracing_subscriber::fmt().with_env_filter(filter).init();
    match run_command(Arguments::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(arguments: Arguments) -> anyhow::Result<()> {
    match arguments.command {
        Some(Command::Openapi) => println!("{}", build_openapi_document().to_pretty_json()?),
        Some(Command::CreateDatabase) => {
            create_missing_database(&arguments.options.database_url).await?
        }
        Some(Command::DropDatabase) => drop_database(&arguments.options.database_url).await?,
        Some(Command::CallLoad(options)) => {
            println!("{}", serde_json::json!(measure_call_load(&options).await?))
        }
        Some(Command::Flood(options)) => {
            println!("{}", serde_json::json!(run_flood(&options).await?))
        }
        None => {
            let dev_server = start_dev_server(arguments.options).await?;
            println!("Listening on {}", dev_server.url);
            tokio::signal::ctrl_c().await?;
            dev_server.server.abort().await;
        }
    }
    Ok(())
}
