//! Stores one call's progress in order, and retries through an outage.

use std::{sync::Arc, time::Duration};

use backon::{ExponentialBuilder, Retryable};
use tokio::sync::{mpsc, oneshot};

use super::{CallContext, commands::CommandResult, registry::DriverMessage};
use crate::{
    audio::AudioClip,
    calls::{
        completion::{FinishedCall, complete_call},
        machine::CallInput,
        models::{CallProgress, CallState},
        pushes::send_ring_push,
        queries::store_progress,
    },
    error::ApiResult,
    threads::clear_needs_reply,
    voicemails::write_recording,
};

/// About five minutes. After that the lease expires and recovery completes the call.
const RETRY_POLICY: ExponentialBuilder = ExponentialBuilder::new()
    .with_min_delay(Duration::from_millis(100))
    .with_max_delay(Duration::from_secs(2))
    .with_max_times(150);

pub enum Write {
    Progress(CallProgress),
    /// The voicemail so far, which survives a crash.
    Checkpoint(AudioClip),
    Completion(CallProgress, AudioClip),
    /// Sent after the earlier writes, so that the phone's next request sees them.
    CommandResult(oneshot::Sender<CommandResult>, CommandResult),
}

pub struct Writer {
    context: Arc<CallContext>,
    initial_progress: CallProgress,
    writes: mpsc::UnboundedReceiver<Write>,
}

impl Writer {
    /// `initial_progress` is stored already.
    pub fn new(
        context: Arc<CallContext>,
        initial_progress: CallProgress,
    ) -> (Self, mpsc::UnboundedSender<Write>) {
        let (sender, writes) = mpsc::unbounded_channel();
        let writer = Self {
            context,
            initial_progress,
            writes,
        };
        (writer, sender)
    }

    /// Returns when the driver has ended and its writes are done.
    pub async fn run(mut self) {
        self.start_ring_push(self.initial_progress);
        while let Some(write) = self.writes.recv().await {
            if let Err(error) = self.apply_write(write).await {
                tracing::error!(call_id = %self.context.header.id, "call was not stored: {error}");
            }
        }
    }

    async fn apply_write(&self, write: Write) -> ApiResult<()> {
        let (state, header) = (&self.context.engine.state, &self.context.header);
        match write {
            Write::Progress(progress) => {
                (|| self.commit_progress(progress))
                    .retry(RETRY_POLICY)
                    .await
            }
            // Slow storage must not make checkpoints pile up before the completion.
            Write::Checkpoint(_) if !self.writes.is_empty() => Ok(()),
            Write::Checkpoint(recording) => {
                write_recording(state, &header.get_voicemail_key(), &recording).await
            }
            Write::Completion(progress, recording) => {
                let call = FinishedCall {
                    header: header.clone(),
                    progress,
                    recording,
                };
                (|| complete_call(state, &call)).retry(RETRY_POLICY).await
            }
            Write::CommandResult(sender, result) => {
                // An error only means that the request has timed out.
                let _ = sender.send(result);
                Ok(())
            }
        }
    }

    async fn commit_progress(&self, progress: CallProgress) -> ApiResult<()> {
        let header = &self.context.header;
        let mut transaction = self.context.engine.state.begin_transaction().await?;
        if progress.state == CallState::Connected {
            clear_needs_reply(&mut transaction, header.user_id, header.thread_id).await?;
        }
        if !store_progress(&mut transaction, header.id, progress).await? {
            let message = DriverMessage::Input(CallInput::LineBusy);
            self.context.send_to_driver(message);
            return Ok(());
        }
        transaction.publish_event(header.user_id, header.build_change_event());
        transaction.commit().await?;
        self.start_ring_push(progress);
        Ok(())
    }

    fn start_ring_push(&self, progress: CallProgress) {
        let Some(expires_at) = progress.find_ring_deadline() else {
            return;
        };
        let context = self.context.clone();
        self.context.engine.state.spawn_task(async move {
            let header = &context.header;
            if let Err(error) = send_ring_push(&context.engine.state, header, expires_at).await {
                tracing::warn!(call_id = %header.id, "ring push failed: {error}");
            }
        });
    }
}
