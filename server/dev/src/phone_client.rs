//! The WebRTC side of an owner's phone, for tests and benchmarks.

use std::{net::Ipv4Addr, sync::Arc, time::Instant};

use anyhow::Context;
use bytes::Bytes;
use parking_lot::Mutex;
use shopbell::audio::PCMU_PAYLOAD_TYPE;
use str0m::{
    Candidate, Event, Input, Output, Rtc,
    change::{SdpAnswer, SdpPendingOffer},
    media::{Direction, MediaKind, Mid},
    net::{Protocol, Receive},
    rtp::RtpWrite,
};
use tokio::{net::UdpSocket, sync::mpsc, time::timeout_at};
use tokio_util::task::AbortOnDropHandle;

/// Dropping it is a phone that loses power: the server is not told.
pub struct PhoneClient {
    /// The SDP offer that awaits its answer.
    pub offer: String,
    /// The payload of each received frame.
    pub frames: mpsc::UnboundedReceiver<Bytes>,
    pending_offer: Option<SdpPendingOffer>,
    connection: Arc<Mutex<Connection>>,
    network_task: Option<AbortOnDropHandle<anyhow::Result<()>>>,
}

impl PhoneClient {
    pub async fn create_offer() -> anyhow::Result<Self> {
        let builder = Rtc::builder().set_rtp_mode(true).clear_codecs();
        let mut rtc = builder.enable_pcmu(true, false).build(Instant::now());
        let mut changes = rtc.sdp_api();
        let mid = changes.add_media(MediaKind::Audio, Direction::SendRecv, None, None, None);
        let (offer, pending_offer) = changes.apply().context("offer is empty")?;
        let (frame_sender, frames) = mpsc::unbounded_channel();
        let connection = Connection {
            rtc,
            mid,
            socket: bind_socket().await?,
            frame_sender,
            sent_frame_count: 0,
            sent_sample_count: 0,
        };
        Ok(Self {
            offer: offer.to_sdp_string(),
            frames,
            pending_offer: Some(pending_offer),
            connection: Arc::new(Mutex::new(connection)),
            network_task: None,
        })
    }

    /// Starts to connect.
    pub fn accept_answer(&mut self, answer: &str) -> anyhow::Result<()> {
        let pending_offer = self.pending_offer.take().context("no offer is pending")?;
        let mut connection = self.connection.lock();
        let candidate = Candidate::host(connection.socket.local_addr()?, "udp")?;
        let changes = connection.rtc.sdp_api();
        changes.accept_answer(pending_offer, SdpAnswer::from_sdp_string(answer)?)?;
        connection.rtc.add_local_candidate(candidate);
        let task = tokio::spawn(exchange_packets(self.connection.clone()));
        self.network_task = Some(AbortOnDropHandle::new(task));
        Ok(())
    }

    /// Moves to another address, and replaces `offer` with one that restarts ICE.
    pub async fn change_network(&mut self) -> anyhow::Result<()> {
        self.network_task = None;
        let socket = bind_socket().await?;
        let mut connection = self.connection.lock();
        connection.socket = socket;
        let mut changes = connection.rtc.sdp_api();
        changes.ice_restart(false);
        let (offer, pending_offer) = changes.apply().context("offer is empty")?;
        (self.offer, self.pending_offer) = (offer.to_sdp_string(), Some(pending_offer));
        Ok(())
    }

    pub fn send_frame(&self, payload: &[u8]) -> anyhow::Result<()> {
        self.connection.lock().send_frame(payload)
    }

    /// Closes the connection as `RTCPeerConnection.close` does.
    pub fn close_connection(self) -> anyhow::Result<()> {
        let mut connection = self.connection.lock();
        connection.rtc.close()?;
        connection.flush_output().map(drop)
    }
}

async fn bind_socket() -> std::io::Result<Arc<UdpSocket>> {
    let socket = UdpSocket::bind((Ipv4Addr::LOCALHOST, 0)).await?;
    socket.writable().await?;
    Ok(Arc::new(socket))
}

async fn exchange_packets(connection: Arc<Mutex<Connection>>) -> anyhow::Result<()> {
    let (socket, mut buffer) = (connection.lock().socket.clone(), [0; 2000]);
    let local_address = socket.local_addr()?;
    loop {
        let deadline = connection.lock().flush_output()?;
        if let Ok(result) = timeout_at(deadline.into(), socket.recv_from(&mut buffer)).await {
            let (size, source) = result?;
            let packet = Receive::new(Protocol::Udp, source, local_address, &buffer[..size])?;
            let input = Input::Receive(Instant::now(), packet);
            connection.lock().rtc.handle_input(input)?;
        }
    }
}

struct Connection {
    rtc: Rtc,
    mid: Mid,
    socket: Arc<UdpSocket>,
    frame_sender: mpsc::UnboundedSender<Bytes>,
    sent_frame_count: u64,
    sent_sample_count: u32,
}

impl Connection {
    fn send_frame(&mut self, payload: &[u8]) -> anyhow::Result<()> {
        self.sent_frame_count += 1;
        let packet = RtpWrite::new(
            PCMU_PAYLOAD_TYPE.into(),
            self.sent_frame_count.into(),
            self.sent_sample_count,
            Instant::now(),
            payload,
        );
        self.sent_sample_count += payload.len() as u32;
        let mut streams = self.rtc.direct_api();
        let stream = streams.stream_tx_by_mid(self.mid, None);
        stream.context("audio is not negotiated")?.write_rtp(packet);
        self.flush_output().map(drop)
    }

    /// Returns str0m's next deadline.
    fn flush_output(&mut self) -> anyhow::Result<Instant> {
        self.rtc.handle_input(Input::Timeout(Instant::now()))?;
        loop {
            match self.rtc.poll_output()? {
                Output::Timeout(deadline) => return Ok(deadline),
                Output::Transmit(packet) => {
                    self.socket
                        .try_send_to(&packet.contents, packet.destination)?;
                }
                Output::Event(Event::RtpPacket(packet)) => {
                    self.frame_sender.send(Bytes::from_owner(packet.payload))?;
                }
                Output::Event(_) => {}
            }
        }
    }
}
