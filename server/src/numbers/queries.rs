use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};

use super::{NumberStatus, PhoneNumber};
use crate::{
    db::{Connection, ids::UserId, schema::phone_numbers},
    phone::E164,
};

/// Customers keep calling a released number, so nobody gets it for this long.
pub const QUARANTINE_DURATION: SignedDuration = SignedDuration::from_hours(45 * 24);

/// Returns the owner's reserved or active number, or else the one released last.
pub async fn find_number(
    connection: &mut Connection,
    user_id: UserId,
) -> QueryResult<Option<PhoneNumber>> {
    phone_numbers::table
        .filter(phone_numbers::user_id.eq(user_id))
        .order(phone_numbers::released_at.desc().nulls_first())
        .select(PhoneNumber::as_select())
        .first(connection)
        .await
        .optional()
}

/// Returns those of `numbers` that are active, in quarantine, or reserved by another owner.
pub async fn find_unavailable_numbers(
    connection: &mut Connection,
    user_id: UserId,
    numbers: &[&E164],
    now: Timestamp,
) -> QueryResult<Vec<E164>> {
    let is_active = phone_numbers::status.eq(NumberStatus::Active);
    let is_reserved = phone_numbers::reserved_until
        .gt(now)
        .and(phone_numbers::user_id.ne(user_id));
    let is_in_quarantine = phone_numbers::released_at.gt(now - QUARANTINE_DURATION);
    phone_numbers::table
        .filter(phone_numbers::e164.eq_any(numbers))
        .filter(is_reserved.or(is_in_quarantine).or(is_active))
        .select(phone_numbers::e164)
        .load(connection)
        .await
}
