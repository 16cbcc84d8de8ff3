use std::time::Duration;

use serde_json::{Value, json};
use shopbell::{
    audio::AudioClip,
    providers::voice::{LegEndReason, LegStatus},
};
use shopbell_dev::fakes::{speech_clips::CALL_BACK, voice::FakeCallState};

use super::download_audio;
use crate::{
    calls::fixtures::{CUSTOMER_NUMBER, TestLine, generate_tone},
    support::wait_until,
};

async fn spawn_dnd_line() -> TestLine {
    TestLine::spawn_with_rules(json!({ "dndOn": true })).await
}

async fn fetch_processed_voicemail(line: &TestLine) -> Value {
    line.app.run_due_jobs().await;
    line.owner.get_items("/voicemails").await.remove(0)
}

#[tokio::test]
async fn voicemail_holds_what_the_caller_said() {
    let line = spawn_dnd_line().await;
    let (call, speech) = (line.receive_call().await, CALL_BACK.decode_audio());

    line.speak_after_beep(&call, speech.clone()).await;

    let recording = download_audio(&line.app, &call.hang_up_as_customer().await["voicemail"]).await;
    assert_eq!(recording.as_ulaw(), speech.as_ulaw());
}

#[tokio::test]
async fn simulated_caller_leaves_its_transcript_after_the_whole_greeting() {
    let line = spawn_dnd_line().await;

    let request = json!({ "from": CUSTOMER_NUMBER, "transcript": "It’s José 👋" });
    line.receive_call_from(request)
        .await
        .wait_for_state("ended")
        .await;

    let voicemail = fetch_processed_voicemail(&line).await;
    assert_eq!(voicemail["transcript"], "It’s José 👋");
    assert_eq!(voicemail["transcriptStatus"], "done");
}

#[tokio::test]
async fn waveform_follows_the_recording() {
    let line = spawn_dnd_line().await;
    let call = line.receive_call().await;
    let silence = AudioClip::generate_silence(Duration::from_secs(1));

    line.speak_after_beep(&call, silence.append_clip(&generate_tone(400.0, 1000)))
        .await;
    call.hang_up_as_customer().await;

    let voicemail = fetch_processed_voicemail(&line).await;
    assert_eq!(voicemail["peaks"], json!(([[0; 32], [100; 32]].concat())));
}

#[tokio::test]
async fn recording_under_1_second_is_no_voicemail() {
    let line = spawn_dnd_line().await;
    let call = line.receive_call().await;

    line.speak_after_beep(&call, generate_tone(400.0, 980))
        .await;

    assert_eq!(call.hang_up_as_customer().await["outcome"], "missed");
    assert!(line.owner.get_items("/voicemails").await.is_empty());
}

#[tokio::test]
async fn recording_ends_the_call_at_3_minutes() {
    let line = spawn_dnd_line().await;
    let call = line.receive_call().await;

    line.speak_after_beep(&call, AudioClip::generate_silence(Duration::from_secs(200)))
        .await;

    call.wait_for_customer_state(FakeCallState::Ended).await;
    assert_eq!(
        call.wait_for_state("ended").await["voicemail"]["durationSec"],
        180
    );
}

#[tokio::test]
async fn failed_transcription_keeps_the_audio() {
    let line = TestLine::spawn().await;
    line.app.fakes.faults.write().transcription_fails = true;

    line.receive_voicemail(CUSTOMER_NUMBER, "Call me").await;

    let voicemail = fetch_processed_voicemail(&line).await;
    assert_eq!(voicemail["transcriptStatus"], "failed");
    assert!(download_audio(&line.app, &voicemail).await.has_speech());
}

#[tokio::test]
async fn retry_adds_the_transcript_after_an_outage() {
    let line = TestLine::spawn().await;
    line.app.fakes.faults.write().transcription_fails = true;
    line.receive_voicemail(CUSTOMER_NUMBER, "Call me").await;
    line.app.run_due_jobs().await;

    line.app.fakes.faults.write().transcription_fails = false;
    line.advance_seconds(1);

    assert_eq!(
        fetch_processed_voicemail(&line).await["transcript"],
        "Call me"
    );
}

#[tokio::test]
async fn voicemail_for_an_account_deleted_during_the_call_is_not_kept() {
    let line = spawn_dnd_line().await;
    let call = line.receive_call().await;
    line.speak_after_beep(&call, generate_tone(400.0, 2000))
        .await;
    line.owner.delete("/account").await.expect_success();
    line.app.run_due_jobs().await;

    call.report_customer_status(LegStatus::Ended(LegEndReason::HungUp));

    wait_until("the call has ended", async || {
        line.app.call_engine.count_running_calls() == 0
    })
    .await;
    line.advance_seconds(60);
    line.app.run_due_jobs().await;
    let owner_directory = line
        .app
        .get_storage_directory()
        .join(line.owner.user_id.to_string());
    assert!(!owner_directory.exists());
}
