//! Keeps this instance's calls leased until they end, and completes those of crashed instances.

use std::time::Duration;

use futures_util::future::join_all;
use tokio::time::{sleep, timeout};

use super::{CallEngine, registry::DriverMessage};
use crate::{
    audio::AudioClip,
    calls::{
        completion::{FinishedCall, complete_call},
        machine::CallInput,
        models::{CallState, EndReason},
        queries::{
            AbandonedCall, LEASE_DURATION, find_abandoned_calls, find_disabled_account_calls,
            renew_leases,
        },
    },
    error::{ApiResult, ErrorCode},
    state::AppState,
    voicemails::read_recording,
};

const RENEWAL_INTERVAL: Duration = Duration::from_secs(2);
const RECOVERY_INTERVAL: Duration = Duration::from_secs(1);
/// After a database outage every lease is expired, so running instances get time to renew theirs.
const RECOVERY_DELAY_AFTER_FAILURE: Duration = Duration::from_secs(5);
const UNCONFIRMED_RECORDING_TIMEOUT: Duration = Duration::from_secs(5);
const DRAIN_POLL_INTERVAL: Duration = Duration::from_millis(100);

/// Never returns.
pub async fn renew_own_leases(engine: &CallEngine) {
    loop {
        sleep(RENEWAL_INTERVAL).await;
        if let Err(error) = renew_and_check_accounts(engine).await {
            tracing::warn!("call leases were not renewed: {error}");
        }
    }
}

/// Accounts are polled, because a signal from the operator's command could be lost.
async fn renew_and_check_accounts(engine: &CallEngine) -> ApiResult<()> {
    let call_ids = engine.registry.list_call_ids();
    if call_ids.is_empty() {
        return Ok(());
    }
    let mut connection = engine.state.get_connection().await?;
    renew_leases(&mut connection, &call_ids, engine.state.now()).await?;

    for call in find_disabled_account_calls(&mut connection, &call_ids).await? {
        let input = if call.is_account_deleted {
            CallInput::Interrupt
        } else {
            CallInput::AccountSuspended
        };
        if let Some(driver) = engine.registry.find_driver(call.user_id, call.id) {
            // An error only means that the call has ended.
            let _ = driver.send(DriverMessage::Input(input));
        }
    }
    Ok(())
}

/// Never returns.
pub async fn recover_abandoned_calls(engine: &CallEngine) {
    let mut has_query_failed = false;
    loop {
        sleep(RECOVERY_INTERVAL).await;
        match find_foreign_abandoned_calls(engine).await {
            Err(error) => {
                tracing::warn!("abandoned calls were not read: {error}");
                has_query_failed = true;
            }
            Ok(_) if has_query_failed => {
                has_query_failed = false;
                sleep(RECOVERY_DELAY_AFTER_FAILURE).await;
            }
            Ok(calls) => {
                let recoveries = calls
                    .into_iter()
                    .map(|call| recover_call(&engine.state, call));
                for error in join_all(recoveries)
                    .await
                    .into_iter()
                    .filter_map(Result::err)
                {
                    tracing::warn!("abandoned call was not completed: {error}");
                }
            }
        }
    }
}

async fn find_foreign_abandoned_calls(engine: &CallEngine) -> ApiResult<Vec<AbandonedCall>> {
    let mut connection = engine.state.get_connection().await?;
    let mut calls = find_abandoned_calls(&mut connection, engine.state.now()).await?;
    let own_call_ids = engine.registry.list_call_ids();
    calls.retain(|call| !own_call_ids.contains(&call.header.id));
    Ok(calls)
}

/// Ends the call at its last lease renewal, and keeps the last checkpoint of its voicemail.
async fn recover_call(state: &AppState, call: AbandonedCall) -> ApiResult<()> {
    let mut progress = call.progress.end_at(call.lease_expires_at - LEASE_DURATION);
    if call.progress.state != CallState::Voicemail {
        progress.end_reason = Some(EndReason::Interrupted);
    }
    let recording = load_abandoned_recording(state, &call).await?;
    let finished_call = FinishedCall {
        header: call.header,
        progress,
        recording,
    };
    complete_call(state, &finished_call).await
}

/// Returns an empty clip when the caller left no message.
async fn load_abandoned_recording(state: &AppState, call: &AbandonedCall) -> ApiResult<AudioClip> {
    let key = call.header.get_voicemail_key();
    let reading = read_recording(state, &key);
    if call.progress.state == CallState::Voicemail {
        return match reading.await {
            Err(error) if error.code == ErrorCode::NotFound => Ok(AudioClip::default()),
            result => result,
        };
    }
    // After a long database outage, a call has a recording although its row never reached
    // `voicemail`. That row may hold the line, so unavailable storage must not delay its end.
    match timeout(UNCONFIRMED_RECORDING_TIMEOUT, reading).await {
        Ok(Ok(recording)) => Ok(recording),
        _ => Ok(AudioClip::default()),
    }
}

/// Returns once shutdown has begun and no call is left. Ends calls that outlast the drain timeout.
pub async fn drain_calls_on_shutdown(engine: &CallEngine) {
    let state = &engine.state;
    state.shutdown.cancelled().await;
    let drain_timeout = Duration::from_secs(state.config.calls.call_drain_timeout_seconds.into());
    let deadline = state.now() + drain_timeout;
    while engine.count_running_calls() > 0 {
        if state.now() >= deadline {
            engine.registry.interrupt_calls();
        }
        sleep(DRAIN_POLL_INTERVAL).await;
    }
}
