use actix_web::{
    HttpMessage, HttpRequest, HttpResponse, get,
    web::{Path, Query},
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{
    auth::Owner,
    db::ids::UserId,
    error::{ApiError, ApiResult},
    http::file_response::build_file_response,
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
