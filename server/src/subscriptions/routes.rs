use actix_web::{
    HttpRequest, HttpResponse, get, post,
    web::{Bytes, Json},
};

use super::{
    Subscription,
    billing::{
        BillingEvent, SIGNATURE_HEADER, TIMESTAMP_HEADER, apply_billing_event, build_billing_link,
        parse_billing_event, verify_webhook,
    },
    get_terms,
    line::check_subscription,
    models::BillingLink,
    start_trial,
};
use crate::{
    auth::{Owner, lock_user},
    error::{ApiError, ApiResult},
    http::service_config::ServiceConfig,
    numbers::{PhoneNumber, activate_reserved_number},
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_subscription)
        .service(create_trial)
        .service(activate_number)
        .service(get_billing_link)
        .service(receive_billing_event);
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

/// Returns the operator's billing page for this owner. The link works for an hour.
#[utoipa::path(responses((status = OK, body = BillingLink)))]
#[get("/subscription/billing-link")]
async fn get_billing_link(state: AppState, owner: Owner) -> Json<BillingLink> {
    Json(BillingLink {
        url: build_billing_link(&state, owner.user_id).into(),
    })
}

/// Called by the operator's billing system, with `Shopbell-Timestamp` and `Shopbell-Signature`.
#[utoipa::path(security(()), request_body = BillingEvent, responses((status = NO_CONTENT)))]
#[post("/billing/webhook")]
async fn receive_billing_event(
    state: AppState,
    request: HttpRequest,
    body: actix_web::Result<Bytes>,
) -> ApiResult<HttpResponse> {
    let body = body.map_err(|error| ApiError::invalid_request(error.to_string()))?;
    let [timestamp, signature] = [TIMESTAMP_HEADER, SIGNATURE_HEADER].map(|name| {
        let value = request.headers().get(name);
        value
            .and_then(|value| value.to_str().ok())
            .unwrap_or_default()
    });
    verify_webhook(
        &state.keys.billing,
        timestamp,
        signature,
        &body,
        state.now(),
    )?;
    apply_billing_event(&state, parse_billing_event(&body, state.now())?).await?;
    Ok(HttpResponse::NoContent().finish())
}
