use actix_web::mime::Mime;
use bytes::Bytes;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use futures_util::future::try_join_all;
use image::ImageFormat;

use super::{
    Attachment, AttachmentId,
    cleanup::UNUSED_ATTACHMENT_RETENTION,
    images::{ImageVariants, build_image_variants},
    models::AttachmentRow,
};
use crate::{
    db::{ids::UserId, schema::attachments},
    error::ApiResult,
    providers::messaging::MediaPart,
    state::AppState,
    storage::{FileType, StorageKey},
    text::normalize_identifier,
};

const MAX_FILE_NAME_LENGTH: usize = 100;

/// An attachment and the content of each storage key in its row.
struct NewAttachment {
    row: AttachmentRow,
    files: Vec<(StorageKey, Bytes)>,
}

/// Stores the owner's picture upright and without its metadata, which can hold a location.
pub async fn store_uploaded_image(
    state: &AppState,
    user_id: UserId,
    content: Bytes,
) -> ApiResult<Attachment> {
    let variants = convert_image(state, content).await?;
    store_attachment(
        state,
        user_id,
        build_image_attachment(user_id, variants, FileType::Jpeg),
    )
    .await
}

/// Stores a customer's attachment. One that cannot be decoded as an image is kept as a file.
pub async fn store_inbound_media(
    state: &AppState,
    user_id: UserId,
    part: MediaPart,
) -> ApiResult<Attachment> {
    let is_gif = image::guess_format(&part.content).is_ok_and(|format| format == ImageFormat::Gif);
    let attachment = match convert_image(state, part.content.clone()).await {
        // Re-encoding would drop the animation.
        Ok(mut variants) if is_gif => {
            variants.full_size.content = part.content;
            build_image_attachment(user_id, variants, FileType::Gif)
        }
        Ok(variants) => build_image_attachment(user_id, variants, FileType::Jpeg),
        Err(_) => build_file_attachment(user_id, part),
    };
    store_attachment(state, user_id, attachment).await
}

async fn convert_image(state: &AppState, content: Bytes) -> ApiResult<ImageVariants> {
    let max_carrier_size = state.providers.messaging.get_max_media_size();
    let conversion = move || build_image_variants(&content, max_carrier_size);
    state.media_pool.run_task(conversion).await?
}

fn build_image_attachment(
    user_id: UserId,
    variants: ImageVariants,
    file_type: FileType,
) -> NewAttachment {
    let ImageVariants {
        full_size,
        thumbnail,
        carrier_copy,
    } = variants;
    let mut files = Vec::new();
    let mut add_file = |content: Bytes, file_type: FileType| {
        let key = StorageKey::generate_key(user_id, file_type);
        files.push((key.clone(), content));
        key
    };
    let row = AttachmentRow {
        id: AttachmentId::generate_id(),
        width: Some(full_size.width.cast_signed()),
        height: Some(full_size.height.cast_signed()),
        content_type: file_type.get_content_type().to_owned(),
        file_name: None,
        byte_size: full_size.content.len() as i32,
        file_key: add_file(full_size.content, file_type),
        thumbnail_key: Some(add_file(thumbnail.content, FileType::Jpeg)),
        carrier_copy_key: carrier_copy.map(|copy| add_file(copy.content, FileType::Jpeg)),
    };
    NewAttachment { row, files }
}

fn build_file_attachment(user_id: UserId, part: MediaPart) -> NewAttachment {
    let file_key = StorageKey::generate_key(user_id, FileType::Binary);
    let content_type = match part.content_type.trim().parse::<Mime>() {
        Ok(mime) => mime.essence_str().to_owned(),
        Err(_) => FileType::Binary.get_content_type().to_owned(),
    };
    let row = AttachmentRow {
        id: AttachmentId::generate_id(),
        file_key: file_key.clone(),
        thumbnail_key: None,
        carrier_copy_key: None,
        width: None,
        height: None,
        content_type,
        file_name: part.file_name.as_deref().and_then(sanitize_file_name),
        byte_size: part.content.len() as i32,
    };
    NewAttachment {
        row,
        files: vec![(file_key, part.content)],
    }
}

/// The phone saves the file under this name, so it holds no path. Truncation keeps the extension.
fn sanitize_file_name(input: &str) -> Option<String> {
    let path = normalize_identifier(input);
    let name = path.rsplit(['/', '\\']).next()?.trim_start_matches('.');
    let excess_length = name.chars().count().saturating_sub(MAX_FILE_NAME_LENGTH);
    (!name.is_empty()).then(|| name.chars().skip(excess_length).collect())
}

/// The row comes first, so that the cleanup also finds the files of an interrupted call.
async fn store_attachment(
    state: &AppState,
    user_id: UserId,
    attachment: NewAttachment,
) -> ApiResult<Attachment> {
    diesel::insert_into(attachments::table)
        .values((
            &attachment.row,
            attachments::user_id.eq(user_id),
            attachments::expires_at.eq(state.now() + UNUSED_ATTACHMENT_RETENTION),
        ))
        .execute(&mut state.get_connection().await?)
        .await?;
    let writes: Vec<_> = attachment
        .files
        .iter()
        .map(|(key, content)| state.storage.write_file(key, content.clone()))
        .collect();
    try_join_all(writes).await?;
    Ok(attachment.row.into_attachment(state))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn file_name_loses_its_path() {
        assert_eq!(
            sanitize_file_name("../..\\quotes/plan.pdf").as_deref(),
            Some("plan.pdf")
        );
    }

    #[test]
    fn long_file_name_keeps_its_extension() {
        let name = sanitize_file_name(&format!("{}.pdf", "a".repeat(500))).unwrap();

        assert_eq!(name, format!("{}.pdf", "a".repeat(96)));
    }

    #[test]
    fn file_name_of_dots_is_absent() {
        assert_eq!(sanitize_file_name(".."), None);
    }
}
