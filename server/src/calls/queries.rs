//! The queries of a live call.

use diesel::{
    prelude::*,
    result::{DatabaseErrorKind::UniqueViolation, Error::DatabaseError},
};
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};

use super::models::{CallHeader, CallOutcome, CallProgress};
use crate::{
    db::{
        Connection,
        ids::{CallId, UserId},
        schema::{calls, threads, users},
    },
    messages::Direction,
};

pub const LEASE_DURATION: SignedDuration = SignedDuration::from_secs(10);

/// Returns false when the ID exists, or `progress` needs the line and another call holds it.
pub async fn insert_call(
    connection: &mut Connection,
    header: &CallHeader,
    progress: CallProgress,
) -> QueryResult<bool> {
    let lease = calls::lease_expires_at.eq(header.at + LEASE_DURATION);
    let row_count = diesel::insert_into(calls::table)
        .values((header, progress, lease))
        .on_conflict_do_nothing()
        .execute(connection)
        .await?;
    Ok(row_count == 1)
}

/// Returns false when `progress` needs the line and another call holds it.
pub async fn store_progress(
    connection: &mut Connection,
    call_id: CallId,
    progress: CallProgress,
) -> QueryResult<bool> {
    let result = diesel::update(calls::table.find(call_id))
        .filter(calls::outcome.is_null())
        .set(progress)
        .execute(connection)
        .await;
    match result {
        Err(DatabaseError(UniqueViolation, _)) => Ok(false),
        _ => result.map(|_row_count| true),
    }
}

pub async fn is_call_id_taken(connection: &mut Connection, call_id: CallId) -> QueryResult<bool> {
    diesel::select(diesel::dsl::exists(calls::table.find(call_id)))
        .get_result(connection)
        .await
}

pub async fn get_outcome(
    connection: &mut Connection,
    call_id: CallId,
) -> QueryResult<Option<CallOutcome>> {
    calls::table
        .find(call_id)
        .select(calls::outcome)
        .get_result(connection)
        .await
}

pub async fn store_outcome(
    connection: &mut Connection,
    header: &CallHeader,
    progress: CallProgress,
    outcome: CallOutcome,
) -> QueryResult<usize> {
    let is_missed = header.direction == Direction::In && outcome == CallOutcome::Missed;
    diesel::update(calls::table.find(header.id))
        .set((
            progress,
            calls::outcome.eq(outcome),
            calls::is_read.eq(!is_missed),
        ))
        .execute(connection)
        .await
}

/// True when the owner has texted the caller since the call started, as with "Reply with text".
pub async fn has_later_manual_text(
    connection: &mut Connection,
    header: &CallHeader,
) -> QueryResult<bool> {
    let thread = threads::table
        .find(header.thread_id)
        .filter(threads::last_manual_text_at.gt(header.at));
    diesel::select(diesel::dsl::exists(thread))
        .get_result(connection)
        .await
}

pub async fn renew_leases(
    connection: &mut Connection,
    call_ids: &[CallId],
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(calls::table.filter(calls::id.eq_any(call_ids)))
        .set(calls::lease_expires_at.eq(now + LEASE_DURATION))
        .execute(connection)
        .await
}

/// A call whose account is suspended or deleted.
#[derive(Queryable)]
pub struct DisabledAccountCall {
    pub id: CallId,
    pub user_id: UserId,
    pub is_account_deleted: bool,
}

pub async fn find_disabled_account_calls(
    connection: &mut Connection,
    call_ids: &[CallId],
) -> QueryResult<Vec<DisabledAccountCall>> {
    let is_deleted = users::deleted_at.is_not_null();
    calls::table
        .inner_join(users::table)
        .filter(calls::id.eq_any(call_ids))
        .filter(is_deleted.or(users::suspended_at.is_not_null()))
        .select((calls::id, calls::user_id, is_deleted))
        .load(connection)
        .await
}

/// An unfinished call whose lease has expired.
#[derive(Queryable, Selectable)]
#[diesel(table_name = calls)]
pub struct AbandonedCall {
    #[diesel(embed)]
    pub header: CallHeader,
    #[diesel(embed)]
    pub progress: CallProgress,
    pub lease_expires_at: Timestamp,
}

pub async fn find_abandoned_calls(
    connection: &mut Connection,
    now: Timestamp,
) -> QueryResult<Vec<AbandonedCall>> {
    calls::table
        .filter(calls::outcome.is_null())
        .filter(calls::lease_expires_at.le(now))
        .select(AbandonedCall::as_select())
        .load(connection)
        .await
}
