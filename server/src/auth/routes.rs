use actix_web::{HttpResponse, post, web::Json};

use super::{
    EmailAddress, Owner,
    client_limit::SignInClient,
    models::{SessionToken, SignInCodeRequest, VerifyCodeRequest},
    platform::{self, link_identity, parse_link_token},
    queries::find_user_by_email,
    sessions::{create_session, revoke_session},
    sign_in_codes::{consume_code, send_code},
    sign_up::sign_up,
};
use crate::{error::ApiResult, http::service_config::ServiceConfig, state::AppState};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(request_sign_in_code)
        .service(verify_sign_in_code)
        .service(sign_out);
    platform::configure_routes(config);
}

/// Sends a 6-digit code to the address.
#[utoipa::path(security(()), responses((status = NO_CONTENT)))]
#[post("/auth/code")]
async fn request_sign_in_code(
    state: AppState,
    _client: SignInClient,
    request: Json<SignInCodeRequest>,
) -> ApiResult<HttpResponse> {
    send_code(&state, &request.email.parse()?).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Exchanges a code for a session, and creates the account if the address has none.
#[utoipa::path(security(()), responses((status = OK, body = SessionToken)))]
#[post("/auth/verify")]
async fn verify_sign_in_code(
    state: AppState,
    client: SignInClient,
    request: Json<VerifyCodeRequest>,
) -> ApiResult<Json<SessionToken>> {
    let email: EmailAddress = request.email.parse()?;
    let identity = request
        .link_token
        .as_deref()
        .map(|token| parse_link_token(&state, token))
        .transpose()?;
    consume_code(&state, &email, &request.code).await?;
    let mut connection = state.get_connection().await?;
    let auth_id = format!("email|{}", email.as_str());
    let user = match find_user_by_email(&mut connection, &email).await? {
        Some(user) => user,
        None => sign_up(&state, &mut connection, client, email, auth_id).await?,
    };
    if let Some(identity) = identity {
        link_identity(&mut connection, user.id, &identity).await?;
    }
    let token = create_session(&state, &mut connection, user.id).await?;
    Ok(Json(SessionToken {
        user_id: user.id,
        token,
    }))
}

/// Revokes the session, which also removes its push token and closes its sockets.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/auth/sign-out")]
async fn sign_out(state: AppState, owner: Owner) -> ApiResult<HttpResponse> {
    revoke_session(&state, owner).await?;
    Ok(HttpResponse::NoContent().finish())
}
