use actix_web::{
    get,
    web::{Json, Query},
};
use serde::Deserialize;
use utoipa::IntoParams;

use super::results::{SearchResults, search_records};
use crate::{
    auth::Owner, error::ApiResult, http::service_config::ServiceConfig, state::AppState,
    text::check_length,
};

const MAX_QUERY_LENGTH: usize = 200;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_search_results);
}

#[derive(Deserialize, IntoParams)]
struct SearchQuery {
    /// Matched as a substring, ignoring case and accents. At most 200 characters.
    #[serde(default)]
    query: String,
}

#[utoipa::path(params(SearchQuery), responses((status = OK, body = SearchResults)))]
#[get("/search")]
async fn get_search_results(
    state: AppState,
    owner: Owner,
    search: Query<SearchQuery>,
) -> ApiResult<Json<SearchResults>> {
    check_length("query", &search.query, MAX_QUERY_LENGTH)?;
    Ok(Json(
        search_records(&state, owner.user_id, &search.query).await?,
    ))
}
