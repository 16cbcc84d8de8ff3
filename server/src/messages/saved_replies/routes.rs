use actix_web::{
    HttpResponse, delete, get, post, put,
    web::{Json, Path},
};

use super::{
    models::{SavedReply, SavedReplyId, SavedReplyRequest},
    queries::{insert_saved_reply, load_saved_replies, remove_saved_reply, replace_saved_reply},
};
use crate::{
    auth::Owner,
    error::ApiResult,
    http::{pagination::Page, service_config::ServiceConfig},
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_saved_replies)
        .service(create_saved_reply)
        .service(update_saved_reply)
        .service(delete_saved_reply);
}

/// Lists all saved replies, oldest first.
#[utoipa::path(responses((status = OK, body = Page<SavedReply>)))]
#[get("/saved-replies")]
async fn list_saved_replies(state: AppState, owner: Owner) -> ApiResult<Json<Page<SavedReply>>> {
    let replies = load_saved_replies(&mut *state.get_connection().await?, owner.user_id).await?;
    Ok(Json(Page::from_all(replies)))
}

#[utoipa::path(responses((status = OK, body = SavedReply)))]
#[post("/saved-replies")]
async fn create_saved_reply(
    state: AppState,
    owner: Owner,
    request: Json<SavedReplyRequest>,
) -> ApiResult<Json<SavedReply>> {
    let reply = request.to_saved_reply(SavedReplyId::generate_id())?;
    let mut transaction = state.begin_transaction().await?;
    insert_saved_reply(&mut transaction, owner.user_id, &reply).await?;
    transaction.commit().await?;
    Ok(Json(reply))
}

#[utoipa::path(params(("id" = SavedReplyId, Path)), responses((status = OK, body = SavedReply)))]
#[put("/saved-replies/{id}")]
async fn update_saved_reply(
    state: AppState,
    owner: Owner,
    id: Path<SavedReplyId>,
    request: Json<SavedReplyRequest>,
) -> ApiResult<Json<SavedReply>> {
    let reply = request.to_saved_reply(*id)?;
    let mut connection = state.get_connection().await?;
    Ok(Json(
        replace_saved_reply(&mut connection, owner.user_id, &reply).await?,
    ))
}

#[utoipa::path(params(("id" = SavedReplyId, Path)), responses((status = NO_CONTENT)))]
#[delete("/saved-replies/{id}")]
async fn delete_saved_reply(
    state: AppState,
    owner: Owner,
    id: Path<SavedReplyId>,
) -> ApiResult<HttpResponse> {
    remove_saved_reply(&mut *state.get_connection().await?, owner.user_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
