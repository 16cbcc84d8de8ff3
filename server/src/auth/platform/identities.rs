//! The link between a provider's identity and an account.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};

use super::{apple_grants::RevokeAppleGrant, id_token::build_token_error};
use crate::{
    db::{Connection, ids::UserId, schema::platform_identities},
    error::ApiResult,
    jobs::NewJob,
    state::AppState,
    transaction::Transaction,
};

const LINK_TOKEN_LIFETIME: SignedDuration = SignedDuration::from_mins(30);

#[derive(Serialize, Deserialize, Insertable)]
#[diesel(table_name = platform_identities)]
pub struct Identity {
    pub issuer: String,
    pub subject: String,
    /// Apple only.
    pub encrypted_refresh_token: Option<Vec<u8>>,
}

#[derive(Serialize, Deserialize)]
struct LinkClaims {
    identity: Identity,
    expires_at: Timestamp,
}

pub async fn find_linked_user_id(
    connection: &mut Connection,
    identity: &Identity,
) -> QueryResult<Option<UserId>> {
    platform_identities::table
        .find((&identity.issuer, &identity.subject))
        .select(platform_identities::user_id)
        .get_result(connection)
        .await
        .optional()
}

/// An identity that is already linked stays with its account.
pub async fn link_identity(
    connection: &mut Connection,
    user_id: UserId,
    identity: &Identity,
) -> QueryResult<usize> {
    diesel::insert_into(platform_identities::table)
        .values((identity, platform_identities::user_id.eq(user_id)))
        .on_conflict_do_nothing()
        .execute(connection)
        .await
}

/// Keeps the stored token when `identity` has none.
pub async fn update_refresh_token(
    connection: &mut Connection,
    identity: &Identity,
) -> QueryResult<()> {
    if let Some(token) = &identity.encrypted_refresh_token {
        diesel::update(platform_identities::table.find((&identity.issuer, &identity.subject)))
            .set(platform_identities::encrypted_refresh_token.eq(token))
            .execute(connection)
            .await?;
    }
    Ok(())
}

/// Also enqueues the revocation of each Apple grant, in a job that outlives the account.
pub async fn unlink_identities(transaction: &mut Transaction, user_id: UserId) -> ApiResult<()> {
    let tokens: Vec<Option<Vec<u8>>> =
        diesel::delete(platform_identities::table.filter(platform_identities::user_id.eq(user_id)))
            .returning(platform_identities::encrypted_refresh_token)
            .get_results(transaction)
            .await?;
    for encrypted_refresh_token in tokens.into_iter().flatten() {
        let job = RevokeAppleGrant {
            encrypted_refresh_token,
        };
        transaction.enqueue_job(NewJob::without_owner(&job)).await?;
    }
    Ok(())
}

/// Returns proof of a verified identity, which the app presents together with an e-mail code.
pub fn create_link_token(state: &AppState, identity: Identity) -> anyhow::Result<String> {
    state.keys.link_tokens.encode_token(&LinkClaims {
        identity,
        expires_at: state.now() + LINK_TOKEN_LIFETIME,
    })
}

pub fn parse_link_token(state: &AppState, token: &str) -> ApiResult<Identity> {
    let claims = state.keys.link_tokens.decode_token::<LinkClaims>(token);
    claims
        .filter(|claims| state.now() < claims.expires_at)
        .map(|claims| claims.identity)
        .ok_or_else(|| build_token_error("linkToken is malformed or expired"))
}
