use proptest::{collection::vec, prelude::*, sample::select, test_runner::RngSeed};

use super::*;
use crate::{
    calls::{machine::Effect, models::CallState},
    messages::Direction,
};

/// Longer than every timeout.
const DAY_SECONDS: i64 = 86_400;
const PHASE_COUNT: usize = 12;

fn generate_input() -> impl Strategy<Value = CallInput> {
    let status = select(vec![
        LegStatus::Ringing,
        LegStatus::Connected,
        LegStatus::Interrupted,
        LegStatus::Ended(LegEndReason::HungUp),
        LegStatus::Ended(LegEndReason::Busy),
        LegStatus::Ended(LegEndReason::NoAnswer),
        LegStatus::Ended(LegEndReason::Failed),
    ]);
    let frequent_input = select(vec![
        APP_CONNECTED,
        CallInput::Tick,
        CallInput::Answer(FIRST_PHONE),
        CallInput::Answer(SECOND_PHONE),
        CallInput::Decline,
        CallInput::HangUp(FIRST_PHONE),
        CallInput::PromptFinished,
        CallInput::SpeechDetected,
        CallInput::RecordingFinished,
        CallInput::NameProcessed,
        CallInput::LineBusy,
    ]);
    prop_oneof![
        20 => frequent_input,
        4 => status.clone().prop_map(CallInput::App),
        3 => status.prop_map(CallInput::Carrier),
        1 => Just(CallInput::AccountSuspended),
        1 => Just(CallInput::Interrupt),
    ]
}

/// Every state of a call under random inputs and delays, with the input that led to it.
fn generate_history() -> impl Strategy<Value = Vec<(CallInput, TestCall)>> {
    let start = select(vec![
        CallStart::Ring,
        CallStart::Screen,
        CallStart::Voicemail,
        CallStart::LineBusy,
        CallStart::Outbound(FIRST_PHONE),
    ]);
    (start, vec((generate_input(), 0..8_i64), 0..30)).prop_map(|(start, steps)| {
        let mut call = TestCall::new(start);
        let mut history = vec![(CallInput::Tick, call)];
        for (input, delay_seconds) in steps {
            call.now += SignedDuration::from_secs(delay_seconds);
            call = call.apply_input(input);
            history.push((input, call));
        }
        history
    })
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 3000,
        rng_seed: RngSeed::Fixed(4),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn timeouts_alone_close_both_legs(history in generate_history()) {
        let (_, last_call) = history[history.len() - 1];

        let call = (0..PHASE_COUNT).fold(last_call, |call, _| call.advance_seconds(DAY_SECONDS));

        prop_assert_eq!(call.machine.list_entry_effects(), [Effect::CloseApp, Effect::CloseCarrier]);
    }

    #[test]
    fn ended_call_never_changes(history in generate_history()) {
        let mut ended_progress: Vec<_> = history
            .iter()
            .map(|(_, call)| call.machine.get_progress())
            .skip_while(|progress| progress.state != CallState::Ended)
            .collect();

        ended_progress.dedup();

        prop_assert!(ended_progress.len() <= 1);
    }

    #[test]
    fn owner_inputs_never_disconnect_a_waiting_caller(history in generate_history()) {
        let ending = history.iter().find(|(_, call)| call.machine.phase == Phase::Ended);

        if let Some((input, call)) = ending
            && call.machine.direction == Direction::In
            && call.machine.connected_at.is_none()
        {
            prop_assert!(!matches!(
                input,
                CallInput::App(_) | CallInput::Answer(_) | CallInput::Decline | CallInput::HangUp(_)
            ));
        }
    }
}
