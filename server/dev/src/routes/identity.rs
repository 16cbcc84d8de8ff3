//! The routes of the stand-in identity provider.

use actix_web::{
    HttpResponse, get,
    http::header::CACHE_CONTROL,
    post,
    web::{Data, Json, ServiceConfig},
};
use serde::Deserialize;
use serde_json::{Map, Value, json};
use shopbell::{auth::IdentityProvider, error::ApiResult, state::AppState};

use crate::fakes::{Fakes, identity::CLIENT_ID};

const TOKEN_LIFETIME_SECONDS: i64 = 300;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_signing_keys).service(create_credential);
}

#[get("/dev/identity/auth/keys")]
async fn get_signing_keys(fakes: Data<Fakes>) -> HttpResponse {
    HttpResponse::Ok()
        .insert_header((CACHE_CONTROL, "public, max-age=600"))
        .json(fakes.issuer.build_key_set())
}

#[derive(Deserialize)]
struct CredentialRequest {
    provider: IdentityProvider,
    email: Option<String>,
    /// `nonce`, and any claim to override.
    #[serde(flatten)]
    claims: Map<String, Value>,
}

#[post("/dev/identity/tokens")]
async fn create_credential(
    state: AppState,
    fakes: Data<Fakes>,
    request: Json<CredentialRequest>,
) -> ApiResult<Json<Value>> {
    let email = request.email.as_deref();
    let mut claims = json!({
        "iss": request.provider.get_issuers()[0],
        "aud": CLIENT_ID,
        "sub": format!("subject-{}", email.unwrap_or_default()),
        "exp": state.now().as_second() + TOKEN_LIFETIME_SECONDS,
        "email": email,
        "email_verified": true,
        "hd": email.and_then(|email| email.split('@').nth(1)),
    });
    for (name, value) in &request.claims {
        claims[name] = value.clone();
    }
    let mut credential = json!({ "idToken": fakes.issuer.sign_token(&claims)? });
    if request.provider == IdentityProvider::Apple {
        let code = fakes.apple_grants.lock().issue_authorization_code();
        credential["authorizationCode"] = code.into();
    }
    Ok(Json(credential))
}
