use actix_web::{HttpResponse, delete, get, web::Json};

use super::{
    deletion::close_account,
    event_route, export, media_route,
    models::{Account, AppConfig},
};
use crate::{
    auth::{Owner, get_user},
    businesses::find_business,
    error::ApiResult,
    http::service_config::ServiceConfig,
    numbers::{NumberStatus, find_number},
    state::AppState,
    subscriptions::{find_line, get_terms},
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_account)
        .service(delete_account)
        .service(export::export_records)
        .service(get_app_config)
        .service(event_route::open_event_socket)
        .service(media_route::get_media_file);
}

#[utoipa::path(responses((status = OK, body = Account)))]
#[get("/account")]
async fn get_account(state: AppState, owner: Owner) -> ApiResult<Json<Account>> {
    let (mut connection, now) = (state.get_connection().await?, state.now());
    let mut phone_number = find_number(&mut connection, owner.user_id).await?;
    if let Some(number) = &mut phone_number
        && let Some(line) = find_line(&mut connection, owner.user_id, now).await?
        && line.is_suspended()
    {
        number.status = NumberStatus::Suspended;
    }
    Ok(Json(Account {
        user: get_user(&mut connection, owner.user_id).await?,
        business: find_business(&mut connection, owner.user_id).await?,
        phone_number,
        subscription: get_terms(&mut connection, owner.user_id)
            .await?
            .to_subscription(now),
    }))
}

/// Ends every session and releases the number at once. A job then erases all the owner's data.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/account")]
async fn delete_account(state: AppState, owner: Owner) -> ApiResult<HttpResponse> {
    close_account(&state, owner.user_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(security(()), responses((status = OK, body = AppConfig)))]
#[get("/config")]
async fn get_app_config(state: AppState) -> Json<AppConfig> {
    let billing = &state.config.billing;
    Json(AppConfig {
        sign_in_providers: state.config.identity.to_sign_in_providers(),
        price: billing.subscription_price.clone(),
        terms_url: billing.terms_url.to_string(),
        privacy_url: billing.privacy_url.to_string(),
        is_square_available: state.config.square.get_credentials().is_some(),
        countries: state
            .config
            .allowed_countries
            .iter()
            .map(ToString::to_string)
            .collect(),
    })
}
