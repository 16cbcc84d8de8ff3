use super::{
    engine::{CallEngine, FirstLeg},
    machine::{CallMachine, CallStart},
    models::{CallHeader, CallOutcome, CallProgress},
    queries::{insert_call, store_outcome},
};
use crate::{
    availability::load_routing_input,
    contacts::record_contact_activity,
    db::ids::CallId,
    error::ApiResult,
    messages::{Direction, enqueue_auto_reply},
    phone::RemoteAddress,
    providers::voice::{CallRejection, InboundCall, LegCommand},
    routing::{CallAction, route_call},
    subscriptions::find_line_by_number,
    threads::get_or_create_thread,
    transaction::Transaction,
};

/// Routes and stores a call, then returns while it continues in its own task.
pub async fn receive_call(engine: &CallEngine, call: InboundCall) -> ApiResult<()> {
    let (state, leg) = (&engine.state, call.leg);
    let mut transaction = state.begin_transaction().await?;
    let now = state.now();
    let Some(line) = find_line_by_number(&mut transaction, &call.to, now).await? else {
        leg.send_command(LegCommand::Reject(CallRejection::UnknownNumber));
        return Ok(());
    };
    let remote_number = RemoteAddress::from_carrier(&call.from, line.country);
    let input = load_routing_input(&transaction, &line, &remote_number).await?;
    let decision = route_call(&input.caller, call.spam_score, &input.rules, now);
    let header = CallHeader {
        id: CallId::generate_id(),
        user_id: line.user_id,
        thread_id: get_or_create_thread(&mut transaction, line.user_id, &remote_number).await?,
        remote_number,
        direction: Direction::In,
        routing_reason: Some(decision.reason),
        is_silent: input.caller.is_muted,
        spam_score: call.spam_score,
        at: now,
    };
    transaction.publish_event(line.user_id, header.build_change_event());

    let start = match decision.action {
        CallAction::Ring | CallAction::RingSilently => CallStart::Ring,
        CallAction::Screen => CallStart::Screen,
        CallAction::Voicemail => CallStart::Voicemail,
        CallAction::Reject => {
            leg.send_command(LegCommand::Reject(CallRejection::Blocked));
            return commit_blocked_call(transaction, &header).await;
        }
    };
    let mut machine = CallMachine::new(start, now);
    if !insert_call(&mut transaction, &header, machine.get_progress()).await? {
        machine = CallMachine::new(CallStart::LineBusy, now);
        insert_call(&mut transaction, &header, machine.get_progress()).await?;
    }
    if let Some(reply) = &decision.auto_reply {
        enqueue_auto_reply(state, &mut transaction, &line, &header.remote_number, reply).await?;
    }
    if input.contact.is_some() {
        record_contact_activity(&transaction, line.user_id, &header.remote_number, now).await?;
    }
    engine
        .commit_and_run_call(transaction, header, machine, FirstLeg::Carrier(leg))
        .await
}

async fn commit_blocked_call(mut transaction: Transaction, header: &CallHeader) -> ApiResult<()> {
    let progress = CallProgress::NEVER_STARTED;
    insert_call(&mut transaction, header, progress).await?;
    store_outcome(&mut transaction, header, progress, CallOutcome::Blocked).await?;
    transaction.commit().await
}
