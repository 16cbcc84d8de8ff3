//! Contacts, their labels, and the flags of remote numbers.

mod listing;
mod models;
mod number_flags;
mod queries;

pub use self::{
    listing::search_contacts,
    models::{Contact, ContactSource, ContactSummary},
    number_flags::{
        NumberFlags, OptOutSource, RemoteParty, get_remote_party, set_customer_opt_out,
    },
    queries::{find_contact_summaries, get_contact, record_contact_activity},
};
