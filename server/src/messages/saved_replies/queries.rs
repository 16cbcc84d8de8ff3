use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::models::{SavedReply, SavedReplyId};
use crate::{
    auth::lock_user,
    db::{Connection, ids::UserId, schema::saved_replies},
    error::{ApiError, ApiResult, ErrorCode},
    transaction::Transaction,
};

const MAX_SAVED_REPLY_COUNT: i64 = 100;

pub async fn load_saved_replies(
    connection: &mut Connection,
    user_id: UserId,
) -> QueryResult<Vec<SavedReply>> {
    saved_replies::table
        .filter(saved_replies::user_id.eq(user_id))
        .order(saved_replies::id)
        .select(SavedReply::as_select())
        .load(connection)
        .await
}

pub async fn insert_saved_reply(
    transaction: &mut Transaction,
    user_id: UserId,
    reply: &SavedReply,
) -> ApiResult<()> {
    lock_user(transaction, user_id).await?;
    let reply_count: i64 = saved_replies::table
        .filter(saved_replies::user_id.eq(user_id))
        .count()
        .get_result(transaction)
        .await?;
    if reply_count >= MAX_SAVED_REPLY_COUNT {
        return Err(ApiError::new(
            ErrorCode::SavedReplyLimitReached,
            format!(
                "owner has {reply_count} saved replies; the maximum is {MAX_SAVED_REPLY_COUNT}"
            ),
        ));
    }
    diesel::insert_into(saved_replies::table)
        .values((reply, saved_replies::user_id.eq(user_id)))
        .execute(transaction)
        .await?;
    Ok(())
}

pub async fn replace_saved_reply(
    connection: &mut Connection,
    user_id: UserId,
    reply: &SavedReply,
) -> QueryResult<SavedReply> {
    diesel::update(saved_replies::table.find(reply.id))
        .filter(saved_replies::user_id.eq(user_id))
        .set(reply)
        .returning(SavedReply::as_returning())
        .get_result(connection)
        .await
}

pub async fn remove_saved_reply(
    connection: &mut Connection,
    user_id: UserId,
    id: SavedReplyId,
) -> QueryResult<SavedReplyId> {
    diesel::delete(saved_replies::table.find(id))
        .filter(saved_replies::user_id.eq(user_id))
        .returning(saved_replies::id)
        .get_result(connection)
        .await
}
