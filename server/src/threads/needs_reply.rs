//! Changes of `needs_reply` that no text causes.

use diesel::{
    prelude::*,
    sql_types::{Timestamptz, Uuid},
};
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use crate::{
    db::{
        ids::{ThreadId, UserId},
        prepare_query,
        schema::threads,
    },
    events::Event,
    transaction::Transaction,
};

/// For an unanswered call, or at the owner's request.
pub async fn set_needs_reply(
    transaction: &mut Transaction,
    user_id: UserId,
    thread_id: ThreadId,
    now: Timestamp,
) -> QueryResult<()> {
    prepare_query(
        "UPDATE threads
         SET reply_expected_at = greatest($now, last_manual_text_at + interval '1 microsecond')
         WHERE id = $thread_id AND user_id = $user_id",
    )
    .bind::<Timestamptz>("now", now)
    .bind::<Uuid>("thread_id", thread_id)
    .bind::<Uuid>("user_id", user_id)
    .execute(transaction)
    .await?;
    transaction.publish_event(user_id, Event::ThreadChanged { thread_id });
    Ok(())
}

/// For an answered call, or at the owner's request.
pub async fn clear_needs_reply(
    transaction: &mut Transaction,
    user_id: UserId,
    thread_id: ThreadId,
) -> QueryResult<()> {
    diesel::update(threads::table.find(thread_id))
        .filter(threads::user_id.eq(user_id))
        .set(threads::reply_expected_at.eq(None::<Timestamp>))
        .execute(transaction)
        .await?;
    transaction.publish_event(user_id, Event::ThreadChanged { thread_id });
    Ok(())
}
