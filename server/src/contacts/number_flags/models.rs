use diesel::{prelude::*, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::{contacts::ContactSummary, db::schema::number_flags, phone::RemoteAddress};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum OptOutSource {
    /// An opt-out keyword. Only an opt-in keyword ends it.
    Customer,
    /// Recorded by the owner, who can undo it.
    Owner,
}

#[derive(Clone, Copy, Debug, Default, Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = number_flags)]
#[serde(rename_all = "camelCase")]
pub struct NumberFlags {
    pub blocked: bool,
    /// Null unless the number is opted out of campaigns and auto-replies.
    pub opt_out_source: Option<OptOutSource>,
    /// Exempts the number from the spam rule.
    pub not_spam: bool,
}

impl NumberFlags {
    pub fn is_opted_out(&self) -> bool {
        self.opt_out_source.is_some()
    }
}

/// What an owner has stored about one remote number.
#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct RemoteParty {
    #[schema(required)]
    pub contact: Option<ContactSummary>,
    pub flags: NumberFlags,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlockedNumber {
    pub remote_number: RemoteAddress,
    #[schema(required)]
    pub contact: Option<ContactSummary>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct RemoteNumberQuery {
    pub remote_number: String,
}

/// An omitted flag keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NumberFlagChanges {
    /// A number as typed, a short code, a sender name, or `anonymous` for withheld callers.
    pub remote_number: String,
    /// For a saved number, applies to every number of its contact.
    pub blocked: Option<bool>,
    /// Records or undoes the owner's opt-out, with the same scope as `blocked`.
    pub opted_out: Option<bool>,
    pub not_spam: Option<bool>,
}
