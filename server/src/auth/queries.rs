use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use super::{EmailAddress, User};
use crate::db::{Connection, ids::UserId, schema::users};

pub async fn get_user(connection: &mut Connection, user_id: UserId) -> QueryResult<User> {
    users::table
        .find(user_id)
        .select(User::as_select())
        .get_result(connection)
        .await
}

pub async fn find_user_by_email(
    connection: &mut Connection,
    email: &EmailAddress,
) -> QueryResult<Option<User>> {
    users::table
        .filter(users::email.eq(email))
        .filter(users::deleted_at.is_null())
        .select(User::as_select())
        .get_result(connection)
        .await
        .optional()
}

pub async fn insert_user(
    connection: &mut Connection,
    email: EmailAddress,
    auth_id: String,
    now: Timestamp,
) -> QueryResult<User> {
    let user = User {
        id: UserId::generate_id(),
        auth_id,
        email,
        created_at: now,
    };
    diesel::insert_into(users::table)
        .values(&user)
        .execute(connection)
        .await?;
    Ok(user)
}

/// Serializes the transactions that check a per-owner limit and then write.
pub async fn lock_user(connection: &mut Connection, user_id: UserId) -> QueryResult<()> {
    users::table
        .find(user_id)
        .select(users::id)
        .for_no_key_update()
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn set_suspension(
    connection: &mut Connection,
    user_id: UserId,
    suspended_at: Option<Timestamp>,
) -> QueryResult<usize> {
    diesel::update(users::table.find(user_id))
        .set(users::suspended_at.eq(suspended_at))
        .execute(connection)
        .await
}
