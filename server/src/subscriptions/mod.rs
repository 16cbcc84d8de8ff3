//! The subscription, and the line whose service depends on it.

pub mod billing;
mod lifecycle;
mod line;
mod milestones;
mod models;
mod notices;
mod queries;
mod routes;
mod terms;
mod trial;

pub use self::{
    lifecycle::{SendMail, register_jobs},
    line::{Line, find_line, find_line_by_number, get_line, require_active_line},
    models::{Subscription, SubscriptionState},
    queries::{get_terms, store_terms},
    routes::configure_routes,
    terms::{SubscriptionTerms, TRIAL_DURATION},
    trial::start_trial,
};
