use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::models::{BlockedNumber, NumberFlags, RemoteParty};
use crate::{
    contacts::ContactSummary,
    db::{
        Connection,
        ids::UserId,
        schema::{contact_phones, contacts, number_flags, users},
    },
    error::ApiResult,
    http::pagination::{Page, PageQuery},
    phone::RemoteAddress,
    text::remove_nul,
};

/// Reads the contact and the flags of `remote_number` in one query.
pub async fn get_remote_party(
    mut connection: &Connection,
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
        .get_result(&mut connection)
        .await?;
    Ok(RemoteParty {
        contact,
        flags: flags.unwrap_or_default(),
    })
}

pub async fn load_blocked_numbers(
    connection: &mut Connection,
    user_id: UserId,
    page: &PageQuery,
) -> ApiResult<Page<BlockedNumber>> {
    let last_number = remove_nul(&page.decode_cursor::<String>()?.unwrap_or_default());
    let is_its_phone = contact_phones::user_id
        .eq(number_flags::user_id)
        .and(contact_phones::e164.eq(number_flags::remote_number));
    let rows: Vec<BlockedNumber> = number_flags::table
        .left_join(contact_phones::table.on(is_its_phone))
        .left_join(contacts::table.on(contacts::id.eq(contact_phones::contact_id)))
        .filter(number_flags::user_id.eq(user_id))
        .filter(number_flags::blocked)
        .filter(number_flags::remote_number.gt(last_number))
        .order(number_flags::remote_number)
        .limit(page.get_row_limit())
        .select((
            number_flags::remote_number,
            Option::<ContactSummary>::as_select(),
        ))
        .load::<(RemoteAddress, Option<ContactSummary>)>(connection)
        .await?
        .into_iter()
        .map(|(remote_number, contact)| BlockedNumber {
            remote_number,
            contact,
        })
        .collect();
    Ok(Page::from_rows(rows, page, |row| row.remote_number.clone()))
}
