//! The OAuth code flow.
//!
//! Square redirects the browser to this server, which forwards it to the app. The app then submits
//! the code with its session token. So a link that one owner starts and another person approves
//! connects nobody.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    client::{SquareClient, SquareError},
    connection::store_connection,
};
use crate::{
    db::{ids::UserId, schema::square_authorizations},
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

pub const APP_RETURN_URL: &str = "shopbell://square";
const STATE_LIFETIME: SignedDuration = SignedDuration::from_mins(15);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SquareAuthorization {
    /// Square's consent page.
    pub url: String,
    /// The browser ends at this URL, with the query `code` and `state`, or `error`.
    pub return_url: &'static str,
}

#[derive(Deserialize, ToSchema)]
pub struct SquareGrant {
    pub code: String,
    pub state: Uuid,
}

/// Replaces the owner's unfinished authorization.
pub async fn start_authorization(
    state: &AppState,
    user_id: UserId,
) -> ApiResult<SquareAuthorization> {
    let client = SquareClient::from_config(&state.config)?;
    let oauth_state = Uuid::new_v4();
    let values = (
        square_authorizations::state.eq(oauth_state),
        square_authorizations::expires_at.eq(state.now() + STATE_LIFETIME),
    );
    diesel::insert_into(square_authorizations::table)
        .values((square_authorizations::user_id.eq(user_id), values))
        .on_conflict(square_authorizations::user_id)
        .do_update()
        .set(values)
        .execute(&mut state.get_connection().await?)
        .await?;
    let url = client.build_authorization_url(&oauth_state.to_string());
    Ok(SquareAuthorization {
        url: url.into(),
        return_url: APP_RETURN_URL,
    })
}

pub async fn finish_authorization(
    state: &AppState,
    user_id: UserId,
    grant: &SquareGrant,
) -> ApiResult<()> {
    let client = SquareClient::from_config(&state.config)?;
    let consumed_count = diesel::delete(square_authorizations::table.find(user_id))
        .filter(square_authorizations::state.eq(grant.state))
        .filter(square_authorizations::expires_at.gt(state.now()))
        .execute(&mut state.get_connection().await?)
        .await?;
    if consumed_count == 0 {
        return Err(ApiError::new(
            ErrorCode::InvalidSquareGrant,
            "state is used, expired or another owner's",
        ));
    }
    match client.exchange_code(&grant.code).await {
        Ok(tokens) => store_connection(state, user_id, &tokens).await,
        Err(SquareError::Unauthorized | SquareError::Rejected(_)) => Err(ApiError::new(
            ErrorCode::InvalidSquareGrant,
            "Square refused code",
        )),
        Err(error) => Err(error.into()),
    }
}
