//! Creation, update and deletion of one contact.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;

use super::{
    Contact, ContactSource,
    details::{ContactDetails, parse_email, parse_name, parse_notes, parse_phones},
    get_contact,
    labels::replace_contact_labels,
    number_flags::{set_blocked, set_owner_opt_out},
    queries::find_contacts_by_phones,
    storing::{check_contact_limit, store_contacts},
};
use crate::{
    auth::lock_user,
    businesses::get_country,
    db::{
        Connection,
        ids::{ContactId, LabelId, UserId},
        schema::contacts,
    },
    error::{ApiError, ApiResult, ErrorCode},
    events::Event,
    state::AppState,
    transaction::Transaction,
};

#[derive(Deserialize, ToSchema)]
pub struct ContactRequest {
    /// May be empty.
    pub name: String,
    /// 1 to 10 numbers as typed. The first is the main number.
    pub phones: Vec<String>,
    #[serde(flatten)]
    pub fields: OptionalContactFields,
}

/// An omitted field keeps its value.
#[derive(Deserialize, ToSchema)]
pub struct ContactChanges {
    #[schema(nullable = false)]
    pub name: Option<String>,
    #[schema(nullable = false)]
    pub phones: Option<Vec<String>>,
    #[serde(flatten)]
    pub fields: OptionalContactFields,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OptionalContactFields {
    /// Null or an empty string removes it.
    #[serde(default, deserialize_with = "deserialize_null_as_empty")]
    pub email: Option<String>,
    /// Null or an empty string removes it.
    #[serde(default, deserialize_with = "deserialize_null_as_empty")]
    pub notes: Option<String>,
    #[schema(nullable = false)]
    pub vip: Option<bool>,
    #[schema(nullable = false)]
    pub muted: Option<bool>,
    /// Applies to every number of the contact.
    #[schema(nullable = false)]
    pub blocked: Option<bool>,
    /// Records or undoes the owner's opt-out for every number of the contact.
    #[schema(nullable = false)]
    pub opted_out: Option<bool>,
    /// Replaces the contact's labels.
    #[schema(nullable = false)]
    pub label_ids: Option<Vec<LabelId>>,
}

fn deserialize_null_as_empty<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    Ok(Some(Option::deserialize(deserializer)?.unwrap_or_default()))
}

pub async fn create_contact(
    state: &AppState,
    user_id: UserId,
    request: ContactRequest,
) -> ApiResult<Contact> {
    let changes = ContactChanges {
        name: Some(request.name),
        phones: Some(request.phones),
        fields: request.fields,
    };
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    check_contact_limit(&mut transaction, user_id, 1).await?;
    let details = ContactDetails::create_empty();
    commit_changes(transaction, user_id, details, changes, state.now()).await
}

pub async fn update_contact(
    state: &AppState,
    user_id: UserId,
    contact_id: ContactId,
    mut changes: ContactChanges,
) -> ApiResult<Contact> {
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    let contact = get_contact(&mut transaction, user_id, contact_id).await?;
    if contact.blocked && changes.phones.is_some() {
        // A number added to a blocked contact is blocked too.
        changes.fields.blocked.get_or_insert(true);
    }
    commit_changes(transaction, user_id, contact.into(), changes, state.now()).await
}

/// History and number flags refer to the number, so both outlive the contact.
pub async fn delete_contact(
    state: &AppState,
    user_id: UserId,
    contact_id: ContactId,
) -> ApiResult<()> {
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    let deleted_count = diesel::delete(contacts::table.find(contact_id))
        .filter(contacts::user_id.eq(user_id))
        .execute(&mut transaction)
        .await?;
    if deleted_count == 0 {
        return Err(ApiError::not_found("contact"));
    }
    transaction.publish_event(user_id, Event::ContactsChanged);
    transaction.commit().await
}

async fn commit_changes(
    mut transaction: Transaction,
    user_id: UserId,
    stored_details: ContactDetails,
    changes: ContactChanges,
    now: Timestamp,
) -> ApiResult<Contact> {
    let details = parse_details(&mut transaction, user_id, &stored_details, &changes).await?;
    let fields = changes.fields;
    // An inbound text also locks the flags before the contact, so the two cannot deadlock.
    let numbers: Vec<&str> = details.phones.iter().map(|phone| phone.as_str()).collect();
    if let Some(is_blocked) = fields.blocked {
        set_blocked(&mut transaction, user_id, &numbers, is_blocked).await?;
    }
    if let Some(is_opted_out) = fields.opted_out {
        set_owner_opt_out(&mut transaction, user_id, &numbers, is_opted_out).await?;
    }
    if details != stored_details {
        check_phones_unused(&mut transaction, user_id, &details).await?;
        let source = ContactSource::Manual;
        store_contacts(&mut transaction, user_id, &[&details], source, now).await?;
    }
    if fields.vip.is_some() || fields.muted.is_some() {
        diesel::update(contacts::table.find(details.id))
            .set((
                fields.vip.map(|vip| contacts::vip.eq(vip)),
                fields.muted.map(|muted| contacts::muted.eq(muted)),
            ))
            .execute(&mut transaction)
            .await?;
    }
    if let Some(label_ids) = fields.label_ids {
        replace_contact_labels(&mut transaction, user_id, details.id, &label_ids).await?;
    }
    let contact = get_contact(&mut transaction, user_id, details.id).await?;
    transaction.publish_event(user_id, Event::ContactsChanged);
    transaction.commit().await?;
    Ok(contact)
}

async fn parse_details(
    connection: &mut Connection,
    user_id: UserId,
    stored_details: &ContactDetails,
    changes: &ContactChanges,
) -> ApiResult<ContactDetails> {
    let mut details = stored_details.clone();
    if let Some(name) = &changes.name {
        details.name = parse_name(name)?;
    }
    if let Some(phones) = &changes.phones {
        details.phones = parse_phones(phones, get_country(connection, user_id).await?)?;
    }
    if let Some(email) = &changes.fields.email {
        details.email = parse_email(email)?;
    }
    if let Some(notes) = &changes.fields.notes {
        details.notes = parse_notes(notes)?;
    }
    Ok(details)
}

async fn check_phones_unused(
    connection: &mut Connection,
    user_id: UserId,
    details: &ContactDetails,
) -> ApiResult<()> {
    let phones: Vec<_> = details.phones.iter().collect();
    let matches = find_contacts_by_phones(connection, user_id, &phones).await?;
    match matches.iter().find(|contact| contact.id != details.id) {
        Some(contact) => Err(ApiError::new(
            ErrorCode::NumberAlreadySaved,
            format!("one of phones belongs to contact {}", contact.id),
        )),
        None => Ok(()),
    }
}
