use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use super::{
    FailureReason, MessageRow, MessageStatus, daily_cap::count_text, delivery::enqueue_delivery,
    get_message_row,
};
use crate::{
    db::{
        Connection,
        ids::{MessageId, UserId},
        schema::messages,
    },
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
    subscriptions::require_active_line,
    threads::{ThreadActivity, append_message},
};

/// Starts `attempt` of a failed message and moves the message to the end of its thread.
///
/// A message that has not failed, or whose `attempt` has started, is returned unchanged.
pub async fn retry_message(
    state: &AppState,
    user_id: UserId,
    message_id: MessageId,
    attempt: i32,
) -> ApiResult<MessageRow> {
    let now = state.now();
    let mut transaction = state.begin_transaction().await?;
    let row = get_message_row(&mut transaction, user_id, message_id).await?;
    if row.status != MessageStatus::Failed || row.attempt >= attempt {
        return Ok(row);
    }
    if row.campaign_id.is_some() {
        return Err(ApiError::new(
            ErrorCode::MessageNotRetryable,
            "a retry of a campaign text would bypass opt-outs, pacing and quiet hours",
        ));
    }
    let line = require_active_line(&mut transaction, user_id, now).await?;
    let activity = match row.auto_reply_kind {
        Some(_) => ThreadActivity::Other,
        None => ThreadActivity::ManualText,
    };
    let (_, at) = append_message(
        &mut transaction,
        user_id,
        &row.remote_number,
        message_id,
        activity,
        now,
    )
    .await?;
    let Some(queued_row) = start_attempt(&mut transaction, message_id, attempt, at).await? else {
        // A concurrent retry or a late receipt came first. The transaction rolls back.
        return get_message_row(&mut transaction, user_id, message_id).await;
    };
    count_text(&transaction, &line, now).await?;
    enqueue_delivery(&mut transaction, &queued_row).await?;
    transaction.commit().await?;
    Ok(queued_row)
}

async fn start_attempt(
    connection: &mut Connection,
    message_id: MessageId,
    attempt: i32,
    at: Timestamp,
) -> QueryResult<Option<MessageRow>> {
    diesel::update(messages::table.find(message_id))
        .filter(messages::status.eq(MessageStatus::Failed))
        .filter(messages::attempt.lt(attempt))
        .set((
            messages::attempt.eq(attempt),
            messages::at.eq(at),
            messages::status.eq(MessageStatus::Queued),
            messages::failure_reason.eq(None::<FailureReason>),
            messages::is_submitted.eq(false),
            messages::outbound_carrier_ref.eq(None::<String>),
            messages::sent_at.eq(None::<Timestamp>),
        ))
        .returning(MessageRow::as_returning())
        .get_result(connection)
        .await
        .optional()
}
