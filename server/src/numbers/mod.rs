//! Business numbers: search, reservation, provisioning and release.

mod models;
mod provisioning;
mod queries;
mod reservation;
mod routes;
mod search;

pub use self::{
    models::{NumberStatus, PhoneNumber},
    provisioning::{activate_reserved_number, register_jobs, release_number},
    queries::find_number,
    reservation::reserve_number,
    routes::configure_routes,
    search::search_available_numbers,
};
