//! Parses delivery receipts and gives message IDs one comparable form.

use rusmpp::{tlvs::TlvValue, values::MessageState};

use super::args::IdRadix;
use crate::text::remove_nul;

const MAX_MESSAGE_ID_LENGTH: usize = 64;

/// The final state of one segment.
#[derive(Debug, PartialEq)]
pub struct SegmentReceipt {
    pub message_id: String,
    pub is_delivered: bool,
}

#[derive(Clone, Copy)]
pub struct MessageIdFormat {
    pub submit_radix: IdRadix,
    pub receipt_radix: IdRadix,
}

impl MessageIdFormat {
    pub fn normalize_submit_id(self, id: &str) -> Option<String> {
        normalize_id(id, self.submit_radix)
    }
}

/// A number becomes decimal without leading zeros. Any other ID only loses its case.
fn normalize_id(id: &str, radix: IdRadix) -> Option<String> {
    (1..=MAX_MESSAGE_ID_LENGTH).contains(&id.len()).then(|| {
        u128::from_str_radix(id, radix as u32)
            .map_or_else(|_| id.to_ascii_lowercase(), |number| number.to_string())
    })
}

/// Returns `None` for a receipt without an ID or a final state.
pub fn parse_receipt(
    content: &[u8],
    tlvs: &[&TlvValue],
    id_format: MessageIdFormat,
) -> Option<SegmentReceipt> {
    // Receipts are ASCII whatever their `data_coding`; removing NUL also reads them from UTF-16.
    let text = remove_nul(&String::from_utf8_lossy(content)).to_ascii_lowercase();
    let text_id = find_field(&text, "id:").and_then(|id| normalize_id(id, id_format.receipt_radix));
    let mut state = find_field(&text, "stat:").map(parse_state);
    let mut tlv_id = None;
    for tlv in tlvs {
        match tlv {
            TlvValue::ReceiptedMessageId(id) => tlv_id = id_format.normalize_submit_id(id.as_str()),
            TlvValue::MessageState(tlv_state) => state = Some(*tlv_state),
            _ => {}
        }
    }
    // A carrier with two radixes may use either in the TLV, so only its text is unambiguous.
    let message_id = if id_format.submit_radix == id_format.receipt_radix {
        tlv_id.or(text_id)?
    } else {
        text_id.or(tlv_id)?
    };
    let is_delivered = match state? {
        MessageState::Delivered => true,
        MessageState::Expired
        | MessageState::Deleted
        | MessageState::Undeliverable
        | MessageState::Rejected => false,
        _ => return None,
    };
    Some(SegmentReceipt {
        message_id,
        is_delivered,
    })
}

/// Stops at `text:`, which quotes the start of the original message.
fn find_field<'a>(text: &'a str, prefix: &str) -> Option<&'a str> {
    text.split_whitespace()
        .take_while(|field| !field.starts_with("text:"))
        .find_map(|field| field.strip_prefix(prefix))
}

fn parse_state(name: &str) -> MessageState {
    match name {
        "delivrd" | "delivered" => MessageState::Delivered,
        "expired" => MessageState::Expired,
        "deleted" => MessageState::Deleted,
        "undeliv" | "undeliverable" | "failed" => MessageState::Undeliverable,
        "rejectd" | "rejected" => MessageState::Rejected,
        _ => MessageState::Unknown,
    }
}

#[cfg(test)]
pub mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::adapters::property_tests::{build_seeded_config, generate_mutations};

    pub const HEX_FORMAT: MessageIdFormat = MessageIdFormat {
        submit_radix: IdRadix::Hex,
        receipt_radix: IdRadix::Hex,
    };
    const RECEIPT: &[u8] = b"id:00FF sub:001 dlvrd:001 submit date:2701101200 \
        done date:270110120005 stat:DELIVRD err:000 Text:Hello";

    fn build_receipt(message_id: &str, is_delivered: bool) -> Option<SegmentReceipt> {
        Some(SegmentReceipt {
            message_id: message_id.into(),
            is_delivered,
        })
    }

    #[test]
    fn text_gives_the_id_and_state() {
        assert_eq!(
            parse_receipt(RECEIPT, &[], HEX_FORMAT),
            build_receipt("255", true)
        );
    }

    #[test]
    fn tlvs_override_the_text() {
        let id = TlvValue::ReceiptedMessageId("Msg-1".parse().unwrap());
        let state = TlvValue::MessageState(MessageState::Rejected);

        let receipt = parse_receipt(RECEIPT, &[&id, &state], HEX_FORMAT);

        assert_eq!(receipt, build_receipt("msg-1", false));
    }

    #[test]
    fn ids_match_across_radixes() {
        for (submit_radix, submit_id, receipt_radix, text) in [
            (IdRadix::Hex, "10", IdRadix::Decimal, "id:0016 stat:DELIVRD"),
            (IdRadix::Decimal, "16", IdRadix::Hex, "id:10 stat:DELIVRD"),
        ] {
            let id_format = MessageIdFormat {
                submit_radix,
                receipt_radix,
            };

            let receipt = parse_receipt(text.as_bytes(), &[], id_format).unwrap();

            assert_eq!(
                Some(receipt.message_id),
                id_format.normalize_submit_id(submit_id)
            );
        }
    }

    #[test]
    fn intermediate_state_is_not_a_result() {
        assert_eq!(parse_receipt(b"id:1 stat:ENROUTE", &[], HEX_FORMAT), None);
    }

    #[test]
    fn quoted_message_is_not_read_as_fields() {
        assert_eq!(
            parse_receipt(b"id:1 text:a stat:DELIVRD", &[], HEX_FORMAT),
            None
        );
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn no_content_panics_the_parser(content in generate_mutations(RECEIPT.to_vec())) {
            let receipt = parse_receipt(&content, &[], HEX_FORMAT);

            prop_assert!(receipt.is_none_or(|receipt| !receipt.message_id.contains('\0')));
        }
    }
}
