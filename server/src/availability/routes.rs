use actix_web::{get, post, put, web::Json};

use super::{
    evaluation::evaluate_request,
    models::{Availability, AvailabilityUpdate, RoutingEvaluation, RoutingEvaluationRequest},
    settings::get_settings,
    update::update_availability,
};
use crate::{
    auth::Owner, error::ApiResult, http::service_config::ServiceConfig, state::AppState,
    subscriptions::get_line,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_availability)
        .service(put_availability)
        .service(evaluate_routing);
}

#[utoipa::path(responses((status = OK, body = Availability)))]
#[get("/availability")]
async fn get_availability(state: AppState, owner: Owner) -> ApiResult<Json<Availability>> {
    let (mut connection, now) = (state.get_connection().await?, state.now());
    let line = get_line(&mut connection, owner.user_id, now).await?;
    let settings = get_settings(&connection, owner.user_id).await?;
    Ok(Json(settings.into_availability(&line, now)))
}

/// Changes only the fields that the request gives.
#[utoipa::path(responses((status = OK, body = Availability)))]
#[put("/availability")]
async fn put_availability(
    state: AppState,
    owner: Owner,
    update: Json<AvailabilityUpdate>,
) -> ApiResult<Json<Availability>> {
    Ok(Json(
        update_availability(&state, owner.user_id, &update).await?,
    ))
}

/// Says what would happen to a call or text, and which rule decides.
#[utoipa::path(responses((status = OK, body = RoutingEvaluation)))]
#[post("/routing/evaluate")]
async fn evaluate_routing(
    state: AppState,
    owner: Owner,
    request: Json<RoutingEvaluationRequest>,
) -> ApiResult<Json<RoutingEvaluation>> {
    Ok(Json(
        evaluate_request(&state, owner.user_id, &request).await?,
    ))
}
