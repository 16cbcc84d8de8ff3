//! An owner's stored tokens: encryption, refresh and revocation.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use super::client::{SquareClient, SquareError, Tokens};
use crate::{
    db::{Connection, ids::UserId, schema::square_connections},
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

#[derive(Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = square_connections, primary_key(user_id))]
pub struct SquareConnection {
    user_id: UserId,
    merchant_id: String,
    encrypted_access_token: Vec<u8>,
    encrypted_refresh_token: Vec<u8>,
    refreshed_at: Timestamp,
}

pub async fn store_connection(state: &AppState, user_id: UserId, tokens: &Tokens) -> ApiResult<()> {
    let key = &state.keys.stored_secrets;
    let row = SquareConnection {
        user_id,
        merchant_id: tokens.merchant_id.clone(),
        encrypted_access_token: key.encrypt(&tokens.access_token)?,
        encrypted_refresh_token: key.encrypt(&tokens.refresh_token)?,
        refreshed_at: state.now(),
    };
    diesel::insert_into(square_connections::table)
        .values(&row)
        .on_conflict(square_connections::user_id)
        .do_update()
        .set(&row)
        .execute(&mut state.get_connection().await?)
        .await?;
    Ok(())
}

pub async fn get_access_token(state: &AppState, user_id: UserId) -> ApiResult<String> {
    let row = find_connection(state, user_id)
        .await?
        .ok_or_else(build_not_connected_error)?;
    let key = &state.keys.stored_secrets;
    Ok(key.decrypt(&row.encrypted_access_token)?)
}

/// Stores and returns a new access token. If Square refuses, the connection is deleted.
pub async fn refresh_access_token(state: &AppState, user_id: UserId) -> ApiResult<String> {
    let client = SquareClient::from_config(&state.config)?;
    let key = &state.keys.stored_secrets;
    let row = find_connection(state, user_id)
        .await?
        .ok_or_else(build_not_connected_error)?;
    let refresh_token = key.decrypt(&row.encrypted_refresh_token)?;
    let result = client.refresh_access_token(&refresh_token).await;
    let access_token = disconnect_if_unauthorized(state, user_id, result).await?;
    diesel::update(square_connections::table.find(user_id))
        .set((
            square_connections::encrypted_access_token.eq(key.encrypt(&access_token)?),
            square_connections::refreshed_at.eq(state.now()),
        ))
        .execute(&mut state.get_connection().await?)
        .await?;
    Ok(access_token)
}

/// Turns a refusal into `square_not_connected`: the merchant has revoked the access at Square.
pub async fn disconnect_if_unauthorized<T>(
    state: &AppState,
    user_id: UserId,
    result: Result<T, SquareError>,
) -> ApiResult<T> {
    if let Err(SquareError::Unauthorized) = result {
        delete_connection(&mut *state.get_connection().await?, user_id).await?;
        return Err(build_not_connected_error());
    }
    Ok(result?)
}

/// Keeps the connection while Square is unavailable, so that the owner can repeat the request.
/// A queued revocation could instead end a connection that the owner makes in the meantime.
pub async fn disconnect_square(state: &AppState, user_id: UserId) -> ApiResult<()> {
    if let Some(row) = find_connection(state, user_id).await? {
        revoke_access(state, &row.merchant_id).await?;
        delete_connection(&mut *state.get_connection().await?, user_id).await?;
    }
    Ok(())
}

/// Square refuses to revoke an access that has already ended, so only a transient error fails.
pub async fn revoke_access(state: &AppState, merchant_id: &str) -> ApiResult<()> {
    let client = SquareClient::from_config(&state.config)?;
    match client.revoke_access(merchant_id).await {
        Ok(()) => {}
        Err(error @ SquareError::Transient(_)) => return Err(error.into()),
        Err(error) => tracing::warn!("revocation had no effect: {error}"),
    }
    Ok(())
}

/// Returns the merchant ID of the deleted connection, if there was one.
pub async fn delete_connection(
    connection: &mut Connection,
    user_id: UserId,
) -> QueryResult<Option<String>> {
    diesel::delete(square_connections::table.find(user_id))
        .returning(square_connections::merchant_id)
        .get_result(connection)
        .await
        .optional()
}

async fn find_connection(state: &AppState, user_id: UserId) -> ApiResult<Option<SquareConnection>> {
    let row = square_connections::table
        .find(user_id)
        .select(SquareConnection::as_select())
        .get_result(&mut state.get_connection().await?)
        .await;
    Ok(row.optional()?)
}

fn build_not_connected_error() -> ApiError {
    ApiError::new(
        ErrorCode::SquareNotConnected,
        "owner has no Square connection",
    )
}
