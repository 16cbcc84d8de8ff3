use actix_web::{
    get,
    web::{Json, Path, Query},
};

use super::{
    models::{AnchorQuery, TimelinePage},
    paging::Timeline,
    queries::{check_thread_owner, load_thread_ids},
};
use crate::{
    auth::Owner,
    contacts::get_contact,
    db::ids::{ContactId, ThreadId},
    error::ApiResult,
    http::{pagination::PageQuery, service_config::ServiceConfig},
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_thread_timeline)
        .service(get_contact_timeline);
}

/// Lists the texts and calls of one thread.
#[utoipa::path(
    params(("id" = ThreadId, Path), PageQuery, AnchorQuery),
    responses((status = OK, body = TimelinePage)),
)]
#[get("/threads/{id}/timeline")]
async fn get_thread_timeline(
    state: AppState,
    owner: Owner,
    id: Path<ThreadId>,
    page: Query<PageQuery>,
    anchor: Query<AnchorQuery>,
) -> ApiResult<Json<TimelinePage>> {
    let timeline = Timeline {
        state: &state,
        user_id: owner.user_id,
        thread_ids: &[*id],
    };
    let page = timeline.load_page(&page, anchor.around_message_id).await?;
    // Items are filtered by owner, so only an empty page can be that of another owner's thread.
    if page.items.is_empty() {
        check_thread_owner(&mut *state.get_connection().await?, owner.user_id, *id).await?;
    }
    Ok(Json(page))
}

/// Lists the texts and calls of all the numbers of one contact.
#[utoipa::path(
    params(("id" = ContactId, Path), PageQuery),
    responses((status = OK, body = TimelinePage)),
)]
#[get("/contacts/{id}/timeline")]
async fn get_contact_timeline(
    state: AppState,
    owner: Owner,
    id: Path<ContactId>,
    page: Query<PageQuery>,
) -> ApiResult<Json<TimelinePage>> {
    let mut connection = state.get_connection().await?;
    let contact = get_contact(&mut connection, owner.user_id, *id).await?;
    let thread_ids = load_thread_ids(&mut connection, owner.user_id, &contact.phones).await?;
    drop(connection);
    let timeline = Timeline {
        state: &state,
        user_id: owner.user_id,
        thread_ids: &thread_ids,
    };
    Ok(Json(timeline.load_page(&page, None).await?))
}
