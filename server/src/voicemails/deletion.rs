use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};

use crate::{
    db::{
        ids::{UserId, VoicemailId},
        schema::voicemails,
    },
    error::ApiResult,
    events::Event,
    jobs::{Job, NewJob},
    state::AppState,
    storage::StorageKey,
};

/// The call stays in the history.
pub async fn erase_voicemail(
    state: &AppState,
    user_id: UserId,
    voicemail_id: VoicemailId,
) -> ApiResult<()> {
    let mut transaction = state.begin_transaction().await?;
    let (thread_id, key) = diesel::delete(voicemails::table.find(voicemail_id))
        .filter(voicemails::user_id.eq(user_id))
        .returning((voicemails::thread_id, voicemails::audio_key))
        .get_result(&mut transaction)
        .await?;
    let job = NewJob::new(user_id, &DeleteRecording { key });
    transaction.enqueue_job(job).await?;
    let event = Event::VoicemailChanged {
        voicemail_id,
        thread_id,
    };
    transaction.publish_event(user_id, event);
    transaction.commit().await
}

#[derive(Serialize, Deserialize)]
pub struct DeleteRecording {
    pub key: StorageKey,
}

impl Job for DeleteRecording {
    const KIND: &'static str = "delete_recording";

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        Ok(state.storage.delete_file(&self.key).await?)
    }
}
