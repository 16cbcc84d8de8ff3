//! Status changes of one send attempt. Each is a conditional update, so none moves backward.

use diesel::{
    prelude::*,
    sql_types::{Bool, Integer, Nullable, Text, Timestamptz, Uuid},
};
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};

use super::FailureReason;
use crate::{
    db::{
        Connection, PreparedQuery,
        ids::{CampaignId, MessageId, ThreadId, UserId},
        prepare_query,
    },
    events::Event,
    state::AppState,
};

/// Identifies one submit of a message to the carrier.
#[derive(Clone, Copy, Serialize, Deserialize, Queryable)]
pub struct SendAttempt {
    pub message_id: MessageId,
    pub number: i32,
}

/// Returns false when the flag has that value already, or the attempt is no longer queued.
pub async fn set_submitted(
    connection: &mut Connection,
    attempt: SendAttempt,
    is_submitted: bool,
) -> QueryResult<bool> {
    let changed_row_count = prepare_query(
        "UPDATE messages SET is_submitted = $is_submitted
         WHERE id = $id AND attempt = $attempt AND status = 'queued' AND is_submitted <> $is_submitted",
    )
    .bind::<Bool>("is_submitted", is_submitted)
    .bind::<Uuid>("id", attempt.message_id)
    .bind::<Integer>("attempt", attempt.number)
    .execute(connection)
    .await?;
    Ok(changed_row_count > 0)
}

/// Also resolves `outcome_unknown`, which another instance sets when this one's lease lapses.
pub async fn mark_sent(
    state: &AppState,
    connection: &mut Connection,
    attempt: SendAttempt,
    carrier_ref: &str,
) -> QueryResult<()> {
    let update = prepare_query(
        "UPDATE messages
         SET status = 'sent', failure_reason = NULL, outbound_carrier_ref = $carrier_ref, sent_at = $now
         WHERE id = $id AND attempt = $attempt
           AND (status = 'queued' OR failure_reason = 'outcome_unknown')
         RETURNING user_id, id, thread_id, campaign_id",
    )
    .bind::<Text>("carrier_ref", carrier_ref)
    .bind::<Timestamptz>("now", state.now())
    .bind::<Uuid>("id", attempt.message_id)
    .bind::<Integer>("attempt", attempt.number);
    apply_update(state, connection, update).await?;
    Ok(())
}

pub async fn mark_failed(
    state: &AppState,
    connection: &mut Connection,
    attempt: SendAttempt,
    reason: FailureReason,
) -> QueryResult<()> {
    let update = prepare_query(
        "UPDATE messages SET status = 'failed', failure_reason = $reason
         WHERE id = $id AND attempt = $attempt AND status = 'queued'
         RETURNING user_id, id, thread_id, campaign_id",
    )
    .bind::<Text>("reason", reason)
    .bind::<Uuid>("id", attempt.message_id)
    .bind::<Integer>("attempt", attempt.number);
    apply_update(state, connection, update).await?;
    Ok(())
}

/// Applies a final receipt. `delivered` wins over `failed` in either order.
///
/// Carriers reuse references, so only the latest message with `carrier_ref` is considered.
/// Returns false when no message changed.
pub async fn apply_receipt(
    state: &AppState,
    connection: &mut Connection,
    carrier_ref: &str,
    is_delivered: bool,
) -> QueryResult<bool> {
    let update = prepare_query(
        "UPDATE messages SET
             status = CASE WHEN $is_delivered THEN 'delivered' ELSE 'failed' END,
             failure_reason = CASE WHEN NOT $is_delivered THEN 'undelivered' END,
             delivered_at = CASE WHEN $is_delivered THEN $now END
         WHERE id = (
                 SELECT id FROM messages WHERE outbound_carrier_ref = $carrier_ref
                 ORDER BY sent_at DESC LIMIT 1
             )
           AND (status = 'sent' OR (status = 'failed' AND $is_delivered))
         RETURNING user_id, id, thread_id, campaign_id",
    )
    .bind::<Bool>("is_delivered", is_delivered)
    .bind::<Timestamptz>("now", state.now())
    .bind::<Text>("carrier_ref", carrier_ref);
    apply_update(state, connection, update).await
}

/// Runs `update` outside a transaction, and publishes the change if there is one.
async fn apply_update(
    state: &AppState,
    connection: &mut Connection,
    update: PreparedQuery<'_>,
) -> QueryResult<bool> {
    let changed_row: Option<(UserId, MessageId, ThreadId, Option<CampaignId>)> = update
        .with_row_type::<(Uuid, Uuid, Uuid, Nullable<Uuid>)>()
        .get_result(connection)
        .await
        .optional()?;
    let Some((user_id, message_id, thread_id, campaign_id)) = changed_row else {
        return Ok(false);
    };
    state.events.publish_event(
        user_id,
        Event::MessageChanged {
            message_id,
            thread_id,
        },
    );
    if let Some(campaign_id) = campaign_id {
        state
            .events
            .publish_event(user_id, Event::CampaignChanged { campaign_id });
    }
    Ok(true)
}
