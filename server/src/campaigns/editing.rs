use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use super::{
    CampaignRequest, CampaignState,
    eligibility::{SendBlocker, find_content_blocker},
    load_audience,
    queries::{build_state_error, lock_campaign},
};
use crate::{
    auth::lock_user,
    contacts::check_labels_exist,
    db::{
        ids::{CampaignId, UserId},
        schema::{campaign_labels, campaigns},
    },
    error::ApiResult,
    messages::{
        attachments::{AttachmentId, renew_attachments},
        check_body_length,
    },
    state::AppState,
    text::{parse_optional_line, remove_nul},
    transaction::Transaction,
};

const MAX_NAME_LENGTH: usize = 60;

#[derive(Insertable, AsChangeset)]
#[diesel(table_name = campaigns, treat_none_as_null = true)]
struct EditedColumns {
    name: String,
    body: String,
    attachment_id: Option<AttachmentId>,
    recipient_count: Option<i32>,
    start_failure: Option<SendBlocker>,
    updated_at: Timestamp,
}

/// Creates a draft, unless the owner already has a campaign with `request.id`.
pub async fn save_campaign(
    state: &AppState,
    user_id: UserId,
    request: &CampaignRequest,
) -> ApiResult<CampaignId> {
    let campaign_id = request.id.unwrap_or_else(CampaignId::generate_id);
    let (mut transaction, now) = (state.begin_transaction().await?, state.now());
    let columns = validate_request(&mut transaction, user_id, request, now).await?;
    diesel::insert_into(campaigns::table)
        .values((
            campaigns::id.eq(campaign_id),
            campaigns::user_id.eq(user_id),
            &columns,
        ))
        .on_conflict_do_nothing()
        .execute(&mut transaction)
        .await?;
    replace_content(&mut transaction, user_id, campaign_id, request, columns).await?;
    transaction.commit().await?;
    Ok(campaign_id)
}

/// A scheduled campaign stays scheduled, so its new content must be complete.
async fn replace_content(
    transaction: &mut Transaction,
    user_id: UserId,
    campaign_id: CampaignId,
    request: &CampaignRequest,
    mut columns: EditedColumns,
) -> ApiResult<()> {
    let campaign = lock_campaign(transaction, user_id, campaign_id).await?;
    match campaign.state {
        CampaignState::Draft => {}
        CampaignState::Scheduled => {
            let audience = load_audience(transaction, user_id, &request.label_ids).await?;
            if let Some(blocker) = find_content_blocker(&audience, &columns.body) {
                return Err(blocker.to_error(&audience));
            }
            columns.recipient_count = Some(audience.recipients.len() as i32);
        }
        _ => return Err(build_state_error(&campaign)),
    }
    renew_attachments(
        transaction,
        user_id,
        campaign.attachment_id.as_slice(),
        columns.updated_at,
    )
    .await?;
    diesel::update(campaigns::table.find(campaign_id))
        .set(columns)
        .execute(transaction)
        .await?;
    Ok(replace_labels(transaction, campaign_id, request).await?)
}

/// Deletes a campaign that has never started.
pub async fn delete_unsent_campaign(
    state: &AppState,
    user_id: UserId,
    campaign_id: CampaignId,
) -> ApiResult<()> {
    let mut transaction = state.begin_transaction().await?;
    // An edit locks the attachment and the campaign in the opposite order, under this same lock.
    lock_user(&mut transaction, user_id).await?;
    let campaign = lock_campaign(&mut transaction, user_id, campaign_id).await?;
    if campaign.started_at.is_some() {
        return Err(build_state_error(&campaign));
    }
    renew_attachments(
        &mut transaction,
        user_id,
        campaign.attachment_id.as_slice(),
        state.now(),
    )
    .await?;
    diesel::delete(campaigns::table.find(campaign_id))
        .execute(&mut transaction)
        .await?;
    transaction.commit().await
}

/// The owner's lock keeps the labels from being deleted before the commit.
async fn validate_request(
    transaction: &mut Transaction,
    user_id: UserId,
    request: &CampaignRequest,
    now: Timestamp,
) -> ApiResult<EditedColumns> {
    let name = parse_optional_line("name", Some(&request.name), MAX_NAME_LENGTH)?;
    let body = remove_nul(&request.body);
    check_body_length(&body)?;
    lock_user(transaction, user_id).await?;
    check_labels_exist(transaction, user_id, &request.label_ids).await?;
    renew_attachments(transaction, user_id, request.attachment_id.as_slice(), now).await?;
    Ok(EditedColumns {
        name: name.unwrap_or_default(),
        body,
        attachment_id: request.attachment_id,
        recipient_count: None,
        start_failure: None,
        updated_at: now,
    })
}

async fn replace_labels(
    transaction: &mut Transaction,
    campaign_id: CampaignId,
    request: &CampaignRequest,
) -> QueryResult<()> {
    diesel::delete(campaign_labels::table.filter(campaign_labels::campaign_id.eq(campaign_id)))
        .execute(transaction)
        .await?;
    let rows: Vec<_> = request
        .label_ids
        .iter()
        .map(|&label_id| {
            (
                campaign_labels::campaign_id.eq(campaign_id),
                campaign_labels::label_id.eq(label_id),
            )
        })
        .collect();
    diesel::insert_into(campaign_labels::table)
        .values(rows)
        .on_conflict_do_nothing()
        .execute(transaction)
        .await?;
    Ok(())
}
