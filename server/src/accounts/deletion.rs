//! Ends an account at once, and erases its data afterwards.

use anyhow::ensure;
use diesel::{
    dsl::{exists, not},
    prelude::*,
};
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};

use crate::{
    auth::{EmailAddress, unlink_identities},
    contacts::enqueue_square_revocation,
    db::{
        Connection,
        ids::UserId,
        rate_limit::delete_subject_windows,
        schema::{
            calls, jobs, phone_numbers, sessions, sign_in_codes, smpp_inbound_segments, users,
        },
    },
    error::ApiResult,
    jobs::{Job, JobRegistry, NewJob, Queue},
    numbers::release_number,
    state::AppState,
};

pub async fn close_account(state: &AppState, user_id: UserId) -> ApiResult<()> {
    let mut transaction = state.begin_transaction().await?;
    diesel::update(users::table.find(user_id))
        .set(users::deleted_at.eq(state.now()))
        .execute(&mut transaction)
        .await?;
    diesel::delete(sessions::table.filter(sessions::user_id.eq(user_id)))
        .execute(&mut transaction)
        .await?;
    // Queued texts and campaigns advance only through their jobs.
    diesel::delete(jobs::table.filter(jobs::user_id.eq(user_id)))
        .execute(&mut transaction)
        .await?;
    release_number(&mut transaction, user_id, state.now()).await?;
    unlink_identities(&mut transaction, user_id).await?;
    enqueue_square_revocation(&mut transaction, user_id).await?;
    transaction
        .enqueue_job(NewJob::new(user_id, &EraseAccount { user_id }))
        .await?;
    transaction.commit().await?;
    state.events.disconnect_user(user_id);
    Ok(())
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<EraseAccount>();
}

#[derive(Serialize, Deserialize)]
struct EraseAccount {
    user_id: UserId,
}

impl Job for EraseAccount {
    const KIND: &'static str = "erase_account";
    const QUEUE: Queue = Queue::Slow;
    const MAX_ATTEMPT_COUNT: i32 = i32::MAX;

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        // A call in progress could still store a recording.
        ensure!(
            !has_live_call(state, self.user_id).await?,
            "a call of the account is still in progress"
        );
        Ok(erase_data(state, self.user_id).await?)
    }
}

async fn has_live_call(state: &AppState, user_id: UserId) -> ApiResult<bool> {
    let live_calls = calls::table
        .filter(calls::user_id.eq(user_id))
        .filter(calls::outcome.is_null());
    Ok(diesel::select(exists(live_calls))
        .get_result(&mut state.get_connection().await?)
        .await?)
}

/// Deleting the user's row cascades to every other row, this job's included, so the files go first.
async fn erase_data(state: &AppState, user_id: UserId) -> ApiResult<()> {
    state.storage.delete_owner_files(user_id).await?;
    let mut transaction = state.begin_transaction().await?;
    delete_inbound_segments(&mut transaction, user_id).await?;
    let email: EmailAddress = diesel::delete(users::table.find(user_id))
        .returning(users::email)
        .get_result(&mut transaction)
        .await?;
    diesel::delete(sign_in_codes::table.find(&email))
        .execute(&mut transaction)
        .await?;
    delete_subject_windows(&mut transaction, email.as_str()).await?;
    delete_subject_windows(&mut transaction, &user_id.to_string()).await?;
    transaction.commit().await
}

/// Segments of long texts have no owner, only a recipient. A number that the account lost long
/// ago may belong to another owner by now.
async fn delete_inbound_segments(
    connection: &mut Connection,
    user_id: UserId,
) -> QueryResult<usize> {
    let account_numbers = phone_numbers::table
        .filter(phone_numbers::user_id.eq(user_id))
        .select(phone_numbers::e164);
    let current_owners = phone_numbers::table
        .filter(phone_numbers::e164.eq(smpp_inbound_segments::recipient))
        .filter(phone_numbers::released_at.is_null());
    diesel::delete(smpp_inbound_segments::table)
        .filter(smpp_inbound_segments::recipient.eq_any(account_numbers))
        .filter(not(exists(current_owners)))
        .execute(connection)
        .await
}
