//! Pictures and recordings, in a local directory or an S3-compatible bucket.

mod key;
mod signed_url;

use anyhow::Context;
use bytes::Bytes;
use futures_util::{StreamExt, TryStreamExt};
use object_store::{
    ObjectStore, ObjectStoreExt, aws::AmazonS3Builder, local::LocalFileSystem, path::Path,
    prefix::PrefixStore,
};

pub use self::{
    key::{FileType, StorageKey},
    signed_url::{UrlSignature, sign_media_url},
};
use crate::{
    db::ids::UserId,
    error::{ApiError, ApiResult},
};

pub struct Storage(Box<dyn ObjectStore>);

impl Storage {
    /// `location` is `s3://bucket/prefix`, configured by the `AWS_*` variables, or a directory path.
    pub fn open(location: &str) -> anyhow::Result<Self> {
        let store = if location.starts_with("s3://") {
            open_bucket(location)
        } else {
            open_directory(location)
        };
        store
            .map(Self)
            .with_context(|| format!("cannot open STORAGE_URL {location}"))
    }

    /// Returns once the file is durable.
    pub async fn write_file(&self, key: &StorageKey, content: Bytes) -> ApiResult<()> {
        self.0.put(&key.to_path(), content.into()).await?;
        Ok(())
    }

    pub async fn read_file(&self, key: &StorageKey) -> ApiResult<Bytes> {
        Ok(self.0.get(&key.to_path()).await?.bytes().await?)
    }

    /// Succeeds when the file does not exist.
    pub async fn delete_file(&self, key: &StorageKey) -> ApiResult<()> {
        match self.0.delete(&key.to_path()).await {
            Ok(()) | Err(object_store::Error::NotFound { .. }) => Ok(()),
            Err(error) => Err(error.into()),
        }
    }

    pub async fn delete_owner_files(&self, user_id: UserId) -> ApiResult<()> {
        let files = self.0.list(Some(&Path::from(user_id.to_string())));
        let paths = files.map_ok(|file| file.location).boxed();
        self.0
            .delete_stream(paths)
            .try_for_each(async |_path| Ok(()))
            .await?;
        Ok(())
    }
}

fn open_bucket(location: &str) -> anyhow::Result<Box<dyn ObjectStore>> {
    let bucket = AmazonS3Builder::from_env().with_url(location).build()?;
    let prefix = Path::from_url_path(url::Url::parse(location)?.path())?;
    Ok(Box::new(PrefixStore::new(bucket, prefix)))
}

fn open_directory(location: &str) -> anyhow::Result<Box<dyn ObjectStore>> {
    std::fs::create_dir_all(location)?;
    Ok(Box::new(
        LocalFileSystem::new_with_prefix(location)?
            .with_fsync(true)
            .with_automatic_cleanup(true),
    ))
}

impl From<object_store::Error> for ApiError {
    fn from(error: object_store::Error) -> Self {
        match error {
            object_store::Error::NotFound { .. } => Self::not_found("file"),
            _ => Self::service_unavailable("storage", error),
        }
    }
}
