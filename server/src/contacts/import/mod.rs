//! Import of records from an address book or from Square.

mod merging;
mod models;
mod parsing;
mod routes;
mod workflow;

pub use self::{
    models::{ImportRecord, ImportRequest},
    routes::configure_routes,
    workflow::import_contacts,
};
