use std::cmp::Reverse;

use diesel::{dsl::auto_type, prelude::*};
use diesel_async::RunQueryDsl;
use futures_util::try_join;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::models::TimelineItem;
use crate::{
    calls::{join_call_tables, load_calls},
    db::{
        Connection,
        ids::{ThreadId, UserId},
        schema::{calls, messages, threads},
    },
    error::ApiResult,
    messages::{MessageRow, build_messages},
    phone::E164,
    state::AppState,
};

/// The time and ID of a message or call.
pub type SortKey = (Timestamp, Uuid);

/// Where a read starts and in which direction it goes. The key itself is excluded.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub enum ItemRange {
    Newest,
    Before(SortKey),
    After(SortKey),
}

impl TimelineItem {
    pub fn get_sort_key(&self) -> SortKey {
        match self {
            Self::Message { message } => (message.at, message.id.0),
            Self::Call { call } => (call.at, call.id.0),
        }
    }
}

#[auto_type(no_type_alias)]
fn query_owned_thread(user_id: UserId, thread_id: ThreadId) -> _ {
    threads::table
        .filter(threads::id.eq(thread_id))
        .filter(threads::user_id.eq(user_id))
        .select(threads::id)
}

/// Selects from `$source`. Its `$table` is `messages` or `calls`, whose columns have the same names.
macro_rules! query_range {
    ($source:expr, $table:ident, $user_id:expr, $thread_id:expr, $range:expr) => {{
        // A condition on the table's own user_id can make PostgreSQL read the owner's whole index.
        let owned_thread_id = query_owned_thread($user_id, $thread_id).single_value();
        let query = $source
            .filter($table::thread_id.nullable().eq(owned_thread_id))
            .order(($table::at.desc(), $table::id.desc()))
            .into_boxed();
        match $range {
            ItemRange::Newest => query,
            ItemRange::Before((time, id)) => query
                .filter($table::at.le(time))
                .filter($table::at.lt(time).or($table::id.lt(id))),
            ItemRange::After((time, id)) => query
                .filter($table::at.ge(time))
                .filter($table::at.gt(time).or($table::id.gt(id)))
                .order(($table::at, $table::id)),
        }
    }};
}

/// Returns the first `limit` items of `range`, nearest to its start first.
pub async fn load_items(
    state: &AppState,
    user_id: UserId,
    thread_ids: &[ThreadId],
    range: ItemRange,
    limit: i64,
) -> ApiResult<Vec<TimelineItem>> {
    let connection = state.get_connection().await?;
    let (mut message_rows, mut calls) = (Vec::new(), Vec::new());
    // One query per thread reads its index in order. `= ANY` would sort the whole history.
    for &thread_id in thread_ids {
        let message_query = query_range!(messages::table, messages, user_id, thread_id, range)
            .select(MessageRow::as_select());
        let call_query = query_range!(join_call_tables(), calls, user_id, thread_id, range);
        let (thread_message_rows, thread_calls) = try_join!(
            message_query.limit(limit).load(&mut &*connection),
            load_calls(state, &connection, call_query.limit(limit)),
        )?;
        message_rows.extend(thread_message_rows);
        calls.extend(thread_calls);
    }
    drop(connection);

    let messages = build_messages(state, message_rows).await?.into_iter();
    let mut items: Vec<_> = messages
        .map(|message| TimelineItem::Message {
            message: message.into(),
        })
        .collect();
    items.extend(
        calls
            .into_iter()
            .map(|call| TimelineItem::Call { call: call.into() }),
    );
    match range {
        ItemRange::After(_) => items.sort_by_key(TimelineItem::get_sort_key),
        _ => items.sort_by_key(|item| Reverse(item.get_sort_key())),
    }
    items.truncate(limit as usize);
    Ok(items)
}

pub async fn check_thread_owner(
    connection: &mut Connection,
    user_id: UserId,
    thread_id: ThreadId,
) -> QueryResult<()> {
    query_owned_thread(user_id, thread_id)
        .get_result::<ThreadId>(connection)
        .await?;
    Ok(())
}

pub async fn load_thread_ids(
    connection: &mut Connection,
    user_id: UserId,
    numbers: &[E164],
) -> QueryResult<Vec<ThreadId>> {
    threads::table
        .filter(threads::user_id.eq(user_id))
        .filter(threads::remote_number.eq_any(numbers))
        .select(threads::id)
        .load(connection)
        .await
}
