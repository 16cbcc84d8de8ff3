//! Sign-in with Apple and Google.

mod apple_client;
mod apple_grants;
mod config;
mod id_token;
mod identities;
mod key_cache;
mod nonces;
mod routes;
mod sign_in;

pub(super) use self::{
    apple_grants::RevokeAppleGrant,
    identities::{link_identity, parse_link_token},
    nonces::delete_expired_nonces,
    routes::configure_routes,
};
pub use self::{
    config::{IdentityConfig, IdentityProvider, SignInProviders},
    id_token::IdTokenVerifier,
    identities::unlink_identities,
};
