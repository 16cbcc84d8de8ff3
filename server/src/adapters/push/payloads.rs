//! Gateway notifications in the forms that the app's libraries parse: expo-callkit-telecom for an
//! audible ring, and expo-notifications for everything else.

use jiff::Timestamp;
use serde_json::{Value, json};

use crate::{
    providers::push::{PushData, PushDevice, PushNotification},
    text::truncate_text,
};

const IOS_PLATFORM: u8 = 1;
const ANDROID_PLATFORM: u8 = 2;
const INCOMING_CALL_CATEGORY: &str = "incoming_call";
// APNs and FCM refuse more than 4,096 bytes, and an escaped character takes up to six.
const MAX_TITLE_LENGTH: usize = 80;
const MAX_BODY_LENGTH: usize = 400;

pub struct PayloadBuilder<'a> {
    pub device: &'a PushDevice,
    pub notification: &'a PushNotification,
}

impl PayloadBuilder<'_> {
    /// Returns `None` unless the notification is an audible ring and the device has a PushKit token.
    pub fn build_ios_voip_push(&self, bundle_id: &str) -> Option<Value> {
        Some(json!({
            "platform": IOS_PLATFORM,
            "tokens": [self.device.voip_token.as_ref()?],
            "topic": format!("{bundle_id}.voip"),
            "push_type": "voip",
            "priority": "high",
            "expiration": self.get_ring_expiry()?.as_second(),
            "data": { "incomingCall": self.build_call_event()? },
        }))
    }

    pub fn build_ios_alert(&self, bundle_id: &str) -> Value {
        let PushNotification {
            title,
            body,
            badge_count,
            data,
        } = self.notification;
        let ring_expiry = self.get_ring_expiry();
        let is_silent = matches!(
            data,
            PushData::IncomingCall {
                is_silent: true,
                ..
            }
        );
        let thread_id = match data {
            PushData::Message { thread_id, .. } => Some(thread_id),
            _ => None,
        };
        remove_null_fields(json!({
            "platform": IOS_PLATFORM,
            "tokens": [self.device.token],
            "topic": bundle_id,
            "push_type": "alert",
            "priority": "high",
            "title": truncate_text(title, MAX_TITLE_LENGTH),
            "message": truncate_text(body, MAX_BODY_LENGTH),
            "badge": badge_count,
            "sound": (!is_silent).then_some("default"),
            "category": ring_expiry.and(Some(INCOMING_CALL_CATEGORY)),
            "expiration": ring_expiry.map(|time| time.as_second()),
            "collapse_id": self.get_collapse_key(),
            "thread-id": thread_id,
            "data": { "body": data },
        }))
    }

    /// The message is data-only: with a top-level title or sound, Android would display it without
    /// calling either library.
    pub fn build_android_message(&self, now: Timestamp) -> Value {
        let data = match self.build_call_event() {
            Some(event) => {
                json!({ "messageType": "incomingCall", "incomingCall": event.to_string() })
            }
            None => self.build_android_alert_data(),
        };
        let options = self.get_ring_expiry().map(|expires_at| {
            let ttl_seconds = now.duration_until(expires_at).as_secs().max(0);
            json!({ "ttl": format!("{ttl_seconds}s") })
        });
        remove_null_fields(json!({
            "platform": ANDROID_PLATFORM,
            "tokens": [self.device.token],
            "priority": "high",
            "android": options,
            "data": data,
        }))
    }

    /// FCM accepts only strings as values.
    fn build_android_alert_data(&self) -> Value {
        let PushNotification {
            title,
            body,
            badge_count,
            data,
        } = self.notification;
        remove_null_fields(json!({
            "title": truncate_text(title, MAX_TITLE_LENGTH),
            "message": truncate_text(body, MAX_BODY_LENGTH),
            "body": json!(data).to_string(),
            "badge": badge_count.map(|count| count.to_string()),
            "channelId": get_android_channel_id(data),
            "categoryId": self.get_ring_expiry().and(Some(INCOMING_CALL_CATEGORY)),
            "tag": self.get_collapse_key(),
        }))
    }

    /// Returns `None` unless the notification is an audible ring: the system call UI always sounds.
    fn build_call_event(&self) -> Option<Value> {
        let PushData::IncomingCall {
            call_id,
            remote_number,
            caller_name,
            is_silent: false,
            ..
        } = &self.notification.data
        else {
            return None;
        };
        // With `caller.phoneNumber`, iOS would ignore `displayName`.
        Some(json!({
            "eventId": call_id,
            "serverCallId": call_id,
            "hasVideo": false,
            "caller": { "id": remote_number, "displayName": caller_name },
        }))
    }

    fn get_ring_expiry(&self) -> Option<Timestamp> {
        match self.notification.data {
            PushData::IncomingCall { expires_at, .. } => Some(expires_at),
            _ => None,
        }
    }

    /// A missed call shares the key of its ring, and so replaces that notification.
    fn get_collapse_key(&self) -> Option<String> {
        match self.notification.data {
            PushData::IncomingCall { call_id, .. } | PushData::MissedCall { call_id, .. } => {
                Some(call_id.to_string())
            }
            _ => None,
        }
    }
}

/// The app creates these channels in `src/services/native/push.ts`.
fn get_android_channel_id(data: &PushData) -> &'static str {
    match data {
        PushData::IncomingCall { .. } => "silent_calls",
        PushData::MissedCall { .. } => "calls",
        PushData::Message { .. } => "messages",
        PushData::Voicemail { .. } => "voicemail",
        PushData::Campaign { .. } | PushData::Subscription => "account",
    }
}

fn remove_null_fields(mut object: Value) -> Value {
    if let Some(fields) = object.as_object_mut() {
        fields.retain(|_name, value| !value.is_null());
    }
    object
}
