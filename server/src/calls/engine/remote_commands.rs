//! Commands to a call on another instance. A row carries the command and its result; a signal
//! announces each, and both sides also poll, because a signal can be lost.

use std::time::Duration;

use diesel::{dsl::not, prelude::*};
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use tokio::{sync::broadcast, time::timeout};

use super::{
    CallEngine,
    commands::{CallCommand, CommandResult, submit_command},
};
use crate::{
    auth::Owner,
    db::{
        ids::{CallId, SessionId, UserId},
        schema::{call_commands, calls},
    },
    error::ApiResult,
    events::Signal,
    state::AppState,
};

const POLL_INTERVAL: Duration = Duration::from_secs(1);

#[derive(Serialize, Deserialize)]
struct StoredCommand {
    user_id: UserId,
    session_id: SessionId,
    command: CallCommand,
}

pub async fn run_remote_command(
    state: &AppState,
    owner: Owner,
    call_id: CallId,
    command: CallCommand,
) -> ApiResult<CommandResult> {
    let result_after_end = command.get_result_after_end();
    let mut signals = state.events.subscribe_to_signals();
    let Some(command_id) = insert_command(state, owner, call_id, command).await? else {
        return Ok(result_after_end);
    };
    state
        .events
        .send_signal(Signal::CallCommandChanged(call_id));
    let result = loop {
        wait_for_signal(&mut signals, |id| id == call_id).await;
        let (result, has_call_ended): (Option<Value>, bool) = call_commands::table
            .inner_join(calls::table)
            .filter(call_commands::id.eq(command_id))
            .select((call_commands::result, calls::outcome.is_not_null()))
            .get_result(&mut state.get_connection().await?)
            .await?;
        match result {
            Some(result) => break serde_json::from_value(result).map_err(anyhow::Error::new)?,
            None if has_call_ended => break result_after_end,
            None => {}
        }
    };
    diesel::delete(call_commands::table.find(command_id))
        .execute(&mut state.get_connection().await?)
        .await?;
    Ok(result)
}

/// Returns `None` when the call has ended.
async fn insert_command(
    state: &AppState,
    owner: Owner,
    call_id: CallId,
    command: CallCommand,
) -> ApiResult<Option<i64>> {
    let mut connection = state.get_connection().await?;
    let has_call_ended = calls::table
        .find(call_id)
        .filter(calls::user_id.eq(owner.user_id))
        .select(calls::outcome.is_not_null())
        .get_result(&mut connection)
        .await?;
    if has_call_ended {
        return Ok(None);
    }
    let stored_command = StoredCommand {
        user_id: owner.user_id,
        session_id: owner.session_id,
        command,
    };
    let command_id = diesel::insert_into(call_commands::table)
        .values((
            call_commands::call_id.eq(call_id),
            call_commands::command.eq(json!(stored_command)),
        ))
        .returning(call_commands::id)
        .get_result(&mut connection)
        .await?;
    Ok(Some(command_id))
}

/// Returns after a signal for a relevant call, or after `POLL_INTERVAL`.
async fn wait_for_signal(
    signals: &mut broadcast::Receiver<Signal>,
    is_relevant: impl Fn(CallId) -> bool,
) {
    let search = async {
        while let Ok(Signal::CallCommandChanged(call_id)) = signals.recv().await {
            if is_relevant(call_id) {
                break;
            }
        }
    };
    let _ = timeout(POLL_INTERVAL, search).await;
}

/// Runs the commands that other instances store for this instance's calls. Never returns.
pub async fn serve_remote_commands(engine: &CallEngine) {
    let mut signals = engine.state.events.subscribe_to_signals();
    loop {
        wait_for_signal(&mut signals, |id| {
            engine.registry.list_call_ids().contains(&id)
        })
        .await;
        if let Err(error) = start_stored_commands(engine).await {
            tracing::warn!("call commands were not read: {error:#}");
        }
    }
}

async fn start_stored_commands(engine: &CallEngine) -> anyhow::Result<()> {
    let call_ids = engine.registry.list_call_ids();
    if call_ids.is_empty() {
        return Ok(());
    }
    let mut rows: Vec<(i64, CallId, Value)> = diesel::update(call_commands::table)
        .filter(call_commands::call_id.eq_any(call_ids))
        .filter(not(call_commands::is_claimed))
        .set(call_commands::is_claimed.eq(true))
        .returning((
            call_commands::id,
            call_commands::call_id,
            call_commands::command,
        ))
        .get_results(&mut engine.state.get_connection().await?)
        .await?;
    rows.sort_by_key(|(command_id, ..)| *command_id);
    for (command_id, call_id, command) in rows {
        let stored: StoredCommand = serde_json::from_value(command)?;
        if let Some(driver) = engine.registry.find_driver(stored.user_id, call_id) {
            let result = submit_command(&driver, stored.session_id, stored.command);
            let state = engine.state.clone();
            engine.state.spawn_task(async move {
                if let Err(error) = store_result(&state, command_id, call_id, result.await).await {
                    tracing::warn!(%call_id, "call command result was not stored: {error}");
                }
            });
        }
    }
    Ok(())
}

async fn store_result(
    state: &AppState,
    command_id: i64,
    call_id: CallId,
    result: CommandResult,
) -> ApiResult<()> {
    diesel::update(call_commands::table.find(command_id))
        .set(call_commands::result.eq(json!(result)))
        .execute(&mut state.get_connection().await?)
        .await?;
    state
        .events
        .send_signal(Signal::CallCommandChanged(call_id));
    Ok(())
}
