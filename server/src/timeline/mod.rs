//! Texts and calls of a thread or a contact, merged by time.

mod models;
mod paging;
mod queries;
mod routes;

pub use self::routes::configure_routes;
