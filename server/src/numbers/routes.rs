use actix_web::{
    get, post,
    web::{Json, Query},
};

use super::{
    models::{NumberSearchQuery, PhoneNumber, ReservationRequest},
    reserve_number, search_available_numbers,
};
use crate::{
    auth::Owner,
    businesses::get_country,
    error::ApiResult,
    http::{pagination::Page, service_config::ServiceConfig},
    phone::E164,
    providers::numbers::AvailableNumber,
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_available_numbers)
        .service(create_reservation);
}

/// Lists up to 20 numbers in the business's country, the owner's own reservation included.
#[utoipa::path(params(NumberSearchQuery), responses((status = OK, body = Page<AvailableNumber>)))]
#[get("/numbers")]
async fn list_available_numbers(
    state: AppState,
    owner: Owner,
    query: Query<NumberSearchQuery>,
) -> ApiResult<Json<Page<AvailableNumber>>> {
    let numbers = search_available_numbers(&state, owner.user_id, &query.area).await?;
    Ok(Json(Page::from_all(numbers)))
}

/// Holds a number for 10 minutes, in place of any earlier reservation.
#[utoipa::path(responses((status = OK, body = PhoneNumber)))]
#[post("/numbers/reserve")]
async fn create_reservation(
    state: AppState,
    owner: Owner,
    request: Json<ReservationRequest>,
) -> ApiResult<Json<PhoneNumber>> {
    let country = get_country(&mut *state.get_connection().await?, owner.user_id).await?;
    let e164 = E164::parse_typed(&request.e164, country)?;
    Ok(Json(reserve_number(&state, owner.user_id, &e164).await?))
}
