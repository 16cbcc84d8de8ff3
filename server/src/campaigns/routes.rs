use actix_web::{
    HttpResponse, delete, get, post,
    web::{Json, Path, Query},
};

use super::{
    cancellation,
    editing::{self, delete_unsent_campaign},
    models::{Campaign, CampaignRequest, SendRequest},
    preview::{CampaignPreview, CampaignPreviewRequest, build_preview},
    queries::{load_campaign, load_campaign_page},
    results::{load_failure_page, load_reply_page},
    starting,
};
use crate::{
    auth::Owner,
    db::ids::CampaignId,
    error::ApiResult,
    http::{
        pagination::{Page, PageQuery},
        service_config::ServiceConfig,
    },
    messages::MessageWithContact,
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_campaigns)
        .service(save_campaign)
        .service(preview_campaign)
        .service(get_campaign)
        .service(delete_campaign)
        .service(send_campaign)
        .service(cancel_campaign)
        .service(list_campaign_failures)
        .service(list_campaign_replies);
}

/// Lists campaigns by `updatedAt`, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<Campaign>)))]
#[get("/campaigns")]
async fn list_campaigns(
    state: AppState,
    owner: Owner,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Campaign>>> {
    Ok(Json(
        load_campaign_page(&state, owner.user_id, &page).await?,
    ))
}

/// Saves a new draft, or replaces the content of the draft or scheduled campaign that has `id`.
#[utoipa::path(responses((status = OK, body = Campaign)))]
#[post("/campaigns")]
async fn save_campaign(
    state: AppState,
    owner: Owner,
    request: Json<CampaignRequest>,
) -> ApiResult<Json<Campaign>> {
    let id = editing::save_campaign(&state, owner.user_id, &request).await?;
    Ok(Json(load_campaign(&state, owner.user_id, id).await?))
}

/// Says who would get a campaign, what they would read, and whether it can be sent.
#[utoipa::path(responses((status = OK, body = CampaignPreview)))]
#[post("/campaigns/preview")]
async fn preview_campaign(
    state: AppState,
    owner: Owner,
    request: Json<CampaignPreviewRequest>,
) -> ApiResult<Json<CampaignPreview>> {
    Ok(Json(build_preview(&state, owner.user_id, &request).await?))
}

#[utoipa::path(params(("id" = CampaignId, Path)), responses((status = OK, body = Campaign)))]
#[get("/campaigns/{id}")]
async fn get_campaign(
    state: AppState,
    owner: Owner,
    id: Path<CampaignId>,
) -> ApiResult<Json<Campaign>> {
    Ok(Json(load_campaign(&state, owner.user_id, *id).await?))
}

/// Deletes a campaign that has no `startedAt`.
#[utoipa::path(params(("id" = CampaignId, Path)), responses((status = NO_CONTENT)))]
#[delete("/campaigns/{id}")]
async fn delete_campaign(
    state: AppState,
    owner: Owner,
    id: Path<CampaignId>,
) -> ApiResult<HttpResponse> {
    delete_unsent_campaign(&state, owner.user_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Starts, schedules or reschedules a campaign. One that has started is returned unchanged.
#[utoipa::path(params(("id" = CampaignId, Path)), responses((status = OK, body = Campaign)))]
#[post("/campaigns/{id}/send")]
async fn send_campaign(
    state: AppState,
    owner: Owner,
    id: Path<CampaignId>,
    request: Json<SendRequest>,
) -> ApiResult<Json<Campaign>> {
    starting::send_campaign(&state, owner.user_id, *id, &request).await?;
    Ok(Json(load_campaign(&state, owner.user_id, *id).await?))
}

/// Cancels a scheduled or sending campaign.
#[utoipa::path(params(("id" = CampaignId, Path)), responses((status = OK, body = Campaign)))]
#[post("/campaigns/{id}/cancel")]
async fn cancel_campaign(
    state: AppState,
    owner: Owner,
    id: Path<CampaignId>,
) -> ApiResult<Json<Campaign>> {
    cancellation::cancel_campaign(&state, owner.user_id, *id).await?;
    Ok(Json(load_campaign(&state, owner.user_id, *id).await?))
}

/// Lists the failed texts, oldest first.
#[utoipa::path(
    params(("id" = CampaignId, Path), PageQuery),
    responses((status = OK, body = Page<MessageWithContact>)),
)]
#[get("/campaigns/{id}/failures")]
async fn list_campaign_failures(
    state: AppState,
    owner: Owner,
    id: Path<CampaignId>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<MessageWithContact>>> {
    Ok(Json(
        load_failure_page(&state, owner.user_id, *id, &page).await?,
    ))
}

/// Lists each recipient's opt-out or first answer, oldest first.
#[utoipa::path(
    params(("id" = CampaignId, Path), PageQuery),
    responses((status = OK, body = Page<MessageWithContact>)),
)]
#[get("/campaigns/{id}/replies")]
async fn list_campaign_replies(
    state: AppState,
    owner: Owner,
    id: Path<CampaignId>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<MessageWithContact>>> {
    Ok(Json(
        load_reply_page(&state, owner.user_id, *id, &page).await?,
    ))
}
