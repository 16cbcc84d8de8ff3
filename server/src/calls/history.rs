//! Calls as the app reads them.

use diesel::{dsl::not, pg::Pg, prelude::*};
use diesel_async::RunQueryDsl;

use super::models::{Call, CallHeader, CallOutcome, CallProgress, CallScreening};
use crate::{
    contacts::{ContactSummary, find_contact_summaries},
    db::{
        Connection,
        ids::{CallId, ThreadId, UserId},
        schema::{call_screenings, calls, threads, voicemails},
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

type CallQuery<'a> = diesel::dsl::IntoBoxed<
    'a,
    diesel::dsl::LeftJoin<
        diesel::dsl::LeftJoin<calls::table, call_screenings::table>,
        voicemails::table,
    >,
    Pg,
>;

fn query_calls<'a>() -> CallQuery<'a> {
    calls::table
        .left_join(call_screenings::table)
        .left_join(voicemails::table)
        .into_boxed()
}

pub async fn list_call_page(
    state: &AppState,
    user_id: UserId,
    filter: InboxFilter,
    page_query: &PageQuery,
) -> ApiResult<Page<Call>> {
    let mut query = query_calls().limit(page_query.get_row_limit());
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
            .filter(calls::thread_id.eq_any(thread_ids))
            .filter(calls::direction.eq(Direction::In))
            .filter(calls::outcome.eq_any(CallOutcome::UNANSWERED));
    }
    if let Some(numbers) = filter.select_contact_numbers(user_id) {
        query = query.filter(calls::remote_number.eq_any(numbers));
    }
    let calls = run_query(state, &mut *state.get_connection().await?, user_id, query).await?;
    Ok(Page::from_rows(calls, page_query, |call| {
        (call.at, call.id)
    }))
}

pub async fn load_live_calls(state: &AppState, user_id: UserId) -> ApiResult<Vec<Call>> {
    let query = query_calls().filter(calls::outcome.is_null());
    Ok(run_query(state, &mut *state.get_connection().await?, user_id, query).await?)
}

pub async fn load_call(state: &AppState, user_id: UserId, call_id: CallId) -> ApiResult<Call> {
    let query = query_calls().filter(calls::id.eq(call_id));
    run_query(state, &mut *state.get_connection().await?, user_id, query)
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("call"))
}

/// Returns those of `call_ids` that belong to the owner, newest first.
pub async fn load_calls(
    state: &AppState,
    connection: &mut Connection,
    user_id: UserId,
    call_ids: &[CallId],
) -> QueryResult<Vec<Call>> {
    if call_ids.is_empty() {
        return Ok(Vec::new());
    }
    let query = query_calls().filter(calls::id.eq_any(call_ids));
    run_query(state, connection, user_id, query).await
}

async fn run_query(
    state: &AppState,
    connection: &mut Connection,
    user_id: UserId,
    query: CallQuery<'_>,
) -> QueryResult<Vec<Call>> {
    let rows: Vec<CallRow> = query
        .filter(calls::user_id.eq(user_id))
        .order((calls::at.desc(), calls::id.desc()))
        .select(CallRow::as_select())
        .load(connection)
        .await?;
    let numbers: Vec<_> = rows.iter().map(|row| &row.header.remote_number).collect();
    let contacts = find_contact_summaries(connection, user_id, &numbers).await?;
    let calls = rows.into_iter().map(|row| {
        let contact = contacts.get(&row.header.remote_number).cloned();
        row.into_call(state, contact)
    });
    Ok(calls.collect())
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
        state.events.publish(user_id, event);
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
}

impl CallRow {
    fn into_call(self, state: &AppState, contact: Option<ContactSummary>) -> Call {
        let (header, progress) = (self.header, self.progress);
        Call {
            id: header.id,
            thread_id: header.thread_id,
            remote_number: header.remote_number,
            contact,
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
