use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    contacts::ContactSource,
    db::ids::{ContactId, LabelId},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportRequest {
    pub source: ContactSource,
    /// At most 10,000 records.
    pub contacts: Vec<ImportRecord>,
    /// Given to every added and merged contact.
    #[serde(default)]
    pub label_ids: Vec<LabelId>,
}

/// One entry of an address book, as its source holds it.
#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportRecord {
    pub name: Option<String>,
    pub phones: Vec<String>,
    pub email: Option<String>,
    /// The entry's ID in its source.
    pub external_id: Option<String>,
}

/// The three counts add up to the number of submitted records.
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportResult {
    pub added_count: usize,
    pub merged_count: usize,
    pub skipped_count: usize,
    /// The distinct contacts that took a record, and therefore have the labels.
    pub contact_count: usize,
    pub merged: Vec<MergedRecord>,
    pub skipped: Vec<SkippedRecord>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MergedRecord {
    /// The record's index in the request.
    pub index: usize,
    pub contact_id: ContactId,
    /// The contact's name after the merge.
    pub name: String,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct SkippedRecord {
    /// The record's index in the request.
    pub index: usize,
    pub reason: SkipReason,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportSkipReason)]
pub enum SkipReason {
    NoNumber,
    MissingAreaCode,
    InvalidNumber,
}
