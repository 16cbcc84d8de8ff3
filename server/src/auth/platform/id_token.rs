//! Verification of the ID token that a provider gives the app.

use jiff::Timestamp;
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde::Deserialize;
use serde_json::Value;
use uuid::Uuid;

use super::{IdentityConfig, IdentityProvider, identities::Identity, key_cache::KeyCache};
use crate::{
    auth::EmailAddress,
    error::{ApiError, ApiResult, ErrorCode},
    http::client::append_path,
};

pub struct IdTokenVerifier {
    config: IdentityConfig,
    apple_keys: KeyCache,
    google_keys: KeyCache,
}

pub struct VerifiedIdToken {
    pub identity: Identity,
    pub nonce: Uuid,
    pub email: Option<EmailAddress>,
    /// Whether the provider guarantees that this person controls `email` today.
    pub is_email_authoritative: bool,
}

#[derive(Deserialize)]
struct Claims {
    sub: String,
    exp: i64,
    nonce: Uuid,
    email: Option<String>,
    /// A boolean or the string `"true"`.
    #[serde(default)]
    email_verified: Value,
    /// The Google Workspace domain.
    hd: Option<String>,
}

impl Claims {
    fn is_email_authoritative(&self, provider: IdentityProvider) -> bool {
        let is_verified = self.email_verified == true || self.email_verified == "true";
        let is_hosted_by_google = self.hd.is_some()
            || self
                .email
                .as_ref()
                .is_some_and(|email| email.ends_with("@gmail.com"));
        is_verified && (provider == IdentityProvider::Apple || is_hosted_by_google)
    }
}

impl IdTokenVerifier {
    pub fn new(config: &IdentityConfig) -> Self {
        Self {
            apple_keys: KeyCache::new(append_path(&config.apple_url, "/auth/keys")),
            google_keys: KeyCache::new(config.google_jwks_url.clone()),
            config: config.clone(),
        }
    }

    /// Checks the signature, issuer, audience and expiry. The caller consumes the nonce.
    pub async fn verify_token(
        &self,
        provider: IdentityProvider,
        token: &str,
        now: Timestamp,
    ) -> ApiResult<VerifiedIdToken> {
        let validation = self.build_validation(provider)?;
        let key = self.get_signing_key(provider, token, now).await?;
        let claims: Claims = jsonwebtoken::decode(token, &key, &validation)
            .map_err(build_token_error)?
            .claims;
        if claims.exp <= now.as_second() {
            return Err(build_token_error("exp is in the past"));
        }
        Ok(VerifiedIdToken {
            is_email_authoritative: claims.is_email_authoritative(provider),
            email: claims.email.and_then(|email| email.parse().ok()),
            nonce: claims.nonce,
            identity: Identity {
                issuer: provider.get_issuers()[0].to_owned(),
                subject: claims.sub,
                encrypted_refresh_token: None,
            },
        })
    }

    fn build_validation(&self, provider: IdentityProvider) -> ApiResult<Validation> {
        let client_ids = self.config.get_client_ids(provider);
        if client_ids.is_empty() {
            return Err(build_token_error(format!(
                "provider {provider:?} is not configured"
            )));
        }
        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_required_spec_claims(&["iss", "aud"]);
        validation.set_issuer(&provider.get_issuers());
        validation.set_audience(&client_ids);
        // The library would compare `exp` with the system clock.
        validation.validate_exp = false;
        Ok(validation)
    }

    async fn get_signing_key(
        &self,
        provider: IdentityProvider,
        token: &str,
        now: Timestamp,
    ) -> ApiResult<DecodingKey> {
        let header = jsonwebtoken::decode_header(token).map_err(build_token_error)?;
        let key_id = header
            .kid
            .ok_or_else(|| build_token_error("kid is missing"))?;
        let keys = match provider {
            IdentityProvider::Apple => &self.apple_keys,
            IdentityProvider::Google => &self.google_keys,
        };
        let key = keys
            .find_key(&key_id, now)
            .await
            .map_err(|error| ApiError::service_unavailable("identity provider", error))?
            .ok_or_else(|| build_token_error("kid is unknown"))?;
        DecodingKey::from_jwk(&key).map_err(build_token_error)
    }
}

pub fn build_token_error(reason: impl std::fmt::Display) -> ApiError {
    ApiError::new(
        ErrorCode::InvalidIdentityToken,
        format!("token is invalid: {reason}"),
    )
}
