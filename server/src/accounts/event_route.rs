use actix_web::{
    HttpRequest, HttpResponse, get, http::header::SEC_WEBSOCKET_PROTOCOL, web::Payload,
};

use crate::{
    auth::authenticate_token,
    error::ApiResult,
    events::{SOCKET_PROTOCOL, start_socket},
    state::AppState,
};

/// Opens a WebSocket whose text frames are `Event` values.
///
/// Authenticate by offering two subprotocols: `bearer` and the session token.
#[utoipa::path(responses((status = SWITCHING_PROTOCOLS)))]
#[get("/events")]
pub async fn open_event_socket(
    state: AppState,
    request: HttpRequest,
    payload: Payload,
) -> ApiResult<HttpResponse> {
    let owner = authenticate_token(&state, find_protocol_token(&request)).await?;
    start_socket(
        &request,
        payload,
        state
            .events
            .subscribe_to_events(owner.user_id, owner.session_id),
    )
}

fn find_protocol_token(request: &HttpRequest) -> Option<&str> {
    let protocols = request
        .headers()
        .get(SEC_WEBSOCKET_PROTOCOL)?
        .to_str()
        .ok()?;
    protocols
        .split(',')
        .find(|protocol| protocol.trim() != SOCKET_PROTOCOL)
}
