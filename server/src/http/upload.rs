use actix_multipart::{Multipart, MultipartError};
use bytes::Bytes;
use futures_util::TryStreamExt;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};

/// A multipart form whose only field is `file`.
#[derive(ToSchema)]
pub struct FileUpload {
    #[schema(value_type = String, format = Binary)]
    pub file: Bytes,
}

impl FileUpload {
    /// Buffers at most `max_size` bytes, and fails with `size_error_code` for a larger file.
    pub async fn read_from(
        mut form: Multipart,
        max_size: usize,
        size_error_code: ErrorCode,
    ) -> ApiResult<Self> {
        let convert_error = |error: MultipartError| ApiError::invalid_request(error.to_string());
        let mut field = form
            .try_next()
            .await
            .map_err(convert_error)?
            .filter(|field| field.name() == Some("file"))
            .ok_or_else(|| ApiError::invalid_request("the form's first field is not named file"))?;
        let file = field
            .bytes(max_size)
            .await
            .map_err(|_| {
                ApiError::new(
                    size_error_code,
                    format!("file has more than {max_size} bytes"),
                )
            })?
            .map_err(convert_error)?;
        Ok(Self { file })
    }
}
