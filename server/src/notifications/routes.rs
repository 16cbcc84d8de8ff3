use actix_web::{HttpResponse, get, post, web::Json};

use super::{
    devices::{DeviceRequest, store_device},
    unread_counts::{UnreadCounts, count_unread_items},
};
use crate::{auth::Owner, error::ApiResult, http::service_config::ServiceConfig, state::AppState};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(register_device).service(get_unread_counts);
}

/// Has this session's phone receive pushes until it signs out.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/devices")]
async fn register_device(
    state: AppState,
    owner: Owner,
    request: Json<DeviceRequest>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.get_connection().await?;
    store_device(&mut connection, owner, &request, state.now()).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the numbers on the tab badges. Their sum is the number on the app's icon.
#[utoipa::path(responses((status = OK, body = UnreadCounts)))]
#[get("/unread-counts")]
async fn get_unread_counts(state: AppState, owner: Owner) -> ApiResult<Json<UnreadCounts>> {
    let mut connection = state.get_connection().await?;
    Ok(Json(
        count_unread_items(&mut connection, owner.user_id).await?,
    ))
}
