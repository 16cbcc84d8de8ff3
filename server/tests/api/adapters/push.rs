use std::sync::Arc;

use jiff::Timestamp;
use serde_json::{Value, json};
use shopbell::{
    adapters::push::PushGateway,
    providers::push::{
        DevicePlatform::{self, Android, Ios},
        PushDevice, PushError, PushNotification, PushProvider,
    },
};
use shopbell_dev::fakes::clock::FakeClock;

use super::{http_stub::HttpStub, parse_args};

const RECORD_ID: &str = "0194b0c8-0000-7000-8000-000000000001";
const NOW_SECOND: i64 = 1_800_000_000;
const RING_EXPIRY_SECOND: i64 = NOW_SECOND + 25;

fn build_device(platform: DevicePlatform) -> PushDevice {
    PushDevice {
        platform,
        token: "alert-token".into(),
        voip_token: (platform == Ios).then(|| "voip-token".into()),
    }
}

fn build_notification(data: Value) -> PushNotification {
    PushNotification {
        title: "Ana".into(),
        body: "Hello".into(),
        badge_count: Some(3),
        data: serde_json::from_value(data).unwrap(),
    }
}

fn build_text_data() -> Value {
    json!({ "type": "message", "threadId": RECORD_ID, "remoteNumber": "+14155550101" })
}

fn build_ring(is_silent: bool) -> PushNotification {
    build_notification(json!({
        "type": "incoming_call",
        "callId": RECORD_ID,
        "remoteNumber": "+14155550101",
        "callerName": "Ana",
        "isSilent": is_silent,
        "expiresAt": Timestamp::from_second(RING_EXPIRY_SECOND).unwrap(),
    }))
}

fn build_call_event() -> Value {
    json!({
        "eventId": RECORD_ID,
        "serverCallId": RECORD_ID,
        "hasVideo": false,
        "caller": { "id": "+14155550101", "displayName": "Ana" },
    })
}

async fn send_through(
    stub: &HttpStub,
    device: PushDevice,
    notification: PushNotification,
) -> Result<(), PushError> {
    let clock = Arc::new(FakeClock::default());
    clock.freeze_at(Timestamp::from_second(NOW_SECOND).unwrap());
    let args = parse_args(&[
        &format!("--push-gateway-url={}", stub.server.url),
        "--push-ios-bundle-id=example.shopbell",
    ]);
    PushGateway::new(&args, clock)?
        .send_push(&device, &notification)
        .await
}

/// Returns what the gateway receives for `notification`.
async fn capture_payload(device: PushDevice, notification: PushNotification) -> Value {
    let stub = HttpStub::spawn(200, json!({ "counts": 1, "logs": [] }));
    send_through(&stub, device, notification).await.unwrap();
    get_last_payload(&stub)
}

fn get_last_payload(stub: &HttpStub) -> Value {
    stub.get_last_request().parse_json()["notifications"][0].take()
}

fn spawn_failing_gateway(error: &str) -> HttpStub {
    HttpStub::spawn(
        200,
        json!({ "counts": 1, "logs": [{ "type": "failed-push", "error": error }] }),
    )
}

fn parse_json_string(value: Value) -> Value {
    serde_json::from_str(value.as_str().unwrap()).unwrap()
}

#[tokio::test]
async fn ios_text_is_an_alert_with_its_data_under_body() {
    let payload = capture_payload(build_device(Ios), build_notification(build_text_data())).await;

    let expected_payload = json!({
        "platform": 1,
        "tokens": ["alert-token"],
        "topic": "example.shopbell",
        "push_type": "alert",
        "priority": "high",
        "title": "Ana",
        "message": "Hello",
        "badge": 3,
        "sound": "default",
        "thread-id": RECORD_ID,
        "data": { "body": build_text_data() },
    });
    assert_eq!(payload, expected_payload);
}

#[tokio::test]
async fn android_text_is_a_data_message_of_strings() {
    let notification = build_notification(build_text_data());

    let mut payload = capture_payload(build_device(Android), notification).await;

    payload["data"]["body"] = parse_json_string(payload["data"]["body"].take());
    let expected_payload = json!({
        "platform": 2,
        "tokens": ["alert-token"],
        "priority": "high",
        "data": {
            "title": "Ana",
            "message": "Hello",
            "badge": "3",
            "channelId": "messages",
            "body": build_text_data(),
        },
    });
    assert_eq!(payload, expected_payload);
}

#[tokio::test]
async fn ios_ring_is_a_voip_push_that_expires_with_the_ring() {
    let payload = capture_payload(build_device(Ios), build_ring(false)).await;

    let expected_payload = json!({
        "platform": 1,
        "tokens": ["voip-token"],
        "topic": "example.shopbell.voip",
        "push_type": "voip",
        "priority": "high",
        "expiration": RING_EXPIRY_SECOND,
        "data": { "incomingCall": build_call_event() },
    });
    assert_eq!(payload, expected_payload);
}

#[tokio::test]
async fn android_ring_is_a_call_event_that_expires_with_the_ring() {
    let mut payload = capture_payload(build_device(Android), build_ring(false)).await;

    assert_eq!(payload["android"], json!({ "ttl": "25s" }));
    assert_eq!(payload["data"]["messageType"], "incomingCall");
    assert_eq!(
        parse_json_string(payload["data"]["incomingCall"].take()),
        build_call_event()
    );
}

#[tokio::test]
async fn silent_ios_ring_is_an_alert_without_sound() {
    let payload = capture_payload(build_device(Ios), build_ring(true)).await;

    assert_eq!(payload["push_type"], "alert");
    assert_eq!(payload["category"], "incoming_call");
    assert_eq!(payload.get("sound"), None);
}

#[tokio::test]
async fn silent_android_ring_uses_the_silent_channel() {
    let payload = capture_payload(build_device(Android), build_ring(true)).await;

    assert_eq!(payload["data"]["channelId"], "silent_calls");
    assert_eq!(payload["data"]["categoryId"], "incoming_call");
    assert_eq!(payload["data"]["tag"], RECORD_ID);
}

#[tokio::test]
async fn ios_ring_without_a_voip_token_is_an_audible_alert() {
    let device = PushDevice {
        voip_token: None,
        ..build_device(Ios)
    };

    let payload = capture_payload(device, build_ring(false)).await;

    assert_eq!(payload["category"], "incoming_call");
    assert_eq!(payload["sound"], "default");
}

#[tokio::test]
async fn ring_falls_back_to_the_alert_token_when_the_voip_token_is_invalid() {
    let stub = spawn_failing_gateway("Unregistered");

    send_through(&stub, build_device(Ios), build_ring(false))
        .await
        .unwrap_err();

    assert_eq!(get_last_payload(&stub)["tokens"], json!(["alert-token"]));
}

#[tokio::test]
async fn missed_call_has_the_collapse_id_of_its_ring() {
    let data = json!({ "type": "missed_call", "callId": RECORD_ID, "remoteNumber": "anonymous" });

    let payload = capture_payload(build_device(Ios), build_notification(data)).await;

    assert_eq!(payload["collapse_id"], RECORD_ID);
}

#[tokio::test]
async fn longest_text_fits_the_platform_size_limit() {
    let notification = PushNotification {
        title: "😀".repeat(200),
        body: "😀".repeat(1600),
        ..build_notification(build_text_data())
    };

    let payload = capture_payload(build_device(Ios), notification).await;

    assert!(payload.to_string().len() < 4096);
}

#[tokio::test]
async fn unregistered_token_is_reported_as_invalid() {
    for (platform, error) in [
        (Ios, "Unregistered"),
        (Android, "Requested entity was not found."),
    ] {
        let stub = spawn_failing_gateway(error);

        let result = send_through(&stub, build_device(platform), build_ring(true)).await;

        assert!(matches!(result, Err(PushError::InvalidToken)), "{error}");
    }
}

#[tokio::test]
async fn gateway_fault_does_not_invalidate_the_token() {
    for stub in [
        spawn_failing_gateway("BadDeviceToken"),
        spawn_failing_gateway("ExpiredProviderToken"),
        HttpStub::spawn(200, json!({ "counts": 0, "logs": [] })),
        HttpStub::spawn(502, "Bad Gateway"),
    ] {
        let result = send_through(&stub, build_device(Ios), build_ring(true)).await;

        assert!(
            matches!(result, Err(PushError::Unavailable(_))),
            "{result:?}"
        );
    }
}
