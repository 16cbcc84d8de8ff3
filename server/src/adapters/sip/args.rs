use std::net::{IpAddr, SocketAddr};

use clap::{ArgAction, Args};
use ipnet::IpNet;
use rsipstack::{dialog::authenticate::Credential, sip::HostWithPort};
use secrecy::{ExposeSecret, SecretString};

#[derive(Args, Clone)]
pub struct SipArgs {
    /// The trunk's host, with an optional port.
    #[arg(long, env, value_parser = parse_host)]
    pub sip_trunk_host: HostWithPort,

    /// Addresses or CIDR ranges from which the trunk sends SIP. Other sources are ignored.
    #[arg(long, env, required = true, value_delimiter = ',', value_parser = parse_network)]
    pub sip_trunk_networks: Vec<IpNet>,

    /// Address at which the trunk reaches this instance's SIP and RTP ports.
    #[arg(long, env)]
    pub sip_public_ip: IpAddr,

    /// Local UDP address for SIP. RTP binds to the same interface.
    #[arg(long, env, default_value = "0.0.0.0:5060")]
    pub sip_listen_address: SocketAddr,

    /// Digest user name. Omit it when the trunk authenticates by address.
    #[arg(long, env, requires = "sip_password")]
    pub sip_username: Option<String>,

    /// Digest password.
    #[arg(long, env, requires = "sip_username", hide_env_values = true)]
    pub sip_password: Option<SecretString>,

    /// Whether to REGISTER with the digest credentials.
    #[arg(long, env, default_value_t = true, action = ArgAction::Set)]
    pub sip_register: bool,

    /// First UDP port for RTP. Each call takes one even port.
    #[arg(long, env, default_value_t = 20_000)]
    pub rtp_min_port: u16,

    /// Last UDP port for RTP.
    #[arg(long, env, default_value_t = 29_999)]
    pub rtp_max_port: u16,

    /// A connected call that is not on hold ends after this long without RTP.
    #[arg(long, env, default_value_t = 60)]
    pub rtp_timeout_seconds: u64,
}

impl SipArgs {
    pub(super) fn to_credential(&self) -> Option<Credential> {
        Some(Credential {
            username: self.sip_username.clone()?,
            password: self.sip_password.as_ref()?.expose_secret().to_owned(),
            realm: None,
            auth_username: None,
        })
    }

    pub(super) fn is_trunk_address(&self, ip: IpAddr) -> bool {
        self.sip_trunk_networks
            .iter()
            .any(|network| network.contains(&ip.to_canonical()))
    }
}

fn parse_host(text: &str) -> Result<HostWithPort, String> {
    HostWithPort::try_from(text.trim().trim_start_matches("sip:"))
        .map_err(|error| error.to_string())
}

fn parse_network(text: &str) -> Result<IpNet, ipnet::AddrParseError> {
    let text = text.trim();
    text.parse::<IpAddr>()
        .map(IpNet::from)
        .or_else(|_| text.parse())
}
