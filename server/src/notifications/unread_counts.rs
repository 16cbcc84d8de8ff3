use diesel::{
    prelude::*,
    sql_types::{BigInt, Uuid},
};
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;

use crate::db::{Connection, ids::UserId, prepare_query};

#[derive(Serialize, ToSchema, Queryable)]
pub struct UnreadCounts {
    /// Inbox threads that are unread.
    messages: i64,
    calls: i64,
    voicemails: i64,
}

impl UnreadCounts {
    pub fn get_total(&self) -> i64 {
        self.messages + self.calls + self.voicemails
    }
}

pub async fn count_unread_items(
    connection: &mut Connection,
    user_id: UserId,
) -> QueryResult<UnreadCounts> {
    prepare_query(
        "SELECT
             (SELECT count(*) FROM threads
              WHERE user_id = $user_id AND is_unread AND remote_number NOT IN (
                  SELECT remote_number FROM number_flags WHERE user_id = $user_id AND blocked
              )),
             (SELECT count(*) FROM calls WHERE user_id = $user_id AND NOT is_read),
             (SELECT count(*) FROM voicemails WHERE user_id = $user_id AND NOT is_read)",
    )
    .bind::<Uuid>("user_id", user_id)
    .with_row_type::<(BigInt, BigInt, BigInt)>()
    .get_result(connection)
    .await
}
