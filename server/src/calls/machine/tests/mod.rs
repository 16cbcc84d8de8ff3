mod inbound;
mod outbound;
mod properties;
mod screening;

use jiff::{SignedDuration, Timestamp};
use uuid::Uuid;

use super::{CallInput, CallMachine, CallStart, Phase};
use crate::{
    calls::models::EndReason,
    db::ids::SessionId,
    providers::voice::{LegEndReason, LegStatus},
};

const FIRST_PHONE: SessionId = SessionId(Uuid::from_u128(1));
const SECOND_PHONE: SessionId = SessionId(Uuid::from_u128(2));
const APP_CONNECTED: CallInput = CallInput::App(LegStatus::Connected);
const CARRIER_HUNG_UP: CallInput = CallInput::Carrier(LegStatus::Ended(LegEndReason::HungUp));

/// A machine and its clock.
#[derive(Clone, Copy, Debug)]
struct TestCall {
    machine: CallMachine,
    now: Timestamp,
}

impl TestCall {
    fn new(start: CallStart) -> Self {
        let now = Timestamp::UNIX_EPOCH;
        let machine = CallMachine::new(start, now);
        Self { machine, now }
    }

    fn apply_input(self, input: CallInput) -> Self {
        let machine = self.machine.apply_input(input, self.now);
        Self { machine, ..self }
    }

    fn advance_seconds(self, seconds: i64) -> Self {
        let now = self.now + SignedDuration::from_secs(seconds);
        Self { now, ..self }.apply_input(CallInput::Tick)
    }

    fn get_status(self) -> (Phase, Option<EndReason>) {
        (self.machine.phase, self.machine.end_reason)
    }
}
