//! Loads a running dev server while `call_load` measures its calls.

use std::{collections::BTreeMap, time::Duration};

use anyhow::Context;
use clap::Args;
use futures_util::{StreamExt, future::try_join_all, stream};
use reqwest::Client;
use serde_json::{Value, json};
use tokio::time::Instant;
use url::Url;

use crate::event_client::EventClient;

#[derive(Args)]
pub struct FloodOptions {
    /// The dev server's port on loopback.
    #[arg(long)]
    port: u16,
    /// Concurrent sign-in requests.
    #[arg(long, default_value_t = 32)]
    connection_count: usize,
    #[arg(long, default_value_t = 4)]
    stalled_socket_count: usize,
    #[arg(long, default_value_t = 30)]
    duration_seconds: u64,
}

/// Returns the number of sign-in responses with each HTTP status.
pub async fn run_flood(options: &FloodOptions) -> anyhow::Result<BTreeMap<u16, usize>> {
    let url: Url = format!("http://127.0.0.1:{}", options.port).parse()?;
    let client = Client::builder().no_proxy().build()?;
    let sockets = (0..options.stalled_socket_count).map(|_| open_stalled_socket(&client, &url));
    let (_sockets, response_counts) = tokio::try_join!(
        try_join_all(sockets),
        request_codes(&client, url.join("/auth/code")?, options)
    )?;
    Ok(response_counts)
}

/// Returns an `X-Forwarded-For` value. With `TRUSTED_PROXY_COUNT=1`, each `index` is another client.
pub fn format_client_address(index: u32) -> String {
    format!("2001:db8:{:x}:{:x}::1", index >> 16, index & 0xffff)
}

async fn open_stalled_socket(client: &Client, url: &Url) -> anyhow::Result<EventClient> {
    let response = client.post(url.join("/dev/accounts")?).send().await?;
    let account: Value = response.error_for_status()?.json().await?;
    let token = account["token"].as_str().context("account has no token")?;
    let mut socket = EventClient::connect(url, token).await?;
    socket.stall_connection().await?;
    Ok(socket)
}

async fn request_codes(
    client: &Client,
    url: Url,
    options: &FloodOptions,
) -> anyhow::Result<BTreeMap<u16, usize>> {
    let deadline = Instant::now() + Duration::from_secs(options.duration_seconds);
    let indexes = (0..).take_while(|_| Instant::now() < deadline);
    let requests = indexes.map(|index| {
        client
            .post(url.clone())
            .header("X-Forwarded-For", format_client_address(index))
            .json(&json!({ "email": format!("flood-{index}@example.com") }))
            .send()
    });
    let mut responses = stream::iter(requests).buffer_unordered(options.connection_count);
    let mut response_counts = BTreeMap::new();
    while let Some(response) = responses.next().await {
        *response_counts
            .entry(response?.status().as_u16())
            .or_default() += 1;
    }
    Ok(response_counts)
}
