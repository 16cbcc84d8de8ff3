use super::*;
use crate::calls::machine::Effect;

fn build_dialing_call() -> TestCall {
    TestCall::new(CallStart::Outbound(FIRST_PHONE)).apply_input(APP_CONNECTED)
}

#[test]
fn number_is_dialed_only_once_the_audio_has_connected() {
    let call = TestCall::new(CallStart::Outbound(FIRST_PHONE));

    assert_eq!(call.machine.list_entry_effects(), []);
    assert_eq!(
        build_dialing_call().machine.list_entry_effects(),
        [Effect::Dial]
    );
}

#[test]
fn unanswered_call_ends_after_90_seconds() {
    let call = build_dialing_call().advance_seconds(90);

    assert_eq!(call.get_status(), (Phase::Ended, Some(EndReason::NoAnswer)));
}

#[test]
fn busy_tone_ends_after_3_seconds() {
    let call = build_dialing_call()
        .apply_input(CallInput::Carrier(LegStatus::Ended(LegEndReason::Busy)))
        .advance_seconds(3);

    assert_eq!(call.get_status(), (Phase::Ended, Some(EndReason::Busy)));
}

#[test]
fn ringing_report_after_the_answer_is_ignored() {
    let call = build_dialing_call()
        .apply_input(CallInput::Carrier(LegStatus::Connected))
        .apply_input(CallInput::Carrier(LegStatus::Ringing));

    assert_eq!(call.get_status(), (Phase::Connected, None));
}
