//! Connecting a number at the carrier, and giving it back.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};

use super::{
    NumberStatus, PhoneNumber, queries::QUARANTINE_DURATION, reservation::build_unavailable_error,
};
use crate::{
    db::{ids::UserId, schema::phone_numbers},
    error::{ApiError, ApiResult},
    events::Event,
    jobs::{Job, JobRegistry, NewJob},
    phone::E164,
    state::AppState,
    transaction::Transaction,
};

/// Provisions the owner's reserved number. A lapsed reservation counts until another owner takes
/// the number. An active number is returned unchanged.
pub async fn activate_reserved_number(
    state: &AppState,
    transaction: &mut Transaction,
    user_id: UserId,
) -> ApiResult<PhoneNumber> {
    let number = phone_numbers::table
        .filter(phone_numbers::user_id.eq(user_id))
        .filter(phone_numbers::released_at.is_null())
        .select(PhoneNumber::as_select())
        .for_update()
        .get_result(transaction)
        .await
        .optional()?
        .ok_or_else(build_unavailable_error)?;
    if number.status == NumberStatus::Active {
        return Ok(number);
    }
    let carrier_ref = state
        .providers
        .numbers
        .provision_number(&number.e164)
        .await
        .map_err(|error| ApiError::service_unavailable("carrier", error))?;
    transaction.publish_event(user_id, Event::AccountChanged);
    Ok(diesel::update(phone_numbers::table.find(number.id))
        .set((
            phone_numbers::status.eq(NumberStatus::Active),
            phone_numbers::carrier_ref.eq(carrier_ref),
            phone_numbers::reserved_until.eq(None::<Timestamp>),
        ))
        .returning(PhoneNumber::as_returning())
        .get_result(transaction)
        .await?)
}

/// Ends the owner's reservation or releases the active number, whichever exists.
pub async fn release_number(
    transaction: &mut Transaction,
    user_id: UserId,
    now: Timestamp,
) -> ApiResult<()> {
    let owner_numbers = phone_numbers::table.filter(phone_numbers::user_id.eq(user_id));
    diesel::delete(owner_numbers.filter(phone_numbers::status.eq(NumberStatus::Reserved)))
        .execute(transaction)
        .await?;
    let released_number =
        diesel::update(owner_numbers.filter(phone_numbers::status.eq(NumberStatus::Active)))
            .set((
                phone_numbers::status.eq(NumberStatus::Released),
                phone_numbers::released_at.eq(now),
            ))
            .returning(phone_numbers::e164)
            .get_result(transaction)
            .await
            .optional()?;
    if let Some(e164) = released_number {
        // The job has no owner, so that it survives the erasure of the account.
        let job = NewJob::without_owner(&ReturnNumberToCarrier { e164 });
        // Returned earlier, numbers in quarantine would crowd the free ones out of every search.
        transaction
            .enqueue_job(job.with_run_at(now + QUARANTINE_DURATION))
            .await?;
    }
    transaction.publish_event(user_id, Event::AccountChanged);
    Ok(())
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<ReturnNumberToCarrier>();
}

#[derive(Serialize, Deserialize)]
struct ReturnNumberToCarrier {
    e164: E164,
}

impl Job for ReturnNumberToCarrier {
    const KIND: &'static str = "return_number_to_carrier";
    /// About a day of retries.
    const MAX_ATTEMPT_COUNT: i32 = 300;

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        state.providers.numbers.release_number(&self.e164).await
    }
}
