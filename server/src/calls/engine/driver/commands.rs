use super::Driver;
use crate::{
    calls::{
        engine::{
            commands::{CallCommand, CommandError, CommandRequest, CommandResult},
            writer::Write,
        },
        machine::CallInput,
    },
    db::ids::SessionId,
    providers::voice::LegCommand,
};

impl Driver {
    pub(super) async fn handle_command(&mut self, request: CommandRequest) {
        // A deadline that has passed since the last poll comes first.
        self.apply_input(CallInput::Tick);
        let result = self.run_command(request.session_id, request.command).await;
        self.queue_write(Write::CommandResult(request.result_sender, result));
    }

    async fn run_command(&mut self, session_id: SessionId, command: CallCommand) -> CommandResult {
        let is_holder = self.machine.is_held_by(session_id);
        match command {
            CallCommand::Answer(offer) => return self.answer_call(session_id, offer).await,
            CallCommand::Reconnect(offer) => {
                let app_leg = self.app_leg.as_ref().filter(|_| is_holder);
                let answer = app_leg.ok_or(CommandError::Ended)?.accept_offer(offer);
                return answer.await.ok_or(CommandError::InvalidOffer);
            }
            CallCommand::Decline => self.apply_input(CallInput::Decline),
            CallCommand::HangUp => self.apply_input(CallInput::HangUp(session_id)),
            CallCommand::SendDigits(digits) => {
                let carrier_leg = self.carrier_leg.as_ref().filter(|_| is_holder);
                carrier_leg
                    .ok_or(CommandError::Ended)?
                    .send_command(LegCommand::SendDigits(digits));
            }
        }
        Ok(String::new())
    }

    /// An invalid offer leaves the call ringing.
    async fn answer_call(&mut self, session_id: SessionId, offer: String) -> CommandResult {
        if !self.machine.can_answer(session_id) {
            return Err(CommandError::NotRinging);
        }
        let negotiation = self.context.engine.endpoint.open_leg(offer).await;
        let (app_leg, answer) = negotiation.ok_or(CommandError::InvalidOffer)?;
        self.app_leg = Some(app_leg);
        self.apply_input(CallInput::Answer(session_id));
        Ok(answer)
    }
}
