//! The owner's business and its carrier registration.

mod models;
mod queries;
mod registration;
mod routes;

pub use self::{
    models::{Business, BusinessField, BusinessRequest, BusinessType, RegistrationStatus},
    queries::{find_business, get_country, set_timezone},
    registration::{
        Review, parse_timezone, record_review, register_jobs, store_review, submit_registration,
    },
    routes::configure_routes,
};
