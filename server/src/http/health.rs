use actix_web::{HttpResponse, get};
use diesel_async::SimpleAsyncConnection;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    http::service_config::ServiceConfig,
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(check_health).service(check_readiness);
}

/// 200 while the database answers.
#[utoipa::path(security(()), responses((status = OK)))]
#[get("/health")]
async fn check_health(state: AppState) -> ApiResult<HttpResponse> {
    ping_database(&state).await
}

/// Like `/health`, but 503 once the instance has begun to shut down.
#[utoipa::path(security(()), responses((status = OK)))]
#[get("/ready")]
async fn check_readiness(state: AppState) -> ApiResult<HttpResponse> {
    if state.shutdown.is_cancelled() {
        return Err(ApiError::new(
            ErrorCode::ServiceUnavailable,
            "instance is shutting down",
        ));
    }
    ping_database(&state).await
}

async fn ping_database(state: &AppState) -> ApiResult<HttpResponse> {
    let result = state
        .get_connection()
        .await?
        .batch_execute("SELECT 1")
        .await;
    result.map_err(|error| ApiError::service_unavailable("database", error))?;
    Ok(HttpResponse::Ok().finish())
}
