//! The operator's commands.

mod accounts;
mod numbers;
mod registrations;
mod serve;

use anyhow::Context;
use clap::Parser;
use shopbell::db::{Database, DatabaseAddress, connect};

/// The Shopbell server. Every command reads PostgreSQL's address from DATABASE_URL.
#[derive(Parser)]
#[command(version)]
pub enum Command {
    /// Applies pending migrations, then serves until SIGTERM or Ctrl-C.
    Serve(Box<serve::ServeOptions>),
    /// Applies pending migrations.
    Migrate,
    /// Manages the inventory of numbers that the trunk routes to this server.
    #[command(subcommand)]
    Numbers(numbers::NumbersCommand),
    /// Records the carrier's review of business registrations.
    #[command(subcommand)]
    Registrations(registrations::RegistrationsCommand),
    /// Suspends and resumes accounts.
    #[command(subcommand)]
    Accounts(accounts::AccountsCommand),
}

pub async fn run_command(command: Command) -> anyhow::Result<()> {
    let address = read_database_address()?;
    match command {
        Command::Serve(options) => options.run(address).await,
        Command::Migrate => Database::new(address, 1)?.run_migrations().await,
        Command::Numbers(command) => command.run(&mut connect(&address).await?).await,
        Command::Registrations(command) => command.run(&mut connect(&address).await?).await,
        Command::Accounts(command) => command.run(&mut connect(&address).await?).await,
    }
}

/// Not a clap argument, because clap would print an invalid value, password included.
fn read_database_address() -> anyhow::Result<DatabaseAddress> {
    let database_url = std::env::var("DATABASE_URL").context("DATABASE_URL is not set")?;
    database_url.parse().context("DATABASE_URL is invalid")
}
