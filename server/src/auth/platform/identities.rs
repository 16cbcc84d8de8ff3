//! The link between a provider's identity and an account.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};

use super::id_token::build_token_error;
use crate::{
    db::{Connection, ids::UserId, schema::platform_identities},
    error::ApiResult,
    state::AppState,
};

const LINK_TOKEN_LIFETIME: SignedDuration = SignedDuration::from_mins(30);

#[derive(Serialize, Deserialize, Insertable)]
#[diesel(table_name = platform_identities)]
pub struct Identity {
    pub issuer: String,
    pub subject: String,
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

/// Returns proof of a verified identity, which the app presents together with an e-mail code.
pub fn create_link_token(state: &AppState, identity: Identity) -> anyhow::Result<String> {
    state.keys.link_tokens.encode(&LinkClaims {
        identity,
        expires_at: state.now() + LINK_TOKEN_LIFETIME,
    })
}

pub fn parse_link_token(state: &AppState, token: &str) -> ApiResult<Identity> {
    let claims = state.keys.link_tokens.decode::<LinkClaims>(token);
    claims
        .filter(|claims| state.now() < claims.expires_at)
        .map(|claims| claims.identity)
        .ok_or_else(|| build_token_error("linkToken is malformed or expired"))
}
