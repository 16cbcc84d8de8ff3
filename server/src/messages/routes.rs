use actix_web::{
    HttpResponse, delete, get, post,
    web::{Json, Path},
};

use super::{
    Message,
    deletion::delete_unsent_message,
    get_message_row,
    models::{MessageRequest, RetryRequest},
    queries::build_message,
    retry::retry_message,
    sending::enqueue_message,
};
use crate::{
    auth::Owner, db::ids::MessageId, error::ApiResult, http::service_config::ServiceConfig,
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_message)
        .service(get_message)
        .service(delete_message)
        .service(create_message_attempt);
}

/// Queues a text. Idempotent by `id`.
#[utoipa::path(responses((status = OK, body = Message)))]
#[post("/messages")]
async fn create_message(
    state: AppState,
    owner: Owner,
    request: Json<MessageRequest>,
) -> ApiResult<Json<Message>> {
    let row = enqueue_message(&state, owner.user_id, &request).await?;
    Ok(Json(build_message(&state, row).await?))
}

#[utoipa::path(params(("id" = MessageId, Path)), responses((status = OK, body = Message)))]
#[get("/messages/{id}")]
async fn get_message(
    state: AppState,
    owner: Owner,
    id: Path<MessageId>,
) -> ApiResult<Json<Message>> {
    let row = get_message_row(&mut *state.get_connection().await?, owner.user_id, *id).await?;
    Ok(Json(build_message(&state, row).await?))
}

/// Deletes a queued or failed text. One that has reached the carrier answers 409.
#[utoipa::path(params(("id" = MessageId, Path)), responses((status = NO_CONTENT)))]
#[delete("/messages/{id}")]
async fn delete_message(
    state: AppState,
    owner: Owner,
    id: Path<MessageId>,
) -> ApiResult<HttpResponse> {
    delete_unsent_message(&state, owner.user_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Sends a failed text again. Idempotent by `attempt`.
#[utoipa::path(params(("id" = MessageId, Path)), responses((status = OK, body = Message)))]
#[post("/messages/{id}/retry")]
async fn create_message_attempt(
    state: AppState,
    owner: Owner,
    id: Path<MessageId>,
    request: Json<RetryRequest>,
) -> ApiResult<Json<Message>> {
    let row = retry_message(&state, owner.user_id, *id, request.attempt).await?;
    Ok(Json(build_message(&state, row).await?))
}
