//! One search over contacts, texts and voicemail transcripts.

mod messages;
mod results;
mod routes;

pub use self::routes::configure_routes;

const MAX_RESULT_COUNT: i64 = 50;
