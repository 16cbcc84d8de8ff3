//! A client of `GET /events`, for tests and benchmarks.

use std::time::Duration;

use bytes::Bytes;
use futures_util::{SinkExt, StreamExt};
use serde_json::Value;
use tokio::{net::TcpStream, time::timeout};
use tokio_tungstenite::{
    MaybeTlsStream, WebSocketStream, connect_async,
    tungstenite::{Message, client::IntoClientRequest},
};
use url::Url;

/// About 50 MB, several times what the buffers between the two ends hold.
const MAX_PING_COUNT: usize = 400_000;
const BLOCKED_WRITE_TIMEOUT: Duration = Duration::from_secs(1);

pub struct EventClient(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventClient {
    pub async fn connect(base_url: &Url, token: &str) -> anyhow::Result<Self> {
        let mut request = format!("ws://{}/events", base_url.authority()).into_client_request()?;
        request.headers_mut().insert(
            "Sec-WebSocket-Protocol",
            format!("bearer, {token}").parse()?,
        );
        Ok(Self(connect_async(request).await?.0))
    }

    /// Sends pings without reading the pongs, until the server can neither write nor read.
    pub async fn stall_connection(&mut self) -> anyhow::Result<()> {
        for _ in 0..MAX_PING_COUNT {
            let ping = Message::Ping(Bytes::from_static(&[0; 125]));
            match timeout(BLOCKED_WRITE_TIMEOUT, self.0.feed(ping)).await {
                Ok(result) => result?,
                Err(_elapsed) => return Ok(()),
            }
        }
        anyhow::bail!("server has buffered the pongs of {MAX_PING_COUNT} pings")
    }

    /// Returns `None` once the socket is closed.
    pub async fn receive_event(&mut self) -> Option<Value> {
        loop {
            if let Message::Text(text) = self.0.next().await?.ok()? {
                return Some(serde_json::from_str(&text).expect("text frames are JSON"));
            }
        }
    }
}
