//! Packs and unpacks an HTTP body that holds a SOAP envelope and a message's content.

use anyhow::Context;
use bytes::Bytes;
use lettre::message::{
    Body, MultiPart, SinglePart,
    header::{ContentId, ContentLocation, ContentTransferEncoding, ContentType},
};
use mailparse::{MailHeaderMap, ParsedMail, parse_mail};

use crate::providers::messaging::{MediaPart, OutboundMessage};

const ENVELOPE_ID: &str = "envelope@shopbell";
/// The ID by which an outbound envelope refers to the message's content.
pub const CONTENT_ID: &str = "content@shopbell";

pub struct MimeBody {
    /// The value of the HTTP `Content-Type` header.
    pub content_type: String,
    pub content: Bytes,
}

pub struct UnpackedBody {
    pub envelope: String,
    pub texts: Vec<String>,
    pub media: Vec<MediaPart>,
}

impl MimeBody {
    /// Returns `None` when a media part has an invalid content type.
    pub fn build_multipart(envelope: String, message: &OutboundMessage) -> Option<Self> {
        let envelope_part = SinglePart::builder()
            .header(ContentType::parse("text/xml; charset=utf-8").ok()?)
            .header(ContentId::from(format!("<{ENVELOPE_ID}>")))
            .body(Body::new_with_encoding(envelope, ContentTransferEncoding::Binary).ok()?);
        let multipart = MultiPart::related()
            .singlepart(envelope_part)
            .multipart(build_content(message)?);
        // lettre starts with the outer headers and a blank line, which HTTP carries itself.
        let header_length = format!("{}\r\n", multipart.headers()).len();
        Some(Self {
            content_type: format!(
                r#"multipart/related; type="text/xml"; start="<{ENVELOPE_ID}>"; boundary="{}""#,
                multipart.boundary()
            ),
            content: Bytes::from(multipart.formatted()).slice(header_length..),
        })
    }

    /// Accepts a multipart body or a bare envelope.
    pub fn unpack_parts(&self) -> anyhow::Result<UnpackedBody> {
        let header = format!("Content-Type: {}\r\n\r\n", self.content_type);
        let entity = [header.as_bytes(), &self.content].concat();
        let root = parse_mail(&entity).context("body is not valid MIME")?;
        let mut parts: Vec<_> = root
            .parts()
            .filter(|part| part.subparts.is_empty())
            .collect();
        // The envelope is the part that `start` names, or else the first.
        let start_index = root
            .ctype
            .params
            .get("start")
            .and_then(|start_id| parts.iter().position(|part| has_content_id(part, start_id)));
        let mut body = UnpackedBody {
            envelope: decode_text(parts.remove(start_index.unwrap_or(0)))?,
            texts: Vec::new(),
            media: Vec::new(),
        };
        for part in parts {
            match part.ctype.mimetype.as_str() {
                // Slide layout, which the app does not use.
                "application/smil" | "application/smil+xml" => {}
                "text/plain" => body.texts.push(decode_text(part)?),
                content_type => body.media.push(MediaPart {
                    content_type: content_type.to_owned(),
                    file_name: find_file_name(part),
                    content: part.get_body_raw()?.into(),
                }),
            }
        }
        body.texts.retain(|text| !text.is_empty());
        Ok(body)
    }
}

fn build_content(message: &OutboundMessage) -> Option<MultiPart> {
    let mut content = MultiPart::mixed()
        .header(ContentId::from(format!("<{CONTENT_ID}>")))
        .build();
    for (index, media) in message.media.iter().enumerate() {
        let content_type = ContentType::parse(&media.content_type).ok()?;
        let (_, subtype) = media.content_type.split_once('/')?;
        let name = format!("media{index}.{subtype}");
        content = content.singlepart(build_part(name, content_type, &media.content));
    }
    if !message.body.is_empty() {
        let text = message.body.as_bytes();
        content = content.singlepart(build_part("text.txt".into(), ContentType::TEXT_PLAIN, text));
    }
    Some(content)
}

fn build_part(name: String, content_type: ContentType, content: &[u8]) -> SinglePart {
    SinglePart::builder()
        .header(content_type)
        .header(ContentId::from(format!("<{name}>")))
        .header(ContentLocation::from(name))
        .header(ContentTransferEncoding::Base64)
        .body(content.to_vec())
}

fn has_content_id(part: &ParsedMail, expected_id: &str) -> bool {
    const BRACKETS: [char; 2] = ['<', '>'];
    part.headers
        .get_first_value("Content-ID")
        .is_some_and(|id| id.trim_matches(BRACKETS) == expected_id.trim_matches(BRACKETS))
}

/// Without a `charset`, MIME assumes ASCII, but phones and XML use UTF-8.
fn decode_text(part: &ParsedMail) -> anyhow::Result<String> {
    let text = if part.ctype.params.contains_key("charset") {
        part.get_body()?
    } else {
        String::from_utf8_lossy(&part.get_body_raw()?).into_owned()
    };
    Ok(text.trim().to_owned())
}

fn find_file_name(part: &ParsedMail) -> Option<String> {
    let disposition_name = part.get_content_disposition().params.remove("filename");
    disposition_name
        .or_else(|| part.ctype.params.get("name").cloned())
        .or_else(|| part.headers.get_first_value("Content-Location"))
}
