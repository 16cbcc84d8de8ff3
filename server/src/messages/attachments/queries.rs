use std::collections::HashMap;

use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::{Attachment, AttachmentId, models::AttachmentRow};
use crate::{db::schema::attachments, error::ApiResult, state::AppState};

/// `ids` must come from the owner's own records.
pub async fn load_attachments(
    state: &AppState,
    ids: &[AttachmentId],
) -> ApiResult<HashMap<AttachmentId, Attachment>> {
    let rows = load_attachment_rows(state, ids).await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.id, row.into_attachment(state)))
        .collect())
}

/// Returns the rows in the order of `ids`.
pub async fn load_attachment_rows(
    state: &AppState,
    ids: &[AttachmentId],
) -> ApiResult<Vec<AttachmentRow>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    let mut rows = attachments::table
        .filter(attachments::id.eq_any(ids))
        .select(AttachmentRow::as_select())
        .load(&mut state.get_connection().await?)
        .await?;
    rows.sort_by_cached_key(|row| ids.iter().position(|id| *id == row.id));
    Ok(rows)
}
