use std::path::PathBuf;

use anyhow::Context;
use clap::Subcommand;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use shopbell::{
    adapters::inventory::{parse_inventory_file, store_entries},
    db::{
        Connection,
        schema::{number_inventory, phone_numbers, users},
    },
    phone::Country,
};

#[derive(Subcommand)]
pub enum NumbersCommand {
    /// Adds the numbers of a CSV file with the columns number, city and region.
    Import {
        file: PathBuf,
        /// Country of the numbers that have no country code.
        #[arg(long, default_value = "US")]
        country: Country,
    },
    /// Prints every number with its locality and its owner, separated by tabs.
    List,
}

impl NumbersCommand {
    pub async fn run(self, connection: &mut Connection) -> anyhow::Result<()> {
        match self {
            Self::Import { file, country } => {
                let content = std::fs::read(&file)
                    .with_context(|| format!("cannot read {}", file.display()))?;
                let entries = parse_inventory_file(&content, country)?;
                store_entries(connection, &entries).await?;
                println!("Numbers imported: {}", entries.len());
                Ok(())
            }
            Self::List => print_numbers(connection).await,
        }
    }
}

async fn print_numbers(connection: &mut Connection) -> anyhow::Result<()> {
    let is_current = phone_numbers::e164
        .eq(number_inventory::e164)
        .and(phone_numbers::released_at.is_null());
    let rows: Vec<(String, String, Option<String>)> = number_inventory::table
        .left_join(phone_numbers::table.on(is_current))
        .left_join(users::table.on(users::id.nullable().eq(phone_numbers::user_id)))
        .order(number_inventory::e164)
        .select((
            number_inventory::e164,
            number_inventory::locality,
            users::email.nullable(),
        ))
        .load(connection)
        .await?;
    println!("number\tlocality\towner");
    for (e164, locality, email) in rows {
        println!("{e164}\t{locality}\t{}", email.unwrap_or_default());
    }
    Ok(())
}
