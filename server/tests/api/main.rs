//! HTTP-level tests. Each starts the dev server on its own database.

mod account_deletion;
mod adapters;
mod apple_grants;
mod auth;
mod availability;
mod businesses;
mod calls;
mod campaigns;
mod contacts;
mod database;
mod events;
mod export;
mod http;
mod jobs;
mod limits;
mod media;
mod numbers;
mod openapi;
mod platform_sign_in;
mod routing_evaluation;
mod subscriptions;
mod support;
mod texts;
mod voicemails;
