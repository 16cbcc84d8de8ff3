//! Contacts, their labels, the flags of remote numbers, and import from a phone or Square.

mod details;
mod editing;
mod import;
mod labels;
mod listing;
mod models;
mod number_flags;
mod queries;
mod routes;
mod square;
mod storing;

pub use self::{
    editing::{ContactChanges, ContactRequest, OptionalContactFields, create_contact},
    import::{ImportRecord, ImportRequest, import_contacts},
    labels::{Label, LabelRequest, check_labels_exist, create_label},
    listing::search_contacts,
    models::{Contact, ContactSource, ContactSummary, get_display_name},
    number_flags::{
        NumberFlags, OptOutSource, RemoteParty, get_remote_party, set_customer_opt_out,
    },
    queries::{find_contact_summaries, get_contact, record_contact_activity},
    routes::configure_routes,
    square::{enqueue_square_revocation, register_jobs},
};
