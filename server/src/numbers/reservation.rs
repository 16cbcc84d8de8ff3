use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::SignedDuration;

use super::{
    models::{NumberStatus, PhoneNumber, PhoneNumberId},
    queries::{find_number, find_unavailable_numbers},
};
use crate::{
    auth::lock_user,
    db::{ids::UserId, schema::phone_numbers},
    error::{ApiError, ApiResult, ErrorCode},
    events::Event,
    phone::E164,
    state::AppState,
};

const RESERVATION_DURATION: SignedDuration = SignedDuration::from_mins(10);

/// Replaces the owner's reservation. When `e164` is taken, the earlier reservation stays.
pub async fn reserve_number(
    state: &AppState,
    user_id: UserId,
    e164: &E164,
) -> ApiResult<PhoneNumber> {
    let inventory_number = state
        .providers
        .numbers
        .find_number(e164)
        .await
        .map_err(|error| ApiError::service_unavailable("carrier", error))?
        .ok_or_else(build_unavailable_error)?;
    let now = state.now();

    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    let current_number = find_number(&mut transaction, user_id).await?;
    if current_number.is_some_and(|number| number.status == NumberStatus::Active) {
        return Err(ApiError::new(
            ErrorCode::NumberAlreadyActive,
            "owner already has an active number",
        ));
    }
    if !find_unavailable_numbers(&mut transaction, user_id, &[e164], now)
        .await?
        .is_empty()
    {
        return Err(build_unavailable_error());
    }

    let is_lapsed_on_this_number = phone_numbers::e164
        .eq(e164)
        .and(phone_numbers::reserved_until.le(now));
    diesel::delete(phone_numbers::table)
        .filter(phone_numbers::status.eq(NumberStatus::Reserved))
        .filter(
            phone_numbers::user_id
                .eq(user_id)
                .or(is_lapsed_on_this_number),
        )
        .execute(&mut transaction)
        .await?;
    let reservation = PhoneNumber {
        id: PhoneNumberId::generate_id(),
        e164: inventory_number.e164,
        locality: inventory_number.locality,
        status: NumberStatus::Reserved,
        reserved_until: Some(now + RESERVATION_DURATION),
    };
    // The unique index on e164 decides between concurrent owners.
    let inserted_count = diesel::insert_into(phone_numbers::table)
        .values((&reservation, phone_numbers::user_id.eq(user_id)))
        .on_conflict_do_nothing()
        .execute(&mut transaction)
        .await?;
    if inserted_count == 0 {
        return Err(build_unavailable_error());
    }
    transaction.publish_event(user_id, Event::AccountChanged);
    transaction.commit().await?;
    Ok(reservation)
}

pub fn build_unavailable_error() -> ApiError {
    ApiError::new(
        ErrorCode::NumberUnavailable,
        "number is not available to this owner",
    )
}
