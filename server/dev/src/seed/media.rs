//! Attachments for the demo business and the simulator.

use bytes::Bytes;
use shopbell::providers::messaging::MediaPart;

pub const SINK_IMAGE: &[u8] = include_bytes!("../../assets/sink.png");
pub const HEATER_IMAGE: &[u8] = include_bytes!("../../assets/heater.png");
const CONTACT_CARD: &str = "BEGIN:VCARD\r\nVERSION:3.0\r\nN:Reyes;Dana\r\nFN:Dana Reyes\r\nTEL:+16285550109\r\nEND:VCARD\r\n";

pub fn build_image_part(content: &'static [u8]) -> MediaPart {
    MediaPart {
        content_type: "image/png".into(),
        file_name: None,
        content: Bytes::from_static(content),
    }
}

pub fn build_contact_card_part() -> MediaPart {
    MediaPart {
        content_type: "text/vcard".into(),
        file_name: Some("Dana Reyes.vcf".into()),
        content: CONTACT_CARD.into(),
    }
}
