use jiff::SignedDuration;

use super::{
    engine::{CallCommand, CallEngine, CommandError, FirstLeg, check_offer},
    machine::{CallMachine, CallStart},
    models::{CallHeader, NewCall},
    queries::{insert_call, is_call_id_taken},
};
use crate::{
    auth::Owner,
    contacts::record_contact_activity,
    db::rate_limit::RateLimit,
    error::{ApiError, ApiResult, ErrorCode},
    messages::Direction,
    phone::{E164, parse_destination},
    state::AppState,
    subscriptions::require_active_line,
    threads::get_or_create_thread,
};

const DIAL_LIMIT: RateLimit = RateLimit {
    name: "dials",
    max_count: 10,
    window: SignedDuration::from_mins(1),
};

/// Returns the SDP answer. The customer is dialed once the owner's audio has connected.
pub async fn start_outbound_call(
    engine: &CallEngine,
    owner: Owner,
    request: NewCall,
) -> ApiResult<String> {
    check_offer(&request.offer)?;
    let state = &engine.state;
    let (from, to) = authorize_dial(state, owner, &request.remote_number).await?;
    let (leg, answer) = engine
        .endpoint
        .open_leg(request.offer.clone())
        .await
        .ok_or(CommandError::InvalidOffer)?;

    let mut transaction = state.begin_transaction().await?;
    let (remote_number, now) = (to.clone().into(), state.now());
    let header = CallHeader {
        id: request.id,
        user_id: owner.user_id,
        thread_id: get_or_create_thread(&mut transaction, owner.user_id, &remote_number).await?,
        remote_number,
        direction: Direction::Out,
        routing_reason: None,
        is_silent: false,
        spam_score: 0.0,
        at: now,
    };
    let machine = CallMachine::new(CallStart::Outbound(owner.session_id), now);
    if !insert_call(&mut transaction, &header, machine.get_progress()).await? {
        drop(transaction);
        return resume_repeated_call(engine, owner, request).await;
    }
    record_contact_activity(&transaction, owner.user_id, &header.remote_number, now).await?;
    transaction.publish_event(owner.user_id, header.build_change_event());
    engine
        .commit_and_run_call(
            transaction,
            header,
            machine,
            FirstLeg::App { leg, from, to },
        )
        .await?;
    Ok(answer)
}

/// Returns the business number and the destination.
async fn authorize_dial(state: &AppState, owner: Owner, input: &str) -> ApiResult<(E164, E164)> {
    let (mut connection, now) = (state.get_connection().await?, state.now());
    let line = require_active_line(&mut connection, owner.user_id, now).await?;
    let destination = parse_destination(input, line.country, &state.config.allowed_countries)?;
    DIAL_LIMIT
        .record_hit(&mut connection, &owner.user_id.to_string(), now)
        .await?;
    Ok((line.e164, destination))
}

/// Unless `request` repeats one that started a call, the conflict was with another call.
async fn resume_repeated_call(
    engine: &CallEngine,
    owner: Owner,
    request: NewCall,
) -> ApiResult<String> {
    if !is_call_id_taken(&mut *engine.state.get_connection().await?, request.id).await? {
        return Err(ApiError::new(
            ErrorCode::CallInProgress,
            "another call holds the line",
        ));
    }
    let command = CallCommand::Reconnect(request.offer);
    engine.run_command(owner, request.id, command).await
}
