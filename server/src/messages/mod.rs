//! Texts and their attachments, in both directions.

pub mod attachments;
mod auto_reply;
mod daily_cap;
mod deletion;
mod delivery;
mod inbox;
mod keywords;
mod models;
mod queries;
mod receipts;
mod retry;
mod routes;
mod saved_replies;
mod sending;
mod status;
mod with_contact;

pub use self::{
    auto_reply::{enqueue_auto_reply, enqueue_keyword_reply},
    daily_cap::{get_next_midnight, try_count_text},
    delivery::{Deferral, deliver_message},
    keywords::Keyword,
    models::{
        AutoReplyKind, Direction, FailureReason, Message, MessageOrigin, MessageRow, MessageStatus,
        NewMessage,
    },
    queries::{
        build_message, build_messages, get_message_row, insert_inbound_message,
        insert_outbound_message,
    },
    receipts::record_receipt,
    sending::check_body_length,
    status::SendAttempt,
    with_contact::{MessageWithContact, add_contacts},
};
use crate::{http::service_config::ServiceConfig, jobs::JobRegistry};

pub fn configure_routes(config: &mut ServiceConfig) {
    attachments::configure_routes(config);
    inbox::configure_routes(config);
    routes::configure_routes(config);
    saved_replies::configure_routes(config);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<delivery::DeliverMessage>();
    registry.register_maintenance(attachments::DeleteUnusedAttachments);
    registry.register_maintenance(receipts::DeleteUnmatchedReceipts);
}
