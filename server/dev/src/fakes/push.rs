use std::collections::{HashMap, HashSet, VecDeque};

use anyhow::anyhow;
use async_trait::async_trait;
use parking_lot::Mutex;
use shopbell::providers::push::{PushDevice, PushError, PushNotification, PushProvider};

/// A token with this prefix behaves like that of an uninstalled app.
pub const INVALID_TOKEN_PREFIX: &str = "invalid-";
/// The first push to a token with this prefix fails as in an outage of the gateway.
pub const FLAKY_TOKEN_PREFIX: &str = "flaky-";
const MAX_PUSH_COUNT_PER_TOKEN: usize = 200;

#[derive(Default)]
pub struct FakePush {
    pushes_by_token: Mutex<HashMap<String, VecDeque<PushNotification>>>,
    failed_tokens: Mutex<HashSet<String>>,
}

impl FakePush {
    /// Returns the latest pushes to `token`, newest first.
    pub fn list_pushes(&self, token: &str) -> Vec<PushNotification> {
        self.pushes_by_token
            .lock()
            .get(token)
            .cloned()
            .unwrap_or_default()
            .into()
    }
}

#[async_trait]
impl PushProvider for FakePush {
    async fn send_push(
        &self,
        device: &PushDevice,
        notification: &PushNotification,
    ) -> Result<(), PushError> {
        if device.token.starts_with(INVALID_TOKEN_PREFIX) {
            return Err(PushError::InvalidToken);
        }
        if device.token.starts_with(FLAKY_TOKEN_PREFIX)
            && self.failed_tokens.lock().insert(device.token.clone())
        {
            return Err(anyhow!("gateway is unavailable").into());
        }
        let mut pushes_by_token = self.pushes_by_token.lock();
        let pushes = pushes_by_token.entry(device.token.clone()).or_default();
        pushes.push_front(notification.clone());
        pushes.truncate(MAX_PUSH_COUNT_PER_TOKEN);
        Ok(())
    }
}
