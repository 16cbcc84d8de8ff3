use std::sync::Arc;

use shopbell::{
    adapters::messaging::CarrierMessaging,
    db::{Database, DatabaseAddress},
    phone::Country,
    providers::{
        clock::SystemClock,
        messaging::{MediaPart, MessagingProvider, OutboundMessage, RejectionReason, SendError},
    },
};

use super::{assert_error_contains, parse_args};

pub const SMPP_FLAGS: [&str; 3] = [
    "--smpp-host=127.0.0.1",
    "--smpp-system-id=shopbell",
    "--smpp-password=secret",
];
/// Binary, with line breaks at both ends that a MIME parser must keep.
pub const IMAGE_CONTENT: &[u8] = b"\r\n\xFF\xD8\x00\n\xFF\xD9\r\n";

/// For tests that never start the SMPP link, and so need no database.
pub fn build_messaging(flags: &[&str]) -> anyhow::Result<CarrierMessaging> {
    let args = parse_args(&[&SMPP_FLAGS, flags].concat());
    let database = Database::new(DatabaseAddress::new(), 1)?;
    CarrierMessaging::new(&args, database, Arc::new(SystemClock), Country::US)
}

pub fn build_text(body: &str) -> OutboundMessage {
    OutboundMessage {
        from: "+14155550100".parse().unwrap(),
        to: "+14155550101".to_owned().into(),
        body: body.into(),
        media: Vec::new(),
    }
}

pub fn build_picture_message() -> OutboundMessage {
    let image = MediaPart {
        content_type: "image/jpeg".into(),
        file_name: None,
        content: IMAGE_CONTENT.into(),
    };
    OutboundMessage {
        media: vec![image],
        ..build_text("Fixed 👍")
    }
}

#[tokio::test]
async fn picture_is_rejected_without_mm7() {
    let result = build_messaging(&[])
        .unwrap()
        .send_message(build_picture_message())
        .await;

    assert!(matches!(
        result,
        Err(SendError::Rejected(RejectionReason::MediaNotSupported))
    ));
}

#[tokio::test]
async fn invalid_setting_error_names_the_variable() {
    const MM7_URL: &str = "--mm7-url=http://127.0.0.1/mm7";
    const INBOUND_PASSWORD: &str = "--mm7-inbound-password=0123456789abcdef";
    let cases: [(&[&str], &str); 8] = [
        (&["--smpp-host=localhost:2775"], "SMPP_HOST"),
        (&["--smpp-system-id=café"], "SMPP_SYSTEM_ID"),
        (&["--smpp-password=123456789"], "SMPP_PASSWORD"),
        (&["--smpp-ca-file=missing.pem"], "SMPP_CA_FILE"),
        (&[MM7_URL], "MM7_INBOUND_PASSWORD"),
        (&[MM7_URL, INBOUND_PASSWORD], "MM7_VASP_ID"),
        (&[MM7_URL, "--mm7-username=shopbell"], "MM7_PASSWORD"),
        (
            &["--mm7-url=localhost:80", INBOUND_PASSWORD],
            "MM7_URL must",
        ),
    ];
    for (flags, expected_text) in cases {
        assert_error_contains(build_messaging(flags), expected_text);
    }
}
