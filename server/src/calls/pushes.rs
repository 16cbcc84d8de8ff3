//! The notifications of calls.

use jiff::Timestamp;

use super::models::CallHeader;
use crate::{
    contacts::{ContactSummary, get_display_name, get_remote_party},
    db::ids::VoicemailId,
    error::ApiResult,
    notifications::send_push_now,
    providers::push::{PushData, PushNotification},
    state::AppState,
};

/// Bypasses the job queue, because a late ring is worthless.
pub async fn send_ring_push(
    state: &AppState,
    header: &CallHeader,
    expires_at: Timestamp,
) -> ApiResult<()> {
    let caller = get_remote_party(
        &*state.get_connection().await?,
        header.user_id,
        &header.remote_number,
    )
    .await?;
    let caller_name = format_caller_name(caller.contact.as_ref(), header);
    let notification = PushNotification {
        title: caller_name.clone(),
        body: "Incoming call on your business line".into(),
        badge_count: None,
        data: PushData::IncomingCall {
            call_id: header.id,
            remote_number: header.remote_number.clone(),
            caller_name: format!("{caller_name} · Business line"),
            is_silent: header.is_silent,
            expires_at,
        },
    };
    send_push_now(state, header.user_id, &notification).await
}

/// The system's call screen shows only text, so a star stands for the VIP badge.
fn format_caller_name(contact: Option<&ContactSummary>, header: &CallHeader) -> String {
    let display_name = get_display_name(contact, &header.remote_number);
    if contact.is_some_and(|contact| contact.vip) {
        return format!("★ {display_name}");
    }
    display_name
}

pub fn build_unanswered_call_push(
    header: &CallHeader,
    contact: Option<&ContactSummary>,
    voicemail_id: Option<VoicemailId>,
) -> PushNotification {
    let (body, data) = match voicemail_id {
        Some(voicemail_id) => ("New voicemail", PushData::Voicemail { voicemail_id }),
        None => (
            "Missed call",
            PushData::MissedCall {
                call_id: header.id,
                remote_number: header.remote_number.clone(),
            },
        ),
    };
    PushNotification {
        title: get_display_name(contact, &header.remote_number),
        body: body.into(),
        badge_count: None,
        data,
    }
}
