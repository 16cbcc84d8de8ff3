//! The one path on which manual texts, auto-replies and campaign texts reach the carrier.

use std::time::Duration;

use anyhow::bail;
use backon::{ConstantBuilder, Retryable};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use tokio::time::timeout;

use super::{
    FailureReason, MessageRow, MessageStatus, SendAttempt,
    attachments::build_carrier_media,
    receipts::apply_unmatched_receipts,
    status::{mark_failed, mark_sent, set_submitted},
};
use crate::{
    db::schema::messages,
    error::{ApiError, ApiResult, ErrorCode},
    events::Event,
    jobs::{Job, NewJob, Queue},
    phone::check_destination,
    providers::messaging::{OutboundMessage, RejectionReason, SendError},
    state::AppState,
    subscriptions::{Line, find_line},
    transaction::Transaction,
};

/// Longer than every adapter's own timeouts, which can tell better whether a retry is safe.
const SUBMIT_TIMEOUT: Duration = Duration::from_secs(120);
/// A text that the carrier still defers after this long fails, so that the owner notices.
const MAX_QUEUE_DURATION: SignedDuration = SignedDuration::from_hours(1);
const MAX_RETRY_DELAY_SECONDS: i32 = 5;
/// Outlasts a restart or failover of the database.
const ACCEPTANCE_RETRY_POLICY: ConstantBuilder = ConstantBuilder::new()
    .with_delay(Duration::from_millis(500))
    .with_max_times(240);

/// Why the carrier took nothing. The attempt is still queued and can safely run again.
#[derive(Clone, Copy, Debug)]
pub enum Deferral {
    CarrierUnavailable,
    CarrierRateLimit,
}

/// Has the current attempt of `row` sent after the earlier texts of its thread.
pub async fn enqueue_delivery(transaction: &mut Transaction, row: &MessageRow) -> ApiResult<()> {
    let (message_id, thread_id) = (row.id, row.thread_id);
    let job = DeliverMessage {
        attempt: SendAttempt {
            message_id,
            number: row.attempt,
        },
        deadline: row.at + MAX_QUEUE_DURATION,
    };
    transaction.publish_event(
        row.user_id,
        Event::MessageChanged {
            message_id,
            thread_id,
        },
    );
    transaction
        .enqueue_job(NewJob::new(row.user_id, &job).with_ordering_key(thread_id))
        .await
}

/// Submits `attempt` at most once, however often this runs, and records the outcome.
pub async fn deliver_message(
    state: &AppState,
    attempt: SendAttempt,
) -> ApiResult<Option<Deferral>> {
    let Some(message) = prepare_submit(state, attempt).await? else {
        return Ok(None);
    };
    if !set_submitted(&mut *state.get_connection().await?, attempt, true).await? {
        return Ok(None);
    }
    let result = timeout(
        SUBMIT_TIMEOUT,
        state.providers.messaging.send_message(message),
    )
    .await
    .unwrap_or_else(|error| Err(SendError::OutcomeUnknown(error.to_string())));
    record_submit_result(state, attempt, result).await
}

/// Returns `None` when there is nothing to submit, after finishing what a crashed run left open.
async fn prepare_submit(
    state: &AppState,
    attempt: SendAttempt,
) -> ApiResult<Option<OutboundMessage>> {
    let mut connection = state.get_connection().await?;
    let stored_attempt: Option<(MessageRow, bool, Option<String>)> = messages::table
        .find(attempt.message_id)
        .filter(messages::attempt.eq(attempt.number))
        .select((
            MessageRow::as_select(),
            messages::is_submitted,
            messages::outbound_carrier_ref,
        ))
        .get_result(&mut connection)
        .await
        .optional()?;
    let Some((row, is_submitted, carrier_ref)) = stored_attempt else {
        return Ok(None);
    };
    if let Some(carrier_ref) = carrier_ref {
        apply_unmatched_receipts(state, &mut connection, &carrier_ref).await?;
    }
    if row.status != MessageStatus::Queued {
        return Ok(None);
    }
    let line = find_line(&mut connection, row.user_id, state.now()).await?;
    let line = match check_submit(state, &row, is_submitted, line) {
        Ok(line) => line,
        Err(reason) => {
            mark_failed(state, &mut connection, attempt, reason).await?;
            return Ok(None);
        }
    };
    drop(connection);

    let attachment_ids: Vec<_> = row.iter_attachment_ids().collect();
    Ok(Some(OutboundMessage {
        from: line.e164,
        to: row.remote_number,
        body: row.body,
        media: build_carrier_media(state, &attachment_ids).await?,
    }))
}

fn check_submit(
    state: &AppState,
    row: &MessageRow,
    is_submitted: bool,
    line: Option<Line>,
) -> Result<Line, FailureReason> {
    if is_submitted {
        return Err(FailureReason::OutcomeUnknown);
    }
    // The recipients of a campaign are not checked earlier.
    if let Some(number) = row.remote_number.as_number() {
        check_destination(number, &state.config.allowed_countries)
            .map_err(|_| FailureReason::InvalidDestination)?;
    }
    line.filter(|line| !line.is_suspended())
        .ok_or(FailureReason::LineInactive)
}

async fn record_submit_result(
    state: &AppState,
    attempt: SendAttempt,
    result: Result<String, SendError>,
) -> ApiResult<Option<Deferral>> {
    let failure_reason = match result {
        Ok(carrier_ref) => {
            record_acceptance(state, attempt, &carrier_ref).await?;
            return Ok(None);
        }
        Err(SendError::Throttled) => {
            set_submitted(&mut *state.get_connection().await?, attempt, false).await?;
            return Ok(Some(Deferral::CarrierRateLimit));
        }
        Err(error @ SendError::Unavailable(_)) => {
            tracing::warn!(message_id = %attempt.message_id, "{error}");
            set_submitted(&mut *state.get_connection().await?, attempt, false).await?;
            return Ok(Some(Deferral::CarrierUnavailable));
        }
        Err(error @ SendError::OutcomeUnknown(_)) => {
            tracing::warn!(message_id = %attempt.message_id, "{error}");
            FailureReason::OutcomeUnknown
        }
        Err(SendError::Rejected(reason)) => reason.into(),
    };
    let mut connection = state.get_connection().await?;
    mark_failed(state, &mut connection, attempt, failure_reason).await?;
    Ok(None)
}

/// Retries through an outage. A sent text that shows as failed would be sent again by its owner.
async fn record_acceptance(
    state: &AppState,
    attempt: SendAttempt,
    carrier_ref: &str,
) -> ApiResult<()> {
    let store_status = || async {
        let mut connection = state.get_connection().await?;
        mark_sent(state, &mut connection, attempt, carrier_ref).await?;
        Ok(apply_unmatched_receipts(state, &mut connection, carrier_ref).await?)
    };
    store_status
        .retry(ACCEPTANCE_RETRY_POLICY)
        .when(|error: &ApiError| error.code == ErrorCode::ServiceUnavailable)
        .await
}

impl From<RejectionReason> for FailureReason {
    fn from(reason: RejectionReason) -> Self {
        match reason {
            RejectionReason::InvalidDestination => Self::InvalidDestination,
            RejectionReason::SenderNotRegistered => Self::SenderNotRegistered,
            RejectionReason::MediaNotSupported => Self::MediaNotSupported,
            RejectionReason::Other => Self::Rejected,
        }
    }
}

#[derive(Serialize, Deserialize)]
pub struct DeliverMessage {
    attempt: SendAttempt,
    deadline: Timestamp,
}

impl Job for DeliverMessage {
    const KIND: &'static str = "deliver_message";
    const QUEUE: Queue = Queue::Messages;
    /// A little more than `MAX_QUEUE_DURATION` of retries, for errors other than the carrier's.
    const MAX_ATTEMPT_COUNT: i32 = 800;

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        match deliver_message(state, self.attempt).await? {
            None => Ok(()),
            Some(_) if state.now() >= self.deadline => self.handle_exhaustion(state).await,
            Some(deferral) => bail!("submit is deferred: {deferral:?}"),
        }
    }

    async fn handle_exhaustion(&self, state: &AppState) -> anyhow::Result<()> {
        let mut connection = state.get_connection().await?;
        let reason = FailureReason::CarrierUnavailable;
        Ok(mark_failed(state, &mut connection, self.attempt, reason).await?)
    }

    fn get_retry_delay(attempt_count: i32) -> SignedDuration {
        SignedDuration::from_secs(attempt_count.min(MAX_RETRY_DELAY_SECONDS).into())
    }
}
