use diesel::{pg::Pg, prelude::*};
use diesel_async::RunQueryDsl;

use super::models::{Voicemail, VoicemailRow};
use crate::{
    contacts::find_contact_summaries,
    db::{
        Connection, check_per_row,
        ids::{UserId, VoicemailId},
        schema::{threads, voicemails},
    },
    error::{ApiError, ApiResult},
    events::Event,
    http::pagination::{Page, PageQuery},
    state::AppState,
    threads::{InboxFilter, InboxView},
};

type VoicemailQuery<'a> = voicemails::BoxedQuery<'a, Pg>;

pub async fn list_voicemail_page(
    state: &AppState,
    user_id: UserId,
    filter: InboxFilter,
    page_query: &PageQuery,
) -> ApiResult<Page<Voicemail>> {
    let mut query = voicemails::table
        .limit(page_query.get_row_limit())
        .into_boxed();
    if let Some((at, id)) = page_query.decode_time_cursor::<VoicemailId>()? {
        query = query
            .filter(voicemails::at.le(at))
            .filter(voicemails::at.lt(at).or(voicemails::id.lt(id)));
    }
    if filter.filter == InboxView::Unread {
        query = query.filter(diesel::dsl::not(voicemails::is_read));
    }
    if filter.filter == InboxView::NeedsReply {
        let thread_ids = threads::table
            .filter(threads::user_id.eq(user_id).and(threads::needs_reply))
            .select(threads::id);
        query = query.filter(check_per_row(voicemails::thread_id.eq_any(thread_ids)));
    }
    if let Some(numbers) = filter.select_contact_numbers(user_id) {
        query = query.filter(check_per_row(voicemails::remote_number.eq_any(numbers)));
    }
    let items = load_voicemails(state, &mut *state.get_connection().await?, user_id, query).await?;
    Ok(Page::from_rows(items, page_query, |voicemail| {
        (voicemail.at, voicemail.summary.id)
    }))
}

pub async fn load_voicemail(
    state: &AppState,
    user_id: UserId,
    voicemail_id: VoicemailId,
) -> ApiResult<Voicemail> {
    let query = voicemails::table.find(voicemail_id).into_boxed();
    load_voicemails(state, &mut *state.get_connection().await?, user_id, query)
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("voicemail"))
}

/// Both patterns are for LIKE. `text_pattern` is in the form of `text::fold_for_search`.
pub async fn search_voicemails(
    state: &AppState,
    connection: &mut Connection,
    user_id: UserId,
    text_pattern: &str,
    number_pattern: Option<&str>,
    limit: i64,
) -> QueryResult<Vec<Voicemail>> {
    let mut query = voicemails::table
        .filter(voicemails::search_text.like(text_pattern))
        .limit(limit)
        .into_boxed();
    if let Some(number_pattern) = number_pattern {
        query = query.or_filter(voicemails::remote_number.like(number_pattern));
    }
    load_voicemails(state, connection, user_id, query).await
}

/// Returns the owner's rows of `query`, newest first.
async fn load_voicemails(
    state: &AppState,
    connection: &mut Connection,
    user_id: UserId,
    query: VoicemailQuery<'_>,
) -> QueryResult<Vec<Voicemail>> {
    let rows: Vec<VoicemailRow> = query
        .filter(voicemails::user_id.eq(user_id))
        .order((voicemails::at.desc(), voicemails::id.desc()))
        .select(VoicemailRow::as_select())
        .load(connection)
        .await?;
    let numbers: Vec<_> = rows.iter().map(|row| &row.remote_number).collect();
    let contacts = find_contact_summaries(connection, user_id, &numbers).await?;
    let voicemails = rows.into_iter().map(|row| {
        let contact = contacts.get(&row.remote_number).cloned();
        row.into_voicemail(state, contact)
    });
    Ok(voicemails.collect())
}

pub async fn set_voicemail_read(
    state: &AppState,
    user_id: UserId,
    voicemail_id: VoicemailId,
    is_read: bool,
) -> ApiResult<()> {
    let thread_id = diesel::update(voicemails::table.find(voicemail_id))
        .filter(voicemails::user_id.eq(user_id))
        .set(voicemails::is_read.eq(is_read))
        .returning(voicemails::thread_id)
        .get_result(&mut state.get_connection().await?)
        .await?;
    let event = Event::VoicemailChanged {
        voicemail_id,
        thread_id,
    };
    state.events.publish_event(user_id, event);
    Ok(())
}
