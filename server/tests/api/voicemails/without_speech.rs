//! A server that has no speech service.

use serde_json::{Value, json};

use super::download_audio;
use crate::{
    availability::put_availability,
    calls::fixtures::{CUSTOMER_NUMBER, TestLine, generate_tone},
    support::TestApp,
};

async fn spawn_line_without_speech() -> TestLine {
    TestLine::create_on(TestApp::spawn_with(|options| options.speech_enabled = false).await).await
}

#[tokio::test]
async fn voicemail_has_audio_but_no_transcript() {
    let line = spawn_line_without_speech().await;

    line.receive_voicemail(CUSTOMER_NUMBER, "Call me").await;
    line.app.run_due_jobs().await;

    let voicemail = &line.owner.get_items("/voicemails").await[0];
    assert_eq!(voicemail["transcriptStatus"], "failed");
    assert!(download_audio(&line.app, voicemail).await.has_speech());
}

#[tokio::test]
async fn screened_call_rings_with_the_recorded_name() {
    let line = spawn_line_without_speech().await;
    put_availability(&line.owner, json!({ "screening": "ask_name" })).await;
    let call = line.receive_call().await;

    line.speak_after_beep(&call, generate_tone(400.0, 5000))
        .await;

    let screening = &call.wait_for_state("ringing").await["screening"];
    assert_eq!(screening["transcript"], Value::Null);
    assert!(download_audio(&line.app, screening).await.has_speech());
}

#[tokio::test]
async fn greeting_cannot_be_typed() {
    let line = spawn_line_without_speech().await;

    let response = line
        .owner
        .put("/greeting/text", json!({ "text": "Hello" }))
        .await;

    response.assert_error(409, "speech_not_configured");
    assert_eq!(
        line.owner.get("/greeting").await.body["isTextAvailable"],
        false
    );
}
