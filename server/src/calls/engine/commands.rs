//! The owner's requests to a live call.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use tokio::{sync::oneshot, time::timeout};

use super::{
    CallEngine,
    registry::{DriverMessage, DriverSender},
    remote_commands::run_remote_command,
};
use crate::{
    auth::Owner,
    db::ids::{CallId, SessionId},
    error::{ApiError, ApiResult, ErrorCode},
};

const COMMAND_TIMEOUT: Duration = Duration::from_secs(15);
const MAX_OFFER_SIZE: usize = 32 * 1024;

#[derive(Clone, Serialize, Deserialize)]
pub enum CallCommand {
    /// Holds an SDP offer.
    Answer(String),
    /// Holds an SDP offer.
    Reconnect(String),
    Decline,
    HangUp,
    SendDigits(String),
}

impl CallCommand {
    pub(super) fn get_result_after_end(&self) -> CommandResult {
        match self {
            Self::Answer(_) => Err(CommandError::NotRinging),
            Self::Reconnect(_) | Self::SendDigits(_) => Err(CommandError::Ended),
            Self::Decline | Self::HangUp => Ok(String::new()),
        }
    }
}

/// The SDP answer, which is empty for a command without an offer.
pub type CommandResult = Result<String, CommandError>;

#[derive(Debug, Serialize, Deserialize, thiserror::Error)]
pub enum CommandError {
    #[error("call is not ringing")]
    NotRinging,
    #[error("call has ended on this phone")]
    Ended,
    #[error("offer is not an SDP offer of PCMU audio within {MAX_OFFER_SIZE} bytes")]
    InvalidOffer,
}

impl From<CommandError> for ApiError {
    fn from(error: CommandError) -> Self {
        let code = match error {
            CommandError::NotRinging => ErrorCode::CallNotRinging,
            CommandError::Ended => ErrorCode::CallEnded,
            CommandError::InvalidOffer => ErrorCode::InvalidRequest,
        };
        Self::new(code, error.to_string())
    }
}

/// Refuses an offer that is too large to parse quickly, or that PostgreSQL cannot store.
pub fn check_offer(offer: &str) -> Result<(), CommandError> {
    if offer.len() > MAX_OFFER_SIZE || offer.contains('\0') {
        return Err(CommandError::InvalidOffer);
    }
    Ok(())
}

pub struct CommandRequest {
    pub session_id: SessionId,
    pub command: CallCommand,
    pub result_sender: oneshot::Sender<CommandResult>,
}

impl CallEngine {
    /// Runs `command` on whichever instance holds the call. Its effects are stored on return.
    pub(in crate::calls) async fn run_command(
        &self,
        owner: Owner,
        call_id: CallId,
        command: CallCommand,
    ) -> ApiResult<String> {
        if let CallCommand::Answer(offer) | CallCommand::Reconnect(offer) = &command {
            check_offer(offer)?;
        }
        let execution = async {
            match self.registry.find_driver(owner.user_id, call_id) {
                Some(driver) => Ok(submit_command(&driver, owner.session_id, command).await),
                None => run_remote_command(&self.state, owner, call_id, command).await,
            }
        };
        let result = timeout(COMMAND_TIMEOUT, execution)
            .await
            .map_err(|error| ApiError::service_unavailable("call instance", error))??;
        Ok(result?)
    }
}

/// Queues `command` at once. The returned future only waits for its result.
pub fn submit_command(
    driver: &DriverSender,
    session_id: SessionId,
    command: CallCommand,
) -> impl Future<Output = CommandResult> + use<> {
    let (result_sender, result_receiver) = oneshot::channel();
    let result_after_end = command.get_result_after_end();
    // A driver that has ended drops the request, and `result_sender` with it.
    let _ = driver.send(DriverMessage::Command(CommandRequest {
        session_id,
        command,
        result_sender,
    }));
    async { result_receiver.await.unwrap_or(result_after_end) }
}
