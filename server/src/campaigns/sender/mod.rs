//! Sends a started campaign, one text at a time. All its progress is in PostgreSQL.

mod job;
mod lifecycle;
mod pacing;
mod planning;
mod texts;

pub use self::{
    job::AdvanceCampaign,
    lifecycle::{start_sending, stop_sending},
    pacing::estimate_duration_seconds,
    texts::needs_stop_notice,
};
