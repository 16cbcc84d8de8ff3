//! Each production adapter against a stand-in for its peer on loopback.

mod http_stub;
mod messaging;
mod mm7;
mod push;
mod recording_handler;
mod sip;
mod smpp;
mod smtp;
mod speech;

use clap::{Args, Command};
use shopbell::server::install_tls_provider;

/// Parses an adapter's settings as the production entry does. A repeated flag overrides the first.
fn parse_args<T: Args>(flags: &[&str]) -> T {
    install_tls_provider();
    let command = Command::new("test")
        .no_binary_name(true)
        .args_override_self(true);
    let matches = T::augment_args(command)
        .try_get_matches_from(flags)
        .unwrap();
    T::from_arg_matches(&matches).unwrap()
}

#[track_caller]
fn assert_error_contains<T>(result: anyhow::Result<T>, expected_text: &str) {
    let message = format!("{:#}", result.err().expect("result is Ok"));
    assert!(message.contains(expected_text), "{message}");
}
