use actix_multipart::Multipart;
use actix_web::{post, web::Json};
use jiff::SignedDuration;

use super::{Attachment, images::MAX_IMAGE_SIZE, store_uploaded_image};
use crate::{
    auth::Owner,
    db::rate_limit::RateLimit,
    error::{ApiResult, ErrorCode},
    http::{service_config::ServiceConfig, upload::FileUpload},
    state::AppState,
};

const UPLOAD_LIMIT: RateLimit = RateLimit {
    name: "image uploads",
    max_count: 300,
    window: SignedDuration::from_hours(1),
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(create_attachment);
}

/// Stores a JPEG, PNG, WebP or GIF of at most 5 MB. It is deleted unless it is used within 7 days.
#[utoipa::path(
    request_body(content = FileUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = Attachment)),
)]
#[post("/attachments")]
async fn create_attachment(
    state: AppState,
    owner: Owner,
    form: Multipart,
) -> ApiResult<Json<Attachment>> {
    let subject = owner.user_id.to_string();
    UPLOAD_LIMIT
        .record_hit(&mut *state.get_connection().await?, &subject, state.now())
        .await?;
    let upload = FileUpload::read_from(form, MAX_IMAGE_SIZE, ErrorCode::ImageTooLarge).await?;
    Ok(Json(
        store_uploaded_image(&state, owner.user_id, upload.file).await?,
    ))
}
