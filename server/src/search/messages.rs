use diesel::{
    dsl::{not, sql},
    prelude::*,
    sql_types::Bool,
};
use diesel_async::RunQueryDsl;

use super::MAX_RESULT_COUNT;
use crate::{
    db::{
        Connection,
        ids::{MessageId, UserId},
        schema::{messages, number_flags, threads},
    },
    messages::MessageRow,
};

/// The conditions of the partial indexes `messages_search_short` and `messages_search_long`.
/// PostgreSQL uses such an index only for a query that repeats its condition literally.
const INDEX_CONDITIONS: [&str; 2] = [
    "octet_length(search_text) BETWEEN 1 AND 2000",
    "octet_length(search_text) > 2000",
];

/// Returns the newest texts that match `text_pattern`, and the last text of each thread whose
/// number matches `number_pattern`. Both are LIKE patterns. Blocked numbers are left out.
pub async fn search_messages(
    connection: &mut Connection,
    user_id: UserId,
    text_pattern: &str,
    number_pattern: Option<&str>,
) -> QueryResult<Vec<MessageRow>> {
    let mut message_ids = Vec::new();
    for index_condition in INDEX_CONDITIONS {
        message_ids
            .extend(find_matching_ids(connection, user_id, text_pattern, index_condition).await?);
    }
    if let Some(number_pattern) = number_pattern {
        message_ids.extend(find_last_message_ids(connection, user_id, number_pattern).await?);
    }
    messages::table
        .filter(messages::id.eq_any(message_ids))
        .order((messages::at.desc(), messages::id.desc()))
        .limit(MAX_RESULT_COUNT)
        .select(MessageRow::as_select())
        .load(connection)
        .await
}

/// Uses only columns of `messages_search_short`, so that its scan does not read the table.
async fn find_matching_ids(
    connection: &mut Connection,
    user_id: UserId,
    text_pattern: &str,
    index_condition: &str,
) -> QueryResult<Vec<MessageId>> {
    messages::table
        .filter(messages::user_id.eq(user_id))
        .filter(sql::<Bool>(index_condition))
        .filter(messages::search_text.like(text_pattern))
        .filter(not(
            messages::remote_number.eq_any(select_blocked_numbers(user_id))
        ))
        .order((messages::at.desc(), messages::id.desc()))
        .limit(MAX_RESULT_COUNT)
        .select(messages::id)
        .load(connection)
        .await
}

async fn find_last_message_ids(
    connection: &mut Connection,
    user_id: UserId,
    number_pattern: &str,
) -> QueryResult<Vec<MessageId>> {
    threads::table
        .filter(threads::user_id.eq(user_id))
        .filter(threads::last_message_id.is_not_null())
        .filter(threads::remote_number.like(number_pattern))
        .filter(not(
            threads::remote_number.eq_any(select_blocked_numbers(user_id))
        ))
        .order(threads::last_message_at.desc())
        .limit(MAX_RESULT_COUNT)
        .select(threads::last_message_id.assume_not_null())
        .load(connection)
        .await
}

#[diesel::dsl::auto_type(no_type_alias)]
fn select_blocked_numbers(user_id: UserId) -> _ {
    number_flags::table
        .filter(number_flags::user_id.eq(user_id))
        .filter(number_flags::blocked)
        .select(number_flags::remote_number)
}
