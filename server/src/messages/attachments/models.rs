use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{db::schema::attachments, define_id, state::AppState, storage::StorageKey};

define_id!(AttachmentId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AttachmentKind {
    /// Has `thumbnailUrl`, `width` and `height`.
    Image,
    /// Anything inbound that the server cannot decode as an image.
    File,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attachment {
    pub id: AttachmentId,
    pub kind: AttachmentKind,
    pub url: String,
    pub thumbnail_url: Option<String>,
    pub width: Option<i32>,
    pub height: Option<i32>,
    /// Of a file, the type that its sender declared. It is always served as a download.
    pub content_type: String,
    pub file_name: Option<String>,
    pub byte_size: i32,
}

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = attachments)]
pub struct AttachmentRow {
    pub id: AttachmentId,
    pub file_key: StorageKey,
    pub thumbnail_key: Option<StorageKey>,
    pub carrier_copy_key: Option<StorageKey>,
    pub width: Option<i32>,
    pub height: Option<i32>,
    pub content_type: String,
    pub file_name: Option<String>,
    pub byte_size: i32,
}

impl AttachmentRow {
    pub fn into_attachment(self, state: &AppState) -> Attachment {
        Attachment {
            id: self.id,
            kind: match self.thumbnail_key {
                Some(_) => AttachmentKind::Image,
                None => AttachmentKind::File,
            },
            url: state.sign_media_url(&self.file_key),
            thumbnail_url: self.thumbnail_key.map(|key| state.sign_media_url(&key)),
            width: self.width,
            height: self.height,
            content_type: self.content_type,
            file_name: self.file_name,
            byte_size: self.byte_size,
        }
    }
}
