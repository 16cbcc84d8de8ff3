//! Picture messages over MM7: SOAP with MIME attachments, by HTTP in both directions.

mod envelope;
mod inbound;
mod mime;
mod route;
mod submit;

use std::time::Duration;

use actix_web::web::{Data, ServiceConfig};
use anyhow::{Context, ensure};
use clap::Args;
use reqwest::{Client, header::CONTENT_TYPE};
use secrecy::{ExposeSecret, SecretString};
use url::Url;

use self::{mime::MimeBody, route::RouteConfig};
use crate::http::client::build_http_client;
use crate::{
    phone::Country,
    providers::messaging::{OutboundMessage, RejectionReason, SendError},
};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);
const MIN_INBOUND_PASSWORD_LENGTH: usize = 16;

#[derive(Args, Clone, Debug)]
pub struct Mm7Args {
    /// The carrier's MM7 endpoint. Without it, pictures are neither sent nor received.
    #[arg(long, env, hide_env_values = true)]
    pub mm7_url: Option<Url>,

    /// The VASPID that the carrier assigned. Required with MM7_URL.
    #[arg(long, env, hide_env_values = true)]
    pub mm7_vasp_id: Option<SecretString>,

    /// The VASID, if the carrier assigned one.
    #[arg(long, env)]
    pub mm7_vas_id: Option<String>,

    /// User name for Basic authentication at MM7_URL.
    #[arg(long, env)]
    pub mm7_username: Option<String>,

    /// Password of MM7_USERNAME.
    #[arg(long, env, hide_env_values = true)]
    pub mm7_password: Option<SecretString>,

    /// User name that the carrier presents to POST /carrier/mm7.
    #[arg(long, env, default_value = "carrier")]
    pub mm7_inbound_username: String,

    /// Password of MM7_INBOUND_USERNAME: at least 16 random characters. Required with MM7_URL.
    #[arg(long, env, hide_env_values = true)]
    pub mm7_inbound_password: Option<SecretString>,

    /// The carrier's limit for all the pictures of one message, in bytes.
    #[arg(long, env, default_value_t = 500_000)]
    pub mm7_max_media_size: usize,
}

pub struct Mm7Client {
    client: Client,
    url: Url,
    credentials: Option<(String, SecretString)>,
    vasp_id: SecretString,
    vas_id: Option<String>,
    route_config: Data<RouteConfig>,
}

impl Mm7Client {
    /// Returns `None` when `MM7_URL` is not set.
    pub fn from_args(args: &Mm7Args, default_country: Country) -> anyhow::Result<Option<Self>> {
        let args = args.clone();
        let Some(url) = args.mm7_url else {
            return Ok(None);
        };
        ensure!(
            args.mm7_username.is_some() == args.mm7_password.is_some(),
            "MM7_USERNAME and MM7_PASSWORD must be set together"
        );
        let inbound_password = args.mm7_inbound_password.unwrap_or_default();
        ensure!(
            inbound_password.expose_secret().len() >= MIN_INBOUND_PASSWORD_LENGTH,
            "MM7_INBOUND_PASSWORD needs at least {MIN_INBOUND_PASSWORD_LENGTH} characters"
        );
        Ok(Some(Self {
            client: build_http_client("MM7_URL", &url, REQUEST_TIMEOUT)?,
            url,
            credentials: args.mm7_username.zip(args.mm7_password),
            vasp_id: args
                .mm7_vasp_id
                .context("MM7_VASP_ID is required with MM7_URL")?,
            vas_id: args.mm7_vas_id,
            route_config: Data::new(RouteConfig {
                username: args.mm7_inbound_username,
                password: inbound_password,
                default_country,
            }),
        }))
    }

    /// The app must provide `Data<dyn CarrierEventHandler>`.
    pub fn configure_routes(&self, config: &mut ServiceConfig) {
        config
            .app_data(self.route_config.clone())
            .service(route::receive_request);
    }

    /// Returns the `MessageID` that the delivery report will name.
    pub async fn submit_message(&self, message: &OutboundMessage) -> Result<String, SendError> {
        let envelope = submit::build_request(
            message,
            self.vasp_id.expose_secret(),
            self.vas_id.as_deref(),
        );
        let body = MimeBody::build_multipart(envelope, message)
            .ok_or(SendError::Rejected(RejectionReason::MediaNotSupported))?;
        let mut request = self
            .client
            .post(self.url.clone())
            .header("SOAPAction", "\"\"")
            .header(CONTENT_TYPE, body.content_type)
            .body(body.content);
        if let Some((username, password)) = &self.credentials {
            request = request.basic_auth(username, Some(password.expose_secret()));
        }
        let response = request.send().await.map_err(classify_transport_error)?;
        let status = response.status();
        let content_type = response
            .headers()
            .get(CONTENT_TYPE)
            .and_then(|value| value.to_str().ok());
        let body = MimeBody {
            content_type: content_type.unwrap_or_default().to_owned(),
            content: response.bytes().await.map_err(classify_transport_error)?,
        };
        submit::parse_response(status, &body)
    }
}

fn classify_transport_error(error: reqwest::Error) -> SendError {
    let is_unsent = error.is_connect();
    let description = format!(
        "request to MM7_URL failed: {:#}",
        anyhow::Error::from(error.without_url())
    );
    if is_unsent {
        SendError::Unavailable(description)
    } else {
        SendError::OutcomeUnknown(description)
    }
}
