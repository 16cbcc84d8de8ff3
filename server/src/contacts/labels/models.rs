use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::db::{
    ids::{ContactId, LabelId},
    schema::labels,
};

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = labels)]
#[serde(rename_all = "camelCase")]
pub struct Label {
    pub id: LabelId,
    pub name: String,
    /// `#RRGGBB` in upper case.
    pub color: String,
    // Triggers on `contact_labels` maintain the column.
    pub contact_count: i64,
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
