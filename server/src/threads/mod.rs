//! The row that texts and calls with one remote number share.
//!
//! A transaction writes the thread first, so that its lock orders the thread's changes.

mod filter;
mod needs_reply;
mod queries;

pub use self::{
    filter::{InboxFilter, InboxView},
    needs_reply::{clear_needs_reply, set_needs_reply},
    queries::{ThreadActivity, append_message, find_thread_id, get_or_create_thread, lock_thread},
};
