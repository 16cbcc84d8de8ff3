//! One connection: matches responses to requests and answers the message center's own requests.

use std::{
    collections::HashMap,
    sync::{
        Arc,
        atomic::{AtomicU32, Ordering},
    },
    time::Duration,
};

use anyhow::{Context, bail};
use futures_util::{SinkExt, StreamExt};
use parking_lot::Mutex;
use rusmpp::{
    Command, CommandId, CommandStatus, Pdu, pdus::DeliverSmResp, tokio_codec::CommandCodec,
};
use tokio::{
    io::{ReadHalf, WriteHalf},
    sync::{Mutex as AsyncMutex, mpsc, oneshot},
    time::timeout,
};
use tokio_util::{
    codec::{FramedRead, FramedWrite},
    sync::{CancellationToken, DropGuard},
};

use super::{
    connector::Stream,
    frame::{Frame, build_frame_codec},
};

const MAX_SEQUENCE_NUMBER: u32 = 0x7FFF_FFFF;
const DELIVERY_QUEUE_CAPACITY: usize = 1024;

#[derive(Debug, thiserror::Error)]
pub enum RequestError {
    #[error("SMPP connection closed before the request was written")]
    NotWritten,
    #[error("SMPP request was written but not answered")]
    NoResponse,
}

pub struct Session {
    writer: AsyncMutex<FramedWrite<WriteHalf<Stream>, CommandCodec>>,
    pending_requests: Mutex<HashMap<u32, oneshot::Sender<Frame>>>,
    request_count: AtomicU32,
    response_timeout: Duration,
    closed: CancellationToken,
}

/// Dropping it closes the session.
pub struct SessionHandle {
    pub session: Arc<Session>,
    /// The `deliver_sm` requests, in order. Each needs a `send_delivery_response`.
    pub deliveries: mpsc::Receiver<Frame>,
    _close_guard: DropGuard,
}

impl Session {
    pub fn spawn(stream: Stream, response_timeout: Duration) -> SessionHandle {
        let (reader, writer) = tokio::io::split(stream);
        let (delivery_sender, deliveries) = mpsc::channel(DELIVERY_QUEUE_CAPACITY);
        let session = Arc::new(Self {
            writer: AsyncMutex::new(FramedWrite::new(writer, CommandCodec::new())),
            pending_requests: Mutex::default(),
            request_count: AtomicU32::new(0),
            response_timeout,
            closed: CancellationToken::new(),
        });
        let handle = SessionHandle {
            session: session.clone(),
            deliveries,
            _close_guard: session.closed.clone().drop_guard(),
        };
        tokio::spawn(async move {
            let reading = session.read_frames(reader, delivery_sender);
            if let Some(Err(error)) = session.closed.run_until_cancelled(reading).await {
                session.close(&format!("{error:#}"));
            }
        });
        handle
    }

    pub fn is_closed(&self) -> bool {
        self.closed.is_cancelled()
    }

    pub fn close(&self, reason: &str) {
        if !self.is_closed() {
            tracing::warn!("SMPP connection closed: {reason}");
            self.closed.cancel();
        }
    }

    pub async fn send_request(&self, pdu: Pdu) -> Result<Frame, RequestError> {
        let sequence_number =
            self.request_count.fetch_add(1, Ordering::Relaxed) % MAX_SEQUENCE_NUMBER + 1;
        let (response_sender, response) = oneshot::channel();
        self.pending_requests
            .lock()
            .insert(sequence_number, response_sender);
        self.write_command(Command::new(CommandStatus::EsmeRok, sequence_number, pdu))
            .await?;
        let response = tokio::select! {
            // A response that was read just before the connection closed still counts.
            biased;
            result = timeout(self.response_timeout, response) => result.ok().and_then(Result::ok),
            () = self.closed.cancelled() => None,
        };
        response.ok_or_else(|| {
            self.close("no response within SMPP_RESPONSE_TIMEOUT_SECONDS");
            RequestError::NoResponse
        })
    }

    pub async fn send_delivery_response(&self, request: &Frame, status: CommandStatus) {
        self.send_response(request, status, DeliverSmResp::default().into())
            .await;
    }

    async fn send_response(&self, request: &Frame, status: CommandStatus, pdu: Pdu) {
        // After a failure the session is closed, and the message center repeats its request.
        let _ = self
            .write_command(Command::new(status, request.sequence_number, pdu))
            .await;
    }

    async fn write_command(&self, command: Command) -> Result<(), RequestError> {
        let mut writer = self.writer.lock().await;
        if self.is_closed() {
            return Err(RequestError::NotWritten);
        }
        match timeout(self.response_timeout, writer.send(command)).await {
            Ok(Ok(())) => return Ok(()),
            Ok(Err(error)) => self.close(&error.to_string()),
            Err(_) => self.close("write timed out"),
        }
        Err(RequestError::NoResponse)
    }

    async fn read_frames(
        &self,
        reader: ReadHalf<Stream>,
        deliveries: mpsc::Sender<Frame>,
    ) -> anyhow::Result<()> {
        let mut frames = FramedRead::new(reader, build_frame_codec());
        loop {
            let frame = Frame::parse(frames.next().await.context("end of stream")??)?;
            match frame.command_id {
                _ if frame.is_response() => self.complete_request(frame),
                CommandId::DeliverSm => {
                    if let Err(error) = deliveries.try_send(frame) {
                        let frame = error.into_inner();
                        self.send_delivery_response(&frame, CommandStatus::EsmeRxTAppn)
                            .await;
                    }
                }
                CommandId::EnquireLink => {
                    self.send_response(&frame, CommandStatus::EsmeRok, Pdu::EnquireLinkResp)
                        .await;
                }
                CommandId::Unbind => {
                    self.send_response(&frame, CommandStatus::EsmeRok, Pdu::UnbindResp)
                        .await;
                    bail!("message center sent unbind");
                }
                // The protocol defines no response to it.
                CommandId::AlertNotification => {}
                _ => {
                    self.send_response(&frame, CommandStatus::EsmeRinvcmdid, Pdu::GenericNack)
                        .await;
                }
            }
        }
    }

    fn complete_request(&self, response: Frame) {
        if let Some(sender) = self
            .pending_requests
            .lock()
            .remove(&response.sequence_number)
        {
            // An error only means that the request was cancelled.
            let _ = sender.send(response);
        }
    }
}
