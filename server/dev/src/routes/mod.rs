//! The routes under `/dev`, for the simulator page, the browser tests and the benchmarks.

mod accounts;
mod billing;
mod calls;
mod environment;
mod identity;
mod messages;
mod simulator;

use actix_web::web::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    accounts::configure_routes(config);
    billing::configure_routes(config);
    calls::configure_routes(config);
    environment::configure_routes(config);
    messages::configure_routes(config);
    identity::configure_routes(config);
    simulator::configure_routes(config);
    crate::fakes::apple_grants::configure_routes(config);
    crate::fakes::square::configure_routes(config);
}
