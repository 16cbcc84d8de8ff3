use actix_multipart::Multipart;
use actix_web::{HttpMessage, HttpRequest, HttpResponse, delete, get, post, put, web::Json};
use jiff::SignedDuration;

use super::{
    audio::{create_preview, decode_greeting, synthesize_greeting},
    models::{Greeting, GreetingPreview, GreetingText},
    queries::{load_greeting, restore_default_greeting, store_greeting},
};
use crate::{
    audio::prompts::DEFAULT_GREETING,
    auth::Owner,
    db::rate_limit::RateLimit,
    error::{ApiResult, ErrorCode},
    http::{file_response::build_file_response, service_config::ServiceConfig, upload::FileUpload},
    state::AppState,
    storage::FileType,
};

/// Holds a minute of uncompressed mono audio at 48 kHz.
const MAX_UPLOAD_SIZE: usize = 6 * 1024 * 1024;
const UPLOAD_LIMIT: RateLimit = RateLimit {
    name: "greeting uploads",
    max_count: 20,
    window: SignedDuration::from_mins(10),
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_greeting)
        .service(delete_greeting)
        .service(get_default_greeting_audio)
        .service(save_recorded_greeting)
        .service(save_typed_greeting)
        .service(preview_typed_greeting);
}

#[utoipa::path(responses((status = OK, body = Greeting)))]
#[get("/greeting")]
async fn get_greeting(state: AppState, owner: Owner) -> ApiResult<Json<Greeting>> {
    Ok(Json(load_greeting(&state, owner.user_id).await?))
}

/// Returns to the default greeting.
#[utoipa::path(responses((status = OK, body = Greeting)))]
#[delete("/greeting")]
async fn delete_greeting(state: AppState, owner: Owner) -> ApiResult<Json<Greeting>> {
    restore_default_greeting(&state, owner.user_id).await?;
    Ok(Json(load_greeting(&state, owner.user_id).await?))
}

#[utoipa::path(security(()), responses((status = OK), (status = PARTIAL_CONTENT)))]
#[get("/greeting/default.wav")]
async fn get_default_greeting_audio(request: HttpRequest) -> ApiResult<HttpResponse> {
    let file = DEFAULT_GREETING.encode_wav()?;
    Ok(build_file_response(
        file,
        FileType::Wav,
        request.get_header(),
    ))
}

/// Takes up to a minute of WAV, or AAC in MPEG-4, within 6 MiB.
#[utoipa::path(
    request_body(content = FileUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = Greeting)),
)]
#[put("/greeting/recording")]
async fn save_recorded_greeting(
    state: AppState,
    owner: Owner,
    form: Multipart,
) -> ApiResult<Json<Greeting>> {
    let subject = owner.user_id.to_string();
    UPLOAD_LIMIT
        .record_hit(&mut *state.get_connection().await?, &subject, state.now())
        .await?;
    let upload = FileUpload::read_from(form, MAX_UPLOAD_SIZE, ErrorCode::PayloadTooLarge).await?;
    let clip = decode_greeting(&state, upload.file).await?;
    store_greeting(&state, owner.user_id, &clip, None).await?;
    Ok(Json(load_greeting(&state, owner.user_id).await?))
}

#[utoipa::path(responses((status = OK, body = Greeting)))]
#[put("/greeting/text")]
async fn save_typed_greeting(
    state: AppState,
    owner: Owner,
    request: Json<GreetingText>,
) -> ApiResult<Json<Greeting>> {
    let text = request.parse_text()?;
    let clip = synthesize_greeting(&state, owner.user_id, &text).await?;
    store_greeting(&state, owner.user_id, &clip, Some(text)).await?;
    Ok(Json(load_greeting(&state, owner.user_id).await?))
}

/// Synthesizes `text` without changing the greeting.
#[utoipa::path(responses((status = OK, body = GreetingPreview)))]
#[post("/greeting/preview")]
async fn preview_typed_greeting(
    state: AppState,
    owner: Owner,
    request: Json<GreetingText>,
) -> ApiResult<Json<GreetingPreview>> {
    let preview = create_preview(&state, owner.user_id, &request.parse_text()?).await?;
    Ok(Json(preview))
}
