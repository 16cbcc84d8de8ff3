//! An owner's Square account as a source of contacts. It is optional: see `SquareConfig`.

mod authorization;
mod client;
mod connection;
mod customers;
mod jobs;
mod routes;

pub use self::{
    jobs::{enqueue_square_revocation, register_jobs},
    routes::configure_routes,
};
