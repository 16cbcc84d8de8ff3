mod link;
mod message_center;
mod receipts;
mod receiving;
mod sending;
