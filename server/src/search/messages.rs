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
        schema::{messages, number_flags},
    },
    messages::MessageRow,
};

/// The conditions of the partial indexes `messages_search_short` and `messages_search_long`.
/// PostgreSQL uses such an index only for a query that repeats its condition literally.
const INDEX_CONDITIONS: [&str; 2] = [
    "octet_length(search_text) BETWEEN 1 AND 2000",
    "octet_length(search_text) > 2000",
];

/// Returns the newest texts that match the LIKE `pattern`, without those of blocked numbers.
pub async fn search_messages(
    connection: &mut Connection,
    user_id: UserId,
    pattern: &str,
) -> QueryResult<Vec<MessageRow>> {
    let mut message_ids = Vec::new();
    for index_condition in INDEX_CONDITIONS {
        message_ids.extend(find_matching_ids(connection, user_id, pattern, index_condition).await?);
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
    pattern: &str,
    index_condition: &str,
) -> QueryResult<Vec<MessageId>> {
    let blocked_numbers = number_flags::table
        .filter(number_flags::user_id.eq(user_id))
        .filter(number_flags::blocked)
        .select(number_flags::remote_number);
    messages::table
        .filter(messages::user_id.eq(user_id))
        .filter(sql::<Bool>(index_condition))
        .filter(messages::search_text.like(pattern))
        .filter(not(messages::remote_number.eq_any(blocked_numbers)))
        .order((messages::at.desc(), messages::id.desc()))
        .limit(MAX_RESULT_COUNT)
        .select(messages::id)
        .load(connection)
        .await
}
