//! A message center that each test scripts PDU by PDU.

use std::sync::Arc;

use futures_util::{SinkExt, StreamExt};
use rusmpp::{
    Command, CommandId, CommandStatus, Pdu,
    pdus::{BindTransceiverResp, DeliverSm, SubmitSm, SubmitSmResp},
    tokio_codec::CommandCodec,
};
use shopbell::{
    adapters::messaging::CarrierMessaging,
    phone::Country,
    providers::messaging::{MessagingProvider, SendError},
};
use tokio::{
    io::AsyncWriteExt,
    net::{TcpListener, TcpStream},
    task::JoinHandle,
    time::timeout,
};
use tokio_util::codec::Framed;

use crate::{
    adapters::{
        messaging::{SMPP_FLAGS, build_text},
        parse_args,
        recording_handler::RecordingHandler,
    },
    support::{TestApp, WAIT_TIMEOUT},
};

/// Its clients share one database and handler, as the instances of a deployment do.
pub struct MessageCenter {
    pub app: TestApp,
    pub handler: Arc<RecordingHandler>,
    listener: TcpListener,
}

/// The message center's end of a connection, and the client at the other end.
pub struct Connection {
    pub client: Arc<CarrierMessaging>,
    stream: Framed<TcpStream, CommandCodec>,
}

impl MessageCenter {
    pub async fn spawn() -> Self {
        Self {
            app: TestApp::spawn().await,
            handler: Arc::default(),
            listener: TcpListener::bind("127.0.0.1:0").await.unwrap(),
        }
    }

    pub fn start_client(&self, flags: &[&str]) -> Arc<CarrierMessaging> {
        let port_flag = format!("--smpp-port={}", self.listener.local_addr().unwrap().port());
        let args = parse_args(&[&SMPP_FLAGS[..], &[&port_flag], flags].concat());
        let state = &self.app.state;
        let (database, clock) = (state.database.clone(), state.providers.clock.clone());
        let client = CarrierMessaging::new(&args, database, clock, Country::US).unwrap();
        client.start_receiving(self.handler.clone());
        Arc::new(client)
    }

    /// Starts a client without TLS and accepts its bind.
    pub async fn bind_client(&self, flags: &[&str]) -> Connection {
        self.accept_bind(self.start_client(&[&["--smpp-tls=false"], flags].concat()))
            .await
    }

    pub async fn accept_stream(&self) -> TcpStream {
        timeout(WAIT_TIMEOUT, self.listener.accept())
            .await
            .unwrap()
            .unwrap()
            .0
    }

    pub async fn accept_connection(&self, client: Arc<CarrierMessaging>) -> Connection {
        Connection {
            client,
            stream: Framed::new(self.accept_stream().await, CommandCodec::new()),
        }
    }

    pub async fn accept_bind(&self, client: Arc<CarrierMessaging>) -> Connection {
        let mut connection = self.accept_connection(client).await;
        let request = connection.expect_command(CommandId::BindTransceiver).await;
        connection
            .send_response(
                &request,
                CommandStatus::EsmeRok,
                BindTransceiverResp::default(),
            )
            .await;
        connection
    }
}

impl Connection {
    /// Has the client send a text, concurrently with the test's script.
    pub fn spawn_send(&self, body: &str) -> JoinHandle<Result<String, SendError>> {
        let (client, message) = (self.client.clone(), build_text(body));
        tokio::spawn(async move { client.send_message(message).await })
    }

    /// Closes the socket without an unbind.
    pub fn disconnect(self) -> Arc<CarrierMessaging> {
        self.client
    }

    pub async fn expect_command(&mut self, expected_id: CommandId) -> Command {
        let command = timeout(WAIT_TIMEOUT, self.stream.next())
            .await
            .unwrap()
            .unwrap()
            .unwrap();
        assert_eq!(command.id(), expected_id);
        command
    }

    pub async fn send_bytes(&mut self, bytes: &[u8]) {
        self.stream.get_mut().write_all(bytes).await.unwrap();
    }

    pub async fn send_request(&mut self, pdu: impl Into<Pdu>) {
        self.stream
            .send(Command::new(CommandStatus::EsmeRok, 1, pdu))
            .await
            .unwrap();
    }

    pub async fn send_response(
        &mut self,
        request: &Command,
        status: CommandStatus,
        pdu: impl Into<Pdu>,
    ) {
        self.stream
            .send(Command::new(status, request.sequence_number, pdu))
            .await
            .unwrap();
    }

    pub async fn accept_submit(&mut self, message_id: &str) -> SubmitSm {
        self.answer_submit(CommandStatus::EsmeRok, message_id).await
    }

    pub async fn reject_submit(&mut self, status: CommandStatus) -> SubmitSm {
        self.answer_submit(status, "").await
    }

    async fn answer_submit(&mut self, status: CommandStatus, message_id: &str) -> SubmitSm {
        let request = self.expect_command(CommandId::SubmitSm).await;
        let response = SubmitSmResp::new(message_id.parse().unwrap(), Vec::new());
        self.send_response(&request, status, response).await;
        let Some(Pdu::SubmitSm(submit)) = request.pdu() else {
            panic!("submit_sm has no body");
        };
        submit.clone()
    }

    /// Returns the status of the client's response.
    pub async fn send_delivery(&mut self, pdu: DeliverSm) -> CommandStatus {
        self.send_request(pdu).await;
        self.expect_command(CommandId::DeliverSmResp).await.status
    }
}

pub fn build_delivery(esm_class: u8, short_message: &[u8]) -> DeliverSm {
    DeliverSm::builder()
        .source_addr("14155550101".parse().unwrap())
        .destination_addr("14155550100".parse().unwrap())
        .esm_class(esm_class.into())
        .data_coding(0.into())
        .short_message(short_message.try_into().unwrap())
        .build()
}

pub fn build_two_segment_body() -> String {
    "a".repeat(161)
}
