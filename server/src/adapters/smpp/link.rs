//! Keeps one session bound: reconnects with backoff, sends `enquire_link`, and unbinds at shutdown.

use std::{sync::Arc, time::Duration};

use anyhow::{Context, anyhow, ensure};
use rusmpp::{
    CommandStatus, Pdu, pdus::BindTransceiver, types::COctetString, values::InterfaceVersion,
};
use secrecy::ExposeSecret;
use tokio::{
    sync::watch,
    time::{sleep, timeout},
};
use tokio_util::sync::CancellationToken;

use super::{
    SmppArgs,
    connector::Connector,
    inbound::InboundProcessor,
    session::{Session, SessionHandle},
};
use crate::providers::carrier_events::CarrierEventHandler;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const UNBIND_TIMEOUT: Duration = Duration::from_secs(3);
const MIN_RECONNECT_DELAY: Duration = Duration::from_secs(1);
const MAX_RECONNECT_DELAY: Duration = Duration::from_secs(30);

pub struct Link {
    connector: Connector,
    bind_request: BindTransceiver,
    response_timeout: Duration,
    enquire_link_interval: Duration,
    bound_session: watch::Sender<Option<Arc<Session>>>,
}

impl Link {
    pub fn new(args: &SmppArgs) -> anyhow::Result<Self> {
        let system_type = args.smpp_system_type.as_deref().unwrap_or_default();
        let bind_request = BindTransceiver::builder()
            .system_id(parse_bind_field("SMPP_SYSTEM_ID", &args.smpp_system_id)?)
            .password(parse_bind_field(
                "SMPP_PASSWORD",
                args.smpp_password.expose_secret(),
            )?)
            .system_type(parse_bind_field("SMPP_SYSTEM_TYPE", system_type)?)
            .interface_version(InterfaceVersion::Smpp3_4)
            .build();
        Ok(Self {
            connector: Connector::new(args)?,
            bind_request,
            response_timeout: Duration::from_secs(args.smpp_response_timeout_seconds.get().into()),
            enquire_link_interval: Duration::from_secs(args.smpp_enquire_link_seconds.get().into()),
            bound_session: watch::Sender::new(None),
        })
    }

    /// Returns `None` when no session is bound within `wait_timeout`.
    pub async fn wait_for_session(&self, wait_timeout: Duration) -> Option<Arc<Session>> {
        let mut sessions = self.bound_session.subscribe();
        let open_session = sessions
            .wait_for(|session| session.as_ref().is_some_and(|session| !session.is_closed()));
        timeout(wait_timeout, open_session)
            .await
            .ok()?
            .ok()?
            .clone()
    }

    pub async fn maintain_bind(
        &self,
        inbound: &InboundProcessor,
        handler: &dyn CarrierEventHandler,
        shutdown: &CancellationToken,
    ) {
        let mut reconnect_delay = MIN_RECONNECT_DELAY;
        while let Some(result) = shutdown.run_until_cancelled(self.bind_session()).await {
            match result {
                Ok(handle) => {
                    tracing::info!("SMPP session is bound");
                    self.serve_session(handle, inbound, handler, shutdown).await;
                    reconnect_delay = MIN_RECONNECT_DELAY;
                }
                Err(error) => tracing::error!("SMPP bind failed: {error:#}"),
            }
            shutdown.run_until_cancelled(sleep(reconnect_delay)).await;
            reconnect_delay = MAX_RECONNECT_DELAY.min(reconnect_delay * 2);
        }
    }

    async fn bind_session(&self) -> anyhow::Result<SessionHandle> {
        let stream = timeout(CONNECT_TIMEOUT, self.connector.connect())
            .await
            .unwrap_or_else(|elapsed| Err(elapsed.into()))
            .context("cannot connect with SMPP_HOST, SMPP_PORT and SMPP_TLS")?;
        let handle = Session::spawn(stream, self.response_timeout);
        let response = handle
            .session
            .send_request(self.bind_request.clone().into())
            .await?;
        ensure!(
            response.status == CommandStatus::EsmeRok,
            "message center answered SMPP_SYSTEM_ID and SMPP_PASSWORD with {:?}",
            response.status
        );
        Ok(handle)
    }

    async fn serve_session(
        &self,
        mut handle: SessionHandle,
        inbound: &InboundProcessor,
        handler: &dyn CarrierEventHandler,
        shutdown: &CancellationToken,
    ) {
        let session = &handle.session;
        self.bound_session.send_replace(Some(session.clone()));
        // A delivery that can no longer be acknowledged is skipped: the carrier sends it again.
        let receiving = async {
            while let Some(Some(frame)) =
                shutdown.run_until_cancelled(handle.deliveries.recv()).await
                && !session.is_closed()
            {
                let status = inbound.process_delivery(&frame, handler).await;
                session.send_delivery_response(&frame, status).await;
            }
        };
        tokio::select! {
            () = receiving => {}
            () = self.send_enquire_links(session) => {}
        }
        self.bound_session.send_replace(None);
        if shutdown.is_cancelled() {
            // The connection closes next, with or without a response.
            let _ = timeout(UNBIND_TIMEOUT, session.send_request(Pdu::Unbind)).await;
        }
    }

    /// Never returns, so that it interrupts no delivery. An unanswered request closes the session.
    async fn send_enquire_links(&self, session: &Session) {
        loop {
            sleep(self.enquire_link_interval).await;
            let _ = session.send_request(Pdu::EnquireLink).await;
        }
    }
}

fn parse_bind_field<const SIZE: usize>(
    variable_name: &str,
    value: &str,
) -> anyhow::Result<COctetString<1, SIZE>> {
    let max_length = SIZE - 1;
    value
        .parse()
        .map_err(|_| anyhow!("{variable_name} must be at most {max_length} ASCII characters"))
}
