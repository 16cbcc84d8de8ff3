//! The WebRTC endpoint: every phone's audio on one UDP port, with one task per leg.

mod route_table;
mod session;

use std::{
    net::{IpAddr, SocketAddr},
    sync::Arc,
};

use anyhow::Context;
use bytes::Bytes;
use tokio::{
    net::UdpSocket,
    runtime::Handle,
    sync::{mpsc, oneshot},
};
use tokio_util::task::{AbortOnDropHandle, TaskTracker};

use self::{
    route_table::{Datagram, RouteTable},
    session::Session,
};
use crate::providers::voice::{CallLeg, create_leg};

const MAX_DATAGRAM_SIZE: usize = 2000;
/// Holds the packets of hundreds of calls through a scheduling delay. The kernel may grant less.
const RECEIVE_BUFFER_SIZE: usize = 4 * 1024 * 1024;

pub struct WebRtcEndpoint {
    socket: Arc<UdpSocket>,
    advertised_address: SocketAddr,
    routes: Arc<RouteTable>,
    sessions: TaskTracker,
    runtime: Handle,
    _receive_task: AbortOnDropHandle<()>,
}

impl WebRtcEndpoint {
    /// `advertised_ip` is the address at which phones reach the port of `bind_address`.
    pub async fn bind(bind_address: SocketAddr, advertised_ip: IpAddr) -> anyhow::Result<Self> {
        let socket = UdpSocket::bind(bind_address)
            .await
            .with_context(|| format!("cannot listen on MEDIA_PORT at {bind_address}"))?;
        socket2::SockRef::from(&socket).set_recv_buffer_size(RECEIVE_BUFFER_SIZE)?;
        let advertised_address = SocketAddr::new(advertised_ip, socket.local_addr()?.port());
        str0m::Candidate::host(advertised_address, "udp")
            .with_context(|| format!("phones cannot reach MEDIA_PUBLIC_IP {advertised_ip}"))?;

        let (socket, routes) = (Arc::new(socket), Arc::<RouteTable>::default());
        let receive_task = tokio::spawn(receive_datagrams(socket.clone(), routes.clone()));
        Ok(Self {
            socket,
            advertised_address,
            routes,
            sessions: TaskTracker::new(),
            runtime: Handle::current(),
            _receive_task: AbortOnDropHandle::new(receive_task),
        })
    }

    /// Returns the leg and the SDP answer, or `None` unless `offer` is a valid offer of PCMU audio.
    pub async fn open_leg(&self, offer: String) -> Option<(WebRtcLeg, String)> {
        let (leg, transport) = create_leg();
        let (offer_sender, offer_receiver) = mpsc::channel(1);
        let (socket, routes) = (self.socket.clone(), self.routes.clone());
        let local_address = self.advertised_address;
        let task = async move {
            let session = Session::new(socket, local_address, routes, transport);
            session.run(offer_receiver).await;
        };
        self.sessions.spawn_on(task, &self.runtime);
        let webrtc_leg = WebRtcLeg { leg, offer_sender };
        let answer = webrtc_leg.accept_offer(offer).await?;
        Some((webrtc_leg, answer))
    }

    pub fn count_open_legs(&self) -> usize {
        self.sessions.len()
    }
}

async fn receive_datagrams(socket: Arc<UdpSocket>, routes: Arc<RouteTable>) {
    let mut buffer = [0; MAX_DATAGRAM_SIZE];
    loop {
        match socket.recv_from(&mut buffer).await {
            Ok((size, source)) => routes.deliver_datagram(Datagram {
                source,
                content: Bytes::copy_from_slice(&buffer[..size]),
            }),
            Err(error) => tracing::warn!("receive on MEDIA_PORT failed: {error}"),
        }
    }
}

struct OfferRequest {
    offer: String,
    answer_sender: oneshot::Sender<Option<String>>,
}

pub struct WebRtcLeg {
    pub leg: CallLeg,
    offer_sender: mpsc::Sender<OfferRequest>,
}

impl WebRtcLeg {
    /// Returns the SDP answer. An offer with new ICE credentials restarts ICE.
    pub async fn accept_offer(&self, offer: String) -> Option<String> {
        let (answer_sender, answer_receiver) = oneshot::channel();
        let request = OfferRequest {
            offer,
            answer_sender,
        };
        self.offer_sender.send(request).await.ok()?;
        answer_receiver.await.ok()?
    }
}
