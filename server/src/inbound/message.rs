use jiff::Timestamp;

use super::keywords::apply_keyword;
use crate::{
    availability::{RoutingInput, load_routing_input},
    contacts::{ContactSummary, get_display_name, record_contact_activity},
    db::ids::{CampaignId, MessageId, ThreadId},
    error::ApiResult,
    events::Event,
    messages::{
        Keyword, NewMessage,
        attachments::{Attachment, AttachmentKind, store_inbound_media},
        enqueue_auto_reply, insert_inbound_message,
    },
    notifications::enqueue_push,
    phone::RemoteAddress,
    providers::{
        messaging::InboundMessage,
        push::{PushData, PushNotification},
    },
    routing::{MessageAction, route_message},
    state::AppState,
    subscriptions::{Line, find_line_by_number},
    text::remove_nul,
    threads::{ThreadActivity, append_message},
    transaction::Transaction,
};

/// An inbound message after normalization, with its attachments stored.
struct ReceivedText {
    sender: RemoteAddress,
    body: String,
    attachments: Vec<Attachment>,
    carrier_ref: Option<String>,
    keyword: Option<Keyword>,
}

struct StoredText {
    thread_id: ThreadId,
    replied_campaign_id: Option<CampaignId>,
}

/// Stores a text together with its reply and push. A redelivery changes nothing.
pub async fn receive_message(state: &AppState, message: InboundMessage) -> ApiResult<()> {
    let now = state.now();
    let line = find_line_by_number(&mut *state.get_connection().await?, &message.to, now).await?;
    let Some(line) = line else {
        tracing::info!(to = ?message.to, "inbound text is addressed to no line");
        return Ok(());
    };
    let text = normalize_message(state, &line, message).await?;

    let mut transaction = state.begin_transaction().await?;
    let RoutingInput {
        rules,
        caller,
        contact,
    } = load_routing_input(&transaction, &line, &text.sender).await?;
    let decision = route_message(&caller, &rules, now);
    let Some(stored) = store_text(&mut transaction, &line, &text, decision.action, now).await?
    else {
        return Ok(());
    };
    if let Some(campaign_id) = stored.replied_campaign_id {
        transaction.publish_event(line.user_id, Event::CampaignChanged { campaign_id });
    }
    let has_received_campaign = stored.replied_campaign_id.is_some();
    // Without a campaign to refer to, "Help" is a customer's ordinary request.
    let keyword = text
        .keyword
        .filter(|keyword| *keyword != Keyword::Help || has_received_campaign);
    if let Some(keyword) = keyword {
        let may_reply = has_received_campaign && !caller.is_blocked && !line.is_suspended();
        apply_keyword(
            state,
            &mut transaction,
            &line,
            &text.sender,
            keyword,
            may_reply,
        )
        .await?;
    } else if let Some(reply) = &decision.auto_reply {
        enqueue_auto_reply(state, &mut transaction, &line, &text.sender, reply).await?;
    }
    if decision.action == MessageAction::Notify {
        let notification = build_notification(&text, contact.as_ref(), stored.thread_id);
        enqueue_push(&mut transaction, line.user_id, notification).await?;
    }
    if contact.is_some() && decision.action != MessageAction::Hide {
        record_contact_activity(&transaction, line.user_id, &text.sender, now).await?;
    }
    transaction.commit().await
}

async fn normalize_message(
    state: &AppState,
    line: &Line,
    message: InboundMessage,
) -> ApiResult<ReceivedText> {
    let mut attachments = Vec::new();
    for part in message.media {
        attachments.push(store_inbound_media(state, line.user_id, part).await?);
    }
    let sender = RemoteAddress::from_carrier(&message.from, line.country);
    let carrier_ref = message.carrier_ref.as_deref().map(remove_nul);
    Ok(ReceivedText {
        keyword: sender
            .as_number()
            .and_then(|_| Keyword::from_body(&message.body)),
        sender,
        body: remove_nul(&message.body),
        attachments,
        carrier_ref: carrier_ref.filter(|carrier_ref| !carrier_ref.is_empty()),
    })
}

/// Returns `None` for a redelivery, after which the transaction must roll back.
async fn store_text(
    transaction: &mut Transaction,
    line: &Line,
    text: &ReceivedText,
    action: MessageAction,
    now: Timestamp,
) -> ApiResult<Option<StoredText>> {
    let (message_id, user_id) = (MessageId::generate_id(), line.user_id);
    let (activity, is_read) = match action {
        MessageAction::Notify | MessageAction::StoreSilently => {
            (ThreadActivity::CustomerText, false)
        }
        MessageAction::Hide => (ThreadActivity::Other, true),
    };
    let (thread_id, at) = append_message(
        transaction,
        user_id,
        &text.sender,
        message_id,
        activity,
        now,
    )
    .await?;
    let attachment_ids: Vec<_> = text
        .attachments
        .iter()
        .map(|attachment| attachment.id)
        .collect();
    let message = NewMessage {
        id: message_id,
        user_id,
        thread_id,
        remote_number: &text.sender,
        body: &text.body,
        attachment_ids: &attachment_ids,
        at,
    };
    let carrier_ref = text.carrier_ref.as_deref();
    let inserted_message =
        insert_inbound_message(transaction, &message, carrier_ref, text.keyword, is_read).await?;
    transaction.publish_event(
        user_id,
        Event::MessageChanged {
            message_id,
            thread_id,
        },
    );
    Ok(inserted_message.map(|message| StoredText {
        thread_id,
        replied_campaign_id: message.replied_campaign_id,
    }))
}

fn build_notification(
    text: &ReceivedText,
    contact: Option<&ContactSummary>,
    thread_id: ThreadId,
) -> PushNotification {
    let attachment_label = match text.attachments.first().map(|attachment| attachment.kind) {
        Some(AttachmentKind::Image) => "Photo",
        Some(AttachmentKind::File) => "Attachment",
        None => "",
    };
    let mut body_parts = vec![attachment_label, text.body.trim()];
    body_parts.retain(|part| !part.is_empty());
    PushNotification {
        title: get_display_name(contact, &text.sender),
        body: body_parts.join(" · "),
        badge_count: None,
        data: PushData::Message {
            thread_id,
            remote_number: text.sender.clone(),
        },
    }
}
