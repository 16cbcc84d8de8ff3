use bytes::Bytes;
use tokio::sync::mpsc;

use crate::phone::E164;

/// About 5 s of audio.
const CHANNEL_CAPACITY: usize = 288;
/// Slots that audio never takes, so that a backlog of frames drops no command or event.
const CONTROL_RESERVE: usize = 32;

/// G.711 µ-law samples at 8 kHz, usually 20 ms of them.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct AudioFrame {
    /// Index of the first sample, on the source's own clock. It reveals loss and reordering.
    pub timestamp: u32,
    pub payload: Bytes,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum CallRejection {
    Blocked,
    UnknownNumber,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub enum LegCommand {
    Audio(AudioFrame),
    /// Tells an inbound caller that the line is ringing.
    Ring,
    /// Does nothing on a leg that is connected already.
    Answer,
    Reject(CallRejection),
    /// Keypad characters: `0` to `9`, `*` and `#`.
    SendDigits(String),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum LegEndReason {
    HungUp,
    Busy,
    NoAnswer,
    Failed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum LegStatus {
    /// The called phone is ringing.
    Ringing,
    /// The other end answered, or its audio path is working again.
    Connected,
    /// Packets stopped arriving. The leg may still recover.
    Interrupted,
    Ended(LegEndReason),
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub enum LegEvent {
    Audio(AudioFrame),
    Status(LegStatus),
}

/// One end of a leg. Sending never waits.
pub struct LegChannel<Outgoing, Incoming> {
    sender: mpsc::Sender<Outgoing>,
    receiver: mpsc::Receiver<Incoming>,
}

/// The call's end of its connection to one party. Dropping it hangs up; an inbound call that was
/// neither answered nor rejected is then refused as a temporary failure.
pub type CallLeg = LegChannel<LegCommand, LegEvent>;

/// The end of a leg that WebRTC, SIP or a fake holds.
pub type LegTransport = LegChannel<LegEvent, LegCommand>;

pub fn create_leg() -> (CallLeg, LegTransport) {
    let (command_sender, command_receiver) = mpsc::channel(CHANNEL_CAPACITY);
    let (event_sender, event_receiver) = mpsc::channel(CHANNEL_CAPACITY);
    let leg = CallLeg {
        sender: command_sender,
        receiver: event_receiver,
    };
    let transport = LegTransport {
        sender: event_sender,
        receiver: command_receiver,
    };
    (leg, transport)
}

impl<Outgoing, Incoming> LegChannel<Outgoing, Incoming> {
    fn send_message(&self, message: Outgoing, reserved_slot_count: usize) {
        if self.sender.capacity() > reserved_slot_count {
            // An error means that the other end is dropped, which the receiving half reports.
            let _ = self.sender.try_send(message);
        }
    }
}

impl CallLeg {
    pub fn send_audio(&self, frame: AudioFrame) {
        self.send_message(LegCommand::Audio(frame), CONTROL_RESERVE);
    }

    pub fn send_command(&self, command: LegCommand) {
        self.send_message(command, 0);
    }

    /// A transport that was dropped without reporting its end counts as failed.
    pub async fn receive_event(&mut self) -> LegEvent {
        let failure = LegEvent::Status(LegStatus::Ended(LegEndReason::Failed));
        self.receiver.recv().await.unwrap_or(failure)
    }
}

/// Never resolves without a leg, for use in `select!`.
pub async fn receive_optional_event(leg: Option<&mut CallLeg>) -> LegEvent {
    match leg {
        Some(leg) => leg.receive_event().await,
        None => std::future::pending().await,
    }
}

impl LegTransport {
    pub fn send_audio(&self, frame: AudioFrame) {
        self.send_message(LegEvent::Audio(frame), CONTROL_RESERVE);
    }

    pub fn send_status(&self, status: LegStatus) {
        self.send_message(LegEvent::Status(status), 0);
    }

    /// Returns `None` once the call has hung up.
    pub async fn receive_command(&mut self) -> Option<LegCommand> {
        self.receiver.recv().await
    }
}

pub struct InboundCall {
    /// As the carrier gave it; `RemoteAddress::from_carrier` classifies it.
    pub from: String,
    pub to: E164,
    /// From 0 to 1.
    pub spam_score: f64,
    pub leg: CallLeg,
}

pub trait VoiceProvider: Send + Sync {
    /// Starts dialing. The leg reports progress and failure.
    fn place_call(&self, from: &E164, to: &E164) -> CallLeg;
}
