//! The demo business's conversations and saved replies.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::SignedDuration;
use shopbell::{
    contacts::record_contact_activity,
    db::{
        Connection,
        ids::{MessageId, UserId},
        schema::{messages, saved_replies},
    },
    error::ApiResult,
    messages::{
        AutoReplyKind, FailureReason, Keyword, MessageOrigin, MessageStatus, NewMessage,
        attachments::store_inbound_media, insert_inbound_message, insert_outbound_message,
    },
    phone::RemoteAddress,
    state::AppState,
    threads::{ThreadActivity, append_message, set_needs_reply},
};
use uuid::Uuid;

use self::DemoKind::{AutoReply, Delivered, Failed, Read, Unanswered, Unread, UnreadPhoto};
use super::media::{HEATER_IMAGE, SINK_IMAGE, build_image_part};

#[derive(Clone, Copy)]
pub enum DemoKind {
    Read,
    /// Read, and still needs a reply.
    Unanswered,
    Unread,
    UnreadPhoto(&'static [u8]),
    Delivered,
    Failed,
    AutoReply(AutoReplyKind),
}

/// Remote number, age in minutes, kind and body. A thread's texts are listed oldest first.
pub type DemoText = (&'static str, i64, DemoKind, &'static str);

pub const DAY: i64 = 24 * 60;

#[rustfmt::skip]
const TEXTS: &[DemoText] = &[
    ("+14155550118", 1290, AutoReply(AutoReplyKind::Dnd), "I’m on a job right now. I’ll get back to you as soon as I can."),
    ("+14155550118", 10, UnreadPhoto(SINK_IMAGE), ""),
    ("+14155550118", 9, Unread, "It’s dripping again. Free today?"),
    ("+14155550177", 28, Unread, "Hi! Priya sent me. Do you install tankless water heaters?"),
    ("+14155550177", 28, Unread, "Ours is 14 years old and we’d like to swap it before it gives out."),
    ("+14155550177", 27, Unread, "Could I get a quote this week?"),
    ("+14155550125", 110, Delivered, "Got your voicemail, Tom. Could you text me a photo of the heater?"),
    ("+14155550125", 96, UnreadPhoto(HEATER_IMAGE), "Here’s the heater"),
    ("+14155550131", 356, Delivered, "The water will be off in the building from 9 to 11. Please let the tenants know."),
    ("+14155550131", 350, Read, "Will do. The tenant in 4B is at (415) 555-0146 if you need to get in."),
    ("+14155550131", 181, Delivered, "Unit 4B is all set."),
    ("+14155550156", 245, Delivered, "Thanks for showing me around, James. I’ll have a number for you today."),
    ("+14155550156", 233, Unanswered, "Great. Does that include patching the drywall?"),
    ("+14155550163", 3 * DAY, Read, "The water pressure upstairs is so much better. Thank you, Sam!"),
    ("+14155550163", 3 * DAY - 12, Delivered, "Glad to hear it! See you at 9 for the outdoor tap."),
    ("+14155550163", 339, Failed, "Running 10 minutes late"),
    ("+14155550110", DAY, Read, "Order 2291 is ready for pickup."),
    ("+14155550172", DAY + 30, Unanswered, "Are you around this evening? The tub is backing up."),
    ("+14155550172", DAY + 30, AutoReply(AutoReplyKind::OffHours), "Thanks for your message. We’re closed right now and will reply when we open."),
];

#[rustfmt::skip]
const SAVED_REPLIES: [(&str, &str); 4] = [
    ("Free estimate", "Happy to help! Estimates are free. What’s the address, and which day suits you?"),
    ("Ask for a photo", "Could you text me a photo of the problem?"),
    ("On my way", "On my way, about 20 minutes out."),
    ("Rates", "Service calls are $95, first half hour included."),
];

pub async fn seed_texts(state: &AppState, user_id: UserId) -> ApiResult<()> {
    for &text in TEXTS {
        store_demo_text(state, user_id, text).await?;
    }
    let rows = SAVED_REPLIES.map(|(title, body)| {
        (
            saved_replies::id.eq(Uuid::now_v7()),
            saved_replies::user_id.eq(user_id),
            saved_replies::title.eq(title),
            saved_replies::body.eq(body),
        )
    });
    diesel::insert_into(saved_replies::table)
        .values(rows.to_vec())
        .execute(&mut state.get_connection().await?)
        .await?;
    Ok(())
}

pub async fn store_demo_text(state: &AppState, user_id: UserId, text: DemoText) -> ApiResult<()> {
    let (number, age_minutes, kind, body) = text;
    let mut attachment_ids = Vec::new();
    if let UnreadPhoto(image) = kind {
        attachment_ids.push(
            store_inbound_media(state, user_id, build_image_part(image))
                .await?
                .id,
        );
    }
    let activity = match kind {
        Unread | UnreadPhoto(_) => ThreadActivity::CustomerText,
        Delivered | Failed => ThreadActivity::ManualText,
        Read | Unanswered | AutoReply(_) => ThreadActivity::Other,
    };
    let (id, remote_number) = (
        MessageId::generate_id(),
        &RemoteAddress::from(number.to_owned()),
    );
    let time = state.now() - SignedDuration::from_mins(age_minutes);
    let mut transaction = state.begin_transaction().await?;
    let (thread_id, at) =
        append_message(&mut transaction, user_id, remote_number, id, activity, time).await?;
    let message = NewMessage {
        id,
        user_id,
        thread_id,
        remote_number,
        body,
        attachment_ids: &attachment_ids,
        at,
    };
    match kind {
        Read | Unanswered | Unread | UnreadPhoto(_) => {
            let (keyword, is_read) = (Keyword::from_body(body), matches!(kind, Read | Unanswered));
            insert_inbound_message(&mut transaction, &message, None, keyword, is_read).await?;
        }
        Delivered | Failed => {
            store_sent_text(
                &mut transaction,
                &message,
                MessageOrigin::Manual,
                matches!(kind, Delivered),
            )
            .await?;
        }
        AutoReply(kind) => {
            store_sent_text(
                &mut transaction,
                &message,
                MessageOrigin::AutoReply(kind),
                true,
            )
            .await?
        }
    }
    if matches!(kind, Unanswered) {
        set_needs_reply(&mut transaction, user_id, thread_id, at).await?;
    }
    record_contact_activity(&transaction, user_id, remote_number, at).await?;
    transaction.commit().await
}

/// Stores an outbound text whose receipt has arrived.
pub async fn store_sent_text(
    connection: &mut Connection,
    message: &NewMessage<'_>,
    origin: MessageOrigin,
    is_delivered: bool,
) -> QueryResult<()> {
    let (status, failure_reason, delivered_at) = if is_delivered {
        (MessageStatus::Delivered, None, Some(message.at))
    } else {
        (
            MessageStatus::Failed,
            Some(FailureReason::Undelivered),
            None,
        )
    };
    insert_outbound_message(connection, message, origin).await?;
    diesel::update(messages::table.find(message.id))
        .set((
            messages::status.eq(status),
            messages::failure_reason.eq(failure_reason),
            messages::sent_at.eq(message.at),
            messages::delivered_at.eq(delivered_at),
        ))
        .execute(connection)
        .await?;
    Ok(())
}
