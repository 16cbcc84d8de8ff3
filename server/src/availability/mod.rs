//! The owner's routing settings, and the input that they give to `routing`.

mod evaluation;
mod models;
mod routes;
mod routing_input;
mod settings;
mod update;

pub use self::{
    models::AvailabilityUpdate,
    routes::configure_routes,
    routing_input::{RoutingInput, load_routing_input},
    update::update_availability,
};
