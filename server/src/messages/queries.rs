use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::{
    Direction, Keyword, Message, MessageOrigin, MessageRow, MessageStatus, NewMessage,
    attachments::{AttachmentId, load_attachments},
};
use crate::{
    db::{
        Connection,
        ids::{CampaignId, MessageId, UserId},
        schema::messages,
    },
    error::{ApiError, ApiResult},
    state::AppState,
    text::fold_for_search,
};

pub async fn find_message_row(
    connection: &mut Connection,
    user_id: UserId,
    message_id: MessageId,
) -> QueryResult<Option<MessageRow>> {
    messages::table
        .find(message_id)
        .filter(messages::user_id.eq(user_id))
        .select(MessageRow::as_select())
        .get_result(connection)
        .await
        .optional()
}

pub async fn get_message_row(
    connection: &mut Connection,
    user_id: UserId,
    message_id: MessageId,
) -> ApiResult<MessageRow> {
    find_message_row(connection, user_id, message_id)
        .await?
        .ok_or_else(|| ApiError::not_found("message"))
}

/// Adds the attachments to `rows`. It takes a connection only when a row has one.
pub async fn build_messages(state: &AppState, rows: Vec<MessageRow>) -> ApiResult<Vec<Message>> {
    let attachment_ids: Vec<AttachmentId> = rows
        .iter()
        .flat_map(MessageRow::iter_attachment_ids)
        .collect();
    let attachments_by_id = load_attachments(state, &attachment_ids).await?;
    let messages = rows.into_iter().map(|row| {
        let attachments = row
            .iter_attachment_ids()
            .filter_map(|id| attachments_by_id.get(&id).cloned())
            .collect();
        row.into_message(attachments)
    });
    Ok(messages.collect())
}

pub async fn build_message(state: &AppState, row: MessageRow) -> ApiResult<Message> {
    Ok(build_messages(state, vec![row]).await?.remove(0))
}

/// Stores a queued message. Fails with `NotFound` when its ID is taken.
pub async fn insert_outbound_message(
    mut connection: &Connection,
    message: &NewMessage<'_>,
    origin: MessageOrigin,
) -> QueryResult<MessageRow> {
    let (auto_reply_kind, campaign_id, search_text) = match origin {
        MessageOrigin::Manual => (None, None, fold_for_search(message.body)),
        MessageOrigin::AutoReply(kind) => (Some(kind), None, fold_for_search(message.body)),
        // A campaign's copies would fill every page of search results.
        MessageOrigin::Campaign(campaign_id) => (None, Some(campaign_id), String::new()),
    };
    diesel::insert_into(messages::table)
        .values((
            message,
            messages::direction.eq(Direction::Out),
            messages::status.eq(MessageStatus::Queued),
            messages::search_text.eq(search_text),
            messages::auto_reply_kind.eq(auto_reply_kind),
            messages::campaign_id.eq(campaign_id),
            messages::is_read.eq(true),
        ))
        .on_conflict(messages::id)
        .do_nothing()
        .returning(MessageRow::as_returning())
        .get_result(&mut connection)
        .await
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = messages)]
pub struct InsertedInboundMessage {
    /// The latest campaign that the sender has received.
    pub replied_campaign_id: Option<CampaignId>,
}

/// Stores a received message. Returns `None` when `carrier_ref` is stored already.
pub async fn insert_inbound_message(
    connection: &mut Connection,
    message: &NewMessage<'_>,
    carrier_ref: Option<&str>,
    keyword: Option<Keyword>,
    is_read: bool,
) -> QueryResult<Option<InsertedInboundMessage>> {
    let latest_campaign_id = messages::table
        .filter(messages::thread_id.eq(message.thread_id))
        .filter(messages::campaign_id.is_not_null())
        .filter(messages::status.eq_any([MessageStatus::Sent, MessageStatus::Delivered]))
        .order(messages::at.desc())
        .select(messages::campaign_id)
        .single_value();
    diesel::insert_into(messages::table)
        .values((
            message,
            messages::direction.eq(Direction::In),
            messages::status.eq(MessageStatus::Received),
            messages::search_text.eq(fold_for_search(message.body)),
            messages::inbound_carrier_ref.eq(carrier_ref),
            messages::keyword.eq(keyword),
            messages::replied_campaign_id.eq(latest_campaign_id),
            messages::is_read.eq(is_read),
        ))
        .on_conflict_do_nothing()
        .returning(InsertedInboundMessage::as_returning())
        .get_result(connection)
        .await
        .optional()
}
