use actix_web::{
    get, patch, post,
    web::{Json, Path, Query},
};

use super::{
    models::{Thread, ThreadChanges, ThreadRequest},
    queries::{load_inbox_page, load_thread},
    workflows::{apply_thread_changes, resolve_thread},
};
use crate::{
    auth::Owner,
    db::ids::ThreadId,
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
        .service(list_threads)
        .service(open_thread)
        .service(get_thread)
        .service(update_thread);
}

/// Lists the Messages tab, newest first.
#[utoipa::path(params(InboxFilter, PageQuery), responses((status = OK, body = Page<Thread>)))]
#[get("/threads")]
async fn list_threads(
    state: AppState,
    owner: Owner,
    filter: Query<InboxFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Thread>>> {
    Ok(Json(
        load_inbox_page(&state, owner.user_id, *filter, &page).await?,
    ))
}

/// Returns the thread of a remote number, and creates an empty one if it is missing.
#[utoipa::path(responses((status = OK, body = Thread)))]
#[post("/threads")]
async fn open_thread(
    state: AppState,
    owner: Owner,
    request: Json<ThreadRequest>,
) -> ApiResult<Json<Thread>> {
    let thread_id = resolve_thread(&state, owner.user_id, &request.remote_number).await?;
    Ok(Json(load_thread(&state, owner.user_id, thread_id).await?))
}

#[utoipa::path(params(("id" = ThreadId, Path)), responses((status = OK, body = Thread)))]
#[get("/threads/{id}")]
async fn get_thread(state: AppState, owner: Owner, id: Path<ThreadId>) -> ApiResult<Json<Thread>> {
    Ok(Json(load_thread(&state, owner.user_id, *id).await?))
}

#[utoipa::path(params(("id" = ThreadId, Path)), responses((status = OK, body = Thread)))]
#[patch("/threads/{id}")]
async fn update_thread(
    state: AppState,
    owner: Owner,
    id: Path<ThreadId>,
    changes: Json<ThreadChanges>,
) -> ApiResult<Json<Thread>> {
    apply_thread_changes(&state, owner.user_id, *id, &changes).await?;
    Ok(Json(load_thread(&state, owner.user_id, *id).await?))
}
