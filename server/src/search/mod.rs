//! One search over contacts, texts and voicemail transcripts.

mod queries;
mod routes;

pub use self::routes::configure_routes;
