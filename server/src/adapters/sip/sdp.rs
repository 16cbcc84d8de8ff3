//! Offers and answers for one PCMU stream.

use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use sdp_types::{Media, Session};

const OFFERED_EVENT_PAYLOAD_TYPE: u8 = 101;
const MAX_PAYLOAD_TYPE: u8 = 127;

#[derive(Debug, PartialEq)]
pub(super) struct RemoteDescription {
    pub address: SocketAddr,
    pub is_sending: bool,
    pub is_receiving: bool,
    /// The payload type of `telephone-event`.
    pub event_payload_type: Option<u8>,
    /// An answer has one `m=` line per offered line, in order. `None` marks the accepted stream.
    refused_media_lines: Vec<Option<String>>,
}

/// Returns `None` for an empty body, and an error when the description has no PCMU stream.
pub(super) fn parse_description(body: &[u8]) -> anyhow::Result<Option<RemoteDescription>> {
    if body.trim_ascii().is_empty() {
        return Ok(None);
    }
    let session = Session::parse(body)?;
    let audio_index = session
        .medias
        .iter()
        .position(is_pcmu_stream)
        .context("SDP has no PCMU stream")?;
    let audio = &session.medias[audio_index];
    let connection = audio.connections.first().or(session.connection.as_ref());
    let ip: IpAddr = connection
        .context("SDP has no connection address")?
        .connection_address
        .parse()?;
    let direction = audio
        .attributes
        .iter()
        .chain(&session.attributes)
        .map(|attribute| attribute.attribute.as_str())
        .find(|name| ["sendrecv", "sendonly", "recvonly", "inactive"].contains(name));
    let refused_media_lines = session.medias.iter().enumerate().map(|(index, media)| {
        (index != audio_index)
            .then(|| format!("m={} 0 {} {}\r\n", media.media, media.proto, media.fmt))
    });
    Ok(Some(RemoteDescription {
        address: SocketAddr::new(ip, audio.port),
        is_sending: !matches!(direction, Some("recvonly" | "inactive")),
        // The address 0.0.0.0 is the older way to signal a hold.
        is_receiving: !matches!(direction, Some("sendonly" | "inactive")) && !ip.is_unspecified(),
        event_payload_type: find_event_payload_type(audio),
        refused_media_lines: refused_media_lines.collect(),
    }))
}

fn is_pcmu_stream(media: &Media) -> bool {
    media.media == "audio"
        && media.port != 0
        && media.proto == "RTP/AVP"
        && media.fmt.split_whitespace().any(|format| format == "0")
}

fn find_event_payload_type(audio: &Media) -> Option<u8> {
    audio
        .get_attribute_values("rtpmap")
        .filter_map(|value| value?.split_once(' '))
        .find(|(_, encoding)| {
            encoding
                .to_ascii_lowercase()
                .starts_with("telephone-event/8000")
        })
        .and_then(|(payload_type, _)| payload_type.parse().ok())
        .filter(|payload_type| *payload_type <= MAX_PAYLOAD_TYPE)
}

pub(super) struct LocalDescription {
    address: SocketAddr,
    session_id: u32,
    /// Increases only when `media_sections` changes.
    version: u32,
    media_sections: String,
}

impl LocalDescription {
    pub(super) fn new(ip: IpAddr, port: u16) -> Self {
        Self {
            address: SocketAddr::new(ip, port),
            session_id: rand::random(),
            version: 0,
            media_sections: String::new(),
        }
    }

    /// Returns the answer to `offer`, or an offer when there is none.
    pub(super) fn build_sdp(&mut self, offer: Option<&RemoteDescription>) -> Vec<u8> {
        let media_sections = match offer {
            Some(offer) => self.build_answer_sections(offer),
            None => self.build_audio_section(Some(OFFERED_EVENT_PAYLOAD_TYPE), "sendrecv"),
        };
        if media_sections != self.media_sections {
            self.version += 1;
            self.media_sections = media_sections;
        }
        let Self {
            address,
            session_id,
            version,
            media_sections,
        } = self;
        let network = format!(
            "IN {} {}",
            if address.is_ipv4() { "IP4" } else { "IP6" },
            address.ip()
        );
        format!("v=0\r\no=- {session_id} {version} {network}\r\ns=-\r\nc={network}\r\nt=0 0\r\n{media_sections}").into_bytes()
    }

    fn build_answer_sections(&self, offer: &RemoteDescription) -> String {
        let direction = match (offer.is_receiving, offer.is_sending) {
            (true, true) => "sendrecv",
            (true, false) => "sendonly",
            (false, true) => "recvonly",
            (false, false) => "inactive",
        };
        let audio_section = self.build_audio_section(offer.event_payload_type, direction);
        offer
            .refused_media_lines
            .iter()
            .map(|line| line.as_deref().unwrap_or(&audio_section))
            .collect()
    }

    fn build_audio_section(&self, event_payload_type: Option<u8>, direction: &str) -> String {
        let (event_format, event_attributes) = event_payload_type
            .map(|id| {
                (
                    format!(" {id}"),
                    format!("a=rtpmap:{id} telephone-event/8000\r\na=fmtp:{id} 0-15\r\n"),
                )
            })
            .unwrap_or_default();
        format!(
            "m=audio {} RTP/AVP 0{event_format}\r\na=rtpmap:0 PCMU/8000\r\n{event_attributes}a=ptime:20\r\na={direction}\r\n",
            self.address.port()
        )
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::adapters::property_tests::build_seeded_config;

    const SESSION_LINES: &str =
        "v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nc=IN IP4 127.0.0.1\r\nt=0 0\r\n";
    const AUDIO_LINE: &str = "m=audio 4000 RTP/AVP 8 0 96\r\n";

    fn parse_media(media_lines: &str) -> anyhow::Result<RemoteDescription> {
        parse_description(format!("{SESSION_LINES}{media_lines}").as_bytes()).map(Option::unwrap)
    }

    fn build_local_description() -> LocalDescription {
        LocalDescription::new([127, 0, 0, 1].into(), 5000)
    }

    fn build_answer(media_lines: &str) -> String {
        String::from_utf8(
            build_local_description().build_sdp(Some(&parse_media(media_lines).unwrap())),
        )
        .unwrap()
    }

    #[test]
    fn media_address_overrides_the_session_address() {
        let remote = parse_media(&format!("{AUDIO_LINE}c=IN IP4 127.0.0.2\r\n")).unwrap();

        assert_eq!(remote.address.to_string(), "127.0.0.2:4000");
    }

    #[test]
    fn offer_without_pcmu_is_refused() {
        assert!(parse_media("m=audio 4000 RTP/AVP 8 101\r\n").is_err());
    }

    #[test]
    fn answer_uses_the_offered_event_payload_type() {
        let answer = build_answer(&format!("{AUDIO_LINE}a=rtpmap:96 telephone-event/8000\r\n"));

        assert!(answer.contains("m=audio 5000 RTP/AVP 0 96\r\n"), "{answer}");
    }

    #[test]
    fn answer_refuses_other_streams_in_their_order() {
        let answer = build_answer(&format!("m=video 4002 RTP/AVP 31\r\n{AUDIO_LINE}"));

        assert!(
            answer.contains("m=video 0 RTP/AVP 31\r\nm=audio 5000"),
            "{answer}"
        );
    }

    #[test]
    fn version_increases_only_when_the_description_changes() {
        let mut description = build_local_description();

        let versions = ["", "", "a=sendonly\r\n"].map(|attribute| {
            description.build_sdp(Some(
                &parse_media(&format!("{AUDIO_LINE}{attribute}")).unwrap(),
            ));
            description.version
        });

        assert_eq!(versions, [1, 1, 2]);
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn any_accepted_offer_gets_a_valid_answer(lines in "((a=rtpmap:|a=|c=IN IP4 |m=audio |)\\PC{0,20}\r\n){0,4}") {
            if let Ok(offer) = parse_media(&format!("{AUDIO_LINE}{lines}")) {
                prop_assert!(parse_description(&build_local_description().build_sdp(Some(&offer))).is_ok());
            }
        }
    }
}
