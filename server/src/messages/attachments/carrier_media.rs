use super::{AttachmentId, images::reduce_image, queries::load_attachment_rows};
use crate::{
    error::ApiResult, providers::messaging::MediaPart, state::AppState, storage::FileType,
};

/// Returns the attachments of one outbound message. Its images share the carrier's size limit.
pub async fn build_carrier_media(
    state: &AppState,
    ids: &[AttachmentId],
) -> ApiResult<Vec<MediaPart>> {
    let rows = load_attachment_rows(state, ids).await?;
    let max_part_size = state.providers.messaging.get_max_media_size() / rows.len().max(1);
    let mut parts = Vec::new();
    for row in rows {
        let key = row.carrier_copy_key.as_ref().unwrap_or(&row.file_key);
        let mut content = state.storage.read_file(key).await?;
        let needs_reduction = row.thumbnail_key.is_some() && content.len() > max_part_size;
        if needs_reduction {
            let reduction = move || reduce_image(&content, max_part_size);
            content = state.media_pool.run_task(reduction).await??;
        }
        let content_type = if needs_reduction || row.carrier_copy_key.is_some() {
            FileType::Jpeg.get_content_type().to_owned()
        } else {
            row.content_type
        };
        parts.push(MediaPart {
            content_type,
            file_name: row.file_name,
            content,
        });
    }
    Ok(parts)
}
