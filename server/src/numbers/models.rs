use diesel::{prelude::*, sql_types::Text};
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::{db::schema::phone_numbers, define_id, phone::E164};

define_id!(PhoneNumberId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum NumberStatus {
    Reserved,
    Active,
    /// An active number whose subscription is expired or whose account is suspended.
    Suspended,
    Released,
}

#[derive(Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[diesel(table_name = phone_numbers)]
#[serde(rename_all = "camelCase")]
pub struct PhoneNumber {
    pub id: PhoneNumberId,
    pub e164: E164,
    pub locality: String,
    pub status: NumberStatus,
    /// After this time another owner can take the number. Until one does, it can still be activated.
    pub reserved_until: Option<Timestamp>,
}

#[derive(Deserialize, IntoParams)]
pub struct NumberSearchQuery {
    /// An area code or a city.
    #[serde(default)]
    pub area: String,
}

#[derive(Deserialize, ToSchema)]
pub struct ReservationRequest {
    pub e164: String,
}
