//! Settings that every entry point supplies. Adapter settings are declared beside each adapter.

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
    pub billing: BillingConfig,

    #[command(flatten)]
    pub identity: IdentityConfig,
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
