use actix_web::{
    HttpResponse, get, post,
    web::{Data, Json, Path, Query},
};

use super::{
    engine::{CallCommand, CallEngine},
    history::{list_call_page, load_call, load_live_calls, set_calls_read},
    ice_servers::{IceConfiguration, build_ice_configuration},
    models::{Call, CallConnection, CallDigits, CallOffer, CallsReadRequest, NewCall},
    outbound::start_outbound_call,
};
use crate::{
    auth::Owner,
    db::ids::CallId,
    error::{ApiError, ApiResult},
    http::{
        pagination::{Page, PageQuery},
        service_config::ServiceConfig,
    },
    state::AppState,
    threads::InboxFilter,
};

const MAX_DIGIT_COUNT: usize = 32;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_calls)
        .service(list_live_calls)
        .service(get_ice_servers)
        .service(mark_calls_read)
        .service(get_call)
        .service(place_call)
        .service(answer_call)
        .service(reconnect_call)
        .service(decline_call)
        .service(hang_up_call)
        .service(send_call_digits);
}

/// Newest first, live calls included.
#[utoipa::path(params(InboxFilter, PageQuery), responses((status = OK, body = Page<Call>)))]
#[get("/calls")]
async fn list_calls(
    state: AppState,
    owner: Owner,
    filter: Query<InboxFilter>,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<Call>>> {
    let page = list_call_page(&state, owner.user_id, *filter, &page_query).await?;
    Ok(Json(page))
}

/// Lists the calls that have not ended.
#[utoipa::path(responses((status = OK, body = Page<Call>)))]
#[get("/calls/live")]
async fn list_live_calls(state: AppState, owner: Owner) -> ApiResult<Json<Page<Call>>> {
    let calls = load_live_calls(&state, owner.user_id).await?;
    Ok(Json(Page::from_all(calls)))
}

#[utoipa::path(responses((status = OK, body = IceConfiguration)))]
#[get("/calls/ice-servers")]
async fn get_ice_servers(state: AppState, owner: Owner) -> Json<IceConfiguration> {
    let config = &state.config.calls;
    Json(build_ice_configuration(config, owner.user_id, state.now()))
}

/// Marks missed calls as seen.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/calls/read")]
async fn mark_calls_read(
    state: AppState,
    owner: Owner,
    request: Json<CallsReadRequest>,
) -> ApiResult<HttpResponse> {
    set_calls_read(&state, owner.user_id, request.thread_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(params(("id" = CallId, Path)), responses((status = OK, body = Call)))]
#[get("/calls/{id}")]
async fn get_call(state: AppState, owner: Owner, id: Path<CallId>) -> ApiResult<Json<Call>> {
    Ok(Json(load_call(&state, owner.user_id, *id).await?))
}

/// Starts an outbound call. The number is dialed once the phone's audio has connected.
#[utoipa::path(responses((status = OK, body = CallConnection)))]
#[post("/calls")]
async fn place_call(
    engine: Data<CallEngine>,
    owner: Owner,
    request: Json<NewCall>,
) -> ApiResult<Json<CallConnection>> {
    let call_id = request.id;
    let answer = start_outbound_call(&engine, owner, request.0).await?;
    let call = load_call(&engine.state, owner.user_id, call_id).await?;
    Ok(Json(CallConnection { call, answer }))
}

/// The first phone to answer gets the call. Any other gets `call_not_ringing`.
#[utoipa::path(params(("id" = CallId, Path)), responses((status = OK, body = CallConnection)))]
#[post("/calls/{id}/answer")]
async fn answer_call(
    engine: Data<CallEngine>,
    owner: Owner,
    id: Path<CallId>,
    request: Json<CallOffer>,
) -> ApiResult<Json<CallConnection>> {
    let command = CallCommand::Answer(request.0.offer);
    let answer = engine.run_command(owner, *id, command).await?;
    let call = load_call(&engine.state, owner.user_id, *id).await?;
    Ok(Json(CallConnection { call, answer }))
}

/// Restarts ICE on the connection that this phone already has.
#[utoipa::path(params(("id" = CallId, Path)), responses((status = OK, body = CallConnection)))]
#[post("/calls/{id}/reconnect")]
async fn reconnect_call(
    engine: Data<CallEngine>,
    owner: Owner,
    id: Path<CallId>,
    request: Json<CallOffer>,
) -> ApiResult<Json<CallConnection>> {
    let command = CallCommand::Reconnect(request.0.offer);
    let answer = engine.run_command(owner, *id, command).await?;
    let call = load_call(&engine.state, owner.user_id, *id).await?;
    Ok(Json(CallConnection { call, answer }))
}

/// Sends a ringing call to voicemail. Does nothing to a call in any other state.
#[utoipa::path(params(("id" = CallId, Path)), responses((status = NO_CONTENT)))]
#[post("/calls/{id}/decline")]
async fn decline_call(
    engine: Data<CallEngine>,
    owner: Owner,
    id: Path<CallId>,
) -> ApiResult<HttpResponse> {
    engine.run_command(owner, *id, CallCommand::Decline).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Does nothing to a call that has ended or that another phone holds.
#[utoipa::path(params(("id" = CallId, Path)), responses((status = NO_CONTENT)))]
#[post("/calls/{id}/hang-up")]
async fn hang_up_call(
    engine: Data<CallEngine>,
    owner: Owner,
    id: Path<CallId>,
) -> ApiResult<HttpResponse> {
    engine.run_command(owner, *id, CallCommand::HangUp).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(params(("id" = CallId, Path)), responses((status = NO_CONTENT)))]
#[post("/calls/{id}/digits")]
async fn send_call_digits(
    engine: Data<CallEngine>,
    owner: Owner,
    id: Path<CallId>,
    request: Json<CallDigits>,
) -> ApiResult<HttpResponse> {
    let command = CallCommand::SendDigits(parse_digits(&request.digits)?);
    engine.run_command(owner, *id, command).await?;
    Ok(HttpResponse::NoContent().finish())
}

fn parse_digits(input: &str) -> ApiResult<String> {
    let is_keypad_character = |byte| matches!(byte, b'0'..=b'9' | b'*' | b'#');
    if (1..=MAX_DIGIT_COUNT).contains(&input.len()) && input.bytes().all(is_keypad_character) {
        return Ok(input.to_owned());
    }
    Err(ApiError::invalid_request(format!(
        "digits must be 1 to {MAX_DIGIT_COUNT} of the characters 0 to 9, * and #"
    )))
}
