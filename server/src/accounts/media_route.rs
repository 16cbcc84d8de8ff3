use actix_web::{
    HttpMessage, HttpRequest, HttpResponse, get,
    http::{
        StatusCode,
        header::{self, ContentRange, ContentRangeSpec, Range},
    },
    web::{Path, Query},
};
use bytes::Bytes;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{
    auth::Owner,
    db::ids::UserId,
    error::{ApiError, ApiResult},
    state::AppState,
    storage::{FileType, StorageKey, UrlSignature},
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct MediaPath {
    user_id: UserId,
    file_id: Uuid,
    #[param(inline)]
    extension: FileType,
}

/// Serves a stored file to its owner, or to anyone with an unexpired signed URL.
#[utoipa::path(params(MediaPath, UrlSignature), responses((status = OK), (status = PARTIAL_CONTENT)))]
#[get("/media/{userId}/{fileId}.{extension}")]
pub async fn get_media_file(
    state: AppState,
    owner: Result<Owner, ApiError>,
    path: Path<MediaPath>,
    signature: Query<UrlSignature>,
    request: HttpRequest,
) -> ApiResult<HttpResponse> {
    let key = StorageKey::new(path.user_id, path.file_id, path.extension);
    let is_signed = signature.is_valid(&state.keys.media_urls, &key, state.now());
    if !is_signed && owner?.user_id != path.user_id {
        return Err(ApiError::not_found("file"));
    }
    let content = state.storage.read_file(&key).await?;
    Ok(build_file_response(
        content,
        path.extension,
        request.get_header(),
    ))
}

fn build_file_response(
    content: Bytes,
    file_type: FileType,
    range_header: Option<Range>,
) -> HttpResponse {
    let mut response = HttpResponse::Ok();
    response
        .content_type(file_type.get_content_type())
        .insert_header((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .insert_header((header::CACHE_CONTROL, "private, max-age=3600, immutable"))
        .insert_header((header::ACCEPT_RANGES, "bytes"))
        // Compression would invalidate byte ranges.
        .insert_header(header::ContentEncoding::Identity);
    let Some(Range::Bytes(byte_ranges)) = range_header else {
        return response.body(content);
    };
    let size = content.len() as u64;
    let range = byte_ranges
        .first()
        .and_then(|byte_range| byte_range.to_satisfiable_range(size));
    response.insert_header(ContentRange(ContentRangeSpec::Bytes {
        range,
        instance_length: Some(size),
    }));
    match range {
        Some((start, end)) => response
            .status(StatusCode::PARTIAL_CONTENT)
            .body(content.slice(start as usize..=end as usize)),
        None => response.status(StatusCode::RANGE_NOT_SATISFIABLE).finish(),
    }
}
