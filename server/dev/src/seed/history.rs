//! Generated threads and messages, for benchmarks and tests of long lists.

use diesel::sql_types::{Array, Integer, Text, Timestamptz, Uuid};
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use serde::Deserialize;
use shopbell::{
    db::{ids::UserId, prepare_query},
    error::{ApiError, ApiResult},
    state::AppState,
};

const MAX_MESSAGE_COUNT: u32 = 1_000_000;
/// Above this, queries that follow at once would be planned on stale statistics.
const ANALYZE_THRESHOLD: u32 = 5000;
/// ASCII only, so that `lower` equals `fold_for_search`.
const BODIES: [&str; 11] = [
    "Do you have time for a quote this week?",
    "The water heater is making a knocking sound.",
    "I can be there between 2 and 4.",
    "Thanks, everything works again!",
    "Could you text me a photo of the problem?",
    "The kitchen sink is draining slowly.",
    "Your invoice is on its way.",
    "Running 10 minutes late.",
    "Is Monday morning still good for you?",
    "The part arrives tomorrow.",
    "Please use the side gate.",
];

#[derive(Clone, Copy, Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct HistorySize {
    pub thread_count: u32,
    /// In total. Every thread gets at least one.
    pub message_count: u32,
}

/// Message 0 is the newest, each further one is a minute older, and the threads take turns.
/// A body ends in its index, as in `#42`. Every tenth thread is unread.
pub async fn generate_history(
    state: &AppState,
    user_id: UserId,
    size: HistorySize,
) -> ApiResult<()> {
    let message_count = size.message_count.max(size.thread_count);
    if message_count > MAX_MESSAGE_COUNT {
        return Err(ApiError::invalid_request(format!(
            "history has {message_count} messages; the maximum is {MAX_MESSAGE_COUNT}"
        )));
    }
    let mut connection = state.get_connection().await?;
    prepare_query(
        "WITH generated AS MATERIALIZED (
             SELECT index, gen_random_uuid() AS id,
                 '+1628' || (2000000 + index % $thread_count) AS remote_number,
                 ($bodies)[1 + index % cardinality($bodies)] || ' #' || index AS body,
                 (index % $thread_count + index / $thread_count) % 2 = 0 AS is_inbound,
                 index < $thread_count AND index % 10 = 0 AS is_unread,
                 $now - (index + 1) * interval '1 minute' AS at
             FROM generate_series(0, $message_count - 1) AS index
         ), new_threads AS (
             INSERT INTO threads (
                 id, user_id, remote_number, last_message_id, last_message_at, unread_count,
                 reply_expected_at, last_manual_text_at
             )
             SELECT gen_random_uuid(), $user_id, remote_number, id, at, is_unread::integer,
                 CASE WHEN is_inbound THEN at END, CASE WHEN NOT is_inbound THEN at END
             FROM generated WHERE index < $thread_count
             RETURNING id, remote_number
         )
         INSERT INTO messages (
             id, user_id, thread_id, remote_number, body, search_text, attachment_ids, is_read, at,
             direction, status
         )
         SELECT generated.id, $user_id, new_threads.id, remote_number, body, lower(body), '{}',
             NOT is_unread, at,
             CASE WHEN is_inbound THEN 'in' ELSE 'out' END,
             CASE WHEN is_inbound THEN 'received' ELSE 'delivered' END
         FROM generated JOIN new_threads USING (remote_number)
         ORDER BY at",
    )
    .bind::<Integer>("thread_count", size.thread_count.max(1).cast_signed())
    .bind::<Integer>("message_count", message_count.cast_signed())
    .bind::<Array<Text>>("bodies", BODIES.as_slice())
    .bind::<Timestamptz>("now", state.now())
    .bind::<Uuid>("user_id", user_id)
    .execute(&mut connection)
    .await?;
    if message_count >= ANALYZE_THRESHOLD {
        connection
            .batch_execute("VACUUM ANALYZE threads, messages")
            .await?;
    }
    Ok(())
}
