//! Short-lived credentials for the operator's TURN server, in the TURN REST API scheme.

use aws_lc_rs::hmac;
use base64::{Engine, prelude::BASE64_STANDARD};
use jiff::{SignedDuration, Timestamp};
use secrecy::ExposeSecret;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{config::CallConfig, db::ids::UserId};

/// Longer than the longest call, because a phone refreshes its relay with the same credentials.
const CREDENTIAL_LIFETIME: SignedDuration = SignedDuration::from_hours(6);

#[derive(Debug, PartialEq, Serialize, ToSchema)]
pub struct IceServer {
    urls: Vec<String>,
    username: String,
    credential: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IceConfiguration {
    /// Empty without a TURN server. Good for any call that starts within two hours.
    ice_servers: Vec<IceServer>,
}

pub fn build_ice_configuration(
    config: &CallConfig,
    user_id: UserId,
    now: Timestamp,
) -> IceConfiguration {
    let turn_server = config.turn_secret.as_ref().map(|secret| {
        let username = format!("{}:{user_id}", (now + CREDENTIAL_LIFETIME).as_second());
        let key = hmac::Key::new(
            hmac::HMAC_SHA1_FOR_LEGACY_USE_ONLY,
            secret.expose_secret().as_bytes(),
        );
        IceServer {
            urls: config.turn_urls.clone(),
            credential: BASE64_STANDARD.encode(hmac::sign(&key, username.as_bytes())),
            username,
        }
    });
    IceConfiguration {
        ice_servers: turn_server.into_iter().collect(),
    }
}

#[cfg(test)]
mod tests {
    use std::net::Ipv4Addr;

    use uuid::Uuid;

    use super::*;

    #[test]
    fn credential_is_the_hmac_of_an_expiring_username() {
        let config = CallConfig {
            media_bind_ip: Ipv4Addr::LOCALHOST.into(),
            media_public_ip: Ipv4Addr::LOCALHOST.into(),
            media_port: 0,
            turn_urls: vec!["turns:turn.example.com:443".into()],
            turn_secret: Some("secret".into()),
            call_drain_timeout_seconds: 0,
        };

        let configuration =
            build_ice_configuration(&config, UserId(Uuid::nil()), Timestamp::UNIX_EPOCH);

        // The credential was computed with `openssl dgst -sha1 -hmac secret`.
        let expected_server = IceServer {
            urls: config.turn_urls,
            username: "21600:00000000-0000-0000-0000-000000000000".into(),
            credential: "vvEWTAvOAN2OjkpF445cXvvvJho=".into(),
        };
        assert_eq!(configuration.ice_servers, [expected_server]);
    }
}
