//! Creates and drops development and test databases.

use anyhow::Context;
use diesel::{
    dsl::sql,
    sql_types::{Bool, Text},
};
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use shopbell::db::{Connection, Database, DatabaseAddress, connect};

use crate::{fakes::messaging::create_carrier_table, options::DevOptions};

pub async fn prepare_database(options: &DevOptions) -> anyhow::Result<Database> {
    create_missing_database(&options.database_url).await?;
    let database = Database::new(options.database_url.clone(), options.database_pool_size)?;
    database.run_migrations().await?;
    create_carrier_table(&database).await?;
    Ok(database)
}

pub async fn create_missing_database(address: &DatabaseAddress) -> anyhow::Result<()> {
    let name = get_database_name(address)?;
    let mut connection = connect_to_maintenance_database(address).await?;
    let exists = sql::<Bool>("EXISTS (SELECT FROM pg_database WHERE datname = ")
        .bind::<Text, _>(name)
        .sql(")");
    if !diesel::select(exists)
        .get_result::<bool>(&mut connection)
        .await?
    {
        let statement = format!(
            "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0",
            quote_identifier(name)
        );
        connection
            .batch_execute(&statement)
            .await
            .context("cannot create the database of DATABASE_URL")?;
    }
    Ok(())
}

pub async fn drop_database(address: &DatabaseAddress) -> anyhow::Result<()> {
    let name = quote_identifier(get_database_name(address)?);
    let mut connection = connect_to_maintenance_database(address).await?;
    Ok(connection
        .batch_execute(&format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
        .await?)
}

/// With `false`, cuts every connection to this one database and refuses new ones.
pub async fn set_database_reachable(
    address: &DatabaseAddress,
    is_reachable: bool,
) -> anyhow::Result<()> {
    let name = get_database_name(address)?;
    let mut connection = connect_to_maintenance_database(address).await?;
    let statement = format!(
        "ALTER DATABASE {} ALLOW_CONNECTIONS {is_reachable}",
        quote_identifier(name)
    );
    connection.batch_execute(&statement).await?;
    if !is_reachable {
        diesel::sql_query(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
             WHERE datname = $1 AND usename = current_user",
        )
        .bind::<Text, _>(name)
        .execute(&mut connection)
        .await?;
    }
    Ok(())
}

async fn connect_to_maintenance_database(address: &DatabaseAddress) -> anyhow::Result<Connection> {
    connect(address.clone().dbname("postgres")).await
}

fn get_database_name(address: &DatabaseAddress) -> anyhow::Result<&str> {
    address
        .get_dbname()
        .context("DATABASE_URL names no database")
}

fn quote_identifier(identifier: &str) -> String {
    format!("\"{}\"", identifier.replace('"', "\"\""))
}
