//! The account as a whole: its summary, live events, stored files, export and deletion.

mod deletion;
mod event_route;
mod export;
mod media_route;
mod models;
mod routes;

pub use self::{deletion::register_jobs, routes::configure_routes};
