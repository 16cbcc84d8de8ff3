use std::{net::IpAddr, num::NonZeroUsize};

use clap::{ArgAction, Args};
use jiff::Timestamp;
use shopbell::{
    auth::IdentityConfig,
    config::{BillingConfig, CallConfig, Config, HttpConfig, SquareConfig},
    db::DatabaseAddress,
    phone::Country,
};
use url::Url;

use crate::fakes::{apple_grants, identity, square};

pub const DEFAULT_DATABASE_URL: &str = "postgres://localhost/shopbell_dev";
const DEFAULT_STORAGE_URL: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/../.data/storage");

#[derive(Args, Clone)]
pub struct DevOptions {
    /// The database is created if it is missing.
    #[arg(long, env, default_value = DEFAULT_DATABASE_URL, hide_env_values = true)]
    pub database_url: DatabaseAddress,

    #[arg(long, env, default_value_t = 10)]
    pub database_pool_size: usize,

    /// Set it to this machine's network address to serve a phone.
    #[arg(long, env, default_value = "127.0.0.1")]
    pub host: IpAddr,

    #[arg(long, env, default_value_t = 8080)]
    pub port: u16,

    /// UDP port of call audio.
    #[arg(long, env, default_value_t = 8090)]
    pub media_port: u16,

    #[arg(long, env)]
    pub http_worker_count: Option<NonZeroUsize>,

    #[arg(long, env, default_value = DEFAULT_STORAGE_URL)]
    pub storage_url: String,

    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// With false, the server runs as production does without SPEECH_URL.
    #[arg(long, env, default_value_t = true, action = ArgAction::Set)]
    pub speech_enabled: bool,

    /// Creates the demo business if the database lacks it.
    #[arg(long, env, default_value_t = true, action = ArgAction::Set)]
    pub seed_demo: bool,

    /// Starts with the clock stopped at this time, before any job or lease reads it.
    #[arg(skip)]
    pub frozen_time: Option<Timestamp>,
}

impl DevOptions {
    pub fn build_config(&self, public_url: &Url) -> anyhow::Result<Config> {
        Ok(Config {
            public_url: public_url.clone(),
            secret_key: "development-only-secret-key-0123456789".into(),
            storage_url: self.storage_url.clone(),
            allowed_countries: vec![Country::US, Country::CA],
            http: HttpConfig {
                http_worker_count: self.http_worker_count,
                trusted_proxy_count: self.trusted_proxy_count,
                allows_any_origin: true,
            },
            identity: IdentityConfig {
                apple_client_id: Some(identity::CLIENT_ID.into()),
                apple_team_id: Some(apple_grants::TEAM_ID.into()),
                apple_key_id: Some(apple_grants::KEY_ID.into()),
                apple_key: Some(apple_grants::get_developer_key()?),
                apple_url: public_url.join("/dev/identity")?,
                google_ios_client_id: Some(identity::CLIENT_ID.into()),
                google_android_client_id: Some(identity::CLIENT_ID.into()),
                google_jwks_url: public_url.join("/dev/identity/auth/keys")?,
            },
            calls: CallConfig {
                media_public_ip: self.host,
                media_bind_ip: self.host,
                media_port: self.media_port,
                turn_urls: Vec::new(),
                turn_secret: None,
                call_drain_timeout_seconds: 600,
            },
            square: SquareConfig {
                square_application_id: Some(square::APPLICATION_ID.into()),
                square_application_secret: Some(square::APPLICATION_SECRET.into()),
                square_url: public_url.join(square::BASE_PATH)?,
            },
            billing: BillingConfig {
                billing_url: public_url.join("/dev/simulator/billing.html")?,
                billing_secret: "development-only-billing-secret-0123456789".into(),
                subscription_price: "$14.99/month".into(),
                terms_url: public_url.join("/dev/simulator/legal.html#terms")?,
                privacy_url: public_url.join("/dev/simulator/legal.html#privacy")?,
            },
        })
    }
}
