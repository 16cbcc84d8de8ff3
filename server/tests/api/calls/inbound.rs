use serde_json::json;
use shopbell::audio::prompts;
use shopbell_dev::fakes::voice::FakeCallState;

use super::fixtures::{CUSTOMER_NUMBER, OTHER_NUMBER, TestLine};
use crate::support::wait_until;

#[tokio::test]
async fn call_reaches_the_socket_as_ringing() {
    let line = TestLine::spawn().await;
    let mut socket = line.owner.open_event_socket().await;

    let call = line.receive_call().await.fetch_call().await;

    assert_eq!(
        socket.wait_for_event("call_changed").await["callId"],
        call["id"]
    );
    assert_eq!(call["state"], "ringing");
    assert_eq!(call["remoteNumber"], CUSTOMER_NUMBER);
    assert_eq!(call["ringRemainingMs"], 25_000);
}

#[tokio::test]
async fn answered_call_has_two_way_audio() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;

    let mut phone = call.answer_as_owner().await;

    call.assert_two_way_audio(&mut phone).await;
}

#[tokio::test]
async fn answered_call_is_stored_with_its_duration() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;
    let _phone = call.answer_as_owner().await;
    line.advance_seconds(12);

    let ended_call = call.hang_up_as_customer().await;

    assert_eq!(ended_call["outcome"], "answered");
    assert_eq!(ended_call["endReason"], "remote_hung_up");
    assert_eq!(ended_call["durationSec"], 12);
}

#[tokio::test]
async fn hang_up_by_the_owner_closes_the_carrier_leg() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;
    let _phone = call.answer_as_owner().await;

    call.send_command("hang-up").await;

    assert_eq!(call.fetch_call().await["endReason"], "owner_hung_up");
    call.wait_for_customer_state(FakeCallState::Ended).await;
}

#[tokio::test]
async fn closed_connection_ends_the_call_without_a_request() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;
    let mut phone = call.answer_as_owner().await;
    call.assert_two_way_audio(&mut phone).await;

    phone.close_connection().unwrap();

    assert_eq!(
        call.wait_for_state("ended").await["endReason"],
        "owner_hung_up"
    );
}

#[tokio::test]
async fn caller_reaches_voicemail_when_the_phone_is_offline() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;

    line.advance_seconds(25);

    assert_eq!(
        call.wait_for_state("voicemail").await["endReason"],
        "no_answer"
    );
    call.wait_until_customer_hears(&prompts::DEFAULT_GREETING.as_ulaw()[..4000])
        .await;
}

#[tokio::test]
async fn answer_after_the_ring_timeout_is_refused() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;

    line.advance_seconds(25);

    call.request_answer()
        .await
        .assert_error(409, "call_not_ringing");
}

#[tokio::test]
async fn answer_after_the_caller_hung_up_is_refused() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;

    call.hang_up_as_customer().await;

    call.request_answer()
        .await
        .assert_error(409, "call_not_ringing");
}

#[tokio::test]
async fn declined_call_without_a_message_is_stored_as_declined() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;

    call.send_command("decline").await;

    assert_eq!(call.fetch_call().await["state"], "voicemail");
    assert_eq!(call.hang_up_as_customer().await["outcome"], "declined");
}

#[tokio::test]
async fn caller_reaches_voicemail_when_the_audio_does_not_connect() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;
    call.request_answer().await.expect_success();

    line.advance_seconds(10);

    assert_eq!(
        call.wait_for_state("voicemail").await["endReason"],
        "media_timeout"
    );
}

#[tokio::test]
async fn invalid_offer_leaves_the_call_ringing() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;

    for offer in ["", "v=0", "\0", &"a".repeat(40_000)] {
        let response = call.post_command("answer", json!({ "offer": offer })).await;
        response.assert_error(400, "invalid_request");
    }

    assert_eq!(call.fetch_call().await["state"], "ringing");
}

#[tokio::test]
async fn answer_can_be_repeated_after_a_lost_response() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;
    call.request_answer().await.expect_success();

    let mut phone = call.answer_as_owner().await;

    call.assert_two_way_audio(&mut phone).await;
}

#[tokio::test]
async fn only_one_of_two_phones_gets_the_call() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;
    let second_phone_call = call.with_client(line.app.sign_in(&line.owner.email).await);

    let responses = tokio::join!(call.request_answer(), second_phone_call.request_answer());

    let mut statuses = [responses.0.status, responses.1.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
}

#[tokio::test]
async fn second_caller_does_not_affect_the_first_call() {
    let line = TestLine::spawn().await;
    let first_call = line.receive_call().await;
    let mut phone = first_call.answer_as_owner().await;

    let second_call = line
        .receive_call_from(json!({ "from": OTHER_NUMBER }))
        .await;
    second_call.hang_up_as_customer().await;

    assert_eq!(first_call.fetch_call().await["state"], "connected");
    first_call.assert_two_way_audio(&mut phone).await;
}

#[tokio::test]
async fn second_caller_goes_to_voicemail() {
    let line = TestLine::spawn().await;
    line.receive_call().await;

    let second_call = line
        .receive_call_from(json!({ "from": OTHER_NUMBER }))
        .await;

    assert_eq!(
        second_call.wait_for_state("voicemail").await["endReason"],
        "line_busy"
    );
}

#[tokio::test]
async fn line_rings_while_another_caller_is_in_voicemail() {
    let line = TestLine::spawn().await;
    line.receive_call().await.send_command("decline").await;

    let second_call = line
        .receive_call_from(json!({ "from": OTHER_NUMBER }))
        .await;

    assert_eq!(second_call.fetch_call().await["state"], "ringing");
}

#[tokio::test]
async fn ice_restart_moves_the_audio_to_the_new_address() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;
    let mut phone = call.answer_as_owner().await;
    call.assert_two_way_audio(&mut phone).await;

    phone.change_network().await.unwrap();
    call.negotiate_audio("reconnect", &mut phone)
        .await
        .expect_success();

    call.assert_two_way_audio(&mut phone).await;
}

#[tokio::test]
async fn call_ends_when_the_phone_stops_sending_packets() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;

    drop(call.answer_as_owner().await);

    wait_until("the call has ended", async || {
        line.advance_seconds(1);
        call.fetch_call().await["state"] == "ended"
    })
    .await;
    assert_eq!(call.fetch_call().await["endReason"], "connection_lost");
}

#[tokio::test]
async fn call_to_a_number_without_a_line_is_rejected() {
    let line = TestLine::spawn().await;

    let request = json!({ "from": CUSTOMER_NUMBER, "to": "+12125550100" });
    line.app.post("/dev/calls", request).await.expect_success();

    wait_until("the call is rejected", async || {
        line.list_customer_calls()[0].get_status().state == FakeCallState::Rejected
    })
    .await;
}

#[tokio::test]
async fn call_of_another_owner_cannot_be_read_or_answered() {
    let line = TestLine::spawn().await;
    let other_owner = line.app.create_owner().await;

    let call = line.receive_call().await.with_client(other_owner.clone());

    other_owner
        .get(&call.path)
        .await
        .assert_error(404, "not_found");
    call.request_answer().await.assert_error(404, "not_found");
}
