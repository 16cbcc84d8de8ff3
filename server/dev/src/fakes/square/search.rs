use actix_web::{
    HttpRequest, HttpResponse,
    http::StatusCode,
    post,
    web::{Data, Json},
};
use serde::Deserialize;
use serde_json::{Value, json};
use shopbell::state::AppState;

use super::{
    SearchFault, build_bad_request_response, build_error_response, build_outage_response,
    build_unauthorized_response, has_authorization,
};
use crate::fakes::Fakes;

const MAX_LIMIT: usize = 100;

#[derive(Deserialize)]
struct SearchRequest {
    limit: Option<usize>,
    /// The index of the page's first customer.
    cursor: Option<String>,
}

#[post("/v2/customers/search")]
pub async fn search_customers(
    state: AppState,
    fakes: Data<Fakes>,
    request: HttpRequest,
    search: Json<SearchRequest>,
) -> HttpResponse {
    if let Some(response) = apply_fault(&fakes).await {
        return response;
    }
    let square = fakes.square.lock();
    let mut grants = square.grants.iter();
    match grants
        .find(|grant| has_authorization(&request, &format!("Bearer {}", grant.access_token)))
    {
        None => build_unauthorized_response("ACCESS_TOKEN_REVOKED"),
        Some(grant) if grant.expires_at <= state.now() => {
            build_unauthorized_response("ACCESS_TOKEN_EXPIRED")
        }
        Some(_) => build_page_response(&square.customers, &search),
    }
}

async fn apply_fault(fakes: &Fakes) -> Option<HttpResponse> {
    if fakes.faults.read().square_fails {
        return Some(build_outage_response());
    }
    let fault = fakes.square.lock().search_faults.pop_front()?;
    match fault {
        SearchFault::RateLimit => Some(build_error_response(
            StatusCode::TOO_MANY_REQUESTS,
            "RATE_LIMIT_ERROR",
            "RATE_LIMITED",
        )),
        SearchFault::NoResponse => std::future::pending().await,
    }
}

/// Square omits `customers` when there is none, and `cursor` on the last page.
fn build_page_response(customers: &[Value], search: &SearchRequest) -> HttpResponse {
    let limit = search.limit.unwrap_or(MAX_LIMIT);
    if limit > MAX_LIMIT {
        return build_bad_request_response("VALUE_TOO_HIGH");
    }
    let start = match search.cursor.as_deref().map_or(Ok(0), str::parse::<usize>) {
        Ok(start) if start <= customers.len() => start,
        _ => return build_bad_request_response("INVALID_CURSOR"),
    };
    let end = customers.len().min(start + limit);
    let mut body = json!({});
    if start < end {
        body["customers"] = json!(customers[start..end]);
    }
    if end < customers.len() {
        body["cursor"] = json!(end.to_string());
    }
    HttpResponse::Ok().json(body)
}
