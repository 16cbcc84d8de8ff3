use std::collections::HashMap;

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use super::{Contact, ContactSummary};
use crate::{
    db::{
        Connection,
        ids::{ContactId, UserId},
        schema::{contact_phones, contacts},
    },
    phone::RemoteAddress,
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
    connection: &mut Connection,
    user_id: UserId,
    remote_number: &RemoteAddress,
    time: Timestamp,
) -> QueryResult<()> {
    let contact_id = contact_phones::table
        .find((user_id, remote_number))
        .select(contact_phones::contact_id);
    diesel::update(contacts::table)
        .filter(contacts::id.eq_any(contact_id))
        .filter(contacts::last_activity_at.lt(time))
        .set(contacts::last_activity_at.eq(time))
        .execute(connection)
        .await?;
    Ok(())
}
