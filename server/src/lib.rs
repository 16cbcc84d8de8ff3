//! The Shopbell server. An entry point builds the providers and calls [`server::run_server`].
//!
//! `docs/architecture.md` gives the order in which these modules may import each other.

pub mod accounts;
pub mod adapters;
mod allocator;
pub mod audio;
pub mod auth;
pub mod availability;
pub mod blocking;
pub mod businesses;
pub mod calls;
pub mod campaigns;
pub mod config;
pub mod contacts;
pub mod crypto;
pub mod db;
pub mod error;
pub mod events;
pub mod http;
pub mod inbound;
pub mod jobs;
pub mod messages;
pub mod notifications;
pub mod numbers;
pub mod phone;
pub mod providers;
pub mod routing;
pub mod search;
pub mod server;
pub mod state;
pub mod storage;
pub mod subscriptions;
pub mod text;
pub mod threads;
pub mod timeline;
pub mod transaction;
pub mod voicemails;
