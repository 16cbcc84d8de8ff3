use std::time::Duration;

use anyhow::ensure;
use futures_util::future::join_all;
use serde::{Deserialize, Serialize};

use super::{
    devices::{delete_devices, load_devices},
    unread_counts::count_unread_items,
};
use crate::{
    db::ids::UserId,
    error::ApiResult,
    jobs::{Job, JobRegistry, NewJob},
    providers::push::{PushDevice, PushError, PushNotification},
    state::AppState,
    text::truncate_text,
    transaction::Transaction,
};

/// Keeps a push of any script below the 4,096 bytes that APNs and FCM accept.
const MAX_BODY_LENGTH: usize = 240;
const IMMEDIATE_ATTEMPT_DELAYS: [Duration; 3] = [
    Duration::ZERO,
    Duration::from_secs(1),
    Duration::from_secs(1),
];

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<SendPush>();
}

/// Sends `notification` to all the owner's phones after the commit, with the badge count of that time.
pub async fn enqueue_push(
    transaction: &mut Transaction,
    user_id: UserId,
    mut notification: PushNotification,
) -> ApiResult<()> {
    notification.body = truncate_text(&notification.body, MAX_BODY_LENGTH);
    let job = SendPush {
        user_id,
        notification,
        tokens: None,
    };
    transaction.enqueue_job(NewJob::new(user_id, &job)).await
}

/// Sends `notification` to all the owner's phones without the job queue, with a few quick retries.
pub async fn send_push_now(
    state: &AppState,
    user_id: UserId,
    notification: &PushNotification,
) -> ApiResult<()> {
    let mut devices = load_devices(&mut *state.get_connection().await?, user_id).await?;
    for delay in IMMEDIATE_ATTEMPT_DELAYS {
        if devices.is_empty() {
            break;
        }
        tokio::time::sleep(delay).await;
        let failed_tokens = send_to_devices(state, &devices, notification).await?;
        devices.retain(|device| failed_tokens.contains(&device.token));
    }
    Ok(())
}

/// Removes the devices whose token is invalid. Returns the tokens for which a retry may succeed.
async fn send_to_devices(
    state: &AppState,
    devices: &[PushDevice],
    notification: &PushNotification,
) -> ApiResult<Vec<String>> {
    let requests = devices
        .iter()
        .map(|device| state.providers.push.send_push(device, notification));
    let results = join_all(requests).await;
    let (mut invalid_tokens, mut failed_tokens) = (Vec::new(), Vec::new());
    for (device, result) in devices.iter().zip(results) {
        match result {
            Ok(()) => {}
            Err(PushError::InvalidToken) => invalid_tokens.push(device.token.clone()),
            Err(PushError::Unavailable(error)) => {
                tracing::warn!(platform = ?device.platform, "push failed: {error:#}");
                failed_tokens.push(device.token.clone());
            }
        }
    }
    if !invalid_tokens.is_empty() {
        delete_devices(&mut *state.get_connection().await?, &invalid_tokens).await?;
    }
    Ok(failed_tokens)
}

#[derive(Serialize, Deserialize)]
struct SendPush {
    user_id: UserId,
    notification: PushNotification,
    /// Limits the job to these devices, after the others have received the push.
    tokens: Option<Vec<String>>,
}

impl Job for SendPush {
    const KIND: &'static str = "send_push";

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let mut connection = state.get_connection().await?;
        let mut devices = load_devices(&mut connection, self.user_id).await?;
        if let Some(tokens) = &self.tokens {
            devices.retain(|device| tokens.contains(&device.token));
        }
        if devices.is_empty() {
            return Ok(());
        }
        let unread_counts = count_unread_items(&mut connection, self.user_id).await?;
        drop(connection);

        let notification = PushNotification {
            badge_count: Some(unread_counts.get_total()),
            ..self.notification.clone()
        };
        let failed_tokens = send_to_devices(state, &devices, &notification).await?;
        if failed_tokens.is_empty() {
            return Ok(());
        }
        ensure!(
            failed_tokens.len() < devices.len(),
            "push failed for every device"
        );
        let retry_job = Self {
            user_id: self.user_id,
            notification,
            tokens: Some(failed_tokens),
        };
        let mut transaction = state.begin_transaction().await?;
        transaction
            .enqueue_job(NewJob::new(self.user_id, &retry_job))
            .await?;
        Ok(transaction.commit().await?)
    }
}
