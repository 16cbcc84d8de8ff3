use async_trait::async_trait;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    db::ids::UserId,
    phone::{Country, E164},
};

#[derive(Clone, Debug, PartialEq, Eq)]
pub enum NumberQuery {
    /// Leading digits of the national number, usually an area code. Empty matches every number.
    Prefix(String),
    /// Part of a city's name, in the form of `text::fold_for_search`.
    City(String),
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct AvailableNumber {
    pub e164: E164,
    /// City and region, such as `San Francisco, CA`.
    pub locality: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum RegistrationReview {
    /// The result is recorded later, with `businesses::record_review`.
    Pending,
    Approved,
}

/// The carrier's number inventory and business registration. Reservations are kept by the server.
#[async_trait]
pub trait NumberProvider: Send + Sync {
    /// Returns up to `limit` numbers that are not provisioned.
    async fn search_numbers(
        &self,
        country: Country,
        query: &NumberQuery,
        limit: usize,
    ) -> anyhow::Result<Vec<AvailableNumber>>;

    /// Returns `None` when `number` is not in the inventory.
    async fn find_number(&self, number: &E164) -> anyhow::Result<Option<AvailableNumber>>;

    /// Routes `number` to this server and returns the carrier's reference. Idempotent.
    async fn provision_number(&self, number: &E164) -> anyhow::Result<String>;

    /// Returns `number` to the inventory. Idempotent.
    async fn release_number(&self, number: &E164) -> anyhow::Result<()>;

    /// Starts the review of the registration that is stored for `user_id`.
    async fn submit_registration(&self, user_id: UserId) -> anyhow::Result<RegistrationReview>;
}
