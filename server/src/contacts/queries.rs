use std::collections::HashMap;

use diesel::{
    dsl::sql,
    prelude::*,
    sql_types::{Array, Bool, Text, Timestamptz, Uuid},
};
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use super::{Contact, ContactSummary};
use crate::{
    db::{
        Connection,
        ids::{ContactId, UserId},
        prepare_query,
        schema::{contact_phones, contacts},
    },
    phone::{E164, RemoteAddress},
};

pub async fn get_contact(
    connection: &mut Connection,
    user_id: UserId,
    contact_id: ContactId,
) -> QueryResult<Contact> {
    contacts::table
        .find(contact_id)
        .filter(contacts::user_id.eq(user_id))
        .select(Contact::as_select())
        .get_result(connection)
        .await
}

/// Returns every contact that has one of `phones`.
pub async fn find_contacts_by_phones(
    connection: &mut Connection,
    user_id: UserId,
    phones: &[&E164],
) -> QueryResult<Vec<Contact>> {
    // Diesel caches no statement with an SQL literal, so the plan always fits the size of `phones`.
    let is_listed = sql::<Bool>("e164 = ANY(")
        .bind::<Array<Text>, _>(phones)
        .sql(")");
    let contact_ids = contact_phones::table
        .filter(contact_phones::user_id.eq(user_id))
        .filter(is_listed)
        .select(contact_phones::contact_id);
    contacts::table
        .filter(contacts::id.eq_any(contact_ids))
        .select(Contact::as_select())
        .load(connection)
        .await
}

pub async fn load_saved_numbers(
    connection: &mut Connection,
    user_id: UserId,
) -> QueryResult<Vec<E164>> {
    contact_phones::table
        .filter(contact_phones::user_id.eq(user_id))
        .select(contact_phones::e164)
        .load(connection)
        .await
}

/// Returns the contact of each of `remote_numbers` that is saved.
pub async fn find_contact_summaries(
    connection: &mut Connection,
    user_id: UserId,
    remote_numbers: &[&RemoteAddress],
) -> QueryResult<HashMap<RemoteAddress, ContactSummary>> {
    let rows: Vec<(RemoteAddress, ContactSummary)> = contact_phones::table
        .inner_join(contacts::table)
        .filter(contact_phones::user_id.eq(user_id))
        .filter(contact_phones::e164.eq_any(remote_numbers))
        .select((contact_phones::e164, ContactSummary::as_select()))
        .load(connection)
        .await?;
    Ok(rows.into_iter().collect())
}

/// Records a call or text at `time` for the contact that has `remote_number`, if there is one.
pub async fn record_contact_activity(
    mut connection: &Connection,
    user_id: UserId,
    remote_number: &RemoteAddress,
    time: Timestamp,
) -> QueryResult<()> {
    prepare_query(
        "UPDATE contacts SET last_activity_at = $time
         WHERE id = (SELECT contact_id FROM contact_phones WHERE user_id = $user_id AND e164 = $e164)
             AND last_activity_at < $time",
    )
    .bind::<Uuid>("user_id", user_id)
    .bind::<Text>("e164", remote_number)
    .bind::<Timestamptz>("time", time)
    .execute(&mut connection)
    .await?;
    Ok(())
}
