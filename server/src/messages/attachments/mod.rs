//! Pictures and other files of messages and campaigns.

mod carrier_media;
mod cleanup;
mod images;
mod models;
mod queries;
mod routes;
mod storing;

pub(super) use self::{
    carrier_media::build_carrier_media, cleanup::DeleteUnusedAttachments, routes::configure_routes,
};
pub use self::{
    cleanup::renew_attachments,
    models::{Attachment, AttachmentId, AttachmentKind},
    queries::load_attachments,
    storing::{store_inbound_media, store_uploaded_image},
};
