//! Tests that need the server as a real process. `docs/reliability.md` describes their long form.

#[cfg(target_os = "linux")]
mod oversized_input;
mod recovery;
mod server_process;
mod stored_records;
mod traffic;
