use actix_web::{patch, put, web::Json};

use super::{
    models::{Business, BusinessRequest, DisplayNameRequest},
    queries::set_display_name,
    registration::{MAX_NAME_LENGTH, submit_registration},
};
use crate::{
    auth::Owner, error::ApiResult, events::Event, http::service_config::ServiceConfig,
    state::AppState, text::parse_required_line,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(register_business).service(rename_business);
}

/// Submits or resubmits the registration, which makes it `pending`.
#[utoipa::path(responses((status = OK, body = Business)))]
#[put("/business")]
async fn register_business(
    state: AppState,
    owner: Owner,
    request: Json<BusinessRequest>,
) -> ApiResult<Json<Business>> {
    Ok(Json(
        submit_registration(&state, owner.user_id, &request).await?,
    ))
}

/// Changes the display name, which needs no new review.
#[utoipa::path(responses((status = OK, body = Business)))]
#[patch("/business")]
async fn rename_business(
    state: AppState,
    owner: Owner,
    request: Json<DisplayNameRequest>,
) -> ApiResult<Json<Business>> {
    let display_name = parse_required_line("displayName", &request.display_name, MAX_NAME_LENGTH)?;
    let mut connection = state.get_connection().await?;
    let business = set_display_name(&mut connection, owner.user_id, &display_name).await?;
    state
        .events
        .publish_event(owner.user_id, Event::AccountChanged);
    Ok(Json(business))
}
