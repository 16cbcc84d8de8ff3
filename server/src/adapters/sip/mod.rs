//! Calls through a SIP trunk over UDP, with PCMU audio.

mod args;
mod caller;
mod digits;
mod inbound;
mod outbound;
mod rtp;
mod sdp;
mod session;

use std::{net::SocketAddr, sync::Arc, time::Duration};

use anyhow::{Context, ensure};
use rsipstack::{
    EndpointBuilder,
    dialog::{
        dialog_layer::DialogLayer,
        registration::{RefreshOutcome, Registration},
    },
    sip::{Method, Scheme, Uri},
    transaction::endpoint::{Endpoint, EndpointOption},
    transport::{TransportLayer, udp::UdpConnection},
};
use tokio_util::{sync::CancellationToken, task::TaskTracker};

pub use self::args::SipArgs;
use crate::{
    phone::{Country, E164},
    providers::{
        carrier_events::CarrierEventHandler,
        voice::{CallLeg, VoiceProvider, create_leg},
    },
};

const REGISTRATION_SECONDS: u32 = 120;
/// How long shutdown waits for the trunk to acknowledge the last BYE requests.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Clone)]
pub struct SipTrunk(Arc<Trunk>);

struct Trunk {
    args: SipArgs,
    /// For called numbers that arrive without a country code.
    country: Country,
    endpoint: Endpoint,
    dialogs: Arc<DialogLayer>,
    tasks: TaskTracker,
    shutdown: CancellationToken,
}

impl SipTrunk {
    pub async fn bind(args: &SipArgs, country: Country) -> anyhow::Result<Self> {
        ensure!(
            args.rtp_min_port < args.rtp_max_port,
            "RTP_MIN_PORT must be below RTP_MAX_PORT"
        );
        let shutdown = CancellationToken::new();
        let endpoint = EndpointBuilder::new()
            .with_user_agent("Shopbell")
            .with_transport_layer(bind_transport(args, &shutdown).await?)
            .with_cancel_token(shutdown.clone())
            .with_allows(vec![
                Method::Invite,
                Method::Ack,
                Method::Cancel,
                Method::Bye,
                Method::Options,
                Method::Update,
            ])
            .with_option(EndpointOption {
                callid_suffix: Some("shopbell".into()),
                ..EndpointOption::default()
            })
            .build();
        Ok(Self(Arc::new(Trunk {
            args: args.clone(),
            country,
            dialogs: Arc::new(DialogLayer::new(endpoint.inner.clone())),
            endpoint,
            tasks: TaskTracker::new(),
            shutdown,
        })))
    }

    /// Registers, if configured, and starts passing inbound calls to `handler`.
    pub fn start_receiving(&self, handler: Arc<dyn CarrierEventHandler>) -> anyhow::Result<()> {
        let trunk = self.0.clone();
        tokio::spawn(inbound::dispatch_requests(
            trunk.clone(),
            trunk.endpoint.incoming_transactions()?,
            handler,
        ));
        if trunk.args.sip_register && trunk.args.sip_username.is_some() {
            tokio::spawn(maintain_registration(trunk.clone()));
        }
        tokio::spawn(async move { trunk.endpoint.serve().await });
        Ok(())
    }

    /// Call it after the server has drained its calls.
    pub async fn shut_down(&self) {
        self.0.tasks.close();
        if tokio::time::timeout(SHUTDOWN_TIMEOUT, self.0.tasks.wait())
            .await
            .is_err()
        {
            tracing::warn!("SIP transactions were still open at shutdown");
        }
        self.0.shutdown.cancel();
    }
}

impl VoiceProvider for SipTrunk {
    fn place_call(&self, from: &E164, to: &E164) -> CallLeg {
        let (leg, transport) = create_leg();
        let (trunk, from, to) = (self.0.clone(), from.clone(), to.clone());
        self.0
            .spawn_task(async move { outbound::dial_number(&trunk, &from, &to, transport).await });
        leg
    }
}

impl Trunk {
    fn spawn_task(&self, task: impl Future<Output = anyhow::Result<()>> + Send + 'static) {
        self.tasks.spawn(async {
            if let Err(error) = task.await {
                tracing::warn!("SIP request failed: {error:#}");
            }
        });
    }

    fn build_uri(&self, number: Option<&E164>) -> Uri {
        Uri {
            scheme: Some(Scheme::Sip),
            auth: number.map(|number| number.as_str().into()),
            host_with_port: self.args.sip_trunk_host.clone(),
            ..Uri::default()
        }
    }
}

async fn bind_transport(
    args: &SipArgs,
    shutdown: &CancellationToken,
) -> anyhow::Result<TransportLayer> {
    let address = args.sip_listen_address;
    let public_address = SocketAddr::new(args.sip_public_ip, address.port());
    let connection =
        UdpConnection::create_connection(address, Some(public_address), Some(shutdown.clone()))
            .await
            .with_context(|| format!("cannot listen on SIP_LISTEN_ADDRESS {address}"))?;
    let (transport_layer, args) = (TransportLayer::new(shutdown.clone()), args.clone());
    transport_layer.set_whitelist(move |ip| std::future::ready(args.is_trunk_address(ip)));
    transport_layer.add_transport(connection.into());
    Ok(transport_layer)
}

async fn maintain_registration(trunk: Arc<Trunk>) {
    let log_outcome = |outcome: RefreshOutcome<'_>| match outcome {
        RefreshOutcome::Registered(_) => tracing::debug!("SIP registration is refreshed"),
        RefreshOutcome::Rejected(response) => {
            tracing::error!("SIP registration is rejected: {}", response.status_code)
        }
        RefreshOutcome::Failed(error) => tracing::error!("SIP registration failed: {error}"),
    };
    Registration::new(trunk.endpoint.inner.clone(), trunk.args.to_credential())
        .keep_alive(
            trunk.build_uri(None),
            REGISTRATION_SECONDS,
            trunk.shutdown.clone(),
            log_outcome,
        )
        .await;
}
