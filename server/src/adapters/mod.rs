//! Production implementations of the `providers` traits. An adapter imports no feature.

mod http_client;
pub mod inventory;
pub mod messaging;
pub mod mm7;
#[cfg(test)]
mod property_tests;
pub mod push;
pub mod sip;
pub mod smpp;
pub mod smtp;
pub mod speech;
