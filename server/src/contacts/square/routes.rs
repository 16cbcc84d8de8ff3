use actix_web::{
    HttpRequest, HttpResponse, delete, get, post, put,
    web::{Json, Query, Redirect},
};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    authorization::{
        APP_RETURN_URL, SquareAuthorization, SquareGrant, finish_authorization, start_authorization,
    },
    connection::disconnect_square,
    customers::fetch_customer_page,
};
use crate::{
    auth::Owner,
    contacts::ImportRecord,
    error::ApiResult,
    http::{pagination::Page, service_config::ServiceConfig},
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_square_authorization)
        .service(forward_square_callback)
        .service(create_square_connection)
        .service(delete_square_connection)
        .service(list_square_customers);
}

/// Starts the OAuth flow. Its `state` is valid once, for this owner, for 15 minutes.
#[utoipa::path(responses((status = OK, body = SquareAuthorization)))]
#[post("/square/authorizations")]
async fn create_square_authorization(
    state: AppState,
    owner: Owner,
) -> ApiResult<Json<SquareAuthorization>> {
    Ok(Json(start_authorization(&state, owner.user_id).await?))
}

/// The redirect URL to register with Square, which accepts no app scheme. Forwards its query to the app.
#[utoipa::path(security(()), responses((status = SEE_OTHER)))]
#[get("/square/callback")]
async fn forward_square_callback(request: HttpRequest) -> Redirect {
    Redirect::to(format!("{APP_RETURN_URL}?{}", request.query_string())).see_other()
}

/// Finishes the OAuth flow.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[put("/square/connection")]
async fn create_square_connection(
    state: AppState,
    owner: Owner,
    grant: Json<SquareGrant>,
) -> ApiResult<HttpResponse> {
    finish_authorization(&state, owner.user_id, &grant).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Revokes the access at Square and deletes the tokens. Imported contacts stay.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/square/connection")]
async fn delete_square_connection(state: AppState, owner: Owner) -> ApiResult<HttpResponse> {
    disconnect_square(&state, owner.user_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, IntoParams)]
struct CustomerQuery {
    /// `nextCursor` of the previous page.
    cursor: Option<String>,
}

/// Lists up to 100 customers as records for `POST /contacts/import`.
#[utoipa::path(params(CustomerQuery), responses((status = OK, body = Page<ImportRecord>)))]
#[get("/square/customers")]
async fn list_square_customers(
    state: AppState,
    owner: Owner,
    query: Query<CustomerQuery>,
) -> ApiResult<Json<Page<ImportRecord>>> {
    let page = fetch_customer_page(&state, owner.user_id, query.cursor.as_deref()).await?;
    Ok(Json(page))
}
