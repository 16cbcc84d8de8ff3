use diesel::{
    dsl::{self, array, auto_type, case_when, exists},
    prelude::*,
    sql_types::{self, Text},
};
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::OptOutSource;
use crate::{
    db::{
        ids::{ContactId, LabelId},
        schema::{contact_labels, contact_phones, contacts, number_flags},
    },
    phone::{E164, RemoteAddress},
};

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ContactSource {
    Manual,
    Device,
    Square,
}

/// What a row of calls or texts shows about its contact.
#[derive(Clone, Debug, Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = contacts)]
#[serde(rename_all = "camelCase")]
pub struct ContactSummary {
    pub id: ContactId,
    /// Empty for a contact that has only a number.
    pub name: String,
    pub vip: bool,
    pub muted: bool,
    #[diesel(select_expression = array(query_label_ids()))]
    #[diesel(select_expression_type = dsl::array<sql_types::Uuid, query_label_ids>)]
    pub label_ids: Vec<LabelId>,
}

/// Returns the contact's name, or else the formatted number.
pub fn get_display_name(contact: Option<&ContactSummary>, remote_number: &RemoteAddress) -> String {
    match contact {
        Some(contact) if !contact.name.is_empty() => contact.name.clone(),
        _ => remote_number.format_for_display(),
    }
}

#[derive(Clone, Debug, Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = contacts)]
#[serde(rename_all = "camelCase")]
pub struct Contact {
    pub id: ContactId,
    /// Empty for a contact that has only a number.
    pub name: String,
    /// Never empty. The first is the main number.
    #[diesel(select_expression = array(query_phones()))]
    #[diesel(select_expression_type = dsl::array<Text, query_phones>)]
    pub phones: Vec<E164>,
    pub email: Option<String>,
    pub notes: Option<String>,
    pub source: ContactSource,
    pub external_id: Option<String>,
    pub vip: bool,
    pub muted: bool,
    /// True when any of `phones` is blocked.
    #[diesel(select_expression = has_blocked_number())]
    pub blocked: bool,
    /// True when any of `phones` is opted out.
    #[diesel(select_expression = has_opt_out())]
    pub opted_out: bool,
    /// True when the customer sent an opt-out keyword. The owner cannot undo that opt-out.
    #[diesel(select_expression = has_customer_opt_out())]
    pub opted_out_by_customer: bool,
    #[diesel(select_expression = array(query_label_ids()))]
    #[diesel(select_expression_type = dsl::array<sql_types::Uuid, query_label_ids>)]
    pub label_ids: Vec<LabelId>,
    /// The time of the latest call or text, if there is one.
    #[diesel(select_expression = select_last_activity())]
    pub last_activity_at: Option<Timestamp>,
    pub created_at: Timestamp,
}

#[auto_type]
fn query_label_ids() -> _ {
    contact_labels::table
        .filter(contact_labels::contact_id.eq(contacts::id))
        .order(contact_labels::label_id)
        .select(contact_labels::label_id)
}

#[auto_type]
fn query_phones() -> _ {
    contact_phones::table
        .filter(contact_phones::contact_id.eq(contacts::id))
        .order(contact_phones::position)
        .select(contact_phones::e164)
}

#[auto_type]
fn query_number_flags() -> _ {
    let is_same_number = number_flags::user_id
        .eq(contact_phones::user_id)
        .and(number_flags::remote_number.eq(contact_phones::e164));
    contact_phones::table
        .inner_join(number_flags::table.on(is_same_number))
        .filter(contact_phones::contact_id.eq(contacts::id))
        // Without an OFFSET, PostgreSQL can answer EXISTS by hashing the flags of every owner.
        .offset(0_i64)
}

#[auto_type]
fn has_blocked_number() -> _ {
    exists(query_number_flags().filter(number_flags::blocked))
}

#[auto_type]
fn has_opt_out() -> _ {
    exists(query_number_flags().filter(number_flags::opt_out_source.is_not_null()))
}

#[auto_type]
fn has_customer_opt_out() -> _ {
    let customer: OptOutSource = OptOutSource::Customer;
    exists(query_number_flags().filter(number_flags::opt_out_source.eq(customer)))
}

#[auto_type]
fn select_last_activity() -> _ {
    let epoch: Timestamp = Timestamp::UNIX_EPOCH;
    case_when::<_, _, sql_types::Timestamptz>(
        contacts::last_activity_at.gt(epoch),
        contacts::last_activity_at,
    )
}
