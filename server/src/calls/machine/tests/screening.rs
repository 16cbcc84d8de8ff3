use super::*;

fn build_recording_call() -> TestCall {
    TestCall::new(CallStart::Screen).apply_input(CallInput::PromptFinished)
}

fn build_named_call() -> TestCall {
    build_recording_call()
        .apply_input(CallInput::SpeechDetected)
        .apply_input(CallInput::RecordingFinished)
}

#[test]
fn silent_caller_is_screened_out() {
    let call = build_recording_call().advance_seconds(6);

    assert_eq!(call.get_status(), (Phase::Closing, Some(EndReason::NoName)));
}

#[test]
fn slow_transcription_still_rings() {
    let call = build_named_call().advance_seconds(3);

    assert_eq!(call.get_status(), (Phase::Ringing, None));
}

#[test]
fn late_transcript_does_not_restart_the_ring() {
    let ringing_call = build_named_call().advance_seconds(3);

    let call = ringing_call
        .advance_seconds(10)
        .apply_input(CallInput::NameProcessed);

    assert_eq!(
        call.machine.get_progress(),
        ringing_call.machine.get_progress()
    );
}
