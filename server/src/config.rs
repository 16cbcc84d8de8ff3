//! Settings that every entry point supplies. Adapter settings are declared beside each adapter.

use std::net::IpAddr;

use clap::Args;
use secrecy::SecretString;
use url::Url;

use crate::auth::IdentityConfig;
use crate::phone::Country;

#[derive(Args, Clone, Debug)]
pub struct Config {
    /// Address at which phones reach this server.
    #[arg(long, env)]
    pub public_url: Url,

    /// At least 32 random characters. Signs tokens and encrypts stored secrets; never change it.
    #[arg(long, env, hide_env_values = true)]
    pub secret_key: SecretString,

    /// Directory path or s3://bucket/prefix for pictures and recordings.
    #[arg(long, env, default_value = "storage")]
    pub storage_url: String,

    /// ISO 3166 codes of the countries that owners may register in, call and text.
    #[arg(long, env, value_delimiter = ',', default_value = "US,CA")]
    pub allowed_countries: Vec<Country>,

    #[command(flatten)]
    pub http: HttpConfig,

    #[command(flatten)]
    pub calls: CallConfig,

    #[command(flatten)]
    pub billing: BillingConfig,

    #[command(flatten)]
    pub identity: IdentityConfig,

    #[command(flatten)]
    pub square: SquareConfig,
}

#[derive(Args, Clone, Debug)]
pub struct HttpConfig {
    /// HTTP worker threads. Default: one per core.
    #[arg(long, env)]
    pub http_worker_count: Option<std::num::NonZeroUsize>,

    /// Reverse proxies in front of this server that append to X-Forwarded-For.
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// Lets web pages call the API. Phones don't need it.
    #[arg(skip)]
    pub allows_any_origin: bool,
}

#[derive(Args, Clone, Debug)]
pub struct CallConfig {
    /// Address at which phones reach this instance's MEDIA_PORT.
    #[arg(long, env)]
    pub media_public_ip: IpAddr,

    /// Local address of MEDIA_PORT.
    #[arg(long, env, default_value = "0.0.0.0")]
    pub media_bind_ip: IpAddr,

    /// UDP port of all call audio to and from phones.
    #[arg(long, env, default_value_t = 8090)]
    pub media_port: u16,

    /// TURN server for phones on networks that block UDP, such as turns:turn.example.com:443.
    #[arg(long, env, value_delimiter = ',', requires = "turn_secret")]
    pub turn_urls: Vec<String>,

    /// The TURN server's shared secret (static-auth-secret in coturn).
    #[arg(long, env, hide_env_values = true, requires = "turn_urls")]
    pub turn_secret: Option<SecretString>,

    /// How long a shutdown waits for calls before it ends them.
    #[arg(long, env, default_value_t = 600)]
    pub call_drain_timeout_seconds: u16,
}

#[derive(Args, Clone, Debug)]
pub struct BillingConfig {
    /// Page on which an owner subscribes or manages the subscription.
    #[arg(long, env)]
    pub billing_url: Url,

    /// Key shared with the billing system. Signs its webhooks and the links to BILLING_URL.
    #[arg(long, env, hide_env_values = true)]
    pub billing_secret: SecretString,

    /// Price as the paywall shows it, such as "$14.99/month".
    #[arg(long, env)]
    pub subscription_price: String,

    /// Terms of service.
    #[arg(long, env)]
    pub terms_url: Url,

    /// Privacy policy.
    #[arg(long, env)]
    pub privacy_url: Url,
}

#[derive(Args, Clone, Debug)]
pub struct SquareConfig {
    /// Square application ID. Without it, the app offers no import from Square.
    #[arg(long, env, requires = "square_application_secret")]
    pub square_application_id: Option<String>,

    /// OAuth secret of the Square application.
    #[arg(long, env, hide_env_values = true, requires = "square_application_id")]
    pub square_application_secret: Option<SecretString>,

    /// Address of Square's API. The sandbox is https://connect.squareupsandbox.com.
    #[arg(long, env, default_value = "https://connect.squareup.com")]
    pub square_url: Url,
}

impl SquareConfig {
    /// Returns the application's ID and secret, if Square is configured.
    pub fn get_credentials(&self) -> Option<(&str, &SecretString)> {
        let application_id = self.square_application_id.as_deref();
        application_id.zip(self.square_application_secret.as_ref())
    }
}
