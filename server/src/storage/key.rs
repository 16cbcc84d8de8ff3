use diesel_derive_newtype::DieselNewType;
use object_store::path::Path;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::db::ids::UserId;

/// Fixes the content type under which a file is served, so that an upload never renders as a page.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, utoipa::ToSchema)]
pub enum FileType {
    #[serde(rename = "jpg")]
    Jpeg,
    #[serde(rename = "gif")]
    Gif,
    #[serde(rename = "wav")]
    Wav,
    #[serde(rename = "bin")]
    Binary,
}

impl FileType {
    fn get_extension(self) -> &'static str {
        match self {
            Self::Jpeg => "jpg",
            Self::Gif => "gif",
            Self::Wav => "wav",
            Self::Binary => "bin",
        }
    }

    pub fn get_content_type(self) -> &'static str {
        match self {
            Self::Jpeg => "image/jpeg",
            Self::Gif => "image/gif",
            Self::Wav => "audio/wav",
            Self::Binary => "application/octet-stream",
        }
    }
}

/// `{user_id}/{file_id}.{extension}`. A file's content never changes.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, DieselNewType)]
pub struct StorageKey(String);

impl StorageKey {
    pub fn new(user_id: UserId, file_id: Uuid, file_type: FileType) -> Self {
        Self(format!("{user_id}/{file_id}.{}", file_type.get_extension()))
    }

    pub fn generate_key(user_id: UserId, file_type: FileType) -> Self {
        Self::new(user_id, Uuid::new_v4(), file_type)
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub(super) fn to_path(&self) -> Path {
        Path::from(self.as_str())
    }
}
