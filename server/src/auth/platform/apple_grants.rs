//! The App Store requires that deleting an account revokes its Sign in with Apple grant.

use serde::{Deserialize, Serialize};

use super::apple_client::{exchange_code, revoke_token};
use crate::{jobs::Job, state::AppState};

/// Returns `None` after a failure, which must not prevent the sign-in.
pub async fn fetch_encrypted_refresh_token(
    state: &AppState,
    authorization_code: &str,
) -> Option<Vec<u8>> {
    exchange_code(state, authorization_code)
        .await
        .and_then(|refresh_token| state.keys.stored_secrets.encrypt(&refresh_token))
        .inspect_err(|error| tracing::warn!("Apple authorization code exchange failed: {error:#}"))
        .ok()
}

#[derive(Serialize, Deserialize)]
pub struct RevokeAppleGrant {
    pub encrypted_refresh_token: Vec<u8>,
}

impl Job for RevokeAppleGrant {
    const KIND: &'static str = "revoke_apple_grant";
    /// About a day of retries.
    const MAX_ATTEMPT_COUNT: i32 = 300;

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let key = &state.keys.stored_secrets;
        revoke_token(state, &key.decrypt(&self.encrypted_refresh_token)?).await
    }
}
