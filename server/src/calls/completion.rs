//! What is stored and sent when a call is over.

use std::time::Duration;

use super::{
    models::{CallHeader, CallOutcome, CallProgress, EndReason},
    pushes::build_unanswered_call_push,
    queries::{get_outcome, has_later_manual_text, store_outcome},
};
use crate::{
    audio::AudioClip,
    availability::load_routing_input,
    db::ids::VoicemailId,
    error::{ApiResult, ErrorCode},
    messages::{Direction, enqueue_auto_reply},
    notifications::enqueue_push,
    phone::RemoteAddress,
    routing::{RoutingReason, select_missed_call_reply},
    state::AppState,
    subscriptions::find_line,
    threads::{lock_thread, set_needs_reply},
    transaction::Transaction,
    voicemails::{create_voicemail, write_recording},
};

const MIN_VOICEMAIL_DURATION: Duration = Duration::from_secs(1);

pub struct FinishedCall {
    pub header: CallHeader,
    pub progress: CallProgress,
    /// What the caller said after the voicemail beep.
    pub recording: AudioClip,
}

impl FinishedCall {
    fn get_outcome(&self) -> CallOutcome {
        if self.progress.connected_at.is_some() {
            CallOutcome::Answered
        } else if self.recording.get_duration() >= MIN_VOICEMAIL_DURATION {
            CallOutcome::Voicemail
        } else if self.is_declined() {
            CallOutcome::Declined
        } else if self.is_screened_out() {
            CallOutcome::ScreenedOut
        } else {
            CallOutcome::Missed
        }
    }

    fn has_rung(&self) -> bool {
        self.progress.ring_expires_at.is_some()
    }

    fn is_declined(&self) -> bool {
        self.progress.end_reason == Some(EndReason::Declined)
    }

    fn is_screened_out(&self) -> bool {
        let has_other_cause = matches!(
            self.progress.end_reason,
            Some(EndReason::LineBusy | EndReason::Failed | EndReason::Interrupted)
        );
        self.header.routing_reason == Some(RoutingReason::UnknownCaller)
            && !self.has_rung()
            && !has_other_cause
    }

    /// The rules that keep the phone quiet for a call also keep it quiet for the voicemail.
    fn is_quiet(&self) -> bool {
        self.header.is_silent
            || matches!(
                self.header.routing_reason,
                Some(RoutingReason::DoNotDisturb | RoutingReason::OffHours)
            )
    }
}

/// Stores the outcome, the voicemail, the push and the missed-call reply in one transaction.
/// A repeat changes nothing.
pub async fn complete_call(state: &AppState, call: &FinishedCall) -> ApiResult<()> {
    let (outcome, voicemail_key) = (call.get_outcome(), call.header.get_voicemail_key());
    if outcome == CallOutcome::Voicemail {
        write_recording(state, &voicemail_key, &call.recording).await?;
    }
    match commit_outcome(state, call, outcome).await {
        // The account has been erased, so nothing else would delete the file.
        Err(error) if error.code == ErrorCode::NotFound => {
            state.storage.delete_file(&voicemail_key).await
        }
        result => result,
    }
}

async fn commit_outcome(
    state: &AppState,
    call: &FinishedCall,
    outcome: CallOutcome,
) -> ApiResult<()> {
    let header = &call.header;
    let mut transaction = state.begin_transaction().await?;
    lock_thread(&mut transaction, header.user_id, header.thread_id).await?;
    // An instance that could not renew its lease may find its call completed by another. Only a
    // voicemail replaces that outcome.
    let stored_outcome = get_outcome(&mut transaction, header.id).await?;
    let is_new_voicemail = outcome == CallOutcome::Voicemail && stored_outcome != Some(outcome);
    if stored_outcome.is_some() && !is_new_voicemail {
        return Ok(());
    }

    store_outcome(&mut transaction, header, call.progress, outcome).await?;
    transaction.publish_event(header.user_id, header.build_change_event());
    let voicemail_id = if is_new_voicemail {
        Some(create_voicemail(&mut transaction, &header.build_voicemail(), &call.recording).await?)
    } else {
        None
    };
    if header.direction == Direction::In && CallOutcome::UNANSWERED.contains(&outcome) {
        record_unanswered_call(state, &mut transaction, call, voicemail_id).await?;
    }
    transaction.commit().await
}

async fn record_unanswered_call(
    state: &AppState,
    transaction: &mut Transaction,
    call: &FinishedCall,
    voicemail_id: Option<VoicemailId>,
) -> ApiResult<()> {
    let header = &call.header;
    if header.remote_number != RemoteAddress::Withheld
        && !has_later_manual_text(transaction, header).await?
    {
        set_needs_reply(transaction, header.user_id, header.thread_id, header.at).await?;
    }
    let Some(line) = find_line(transaction, header.user_id, state.now()).await? else {
        return Ok(());
    };
    let input = load_routing_input(transaction, &line, &header.remote_number).await?;
    if call.has_rung()
        && !call.is_declined()
        && let Some(reply) = select_missed_call_reply(&input.caller, &input.rules)
    {
        enqueue_auto_reply(state, transaction, &line, &header.remote_number, &reply).await?;
    }
    let needs_push = voicemail_id.is_some() || !call.is_declined();
    if needs_push && !call.is_quiet() {
        let push = build_unanswered_call_push(header, input.contact.as_ref(), voicemail_id);
        enqueue_push(transaction, header.user_id, push).await?;
    }
    Ok(())
}
