use diesel::{prelude::*, sql_types::Text};
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{db::schema::businesses, define_id};

define_id!(BusinessId);

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum BusinessType {
    SoleProp,
    Llc,
    Corp,
    Other,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum RegistrationStatus {
    Draft,
    Pending,
    Approved,
    Rejected,
}

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    Serialize,
    Deserialize,
    ToSchema,
    clap::ValueEnum,
    diesel::types::Enum,
)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "camelCase")]
pub enum BusinessField {
    LegalName,
    Type,
    Country,
    Region,
    TaxId,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = businesses)]
#[serde(rename_all = "camelCase")]
pub struct Business {
    pub id: BusinessId,
    pub legal_name: String,
    pub display_name: String,
    #[serde(rename = "type")]
    pub business_type: BusinessType,
    pub country: String,
    pub region: String,
    /// The last four characters of the tax ID. The API never returns the whole ID.
    pub tax_id_suffix: Option<String>,
    pub timezone: String,
    pub registration_status: RegistrationStatus,
    pub rejection_reason: Option<String>,
    /// The field that the rejection is about, if the reviewer named one.
    pub rejected_field: Option<BusinessField>,
    pub submitted_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusinessRequest {
    pub legal_name: String,
    /// Default: the legal name.
    pub display_name: Option<String>,
    #[serde(rename = "type")]
    pub business_type: BusinessType,
    pub country: String,
    pub region: String,
    /// Omit it to keep the stored ID. An empty string removes it.
    pub tax_id: Option<String>,
    /// The phone's IANA zone. Only the first submission reads it. Default: UTC.
    pub timezone: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DisplayNameRequest {
    pub display_name: String,
}
