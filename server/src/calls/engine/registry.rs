use std::{collections::HashMap, sync::Arc};

use parking_lot::Mutex;
use tokio::sync::mpsc;

use super::commands::CommandRequest;
use crate::{
    audio::AudioClip,
    calls::{machine::CallInput, models::CallHeader},
    db::ids::{CallId, UserId},
};

pub enum DriverMessage {
    Command(CommandRequest),
    Input(CallInput),
    GreetingLoaded(AudioClip),
}

pub type DriverSender = mpsc::UnboundedSender<DriverMessage>;
pub type DriverReceiver = mpsc::UnboundedReceiver<DriverMessage>;

/// The calls that this instance holds.
#[derive(Default)]
pub struct CallRegistry(Mutex<HashMap<CallId, (UserId, DriverSender)>>);

impl CallRegistry {
    pub fn register_call(self: &Arc<Self>, header: &CallHeader) -> (Registration, DriverReceiver) {
        let (sender, receiver) = mpsc::unbounded_channel();
        let entry = (header.user_id, sender.clone());
        self.0.lock().insert(header.id, entry);
        let registration = Registration {
            registry: self.clone(),
            call_id: header.id,
            sender,
        };
        (registration, receiver)
    }

    pub fn find_driver(&self, user_id: UserId, call_id: CallId) -> Option<DriverSender> {
        let (owner_id, sender) = self.0.lock().get(&call_id)?.clone();
        (owner_id == user_id).then_some(sender)
    }

    pub fn list_call_ids(&self) -> Vec<CallId> {
        self.0.lock().keys().copied().collect()
    }

    pub fn interrupt_calls(&self) {
        for (_, sender) in self.0.lock().values() {
            let _ = sender.send(DriverMessage::Input(CallInput::Interrupt));
        }
    }
}

/// Dropping it, also in a panic, removes the call and so lets its lease expire.
pub struct Registration {
    registry: Arc<CallRegistry>,
    call_id: CallId,
    pub sender: DriverSender,
}

impl Drop for Registration {
    fn drop(&mut self) {
        self.registry.0.lock().remove(&self.call_id);
    }
}
