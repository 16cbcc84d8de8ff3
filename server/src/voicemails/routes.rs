use actix_web::{
    HttpResponse, delete, get, patch,
    web::{Json, Path, Query},
};

use super::{
    deletion::erase_voicemail,
    greetings,
    models::{Voicemail, VoicemailChanges},
    queries::{list_voicemail_page, load_voicemail, set_voicemail_read},
};
use crate::{
    auth::Owner,
    db::ids::VoicemailId,
    error::ApiResult,
    http::{
        pagination::{Page, PageQuery},
        service_config::ServiceConfig,
    },
    state::AppState,
    threads::InboxFilter,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_voicemails)
        .service(get_voicemail)
        .service(update_voicemail)
        .service(delete_voicemail);
    greetings::configure_routes(config);
}

/// Newest first.
#[utoipa::path(params(InboxFilter, PageQuery), responses((status = OK, body = Page<Voicemail>)))]
#[get("/voicemails")]
async fn list_voicemails(
    state: AppState,
    owner: Owner,
    filter: Query<InboxFilter>,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<Voicemail>>> {
    let page = list_voicemail_page(&state, owner.user_id, *filter, &page_query).await?;
    Ok(Json(page))
}

#[utoipa::path(params(("id" = VoicemailId, Path)), responses((status = OK, body = Voicemail)))]
#[get("/voicemails/{id}")]
async fn get_voicemail(
    state: AppState,
    owner: Owner,
    id: Path<VoicemailId>,
) -> ApiResult<Json<Voicemail>> {
    Ok(Json(load_voicemail(&state, owner.user_id, *id).await?))
}

#[utoipa::path(params(("id" = VoicemailId, Path)), responses((status = OK, body = Voicemail)))]
#[patch("/voicemails/{id}")]
async fn update_voicemail(
    state: AppState,
    owner: Owner,
    id: Path<VoicemailId>,
    changes: Json<VoicemailChanges>,
) -> ApiResult<Json<Voicemail>> {
    set_voicemail_read(&state, owner.user_id, *id, changes.read).await?;
    Ok(Json(load_voicemail(&state, owner.user_id, *id).await?))
}

/// Deletes the recording and its transcript. The call stays in the history.
#[utoipa::path(params(("id" = VoicemailId, Path)), responses((status = NO_CONTENT)))]
#[delete("/voicemails/{id}")]
async fn delete_voicemail(
    state: AppState,
    owner: Owner,
    id: Path<VoicemailId>,
) -> ApiResult<HttpResponse> {
    erase_voicemail(&state, owner.user_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
