use serde_json::{Value, json};
use shopbell::audio::{AudioClip, prompts};
use shopbell_dev::fakes::speech::encode_transcript;

use super::fixtures::{CUSTOMER_NUMBER, OTHER_NUMBER, TestLine, generate_tone};

async fn spawn_screened_line() -> TestLine {
    TestLine::spawn_with_rules(json!({ "screening": "ask_name" })).await
}

fn build_long_name() -> AudioClip {
    encode_transcript("Dana").append_clip(&generate_tone(400.0, 8000))
}

#[tokio::test]
async fn unknown_caller_is_asked_for_a_name_before_the_ring() {
    let line = spawn_screened_line().await;

    let call = line.receive_call().await;

    call.wait_until_customer_hears(&prompts::ASK_NAME.as_ulaw()[..4000])
        .await;
    assert_eq!(call.fetch_call().await["state"], "screening");
    assert!(line.list_pushes().await.is_empty());
}

#[tokio::test]
async fn stated_name_rings_with_its_recording_and_transcript() {
    let line = spawn_screened_line().await;
    let request = json!({ "from": CUSTOMER_NUMBER, "transcript": "Dana from Bayview Dental" });
    let call = line.receive_call_from(request).await;

    line.skip_to_recording(&call).await;

    let screening = &call.wait_for_state("ringing").await["screening"];
    assert_eq!(screening["transcript"], "Dana from Bayview Dental");
    assert_eq!(
        line.app
            .get(screening["audioUrl"].as_str().unwrap())
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn name_is_cut_at_5_seconds() {
    let line = spawn_screened_line().await;
    let call = line.receive_call().await;

    line.speak_after_beep(&call, build_long_name()).await;

    assert_eq!(
        call.wait_for_state("ringing").await["screening"]["durationSec"],
        5
    );
}

#[tokio::test]
async fn failed_transcription_still_rings_with_the_recording() {
    let line = spawn_screened_line().await;
    line.app.fakes.faults.write().transcription_fails = true;
    let call = line.receive_call().await;

    line.speak_after_beep(&call, build_long_name()).await;

    let screening = &call.wait_for_state("ringing").await["screening"];
    assert_eq!(screening["transcript"], Value::Null);
    assert!(screening["audioUrl"].is_string());
}

#[tokio::test]
async fn silent_caller_is_screened_out() {
    let line = spawn_screened_line().await;
    let call = line.receive_call().await;
    line.skip_to_recording(&call).await;

    line.advance_seconds(6);

    assert_eq!(
        call.wait_for_state("ended").await["outcome"],
        "screened_out"
    );
    assert!(line.list_pushes().await.is_empty());
}

#[tokio::test]
async fn stated_name_is_not_stored_as_a_voicemail() {
    let line = spawn_screened_line().await;
    let call = line.receive_call().await;
    line.speak_after_beep(&call, build_long_name()).await;
    call.wait_for_state("ringing").await;

    call.send_command("decline").await;

    assert_eq!(call.hang_up_as_customer().await["outcome"], "declined");
}

#[tokio::test]
async fn screened_caller_goes_to_voicemail_when_the_line_has_become_busy() {
    let line = spawn_screened_line().await;
    let call = line.receive_call().await;
    let (other_call, _phone) = line.place_call(OTHER_NUMBER).await;

    line.speak_after_beep(&call, build_long_name()).await;

    assert_eq!(
        call.wait_for_state("voicemail").await["endReason"],
        "line_busy"
    );
    assert_eq!(other_call.fetch_call().await["state"], "ringing");
}

#[tokio::test]
async fn caller_sent_to_voicemail_who_leaves_no_message_is_screened_out() {
    let line = TestLine::spawn_with_rules(json!({ "screening": "voicemail" })).await;

    let call = line.receive_call().await;

    assert_eq!(call.fetch_call().await["state"], "voicemail");
    assert_eq!(call.hang_up_as_customer().await["outcome"], "screened_out");
}
