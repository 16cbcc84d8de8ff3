//! Single-use values that tie an ID token to one sign-in attempt.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use uuid::Uuid;

use super::id_token::build_token_error;
use crate::{
    db::{Connection, schema::sign_in_nonces},
    error::ApiResult,
};

const NONCE_LIFETIME: SignedDuration = SignedDuration::from_mins(10);

pub async fn issue_nonce(connection: &mut Connection, now: Timestamp) -> QueryResult<Uuid> {
    diesel::insert_into(sign_in_nonces::table)
        .values((
            sign_in_nonces::nonce.eq(Uuid::new_v4()),
            sign_in_nonces::expires_at.eq(now + NONCE_LIFETIME),
        ))
        .returning(sign_in_nonces::nonce)
        .get_result(connection)
        .await
}

pub async fn consume_nonce(
    connection: &mut Connection,
    nonce: Uuid,
    now: Timestamp,
) -> ApiResult<()> {
    let deleted_count = diesel::delete(sign_in_nonces::table.find(nonce))
        .filter(sign_in_nonces::expires_at.gt(now))
        .execute(connection)
        .await?;
    if deleted_count == 0 {
        return Err(build_token_error("nonce is unknown, used or expired"));
    }
    Ok(())
}

pub async fn delete_expired_nonces(
    connection: &mut Connection,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(sign_in_nonces::table.filter(sign_in_nonces::expires_at.le(now)))
        .execute(connection)
        .await
}
