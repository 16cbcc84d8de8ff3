//! Stands in for Apple's and Google's token issuers.

use aws_lc_rs::{
    rand::SystemRandom,
    rsa::{KeyPair, KeySize},
    signature::{KeyPair as _, RSA_PKCS1_SHA256},
};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use parking_lot::{MappedMutexGuard, Mutex, MutexGuard};
use serde_json::{Value, json};
use uuid::Uuid;

pub const CLIENT_ID: &str = "shopbell-dev";

struct SigningKey {
    id: Uuid,
    key_pair: KeyPair,
}

/// The key is generated on first use, because most runs never need one.
#[derive(Default)]
pub struct FakeIssuer(Mutex<Option<SigningKey>>);

impl FakeIssuer {
    fn get_key(&self) -> MappedMutexGuard<'_, SigningKey> {
        MutexGuard::map(self.0.lock(), |key| {
            key.get_or_insert_with(|| SigningKey {
                id: Uuid::new_v4(),
                key_pair: KeyPair::generate(KeySize::Rsa2048).expect("RSA key generation succeeds"),
            })
        })
    }

    pub fn rotate_key(&self) {
        *self.0.lock() = None;
    }

    pub fn build_key_set(&self) -> Value {
        let key = self.get_key();
        let public_key = key.key_pair.public_key();
        json!({ "keys": [{
            "kty": "RSA",
            "use": "sig",
            "alg": "RS256",
            "kid": key.id,
            "n": BASE64_URL_SAFE_NO_PAD.encode(public_key.modulus().big_endian_without_leading_zero()),
            "e": BASE64_URL_SAFE_NO_PAD.encode(public_key.exponent().big_endian_without_leading_zero()),
        }] })
    }

    pub fn sign_token(&self, claims: &Value) -> anyhow::Result<String> {
        let key = self.get_key();
        let header = json!({ "alg": "RS256", "kid": key.id });
        let message = [&header, claims]
            .map(|part| BASE64_URL_SAFE_NO_PAD.encode(part.to_string()))
            .join(".");
        let mut signature = vec![0; key.key_pair.public_modulus_len()];
        key.key_pair.sign(
            &RSA_PKCS1_SHA256,
            &SystemRandom::new(),
            message.as_bytes(),
            &mut signature,
        )?;
        Ok(format!(
            "{message}.{}",
            BASE64_URL_SAFE_NO_PAD.encode(signature)
        ))
    }
}
