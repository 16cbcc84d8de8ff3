//! HTTP-level tests. Each starts the dev server on its own database.

mod adapters;
mod auth;
mod availability;
mod businesses;
mod events;
mod http;
mod media;
mod numbers;
mod routing_evaluation;
mod support;
