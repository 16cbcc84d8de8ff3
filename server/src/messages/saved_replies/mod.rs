//! Texts that the owner keeps for reuse.

mod models;
mod queries;
mod routes;

pub use self::routes::configure_routes;
