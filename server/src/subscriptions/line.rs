//! What calls and texts need to know about a provisioned number, read in one query.

use diesel::{dsl::auto_type, prelude::*};
use diesel_async::RunQueryDsl;
use jiff::{Timestamp, tz::TimeZone};

use super::{SubscriptionState, SubscriptionTerms};
use crate::{
    businesses::RegistrationStatus,
    db::{
        Connection,
        ids::UserId,
        schema::{businesses, phone_numbers, subscriptions, users},
    },
    error::{ApiError, ApiResult, ErrorCode},
    numbers::NumberStatus,
    phone::{Country, E164},
};

#[derive(Clone)]
pub struct Line {
    pub user_id: UserId,
    pub e164: E164,
    pub display_name: String,
    pub country: Country,
    pub timezone: TimeZone,
    pub registration_status: RegistrationStatus,
    pub subscription_state: SubscriptionState,
    pub is_suspended_by_operator: bool,
}

impl Line {
    pub fn is_suspended(&self) -> bool {
        self.check_active().is_err()
    }

    /// The guard of every outbound call and text.
    pub fn check_active(&self) -> ApiResult<()> {
        if self.is_suspended_by_operator {
            return Err(ApiError::new(
                ErrorCode::AccountSuspended,
                "the operator suspended this account",
            ));
        }
        check_subscription(self.subscription_state)
    }
}

pub fn check_subscription(state: SubscriptionState) -> ApiResult<()> {
    if state.allows_calls_and_texts() {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::SubscriptionRequired,
        format!("subscription state is {state:?}"),
    ))
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = businesses)]
struct LineRow {
    user_id: UserId,
    #[diesel(select_expression = phone_numbers::e164)]
    e164: E164,
    display_name: String,
    country: Country,
    timezone: String,
    registration_status: RegistrationStatus,
    #[diesel(embed)]
    terms: SubscriptionTerms,
    #[diesel(select_expression = users::suspended_at.is_not_null())]
    is_suspended_by_operator: bool,
}

impl LineRow {
    fn into_line(self, now: Timestamp) -> ApiResult<Line> {
        Ok(Line {
            user_id: self.user_id,
            e164: self.e164,
            display_name: self.display_name,
            country: self.country,
            timezone: TimeZone::get(&self.timezone).map_err(anyhow::Error::new)?,
            registration_status: self.registration_status,
            subscription_state: self.terms.get_state(now),
            is_suspended_by_operator: self.is_suspended_by_operator,
        })
    }
}

#[auto_type(no_type_alias)]
fn query_lines() -> _ {
    let active_status: NumberStatus = NumberStatus::Active;
    users::table
        .inner_join(businesses::table)
        .inner_join(phone_numbers::table)
        .inner_join(subscriptions::table)
        .filter(phone_numbers::status.eq(active_status))
}

pub async fn find_line(
    connection: &mut Connection,
    user_id: UserId,
    now: Timestamp,
) -> ApiResult<Option<Line>> {
    let row = query_lines()
        .filter(users::id.eq(user_id))
        .select(LineRow::as_select())
        .get_result(connection)
        .await;
    row.optional()?.map(|row| row.into_line(now)).transpose()
}

pub async fn find_line_by_number(
    connection: &mut Connection,
    e164: &E164,
    now: Timestamp,
) -> ApiResult<Option<Line>> {
    let row = query_lines()
        .filter(phone_numbers::e164.eq(e164))
        .select(LineRow::as_select())
        .get_result(connection)
        .await;
    row.optional()?.map(|row| row.into_line(now)).transpose()
}

/// Returns the owner's line, suspended or not.
pub async fn get_line(
    connection: &mut Connection,
    user_id: UserId,
    now: Timestamp,
) -> ApiResult<Line> {
    find_line(connection, user_id, now)
        .await?
        .ok_or_else(|| ApiError::new(ErrorCode::NumberRequired, "owner has no provisioned number"))
}

/// Returns the owner's line if it may call and text.
pub async fn require_active_line(
    connection: &mut Connection,
    user_id: UserId,
    now: Timestamp,
) -> ApiResult<Line> {
    let line = get_line(connection, user_id, now).await?;
    line.check_active()?;
    Ok(line)
}
