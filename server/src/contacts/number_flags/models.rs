use diesel::{prelude::*, sql_types::Text};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{contacts::ContactSummary, db::schema::number_flags};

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
