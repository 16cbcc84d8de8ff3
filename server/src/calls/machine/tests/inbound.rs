use super::*;

fn build_answered_call() -> TestCall {
    TestCall::new(CallStart::Ring).apply_input(CallInput::Answer(FIRST_PHONE))
}

fn build_connected_call() -> TestCall {
    build_answered_call().apply_input(APP_CONNECTED)
}

#[test]
fn call_still_rings_after_24_seconds() {
    let call = TestCall::new(CallStart::Ring).advance_seconds(24);

    assert_eq!(call.get_status(), (Phase::Ringing, None));
}

#[test]
fn unanswered_call_moves_to_voicemail_after_25_seconds() {
    let call = TestCall::new(CallStart::Ring).advance_seconds(25);

    assert_eq!(
        call.get_status(),
        (Phase::PlayingGreeting, Some(EndReason::NoAnswer))
    );
}

#[test]
fn late_answer_gets_the_full_connect_timeout() {
    let call = TestCall::new(CallStart::Ring)
        .advance_seconds(24)
        .apply_input(CallInput::Answer(FIRST_PHONE))
        .advance_seconds(9);

    assert_eq!(call.get_status(), (Phase::Connecting, None));
}

#[test]
fn repeated_answer_does_not_extend_the_connect_timeout() {
    let call = build_answered_call()
        .advance_seconds(9)
        .apply_input(CallInput::Answer(FIRST_PHONE))
        .advance_seconds(1);

    assert_eq!(
        call.get_status(),
        (Phase::PlayingGreeting, Some(EndReason::MediaTimeout))
    );
}

#[test]
fn hang_up_before_the_audio_connects_sends_the_caller_to_voicemail() {
    let call = build_answered_call().apply_input(CallInput::HangUp(FIRST_PHONE));

    assert_eq!(
        call.get_status(),
        (Phase::PlayingGreeting, Some(EndReason::Declined))
    );
}

#[test]
fn other_phone_cannot_end_an_answered_call() {
    let call = build_answered_call()
        .apply_input(CallInput::Decline)
        .apply_input(CallInput::HangUp(SECOND_PHONE));

    assert_eq!(call.get_status(), (Phase::Connecting, None));
}

#[test]
fn late_hang_up_by_the_owner_does_not_cut_the_voicemail() {
    let call = build_answered_call()
        .advance_seconds(10)
        .apply_input(CallInput::PromptFinished)
        .apply_input(CallInput::HangUp(FIRST_PHONE));

    assert_eq!(call.machine.get_phase(), Phase::RecordingVoicemail);
}

#[test]
fn duration_counts_from_the_connection() {
    let call = build_answered_call()
        .advance_seconds(2)
        .apply_input(APP_CONNECTED)
        .advance_seconds(158)
        .apply_input(CARRIER_HUNG_UP);

    assert_eq!(call.machine.get_progress().duration_seconds, 158);
}

#[test]
fn interruption_of_15_seconds_ends_the_call() {
    let call = build_connected_call()
        .apply_input(CallInput::App(LegStatus::Interrupted))
        .advance_seconds(15);

    assert_eq!(
        call.get_status(),
        (Phase::Ended, Some(EndReason::ConnectionLost))
    );
}

#[test]
fn reconnection_cancels_the_interruption_timeout() {
    let call = build_connected_call()
        .apply_input(CallInput::App(LegStatus::Interrupted))
        .advance_seconds(14)
        .apply_input(APP_CONNECTED)
        .advance_seconds(60);

    assert_eq!(call.get_status(), (Phase::Connected, None));
}

#[test]
fn call_ends_after_4_hours() {
    let call = build_connected_call().advance_seconds(4 * 3600);

    assert_eq!(
        call.get_status(),
        (Phase::Ended, Some(EndReason::DurationLimit))
    );
}

#[test]
fn voicemail_ends_after_3_minutes() {
    let call = TestCall::new(CallStart::Voicemail)
        .apply_input(CallInput::PromptFinished)
        .advance_seconds(181);

    assert_eq!(call.get_status(), (Phase::Ended, None));
}
