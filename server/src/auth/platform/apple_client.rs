//! The token endpoints of the Sign in with Apple REST API.

use std::time::Duration;

use anyhow::{Context, bail};
use jiff::{SignedDuration, Timestamp};
use jsonwebtoken::{Algorithm, Header};
use reqwest::Response;
use serde::Deserialize;
use serde_json::json;

use super::IdentityConfig;
use crate::{
    http::client::{append_path, build_http_client},
    state::AppState,
};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(5);
const CLIENT_SECRET_AUDIENCE: &str = "https://appleid.apple.com";
const CLIENT_SECRET_LIFETIME: SignedDuration = SignedDuration::from_mins(5);

#[derive(Deserialize)]
struct TokenResponse {
    refresh_token: String,
}

/// Returns the grant's refresh token. `code` works once, for 5 minutes.
pub async fn exchange_code(state: &AppState, code: &str) -> anyhow::Result<String> {
    let fields = [("grant_type", "authorization_code"), ("code", code)];
    let response = post_form(state, "/auth/token", &fields).await?;
    Ok(response.json::<TokenResponse>().await?.refresh_token)
}

/// Also succeeds for a `refresh_token` that is no longer valid.
pub async fn revoke_token(state: &AppState, refresh_token: &str) -> anyhow::Result<()> {
    let fields = [
        ("token_type_hint", "refresh_token"),
        ("token", refresh_token),
    ];
    post_form(state, "/auth/revoke", &fields).await?;
    Ok(())
}

async fn post_form(
    state: &AppState,
    path: &str,
    fields: &[(&str, &str)],
) -> anyhow::Result<Response> {
    let config = &state.config.identity;
    let client_id = config.apple_client_id.as_deref();
    let client_secret = create_client_secret(config, state.now())?;
    let credentials = [
        ("client_id", client_id.context("APPLE_CLIENT_ID is unset")?),
        ("client_secret", &client_secret),
    ];
    let response = build_http_client("APPLE_URL", &config.apple_url, REQUEST_TIMEOUT)?
        .post(append_path(&config.apple_url, path))
        .form(&[&credentials, fields].concat())
        .send()
        .await?;
    let status = response.status();
    if !status.is_success() {
        bail!("{path} answered {status}: {}", response.text().await?);
    }
    Ok(response)
}

fn create_client_secret(config: &IdentityConfig, now: Timestamp) -> anyhow::Result<String> {
    let mut header = Header::new(Algorithm::ES256);
    header.kid.clone_from(&config.apple_key_id);
    let claims = json!({
        "iss": config.apple_team_id,
        "sub": config.apple_client_id,
        "aud": CLIENT_SECRET_AUDIENCE,
        "iat": now.as_second(),
        "exp": (now + CLIENT_SECRET_LIFETIME).as_second(),
    });
    let key = config.apple_key.as_ref();
    let key = key.context("APPLE_KEY_FILE is unset")?;
    Ok(jsonwebtoken::encode(&header, &claims, key)?)
}
