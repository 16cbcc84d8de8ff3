//! Converts between text and SMS segments: unpacked GSM-7 where possible, otherwise UTF-16.

use rusmpp::extra::encoding::gsm7bit::Gsm7BitUnpacked;

/// The `esm_class` bit of a segment that starts with a user data header.
pub const UDH_INDICATOR: u8 = 0x40;

const GSM7_CODING: u8 = 0;
const UTF16_CODING: u8 = 8;
const GSM7_ESCAPE: u8 = 0x1B;
/// The default alphabet of 3GPP TS 23.038 in code order. rusmpp only encodes it.
const GSM7_ALPHABET: &str = "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞ ÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?\
    ¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà";

/// Content bytes per segment.
struct SegmentCapacity {
    single: usize,
    concatenated: usize,
}

const GSM7_CAPACITY: SegmentCapacity = SegmentCapacity {
    single: 160,
    concatenated: 153,
};
const UTF16_CAPACITY: SegmentCapacity = SegmentCapacity {
    single: 140,
    concatenated: 134,
};

pub struct EncodedText {
    pub data_coding: u8,
    /// When there are several, each starts with a concatenation header.
    pub segments: Vec<Vec<u8>>,
}

/// Returns `None` when `text` needs more than 255 segments.
pub fn encode_text(text: &str, reference: u8) -> Option<EncodedText> {
    let (data_coding, mut segments) = match text.chars().map(encode_gsm7_character).collect() {
        Some(characters) => (GSM7_CODING, pack_segments(characters, GSM7_CAPACITY)),
        None => {
            let characters = text.chars().map(encode_utf16_character).collect();
            (UTF16_CODING, pack_segments(characters, UTF16_CAPACITY))
        }
    };
    let segment_count = u8::try_from(segments.len()).ok()?;
    if segment_count > 1 {
        for (segment, number) in segments.iter_mut().zip(1..=segment_count) {
            segment.splice(..0, [0x05, 0x00, 0x03, reference, segment_count, number]);
        }
    }
    Some(EncodedText {
        data_coding,
        segments,
    })
}

fn encode_gsm7_character(character: char) -> Option<Vec<u8>> {
    Gsm7BitUnpacked::new()
        .encode_to_vec(&character.to_string())
        .ok()
}

fn encode_utf16_character(character: char) -> Vec<u8> {
    character
        .encode_utf16(&mut [0; 2])
        .iter()
        .flat_map(|unit| unit.to_be_bytes())
        .collect()
}

/// Splits only between characters, so no escape sequence or surrogate pair spans two segments.
fn pack_segments(characters: Vec<Vec<u8>>, capacity: SegmentCapacity) -> Vec<Vec<u8>> {
    let content = characters.concat();
    if content.len() <= capacity.single {
        return vec![content];
    }
    let mut segments: Vec<Vec<u8>> = Vec::new();
    for character in characters {
        match segments.last_mut() {
            Some(segment) if segment.len() + character.len() <= capacity.concatenated => {
                segment.extend(character);
            }
            _ => segments.push(character),
        }
    }
    segments
}

/// Never fails: an invalid sequence becomes U+FFFD.
pub fn decode_text(data_coding: u8, content: &[u8]) -> String {
    // The ranges are the same alphabets with a message class, such as flash.
    match data_coding {
        GSM7_CODING | 0x10..=0x13 | 0xF0..=0xF3 => decode_gsm7(content),
        UTF16_CODING | 0x18..=0x1B => {
            let (pairs, _odd_byte) = content.as_chunks();
            let units: Vec<u16> = pairs.iter().copied().map(u16::from_be_bytes).collect();
            String::from_utf16_lossy(&units)
        }
        // IA5 and Latin-1.
        1 | 3 => content.iter().copied().map(char::from).collect(),
        _ => String::from_utf8_lossy(content).into_owned(),
    }
}

fn decode_gsm7(content: &[u8]) -> String {
    let mut text = String::new();
    let mut codes = content.iter().copied();
    while let Some(code) = codes.next() {
        match code {
            GSM7_ESCAPE => text.extend(codes.next().map(decode_gsm7_extension)),
            _ => text.push(decode_gsm7_code(code)),
        }
    }
    text
}

fn decode_gsm7_code(code: u8) -> char {
    GSM7_ALPHABET
        .chars()
        .nth(code.into())
        .unwrap_or(char::REPLACEMENT_CHARACTER)
}

fn decode_gsm7_extension(code: u8) -> char {
    match code {
        0x0A => '\x0C',
        0x14 => '^',
        0x28 => '{',
        0x29 => '}',
        0x2F => '\\',
        0x3C => '[',
        0x3D => '~',
        0x3E => ']',
        0x40 => '|',
        0x65 => '€',
        _ => decode_gsm7_code(code),
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::adapters::property_tests::build_seeded_config;

    const HEADER_LENGTH: usize = 6;

    /// Decodes each segment alone, as a phone may.
    fn decode_segments(text: &str) -> Vec<String> {
        let EncodedText {
            data_coding,
            segments,
        } = encode_text(text, 0).unwrap();
        let start_index = if segments.len() > 1 { HEADER_LENGTH } else { 0 };
        segments
            .iter()
            .map(|segment| decode_text(data_coding, &segment[start_index..]))
            .collect()
    }

    #[test]
    fn segment_count_follows_the_alphabet() {
        for (character, length, expected_count) in [
            ("é", 160, 1),
            ("é", 161, 2),
            ("é", 1600, 11),
            ("€", 81, 2),
            ("’", 70, 1),
            ("’", 71, 2),
            ("’", 1600, 24),
            ("😀", 1600, 49),
        ] {
            let segments = decode_segments(&character.repeat(length));

            assert_eq!(segments.len(), expected_count, "{length} × {character}");
        }
    }

    #[test]
    fn header_holds_the_reference_count_and_number() {
        let text = encode_text(&"a".repeat(161), 42).unwrap();

        assert_eq!(text.segments[1][..HEADER_LENGTH], [5, 0, 3, 42, 2, 2]);
    }

    #[test]
    fn gsm7_decoder_inverts_the_library_encoder() {
        let text = format!("{GSM7_ALPHABET}^{{}}\\[~]|€");

        let content = Gsm7BitUnpacked::new().encode_to_vec(&text).unwrap();

        assert_eq!(decode_gsm7(&content), text);
    }

    #[test]
    fn gsm7_form_feed_is_decoded() {
        assert_eq!(decode_gsm7(b"\x1B\x0A"), "\x0C");
    }

    #[test]
    fn latin1_is_decoded() {
        assert_eq!(decode_text(3, b"caf\xE9 @5"), "café @5");
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn no_character_spans_two_segments(text in "[a€]{0,200}|[a’😀]{0,200}") {
            prop_assert_eq!(decode_segments(&text).concat(), text);
        }

        #[test]
        fn no_content_panics_the_decoder(data_coding in 0..=8_u8, content in any::<Vec<u8>>()) {
            prop_assert!(decode_text(data_coding, &content).chars().count() <= content.len());
        }
    }
}
