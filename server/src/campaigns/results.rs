//! A campaign's counts, failures and replies, which all follow from its message rows.

use diesel::{
    pg::Pg,
    prelude::*,
    sql_types::{Array, BigInt, Uuid},
};
use diesel_async::RunQueryDsl;

use super::models::CampaignCounts;
use crate::{
    db::{
        Connection,
        ids::{CampaignId, MessageId, UserId},
        prepare_query,
        schema::{campaigns, messages},
    },
    error::ApiResult,
    http::pagination::{Page, PageQuery},
    messages::{Keyword, MessageRow, MessageStatus, MessageWithContact, add_contacts},
    state::AppState,
};

#[derive(Queryable)]
pub struct Statistics {
    pub counts: CampaignCounts,
    pub reply_count: i64,
    pub remaining_count: i64,
}

/// Returns one item for each of `campaign_ids`, in their order.
///
/// A trigger on `messages` maintains `campaign_text_counts`, so only a sending campaign reads its texts.
pub async fn load_statistics(
    connection: &mut Connection,
    campaign_ids: &[CampaignId],
) -> QueryResult<Vec<Statistics>> {
    prepare_query(
        "SELECT coalesce(sent_count, 0), coalesce(delivered_count, 0), coalesce(failed_count, 0),
             opted_out_count, reply_count,
             CASE WHEN (SELECT state FROM campaigns WHERE id = campaign.id) = 'sending' THEN
                 (SELECT count(*) FROM pending_recipients WHERE campaign_id = campaign.id)
                 + (SELECT count(*) FROM messages WHERE campaign_id = campaign.id AND status = 'queued')
             ELSE 0 END
         FROM unnest($campaign_ids) WITH ORDINALITY AS campaign (id, position)
         LEFT JOIN campaign_text_counts ON campaign_id = campaign.id,
         LATERAL (
             SELECT count(DISTINCT thread_id) FILTER (WHERE keyword = 'opt_out') AS opted_out_count,
                 count(DISTINCT thread_id) AS reply_count
             FROM messages WHERE replied_campaign_id = campaign.id
         ) AS replies
         ORDER BY campaign.position",
    )
    .bind::<Array<Uuid>>("campaign_ids", campaign_ids)
    .with_row_type::<((BigInt, BigInt, BigInt, BigInt), BigInt, BigInt)>()
    .load(connection)
    .await
}

pub async fn load_failure_page(
    state: &AppState,
    user_id: UserId,
    campaign_id: CampaignId,
    page: &PageQuery,
) -> ApiResult<Page<MessageWithContact>> {
    let query = messages::table
        .filter(messages::campaign_id.eq(campaign_id))
        .filter(messages::status.eq(MessageStatus::Failed));
    load_message_page(state, user_id, campaign_id, query.into_boxed(), page).await
}

/// Lists one text per recipient: the opt-out if there is one, otherwise the first answer.
pub async fn load_reply_page(
    state: &AppState,
    user_id: UserId,
    campaign_id: CampaignId,
    page: &PageQuery,
) -> ApiResult<Page<MessageWithContact>> {
    let reply_ids: Vec<MessageId> = messages::table
        .filter(messages::replied_campaign_id.eq(campaign_id))
        .distinct_on(messages::thread_id)
        .order((
            messages::thread_id,
            messages::keyword.is_distinct_from(Keyword::OptOut),
            messages::at,
        ))
        .select(messages::id)
        .load(&mut state.get_connection().await?)
        .await?;
    let query = messages::table.filter(messages::id.eq_any(reply_ids));
    load_message_page(state, user_id, campaign_id, query.into_boxed(), page).await
}

/// Returns a page of `query`, oldest first, after checking the campaign's owner.
async fn load_message_page(
    state: &AppState,
    user_id: UserId,
    campaign_id: CampaignId,
    mut query: messages::BoxedQuery<'static, Pg>,
    page: &PageQuery,
) -> ApiResult<Page<MessageWithContact>> {
    let mut connection = state.get_connection().await?;
    campaigns::table
        .find(campaign_id)
        .filter(campaigns::user_id.eq(user_id))
        .select(campaigns::id)
        .get_result::<CampaignId>(&mut connection)
        .await?;
    if let Some((time, id)) = page.decode_time_cursor::<MessageId>()? {
        query = query
            .filter(messages::at.ge(time))
            .filter(messages::at.gt(time).or(messages::id.gt(id)));
    }
    let rows = query
        .order((messages::at, messages::id))
        .limit(page.get_row_limit())
        .select(MessageRow::as_select())
        .load(&mut connection)
        .await?;
    drop(connection);
    let items = add_contacts(state, user_id, rows).await?;
    Ok(Page::from_rows(items, page, |item| {
        (item.message.at, item.message.id)
    }))
}
