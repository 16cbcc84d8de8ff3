//! Signing and encryption with keys derived from `SECRET_KEY`.

use anyhow::{Context, ensure};
use aws_lc_rs::{
    aead::{AES_256_GCM, Aad, NONCE_LEN, Nonce, RandomizedNonceKey},
    hmac,
};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Serialize, de::DeserializeOwned};

const MIN_SECRET_LENGTH: usize = 32;

/// One key per purpose, so that a value signed for one is invalid for the others.
pub struct Keys {
    pub session_tokens: JwtKey,
    pub link_tokens: JwtKey,
    pub media_urls: SignatureKey,
    pub stored_secrets: EncryptionKey,
    /// Not derived: the billing system holds it too.
    pub billing: SignatureKey,
}

impl Keys {
    pub fn derive_from(
        secret: &SecretString,
        billing_secret: &SecretString,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            session_tokens: JwtKey::new(derive_key(secret, "session tokens")?.as_ref())?,
            link_tokens: JwtKey::new(derive_key(secret, "link tokens")?.as_ref())?,
            media_urls: SignatureKey::new(derive_key(secret, "media urls")?.as_ref()),
            stored_secrets: EncryptionKey::derive_from(secret)?,
            billing: SignatureKey::from_secret("BILLING_SECRET", billing_secret)?,
        })
    }
}

fn derive_key(secret: &SecretString, purpose: &str) -> anyhow::Result<hmac::Tag> {
    let root_key = SignatureKey::from_secret("SECRET_KEY", secret)?;
    Ok(hmac::sign(&root_key.0, purpose.as_bytes()))
}

/// HMAC-SHA256 with hexadecimal signatures.
#[derive(Clone)]
pub struct SignatureKey(hmac::Key);

impl SignatureKey {
    fn new(key_bytes: &[u8]) -> Self {
        Self(hmac::Key::new(hmac::HMAC_SHA256, key_bytes))
    }

    pub fn from_secret(variable_name: &str, secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret();
        ensure!(
            secret.len() >= MIN_SECRET_LENGTH,
            "{variable_name} has {} characters; the minimum is {MIN_SECRET_LENGTH}",
            secret.len()
        );
        Ok(Self::new(secret.as_bytes()))
    }

    pub fn sign_message(&self, message: impl AsRef<[u8]>) -> String {
        hex::encode(hmac::sign(&self.0, message.as_ref()))
    }

    pub fn is_valid_signature(&self, message: impl AsRef<[u8]>, signature: &str) -> bool {
        hex::decode(signature)
            .is_ok_and(|tag| hmac::verify(&self.0, message.as_ref(), &tag).is_ok())
    }
}

/// HS256 tokens. The caller checks any expiry, because the library would use the system clock.
pub struct JwtKey {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl JwtKey {
    fn new(key_bytes: &[u8]) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.validate_exp = false;
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(key_bytes)?,
            decoding_key: DecodingKey::from_secret(key_bytes)?,
            validation,
        })
    }

    pub fn encode_token(&self, claims: &impl Serialize) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            claims,
            &self.encoding_key,
        )?)
    }

    pub fn decode_token<Claims: DeserializeOwned>(&self, token: &str) -> Option<Claims> {
        let token_data = jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?;
        Some(token_data.claims)
    }
}

/// AES-256-GCM. An encrypted value is the nonce, then the ciphertext, then the tag.
pub struct EncryptionKey(RandomizedNonceKey);

impl EncryptionKey {
    pub fn derive_from(secret: &SecretString) -> anyhow::Result<Self> {
        let key_bytes = derive_key(secret, "stored secrets")?;
        Ok(Self(RandomizedNonceKey::new(
            &AES_256_GCM,
            key_bytes.as_ref(),
        )?))
    }

    pub fn encrypt(&self, plaintext: &str) -> anyhow::Result<Vec<u8>> {
        let mut buffer = plaintext.as_bytes().to_vec();
        let nonce = self.0.seal_in_place_append_tag(Aad::empty(), &mut buffer)?;
        Ok([nonce.as_ref().as_slice(), &buffer].concat())
    }

    pub fn decrypt(&self, encrypted_value: &[u8]) -> anyhow::Result<String> {
        let (nonce, ciphertext) = encrypted_value
            .split_first_chunk::<NONCE_LEN>()
            .context("encrypted value is shorter than its nonce")?;
        let mut buffer = ciphertext.to_vec();
        let plaintext = self
            .0
            .open_in_place(Nonce::from(nonce), Aad::empty(), &mut buffer)
            .context("decryption failed; SECRET_KEY may have changed")?;
        Ok(String::from_utf8(plaintext.to_vec())?)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_keys(secret_character: &str) -> Keys {
        let secret = secret_character.repeat(32).into();
        Keys::derive_from(&secret, &secret).unwrap()
    }

    #[test]
    fn short_secret_is_refused_with_the_variable_name() {
        let error = SignatureKey::from_secret("SECRET_KEY", &"short".into())
            .err()
            .unwrap();

        assert_eq!(
            error.to_string(),
            "SECRET_KEY has 5 characters; the minimum is 32"
        );
    }

    #[test]
    fn encrypted_value_decrypts_with_the_same_secret() {
        let encrypted_value = build_keys("a")
            .stored_secrets
            .encrypt("12-3454821")
            .unwrap();

        let plaintext = build_keys("a")
            .stored_secrets
            .decrypt(&encrypted_value)
            .unwrap();

        assert_eq!(plaintext, "12-3454821");
    }

    #[test]
    fn encrypted_value_does_not_decrypt_with_another_secret() {
        let encrypted_value = build_keys("a")
            .stored_secrets
            .encrypt("12-3454821")
            .unwrap();

        assert!(
            build_keys("b")
                .stored_secrets
                .decrypt(&encrypted_value)
                .is_err()
        );
    }

    #[test]
    fn link_token_is_not_a_session_token() {
        let keys = build_keys("a");
        let token = keys
            .link_tokens
            .encode_token(&serde_json::json!({ "sub": "1" }))
            .unwrap();

        assert_eq!(
            keys.session_tokens
                .decode_token::<serde_json::Value>(&token),
            None
        );
    }
}
