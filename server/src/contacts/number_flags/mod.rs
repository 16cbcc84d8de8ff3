//! Block, opt-out and not-spam. They belong to a remote number, whether or not it is saved.

mod models;
mod queries;

pub use self::{
    models::{NumberFlags, OptOutSource, RemoteParty},
    queries::{get_remote_party, set_customer_opt_out},
};
