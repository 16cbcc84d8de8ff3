use actix_web::{
    HttpResponse, delete, get, patch, post,
    web::{Json, Path},
};
use utoipa_actix_web::scope;

use super::{
    assignment::apply_assignment,
    editing,
    models::{Label, LabelAssignment, LabelChanges, LabelRequest},
};
use crate::{
    auth::Owner,
    db::ids::LabelId,
    error::ApiResult,
    http::{extractor_errors::build_json_config, pagination::Page, service_config::ServiceConfig},
    state::AppState,
};

/// Holds the IDs of the 50,000 contacts that an owner can have.
const MAX_ASSIGNMENT_SIZE: usize = 2 * 1024 * 1024;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_labels)
        .service(create_label)
        .service(update_label)
        .service(delete_label)
        .service(
            scope("/contacts/labels")
                .app_data(build_json_config(MAX_ASSIGNMENT_SIZE))
                .service(assign_labels),
        );
}

/// Lists every label, oldest first.
#[utoipa::path(responses((status = OK, body = Page<Label>)))]
#[get("/labels")]
async fn list_labels(state: AppState, owner: Owner) -> ApiResult<Json<Page<Label>>> {
    let labels = editing::load_labels(&mut *state.get_connection().await?, owner.user_id).await?;
    Ok(Json(Page::from_all(labels)))
}

/// An owner can have 50 labels.
#[utoipa::path(responses((status = OK, body = Label)))]
#[post("/labels")]
async fn create_label(
    state: AppState,
    owner: Owner,
    request: Json<LabelRequest>,
) -> ApiResult<Json<Label>> {
    let label = editing::create_label(&state, owner.user_id, &request).await?;
    Ok(Json(label))
}

#[utoipa::path(params(("id" = LabelId, Path)), responses((status = OK, body = Label)))]
#[patch("/labels/{id}")]
async fn update_label(
    state: AppState,
    owner: Owner,
    id: Path<LabelId>,
    changes: Json<LabelChanges>,
) -> ApiResult<Json<Label>> {
    let label = editing::update_label(&state, owner.user_id, *id, &changes).await?;
    Ok(Json(label))
}

/// The label's contacts stay.
#[utoipa::path(params(("id" = LabelId, Path)), responses((status = NO_CONTENT)))]
#[delete("/labels/{id}")]
async fn delete_label(state: AppState, owner: Owner, id: Path<LabelId>) -> ApiResult<HttpResponse> {
    editing::delete_label(&state, owner.user_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Adds and removes labels on several contacts in one transaction.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("")]
async fn assign_labels(
    state: AppState,
    owner: Owner,
    assignment: Json<LabelAssignment>,
) -> ApiResult<HttpResponse> {
    apply_assignment(&state, owner.user_id, &assignment).await?;
    Ok(HttpResponse::NoContent().finish())
}
