use std::collections::{HashMap, VecDeque};

use async_trait::async_trait;
use parking_lot::Mutex;
use shopbell::providers::push::{PushDevice, PushError, PushNotification, PushProvider};

/// A token with this prefix behaves like that of an uninstalled app.
pub const INVALID_TOKEN_PREFIX: &str = "invalid-";
const MAX_PUSH_COUNT_PER_TOKEN: usize = 200;

#[derive(Default)]
pub struct FakePush(Mutex<HashMap<String, VecDeque<PushNotification>>>);

impl FakePush {
    /// Returns the latest pushes to `token`, newest first.
    pub fn list_pushes(&self, token: &str) -> Vec<PushNotification> {
        self.0.lock().get(token).cloned().unwrap_or_default().into()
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
        let mut pushes_by_token = self.0.lock();
        let pushes = pushes_by_token.entry(device.token.clone()).or_default();
        pushes.push_front(notification.clone());
        pushes.truncate(MAX_PUSH_COUNT_PER_TOKEN);
        Ok(())
    }
}
