use actix_web::{post, web::Json};
use utoipa_actix_web::scope;

use super::{
    models::{ImportRequest, ImportResult},
    workflow,
};
use crate::{
    auth::Owner,
    error::ApiResult,
    http::{extractor_errors::build_json_config, service_config::ServiceConfig},
    state::AppState,
};

const MAX_IMPORT_SIZE: usize = 5 * 1024 * 1024;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(
        scope("/contacts/import")
            .app_data(build_json_config(MAX_IMPORT_SIZE))
            .service(import_contacts),
    );
}

/// Merges records by number in one transaction. Repeating a request changes nothing.
#[utoipa::path(responses((status = OK, body = ImportResult)))]
#[post("")]
async fn import_contacts(
    state: AppState,
    owner: Owner,
    request: Json<ImportRequest>,
) -> ApiResult<Json<ImportResult>> {
    let result = workflow::import_contacts(&state, owner.user_id, request.0).await?;
    Ok(Json(result))
}
