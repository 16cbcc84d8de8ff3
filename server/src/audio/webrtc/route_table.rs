//! Finds the session that a datagram belongs to: STUN by its user name, the rest by its source.

use std::{
    collections::{HashMap, VecDeque},
    net::SocketAddr,
    sync::Arc,
};

use bytes::Bytes;
use parking_lot::RwLock;
use str0m::ice::StunMessage;
use tokio::sync::mpsc;

const DATAGRAM_BUFFER_SIZE: usize = 128;
/// A phone adds an address per network and a user name per ICE restart.
const MAX_KEYS_PER_SESSION: usize = 32;

pub struct Datagram {
    pub source: SocketAddr,
    pub content: Bytes,
}

impl Datagram {
    /// RFC 7983 tells STUN from DTLS and RTP by the first byte.
    pub fn is_stun(&self) -> bool {
        matches!(self.content.first(), Some(0..=3))
    }

    fn find_local_username(&self) -> Option<String> {
        if !self.is_stun() {
            return None;
        }
        let message = StunMessage::parse(&self.content).ok()?;
        let (local_username, _remote_username) = message.split_username()?;
        Some(local_username.to_owned())
    }
}

#[derive(Clone, PartialEq, Eq, Hash)]
pub enum RouteKey {
    IceUsername(String),
    Source(SocketAddr),
}

#[derive(Default)]
pub struct RouteTable(RwLock<HashMap<RouteKey, mpsc::Sender<Datagram>>>);

impl RouteTable {
    /// Drops a datagram that has no session, or whose session is not keeping up.
    pub fn deliver_datagram(&self, datagram: Datagram) {
        let key = datagram
            .find_local_username()
            .map_or(RouteKey::Source(datagram.source), RouteKey::IceUsername);
        if let Some(sender) = self.0.read().get(&key) {
            let _ = sender.try_send(datagram);
        }
    }
}

/// One session's entries in the table. Dropping it removes them.
pub struct SessionRoutes {
    table: Arc<RouteTable>,
    /// Least recently added first.
    keys: VecDeque<RouteKey>,
    sender: mpsc::Sender<Datagram>,
    pub receiver: mpsc::Receiver<Datagram>,
}

impl SessionRoutes {
    pub fn new(table: Arc<RouteTable>) -> Self {
        let (sender, receiver) = mpsc::channel(DATAGRAM_BUFFER_SIZE);
        Self {
            table,
            keys: VecDeque::new(),
            sender,
            receiver,
        }
    }

    pub fn add_route(&mut self, key: RouteKey) {
        self.keys.retain(|existing_key| *existing_key != key);
        self.keys.push_back(key.clone());
        self.table.0.write().insert(key, self.sender.clone());
        self.remove_oldest_routes(MAX_KEYS_PER_SESSION);
    }

    fn remove_oldest_routes(&mut self, retained_count: usize) {
        let mut senders = self.table.0.write();
        let removed_count = self.keys.len().saturating_sub(retained_count);
        for key in self.keys.drain(..removed_count) {
            // A newer session may have taken over the source address.
            if senders
                .get(&key)
                .is_some_and(|sender| sender.same_channel(&self.sender))
            {
                senders.remove(&key);
            }
        }
    }
}

impl Drop for SessionRoutes {
    fn drop(&mut self) {
        self.remove_oldest_routes(0);
    }
}
