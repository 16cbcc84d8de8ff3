use actix_web::{
    post,
    web::{Data, Json},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    IdTokenVerifier, IdentityProvider,
    apple_grants::fetch_encrypted_refresh_token,
    nonces::issue_nonce,
    sign_in::{PlatformSignIn, sign_in_with_token},
};
use crate::{
    auth::client_limit::SignInClient, error::ApiResult, http::service_config::ServiceConfig,
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_sign_in_nonce)
        .service(sign_in_with_platform);
}

#[derive(Serialize, ToSchema)]
struct SignInNonce {
    nonce: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlatformSignInRequest {
    provider: IdentityProvider,
    id_token: String,
    /// Apple only. Lets the server revoke the grant when the account is deleted.
    authorization_code: Option<String>,
}

/// Issues the nonce that the app passes to Apple or Google. It works once, for 10 minutes.
#[utoipa::path(security(()), responses((status = OK, body = SignInNonce)))]
#[post("/auth/nonce")]
async fn create_sign_in_nonce(
    state: AppState,
    _client: SignInClient,
) -> ApiResult<Json<SignInNonce>> {
    let nonce = issue_nonce(&mut *state.get_connection().await?, state.now()).await?;
    Ok(Json(SignInNonce { nonce }))
}

/// Signs in with an ID token from Apple or Google.
#[utoipa::path(security(()), responses((status = OK, body = PlatformSignIn)))]
#[post("/auth/platform")]
async fn sign_in_with_platform(
    state: AppState,
    client: SignInClient,
    verifier: Data<IdTokenVerifier>,
    request: Json<PlatformSignInRequest>,
) -> ApiResult<Json<PlatformSignIn>> {
    let mut token = verifier
        .verify_token(request.provider, &request.id_token, state.now())
        .await?;
    if let (IdentityProvider::Apple, Some(code)) = (request.provider, &request.authorization_code) {
        token.identity.encrypted_refresh_token = fetch_encrypted_refresh_token(&state, code).await;
    }
    Ok(Json(sign_in_with_token(&state, client, token).await?))
}
