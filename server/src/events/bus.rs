use std::{
    collections::HashMap,
    pin::Pin,
    sync::Arc,
    task::{Context, Poll},
};

use futures_util::Stream;
use parking_lot::Mutex;
use serde::{Deserialize, Serialize};
use tokio::sync::{broadcast, mpsc};

use super::{Event, Signal, relay::Relay};
use crate::db::{
    Database,
    ids::{SessionId, UserId},
};

/// A socket that falls this far behind is closed. Its app reconnects and refetches.
const SOCKET_BUFFER_SIZE: usize = 256;
const SIGNAL_BUFFER_SIZE: usize = 1024;

#[derive(Clone, Serialize, Deserialize)]
pub(super) enum BusMessage {
    Event(UserId, Event),
    Signal(Signal),
    /// Closes the sockets of one session, or of all the owner's sessions.
    Disconnect(UserId, Option<SessionId>),
}

/// Delivers to this instance directly, and to the others through PostgreSQL.
pub struct EventBus {
    subscribers: Arc<Subscribers>,
    relay: Relay,
}

impl EventBus {
    pub fn new(database: Database) -> Self {
        let subscribers = Arc::new(Subscribers {
            sockets: Mutex::default(),
            signals: broadcast::Sender::new(SIGNAL_BUFFER_SIZE),
        });
        Self {
            relay: Relay::spawn(database, subscribers.clone()),
            subscribers,
        }
    }

    /// Resolves once this instance receives the messages of other instances.
    pub async fn wait_until_listening(&self) {
        self.relay.wait_until_listening().await;
    }

    /// For a change that is already committed. Otherwise use `Transaction::publish_event`.
    pub fn publish_event(&self, user_id: UserId, event: Event) {
        self.send_message(BusMessage::Event(user_id, event));
    }

    pub fn send_signal(&self, signal: Signal) {
        self.send_message(BusMessage::Signal(signal));
    }

    pub fn disconnect_session(&self, user_id: UserId, session_id: SessionId) {
        self.send_message(BusMessage::Disconnect(user_id, Some(session_id)));
    }

    pub fn disconnect_user(&self, user_id: UserId) {
        self.send_message(BusMessage::Disconnect(user_id, None));
    }

    /// Has every app that is connected to this instance refetch.
    pub fn request_refetch(&self) {
        self.subscribers.request_refetch();
    }

    pub fn subscribe_to_signals(&self) -> broadcast::Receiver<Signal> {
        self.subscribers.signals.subscribe()
    }

    pub fn subscribe_to_events(&self, user_id: UserId, session_id: SessionId) -> EventStream {
        let (sender, receiver) = mpsc::channel(SOCKET_BUFFER_SIZE);
        let socket = Socket { session_id, sender };
        self.subscribers
            .sockets
            .lock()
            .entry(user_id)
            .or_default()
            .push(socket);
        EventStream {
            user_id,
            receiver,
            subscribers: self.subscribers.clone(),
        }
    }

    fn send_message(&self, message: BusMessage) {
        self.subscribers.deliver_message(&message);
        self.relay.forward_message(message);
    }
}

struct Socket {
    session_id: SessionId,
    sender: mpsc::Sender<Event>,
}

pub(super) struct Subscribers {
    sockets: Mutex<HashMap<UserId, Vec<Socket>>>,
    signals: broadcast::Sender<Signal>,
}

impl Subscribers {
    pub(super) fn deliver_message(&self, message: &BusMessage) {
        match message {
            BusMessage::Event(user_id, event) => {
                self.retain_sockets(*user_id, |socket| {
                    socket.sender.try_send(event.clone()).is_ok()
                });
            }
            BusMessage::Disconnect(user_id, session_id) => {
                self.retain_sockets(*user_id, |socket| {
                    session_id.is_some_and(|id| id != socket.session_id)
                });
            }
            BusMessage::Signal(signal) => {
                // An error only means that nothing is subscribed.
                let _ = self.signals.send(*signal);
            }
        }
    }

    /// Has every connected app refetch, after a gap in which events may have been lost.
    pub(super) fn request_refetch(&self) {
        let user_ids: Vec<UserId> = self.sockets.lock().keys().copied().collect();
        for user_id in user_ids {
            self.deliver_message(&BusMessage::Event(user_id, Event::Ready));
        }
    }

    fn retain_sockets(&self, user_id: UserId, predicate: impl FnMut(&Socket) -> bool) {
        let mut sockets = self.sockets.lock();
        if let Some(user_sockets) = sockets.get_mut(&user_id) {
            user_sockets.retain(predicate);
            if user_sockets.is_empty() {
                sockets.remove(&user_id);
            }
        }
    }
}

/// One socket's events. Ends when its session is revoked or its buffer overflows.
pub struct EventStream {
    user_id: UserId,
    receiver: mpsc::Receiver<Event>,
    subscribers: Arc<Subscribers>,
}

impl Stream for EventStream {
    type Item = Event;

    fn poll_next(mut self: Pin<&mut Self>, context: &mut Context<'_>) -> Poll<Option<Event>> {
        self.receiver.poll_recv(context)
    }
}

impl Drop for EventStream {
    fn drop(&mut self) {
        self.receiver.close();
        self.subscribers
            .retain_sockets(self.user_id, |socket| !socket.sender.is_closed());
    }
}
