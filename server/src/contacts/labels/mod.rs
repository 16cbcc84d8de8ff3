//! Labels and their assignment to contacts.

mod assignment;
mod editing;
mod models;
mod routes;

pub use self::{
    assignment::{add_labels, check_labels_exist, replace_contact_labels},
    editing::create_label,
    models::{Label, LabelRequest},
    routes::configure_routes,
};
