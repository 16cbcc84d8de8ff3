use jiff::Timestamp;
use serde::Deserialize;
use utoipa::IntoParams;

use super::StorageKey;
use crate::crypto::SignatureKey;

/// A URL is the same throughout one period, so clients can cache it, and expires after the next.
const PERIOD_SECONDS: i64 = 3600;

pub fn sign_media_url(signature_key: &SignatureKey, key: &StorageKey, now: Timestamp) -> String {
    let expires = (now.as_second() / PERIOD_SECONDS + 2) * PERIOD_SECONDS;
    let unsigned_url = build_unsigned_url(key, expires);
    format!(
        "{unsigned_url}&signature={}",
        signature_key.sign_message(&unsigned_url)
    )
}

fn build_unsigned_url(key: &StorageKey, expires: i64) -> String {
    format!("/media/{}?expires={expires}", key.as_str())
}

#[derive(Deserialize, IntoParams)]
pub struct UrlSignature {
    expires: Option<i64>,
    signature: Option<String>,
}

impl UrlSignature {
    pub fn is_valid(&self, signature_key: &SignatureKey, key: &StorageKey, now: Timestamp) -> bool {
        let (Some(expires), Some(signature)) = (self.expires, &self.signature) else {
            return false;
        };
        now.as_second() < expires
            && signature_key.is_valid_signature(build_unsigned_url(key, expires), signature)
    }
}
