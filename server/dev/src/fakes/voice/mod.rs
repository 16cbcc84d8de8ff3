//! A carrier whose customers are simulated phones.

mod phone;

use std::sync::Arc;

use parking_lot::Mutex;
use serde::Serialize;
use shopbell::{
    audio::AudioClip,
    messages::Direction,
    phone::E164,
    providers::voice::{CallLeg, LegEndReason, LegStatus, VoiceProvider, create_leg},
};
use tokio::{runtime::Handle, sync::mpsc};
use uuid::Uuid;

pub use self::phone::CustomerAction;
use self::phone::CustomerPhone;
use super::faults::SharedFaults;

const MAX_ENDED_CALL_COUNT: usize = 100;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize)]
#[serde(rename_all = "snake_case")]
pub enum FakeCallState {
    Dialing,
    Ringing,
    /// For an inbound call, the owner, the screening prompt or voicemail has answered.
    Connected,
    Rejected,
    Ended,
}

/// A call as the customer's phone shows it.
#[derive(Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct FakeCallStatus {
    pub id: Uuid,
    /// From the business line's side.
    pub direction: Direction,
    pub line: E164,
    pub customer_number: String,
    pub state: FakeCallState,
    /// The keys that the owner has pressed.
    pub digits: String,
}

pub struct FakeCall {
    status: Mutex<FakeCallStatus>,
    heard_samples: Mutex<Vec<u8>>,
    actions: mpsc::UnboundedSender<CustomerAction>,
}

impl FakeCall {
    pub fn get_status(&self) -> FakeCallStatus {
        self.status.lock().clone()
    }

    /// Returns at least the last 6 s that the customer heard.
    pub fn get_heard_audio(&self) -> AudioClip {
        AudioClip::from_ulaw(self.heard_samples.lock().clone())
    }

    /// Does nothing once the call has ended.
    pub fn perform_action(&self, action: CustomerAction) {
        let _ = self.actions.send(action);
    }
}

pub struct FakeVoice {
    faults: SharedFaults,
    /// Oldest first.
    calls: Mutex<Vec<Arc<FakeCall>>>,
    runtime: Handle,
}

impl FakeVoice {
    pub fn new(faults: SharedFaults) -> Self {
        Self {
            faults,
            calls: Mutex::default(),
            runtime: Handle::current(),
        }
    }

    /// With `transcript`, the customer speaks after each beep.
    pub fn open_call(
        &self,
        direction: Direction,
        line: &E164,
        customer_number: &str,
        transcript: Option<String>,
    ) -> (Arc<FakeCall>, CallLeg) {
        let ((leg, transport), (action_sender, actions)) =
            (create_leg(), mpsc::unbounded_channel());
        let call = Arc::new(FakeCall {
            status: Mutex::new(FakeCallStatus {
                id: Uuid::new_v4(),
                direction,
                line: line.clone(),
                customer_number: customer_number.to_owned(),
                state: FakeCallState::Dialing,
                digits: String::new(),
            }),
            heard_samples: Mutex::default(),
            actions: action_sender,
        });
        self.runtime
            .spawn(CustomerPhone::new(call.clone(), transport, transcript).run(actions));
        self.add_call(call.clone());
        (call, leg)
    }

    fn add_call(&self, call: Arc<FakeCall>) {
        let mut calls = self.calls.lock();
        let old_call_count = calls.len().saturating_sub(MAX_ENDED_CALL_COUNT);
        calls
            .extract_if(..old_call_count, |call| call.actions.is_closed())
            .for_each(drop);
        calls.push(call);
    }

    pub fn find_call(&self, id: Uuid) -> Option<Arc<FakeCall>> {
        let calls = self.calls.lock();
        calls
            .iter()
            .find(|call| call.status.lock().id == id)
            .cloned()
    }

    /// Newest first.
    pub fn list_calls(&self) -> Vec<Arc<FakeCall>> {
        self.calls.lock().iter().rev().cloned().collect()
    }
}

impl VoiceProvider for FakeVoice {
    fn place_call(&self, from: &E164, to: &E164) -> CallLeg {
        let (call, leg) = self.open_call(Direction::Out, from, to.as_str(), None);
        let faults = self.faults.read();
        let is_refused =
            faults.carrier_unavailable || faults.rejected_numbers.contains(&to.to_string());
        call.perform_action(CustomerAction::ReportStatus(if is_refused {
            LegStatus::Ended(LegEndReason::Failed)
        } else {
            LegStatus::Ringing
        }));
        leg
    }
}
