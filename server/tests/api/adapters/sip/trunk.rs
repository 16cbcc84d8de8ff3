//! The trunk's side of a call, written as plain SIP text over UDP.

use std::{net::SocketAddr, sync::Arc};

use async_trait::async_trait;
use rtp_types::{RtpPacket, RtpPacketBuilder};
use shopbell::{
    adapters::sip::{SipArgs, SipTrunk},
    phone::Country,
    providers::{
        carrier_events::CarrierEventHandler,
        messaging::{DeliveryReceipt, InboundMessage},
        voice::{CallLeg, InboundCall, LegEvent, LegStatus},
    },
};
use tokio::{net::UdpSocket, sync::mpsc, time::timeout};

use crate::support::WAIT_TIMEOUT;

pub const BUSINESS_NUMBER: &str = "+14155550142";
pub const CUSTOMER_NUMBER: &str = "+14155550101";

struct CallCollector(mpsc::UnboundedSender<InboundCall>);

#[async_trait]
impl CarrierEventHandler for CallCollector {
    async fn handle_message(&self, _message: InboundMessage) -> anyhow::Result<()> {
        anyhow::bail!("SIP delivers no messages")
    }

    async fn handle_receipt(&self, _receipt: DeliveryReceipt) -> anyhow::Result<()> {
        anyhow::bail!("SIP delivers no receipts")
    }

    async fn handle_call(&self, call: InboundCall) -> anyhow::Result<()> {
        self.0
            .send(call)
            .map_err(|_| anyhow::anyhow!("test has ended"))
    }
}

pub struct SipMessage(pub String);

impl SipMessage {
    pub fn get_header(&self, name: &str) -> &str {
        let value = self
            .0
            .lines()
            .find_map(|line| line.strip_prefix(name)?.strip_prefix(": "));
        value.unwrap_or_else(|| panic!("no {name} header in {}", self.0))
    }
}

pub struct ScriptedTrunk {
    pub adapter: SipTrunk,
    pub socket: UdpSocket,
    adapter_address: SocketAddr,
    rtp_socket: UdpSocket,
    calls: mpsc::UnboundedReceiver<InboundCall>,
}

pub async fn bind_socket() -> UdpSocket {
    UdpSocket::bind("127.0.0.1:0").await.unwrap()
}

impl ScriptedTrunk {
    pub async fn spawn(change_args: impl FnOnce(&mut SipArgs)) -> Self {
        let (socket, rtp_socket) = (bind_socket().await, bind_socket().await);
        let adapter_address = bind_socket().await.local_addr().unwrap();
        let mut args = SipArgs {
            sip_trunk_host: socket.local_addr().unwrap().into(),
            sip_trunk_networks: vec![adapter_address.ip().into()],
            sip_public_ip: adapter_address.ip(),
            sip_listen_address: adapter_address,
            sip_username: Some("shopbell".into()),
            sip_password: Some("password".into()),
            sip_register: false,
            rtp_min_port: 20_000,
            rtp_max_port: 29_999,
            rtp_timeout_seconds: 60,
        };
        change_args(&mut args);
        let adapter = SipTrunk::bind(&args, Country::US).await.unwrap();
        let (call_sender, calls) = mpsc::unbounded_channel();
        adapter
            .start_receiving(Arc::new(CallCollector(call_sender)))
            .unwrap();
        Self {
            adapter,
            socket,
            adapter_address,
            rtp_socket,
            calls,
        }
    }

    pub fn build_sdp(&self, direction: &str) -> String {
        format!(
            "v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nc=IN IP4 127.0.0.1\r\nt=0 0\r\n\
             m=audio {} RTP/AVP 0 96\r\na=rtpmap:96 telephone-event/8000\r\na={direction}\r\n",
            self.rtp_socket.local_addr().unwrap().port()
        )
    }

    async fn send_message(&self, head: String, body: &str) {
        let message = format!(
            "{head}Contact: <sip:{}>\r\nContent-Type: application/sdp\r\nContent-Length: {}\r\n\r\n{body}",
            self.socket.local_addr().unwrap(),
            body.len()
        );
        self.socket
            .send_to(message.as_bytes(), self.adapter_address)
            .await
            .unwrap();
    }

    /// Sends a request of the customer's call. `answer` is the response that created the dialog.
    pub async fn send_request(
        &self,
        method: &str,
        sequence: u32,
        answer: Option<&SipMessage>,
        body: &str,
    ) {
        let (address, uri) = (
            self.socket.local_addr().unwrap(),
            format!("sip:{BUSINESS_NUMBER}@{}", self.adapter_address),
        );
        let to = answer.map_or(format!("<{uri}>"), |answer| {
            answer.get_header("To").to_owned()
        });
        // A CANCEL shares the branch of its INVITE.
        let branch = format!("z9hG4bK-{sequence}-{}", method.replace("CANCEL", "INVITE"));
        let head = format!(
            "{method} {uri} SIP/2.0\r\nVia: SIP/2.0/UDP {address};branch={branch}\r\nMax-Forwards: 70\r\n\
             From: <sip:{CUSTOMER_NUMBER}@{address}>;tag=trunk\r\nTo: {to}\r\n\
             Call-ID: inbound\r\nCSeq: {sequence} {method}\r\n"
        );
        self.send_message(head, body).await;
    }

    /// `status` is the code and reason, optionally followed by more header lines.
    pub async fn send_response(&self, request: &SipMessage, status: &str, body: &str) {
        let [via, from, to, call_id, sequence] =
            ["Via", "From", "To", "Call-ID", "CSeq"].map(|name| request.get_header(name));
        let head = format!(
            "SIP/2.0 {status}\r\nVia: {via}\r\nFrom: {from}\r\nTo: {to};tag=trunk\r\nCall-ID: {call_id}\r\nCSeq: {sequence}\r\n"
        );
        self.send_message(head, body).await;
    }

    /// Returns the next message that contains every fragment, skipping retransmissions of others.
    pub async fn receive_message(&self, fragments: &[&str]) -> SipMessage {
        loop {
            let text = String::from_utf8(receive_datagram(&self.socket).await).unwrap();
            if fragments.iter().all(|fragment| text.contains(fragment)) {
                return SipMessage(text);
            }
        }
    }

    pub async fn receive_call(&mut self) -> InboundCall {
        timeout(WAIT_TIMEOUT, self.calls.recv())
            .await
            .unwrap()
            .unwrap()
    }

    /// Sends audio to the port in the adapter's SDP.
    pub async fn send_audio(&self, description: &SipMessage, payload: &[u8]) {
        let port = description
            .0
            .split("m=audio ")
            .nth(1)
            .unwrap()
            .split(' ')
            .next()
            .unwrap();
        let packet = RtpPacketBuilder::<&[u8], &[u8]>::new()
            .payload_type(0)
            .payload(payload);
        self.rtp_socket
            .send_to(&packet.write_vec().unwrap(), format!("127.0.0.1:{port}"))
            .await
            .unwrap();
    }

    /// Returns the payload type and the payload.
    pub async fn receive_rtp(&self) -> (u8, Vec<u8>) {
        let datagram = receive_datagram(&self.rtp_socket).await;
        let packet = RtpPacket::parse(&datagram).unwrap();
        (packet.payload_type(), packet.payload().to_vec())
    }
}

async fn receive_datagram(socket: &UdpSocket) -> Vec<u8> {
    let mut datagram = Vec::with_capacity(4096);
    timeout(WAIT_TIMEOUT, socket.recv_buf(&mut datagram))
        .await
        .expect("timeout waiting for a datagram")
        .unwrap();
    datagram
}

pub async fn receive_event(leg: &mut CallLeg) -> LegEvent {
    timeout(WAIT_TIMEOUT, leg.receive_event())
        .await
        .expect("timeout waiting for a leg event")
}

pub async fn assert_status(leg: &mut CallLeg, expected_status: LegStatus) {
    assert_eq!(receive_event(leg).await, LegEvent::Status(expected_status));
}
