//! Removal of attachments that no message or campaign uses.

use std::collections::HashSet;

use diesel::{dsl::sql, prelude::*, sql_types::Bool};
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};

use super::{AttachmentId, models::AttachmentRow};
use crate::{
    db::{Connection, ids::UserId, schema::attachments},
    error::{ApiError, ApiResult},
    jobs::{Job, Queue},
    state::AppState,
};

/// Long enough for a phone that goes offline between the upload and the send.
pub const UNUSED_ATTACHMENT_RETENTION: SignedDuration = SignedDuration::from_hours(7 * 24);

/// Restarts the retention of attachments that gain or lose a use.
///
/// Fails with `not_found` unless the owner has all of `ids`.
pub async fn renew_attachments(
    connection: &mut Connection,
    user_id: UserId,
    ids: &[AttachmentId],
    now: Timestamp,
) -> ApiResult<()> {
    if ids.is_empty() {
        return Ok(());
    }
    let renewed_count = diesel::update(attachments::table)
        .filter(attachments::id.eq_any(ids))
        .filter(attachments::user_id.eq(user_id))
        .set(attachments::expires_at.eq(now + UNUSED_ATTACHMENT_RETENTION))
        .execute(connection)
        .await?;
    if renewed_count < ids.iter().collect::<HashSet<_>>().len() {
        return Err(ApiError::not_found("attachment"));
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
pub struct DeleteUnusedAttachments;

impl Job for DeleteUnusedAttachments {
    const KIND: &'static str = "delete_unused_attachments";
    const QUEUE: Queue = Queue::Slow;

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        while !state.shutdown.is_cancelled() && process_expired_attachment(state).await? {}
        Ok(())
    }
}

/// Deletes one expired attachment, or removes its expiry if it is used. Returns false without one.
async fn process_expired_attachment(state: &AppState) -> ApiResult<bool> {
    let is_used = sql::<Bool>(
        "EXISTS (
             SELECT FROM messages
             WHERE attachment_ids <> '{}' AND attachment_ids @> ARRAY[attachments.id]
         ) OR EXISTS (SELECT FROM campaigns WHERE attachment_id = attachments.id)",
    );
    let mut transaction = state.begin_transaction().await?;
    let expired_attachment: Option<(AttachmentRow, bool)> = attachments::table
        .filter(attachments::expires_at.le(state.now()))
        .select((AttachmentRow::as_select(), is_used))
        .for_update()
        .skip_locked()
        .first(&mut transaction)
        .await
        .optional()?;
    let Some((row, is_used)) = expired_attachment else {
        return Ok(false);
    };
    if is_used {
        diesel::update(attachments::table.find(row.id))
            .set(attachments::expires_at.eq(None::<Timestamp>))
            .execute(&mut transaction)
            .await?;
    } else {
        let keys = [Some(row.file_key), row.thumbnail_key, row.carrier_copy_key];
        for key in keys.iter().flatten() {
            state.storage.delete_file(key).await?;
        }
        diesel::delete(attachments::table.find(row.id))
            .execute(&mut transaction)
            .await?;
    }
    transaction.commit().await?;
    Ok(true)
}
