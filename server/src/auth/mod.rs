//! Users, sign-in and sessions.

mod client_limit;
mod email_address;
mod jobs;
mod models;
mod platform;
mod queries;
mod routes;
mod sessions;
mod sign_in_codes;
mod sign_up;

pub use self::{
    client_limit::SignInLimiter,
    email_address::EmailAddress,
    jobs::register_jobs,
    models::User,
    platform::{
        IdTokenVerifier, IdentityConfig, IdentityProvider, SignInProviders, unlink_identities,
    },
    queries::{find_user_by_email, get_user, insert_user, lock_user, set_suspension},
    routes::configure_routes,
    sessions::{Owner, authenticate_token, create_session},
};
