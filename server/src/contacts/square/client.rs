//! Square's HTTP API.

use std::{sync::LazyLock, time::Duration};

use anyhow::anyhow;
use backon::{ExponentialBuilder, Retryable};
use reqwest::{Client, RequestBuilder, StatusCode, header::AUTHORIZATION, redirect::Policy};
use secrecy::{ExposeSecret, SecretString};
use serde::{
    Deserialize,
    de::{DeserializeOwned, IgnoredAny},
};
use serde_json::{Value, json};
use url::Url;

use crate::{
    config::Config,
    error::{ApiError, ApiResult},
    http::client::append_path,
};

const API_VERSION: &str = "2026-12-16";
const PAGE_SIZE: u32 = 100;
const ATTEMPT_TIMEOUT: Duration = Duration::from_secs(5);
/// Covers every attempt of one request, and is shorter than the app's own timeout.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);
const BACKOFF: ExponentialBuilder = ExponentialBuilder::new()
    .with_min_delay(Duration::from_millis(200))
    .with_max_times(3)
    .with_jitter();

static HTTP_CLIENT: LazyLock<Client> = LazyLock::new(|| {
    Client::builder()
        .timeout(ATTEMPT_TIMEOUT)
        .redirect(Policy::none())
        .build()
        .expect("the TLS provider is installed")
});

#[derive(Debug, thiserror::Error)]
pub enum SquareError {
    /// The token or code is expired, revoked or unknown, or it lacks the scope.
    #[error("Square refused the credentials")]
    Unauthorized,
    /// A timeout, a rate limit or a server error.
    #[error("{0:#}")]
    Transient(anyhow::Error),
    #[error("Square rejected the request with status {0}")]
    Rejected(StatusCode),
}

impl From<SquareError> for ApiError {
    fn from(error: SquareError) -> Self {
        Self::service_unavailable("Square", error)
    }
}

impl From<reqwest::Error> for SquareError {
    fn from(error: reqwest::Error) -> Self {
        match error.status() {
            Some(StatusCode::UNAUTHORIZED | StatusCode::FORBIDDEN) => Self::Unauthorized,
            Some(status) if status.is_client_error() && status != StatusCode::TOO_MANY_REQUESTS => {
                Self::Rejected(status)
            }
            _ => Self::Transient(error.into()),
        }
    }
}

#[derive(Deserialize)]
pub struct Tokens {
    pub access_token: String,
    pub refresh_token: String,
    pub merchant_id: String,
}

#[derive(Deserialize)]
struct RefreshedToken {
    access_token: String,
}

/// Square answers `{}` when there is no customer.
#[derive(Deserialize)]
pub struct CustomerPage {
    #[serde(default)]
    pub customers: Vec<Customer>,
    pub cursor: Option<String>,
}

#[derive(Deserialize)]
pub struct Customer {
    pub id: Option<String>,
    pub given_name: Option<String>,
    pub family_name: Option<String>,
    pub company_name: Option<String>,
    pub nickname: Option<String>,
    pub email_address: Option<String>,
    pub phone_number: Option<String>,
}

pub struct SquareClient<'a> {
    base_url: &'a Url,
    application_id: &'a str,
    application_secret: &'a SecretString,
}

impl<'a> SquareClient<'a> {
    /// Fails with `not_found` when the operator has not configured Square.
    pub fn from_config(config: &'a Config) -> ApiResult<Self> {
        let (application_id, application_secret) = config
            .square
            .get_credentials()
            .ok_or_else(|| ApiError::not_found("Square configuration"))?;
        Ok(Self {
            base_url: &config.square.square_url,
            application_id,
            application_secret,
        })
    }

    /// Square redirects from this page to the URL that is registered for the application.
    pub fn build_authorization_url(&self, state: &str) -> Url {
        let mut url = append_path(self.base_url, "/oauth2/authorize");
        url.query_pairs_mut().extend_pairs([
            ("client_id", self.application_id),
            ("scope", "CUSTOMERS_READ"),
            ("session", "false"),
            ("state", state),
        ]);
        url
    }

    pub async fn exchange_code(&self, code: &str) -> Result<Tokens, SquareError> {
        self.request_token(json!({ "grant_type": "authorization_code", "code": code }))
            .await
    }

    /// Returns a new access token. `refresh_token` stays valid.
    pub async fn refresh_access_token(&self, refresh_token: &str) -> Result<String, SquareError> {
        let grant = json!({ "grant_type": "refresh_token", "refresh_token": refresh_token });
        let token: RefreshedToken = self.request_token(grant).await?;
        Ok(token.access_token)
    }

    /// Revokes every token of `merchant_id`.
    pub async fn revoke_access(&self, merchant_id: &str) -> Result<(), SquareError> {
        let body = json!({ "client_id": self.application_id, "merchant_id": merchant_id });
        let authorization = format!("Client {}", self.application_secret.expose_secret());
        let _: IgnoredAny = send_with_retries(|| {
            self.build_request("/oauth2/revoke", &body)
                .header(AUTHORIZATION, &authorization)
        })
        .await?;
        Ok(())
    }

    pub async fn search_customers(
        &self,
        access_token: &str,
        cursor: Option<&str>,
    ) -> Result<CustomerPage, SquareError> {
        let mut body = json!({
            "limit": PAGE_SIZE,
            "query": { "sort": { "field": "CREATED_AT", "order": "ASC" } },
        });
        if let Some(cursor) = cursor {
            body["cursor"] = cursor.into();
        }
        send_with_retries(|| {
            self.build_request("/v2/customers/search", &body)
                .bearer_auth(access_token)
        })
        .await
    }

    async fn request_token<T: DeserializeOwned>(&self, mut grant: Value) -> Result<T, SquareError> {
        grant["client_id"] = self.application_id.into();
        grant["client_secret"] = self.application_secret.expose_secret().into();
        send_with_retries(|| self.build_request("/oauth2/token", &grant)).await
    }

    fn build_request(&self, path: &str, body: &Value) -> RequestBuilder {
        HTTP_CLIENT
            .post(append_path(self.base_url, path))
            .header("Square-Version", API_VERSION)
            .json(body)
    }
}

async fn send_with_retries<T: DeserializeOwned>(
    build_request: impl Fn() -> RequestBuilder,
) -> Result<T, SquareError> {
    let attempts = (|| send_request(build_request()))
        .retry(BACKOFF)
        .when(|error| matches!(error, SquareError::Transient(_)));
    tokio::time::timeout(REQUEST_TIMEOUT, attempts)
        .await
        .map_err(|_| SquareError::Transient(anyhow!("no response within {REQUEST_TIMEOUT:?}")))?
}

async fn send_request<T: DeserializeOwned>(request: RequestBuilder) -> Result<T, SquareError> {
    Ok(request.send().await?.error_for_status()?.json().await?)
}
