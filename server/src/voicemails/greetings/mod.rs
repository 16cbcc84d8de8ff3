//! The greeting: the bundled default, the owner's recording, or typed text that is synthesized once.

mod audio;
mod models;
mod queries;
mod routes;

pub use self::{
    audio::MAX_GREETING_DURATION,
    queries::{load_greeting_clip, store_greeting},
    routes::configure_routes,
};
