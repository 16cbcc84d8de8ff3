//! A token names a session row and works until that row is deleted. Sessions never expire, because
//! a line whose phone was signed out unnoticed would stop ringing.

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header::AUTHORIZATION};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use futures_util::future::LocalBoxFuture;
use serde::{Deserialize, Serialize};

use crate::{
    db::{
        Connection,
        ids::{SessionId, UserId},
        schema::sessions,
    },
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// The signed-in owner. A handler that takes one answers 401 without a valid token.
#[derive(Clone, Copy)]
pub struct Owner {
    pub user_id: UserId,
    pub session_id: SessionId,
}

#[derive(Serialize, Deserialize)]
struct SessionClaims {
    sid: SessionId,
}

/// Returns the new session's token.
pub async fn create_session(
    state: &AppState,
    connection: &mut Connection,
    user_id: UserId,
) -> ApiResult<String> {
    let session_id = SessionId::generate_id();
    diesel::insert_into(sessions::table)
        .values((
            sessions::id.eq(session_id),
            sessions::user_id.eq(user_id),
            sessions::created_at.eq(state.now()),
        ))
        .execute(connection)
        .await?;
    Ok(state
        .keys
        .session_tokens
        .encode_token(&SessionClaims { sid: session_id })?)
}

pub async fn revoke_session(state: &AppState, owner: Owner) -> ApiResult<()> {
    let mut connection = state.get_connection().await?;
    diesel::delete(sessions::table.find(owner.session_id))
        .execute(&mut connection)
        .await?;
    state
        .events
        .disconnect_session(owner.user_id, owner.session_id);
    Ok(())
}

pub async fn authenticate_token(state: &AppState, token: Option<&str>) -> ApiResult<Owner> {
    let build_error = || {
        ApiError::new(
            ErrorCode::Unauthorized,
            "token is missing, invalid or revoked",
        )
    };
    let claims: SessionClaims = token
        .and_then(|token| state.keys.session_tokens.decode_token(token.trim()))
        .ok_or_else(build_error)?;
    let user_id = sessions::table
        .find(claims.sid)
        .select(sessions::user_id)
        .get_result(&mut state.get_connection().await?)
        .await
        .optional()?
        .ok_or_else(build_error)?;
    Ok(Owner {
        user_id,
        session_id: claims.sid,
    })
}

fn find_bearer_token(request: &HttpRequest) -> Option<&str> {
    let (scheme, token) = request
        .headers()
        .get(AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}

impl FromRequest for Owner {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _payload: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            authenticate_token(
                &AppState::from_http_request(&request),
                find_bearer_token(&request),
            )
            .await
        })
    }
}
