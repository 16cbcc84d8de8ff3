//! The customer's side of calls.

use std::sync::Arc;

use actix_web::{
    HttpResponse, delete, get, post,
    web::{Data, Json, Path, Query, ServiceConfig},
};
use serde::Deserialize;
use serde_json::{Value, json};
use shopbell::{
    calls::CallEngine,
    error::{ApiError, ApiResult},
    http::pagination::Page,
    messages::Direction,
    phone::E164,
    providers::{
        carrier_events::CarrierEventHandler,
        voice::{InboundCall, LegEndReason, LegStatus},
    },
};
use uuid::Uuid;

use crate::fakes::{
    Fakes,
    speech_clips::{CALLER_CLIPS, SpeechClip},
    voice::{CustomerAction, FakeCall, FakeCallStatus},
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_speech_clips)
        .service(list_calls)
        .service(start_call)
        .service(get_call)
        .service(hang_up_call)
        .service(attach_browser)
        .service(speak_clip)
        .service(respond_to_call);
}

fn find_call(fakes: &Fakes, id: Uuid) -> ApiResult<Arc<FakeCall>> {
    let call = fakes.voice.find_call(id);
    call.ok_or_else(|| ApiError::not_found("simulated call"))
}

#[get("/dev/speech-clips")]
async fn list_speech_clips() -> Json<Page<SpeechClip>> {
    Json(Page::from_all(CALLER_CLIPS.into()))
}

#[derive(Deserialize)]
struct CallQuery {
    line: Option<E164>,
}

/// Newest first.
#[get("/dev/calls")]
async fn list_calls(fakes: Data<Fakes>, query: Query<CallQuery>) -> Json<Page<FakeCallStatus>> {
    let calls = fakes.voice.list_calls();
    let statuses = calls
        .iter()
        .map(|call| call.get_status())
        .filter(|status| query.line.as_ref().is_none_or(|line| *line == status.line));
    Json(Page::from_all(statuses.collect()))
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CallRequest {
    from: String,
    to: E164,
    #[serde(default)]
    spam_score: f64,
    transcript: Option<String>,
}

/// Responds once the call is routed and stored.
#[post("/dev/calls")]
async fn start_call(
    fakes: Data<Fakes>,
    handler: Data<dyn CarrierEventHandler>,
    Json(request): Json<CallRequest>,
) -> ApiResult<Json<FakeCallStatus>> {
    let (from, to) = (request.from, request.to);
    let (call, leg) = fakes
        .voice
        .open_call(Direction::In, &to, &from, request.transcript);
    let inbound_call = InboundCall {
        from,
        to,
        spam_score: request.spam_score.clamp(0.0, 1.0),
        leg,
    };
    let result = handler.handle_call(inbound_call).await;
    result.map_err(|error| ApiError::service_unavailable("line", error))?;
    Ok(Json(call.get_status()))
}

#[get("/dev/calls/{id}")]
async fn get_call(fakes: Data<Fakes>, id: Path<Uuid>) -> ApiResult<Json<FakeCallStatus>> {
    Ok(Json(find_call(&fakes, *id)?.get_status()))
}

#[delete("/dev/calls/{id}")]
async fn hang_up_call(fakes: Data<Fakes>, id: Path<Uuid>) -> ApiResult<HttpResponse> {
    let status = LegStatus::Ended(LegEndReason::HungUp);
    find_call(&fakes, *id)?.perform_action(CustomerAction::ReportStatus(status));
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize)]
struct OfferRequest {
    offer: String,
}

#[post("/dev/calls/{id}/audio")]
async fn attach_browser(
    fakes: Data<Fakes>,
    engine: Data<CallEngine>,
    id: Path<Uuid>,
    Json(request): Json<OfferRequest>,
) -> ApiResult<Json<Value>> {
    let call = find_call(&fakes, *id)?;
    let negotiation = engine.endpoint.open_leg(request.offer).await;
    let (leg, answer) = negotiation.ok_or_else(|| ApiError::invalid_request("offer is invalid"))?;
    call.perform_action(CustomerAction::AttachBrowser(leg));
    Ok(Json(json!({ "answer": answer })))
}

#[derive(Deserialize)]
struct SpeechRequest {
    transcript: String,
}

#[post("/dev/calls/{id}/speech")]
async fn speak_clip(
    fakes: Data<Fakes>,
    id: Path<Uuid>,
    Json(request): Json<SpeechRequest>,
) -> ApiResult<HttpResponse> {
    find_call(&fakes, *id)?.perform_action(CustomerAction::Speak(request.transcript));
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize)]
#[serde(rename_all = "snake_case")]
enum CustomerResponse {
    Answer,
    Busy,
    Reject,
}

/// For a call that the owner placed.
#[post("/dev/calls/{id}/{response}")]
async fn respond_to_call(
    fakes: Data<Fakes>,
    path: Path<(Uuid, CustomerResponse)>,
) -> ApiResult<HttpResponse> {
    let (id, response) = path.into_inner();
    let status = match response {
        CustomerResponse::Answer => LegStatus::Connected,
        CustomerResponse::Busy => LegStatus::Ended(LegEndReason::Busy),
        CustomerResponse::Reject => LegStatus::Ended(LegEndReason::NoAnswer),
    };
    find_call(&fakes, id)?.perform_action(CustomerAction::ReportStatus(status));
    Ok(HttpResponse::NoContent().finish())
}
