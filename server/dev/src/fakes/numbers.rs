//! An inventory of every 555 number in a few area codes. It approves each registration at once.

use std::collections::HashSet;

use anyhow::ensure;
use async_trait::async_trait;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use shopbell::{
    db::{Database, ids::UserId, schema::phone_numbers},
    numbers::NumberStatus,
    phone::{Country, E164},
    providers::numbers::{AvailableNumber, NumberProvider, NumberQuery, RegistrationReview},
    text::fold_for_search,
};

use super::faults::SharedFaults;

const AREAS: [(Country, &str, &str); 16] = [
    (Country::US, "415", "San Francisco, CA"),
    (Country::US, "510", "Oakland, CA"),
    (Country::US, "213", "Los Angeles, CA"),
    (Country::US, "206", "Seattle, WA"),
    (Country::US, "503", "Portland, OR"),
    (Country::US, "602", "Phoenix, AZ"),
    (Country::US, "303", "Denver, CO"),
    (Country::US, "512", "Austin, TX"),
    (Country::US, "312", "Chicago, IL"),
    (Country::US, "404", "Atlanta, GA"),
    (Country::US, "305", "Miami, FL"),
    (Country::US, "212", "New York, NY"),
    (Country::US, "617", "Boston, MA"),
    (Country::CA, "416", "Toronto, ON"),
    (Country::CA, "514", "Montréal, QC"),
    (Country::CA, "604", "Vancouver, BC"),
];
/// Searches skip 555-01XX, which demo and test customers use.
const OFFERED_LINE_NUMBERS: std::ops::Range<u32> = 2000..10_000;

pub struct FakeNumbers {
    database: Database,
    faults: SharedFaults,
}

impl FakeNumbers {
    pub fn new(database: Database, faults: SharedFaults) -> Self {
        Self { database, faults }
    }

    fn check_available(&self) -> anyhow::Result<()> {
        ensure!(
            !self.faults.read().carrier_unavailable,
            "fault carrierUnavailable is set"
        );
        Ok(())
    }

    async fn load_provisioned_numbers(&self) -> anyhow::Result<HashSet<E164>> {
        let numbers = phone_numbers::table
            .filter(phone_numbers::status.eq(NumberStatus::Active))
            .select(phone_numbers::e164)
            .load(&mut self.database.get_connection().await?)
            .await?;
        Ok(HashSet::from_iter(numbers))
    }
}

#[async_trait]
impl NumberProvider for FakeNumbers {
    async fn search_numbers(
        &self,
        country: Country,
        query: &NumberQuery,
        limit: usize,
    ) -> anyhow::Result<Vec<AvailableNumber>> {
        self.check_available()?;
        let provisioned_numbers = self.load_provisioned_numbers().await?;
        let (prefix, city) = match query {
            NumberQuery::Prefix(prefix) => (prefix.as_str(), ""),
            NumberQuery::City(city) => ("", city.as_str()),
        };
        let numbers = AREAS
            .into_iter()
            .filter(|(area_country, _, locality)| {
                *area_country == country && fold_for_search(locality).contains(city)
            })
            .filter(|(_, area_code, _)| {
                area_code.starts_with(prefix) || prefix.starts_with(area_code)
            })
            .flat_map(|(_, area_code, locality)| {
                OFFERED_LINE_NUMBERS
                    .filter_map(move |line_number| {
                        format!("+1{area_code}555{line_number}").parse().ok()
                    })
                    .map(|e164| AvailableNumber {
                        e164,
                        locality: locality.to_owned(),
                    })
            })
            .filter(|number| number.e164.as_str()["+1".len()..].starts_with(prefix))
            .filter(|number| !provisioned_numbers.contains(&number.e164));
        Ok(numbers.take(limit).collect())
    }

    async fn find_number(&self, number: &E164) -> anyhow::Result<Option<AvailableNumber>> {
        self.check_available()?;
        let area = AREAS
            .into_iter()
            .find(|(_, area_code, _)| number.as_str().starts_with(&format!("+1{area_code}555")));
        Ok(area.map(|(_, _, locality)| AvailableNumber {
            e164: number.clone(),
            locality: locality.to_owned(),
        }))
    }

    async fn provision_number(&self, number: &E164) -> anyhow::Result<String> {
        self.check_available()?;
        Ok(format!("fake{number}"))
    }

    async fn release_number(&self, _number: &E164) -> anyhow::Result<()> {
        self.check_available()
    }

    async fn submit_registration(&self, _user_id: UserId) -> anyhow::Result<RegistrationReview> {
        self.check_available()?;
        Ok(RegistrationReview::Approved)
    }
}
