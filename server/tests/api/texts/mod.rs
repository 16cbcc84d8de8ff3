mod attachments;
mod auto_replies;
mod daily_cap;
mod delivery;
mod inbound;
mod inbound_attachments;
mod inbox;
mod line;
mod pushes;
mod receipts;
mod saved_replies;
mod search;
mod sending;
mod timeline;

pub use self::{
    attachments::upload_sample_image,
    line::{CUSTOMER, OTHER_CUSTOMER, TestLine, collect_field, get_id},
};
