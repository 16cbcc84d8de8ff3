//! Drives one str0m connection as the transport of a leg.

use std::{
    net::SocketAddr,
    sync::Arc,
    time::{Duration, Instant},
};

use anyhow::ensure;
use bytes::Bytes;
use str0m::{
    Candidate, Event, Input, Output, Rtc, RtcError,
    change::SdpOffer,
    media::{MediaKind, Mid},
    net::{Protocol, Receive},
    rtp::RtpWrite,
};
use tokio::{net::UdpSocket, sync::mpsc, time::sleep_until};

use super::{
    OfferRequest,
    route_table::{Datagram, RouteKey, RouteTable, SessionRoutes},
};
use crate::{
    audio::{PCMU_PAYLOAD_TYPE, RtpSequencer},
    providers::voice::{AudioFrame, LegCommand, LegEndReason, LegStatus, LegTransport},
};

/// Even a phone that sends no audio sends an ICE consent check every 2.5 s.
const INTERRUPTION_TIMEOUT: Duration = Duration::from_secs(5);

pub struct Session {
    rtc: Rtc,
    socket: Arc<UdpSocket>,
    local_address: SocketAddr,
    routes: SessionRoutes,
    transport: LegTransport,
    sequencer: RtpSequencer,
    audio_mid: Option<Mid>,
    /// `None` until connected, and while interrupted.
    interrupts_at: Option<Instant>,
}

impl Session {
    pub fn new(
        socket: Arc<UdpSocket>,
        local_address: SocketAddr,
        route_table: Arc<RouteTable>,
        transport: LegTransport,
    ) -> Self {
        let rtc = Rtc::builder()
            .set_ice_lite(true)
            .set_rtp_mode(true)
            .clear_codecs()
            .enable_pcmu(true, false)
            .build(Instant::now());
        Self {
            rtc,
            socket,
            local_address,
            routes: SessionRoutes::new(route_table),
            transport,
            sequencer: RtpSequencer::default(),
            audio_mid: None,
            interrupts_at: None,
        }
    }

    /// Returns when the leg is dropped or the phone closes the connection.
    pub async fn run(mut self, offers: mpsc::Receiver<OfferRequest>) {
        match self.exchange_packets(offers).await {
            Ok(()) => self
                .transport
                .send_status(LegStatus::Ended(LegEndReason::HungUp)),
            Err(error) => tracing::warn!("WebRTC session failed: {error:#}"),
        }
    }

    async fn exchange_packets(
        &mut self,
        mut offers: mpsc::Receiver<OfferRequest>,
    ) -> anyhow::Result<()> {
        self.rtc
            .add_local_candidate(Candidate::host(self.local_address, "udp")?);
        while let Some(rtc_deadline) = self.drain_output().await? {
            let deadline = rtc_deadline.min(self.interrupts_at.unwrap_or(rtc_deadline));
            tokio::select! {
                Some(datagram) = self.routes.receiver.recv() => self.handle_datagram(&datagram),
                command = self.transport.receive_command() => match command {
                    Some(LegCommand::Audio(frame)) => self.send_frame(&frame)?,
                    Some(_) => {}
                    None => break,
                },
                Some(request) = offers.recv() => {
                    let _ = request.answer_sender.send(self.accept_offer(&request.offer).ok());
                }
                () = sleep_until(deadline.into()) => self.handle_timeout()?,
            }
        }
        self.rtc.close()?;
        self.drain_output().await?;
        Ok(())
    }

    fn accept_offer(&mut self, offer: &str) -> anyhow::Result<String> {
        let offer = SdpOffer::from_sdp_string(offer)?;
        let answer = self.rtc.sdp_api().accept_offer(offer)?.to_sdp_string();
        ensure!(answer.contains("PCMU/8000"), "offer has no PCMU audio");
        let username = self.rtc.direct_api().local_ice_credentials().ufrag;
        self.routes.add_route(RouteKey::IceUsername(username));
        Ok(answer)
    }

    fn handle_datagram(&mut self, datagram: &Datagram) {
        let (source, now) = (datagram.source, Instant::now());
        let input = Receive::new(Protocol::Udp, source, self.local_address, &datagram.content)
            .map(|packet| Input::Receive(now, packet));
        let Some(input) = input.ok().filter(|input| self.rtc.accepts(input)) else {
            return;
        };
        if let Err(error) = self.rtc.handle_input(input) {
            tracing::debug!("datagram was discarded: {error}");
            return;
        }
        if datagram.is_stun() {
            self.routes.add_route(RouteKey::Source(source));
        }
        if self.rtc.is_connected() {
            self.record_activity(now);
        }
    }

    fn record_activity(&mut self, now: Instant) {
        let previous_deadline = self.interrupts_at.replace(now + INTERRUPTION_TIMEOUT);
        if previous_deadline.is_none() {
            self.transport.send_status(LegStatus::Connected);
        }
    }

    fn handle_timeout(&mut self) -> Result<(), RtcError> {
        let now = Instant::now();
        let expired_deadline = self.interrupts_at.take_if(|deadline| *deadline <= now);
        if expired_deadline.is_some() {
            self.transport.send_status(LegStatus::Interrupted);
        }
        self.rtc.handle_input(Input::Timeout(now))
    }

    fn send_frame(&mut self, frame: &AudioFrame) -> Result<(), RtcError> {
        let now = Instant::now();
        // str0m would queue frames while disconnected and play them late.
        if let Some(mid) = self.audio_mid.filter(|_| self.rtc.is_connected())
            && let Some(position) = self.sequencer.position_frame(frame, now)
            && let Some(stream) = self.rtc.direct_api().stream_tx_by_mid(mid, None)
        {
            let packet = RtpWrite::new(
                PCMU_PAYLOAD_TYPE.into(),
                position.sequence_number.into(),
                position.timestamp,
                now,
                &frame.payload[..],
            );
            stream.write_rtp(packet.marker(position.is_first));
        }
        // str0m transmits a written packet only after a timeout input.
        self.rtc.handle_input(Input::Timeout(now))
    }

    /// Returns str0m's next deadline, or `None` once the connection is closed.
    async fn drain_output(&mut self) -> Result<Option<Instant>, RtcError> {
        loop {
            match self.rtc.poll_output()? {
                Output::Timeout(deadline) => return Ok(self.rtc.is_alive().then_some(deadline)),
                Output::Transmit(packet) => {
                    // A failed send is packet loss, which ICE and the timeouts handle.
                    let _ = self
                        .socket
                        .send_to(&packet.contents, packet.destination)
                        .await;
                }
                Output::Event(Event::Closed) => return Ok(None),
                Output::Event(event) => self.handle_event(event),
            }
        }
    }

    fn handle_event(&mut self, event: Event) {
        match event {
            Event::Connected => self.record_activity(Instant::now()),
            Event::MediaAdded(media) if media.kind == MediaKind::Audio => {
                self.audio_mid = Some(media.mid);
            }
            Event::RtpPacket(packet) if *packet.header.payload_type == PCMU_PAYLOAD_TYPE => {
                self.transport.send_audio(AudioFrame {
                    timestamp: packet.header.timestamp,
                    payload: Bytes::from_owner(packet.payload),
                });
            }
            _ => {}
        }
    }
}
