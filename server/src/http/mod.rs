//! HTTP plumbing that every feature shares.

pub mod client;
pub mod client_address;
pub mod extractor_errors;
pub mod file_response;
pub mod health;
pub mod openapi;
pub mod pagination;
pub mod request_span;
pub mod service_config;
pub mod upload;
