//! Sends notifications through the operator's push gateway, which speaks the gorush API.

mod payloads;

use std::{sync::Arc, time::Duration};

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use clap::Args;
use reqwest::{Client, Response};
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

use self::payloads::PayloadBuilder;
use crate::http::client::{append_path, build_http_client};
use crate::providers::{
    clock::Clock,
    push::{DevicePlatform, PushDevice, PushError, PushNotification, PushProvider},
};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
/// The gateway relays APNs and FCM errors only as text. APNs's `BadDeviceToken` is not listed,
/// because a gateway set to the wrong APNs environment reports it for every device.
const INVALID_TOKEN_ERRORS: [&str; 6] = [
    "unregistered",
    "expiredtoken",
    "notregistered",
    "registration-token-not-registered",
    "requested entity was not found",
    "not a valid fcm registration token",
];

#[derive(Args, Clone, Debug)]
pub struct PushArgs {
    /// Push gateway: the part of its address before /api/push. It may hold user:password@.
    #[arg(long, env, hide_env_values = true)]
    pub push_gateway_url: Url,

    /// Bundle identifier of the iOS app.
    #[arg(long, env)]
    pub push_ios_bundle_id: String,
}

pub struct PushGateway {
    client: Client,
    endpoint: Url,
    ios_bundle_id: String,
    clock: Arc<dyn Clock>,
}

#[derive(Deserialize)]
struct GatewayResponse {
    #[serde(rename = "counts")]
    notification_count: u32,
    #[serde(rename = "logs")]
    failures: Vec<GatewayFailure>,
}

#[derive(Deserialize)]
struct GatewayFailure {
    error: String,
}

impl PushGateway {
    pub fn new(args: &PushArgs, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        Ok(Self {
            client: build_http_client("PUSH_GATEWAY_URL", &args.push_gateway_url, REQUEST_TIMEOUT)?,
            endpoint: append_path(&args.push_gateway_url, "/api/push"),
            ios_bundle_id: args.push_ios_bundle_id.clone(),
            clock,
        })
    }

    async fn post_payload(&self, payload: Value) -> Result<(), PushError> {
        let response: GatewayResponse = self
            .client
            .post(self.endpoint.clone())
            .json(&json!({ "notifications": [payload] }))
            .send()
            .await
            .and_then(Response::error_for_status)
            .context("request to PUSH_GATEWAY_URL failed")?
            .json()
            .await
            .context("response from PUSH_GATEWAY_URL is not in the gorush format")?;
        match response.failures.first() {
            Some(failure) => Err(classify_failure(&failure.error)),
            None if response.notification_count == 0 => {
                Err(anyhow!("the device's platform is disabled at PUSH_GATEWAY_URL").into())
            }
            None => Ok(()),
        }
    }
}

fn classify_failure(error: &str) -> PushError {
    let lowercase_error = error.to_lowercase();
    if INVALID_TOKEN_ERRORS
        .iter()
        .any(|text| lowercase_error.contains(text))
    {
        PushError::InvalidToken
    } else {
        anyhow!("gateway at PUSH_GATEWAY_URL reported: {error}").into()
    }
}

#[async_trait]
impl PushProvider for PushGateway {
    async fn send_push(
        &self,
        device: &PushDevice,
        notification: &PushNotification,
    ) -> Result<(), PushError> {
        let builder = PayloadBuilder {
            device,
            notification,
        };
        if device.platform == DevicePlatform::Android {
            return self
                .post_payload(builder.build_android_message(self.clock.now()))
                .await;
        }
        if let Some(payload) = builder.build_ios_voip_push(&self.ios_bundle_id) {
            match self.post_payload(payload).await {
                // The alert token can outlive the PushKit token, and it alone decides removal.
                Err(PushError::InvalidToken) => {}
                result => return result,
            }
        }
        self.post_payload(builder.build_ios_alert(&self.ios_bundle_id))
            .await
    }
}
