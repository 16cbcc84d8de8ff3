//! One call's RTP socket.

use std::{
    io,
    net::SocketAddr,
    time::{Duration, Instant},
};

use anyhow::{bail, ensure};
use bytes::Bytes;
use rtp_types::{RtpPacket, RtpPacketBuilder};
use tokio::net::UdpSocket;

use super::{SipArgs, digits::DigitQueue, sdp::RemoteDescription};
use crate::{
    audio::{PCMU_PAYLOAD_TYPE, RtpSequencer, count_samples},
    providers::voice::AudioFrame,
};

const MAX_PACKET_SIZE: usize = 1500;

pub(super) struct RtpStream<'a> {
    args: &'a SipArgs,
    socket: UdpSocket,
    remote: Option<RemoteDescription>,
    ssrc: u32,
    sequence_number: u16,
    sequencer: RtpSequencer,
    /// The timestamp of the last audio packet, and when it was sent.
    last_audio: (u32, Instant),
    digits: DigitQueue,
    last_received_at: Instant,
}

impl<'a> RtpStream<'a> {
    pub(super) async fn bind(args: &'a SipArgs) -> anyhow::Result<Self> {
        let socket = bind_free_port(args).await?;
        // `try_send_to` fails until the runtime has seen the socket become writable.
        socket.writable().await?;
        Ok(Self {
            args,
            socket,
            remote: None,
            ssrc: rand::random(),
            sequence_number: rand::random(),
            sequencer: RtpSequencer::default(),
            last_audio: (0, Instant::now()),
            digits: DigitQueue::default(),
            last_received_at: Instant::now(),
        })
    }

    pub(super) fn get_port(&self) -> io::Result<u16> {
        Ok(self.socket.local_addr()?.port())
    }

    pub(super) fn get_remote(&self) -> Option<&RemoteDescription> {
        self.remote.as_ref()
    }

    /// `None`, from a message without SDP, keeps the current description.
    pub(super) fn update_remote(&mut self, remote: Option<RemoteDescription>) {
        if remote.is_some() {
            self.remote = remote;
            self.restart_media_timeout();
        }
    }

    pub(super) fn restart_media_timeout(&mut self) {
        self.last_received_at = Instant::now();
    }

    pub(super) fn check_media_timeout(&self) -> anyhow::Result<()> {
        let is_on_hold = self
            .remote
            .as_ref()
            .is_some_and(|remote| !(remote.is_sending && remote.is_receiving));
        let timeout = Duration::from_secs(self.args.rtp_timeout_seconds);
        ensure!(
            is_on_hold || self.last_received_at.elapsed() < timeout,
            "no RTP arrived for {timeout:?}"
        );
        Ok(())
    }

    /// Skips packets from other hosts, and RTCP, digits and comfort noise.
    pub(super) async fn receive_frame(&mut self) -> io::Result<AudioFrame> {
        let mut buffer = [0; MAX_PACKET_SIZE];
        loop {
            let (size, source) = self.socket.recv_from(&mut buffer).await?;
            if !self.is_expected_source(source) {
                continue;
            }
            self.restart_media_timeout();
            if let Ok(packet) = RtpPacket::parse(&buffer[..size])
                && packet.payload_type() == PCMU_PAYLOAD_TYPE
            {
                return Ok(AudioFrame {
                    timestamp: packet.timestamp(),
                    payload: Bytes::copy_from_slice(packet.payload()),
                });
            }
        }
    }

    fn is_expected_source(&self, source: SocketAddr) -> bool {
        let is_negotiated = self
            .remote
            .as_ref()
            .is_some_and(|remote| remote.address.ip() == source.ip().to_canonical());
        is_negotiated || self.args.is_trunk_address(source.ip())
    }

    /// Audio pauses while digits are sent.
    pub(super) fn send_frame(&mut self, frame: &AudioFrame) {
        let now = Instant::now();
        let Some(position) = self.sequencer.position_frame(frame, now) else {
            return;
        };
        self.last_audio = (position.timestamp, now);
        if !self.has_queued_digits() {
            self.send_packet(
                PCMU_PAYLOAD_TYPE,
                position.timestamp,
                position.is_first,
                &frame.payload,
            );
        }
    }

    pub(super) fn queue_digits(&mut self, digits: &str) {
        self.digits.push_digits(digits);
    }

    pub(super) fn has_queued_digits(&self) -> bool {
        !self.digits.is_empty()
    }

    pub(super) fn send_digit_packet(&mut self) {
        let (audio_timestamp, audio_sent_at) = self.last_audio;
        let timestamp = audio_timestamp.wrapping_add(count_samples(audio_sent_at.elapsed()) as u32);
        if let Some(packet) = self.digits.take_packet(timestamp)
            && let Some(payload_type) = self
                .remote
                .as_ref()
                .and_then(|remote| remote.event_payload_type)
        {
            self.send_packet(
                payload_type,
                packet.timestamp,
                packet.is_first,
                &packet.payload,
            );
        }
    }

    fn send_packet(&mut self, payload_type: u8, timestamp: u32, has_marker: bool, payload: &[u8]) {
        let Some(remote) = self.remote.as_ref().filter(|remote| remote.is_receiving) else {
            return;
        };
        self.sequence_number = self.sequence_number.wrapping_add(1);
        let packet = RtpPacketBuilder::<&[u8], &[u8]>::new()
            .payload_type(payload_type)
            .marker_bit(has_marker)
            .sequence_number(self.sequence_number)
            .timestamp(timestamp)
            .ssrc(self.ssrc)
            .payload(payload)
            .write_vec_unchecked();
        // A packet that cannot leave now is worthless later.
        let _ = self.socket.try_send_to(&packet, remote.address);
    }
}

/// Starts at a random even port, so that a new call does not receive an ended call's last packets.
async fn bind_free_port(args: &SipArgs) -> anyhow::Result<UdpSocket> {
    let ports = (args.rtp_min_port.next_multiple_of(2)..=args.rtp_max_port).step_by(2);
    let start_index = rand::random_range(0..ports.len());
    for port in ports
        .clone()
        .skip(start_index)
        .chain(ports.take(start_index))
    {
        if let Ok(socket) = UdpSocket::bind((args.sip_listen_address.ip(), port)).await {
            return Ok(socket);
        }
    }
    bail!("no port from RTP_MIN_PORT to RTP_MAX_PORT is free")
}
