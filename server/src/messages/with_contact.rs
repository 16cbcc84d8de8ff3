use serde::Serialize;
use utoipa::ToSchema;

use super::{Message, MessageRow, build_messages};
use crate::{
    contacts::{ContactSummary, find_contact_summaries},
    db::ids::UserId,
    error::ApiResult,
    state::AppState,
};

/// A message in a list that spans threads.
#[derive(Serialize, ToSchema)]
pub struct MessageWithContact {
    #[serde(flatten)]
    pub message: Message,
    #[schema(required)]
    contact: Option<ContactSummary>,
}

pub async fn add_contacts(
    state: &AppState,
    user_id: UserId,
    rows: Vec<MessageRow>,
) -> ApiResult<Vec<MessageWithContact>> {
    let numbers: Vec<_> = rows.iter().map(|row| &row.remote_number).collect();
    let contacts =
        find_contact_summaries(&mut *state.get_connection().await?, user_id, &numbers).await?;
    let items = build_messages(state, rows)
        .await?
        .into_iter()
        .map(|message| MessageWithContact {
            contact: contacts.get(&message.remote_number).cloned(),
            message,
        });
    Ok(items.collect())
}
