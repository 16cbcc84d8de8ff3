//! Sign-in with Apple and Google.

mod config;
mod id_token;
mod identities;
mod key_cache;
mod nonces;
mod routes;
mod sign_in;

pub use self::{
    config::{IdentityConfig, IdentityProvider, SignInProviders},
    id_token::IdTokenVerifier,
};
pub(super) use self::{
    identities::{link_identity, parse_link_token},
    nonces::delete_expired_nonces,
    routes::configure_routes,
};
