//! The subscription, and the line whose service depends on it.

mod line;
mod models;
mod queries;
mod routes;
mod terms;
mod trial;

pub use self::{
    line::{Line, find_line, find_line_by_number, get_line, require_active_line},
    models::{Subscription, SubscriptionState},
    queries::{get_terms, store_terms},
    routes::configure_routes,
    terms::{SubscriptionTerms, TRIAL_DURATION},
    trial::start_trial,
};
