use diesel::{dsl::not, prelude::*};
use diesel_async::RunQueryDsl;

use super::models::ThreadChanges;
use crate::{
    businesses::get_country,
    db::{
        Connection,
        ids::{ThreadId, UserId},
        schema::{messages, threads},
    },
    error::ApiResult,
    events::Event,
    phone::{E164, RemoteAddress},
    state::AppState,
    text::remove_nul,
    threads::{
        clear_needs_reply, find_thread_id, get_or_create_thread, lock_thread, set_needs_reply,
    },
};

/// Returns the thread of `input`. Only a full number gets a new one.
pub async fn resolve_thread(state: &AppState, user_id: UserId, input: &str) -> ApiResult<ThreadId> {
    let mut connection = state.get_connection().await?;
    let stored_address = RemoteAddress::from(remove_nul(input));
    if let Some(thread_id) = find_thread_id(&mut connection, user_id, &stored_address).await? {
        return Ok(thread_id);
    }
    let number = E164::parse_typed(input, get_country(&mut connection, user_id).await?)?;
    Ok(get_or_create_thread(&mut connection, user_id, &number.into()).await?)
}

pub async fn apply_thread_changes(
    state: &AppState,
    user_id: UserId,
    thread_id: ThreadId,
    changes: &ThreadChanges,
) -> ApiResult<()> {
    let mut transaction = state.begin_transaction().await?;
    lock_thread(&mut transaction, user_id, thread_id).await?;
    if let Some(is_read) = changes.read {
        if is_read {
            mark_read(&mut transaction, thread_id).await?;
        } else {
            mark_unread(&mut transaction, thread_id).await?;
        }
        transaction.publish_event(user_id, Event::ThreadChanged { thread_id });
    }
    match changes.needs_reply {
        Some(true) => set_needs_reply(&mut transaction, user_id, thread_id, state.now()).await?,
        Some(false) => clear_needs_reply(&mut transaction, user_id, thread_id).await?,
        None => {}
    }
    transaction.commit().await
}

async fn mark_read(connection: &mut Connection, thread_id: ThreadId) -> QueryResult<()> {
    diesel::update(threads::table.find(thread_id))
        .set(threads::unread_count.eq(0))
        .execute(connection)
        .await?;
    diesel::update(messages::table)
        .filter(messages::thread_id.eq(thread_id))
        .filter(not(messages::is_read))
        .set(messages::is_read.eq(true))
        .execute(connection)
        .await?;
    Ok(())
}

/// A thread without a message stays read, because no Inbox row could clear its badge.
async fn mark_unread(connection: &mut Connection, thread_id: ThreadId) -> QueryResult<()> {
    diesel::update(threads::table.find(thread_id))
        .filter(threads::last_message_id.is_not_null())
        .filter(not(threads::is_unread))
        .set(threads::unread_count.eq(1))
        .execute(connection)
        .await?;
    Ok(())
}
