use diesel::{prelude::*, query_dsl::methods::FilterDsl};
use diesel_async::RunQueryDsl;

use super::{NumberFlags, OptOutSource, RemoteParty};
use crate::{
    contacts::ContactSummary,
    db::{
        Connection,
        ids::UserId,
        schema::{contact_phones, contacts, number_flags, users},
    },
    events::Event,
    phone::RemoteAddress,
    transaction::Transaction,
};

/// Reads the contact and the flags of `remote_number` in one query.
pub async fn get_remote_party(
    connection: &mut Connection,
    user_id: UserId,
    remote_number: &RemoteAddress,
) -> QueryResult<RemoteParty> {
    let is_its_phone = contact_phones::user_id
        .eq(users::id)
        .and(contact_phones::e164.eq(remote_number.clone()));
    let is_its_flags = number_flags::user_id
        .eq(users::id)
        .and(number_flags::remote_number.eq(remote_number.clone()));
    let (contact, flags): (_, Option<NumberFlags>) = users::table
        .find(user_id)
        .left_join(contact_phones::table.on(is_its_phone))
        .left_join(contacts::table.on(contacts::id.eq(contact_phones::contact_id)))
        .left_join(number_flags::table.on(is_its_flags))
        .select((
            Option::<ContactSummary>::as_select(),
            Option::<NumberFlags>::as_select(),
        ))
        .get_result(connection)
        .await?;
    Ok(RemoteParty {
        contact,
        flags: flags.unwrap_or_default(),
    })
}

/// Applies a customer's opt-out or opt-in keyword. Returns false when it changes nothing.
pub async fn set_customer_opt_out(
    transaction: &mut Transaction,
    user_id: UserId,
    remote_number: &RemoteAddress,
    is_opted_out: bool,
) -> QueryResult<bool> {
    let changed_count = if is_opted_out {
        let source = OptOutSource::Customer;
        let upsert = diesel::insert_into(number_flags::table)
            .values((
                number_flags::user_id.eq(user_id),
                number_flags::remote_number.eq(remote_number),
                number_flags::opt_out_source.eq(source),
            ))
            .on_conflict((number_flags::user_id, number_flags::remote_number))
            .do_update()
            .set(number_flags::opt_out_source.eq(source));
        FilterDsl::filter(
            upsert,
            number_flags::opt_out_source.is_distinct_from(source),
        )
        .execute(transaction)
        .await?
    } else {
        diesel::update(number_flags::table.find((user_id, remote_number)))
            .filter(number_flags::opt_out_source.is_not_null())
            .set(number_flags::opt_out_source.eq(None::<OptOutSource>))
            .execute(transaction)
            .await?
    };
    if changed_count > 0 {
        transaction.publish_event(user_id, Event::ContactsChanged);
    }
    Ok(changed_count > 0)
}
