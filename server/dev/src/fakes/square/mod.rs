//! A stand-in for Square's OAuth and Customers APIs. The real client calls it under `/dev/square`.

mod customers;
mod oauth;
mod search;

use std::collections::{HashMap, VecDeque};

use actix_web::{
    HttpRequest, HttpResponse,
    http::{StatusCode, header::AUTHORIZATION},
    web::{ServiceConfig, scope},
};
use jiff::Timestamp;
use serde_json::{Value, json};

pub const BASE_PATH: &str = "/dev/square";
pub const APPLICATION_ID: &str = "development-application-id";
pub const APPLICATION_SECRET: &str = "development-application-secret";

/// Each approval is a new merchant, and every merchant has the same customers.
pub struct FakeSquare {
    pub customers: Vec<Value>,
    /// Removing one is what a merchant does in Square's dashboard.
    pub grants: Vec<Grant>,
    /// Each search request takes one, and fails with it.
    pub search_faults: VecDeque<SearchFault>,
    code_expiry_times: HashMap<String, Timestamp>,
}

#[derive(Clone)]
pub struct Grant {
    pub merchant_id: String,
    pub access_token: String,
    pub refresh_token: String,
    pub expires_at: Timestamp,
}

#[derive(Clone, Copy)]
pub enum SearchFault {
    RateLimit,
    NoResponse,
}

impl Default for FakeSquare {
    fn default() -> Self {
        Self {
            customers: customers::build_customers(),
            grants: Vec::new(),
            search_faults: VecDeque::new(),
            code_expiry_times: HashMap::new(),
        }
    }
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(
        scope(BASE_PATH)
            .service(oauth::get_consent_page)
            .service(oauth::submit_consent)
            .service(oauth::obtain_token)
            .service(oauth::revoke_token)
            .service(search::search_customers),
    );
}

fn build_error_response(status: StatusCode, category: &str, code: &str) -> HttpResponse {
    HttpResponse::build(status).json(json!({ "errors": [{ "category": category, "code": code }] }))
}

fn build_unauthorized_response(code: &str) -> HttpResponse {
    build_error_response(StatusCode::UNAUTHORIZED, "AUTHENTICATION_ERROR", code)
}

fn build_bad_request_response(code: &str) -> HttpResponse {
    build_error_response(StatusCode::BAD_REQUEST, "INVALID_REQUEST_ERROR", code)
}

fn build_outage_response() -> HttpResponse {
    build_error_response(
        StatusCode::SERVICE_UNAVAILABLE,
        "API_ERROR",
        "SERVICE_UNAVAILABLE",
    )
}

fn has_authorization(request: &HttpRequest, expected_value: &str) -> bool {
    request
        .headers()
        .get(AUTHORIZATION)
        .is_some_and(|value| value == expected_value)
}
