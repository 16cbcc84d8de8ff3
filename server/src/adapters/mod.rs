//! Production implementations of the `providers` traits. An adapter imports no feature.

mod http_client;
pub mod inventory;
pub mod push;
pub mod smtp;
pub mod speech;
