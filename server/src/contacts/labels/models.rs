use diesel::{dsl::auto_type, prelude::*};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::db::{
    ids::{ContactId, LabelId},
    schema::{contact_labels, labels},
};

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = labels)]
#[serde(rename_all = "camelCase")]
pub struct Label {
    pub id: LabelId,
    pub name: String,
    /// `#RRGGBB` in upper case.
    pub color: String,
    #[diesel(select_expression = count_labeled_contacts())]
    pub contact_count: i64,
}

#[auto_type]
fn count_labeled_contacts() -> _ {
    contact_labels::table
        .filter(contact_labels::label_id.eq(labels::id))
        .count()
        .single_value()
        .assume_not_null()
}

#[derive(Deserialize, ToSchema)]
pub struct LabelRequest {
    /// At most 30 characters, and unique ignoring case.
    pub name: String,
    /// `#RRGGBB`.
    pub color: String,
}

/// An omitted field keeps its value.
#[derive(Deserialize, ToSchema)]
pub struct LabelChanges {
    pub name: Option<String>,
    pub color: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LabelAssignment {
    pub contact_ids: Vec<ContactId>,
    #[serde(default)]
    pub add_label_ids: Vec<LabelId>,
    #[serde(default)]
    pub remove_label_ids: Vec<LabelId>,
}
