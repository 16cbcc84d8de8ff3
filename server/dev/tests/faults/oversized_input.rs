//! Oversized input is refused before its end arrives, and within a memory cap.

use std::time::Duration;

use futures_util::future::join_all;
use reqwest::{
    Method,
    multipart::{Form, Part},
};
use serde_json::Value;
use shopbell::audio::AudioClip;
use shopbell_dev::polling::WAIT_TIMEOUT;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpStream,
    time::timeout,
};

use crate::{server_process::ServerProcess, traffic::Owner};

const MIB: usize = 1024 * 1024;
const CONCURRENT_REQUEST_COUNT: usize = 4;
const MAX_MEMORY_GROWTH_MIB: usize = 64;
const FORM_TYPE: &str = "multipart/form-data; boundary=x";
const FORM_START: &str = "--x\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n";
/// Declares 12,000 by 12,000 pixels, which would take 549 MiB.
const HUGE_GIF: &[u8] =
    b"GIF89a\xe0\x2e\xe0\x2e\x80\0\0\0\0\0\xff\xff\xff,\0\0\0\0\x01\0\x01\0\0\x02\x02\x44\x01\0;";

/// Sends several requests at once to a new server, and checks their results and its peak memory.
async fn assert_refused_within_memory_cap(
    expected_result: &str,
    send_request: impl AsyncFn(&Owner) -> String,
) {
    let server = ServerProcess::spawn().await;
    let owner = Owner::create_on(&server, "510").await;
    let initial_mib = server.read_peak_memory_mib();

    let results = join_all((0..CONCURRENT_REQUEST_COUNT).map(|_| send_request(&owner))).await;

    let growth_mib = server.read_peak_memory_mib().saturating_sub(initial_mib);
    println!("peak memory growth: {growth_mib} MiB");
    assert_eq!(results, [expected_result; CONCURRENT_REQUEST_COUNT]);
    assert!(growth_mib <= MAX_MEMORY_GROWTH_MIB);
}

/// Declares a body of 1 GiB and sends only 16 MiB of it. Returns the response's status code.
async fn send_unfinished_body(
    owner: &Owner<'_>,
    method: Method,
    path: &str,
    content_type: &str,
) -> String {
    let request = owner.server.build_request(method.clone(), path).unwrap();
    let address = request.build().unwrap().url().authority().to_owned();
    let request = format!(
        "{method} {path} HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {}\r\n\
         Content-Type: {content_type}\r\nContent-Length: {}\r\n\r\n{FORM_START}{}",
        owner.token,
        1024 * MIB,
        " ".repeat(16 * MIB),
    );
    let (reader, mut writer) = TcpStream::connect(address).await.unwrap().into_split();
    let mut lines = BufReader::new(reader).lines();
    // The write fails if the server closes the connection first.
    let exchange = async { tokio::join!(writer.write_all(request.as_bytes()), lines.next_line()) };
    let (_write_result, status_line) = timeout(WAIT_TIMEOUT, exchange).await.unwrap();
    status_line
        .unwrap()
        .unwrap()
        .split(' ')
        .nth(1)
        .unwrap()
        .to_owned()
}

/// Returns the response's error code.
async fn upload_file(owner: &Owner<'_>, method: Method, path: &str, file: &[u8]) -> String {
    let form = Form::new().part("file", Part::bytes(file.to_vec()));
    let request = owner.server.build_request(method, path).unwrap();
    let response = request
        .bearer_auth(&owner.token)
        .multipart(form)
        .send()
        .await;
    let error: Value = response.unwrap().json().await.unwrap();
    error["code"].as_str().unwrap().to_owned()
}

#[tokio::test]
async fn oversized_json_is_refused() {
    assert_refused_within_memory_cap("413", async |owner| {
        send_unfinished_body(owner, Method::POST, "/contacts/import", "application/json").await
    })
    .await;
}

#[tokio::test]
async fn oversized_image_file_is_refused() {
    assert_refused_within_memory_cap("413", async |owner| {
        send_unfinished_body(owner, Method::POST, "/attachments", FORM_TYPE).await
    })
    .await;
}

#[tokio::test]
async fn oversized_audio_file_is_refused() {
    assert_refused_within_memory_cap("413", async |owner| {
        send_unfinished_body(owner, Method::PUT, "/greeting/recording", FORM_TYPE).await
    })
    .await;
}

#[tokio::test]
async fn image_with_huge_dimensions_is_refused() {
    assert_refused_within_memory_cap("image_dimensions_too_large", async |owner| {
        upload_file(owner, Method::POST, "/attachments", HUGE_GIF).await
    })
    .await;
}

#[tokio::test]
async fn recording_of_six_minutes_is_refused() {
    let file = AudioClip::generate_silence(Duration::from_mins(6))
        .encode_wav()
        .unwrap();

    assert_refused_within_memory_cap("greeting_too_long", async |owner| {
        upload_file(owner, Method::PUT, "/greeting/recording", &file).await
    })
    .await;
}
