//! The account as a whole: its summary, live events and stored files.

mod event_route;
mod media_route;
mod models;
mod routes;

pub use self::routes::configure_routes;
