//! Production implementations of the `providers` traits. An adapter imports no feature.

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
