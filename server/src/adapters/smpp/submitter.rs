//! Submits the segments of a text in order, within the submit window and the rate limit.

use std::{
    collections::BTreeSet,
    sync::{
        Arc,
        atomic::{AtomicU8, Ordering},
    },
    time::Duration,
};

use parking_lot::Mutex;
use rusmpp::{
    CommandStatus, Pdu,
    pdus::SubmitSm,
    values::{Npi, Ton},
};
use tokio::{
    sync::Semaphore,
    time::{Instant, sleep, sleep_until},
};

use super::{
    SmppArgs,
    encoding::{UDH_INDICATOR, encode_text},
    link::Link,
    receipt::MessageIdFormat,
    session::RequestError,
};
use crate::{
    phone::RemoteAddress,
    providers::messaging::{OutboundMessage, RejectionReason, SendError},
};

const BIND_WAIT_TIMEOUT: Duration = Duration::from_secs(3);
const RETRY_DELAY: Duration = Duration::from_secs(1);
const CONTINUATION_TIMEOUT: Duration = Duration::from_secs(30);

pub struct Submitter {
    link: Arc<Link>,
    id_format: MessageIdFormat,
    window: Semaphore,
    submit_interval: Duration,
    next_submit_at: Mutex<Instant>,
    next_reference: AtomicU8,
}

impl Submitter {
    pub fn new(args: &SmppArgs, link: Arc<Link>, id_format: MessageIdFormat) -> Self {
        Self {
            link,
            id_format,
            window: Semaphore::new(args.smpp_window_size.get().into()),
            submit_interval: Duration::from_secs(1) / u32::from(args.smpp_submit_rate.get()),
            next_submit_at: Mutex::new(Instant::now()),
            // A random start keeps a restarted instance from repeating its last references.
            next_reference: AtomicU8::new(rand::random()),
        }
    }

    /// Returns the normalized message IDs of the segments, once the carrier has accepted them all.
    pub async fn submit_text(
        &self,
        message: &OutboundMessage,
    ) -> Result<BTreeSet<String>, SendError> {
        let reference = self.next_reference.fetch_add(1, Ordering::Relaxed);
        let requests = build_requests(message, reference).map_err(SendError::Rejected)?;
        let mut message_ids = BTreeSet::new();
        for (index, request) in requests.iter().enumerate() {
            message_ids.extend(match index {
                0 => self.submit_segment(request).await?,
                _ => self.submit_continuation(request).await?,
            });
        }
        Ok(message_ids)
    }

    /// Retries here, because a retry by the caller would repeat the segments already accepted.
    async fn submit_continuation(&self, request: &SubmitSm) -> Result<Option<String>, SendError> {
        let deadline = Instant::now() + CONTINUATION_TIMEOUT;
        while Instant::now() < deadline {
            match self.submit_segment(request).await {
                Err(SendError::Throttled | SendError::Unavailable(_)) => sleep(RETRY_DELAY).await,
                result => return result,
            }
        }
        Err(SendError::OutcomeUnknown(
            "message center accepted only the first segments".into(),
        ))
    }

    /// Returns `None` when the message center accepts the segment without giving an ID.
    async fn submit_segment(&self, request: &SubmitSm) -> Result<Option<String>, SendError> {
        let Some(session) = self.link.wait_for_session(BIND_WAIT_TIMEOUT).await else {
            return Err(SendError::Unavailable("SMPP session is not bound".into()));
        };
        let _permit = self.window.acquire().await.expect("window is never closed");
        sleep_until(self.reserve_submit_time()).await;
        let response = session.send_request(request.clone().into()).await?;
        match response.status {
            CommandStatus::EsmeRok => Ok(match response.pdu {
                Some(Pdu::SubmitSmResp(body)) => self
                    .id_format
                    .normalize_submit_id(body.message_id().as_str()),
                _ => None,
            }),
            CommandStatus::EsmeRthrottled | CommandStatus::EsmeRmsgqful => {
                self.delay_submits();
                Err(SendError::Throttled)
            }
            CommandStatus::EsmeRinvbndsts => {
                session.close("message center considers the session unbound");
                Err(SendError::Unavailable(
                    "submit_sm status is ESME_RINVBNDSTS".into(),
                ))
            }
            CommandStatus::EsmeRsyserr => Err(SendError::Unavailable(
                "submit_sm status is ESME_RSYSERR".into(),
            )),
            status => {
                tracing::warn!("submit_sm was rejected with {status:?}");
                Err(SendError::Rejected(get_rejection_reason(status)))
            }
        }
    }

    fn reserve_submit_time(&self) -> Instant {
        let mut next_submit_at = self.next_submit_at.lock();
        let submit_at = Instant::now().max(*next_submit_at);
        *next_submit_at = submit_at + self.submit_interval;
        submit_at
    }

    fn delay_submits(&self) {
        let mut next_submit_at = self.next_submit_at.lock();
        *next_submit_at = (Instant::now() + RETRY_DELAY).max(*next_submit_at);
    }
}

impl From<RequestError> for SendError {
    fn from(error: RequestError) -> Self {
        match error {
            RequestError::NotWritten => Self::Unavailable(error.to_string()),
            RequestError::NoResponse => Self::OutcomeUnknown(error.to_string()),
        }
    }
}

fn get_rejection_reason(status: CommandStatus) -> RejectionReason {
    match status {
        CommandStatus::EsmeRinvdstadr => RejectionReason::InvalidDestination,
        CommandStatus::EsmeRinvsrcadr => RejectionReason::SenderNotRegistered,
        _ => RejectionReason::Other,
    }
}

fn build_requests(
    message: &OutboundMessage,
    reference: u8,
) -> Result<Vec<SubmitSm>, RejectionReason> {
    const FINAL_RECEIPT_REQUESTED: u8 = 1;
    let (destination_ton, destination_npi) = match message.to {
        RemoteAddress::Number(_) => (Ton::International, Npi::Isdn),
        _ => (Ton::Unknown, Npi::Unknown),
    };
    let parse_address = |address: &str| {
        address
            .trim_start_matches('+')
            .parse()
            .map_err(|_| RejectionReason::InvalidDestination)
    };
    let text = encode_text(&message.body, reference).ok_or(RejectionReason::Other)?;
    let esm_class = if text.segments.len() > 1 {
        UDH_INDICATOR
    } else {
        0
    };
    let build_request = |segment: Vec<u8>| {
        Ok(SubmitSm::builder()
            .source_addr_ton(Ton::International)
            .source_addr_npi(Npi::Isdn)
            .source_addr(parse_address(message.from.as_str())?)
            .dest_addr_ton(destination_ton)
            .dest_addr_npi(destination_npi)
            .destination_addr(parse_address(message.to.as_str())?)
            .esm_class(esm_class.into())
            .registered_delivery(FINAL_RECEIPT_REQUESTED.into())
            .data_coding(text.data_coding.into())
            .short_message(segment.try_into().map_err(|_| RejectionReason::Other)?)
            .build())
    };
    text.segments.into_iter().map(build_request).collect()
}
