mod app;
mod client;
mod socket;

pub use shopbell_dev::polling::{WAIT_TIMEOUT, wait_until};

pub use self::{
    app::{TestApp, TestOwner},
    client::{ApiClient, ApiResponse},
    socket::EventSocket,
};
