//! Block, opt-out and not-spam. They belong to a remote number, whether or not it is saved.

mod editing;
mod models;
mod queries;
mod routes;

pub use self::{
    editing::{set_blocked, set_customer_opt_out, set_owner_opt_out},
    models::{NumberFlags, OptOutSource, RemoteParty},
    queries::get_remote_party,
    routes::configure_routes,
};
