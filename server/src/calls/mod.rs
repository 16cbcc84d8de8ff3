//! Calls in both directions, and their history.

mod completion;
mod engine;
mod history;
mod ice_servers;
mod inbound;
mod machine;
mod models;
mod outbound;
mod pushes;
mod queries;
mod routes;
mod screening;

pub use self::{
    engine::CallEngine,
    history::{join_call_tables, load_calls},
    inbound::receive_call,
    models::{Call, CallHeader, CallOutcome, CallProgress, CallState, EndReason},
    queries::{insert_call, store_outcome},
    routes::configure_routes,
    screening::store_name,
};
