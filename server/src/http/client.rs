//! Outgoing HTTP requests.

use std::time::Duration;

use anyhow::ensure;
use reqwest::{Client, redirect::Policy};
use url::Url;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);

/// Returns a client for the service at `url`, the value of the setting `variable_name`.
pub fn build_http_client(
    variable_name: &str,
    url: &Url,
    request_timeout: Duration,
) -> anyhow::Result<Client> {
    ensure!(
        matches!(url.scheme(), "http" | "https"),
        "{variable_name} must start with http:// or https://"
    );
    Ok(Client::builder()
        .connect_timeout(CONNECT_TIMEOUT)
        .timeout(request_timeout)
        .redirect(Policy::none())
        .build()?)
}

/// Unlike `Url::join`, keeps the last segment of a `base_url` that has no trailing slash.
pub fn append_path(base_url: &Url, path: &str) -> Url {
    let mut url = base_url.clone();
    url.set_path(&format!("{}{path}", base_url.path().trim_end_matches('/')));
    url
}
