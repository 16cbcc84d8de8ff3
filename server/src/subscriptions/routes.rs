use actix_web::{get, post, web::Json};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{Subscription, get_terms, line::check_subscription, start_trial};
use crate::{
    auth::{Owner, lock_user},
    error::ApiResult,
    numbers::{PhoneNumber, activate_reserved_number},
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_subscription)
        .service(create_trial)
        .service(activate_number);
}

#[utoipa::path(responses((status = OK, body = Subscription)))]
#[get("/subscription")]
async fn get_subscription(state: AppState, owner: Owner) -> ApiResult<Json<Subscription>> {
    let terms = get_terms(&mut *state.get_connection().await?, owner.user_id).await?;
    Ok(Json(terms.to_subscription(state.now())))
}

/// Starts the 7-day trial and provisions the reserved number.
///
/// Fails with `number_unavailable`, and leaves the trial unused, when the owner holds no reservation.
#[utoipa::path(responses((status = OK, body = Subscription)))]
#[post("/subscription/trial")]
async fn create_trial(state: AppState, owner: Owner) -> ApiResult<Json<Subscription>> {
    Ok(Json(start_trial(&state, owner.user_id).await?))
}

/// Provisions the reserved number of an owner who has already subscribed, as after a release.
#[utoipa::path(responses((status = OK, body = PhoneNumber)))]
#[post("/numbers/activate")]
async fn activate_number(state: AppState, owner: Owner) -> ApiResult<Json<PhoneNumber>> {
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, owner.user_id).await?;
    let terms = get_terms(&mut transaction, owner.user_id).await?;
    check_subscription(terms.get_state(state.now()))?;
    let number = activate_reserved_number(&state, &mut transaction, owner.user_id).await?;
    transaction.commit().await?;
    Ok(Json(number))
}
