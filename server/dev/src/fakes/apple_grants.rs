//! Stands in for the token endpoints of the Sign in with Apple REST API.

use std::{collections::HashSet, sync::LazyLock};

use actix_web::{
    HttpResponse, post,
    web::{Data, Form, ServiceConfig},
};
use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair, KeyPair};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Validation};
use serde::{Deserialize, de::IgnoredAny};
use serde_json::json;
use uuid::Uuid;

use super::{Fakes, identity::CLIENT_ID};

pub const TEAM_ID: &str = "DEVTEAM123";
pub const KEY_ID: &str = "DEVKEY1234";

static DEVELOPER_KEY_PAIR: LazyLock<EcdsaKeyPair> = LazyLock::new(|| {
    EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).expect("EC key generation succeeds")
});

#[derive(Default)]
pub struct FakeAppleGrants {
    authorization_codes: HashSet<String>,
    /// Issued and not revoked.
    pub refresh_tokens: HashSet<String>,
    pub is_unavailable: bool,
}

impl FakeAppleGrants {
    pub fn issue_authorization_code(&mut self) -> String {
        let code = Uuid::new_v4().to_string();
        self.authorization_codes.insert(code.clone());
        code
    }
}

/// Returns the key that an operator downloads from Apple.
pub fn get_developer_key() -> anyhow::Result<EncodingKey> {
    let document = DEVELOPER_KEY_PAIR.to_pkcs8v1()?;
    Ok(EncodingKey::from_ec_der(document.as_ref()))
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(exchange_code).service(revoke_token);
}

#[derive(Deserialize)]
struct ClientCredentials {
    client_id: String,
    client_secret: String,
}

impl ClientCredentials {
    fn is_valid(&self) -> bool {
        let mut validation = Validation::new(Algorithm::ES256);
        validation.set_required_spec_claims(&["iss", "sub", "aud", "exp"]);
        validation.set_issuer(&[TEAM_ID]);
        validation.set_audience(&["https://appleid.apple.com"]);
        validation.sub = Some(CLIENT_ID.into());
        // The library would compare `exp` with the system clock.
        validation.validate_exp = false;
        let key = DecodingKey::from_ec_der(DEVELOPER_KEY_PAIR.public_key().as_ref());
        self.client_id == CLIENT_ID
            && jsonwebtoken::decode::<IgnoredAny>(&self.client_secret, &key, &validation)
                .is_ok_and(|token| token.header.kid.as_deref() == Some(KEY_ID))
    }
}

#[derive(Deserialize)]
struct TokenRequest {
    #[serde(flatten)]
    credentials: ClientCredentials,
    grant_type: String,
    code: String,
}

#[post("/dev/identity/auth/token")]
async fn exchange_code(fakes: Data<Fakes>, request: Form<TokenRequest>) -> HttpResponse {
    let mut grants = fakes.apple_grants.lock();
    if let Some(refusal) = find_refusal(&grants, &request.credentials) {
        return refusal;
    }
    if request.grant_type != "authorization_code" {
        return build_error_response("unsupported_grant_type");
    }
    if !grants.authorization_codes.remove(&request.code) {
        return build_error_response("invalid_grant");
    }
    let refresh_token = Uuid::new_v4().to_string();
    grants.refresh_tokens.insert(refresh_token.clone());
    HttpResponse::Ok().json(json!({ "refresh_token": refresh_token }))
}

#[derive(Deserialize)]
struct RevocationRequest {
    #[serde(flatten)]
    credentials: ClientCredentials,
    token: String,
}

#[post("/dev/identity/auth/revoke")]
async fn revoke_token(fakes: Data<Fakes>, request: Form<RevocationRequest>) -> HttpResponse {
    let mut grants = fakes.apple_grants.lock();
    if let Some(refusal) = find_refusal(&grants, &request.credentials) {
        return refusal;
    }
    grants.refresh_tokens.remove(&request.token);
    HttpResponse::Ok().finish()
}

fn find_refusal(grants: &FakeAppleGrants, credentials: &ClientCredentials) -> Option<HttpResponse> {
    if grants.is_unavailable {
        return Some(HttpResponse::ServiceUnavailable().finish());
    }
    (!credentials.is_valid()).then(|| build_error_response("invalid_client"))
}

fn build_error_response(error: &str) -> HttpResponse {
    HttpResponse::BadRequest().json(json!({ "error": error }))
}
