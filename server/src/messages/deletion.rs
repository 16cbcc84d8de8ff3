use diesel::{dsl::not, prelude::*, sql_types::Uuid};
use diesel_async::RunQueryDsl;

use super::{MessageStatus, attachments::renew_attachments, get_message_row};
use crate::{
    db::{
        Connection,
        ids::{MessageId, ThreadId, UserId},
        schema::messages,
    },
    error::{ApiError, ApiResult, ErrorCode},
    events::Event,
    state::AppState,
    threads::lock_thread,
};

/// Deletes a text that failed or has not been submitted to the carrier.
pub async fn delete_unsent_message(
    state: &AppState,
    user_id: UserId,
    message_id: MessageId,
) -> ApiResult<()> {
    let mut transaction = state.begin_transaction().await?;
    let row = get_message_row(&mut transaction, user_id, message_id).await?;
    let thread_id = row.thread_id;
    lock_thread(&mut transaction, user_id, thread_id).await?;

    let is_waiting = messages::status
        .eq(MessageStatus::Queued)
        .and(not(messages::is_submitted));
    let deleted_row_count = diesel::delete(messages::table.find(message_id))
        .filter(is_waiting.or(messages::status.eq(MessageStatus::Failed)))
        .filter(messages::campaign_id.is_null())
        .execute(&mut transaction)
        .await?;
    if deleted_row_count == 0 {
        return Err(ApiError::new(
            ErrorCode::MessageNotDeletable,
            "message is inbound, part of a campaign, or already submitted to the carrier",
        ));
    }
    recompute_last_message(&mut transaction, thread_id).await?;
    let attachment_ids: Vec<_> = row.iter_attachment_ids().collect();
    renew_attachments(&mut transaction, user_id, &attachment_ids, state.now()).await?;
    transaction.publish_event(
        user_id,
        Event::MessageChanged {
            message_id,
            thread_id,
        },
    );
    transaction.commit().await
}

async fn recompute_last_message(
    connection: &mut Connection,
    thread_id: ThreadId,
) -> QueryResult<()> {
    diesel::sql_query(
        "UPDATE threads SET
             (last_message_id, last_message_at) = (
                 SELECT id, at FROM messages WHERE thread_id = $1 AND campaign_id IS NULL
                 ORDER BY at DESC, id DESC LIMIT 1
             ),
             last_manual_text_at = (
                 SELECT max(at) FROM messages
                 WHERE thread_id = $1 AND direction = 'out'
                   AND campaign_id IS NULL AND auto_reply_kind IS NULL
             )
         WHERE id = $1",
    )
    .bind::<Uuid, _>(thread_id)
    .execute(connection)
    .await?;
    Ok(())
}
