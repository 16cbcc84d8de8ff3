use actix_web::{
    HttpRequest, HttpResponse, get,
    http::{StatusCode, header::ContentType},
    post,
    web::{Data, Json, Query},
};
use jiff::{SignedDuration, Timestamp};
use serde::Deserialize;
use serde_json::json;
use shopbell::state::AppState;
use uuid::Uuid;

use super::{
    APPLICATION_ID, APPLICATION_SECRET, FakeSquare, Grant, build_bad_request_response,
    build_error_response, build_outage_response, build_unauthorized_response, has_authorization,
};
use crate::fakes::Fakes;

const CONSENT_PAGE: &str = include_str!("consent.html");
/// The redirect URL that an operator registers for the application.
const REDIRECT_PATH: &str = "/square/callback";
const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(5);
const ACCESS_TOKEN_LIFETIME: SignedDuration = SignedDuration::from_hours(30 * 24);

#[derive(Deserialize)]
struct AuthorizationQuery {
    client_id: String,
    scope: String,
    state: String,
}

impl AuthorizationQuery {
    fn is_valid(&self) -> bool {
        self.client_id == APPLICATION_ID && self.scope == "CUSTOMERS_READ"
    }
}

#[get("/oauth2/authorize")]
pub async fn get_consent_page(query: Query<AuthorizationQuery>) -> HttpResponse {
    if !query.is_valid() {
        return build_bad_request_response("BAD_REQUEST");
    }
    HttpResponse::Ok()
        .content_type(ContentType::html())
        .body(CONSENT_PAGE)
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Consent {
    is_approved: bool,
}

/// Receives the consent page's answer, and returns the URL to which that page then navigates.
#[post("/oauth2/authorize")]
pub async fn submit_consent(
    state: AppState,
    fakes: Data<Fakes>,
    query: Query<AuthorizationQuery>,
    consent: Json<Consent>,
) -> HttpResponse {
    if !query.is_valid() {
        return build_bad_request_response("BAD_REQUEST");
    }
    let mut redirect_url = state.config.public_url.clone();
    redirect_url.set_path(REDIRECT_PATH);
    let mut parameters = vec![("state", query.state.clone())];
    if consent.is_approved {
        let code = generate_token("code");
        let expiry_times = &mut fakes.square.lock().code_expiry_times;
        expiry_times.insert(code.clone(), state.now() + CODE_LIFETIME);
        parameters.push(("code", code));
    } else {
        parameters.push(("error", "access_denied".into()));
        parameters.push(("error_description", "user_denied".into()));
    }
    redirect_url.query_pairs_mut().extend_pairs(parameters);
    HttpResponse::Ok().json(json!({ "redirectUrl": redirect_url }))
}

#[derive(Deserialize)]
struct TokenRequest {
    client_id: String,
    client_secret: String,
    #[serde(flatten)]
    grant_type: GrantType,
}

#[derive(Deserialize)]
#[serde(tag = "grant_type", rename_all = "snake_case")]
enum GrantType {
    AuthorizationCode { code: String },
    RefreshToken { refresh_token: String },
}

#[post("/oauth2/token")]
pub async fn obtain_token(
    state: AppState,
    fakes: Data<Fakes>,
    request: Json<TokenRequest>,
) -> HttpResponse {
    if fakes.faults.read().square_fails {
        return build_outage_response();
    }
    if request.client_id != APPLICATION_ID || request.client_secret != APPLICATION_SECRET {
        return build_unauthorized_response("UNAUTHORIZED");
    }
    let (mut square, now) = (fakes.square.lock(), state.now());
    let grant = match &request.grant_type {
        GrantType::AuthorizationCode { code } => square.redeem_code(code, now),
        GrantType::RefreshToken { refresh_token } => square.refresh_grant(refresh_token, now),
    };
    let Some(grant) = grant else {
        return build_unauthorized_response("UNAUTHORIZED");
    };
    HttpResponse::Ok().json(json!({
        "access_token": grant.access_token,
        "token_type": "bearer",
        "expires_at": grant.expires_at,
        "merchant_id": grant.merchant_id,
        "refresh_token": grant.refresh_token,
    }))
}

#[derive(Deserialize)]
struct RevocationRequest {
    client_id: String,
    merchant_id: String,
}

#[post("/oauth2/revoke")]
pub async fn revoke_token(
    fakes: Data<Fakes>,
    request: HttpRequest,
    revocation: Json<RevocationRequest>,
) -> HttpResponse {
    if fakes.faults.read().square_fails {
        return build_outage_response();
    }
    if revocation.client_id != APPLICATION_ID
        || !has_authorization(&request, &format!("Client {APPLICATION_SECRET}"))
    {
        return build_unauthorized_response("UNAUTHORIZED");
    }
    let grants = &mut fakes.square.lock().grants;
    let is_revoked = |grant: &Grant| grant.merchant_id == revocation.merchant_id;
    let Some(index) = grants.iter().position(is_revoked) else {
        return build_error_response(StatusCode::NOT_FOUND, "INVALID_REQUEST_ERROR", "NOT_FOUND");
    };
    grants.remove(index);
    HttpResponse::Ok().json(json!({ "success": true }))
}

impl FakeSquare {
    fn redeem_code(&mut self, code: &str, now: Timestamp) -> Option<Grant> {
        self.code_expiry_times
            .remove(code)
            .filter(|expires_at| now < *expires_at)?;
        let grant = Grant {
            merchant_id: generate_token("merchant"),
            access_token: generate_token("access"),
            refresh_token: generate_token("refresh"),
            expires_at: now + ACCESS_TOKEN_LIFETIME,
        };
        self.grants.push(grant.clone());
        Some(grant)
    }

    fn refresh_grant(&mut self, refresh_token: &str, now: Timestamp) -> Option<Grant> {
        let mut grants = self.grants.iter_mut();
        let grant = grants.find(|grant| grant.refresh_token == refresh_token)?;
        grant.access_token = generate_token("access");
        grant.expires_at = now + ACCESS_TOKEN_LIFETIME;
        Some(grant.clone())
    }
}

fn generate_token(prefix: &str) -> String {
    format!("{prefix}-{}", Uuid::new_v4().simple())
}
