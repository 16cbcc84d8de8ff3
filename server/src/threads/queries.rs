use diesel::{
    prelude::*,
    sql_types::{Bool, Text, Timestamptz, Uuid},
};
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use crate::{
    db::{
        Connection,
        ids::{MessageId, ThreadId, UserId},
        prepare_query,
        schema::threads,
    },
    phone::RemoteAddress,
};

/// What a message changes in its thread, besides the last message.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum ThreadActivity {
    /// Counts as unread and needs a reply.
    CustomerText,
    /// Is the reply that earlier texts and calls needed.
    ManualText,
    /// An auto-reply, or a text from a blocked number.
    Other,
}

pub async fn find_thread_id(
    connection: &mut Connection,
    user_id: UserId,
    remote_number: &RemoteAddress,
) -> QueryResult<Option<ThreadId>> {
    threads::table
        .filter(threads::user_id.eq(user_id))
        .filter(threads::remote_number.eq(remote_number))
        .select(threads::id)
        .get_result(connection)
        .await
        .optional()
}

/// In a transaction, this also locks the thread.
pub async fn get_or_create_thread(
    connection: &mut Connection,
    user_id: UserId,
    remote_number: &RemoteAddress,
) -> QueryResult<ThreadId> {
    // DO NOTHING would neither return nor lock an existing row.
    prepare_query(
        "INSERT INTO threads (id, user_id, remote_number) VALUES ($id, $user_id, $remote_number)
         ON CONFLICT (user_id, remote_number) DO UPDATE SET unread_count = threads.unread_count
         RETURNING id",
    )
    .bind::<Uuid>("id", ThreadId::generate_id())
    .bind::<Uuid>("user_id", user_id)
    .bind::<Text>("remote_number", remote_number)
    .with_row_type::<Uuid>()
    .get_result(connection)
    .await
}

/// Fails with `NotFound` for a thread of another owner.
pub async fn lock_thread(
    connection: &mut Connection,
    user_id: UserId,
    thread_id: ThreadId,
) -> QueryResult<()> {
    threads::table
        .find(thread_id)
        .filter(threads::user_id.eq(user_id))
        .select(threads::id)
        .for_no_key_update()
        .get_result::<ThreadId>(connection)
        .await?;
    Ok(())
}

/// Makes `message_id` the last message of its thread, which is created if it is missing.
///
/// Returns the thread and the message's time. That is `now`, moved forward where needed so that
/// times within a thread follow the commit order, whatever each instance's clock says.
pub async fn append_message(
    connection: &mut Connection,
    user_id: UserId,
    remote_number: &RemoteAddress,
    message_id: MessageId,
    activity: ThreadActivity,
    now: Timestamp,
) -> QueryResult<(ThreadId, Timestamp)> {
    prepare_query(
        "INSERT INTO threads (
             id, user_id, remote_number, last_message_id, unread_count,
             last_message_at, reply_expected_at, last_manual_text_at
         )
         VALUES (
             $id, $user_id, $remote_number, $message_id, $is_customer_text::integer,
             $now, CASE WHEN $is_customer_text THEN $now END, CASE WHEN $is_manual_text THEN $now END
         )
         ON CONFLICT (user_id, remote_number) DO UPDATE SET
             last_message_id = excluded.last_message_id,
             unread_count = threads.unread_count + excluded.unread_count,
             (last_message_at, reply_expected_at, last_manual_text_at) = (
                 SELECT message_at,
                     CASE WHEN $is_customer_text THEN message_at ELSE threads.reply_expected_at END,
                     CASE WHEN $is_manual_text THEN message_at ELSE threads.last_manual_text_at END
                 FROM greatest(
                     $now,
                     threads.last_message_at + interval '1 microsecond',
                     threads.reply_expected_at
                 ) AS message_at
             )
         RETURNING id, last_message_at",
    )
    .bind::<Uuid>("id", ThreadId::generate_id())
    .bind::<Uuid>("user_id", user_id)
    .bind::<Text>("remote_number", remote_number)
    .bind::<Uuid>("message_id", message_id)
    .bind::<Bool>("is_customer_text", activity == ThreadActivity::CustomerText)
    .bind::<Bool>("is_manual_text", activity == ThreadActivity::ManualText)
    .bind::<Timestamptz>("now", now)
    .with_row_type::<(Uuid, Timestamptz)>()
    .get_result(connection)
    .await
}
