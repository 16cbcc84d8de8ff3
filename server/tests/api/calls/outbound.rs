use serde_json::json;
use shopbell::{
    audio::prompts,
    providers::voice::{LegEndReason, LegStatus},
};
use shopbell_dev::fakes::voice::{CustomerAction, FakeCallState};

use super::fixtures::{
    CUSTOMER_NUMBER, OTHER_NUMBER, TestLine, generate_tone, wait_until_phone_hears,
};
use crate::support::wait_until;

#[tokio::test]
async fn typed_number_is_dialed_from_the_business_number() {
    let line = TestLine::spawn().await;

    let (call, _phone) = line.place_call("\u{2068}(415) 555-0118\u{2069}").await;

    let status = call.customer.get_status();
    assert_eq!(status.line.as_str(), line.owner.e164);
    assert_eq!(status.customer_number, CUSTOMER_NUMBER);
}

#[tokio::test]
async fn answered_call_has_two_way_audio() {
    let line = TestLine::spawn().await;
    let (call, mut phone) = line.place_call(CUSTOMER_NUMBER).await;

    call.report_customer_status(LegStatus::Connected);

    call.assert_two_way_audio(&mut phone).await;
}

#[tokio::test]
async fn owner_hears_ringback() {
    let line = TestLine::spawn().await;

    let (_call, mut phone) = line.place_call(CUSTOMER_NUMBER).await;

    wait_until_phone_hears(&mut phone, &prompts::RINGBACK.as_ulaw()[1600..2400]).await;
}

#[tokio::test]
async fn owner_hears_an_announcement_before_the_answer() {
    let line = TestLine::spawn().await;
    let (call, mut phone) = line.place_call(CUSTOMER_NUMBER).await;
    let announcement = generate_tone(700.0, 20);
    phone.frames.recv().await.unwrap();

    call.customer
        .perform_action(CustomerAction::SendAudio(announcement.clone()));

    wait_until_phone_hears(&mut phone, announcement.as_ulaw()).await;
}

#[tokio::test]
async fn busy_number_gives_the_busy_tone() {
    let line = TestLine::spawn().await;
    let (call, mut phone) = line.place_call(CUSTOMER_NUMBER).await;

    call.report_customer_status(LegStatus::Ended(LegEndReason::Busy));

    assert_eq!(call.wait_for_state("ended").await["endReason"], "busy");
    wait_until_phone_hears(&mut phone, &prompts::BUSY.as_ulaw()[..800]).await;
}

#[tokio::test]
async fn unavailable_carrier_fails_the_call() {
    let line = TestLine::spawn().await;
    line.app.fakes.faults.write().carrier_unavailable = true;

    let (call, _phone) = line.place_call(CUSTOMER_NUMBER).await;

    assert_eq!(call.wait_for_state("ended").await["endReason"], "failed");
}

#[tokio::test]
async fn hang_up_while_ringing_cancels_the_carrier_leg() {
    let line = TestLine::spawn().await;
    let (call, _phone) = line.place_call(CUSTOMER_NUMBER).await;

    call.send_command("hang-up").await;

    call.wait_for_customer_state(FakeCallState::Ended).await;
}

#[tokio::test]
async fn number_is_not_dialed_when_the_audio_does_not_connect() {
    let line = TestLine::spawn().await;
    line.request_call(CUSTOMER_NUMBER).await.0.expect_success();

    line.advance_seconds(10);

    wait_until("the call has timed out", async || {
        line.owner.get_items("/calls").await[0]["endReason"] == "media_timeout"
    })
    .await;
    assert!(line.list_customer_calls().is_empty());
}

#[tokio::test]
async fn digits_reach_the_carrier_leg_in_order() {
    let line = TestLine::spawn().await;
    let (call, _phone) = line.place_call(CUSTOMER_NUMBER).await;
    call.report_customer_status(LegStatus::Connected);

    for digits in ["1", "*0#"] {
        let response = call
            .post_command("digits", json!({ "digits": digits }))
            .await;
        response.expect_success();
    }

    wait_until("the digits have arrived", async || {
        call.customer.get_status().digits == "1*0#"
    })
    .await;
}

#[tokio::test]
async fn characters_outside_the_keypad_are_refused() {
    let line = TestLine::spawn().await;
    let (call, _phone) = line.place_call(CUSTOMER_NUMBER).await;

    let response = call
        .post_command("digits", json!({ "digits": "1\r\n" }))
        .await;

    response.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn repeated_request_starts_one_call() {
    let line = TestLine::spawn().await;
    let (response, mut phone) = line.request_call(CUSTOMER_NUMBER).await;
    let id = &response.body["call"]["id"];

    let request = json!({ "id": id, "remoteNumber": CUSTOMER_NUMBER, "offer": phone.offer });
    let connection = line.owner.post("/calls", request).await.expect_success();

    phone
        .accept_answer(connection["answer"].as_str().unwrap())
        .unwrap();
    wait_until("the number is dialed", async || {
        line.list_customer_calls().len() == 1
    })
    .await;
    assert_eq!(line.owner.get_items("/calls").await.len(), 1);
}

#[tokio::test]
async fn second_outbound_call_is_refused() {
    let line = TestLine::spawn().await;
    line.request_call(CUSTOMER_NUMBER).await.0.expect_success();

    let (response, _phone) = line.request_call(OTHER_NUMBER).await;

    response.assert_error(409, "call_in_progress");
}

#[tokio::test]
async fn eleventh_dial_in_a_minute_is_refused() {
    let line = TestLine::spawn().await;
    for _ in 0..10 {
        let (call, _phone) = line.place_call(CUSTOMER_NUMBER).await;
        call.send_command("hang-up").await;
    }

    let (response, _phone) = line.request_call(CUSTOMER_NUMBER).await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn emergency_premium_and_foreign_numbers_are_refused() {
    let line = TestLine::spawn().await;

    for (number, expected_code) in [
        ("911", "emergency_number"),
        ("+19005550100", "destination_not_allowed"),
        ("+18765550100", "destination_not_allowed"),
    ] {
        line.request_call(number)
            .await
            .0
            .assert_error(400, expected_code);
    }
}

#[tokio::test]
async fn expired_subscription_cannot_call() {
    let line = TestLine::spawn().await;
    line.advance_seconds(8 * 24 * 3600);

    let (response, _phone) = line.request_call(CUSTOMER_NUMBER).await;

    response.assert_error(402, "subscription_required");
}
