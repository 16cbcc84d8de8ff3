use serde::Serialize;
use utoipa::ToSchema;

use super::{
    id_token::VerifiedIdToken,
    identities::{create_link_token, find_linked_user_id, link_identity, update_refresh_token},
    nonces::consume_nonce,
};
use crate::{
    auth::{
        EmailAddress, client_limit::SignInClient, create_session, find_user_by_email,
        sign_in_codes::send_code, sign_up::sign_up,
    },
    db::{Connection, ids::UserId},
    error::ApiResult,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case")]
pub enum PlatformSignIn {
    #[serde(rename_all = "camelCase")]
    SignedIn { user_id: UserId, token: String },
    /// Finish with `POST /auth/verify` and this `linkToken`.
    #[serde(rename_all = "camelCase")]
    CodeRequired {
        link_token: String,
        /// Where a code was sent. When null, ask for an address and request a code for it.
        #[schema(required)]
        email: Option<EmailAddress>,
    },
}

pub async fn sign_in_with_token(
    state: &AppState,
    client: SignInClient,
    id_token: VerifiedIdToken,
) -> ApiResult<PlatformSignIn> {
    let mut transaction = state.begin_transaction().await?;
    consume_nonce(&mut transaction, id_token.nonce, state.now()).await?;
    let user_id = resolve_user(state, &mut transaction, client, &id_token).await?;
    transaction.commit().await?;

    if let Some(user_id) = user_id {
        let token = create_session(state, &mut *state.get_connection().await?, user_id).await?;
        return Ok(PlatformSignIn::SignedIn { user_id, token });
    }
    if let Some(email) = &id_token.email {
        send_code(state, email).await?;
    }
    Ok(PlatformSignIn::CodeRequired {
        link_token: create_link_token(state, id_token.identity)?,
        email: id_token.email,
    })
}

/// Returns the linked account or a new one. Returns `None` when the address must be proved by a
/// code first: linking by address alone would let a provider account take over an existing one.
async fn resolve_user(
    state: &AppState,
    connection: &mut Connection,
    client: SignInClient,
    id_token: &VerifiedIdToken,
) -> ApiResult<Option<UserId>> {
    let identity = &id_token.identity;
    if let Some(user_id) = find_linked_user_id(connection, identity).await? {
        update_refresh_token(connection, identity).await?;
        return Ok(Some(user_id));
    }
    let Some(email) = id_token
        .email
        .clone()
        .filter(|_| id_token.is_email_authoritative)
    else {
        return Ok(None);
    };
    if find_user_by_email(connection, &email).await?.is_some() {
        return Ok(None);
    }
    let auth_id = format!("{}|{}", identity.issuer, identity.subject);
    let user = sign_up(state, connection, client, email, auth_id).await?;
    link_identity(connection, user.id, identity).await?;
    Ok(Some(user.id))
}
