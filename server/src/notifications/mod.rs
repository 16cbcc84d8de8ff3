//! The owner's phones, the pushes that they receive, and the counts on their badges.

mod devices;
mod push;
mod routes;
mod unread_counts;

pub use self::{
    push::{enqueue_push, register_jobs, send_push_now},
    routes::configure_routes,
};
