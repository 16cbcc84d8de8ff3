//! A client of `GET /events`, for tests and benchmarks.

use futures_util::StreamExt;
use serde_json::Value;
use tokio::net::TcpStream;
use tokio_tungstenite::{
    MaybeTlsStream, WebSocketStream, connect_async,
    tungstenite::{Message, client::IntoClientRequest},
};
use url::Url;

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

    /// Returns `None` once the socket is closed.
    pub async fn receive_event(&mut self) -> Option<Value> {
        loop {
            if let Message::Text(text) = self.0.next().await?.ok()? {
                return Some(serde_json::from_str(&text).expect("text frames are JSON"));
            }
        }
    }
}
