//! Runs the calls whose audio is on this instance.
//!
//! Each call is one task with two halves: the driver moves audio and applies the state machine, and
//! the writer stores its progress. The driver never waits for the database.

mod commands;
mod driver;
mod leases;
mod registry;
mod remote_commands;
mod writer;

use std::sync::Arc;

use anyhow::anyhow;

pub use self::{
    commands::{CallCommand, CommandError, check_offer},
    driver::FirstLeg,
};
use self::{
    driver::Driver,
    registry::{CallRegistry, DriverMessage, DriverSender},
    writer::Writer,
};
use super::{machine::CallMachine, models::CallHeader};
use crate::{
    audio::webrtc::WebRtcEndpoint,
    error::{ApiError, ApiResult},
    state::AppState,
    transaction::Transaction,
};

/// Cheap to clone.
#[derive(Clone)]
pub struct CallEngine {
    pub state: AppState,
    pub endpoint: Arc<WebRtcEndpoint>,
    registry: Arc<CallRegistry>,
}

impl CallEngine {
    pub async fn start_engine(state: &AppState) -> anyhow::Result<Self> {
        let config = &state.config.calls;
        let bind_address = (config.media_bind_ip, config.media_port).into();
        let engine = Self {
            state: state.clone(),
            endpoint: Arc::new(WebRtcEndpoint::bind(bind_address, config.media_public_ip).await?),
            registry: Arc::default(),
        };
        state.spawn_task(engine.clone().run_background_loops());
        Ok(engine)
    }

    async fn run_background_loops(self) {
        tokio::select! {
            () = leases::renew_own_leases(&self) => {}
            () = leases::recover_abandoned_calls(&self) => {}
            () = remote_commands::serve_remote_commands(&self) => {}
            () = leases::drain_calls_on_shutdown(&self) => {}
        }
    }

    pub fn count_running_calls(&self) -> usize {
        self.registry.list_call_ids().len()
    }

    /// A draining instance refuses new calls, so that the carrier or the proxy picks another.
    fn check_accepting_calls(&self) -> ApiResult<()> {
        if self.state.shutdown.is_cancelled() {
            let cause = anyhow!("instance is shutting down");
            return Err(ApiError::service_unavailable("calling", cause));
        }
        Ok(())
    }

    /// `transaction` holds the call's new row.
    pub(super) async fn commit_and_run_call(
        &self,
        transaction: Transaction,
        header: CallHeader,
        machine: CallMachine,
        first_leg: FirstLeg,
    ) -> ApiResult<()> {
        // Registered before the commit, because a phone can answer as soon as the row is visible.
        let (registration, messages) = self.registry.register_call(&header);
        // Checked after the registration, so that a drain either waits for this call or refuses it.
        self.check_accepting_calls()?;
        transaction.commit().await?;

        let context = Arc::new(CallContext {
            engine: self.clone(),
            header,
            driver: registration.sender.clone(),
        });
        let (writer, writes) = Writer::new(context.clone(), machine.get_progress());
        let driver = Driver::new(context, machine, first_leg, writes);
        self.state.spawn_task(async move {
            tokio::join!(driver.run(messages), writer.run());
            drop(registration);
        });
        Ok(())
    }
}

/// What the parts of one running call share.
struct CallContext {
    engine: CallEngine,
    header: CallHeader,
    driver: DriverSender,
}

impl CallContext {
    fn send_to_driver(&self, message: DriverMessage) {
        // An error only means that the call has ended.
        let _ = self.driver.send(message);
    }
}
