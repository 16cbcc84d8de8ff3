use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::{
    models::{Campaign, CampaignRow},
    results::{Statistics, load_statistics},
    sender::estimate_duration_seconds,
};
use crate::{
    db::{
        ids::{CampaignId, UserId},
        schema::campaigns,
    },
    error::{ApiError, ApiResult, ErrorCode},
    events::Event,
    http::pagination::{Page, PageQuery},
    messages::attachments::{Attachment, load_attachments},
    state::AppState,
    transaction::Transaction,
};

/// Locks a campaign for a change, which the commit publishes.
pub async fn lock_campaign(
    transaction: &mut Transaction,
    user_id: UserId,
    campaign_id: CampaignId,
) -> QueryResult<CampaignRow> {
    transaction.publish_event(user_id, Event::CampaignChanged { campaign_id });
    // A full lock would deadlock with an inbound reply, which holds its thread and references this row.
    campaigns::table
        .find(campaign_id)
        .filter(campaigns::user_id.eq(user_id))
        .select(CampaignRow::as_select())
        .for_no_key_update()
        .get_result(transaction)
        .await
}

pub fn build_state_error(campaign: &CampaignRow) -> ApiError {
    ApiError::new(
        ErrorCode::CampaignNotEditable,
        format!("campaign state is {:?}", campaign.state),
    )
}

pub async fn load_campaign(
    state: &AppState,
    user_id: UserId,
    campaign_id: CampaignId,
) -> ApiResult<Campaign> {
    let row = campaigns::table
        .find(campaign_id)
        .filter(campaigns::user_id.eq(user_id))
        .select(CampaignRow::as_select())
        .get_result(&mut state.get_connection().await?)
        .await?;
    Ok(build_campaigns(state, vec![row]).await?.remove(0))
}

pub async fn load_campaign_page(
    state: &AppState,
    user_id: UserId,
    page: &PageQuery,
) -> ApiResult<Page<Campaign>> {
    let mut query = campaigns::table
        .filter(campaigns::user_id.eq(user_id))
        .into_boxed();
    if let Some((time, id)) = page.decode_time_cursor::<CampaignId>()? {
        query = query
            .filter(campaigns::updated_at.le(time))
            .filter(campaigns::updated_at.lt(time).or(campaigns::id.lt(id)));
    }
    let rows = query
        .order((campaigns::updated_at.desc(), campaigns::id.desc()))
        .limit(page.get_row_limit())
        .select(CampaignRow::as_select())
        .load(&mut state.get_connection().await?)
        .await?;
    let campaigns = build_campaigns(state, rows).await?;
    Ok(Page::from_rows(campaigns, page, |campaign| {
        (campaign.updated_at, campaign.id)
    }))
}

async fn build_campaigns(state: &AppState, rows: Vec<CampaignRow>) -> ApiResult<Vec<Campaign>> {
    let campaign_ids: Vec<_> = rows.iter().map(|row| row.id).collect();
    let attachment_ids: Vec<_> = rows.iter().filter_map(|row| row.attachment_id).collect();
    let statistics = load_statistics(&mut *state.get_connection().await?, &campaign_ids).await?;
    let attachments_by_id = load_attachments(state, &attachment_ids).await?;
    let campaigns = rows.into_iter().zip(statistics).map(|(row, statistics)| {
        let attachment = row
            .attachment_id
            .and_then(|id| attachments_by_id.get(&id).cloned());
        build_campaign(row, statistics, attachment)
    });
    Ok(campaigns.collect())
}

fn build_campaign(
    row: CampaignRow,
    statistics: Statistics,
    attachment: Option<Attachment>,
) -> Campaign {
    Campaign {
        id: row.id,
        name: row.name,
        label_ids: row.label_ids,
        body: row.body,
        media_url: attachment.as_ref().map(|attachment| attachment.url.clone()),
        attachment,
        state: row.state,
        scheduled_at: row.scheduled_at,
        recipient_count: row.recipient_count,
        counts: statistics.counts,
        reply_count: statistics.reply_count,
        skipped_count: row.skipped_count,
        remaining_count: statistics.remaining_count,
        remaining_duration_sec: estimate_duration_seconds(statistics.remaining_count),
        start_failure: row.start_failure,
        wait_reason: row.wait_reason,
        resumes_at: row.resumes_at,
        updated_at: row.updated_at,
        started_at: row.started_at,
        finished_at: row.finished_at,
    }
}
