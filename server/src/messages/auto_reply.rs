//! Texts that the server sends in answer to a customer's text or call.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};

use super::{
    AutoReplyKind, MessageOrigin, NewMessage, delivery::enqueue_delivery, insert_outbound_message,
    try_count_text,
};
use crate::{
    db::{
        Connection,
        ids::{MessageId, ThreadId},
        rate_limit::RateLimit,
        schema::threads,
    },
    error::{ApiResult, ErrorCode},
    phone::{RemoteAddress, check_destination},
    routing::{AutoReply, AutoReplyTrigger},
    state::AppState,
    subscriptions::Line,
    threads::{ThreadActivity, append_message, get_or_create_thread},
    transaction::Transaction,
};

const AUTO_REPLY_INTERVAL: SignedDuration = SignedDuration::from_hours(12);
/// For this long after the owner's own text, "we are closed" would contradict the conversation.
const ACTIVE_CONVERSATION_DURATION: SignedDuration = SignedDuration::from_mins(30);
/// Keeps one sender from using up the daily cap with keywords.
const KEYWORD_REPLY_LIMIT: RateLimit = RateLimit {
    name: "keyword replies",
    max_count: 5,
    window: SignedDuration::from_hours(1),
};

/// Enqueues the reply that routing selected, unless the destination or a limit forbids it.
///
/// The thread's lock makes the limit of one reply per number and 12 hours atomic.
pub async fn enqueue_auto_reply(
    state: &AppState,
    transaction: &mut Transaction,
    line: &Line,
    recipient: &RemoteAddress,
    reply: &AutoReply,
) -> ApiResult<()> {
    let (kind, now) = (reply.trigger.into(), state.now());
    let is_allowed_destination = recipient
        .as_number()
        .is_some_and(|number| check_destination(number, &state.config.allowed_countries).is_ok());
    if !is_allowed_destination {
        return Ok(());
    }
    let thread_id = get_or_create_thread(transaction, line.user_id, recipient).await?;
    if !is_reply_due(transaction, thread_id, kind, now).await?
        || !try_count_text(transaction, line, now).await?
    {
        return Ok(());
    }
    diesel::update(threads::table.find(thread_id))
        .set(threads::last_auto_reply_at.eq(now))
        .execute(transaction)
        .await?;
    store_reply(transaction, line, recipient, kind, &reply.body, now).await
}

/// Enqueues the answer to an opt-out or HELP keyword, which the opt-out and 12-hour rules exempt.
pub async fn enqueue_keyword_reply(
    state: &AppState,
    transaction: &mut Transaction,
    line: &Line,
    recipient: &RemoteAddress,
    kind: AutoReplyKind,
    body: &str,
) -> ApiResult<()> {
    let now = state.now();
    let thread_id = get_or_create_thread(transaction, line.user_id, recipient).await?;
    match KEYWORD_REPLY_LIMIT
        .record_hit(transaction, &thread_id.to_string(), now)
        .await
    {
        Err(error) if error.code == ErrorCode::RateLimited => return Ok(()),
        result => result?,
    }
    if !try_count_text(transaction, line, now).await? {
        return Ok(());
    }
    store_reply(transaction, line, recipient, kind, body, now).await
}

impl From<AutoReplyTrigger> for AutoReplyKind {
    fn from(trigger: AutoReplyTrigger) -> Self {
        match trigger {
            AutoReplyTrigger::DoNotDisturb => Self::Dnd,
            AutoReplyTrigger::OffHours => Self::OffHours,
            AutoReplyTrigger::MissedCall => Self::MissedCall,
        }
    }
}

async fn is_reply_due(
    connection: &mut Connection,
    thread_id: ThreadId,
    kind: AutoReplyKind,
    now: Timestamp,
) -> QueryResult<bool> {
    let (last_auto_reply_at, last_manual_text_at) = threads::table
        .find(thread_id)
        .select((threads::last_auto_reply_at, threads::last_manual_text_at))
        .get_result(connection)
        .await?;
    let is_within =
        |time: Option<Timestamp>, duration| time.is_some_and(|time| now < time + duration);
    let is_contradictory = kind == AutoReplyKind::OffHours
        && is_within(last_manual_text_at, ACTIVE_CONVERSATION_DURATION);
    Ok(!is_contradictory && !is_within(last_auto_reply_at, AUTO_REPLY_INTERVAL))
}

async fn store_reply(
    transaction: &mut Transaction,
    line: &Line,
    recipient: &RemoteAddress,
    kind: AutoReplyKind,
    body: &str,
    now: Timestamp,
) -> ApiResult<()> {
    let (id, user_id) = (MessageId::generate_id(), line.user_id);
    let (thread_id, at) = append_message(
        transaction,
        user_id,
        recipient,
        id,
        ThreadActivity::Other,
        now,
    )
    .await?;
    let message = NewMessage {
        id,
        user_id,
        thread_id,
        remote_number: recipient,
        body,
        attachment_ids: &[],
        at,
    };
    let row =
        insert_outbound_message(transaction, &message, MessageOrigin::AutoReply(kind)).await?;
    enqueue_delivery(transaction, &row).await
}
