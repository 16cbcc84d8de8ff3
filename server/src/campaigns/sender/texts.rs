//! The next text of a campaign. At most one of its texts is queued at a time.

use diesel::{
    dsl::{exists, not},
    prelude::*,
};
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use crate::{
    campaigns::{models::CampaignRow, personalize_body},
    contacts::{get_contact, get_remote_party},
    db::{
        Connection,
        ids::{CampaignId, MessageId, ThreadId, UserId},
        schema::{campaigns, messages, pending_recipients},
    },
    events::Event,
    messages::{
        Keyword, MessageOrigin, MessageStatus, NewMessage, SendAttempt, insert_outbound_message,
    },
    phone::RemoteAddress,
    threads::get_or_create_thread,
    transaction::Transaction,
};

#[derive(Queryable)]
pub struct QueuedText {
    pub attempt: SendAttempt,
    pub is_submitted: bool,
    remote_number: RemoteAddress,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = pending_recipients)]
pub struct PendingRecipient {
    position: i32,
    e164: RemoteAddress,
    contact_name: String,
}

pub enum NextText {
    /// Stored and counted already, but the carrier has not taken it.
    Deferred(SendAttempt),
    New(PendingRecipient),
}

pub async fn find_queued_text(
    connection: &mut Connection,
    campaign_id: CampaignId,
) -> QueryResult<Option<QueuedText>> {
    messages::table
        .filter(messages::campaign_id.eq(campaign_id))
        .filter(messages::status.eq(MessageStatus::Queued))
        .select((
            (messages::id, messages::attempt),
            messages::is_submitted,
            messages::remote_number,
        ))
        .get_result(connection)
        .await
        .optional()
}

/// Skips the recipients who have opted out or been blocked since the start.
pub async fn find_next_text(
    transaction: &mut Transaction,
    campaign: &CampaignRow,
    deferred_text: Option<QueuedText>,
) -> QueryResult<Option<NextText>> {
    if let Some(text) = deferred_text {
        if !is_excluded(transaction, campaign.user_id, &text.remote_number).await? {
            return Ok(Some(NextText::Deferred(text.attempt)));
        }
        delete_unsubmitted_text(transaction, campaign).await?;
        count_skipped_recipient(transaction, campaign.id).await?;
    }
    while let Some(recipient) = take_pending_recipient(transaction, campaign.id).await? {
        if !is_excluded(transaction, campaign.user_id, &recipient.e164).await? {
            return Ok(Some(NextText::New(recipient)));
        }
        count_skipped_recipient(transaction, campaign.id).await?;
    }
    Ok(None)
}

pub async fn store_text(
    transaction: &mut Transaction,
    campaign: &CampaignRow,
    recipient: &PendingRecipient,
    now: Timestamp,
) -> QueryResult<SendAttempt> {
    let (message_id, user_id) = (MessageId::generate_id(), campaign.user_id);
    let thread_id = get_or_create_thread(transaction, user_id, &recipient.e164).await?;
    let needs_notice = needs_stop_notice(transaction, thread_id).await?;
    let message = NewMessage {
        id: message_id,
        user_id,
        thread_id,
        remote_number: &recipient.e164,
        body: &personalize_body(&campaign.body, &recipient.contact_name, needs_notice),
        attachment_ids: campaign.attachment_id.as_slice(),
        at: now,
    };
    let row = insert_outbound_message(transaction, &message, MessageOrigin::Campaign(campaign.id))
        .await?;
    transaction.publish_event(
        user_id,
        Event::MessageChanged {
            message_id,
            thread_id,
        },
    );
    Ok(SendAttempt {
        message_id,
        number: row.attempt,
    })
}

pub async fn delete_unsubmitted_text(
    transaction: &mut Transaction,
    campaign: &CampaignRow,
) -> QueryResult<()> {
    let deleted_text = diesel::delete(messages::table)
        .filter(messages::campaign_id.eq(campaign.id))
        .filter(messages::status.eq(MessageStatus::Queued))
        .filter(not(messages::is_submitted))
        .returning((messages::id, messages::thread_id))
        .get_result(transaction)
        .await
        .optional()?;
    if let Some((message_id, thread_id)) = deleted_text {
        transaction.publish_event(
            campaign.user_id,
            Event::MessageChanged {
                message_id,
                thread_id,
            },
        );
    }
    Ok(())
}

/// True until the carrier has accepted a campaign text of this thread, and again after an opt-in.
pub async fn needs_stop_notice(
    connection: &mut Connection,
    thread_id: ThreadId,
) -> QueryResult<bool> {
    let is_accepted_campaign_text = messages::campaign_id
        .is_not_null()
        .and(messages::sent_at.is_not_null());
    let is_opt_in = messages::keyword.is_not_distinct_from(Keyword::OptIn);
    let is_opt_in_latest = messages::table
        .filter(messages::thread_id.eq(thread_id))
        .filter(is_accepted_campaign_text.or(is_opt_in))
        .order((messages::at.desc(), messages::id.desc()))
        .select(is_opt_in)
        .first(connection)
        .await
        .optional()?;
    Ok(is_opt_in_latest.unwrap_or(true))
}

pub async fn has_pending_recipient(
    connection: &mut Connection,
    campaign_id: CampaignId,
) -> QueryResult<bool> {
    let recipients =
        pending_recipients::table.filter(pending_recipients::campaign_id.eq(campaign_id));
    diesel::select(exists(recipients))
        .get_result(connection)
        .await
}

async fn take_pending_recipient(
    connection: &mut Connection,
    campaign_id: CampaignId,
) -> QueryResult<Option<PendingRecipient>> {
    let recipient = pending_recipients::table
        .filter(pending_recipients::campaign_id.eq(campaign_id))
        .order(pending_recipients::position)
        .select(PendingRecipient::as_select())
        .first(connection)
        .await
        .optional()?;
    if let Some(recipient) = &recipient {
        diesel::delete(pending_recipients::table.find((campaign_id, recipient.position)))
            .execute(connection)
            .await?;
    }
    Ok(recipient)
}

/// As at the start, a flag on any number of the contact counts.
async fn is_excluded(
    connection: &mut Connection,
    user_id: UserId,
    number: &RemoteAddress,
) -> QueryResult<bool> {
    let party = get_remote_party(connection, user_id, number).await?;
    let Some(summary) = party.contact else {
        return Ok(party.flags.blocked || party.flags.is_opted_out());
    };
    let contact = get_contact(connection, user_id, summary.id).await?;
    Ok(contact.blocked || contact.opted_out)
}

async fn count_skipped_recipient(
    connection: &mut Connection,
    campaign_id: CampaignId,
) -> QueryResult<usize> {
    diesel::update(campaigns::table.find(campaign_id))
        .set(campaigns::skipped_count.eq(campaigns::skipped_count + 1))
        .execute(connection)
        .await
}
