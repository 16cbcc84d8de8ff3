//! Classifies a `deliver_sm` as a segment of a customer's text or as a receipt.

use rusmpp::{
    pdus::DeliverSm,
    tlvs::{Tlv, TlvValue},
    values::Ton,
};

use super::{
    encoding::UDH_INDICATOR,
    receipt::{MessageIdFormat, SegmentReceipt, parse_receipt},
};

/// The `esm_class` bits that are zero in a text, and set in receipts and other notifications.
const MESSAGE_TYPE_MASK: u8 = 0x3C;

#[derive(Debug, PartialEq)]
pub enum Delivery {
    Segment(Segment),
    Receipt(SegmentReceipt),
}

#[derive(Debug, PartialEq)]
pub struct Segment {
    pub sender: String,
    pub recipient: String,
    pub data_coding: u8,
    /// Without the user data header.
    pub content: Vec<u8>,
    /// `None` when the segment is the whole text.
    pub position: Option<SegmentPosition>,
}

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct SegmentPosition {
    pub reference: u16,
    pub count: u8,
    /// From 1 to `count`.
    pub number: u8,
}

/// Returns `None` for a notification that changes nothing, such as an intermediate receipt.
pub fn parse_delivery(pdu: &DeliverSm, id_format: MessageIdFormat) -> Option<Delivery> {
    let esm_class = u8::from(pdu.esm_class);
    let tlvs: Vec<&TlvValue> = pdu.tlvs().iter().filter_map(Tlv::value).collect();
    let payload = tlvs.iter().find_map(|tlv| match tlv {
        TlvValue::MessagePayload(payload) => Some(&payload.value[..]),
        _ => None,
    });
    let user_data = payload.unwrap_or(pdu.short_message());
    if esm_class & MESSAGE_TYPE_MASK != 0 {
        return parse_receipt(user_data, &tlvs, id_format).map(Delivery::Receipt);
    }

    let (header, content) = split_length_prefixed(user_data)
        .filter(|_| esm_class & UDH_INDICATOR != 0)
        .unwrap_or((&[], user_data));
    let position = find_header_position(header).unwrap_or_else(|| read_sar_position(&tlvs));
    let is_concatenated = position.count > 1 && (1..=position.count).contains(&position.number);
    Some(Delivery::Segment(Segment {
        sender: format_sender(pdu),
        recipient: pdu.destination_addr.as_str().to_owned(),
        data_coding: pdu.data_coding.into(),
        content: content.to_vec(),
        position: is_concatenated.then_some(position),
    }))
}

fn format_sender(pdu: &DeliverSm) -> String {
    let address = pdu.source_addr.as_str();
    let starts_with_digit = address.starts_with(|character: char| character.is_ascii_digit());
    if pdu.source_addr_ton == Ton::International && starts_with_digit {
        format!("+{address}")
    } else {
        address.to_owned()
    }
}

/// Returns the value that follows a length byte, and the remaining bytes.
fn split_length_prefixed(bytes: &[u8]) -> Option<(&[u8], &[u8])> {
    let (&length, remainder) = bytes.split_first()?;
    remainder.split_at_checked(length.into())
}

/// Searches the header's elements for one with an 8-bit (0x00) or 16-bit (0x08) reference.
fn find_header_position(mut header: &[u8]) -> Option<SegmentPosition> {
    loop {
        let (&element_id, element) = header.split_first()?;
        let (value, remainder) = split_length_prefixed(element)?;
        header = remainder;
        let (reference, count, number) = match (element_id, value) {
            (0x00, &[reference, count, number]) => (reference.into(), count, number),
            (0x08, &[high, low, count, number]) => (u16::from_be_bytes([high, low]), count, number),
            _ => continue,
        };
        return Some(SegmentPosition {
            reference,
            count,
            number,
        });
    }
}

/// An absent TLV leaves its field zero.
fn read_sar_position(tlvs: &[&TlvValue]) -> SegmentPosition {
    let mut position = SegmentPosition::default();
    for tlv in tlvs {
        match tlv {
            TlvValue::SarMsgRefNum(reference) => position.reference = *reference,
            TlvValue::SarTotalSegments(count) => position.count = *count,
            TlvValue::SarSegmentSeqnum(number) => position.number = *number,
            _ => {}
        }
    }
    position
}

#[cfg(test)]
mod tests {
    use bytes::BytesMut;
    use proptest::{collection::vec, prelude::*};
    use rusmpp::{
        Command, CommandStatus, Pdu, tlvs::MessageDeliveryRequestTlvValue as DeliveryTlv,
        tokio_codec::CommandCodec, values::MessagePayload,
    };
    use tokio_util::codec::Encoder;

    use super::*;
    use crate::adapters::{
        property_tests::{build_seeded_config, generate_mutations},
        smpp::{frame::Frame, receipt::tests::HEX_FORMAT},
    };

    const SECOND_OF_THREE: Option<SegmentPosition> = Some(SegmentPosition {
        reference: 0x0102,
        count: 3,
        number: 2,
    });

    fn build_pdu(esm_class: u8, short_message: &[u8]) -> DeliverSm {
        DeliverSm::builder()
            .source_addr_ton(Ton::International)
            .source_addr("4741234567".parse().unwrap())
            .esm_class(esm_class.into())
            .short_message(short_message.try_into().unwrap())
            .build()
    }

    fn build_sar_pdu() -> DeliverSm {
        let mut pdu = build_pdu(0, b"");
        pdu.set_tlvs(vec![
            DeliveryTlv::SarMsgRefNum(0x0102),
            DeliveryTlv::SarTotalSegments(3),
            DeliveryTlv::SarSegmentSeqnum(2),
            DeliveryTlv::MessagePayload(MessagePayload::new(b"Hi".to_vec().into())),
        ]);
        pdu
    }

    fn encode_pdu(pdu: DeliverSm) -> Vec<u8> {
        let mut bytes = BytesMut::new();
        let command = Command::new(CommandStatus::EsmeRok, 1, pdu);
        CommandCodec::new().encode(command, &mut bytes).unwrap();
        bytes.to_vec()
    }

    fn parse_segment(pdu: &DeliverSm) -> Segment {
        match parse_delivery(pdu, HEX_FORMAT) {
            Some(Delivery::Segment(segment)) => segment,
            delivery => panic!("{delivery:?} is not a segment"),
        }
    }

    #[test]
    fn international_sender_gains_a_plus_sign() {
        assert_eq!(parse_segment(&build_pdu(0, b"Hi")).sender, "+4741234567");
    }

    #[test]
    fn sixteen_bit_reference_is_found_after_another_element() {
        let pdu = build_pdu(UDH_INDICATOR, b"\x09\x24\x01\x00\x08\x04\x01\x02\x03\x02Hi");

        assert_eq!(parse_segment(&pdu).position, SECOND_OF_THREE);
    }

    #[test]
    fn sar_tlvs_give_the_position() {
        assert_eq!(parse_segment(&build_sar_pdu()).position, SECOND_OF_THREE);
    }

    #[test]
    fn message_payload_gives_the_content() {
        assert_eq!(parse_segment(&build_sar_pdu()).content, b"Hi");
    }

    #[test]
    fn segment_numbered_above_its_count_is_a_whole_text() {
        let segment = parse_segment(&build_pdu(UDH_INDICATOR, b"\x05\x00\x03\x07\x02\x03Hi"));

        assert_eq!((segment.position, segment.content), (None, b"Hi".to_vec()));
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn no_header_panics_the_parser(user_data in vec(0..10_u8, 0..16)) {
            let segment = parse_segment(&build_pdu(UDH_INDICATOR, &user_data));

            prop_assert!(user_data.ends_with(&segment.content));
        }

        #[test]
        fn no_frame_panics_the_parser(bytes in generate_mutations(encode_pdu(build_sar_pdu()))) {
            let frame = Frame::parse(bytes[..].into());

            prop_assert_eq!(frame.is_ok(), bytes.len() >= 16);
            if let Ok(Frame { pdu: Some(Pdu::DeliverSm(pdu)), .. }) = frame {
                parse_delivery(&pdu, HEX_FORMAT);
            }
        }
    }
}
