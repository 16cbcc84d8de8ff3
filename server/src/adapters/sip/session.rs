//! One call: joins a SIP dialog and its RTP stream to the call's leg.

use std::time::Duration;

use rsipstack::{
    dialog::{
        dialog::{DialogState, DialogStateReceiver, TerminatedReason, TransactionHandle},
        invite_dialog::InviteDialog,
    },
    sip::{Header, Method, Request, Response, StatusCode},
    transaction::key::TransactionRole,
};
use tokio::time::{MissedTickBehavior, interval};

use super::{
    Trunk,
    digits::PACKET_INTERVAL,
    rtp::RtpStream,
    sdp::{LocalDescription, RemoteDescription, parse_description},
};
use crate::providers::voice::{CallRejection, LegCommand, LegEndReason, LegStatus, LegTransport};

const MEDIA_CHECK_INTERVAL: Duration = Duration::from_secs(1);

pub(super) struct Session<'a> {
    trunk: &'a Trunk,
    transport: LegTransport,
    states: DialogStateReceiver,
    rtp: RtpStream<'a>,
    local_description: LocalDescription,
    is_answered: bool,
    /// After an INVITE without SDP, the 200 carries the offer and the ACK the answer.
    expects_answer_in_ack: bool,
}

impl<'a> Session<'a> {
    pub(super) async fn open(
        trunk: &'a Trunk,
        transport: LegTransport,
        states: DialogStateReceiver,
        offer: Option<RemoteDescription>,
    ) -> anyhow::Result<Self> {
        let mut rtp = RtpStream::bind(&trunk.args).await?;
        rtp.update_remote(offer);
        let local_description = LocalDescription::new(trunk.args.sip_public_ip, rtp.get_port()?);
        Ok(Self {
            trunk,
            transport,
            states,
            rtp,
            local_description,
            is_answered: false,
            expects_answer_in_ack: false,
        })
    }

    pub(super) fn build_description(&mut self) -> Vec<u8> {
        let offer = self
            .rtp
            .get_remote()
            .filter(|_| !self.expects_answer_in_ack);
        self.local_description.build_sdp(offer)
    }

    /// Runs until either side ends the call, then ends the other side.
    pub(super) async fn run(mut self, dialog: &InviteDialog) -> anyhow::Result<()> {
        let result = self.relay_until_end(dialog).await;
        self.transport.send_status(LegStatus::Ended(
            *result.as_ref().unwrap_or(&LegEndReason::Failed),
        ));
        if !self.is_answered {
            // `hangup` does nothing to an inbound call that is still ringing.
            dialog.reject(Some(StatusCode::ServiceUnavailable), None)?;
        }
        let hangup_result = dialog.hangup().await;
        self.trunk.dialogs.remove_dialog(&dialog.id());
        result?;
        Ok(hangup_result?)
    }

    async fn relay_until_end(&mut self, dialog: &InviteDialog) -> anyhow::Result<LegEndReason> {
        let mut media_check = interval(MEDIA_CHECK_INTERVAL);
        let mut digit_clock = interval(PACKET_INTERVAL);
        digit_clock.set_missed_tick_behavior(MissedTickBehavior::Delay);
        loop {
            tokio::select! {
                command = self.transport.receive_command() => match command {
                    Some(command) => self.execute_command(dialog, command)?,
                    None => return Ok(LegEndReason::HungUp),
                },
                Some(state) = self.states.recv() => match state {
                    DialogState::Terminated(_, reason) => return Ok(convert_end_reason(reason)),
                    state => self.handle_state(dialog, state).await?,
                },
                _ = digit_clock.tick(), if self.rtp.has_queued_digits() => self.rtp.send_digit_packet(),
                frame = self.rtp.receive_frame() => self.transport.send_audio(frame?),
                _ = media_check.tick(), if self.is_answered => self.rtp.check_media_timeout()?,
            }
        }
    }

    fn execute_command(
        &mut self,
        dialog: &InviteDialog,
        command: LegCommand,
    ) -> anyhow::Result<()> {
        let is_ringing_inbound = dialog.role() == TransactionRole::Server && !self.is_answered;
        match command {
            LegCommand::Audio(_) if is_ringing_inbound => {}
            LegCommand::Audio(frame) => self.rtp.send_frame(&frame),
            LegCommand::SendDigits(digits) => self.rtp.queue_digits(&digits),
            _ if !is_ringing_inbound => {}
            LegCommand::Ring => dialog.ringing(None, None)?,
            LegCommand::Reject(CallRejection::Blocked) => {
                dialog.reject(Some(StatusCode::Decline), None)?
            }
            LegCommand::Reject(CallRejection::UnknownNumber) => {
                dialog.reject(Some(StatusCode::NotFound), None)?
            }
            LegCommand::Answer => {
                self.expects_answer_in_ack = self.rtp.get_remote().is_none();
                dialog.accept(build_sdp_headers(), Some(self.build_description()))?;
                self.mark_answered();
            }
        }
        Ok(())
    }

    fn mark_answered(&mut self) {
        self.is_answered = true;
        self.rtp.restart_media_timeout();
        self.transport.send_status(LegStatus::Connected);
    }

    async fn handle_state(
        &mut self,
        dialog: &InviteDialog,
        state: DialogState,
    ) -> anyhow::Result<()> {
        let is_dialing = dialog.role() == TransactionRole::Client && !self.is_answered;
        match state {
            DialogState::Early(_, response) if is_dialing => self.handle_progress(&response),
            DialogState::Confirmed(_, response) if is_dialing => {
                self.rtp.update_remote(parse_description(&response.body)?);
                self.mark_answered();
            }
            DialogState::Confirmed(..) if self.expects_answer_in_ack => {
                let answer = dialog
                    .last_remote_ack()
                    .map(|ack| ack.body)
                    .unwrap_or_default();
                self.rtp.update_remote(parse_description(&answer)?);
                self.expects_answer_in_ack = false;
            }
            DialogState::Updated(_, request, handle) => {
                self.handle_update(&request, handle).await?
            }
            DialogState::Options(.., handle)
            | DialogState::Info(.., handle)
            | DialogState::Notify(.., handle) => {
                handle.reply(StatusCode::OK).await?;
            }
            DialogState::Refer(.., handle) | DialogState::Message(.., handle) => {
                handle.reply(StatusCode::MethodNotAllowed).await?
            }
            _ => {}
        }
        Ok(())
    }

    /// SDP in a provisional response starts early media; it is not an answer to the call.
    fn handle_progress(&mut self, response: &Response) {
        self.rtp
            .update_remote(parse_description(&response.body).unwrap_or_default());
        self.transport.send_status(LegStatus::Ringing);
    }

    /// Answers a re-INVITE or UPDATE: a hold, a new media address or a session refresh.
    async fn handle_update(
        &mut self,
        request: &Request,
        handle: TransactionHandle,
    ) -> anyhow::Result<()> {
        let Ok(offer) = parse_description(&request.body) else {
            return Ok(handle.reply(StatusCode::NotAcceptableHere).await?);
        };
        if offer.is_none() && request.method == Method::Update {
            return Ok(handle.reply(StatusCode::OK).await?);
        }
        self.expects_answer_in_ack = offer.is_none();
        self.rtp.update_remote(offer);
        Ok(handle
            .respond(
                StatusCode::OK,
                build_sdp_headers(),
                Some(self.build_description()),
            )
            .await?)
    }
}

fn build_sdp_headers() -> Option<Vec<Header>> {
    Some(vec![Header::ContentType("application/sdp".into())])
}

fn convert_end_reason(reason: TerminatedReason) -> LegEndReason {
    match reason {
        TerminatedReason::UacCancel
        | TerminatedReason::UacBye
        | TerminatedReason::UasBye
        | TerminatedReason::UasDecline => LegEndReason::HungUp,
        TerminatedReason::UasOther(
            StatusCode::BusyHere | StatusCode::BusyEverywhere | StatusCode::Decline,
        ) => LegEndReason::Busy,
        TerminatedReason::UasOther(
            StatusCode::TemporarilyUnavailable | StatusCode::RequestTerminated,
        ) => LegEndReason::NoAnswer,
        _ => {
            tracing::warn!(?reason, "SIP call failed");
            LegEndReason::Failed
        }
    }
}
