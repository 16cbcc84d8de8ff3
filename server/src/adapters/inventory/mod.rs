//! Numbers from the operator's own inventory. Registrations wait for the operator's review.

mod csv_file;

use anyhow::ensure;
use async_trait::async_trait;
use diesel::{prelude::*, upsert::excluded};
use diesel_async::{AsyncConnection, RunQueryDsl};

pub use self::csv_file::parse_inventory_file;
use crate::{
    db::{Connection, Database, ids::UserId, schema::number_inventory},
    phone::{Country, E164},
    providers::numbers::{AvailableNumber, NumberProvider, NumberQuery, RegistrationReview},
    text::build_contains_pattern,
};

/// Keeps an INSERT below PostgreSQL's limit on bind parameters.
const ROWS_PER_INSERT: usize = 5000;

#[derive(Debug, PartialEq, Insertable)]
#[diesel(table_name = number_inventory)]
pub struct InventoryEntry {
    e164: E164,
    country: String,
    national_number: String,
    locality: String,
    search_text: String,
}

/// Adds new numbers and updates the locality of known ones, in one transaction.
pub async fn store_entries(
    connection: &mut Connection,
    entries: &[InventoryEntry],
) -> QueryResult<()> {
    connection
        .transaction(async |connection| {
            for chunk in entries.chunks(ROWS_PER_INSERT) {
                diesel::insert_into(number_inventory::table)
                    .values(chunk)
                    .on_conflict(number_inventory::e164)
                    .do_update()
                    .set((
                        number_inventory::locality.eq(excluded(number_inventory::locality)),
                        number_inventory::search_text.eq(excluded(number_inventory::search_text)),
                    ))
                    .execute(connection)
                    .await?;
            }
            Ok(())
        })
        .await
}

pub struct NumberInventory {
    database: Database,
}

impl NumberInventory {
    /// `database` needs its own pool: a provisioning caller already holds one of the server's connections.
    pub fn new(database: Database) -> Self {
        Self { database }
    }

    async fn set_provisioned(&self, number: &E164, is_provisioned: bool) -> anyhow::Result<()> {
        let updated_count = diesel::update(number_inventory::table.find(number))
            .set(number_inventory::is_provisioned.eq(is_provisioned))
            .execute(&mut self.database.get_connection().await?)
            .await?;
        ensure!(updated_count == 1, "{number:?} is not in the inventory");
        Ok(())
    }
}

#[async_trait]
impl NumberProvider for NumberInventory {
    async fn search_numbers(
        &self,
        country: Country,
        query: &NumberQuery,
        limit: usize,
    ) -> anyhow::Result<Vec<AvailableNumber>> {
        let free_numbers = number_inventory::table
            .filter(number_inventory::country.eq(country.to_string()))
            .filter(number_inventory::is_provisioned.eq(false))
            .into_boxed();
        let matches = match query {
            NumberQuery::Prefix(digits) => {
                free_numbers.filter(number_inventory::national_number.like(format!("{digits}%")))
            }
            NumberQuery::City(city) => free_numbers
                .filter(number_inventory::search_text.like(build_contains_pattern(city))),
        };
        let rows = matches
            .order(number_inventory::e164)
            .limit(limit.try_into()?)
            .select((number_inventory::e164, number_inventory::locality))
            .load(&mut self.database.get_connection().await?)
            .await?;
        Ok(rows
            .into_iter()
            .map(|(e164, locality)| AvailableNumber { e164, locality })
            .collect())
    }

    async fn find_number(&self, number: &E164) -> anyhow::Result<Option<AvailableNumber>> {
        let locality = number_inventory::table
            .find(number)
            .select(number_inventory::locality)
            .get_result(&mut self.database.get_connection().await?)
            .await
            .optional()?;
        Ok(locality.map(|locality| AvailableNumber {
            e164: number.clone(),
            locality,
        }))
    }

    async fn provision_number(&self, number: &E164) -> anyhow::Result<String> {
        self.set_provisioned(number, true).await?;
        Ok(number.to_string())
    }

    async fn release_number(&self, number: &E164) -> anyhow::Result<()> {
        self.set_provisioned(number, false).await
    }

    async fn submit_registration(&self, _user_id: UserId) -> anyhow::Result<RegistrationReview> {
        Ok(RegistrationReview::Pending)
    }
}
