//! Calls that are in progress when their account is suspended or deleted.

use shopbell::providers::voice::LegStatus;
use shopbell_dev::fakes::voice::FakeCallState;

use super::fixtures::{CUSTOMER_NUMBER, TestLine, generate_tone};

#[tokio::test]
async fn suspension_ends_a_connected_call() {
    let line = TestLine::spawn().await;
    let (call, _phone) = line.place_call(CUSTOMER_NUMBER).await;
    call.report_customer_status(LegStatus::Connected);
    call.wait_for_state("connected").await;

    line.app.suspend_owner(&line.owner).await;

    call.wait_for_customer_state(FakeCallState::Ended).await;
    assert_eq!(
        call.wait_for_state("ended").await["endReason"],
        "interrupted"
    );
}

#[tokio::test]
async fn suspension_lets_a_ringing_caller_leave_a_voicemail() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;

    line.app.suspend_owner(&line.owner).await;
    call.wait_for_state("voicemail").await;
    line.speak_after_beep(&call, generate_tone(400.0, 2000))
        .await;

    assert_eq!(call.hang_up_as_customer().await["outcome"], "voicemail");
}

#[tokio::test]
async fn deletion_ends_a_connected_call() {
    let line = TestLine::spawn().await;
    let call = line.receive_call().await;
    let _phone = call.answer_as_owner().await;

    line.owner.delete("/account").await.expect_success();

    call.wait_for_customer_state(FakeCallState::Ended).await;
}
