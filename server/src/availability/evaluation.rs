//! Routes a hypothetical call or text. Nothing is stored or sent.

use super::{
    RoutingInput, load_routing_input,
    models::{RoutingAction, RoutingChannel, RoutingEvaluation, RoutingEvaluationRequest},
};
use crate::{
    db::ids::UserId,
    error::{ApiError, ApiResult},
    phone::RemoteAddress,
    routing::{AutoReply, Decision, route_call, route_message, select_missed_call_reply},
    state::AppState,
    subscriptions::get_line,
};

/// Office hours and do not disturb are read at `request.timestamp`. The subscription is read at
/// the current time, because a future payment cannot be known.
pub async fn evaluate_request(
    state: &AppState,
    user_id: UserId,
    request: &RoutingEvaluationRequest,
) -> ApiResult<RoutingEvaluation> {
    let spam_score = parse_spam_score(request.spam_score)?;
    let (mut connection, now) = (state.get_connection().await?, state.now());
    let line = get_line(&mut connection, user_id, now).await?;
    let remote_number = RemoteAddress::from_carrier(&request.remote_number, line.country);
    let RoutingInput { rules, caller, .. } =
        load_routing_input(&connection, &line, &remote_number).await?;
    let timestamp = request.timestamp.unwrap_or(now);

    Ok(match request.channel {
        RoutingChannel::Call => {
            let decision = route_call(&caller, spam_score, &rules, timestamp);
            let missed_call_reply =
                select_missed_call_reply(&caller, &rules).filter(|_| decision.action.can_ring());
            describe_decision(decision, RoutingAction::Call, missed_call_reply)
        }
        RoutingChannel::Text => {
            let decision = route_message(&caller, &rules, timestamp);
            describe_decision(decision, RoutingAction::Text, None)
        }
    })
}

fn parse_spam_score(spam_score: Option<f64>) -> ApiResult<f64> {
    let spam_score = spam_score.unwrap_or_default();
    if !(0.0..=1.0).contains(&spam_score) {
        return Err(ApiError::invalid_request("spamScore must be from 0 to 1"));
    }
    Ok(spam_score)
}

fn describe_decision<Action>(
    decision: Decision<Action>,
    wrap_action: fn(Action) -> RoutingAction,
    missed_call_reply: Option<AutoReply>,
) -> RoutingEvaluation {
    RoutingEvaluation {
        action: wrap_action(decision.action),
        reason: decision.reason,
        steps: decision.steps,
        auto_reply: decision.auto_reply.map(|reply| reply.body),
        reply_suppression: decision.reply_suppression,
        missed_call_reply: missed_call_reply.map(|reply| reply.body),
    }
}
