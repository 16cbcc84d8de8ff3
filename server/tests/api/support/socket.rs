use serde_json::Value;
use shopbell_dev::event_client::EventClient;
use tokio::time::timeout;

use super::{ApiClient, WAIT_TIMEOUT};

pub struct EventSocket(EventClient);

impl EventSocket {
    pub async fn connect(client: &ApiClient) -> anyhow::Result<Self> {
        let token = client.token.as_deref().unwrap();
        let mut socket = Self(EventClient::connect(&client.base_url, token).await?);
        socket.wait_for_event("ready").await;
        Ok(socket)
    }

    /// Returns `None` once the server has closed the socket.
    pub async fn receive_event(&mut self) -> Option<Value> {
        timeout(WAIT_TIMEOUT, self.0.receive_event())
            .await
            .expect("timeout waiting for an event")
    }

    /// Skips events of other types.
    pub async fn wait_for_event(&mut self, event_type: &str) -> Value {
        let search = async {
            loop {
                let event = self.0.receive_event().await.expect("socket is closed");
                if event["type"] == event_type {
                    return event;
                }
            }
        };
        timeout(WAIT_TIMEOUT, search)
            .await
            .unwrap_or_else(|_| panic!("timeout waiting for {event_type}"))
    }
}
