//! Calls as the app reads them.

use diesel::{
    dsl::{IntoBoxed, auto_type, not},
    pg::Pg,
    prelude::*,
};
use diesel_async::RunQueryDsl;

use super::models::{Call, CallHeader, CallOutcome, CallProgress, CallScreening};
use crate::{
    contacts::ContactSummary,
    db::{
        Connection, check_per_row,
        ids::{CallId, ThreadId, UserId},
        schema::{call_screenings, calls, contact_phones, contacts, threads, voicemails},
    },
    error::{ApiError, ApiResult},
    events::Event,
    http::pagination::{Page, PageQuery},
    messages::Direction,
    state::AppState,
    storage::StorageKey,
    threads::{InboxFilter, InboxView},
    voicemails::VoicemailSummaryRow,
};

pub type CallQuery<'a> = IntoBoxed<'a, CallTables, Pg>;

#[auto_type(type_name = CallTables)]
pub fn join_call_tables() -> _ {
    let is_its_phone = contact_phones::user_id
        .eq(calls::user_id)
        .and(contact_phones::e164.eq(calls::remote_number));
    calls::table
        .left_join(call_screenings::table)
        .left_join(voicemails::table)
        .left_join(contact_phones::table.on(is_its_phone))
        .left_join(contacts::table.on(contacts::id.eq(contact_phones::contact_id)))
}

/// Newest first.
fn query_calls<'a>(user_id: UserId) -> CallQuery<'a> {
    join_call_tables()
        .filter(calls::user_id.eq(user_id))
        .order((calls::at.desc(), calls::id.desc()))
        .into_boxed()
}

pub async fn list_call_page(
    state: &AppState,
    user_id: UserId,
    filter: InboxFilter,
    page_query: &PageQuery,
) -> ApiResult<Page<Call>> {
    let mut query = query_calls(user_id).limit(page_query.get_row_limit());
    if let Some((at, id)) = page_query.decode_time_cursor::<CallId>()? {
        query = query
            .filter(calls::at.le(at))
            .filter(calls::at.lt(at).or(calls::id.lt(id)));
    }
    if filter.filter == InboxView::Unread {
        query = query.filter(not(calls::is_read));
    }
    if filter.filter == InboxView::NeedsReply {
        let thread_ids = threads::table
            .filter(threads::user_id.eq(user_id).and(threads::needs_reply))
            .select(threads::id);
        query = query
            .filter(check_per_row(calls::thread_id.eq_any(thread_ids)))
            .filter(calls::direction.eq(Direction::In))
            .filter(calls::outcome.eq_any(CallOutcome::UNANSWERED));
    }
    if let Some(numbers) = filter.select_contact_numbers(user_id) {
        query = query.filter(check_per_row(calls::remote_number.eq_any(numbers)));
    }
    let calls = load_calls(state, &*state.get_connection().await?, query).await?;
    Ok(Page::from_rows(calls, page_query, |call| {
        (call.at, call.id)
    }))
}

pub async fn load_live_calls(state: &AppState, user_id: UserId) -> ApiResult<Vec<Call>> {
    let query = query_calls(user_id).filter(calls::outcome.is_null());
    Ok(load_calls(state, &*state.get_connection().await?, query).await?)
}

pub async fn load_call(state: &AppState, user_id: UserId, call_id: CallId) -> ApiResult<Call> {
    let query = query_calls(user_id).filter(calls::id.eq(call_id));
    load_calls(state, &*state.get_connection().await?, query)
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("call"))
}

/// `query` must be limited to one owner.
pub async fn load_calls(
    state: &AppState,
    mut connection: &Connection,
    query: CallQuery<'_>,
) -> QueryResult<Vec<Call>> {
    let rows = query
        .select(CallRow::as_select())
        .load(&mut connection)
        .await?;
    Ok(rows.into_iter().map(|row| row.into_call(state)).collect())
}

pub async fn set_calls_read(
    state: &AppState,
    user_id: UserId,
    thread_id: Option<ThreadId>,
) -> ApiResult<()> {
    let mut statement = diesel::update(calls::table)
        .filter(calls::user_id.eq(user_id).and(not(calls::is_read)))
        .set(calls::is_read.eq(true))
        .into_boxed();
    if let Some(thread_id) = thread_id {
        statement = statement.filter(calls::thread_id.eq(thread_id));
    }
    let changed_calls = statement
        .returning((calls::id, calls::thread_id))
        .get_results(&mut state.get_connection().await?)
        .await?;
    for (call_id, thread_id) in changed_calls {
        let event = Event::CallChanged { call_id, thread_id };
        state.events.publish_event(user_id, event);
    }
    Ok(())
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = call_screenings)]
struct ScreeningRow {
    audio_key: StorageKey,
    duration_seconds: i32,
    peaks: Vec<u8>,
    transcript: Option<String>,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = calls)]
struct CallRow {
    #[diesel(embed)]
    header: CallHeader,
    #[diesel(embed)]
    progress: CallProgress,
    outcome: Option<CallOutcome>,
    is_read: bool,
    #[diesel(embed)]
    screening: Option<ScreeningRow>,
    #[diesel(embed)]
    voicemail: Option<VoicemailSummaryRow>,
    #[diesel(embed)]
    contact: Option<ContactSummary>,
}

impl CallRow {
    fn into_call(self, state: &AppState) -> Call {
        let (header, progress) = (self.header, self.progress);
        Call {
            id: header.id,
            thread_id: header.thread_id,
            remote_number: header.remote_number,
            contact: self.contact,
            direction: header.direction,
            state: progress.state,
            outcome: self.outcome,
            routing_reason: header.routing_reason,
            end_reason: progress.end_reason,
            is_silent: header.is_silent,
            spam_score: header.spam_score,
            ring_remaining_ms: progress
                .find_ring_deadline()
                .map(|time| (time.as_millisecond() - state.now().as_millisecond()).max(0)),
            connected_at: progress.connected_at,
            duration_sec: progress.duration_seconds,
            screening: self.screening.map(|row| CallScreening {
                audio_url: state.sign_media_url(&row.audio_key),
                duration_sec: row.duration_seconds,
                peaks: row.peaks,
                transcript: row.transcript,
            }),
            voicemail: self.voicemail.map(|row| row.into_summary(state)),
            read: self.is_read,
            at: header.at,
        }
    }
}
