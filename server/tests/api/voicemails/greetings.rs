use std::time::Duration;

use reqwest::{
    Method,
    multipart::{Form, Part},
};
use serde_json::json;
use shopbell::audio::{AudioClip, prompts};
use shopbell_dev::fakes::speech_clips::GREETING;

use super::{download_audio, request_audio};
use crate::{
    calls::fixtures::{TestLine, generate_tone},
    support::ApiResponse,
};

async fn upload_file(line: &TestLine, file: &[u8]) -> ApiResponse {
    let form = Form::new().part("file", Part::bytes(file.to_vec()).file_name("greeting"));
    let request = line.owner.build_request(Method::PUT, "/greeting/recording");
    ApiResponse::fetch_from(request.multipart(form)).await
}

async fn upload_clip(line: &TestLine, clip: &AudioClip) -> ApiResponse {
    upload_file(line, &clip.encode_wav().unwrap()).await
}

#[tokio::test]
async fn new_account_has_a_playable_default_greeting() {
    let line = TestLine::spawn().await;

    let greeting = line.owner.get("/greeting").await.expect_success();

    assert_eq!(greeting["kind"], "default");
    assert!(download_audio(&line.app, &greeting).await.has_speech());
}

#[tokio::test]
async fn caller_hears_the_recorded_greeting_and_then_the_beep() {
    let line = TestLine::spawn_with_rules(json!({ "dndOn": true })).await;
    let greeting = upload_clip(&line, &generate_tone(700.0, 400))
        .await
        .expect_success();

    let call = line.receive_call().await;

    let expected_audio = download_audio(&line.app, &greeting)
        .await
        .append_clip(&prompts::BEEP);
    assert_eq!(expected_audio.get_duration(), Duration::from_millis(700));
    call.wait_until_customer_hears(expected_audio.as_ulaw())
        .await;
}

#[tokio::test]
async fn caller_hears_the_typed_greeting() {
    let line = TestLine::spawn_with_rules(json!({ "dndOn": true })).await;
    let request = json!({ "text": GREETING.transcript });
    let greeting = line
        .owner
        .put("/greeting/text", request)
        .await
        .expect_success();

    let call = line.receive_call().await;

    assert_eq!(greeting["text"], GREETING.transcript);
    call.wait_until_customer_hears(&GREETING.decode_audio().as_ulaw()[..4000])
        .await;
}

#[tokio::test]
async fn caller_hears_the_default_greeting_when_the_file_is_lost() {
    let line = TestLine::spawn_with_rules(json!({ "dndOn": true })).await;
    upload_clip(&line, &generate_tone(700.0, 400))
        .await
        .expect_success();
    line.app
        .state
        .storage
        .delete_owner_files(line.owner.user_id)
        .await
        .unwrap();

    let call = line.receive_call().await;

    call.wait_until_customer_hears(&prompts::DEFAULT_GREETING.as_ulaw()[..4000])
        .await;
}

#[tokio::test]
async fn recording_in_the_format_of_phones_is_accepted() {
    let line = TestLine::spawn().await;

    let response = upload_file(&line, include_bytes!("../../fixtures/tone.m4a")).await;

    let greeting = response.expect_success();
    assert_eq!(greeting["kind"], "recorded");
    assert_eq!(greeting["durationSec"], 1);
}

#[tokio::test]
async fn preview_is_playable_and_leaves_the_greeting_unchanged() {
    let line = TestLine::spawn().await;

    let response = line
        .owner
        .post("/greeting/preview", json!({ "text": "Hello" }))
        .await;

    assert!(
        download_audio(&line.app, &response.expect_success())
            .await
            .has_speech()
    );
    assert_eq!(line.owner.get("/greeting").await.body["kind"], "default");
}

#[tokio::test]
async fn deletion_restores_the_default_and_erases_the_recording() {
    let line = TestLine::spawn().await;
    let recorded_greeting = upload_clip(&line, &generate_tone(700.0, 400))
        .await
        .expect_success();

    let greeting = line.owner.delete("/greeting").await.expect_success();

    line.app.run_due_jobs().await;
    assert_eq!(greeting["kind"], "default");
    assert_eq!(
        request_audio(&line.app, &recorded_greeting).await.status,
        404
    );
}

#[tokio::test]
async fn recording_above_a_minute_is_refused() {
    let line = TestLine::spawn().await;

    let response = upload_clip(&line, &generate_tone(700.0, 63_000)).await;

    response.assert_error(400, "greeting_too_long");
}

#[tokio::test]
async fn silent_recording_is_refused() {
    let line = TestLine::spawn().await;

    let response = upload_clip(&line, &AudioClip::generate_silence(Duration::from_secs(2))).await;

    response.assert_error(400, "greeting_silent");
}

#[tokio::test]
async fn file_that_is_not_audio_is_refused() {
    let line = TestLine::spawn().await;

    upload_file(&line, b"<html>")
        .await
        .assert_error(400, "invalid_audio");
}

#[tokio::test]
async fn blank_text_is_refused() {
    let line = TestLine::spawn().await;

    let response = line
        .owner
        .put("/greeting/text", json!({ "text": " \n" }))
        .await;

    response.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn upload_beyond_twenty_in_ten_minutes_is_refused() {
    let line = TestLine::spawn().await;
    for _ in 0..20 {
        upload_file(&line, b"text")
            .await
            .assert_error(400, "invalid_audio");
    }

    upload_file(&line, b"text")
        .await
        .assert_error(429, "rate_limited");
}
