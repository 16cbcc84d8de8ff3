//! Gives the failures of Actix's extractors the API's `{code, message}` form.

use actix_web::{
    HttpRequest, ResponseError,
    http::StatusCode,
    web::{JsonConfig, PathConfig, QueryConfig, ServiceConfig},
};

use crate::error::{ApiError, ErrorCode};

const DEFAULT_MAX_JSON_SIZE: usize = 256 * 1024;

pub fn configure_extractors(config: &mut ServiceConfig) {
    config
        .app_data(build_json_config(DEFAULT_MAX_JSON_SIZE))
        .app_data(QueryConfig::default().error_handler(convert_extractor_error))
        .app_data(
            PathConfig::default()
                .error_handler(|_error, _request| ApiError::not_found("record").into()),
        );
}

/// A route with larger bodies registers its own in a scope.
pub fn build_json_config(max_size: usize) -> JsonConfig {
    JsonConfig::default()
        .limit(max_size)
        .error_handler(convert_extractor_error)
}

pub fn convert_extractor_error(
    error: impl ResponseError,
    _request: &HttpRequest,
) -> actix_web::Error {
    let code = match error.status_code() {
        StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
        _ => ErrorCode::InvalidRequest,
    };
    ApiError::new(code, error.to_string()).into()
}
