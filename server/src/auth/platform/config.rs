use clap::Args;
use jsonwebtoken::EncodingKey;
use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum IdentityProvider {
    Apple,
    Google,
}

impl IdentityProvider {
    /// Returns every spelling of `iss`. Identities are stored under the first.
    pub fn get_issuers(self) -> [&'static str; 2] {
        match self {
            Self::Apple => ["https://appleid.apple.com", "https://account.apple.com"],
            Self::Google => ["https://accounts.google.com", "accounts.google.com"],
        }
    }
}

/// A provider without a client ID is turned off.
#[derive(Args, Clone, Debug)]
pub struct IdentityConfig {
    /// The iOS app's bundle identifier. Enables Sign in with Apple.
    #[arg(long, env, requires_all = ["apple_team_id", "apple_key_id", "apple_key"])]
    pub apple_client_id: Option<String>,

    /// ID of the Apple developer team.
    #[arg(long, env)]
    pub apple_team_id: Option<String>,

    /// ID of the key in APPLE_KEY_FILE.
    #[arg(long, env)]
    pub apple_key_id: Option<String>,

    /// Path of the Sign in with Apple private key (.p8). Account deletion revokes grants with it.
    #[arg(long = "apple-key-file", env = "APPLE_KEY_FILE", value_parser = read_private_key)]
    pub apple_key: Option<EncodingKey>,

    /// Address of the Sign in with Apple REST API.
    #[arg(long, env, default_value = "https://appleid.apple.com")]
    pub apple_url: Url,

    /// OAuth client ID of the iOS app. Enables Google sign-in on iOS.
    #[arg(long, env)]
    pub google_ios_client_id: Option<String>,

    /// OAuth client ID of the Android app. Enables Google sign-in on Android.
    #[arg(long, env)]
    pub google_android_client_id: Option<String>,

    /// Address of Google's signing keys.
    #[arg(
        long,
        env,
        default_value = "https://www.googleapis.com/oauth2/v3/certs"
    )]
    pub google_jwks_url: Url,
}

fn read_private_key(path: &str) -> anyhow::Result<EncodingKey> {
    Ok(EncodingKey::from_ec_pem(&std::fs::read(path)?)?)
}

impl IdentityConfig {
    pub(super) fn get_client_ids(&self, provider: IdentityProvider) -> Vec<&String> {
        match provider {
            IdentityProvider::Apple => self.apple_client_id.iter().collect(),
            IdentityProvider::Google => self
                .google_ios_client_id
                .iter()
                .chain(&self.google_android_client_id)
                .collect(),
        }
    }

    pub fn to_sign_in_providers(&self) -> SignInProviders {
        let has_google = !self.get_client_ids(IdentityProvider::Google).is_empty();
        SignInProviders {
            apple: self.apple_client_id.is_some(),
            google: has_google.then(|| GoogleClientIds {
                ios_client_id: self.google_ios_client_id.clone(),
                android_client_id: self.google_android_client_id.clone(),
            }),
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct SignInProviders {
    apple: bool,
    #[schema(required)]
    google: Option<GoogleClientIds>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GoogleClientIds {
    ios_client_id: Option<String>,
    android_client_id: Option<String>,
}
