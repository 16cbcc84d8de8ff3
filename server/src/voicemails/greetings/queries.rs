use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use super::models::{Greeting, GreetingKind};
use crate::{
    audio::{AudioClip, prompts::DEFAULT_GREETING},
    auth::lock_user,
    db::{ids::UserId, schema::greetings},
    error::ApiResult,
    jobs::NewJob,
    state::AppState,
    storage::{FileType, StorageKey},
    voicemails::{deletion::DeleteRecording, read_recording, write_recording},
};

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = greetings)]
struct GreetingRow {
    typed_text: Option<String>,
    audio_key: StorageKey,
    duration_seconds: i32,
    updated_at: Timestamp,
}

async fn find_row(state: &AppState, user_id: UserId) -> ApiResult<Option<GreetingRow>> {
    let row = greetings::table
        .find(user_id)
        .select(GreetingRow::as_select())
        .get_result(&mut state.get_connection().await?)
        .await;
    Ok(row.optional()?)
}

pub async fn load_greeting(state: &AppState, user_id: UserId) -> ApiResult<Greeting> {
    let is_text_available = state.providers.speech.is_some();
    Ok(match find_row(state, user_id).await? {
        Some(row) => Greeting {
            kind: match row.typed_text {
                Some(_) => GreetingKind::Typed,
                None => GreetingKind::Recorded,
            },
            text: row.typed_text,
            audio_url: state.sign_media_url(&row.audio_key),
            duration_sec: row.duration_seconds,
            updated_at: Some(row.updated_at),
            is_text_available,
        },
        None => Greeting {
            kind: GreetingKind::Default,
            text: None,
            audio_url: "/greeting/default.wav".into(),
            duration_sec: DEFAULT_GREETING.get_rounded_seconds(),
            updated_at: None,
            is_text_available,
        },
    })
}

pub async fn load_greeting_clip(state: &AppState, user_id: UserId) -> ApiResult<AudioClip> {
    match find_row(state, user_id).await? {
        Some(row) => read_recording(state, &row.audio_key).await,
        None => Ok(DEFAULT_GREETING.clone()),
    }
}

/// `typed_text` is `None` for a recording.
pub async fn store_greeting(
    state: &AppState,
    user_id: UserId,
    clip: &AudioClip,
    typed_text: Option<String>,
) -> ApiResult<()> {
    let audio_key = StorageKey::generate_key(user_id, FileType::Wav);
    write_recording(state, &audio_key, clip).await?;
    let row = GreetingRow {
        typed_text,
        audio_key,
        duration_seconds: clip.get_rounded_seconds(),
        updated_at: state.now(),
    };
    replace_row(state, user_id, Some(row)).await
}

pub async fn restore_default_greeting(state: &AppState, user_id: UserId) -> ApiResult<()> {
    replace_row(state, user_id, None).await
}

async fn replace_row(state: &AppState, user_id: UserId, row: Option<GreetingRow>) -> ApiResult<()> {
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    let previous_key = diesel::delete(greetings::table.find(user_id))
        .returning(greetings::audio_key)
        .get_result(&mut transaction)
        .await
        .optional()?;
    if let Some(key) = previous_key {
        let job = NewJob::new(user_id, &DeleteRecording { key });
        transaction.enqueue_job(job).await?;
    }
    if let Some(row) = row {
        diesel::insert_into(greetings::table)
            .values((greetings::user_id.eq(user_id), row))
            .execute(&mut transaction)
            .await?;
    }
    transaction.commit().await
}
