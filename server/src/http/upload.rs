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
    /// Fails with `size_error_code` as soon as the file exceeds `max_size` bytes.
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
        // `Field::bytes` would read an oversized file to its end before it fails.
        let mut file = Vec::new();
        while let Some(chunk) = field.try_next().await.map_err(convert_error)? {
            if file.len() + chunk.len() > max_size {
                let message = format!("file has more than {max_size} bytes");
                return Err(ApiError::new(size_error_code, message));
            }
            file.extend_from_slice(&chunk);
        }
        Ok(Self { file: file.into() })
    }
}
