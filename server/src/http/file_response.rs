use actix_web::{
    HttpResponse,
    http::{
        StatusCode,
        header::{self, ContentRange, ContentRangeSpec, Range},
    },
};
use bytes::Bytes;

use crate::storage::FileType;

/// Supports byte ranges, without which iOS plays no audio.
pub fn build_file_response(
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
