use jiff::SignedDuration;
use reqwest::Method;
use shopbell::storage::{FileType, StorageKey};

use crate::support::{ApiResponse, TestApp, TestOwner};

async fn store_file(app: &TestApp) -> (TestOwner, StorageKey) {
    let owner = app.create_owner().await;
    let key = StorageKey::generate_key(owner.user_id, FileType::Wav);
    app.state
        .storage
        .write_file(&key, "0123456789".into())
        .await
        .unwrap();
    (owner, key)
}

fn build_unsigned_url(key: &StorageKey) -> String {
    format!("/media/{}", key.as_str())
}

#[tokio::test]
async fn signed_url_serves_the_file_without_a_token() {
    let app = TestApp::spawn().await;
    let (_owner, key) = store_file(&app).await;

    let response = app.get(&app.state.sign_media_url(&key)).await;

    assert_eq!(response.bytes, "0123456789");
    assert_eq!(response.headers["content-type"], "audio/wav");
}

#[tokio::test]
async fn signed_url_expires_within_two_hours() {
    let app = TestApp::spawn().await;
    let (_owner, key) = store_file(&app).await;
    let url = app.state.sign_media_url(&key);

    app.advance_clock(SignedDuration::from_hours(2));

    app.get(&url).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn signature_of_another_file_is_refused() {
    let app = TestApp::spawn().await;
    let ((_, key), (_, other_key)) = (store_file(&app).await, store_file(&app).await);

    let url = app
        .state
        .sign_media_url(&other_key)
        .replace(other_key.as_str(), key.as_str());

    app.get(&url).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn file_of_another_owner_is_not_found() {
    let app = TestApp::spawn().await;
    let (_owner, key) = store_file(&app).await;

    let response = app
        .create_owner()
        .await
        .get(&build_unsigned_url(&key))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn owner_reads_a_byte_range() {
    let app = TestApp::spawn().await;
    let (owner, key) = store_file(&app).await;

    let request = owner.build_request(Method::GET, &build_unsigned_url(&key));
    let response = ApiResponse::fetch_from(request.header("range", "bytes=2-4")).await;

    assert_eq!((response.status, response.bytes), (206, "234".into()));
    assert_eq!(response.headers["content-range"], "bytes 2-4/10");
}

#[tokio::test]
async fn deleting_the_files_of_one_owner_keeps_the_others() {
    let app = TestApp::spawn().await;
    let ((owner, key), (_, other_key)) = (store_file(&app).await, store_file(&app).await);

    app.state
        .storage
        .delete_owner_files(owner.user_id)
        .await
        .unwrap();

    let existence =
        [key, other_key].map(|key| app.get_storage_directory().join(key.as_str()).exists());
    assert_eq!(existence, [false, true]);
}
