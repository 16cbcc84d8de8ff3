//! Threads as the Messages list and a conversation's header show them.

mod models;
mod queries;
mod routes;
mod workflows;

pub use self::routes::configure_routes;
