use actix_web::{
    get, patch,
    web::{Json, Query},
};

use super::{
    editing::{self, parse_remote_number},
    models::{BlockedNumber, NumberFlagChanges, RemoteNumberQuery, RemoteParty},
    queries::{get_remote_party, load_blocked_numbers},
};
use crate::{
    auth::Owner,
    error::ApiResult,
    http::{
        pagination::{Page, PageQuery},
        service_config::ServiceConfig,
    },
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_number_flags)
        .service(update_number_flags)
        .service(list_blocked_numbers);
}

/// Returns the flags and the contact of any number.
#[utoipa::path(params(RemoteNumberQuery), responses((status = OK, body = RemoteParty)))]
#[get("/number-flags")]
async fn get_number_flags(
    state: AppState,
    owner: Owner,
    query: Query<RemoteNumberQuery>,
) -> ApiResult<Json<RemoteParty>> {
    let mut connection = state.get_connection().await?;
    let address = parse_remote_number(&mut connection, owner.user_id, &query.remote_number).await?;
    let party = get_remote_party(&connection, owner.user_id, &address).await?;
    Ok(Json(party))
}

/// Fails with `opted_out_by_customer` when it would undo a customer's own opt-out.
#[utoipa::path(responses((status = OK, body = RemoteParty)))]
#[patch("/number-flags")]
async fn update_number_flags(
    state: AppState,
    owner: Owner,
    changes: Json<NumberFlagChanges>,
) -> ApiResult<Json<RemoteParty>> {
    let party = editing::update_number_flags(&state, owner.user_id, &changes).await?;
    Ok(Json(party))
}

#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<BlockedNumber>)))]
#[get("/blocked-numbers")]
async fn list_blocked_numbers(
    state: AppState,
    owner: Owner,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<BlockedNumber>>> {
    let mut connection = state.get_connection().await?;
    let page = load_blocked_numbers(&mut connection, owner.user_id, &page).await?;
    Ok(Json(page))
}
