//! Two instances, crashes, database outages and shutdown.

use jiff::SignedDuration;
use serde_json::json;
use shopbell::{
    storage::{FileType, StorageKey},
    voicemails::write_recording,
};
use shopbell_dev::fakes::{speech::encode_transcript, voice::FakeCallState};

use super::fixtures::{CUSTOMER_NUMBER, OTHER_NUMBER, TestCall, TestLine, generate_tone};
use crate::support::{TestApp, wait_until};

/// Returns another instance with the same clock, and `call` as seen through it.
async fn spawn_peer(line: &TestLine, call: &TestCall) -> (TestApp, TestCall) {
    let peer = line.app.spawn_second_instance().await;
    let client = peer.with_token(line.owner.token.as_ref().unwrap());
    (peer, call.with_client(client))
}

fn crash_and_expire_leases(line: TestLine, peer: &TestApp) {
    drop(line);
    peer.advance_clock(SignedDuration::from_secs(10));
}

#[tokio::test]
async fn call_is_answered_through_another_instance() {
    let line = TestLine::spawn().await;
    let (_peer, call) = spawn_peer(&line, &line.receive_call().await).await;

    let mut phone = call.answer_as_owner().await;

    call.assert_two_way_audio(&mut phone).await;
}

#[tokio::test]
async fn call_is_ended_through_another_instance() {
    let line = TestLine::spawn().await;
    let (call, _phone) = line.place_call(CUSTOMER_NUMBER).await;
    let (_peer, call) = spawn_peer(&line, &call).await;

    call.send_command("hang-up").await;

    assert_eq!(call.fetch_call().await["endReason"], "owner_hung_up");
}

#[tokio::test]
async fn line_is_busy_for_a_caller_on_another_instance() {
    let line = TestLine::spawn().await;
    let (peer, _call) = spawn_peer(&line, &line.receive_call().await).await;

    let request = json!({ "from": OTHER_NUMBER, "to": line.owner.e164 });
    peer.post("/dev/calls", request).await.expect_success();

    assert_eq!(
        line.owner.get_items("/calls").await[0]["endReason"],
        "line_busy"
    );
}

#[tokio::test]
async fn call_that_was_ringing_in_a_crash_becomes_a_missed_call() {
    let line = TestLine::spawn().await;
    let (peer, call) = spawn_peer(&line, &line.receive_call().await).await;

    crash_and_expire_leases(line, &peer);

    let ended_call = call.wait_for_state("ended").await;
    assert_eq!(ended_call["outcome"], "missed");
    assert_eq!(ended_call["read"], false);
}

#[tokio::test]
async fn line_rings_again_after_a_crash_during_a_call() {
    let line = TestLine::spawn().await;
    let (peer, call) = spawn_peer(&line, &line.receive_call().await).await;
    let _phone = call.answer_as_owner().await;
    let request = json!({ "from": OTHER_NUMBER, "to": line.owner.e164 });

    crash_and_expire_leases(line, &peer);

    assert_eq!(
        call.wait_for_state("ended").await["endReason"],
        "interrupted"
    );
    peer.post("/dev/calls", request).await.expect_success();
    assert_eq!(call.client.get_items("/calls").await[0]["state"], "ringing");
}

#[tokio::test]
async fn voicemail_in_progress_survives_a_crash() {
    let line = TestLine::spawn_with_rules(json!({ "dndOn": true })).await;
    let call = line.receive_call().await;
    let speech = encode_transcript("Call me").append_clip(&generate_tone(400.0, 6000));
    line.speak_after_beep(&call, speech).await;
    let checkpoint_path = format!(
        "{}.wav",
        call.path
            .replace("calls", &format!("media/{}", line.owner.user_id))
    );
    wait_until("the checkpoint is stored", async || {
        line.owner.get(&checkpoint_path).await.is_success()
    })
    .await;
    let (peer, call) = spawn_peer(&line, &call).await;

    crash_and_expire_leases(line, &peer);

    assert_eq!(
        call.wait_for_state("ended").await["voicemail"]["durationSec"],
        6
    );
}

#[tokio::test]
async fn recording_of_a_call_whose_row_is_still_ringing_is_recovered() {
    let line = TestLine::spawn().await;
    let (peer, call) = spawn_peer(&line, &line.receive_call().await).await;
    let call_id = serde_json::from_value(call.fetch_call().await["id"].take()).unwrap();
    let key = StorageKey::new(line.owner.user_id, call_id, FileType::Wav);
    write_recording(&peer.state, &key, &generate_tone(400.0, 2000))
        .await
        .unwrap();

    crash_and_expire_leases(line, &peer);

    assert_eq!(
        call.wait_for_state("ended").await["voicemail"]["durationSec"],
        2
    );
}

#[tokio::test]
async fn audio_continues_while_the_database_is_down() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;
    let mut phone = call.answer_as_owner().await;

    line.app.set_database_reachable(false).await;

    call.assert_two_way_audio(&mut phone).await;
}

#[tokio::test]
async fn voicemail_left_while_the_database_is_down_is_stored_afterwards() {
    let line = TestLine::spawn().await;
    let request = json!({ "from": CUSTOMER_NUMBER, "transcript": "Call me" });
    let call = line.receive_call_from(request).await;
    line.app.set_database_reachable(false).await;
    line.advance_seconds(25);
    call.wait_for_customer_state(FakeCallState::Connected).await;
    line.skip_to_recording(&call).await;
    call.wait_for_customer_state(FakeCallState::Ended).await;

    line.app.set_database_reachable(true).await;

    wait_until("the voicemail is transcribed", async || {
        line.owner.get(&call.path).await.body["voicemail"]["transcript"] == "Call me"
    })
    .await;
}

#[tokio::test]
async fn draining_instance_keeps_its_call() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;

    line.app.state.shutdown.cancel();

    let mut phone = call.answer_as_owner().await;
    call.assert_two_way_audio(&mut phone).await;
}

#[tokio::test]
async fn draining_instance_refuses_new_calls() {
    let line = TestLine::spawn().await;

    line.app.state.shutdown.cancel();

    let (response, _phone) = line.request_call(CUSTOMER_NUMBER).await;
    response.assert_error(503, "service_unavailable");
}

#[tokio::test]
async fn draining_instance_answers_a_repeated_request_for_its_call() {
    let line = TestLine::spawn().await;
    let (response, phone) = line.request_call(CUSTOMER_NUMBER).await;
    let id = &response.body["call"]["id"];
    let request = json!({ "id": id, "remoteNumber": CUSTOMER_NUMBER, "offer": phone.offer });

    line.app.state.shutdown.cancel();

    assert_eq!(line.owner.post("/calls", request).await.status, 200);
}

#[tokio::test]
async fn drain_timeout_ends_and_stores_a_long_call() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;
    let _phone = call.answer_as_owner().await;
    let state = line.app.state.clone();

    let drain = tokio::spawn(async move { state.drain_tasks().await });

    wait_until("the instance is drained", async || {
        line.advance_seconds(10);
        drain.is_finished()
    })
    .await;
    assert_eq!(call.fetch_call().await["endReason"], "interrupted");
}
