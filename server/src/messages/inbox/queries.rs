use std::collections::HashMap;

use diesel::{dsl::not, prelude::*};
use diesel_async::RunQueryDsl;

use super::models::Thread;
use crate::{
    contacts::{ContactSummary, NumberFlags},
    db::{
        check_per_row,
        ids::{ThreadId, UserId},
        schema::{contact_phones, contacts, messages, number_flags, threads},
    },
    error::{ApiError, ApiResult},
    http::pagination::{Page, PageQuery},
    messages::{Message, MessageRow, build_messages},
    phone::RemoteAddress,
    state::AppState,
    threads::{InboxFilter, InboxView},
};

#[derive(Queryable, Selectable)]
#[diesel(table_name = threads)]
struct ThreadRow {
    id: ThreadId,
    remote_number: RemoteAddress,
    unread_count: i32,
    needs_reply: bool,
    #[diesel(embed)]
    contact: Option<ContactSummary>,
    #[diesel(embed)]
    flags: Option<NumberFlags>,
    #[diesel(embed)]
    last_message: Option<MessageRow>,
}

impl ThreadRow {
    fn is_unread_and_auto_replied(&self) -> bool {
        let last_message = self.last_message.as_ref();
        self.unread_count > 0 && last_message.is_some_and(|row| row.auto_reply_kind.is_some())
    }
}

enum ThreadSelection<'a> {
    ById(ThreadId),
    InboxPage(InboxFilter, &'a PageQuery),
}

pub async fn load_thread(
    state: &AppState,
    user_id: UserId,
    thread_id: ThreadId,
) -> ApiResult<Thread> {
    let mut threads = load_threads(state, user_id, ThreadSelection::ById(thread_id)).await?;
    threads.pop().ok_or_else(|| ApiError::not_found("thread"))
}

pub async fn load_inbox_page(
    state: &AppState,
    user_id: UserId,
    filter: InboxFilter,
    page: &PageQuery,
) -> ApiResult<Page<Thread>> {
    let threads = load_threads(state, user_id, ThreadSelection::InboxPage(filter, page)).await?;
    Ok(Page::from_rows(threads, page, |thread| {
        (
            thread.last_message.as_ref().map(|message| message.at),
            thread.id,
        )
    }))
}

async fn load_threads(
    state: &AppState,
    user_id: UserId,
    selection: ThreadSelection<'_>,
) -> ApiResult<Vec<Thread>> {
    let is_last_message = messages::id.nullable().eq(threads::last_message_id);
    let is_its_phone = contact_phones::user_id
        .eq(threads::user_id)
        .and(contact_phones::e164.eq(threads::remote_number));
    let is_its_flags = number_flags::user_id
        .eq(threads::user_id)
        .and(number_flags::remote_number.eq(threads::remote_number));
    let mut query = threads::table
        .left_join(number_flags::table.on(is_its_flags))
        .left_join(messages::table.on(is_last_message))
        .left_join(contact_phones::table.on(is_its_phone))
        .left_join(contacts::table.on(contacts::id.eq(contact_phones::contact_id)))
        .filter(threads::user_id.eq(user_id))
        .select(ThreadRow::as_select())
        .into_boxed();
    match selection {
        ThreadSelection::ById(thread_id) => query = query.filter(threads::id.eq(thread_id)),
        ThreadSelection::InboxPage(filter, page) => {
            query = match filter.filter {
                InboxView::Unread => query.filter(threads::is_unread),
                InboxView::NeedsReply => query.filter(threads::needs_reply),
                InboxView::All | InboxView::Vip => query,
            };
            if let Some(numbers) = filter.select_contact_numbers(user_id) {
                query = query.filter(check_per_row(threads::remote_number.eq_any(numbers)));
            }
            if let Some((time, id)) = page.decode_time_cursor::<ThreadId>()? {
                query = query
                    .filter(threads::last_message_at.le(time))
                    .filter(threads::last_message_at.lt(time).or(threads::id.lt(id)));
            }
            query = query
                .filter(threads::last_message_at.is_not_null())
                .filter(number_flags::blocked.is_distinct_from(true))
                .order((threads::last_message_at.desc(), threads::id.desc()))
                .limit(page.get_row_limit());
        }
    }
    let rows = query.load(&mut state.get_connection().await?).await?;
    build_threads(state, rows).await
}

async fn build_threads(state: &AppState, mut rows: Vec<ThreadRow>) -> ApiResult<Vec<Thread>> {
    let auto_replied_ids: Vec<ThreadId> = rows
        .iter()
        .filter(|row| row.is_unread_and_auto_replied())
        .map(|row| row.id)
        .collect();
    let message_rows = rows
        .iter_mut()
        .filter_map(|row| row.last_message.take())
        .collect();
    let mut last_messages: HashMap<ThreadId, Message> = build_messages(state, message_rows)
        .await?
        .into_iter()
        .map(|message| (message.thread_id, message))
        .collect();
    let mut unread_texts = load_unread_texts(state, &auto_replied_ids).await?;
    let threads = rows.into_iter().map(|row| {
        let flags = row.flags.unwrap_or_default();
        Thread {
            id: row.id,
            can_text: matches!(
                row.remote_number,
                RemoteAddress::Number(_) | RemoteAddress::ShortCode(_)
            ),
            remote_number: row.remote_number,
            contact: row.contact,
            unread_count: row.unread_count,
            needs_reply: row.needs_reply,
            blocked: flags.blocked,
            opted_out: flags.is_opted_out(),
            last_message: last_messages.remove(&row.id),
            unread_text: unread_texts.remove(&row.id),
        }
    });
    Ok(threads.collect())
}

/// Returns the body of each thread's newest unread text.
async fn load_unread_texts(
    state: &AppState,
    thread_ids: &[ThreadId],
) -> ApiResult<HashMap<ThreadId, String>> {
    if thread_ids.is_empty() {
        return Ok(HashMap::new());
    }
    let rows: Vec<(ThreadId, String)> = messages::table
        .filter(messages::thread_id.eq_any(thread_ids))
        .filter(not(messages::is_read))
        .distinct_on(messages::thread_id)
        .order((messages::thread_id, messages::at.desc()))
        .select((messages::thread_id, messages::body))
        .load(&mut state.get_connection().await?)
        .await?;
    Ok(rows.into_iter().collect())
}
