use std::collections::HashSet;

use diesel::{
    dsl::not,
    prelude::*,
    sql_types::{Array, Uuid},
};
use diesel_async::RunQueryDsl;

use super::models::LabelAssignment;
use crate::{
    auth::lock_user,
    contacts::{
        listing::{ContactFilter, load_contact_ids},
        storing::discard_cached_plans,
    },
    db::{
        Connection,
        ids::{ContactId, LabelId, UserId},
        schema::{contact_labels, labels},
    },
    error::{ApiError, ApiResult},
    events::Event,
    state::AppState,
};

pub async fn apply_assignment(
    state: &AppState,
    user_id: UserId,
    assignment: &LabelAssignment,
) -> ApiResult<()> {
    let contact_ids = &assignment.contact_ids;
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    discard_cached_plans(&mut transaction).await?;
    check_contacts_exist(&mut transaction, user_id, contact_ids).await?;
    check_labels_exist(&mut transaction, user_id, &assignment.remove_label_ids).await?;
    diesel::sql_query(
        "DELETE FROM contact_labels WHERE label_id = ANY($1) AND contact_id = ANY($2)",
    )
    .bind::<Array<Uuid>, _>(&assignment.remove_label_ids)
    .bind::<Array<Uuid>, _>(contact_ids)
    .execute(&mut transaction)
    .await?;
    let added_ids = &assignment.add_label_ids;
    add_labels(&mut transaction, user_id, contact_ids, added_ids).await?;
    transaction.publish_event(user_id, Event::ContactsChanged);
    transaction.commit().await
}

pub async fn replace_contact_labels(
    connection: &mut Connection,
    user_id: UserId,
    contact_id: ContactId,
    label_ids: &[LabelId],
) -> ApiResult<()> {
    diesel::delete(contact_labels::table)
        .filter(contact_labels::contact_id.eq(contact_id))
        .filter(not(contact_labels::label_id.eq_any(label_ids)))
        .execute(connection)
        .await?;
    add_labels(connection, user_id, &[contact_id], label_ids).await
}

/// Gives each of `label_ids` to each of `contact_ids` that lacks it.
pub async fn add_labels(
    connection: &mut Connection,
    user_id: UserId,
    contact_ids: &[ContactId],
    label_ids: &[LabelId],
) -> ApiResult<()> {
    if label_ids.is_empty() {
        return Ok(());
    }
    check_labels_exist(connection, user_id, label_ids).await?;
    let distinct_label_ids: HashSet<&LabelId> = label_ids.iter().collect();
    diesel::sql_query(
        "INSERT INTO contact_labels (contact_id, label_id)
         SELECT * FROM unnest($1) AS contact_id CROSS JOIN unnest($2) AS label_id
         ON CONFLICT DO NOTHING",
    )
    .bind::<Array<Uuid>, _>(contact_ids)
    .bind::<Array<Uuid>, _>(Vec::from_iter(distinct_label_ids))
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails with `not_found` unless every one of `label_ids` belongs to the owner.
pub async fn check_labels_exist(
    connection: &mut Connection,
    user_id: UserId,
    label_ids: &[LabelId],
) -> ApiResult<()> {
    let owned_ids: Vec<LabelId> = labels::table
        .filter(labels::user_id.eq(user_id))
        .select(labels::id)
        .load(connection)
        .await?;
    if !label_ids
        .iter()
        .all(|label_id| owned_ids.contains(label_id))
    {
        return Err(ApiError::not_found("label"));
    }
    Ok(())
}

async fn check_contacts_exist(
    connection: &mut Connection,
    user_id: UserId,
    contact_ids: &[ContactId],
) -> ApiResult<()> {
    let owned_ids = load_contact_ids(connection, user_id, &ContactFilter::default()).await?;
    let owned_ids: HashSet<ContactId> = owned_ids.into_iter().collect();
    if !contact_ids
        .iter()
        .all(|contact_id| owned_ids.contains(contact_id))
    {
        return Err(ApiError::not_found("contact"));
    }
    Ok(())
}
