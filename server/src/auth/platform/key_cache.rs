//! A provider's signing keys, which rotate.

use std::time::Duration;

use jiff::{SignedDuration, Timestamp};
use jsonwebtoken::jwk::{Jwk, JwkSet};
use reqwest::header::{CACHE_CONTROL, HeaderMap};
use tokio::sync::Mutex;
use url::Url;

const FETCH_TIMEOUT: Duration = Duration::from_secs(10);
const DEFAULT_MAX_AGE: SignedDuration = SignedDuration::from_hours(1);
/// Bounds the fetches that tokens with an unknown key ID can cause.
const MIN_REFETCH_INTERVAL: SignedDuration = SignedDuration::from_mins(1);

pub struct KeyCache {
    url: Url,
    cached_keys: Mutex<Option<CachedKeys>>,
}

struct CachedKeys {
    key_set: JwkSet,
    fetched_at: Timestamp,
    max_age: SignedDuration,
}

impl CachedKeys {
    fn is_stale(&self, key_id: &str, now: Timestamp) -> bool {
        let age = now.duration_since(self.fetched_at);
        age >= self.max_age || (self.key_set.find(key_id).is_none() && age >= MIN_REFETCH_INTERVAL)
    }
}

impl KeyCache {
    pub fn new(url: Url) -> Self {
        Self {
            url,
            cached_keys: Mutex::default(),
        }
    }

    pub async fn find_key(&self, key_id: &str, now: Timestamp) -> anyhow::Result<Option<Jwk>> {
        let mut cached_keys = self.cached_keys.lock().await;
        if cached_keys
            .as_ref()
            .is_none_or(|keys| keys.is_stale(key_id, now))
        {
            *cached_keys = Some(self.fetch_keys(now).await?);
        }
        Ok(cached_keys
            .as_ref()
            .and_then(|keys| keys.key_set.find(key_id))
            .cloned())
    }

    async fn fetch_keys(&self, now: Timestamp) -> anyhow::Result<CachedKeys> {
        let client = reqwest::Client::builder().timeout(FETCH_TIMEOUT).build()?;
        let response = client
            .get(self.url.clone())
            .send()
            .await?
            .error_for_status()?;
        let max_age = parse_max_age(response.headers()).unwrap_or(DEFAULT_MAX_AGE);
        Ok(CachedKeys {
            key_set: response.json().await?,
            fetched_at: now,
            max_age,
        })
    }
}

fn parse_max_age(headers: &HeaderMap) -> Option<SignedDuration> {
    let mut directives = headers.get(CACHE_CONTROL)?.to_str().ok()?.split(',');
    let seconds = directives.find_map(|directive| directive.trim().strip_prefix("max-age="))?;
    seconds.parse().ok().map(SignedDuration::from_secs)
}
