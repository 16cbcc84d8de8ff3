//! Parses the requests that the carrier sends.

use anyhow::{Context, bail};
use aws_lc_rs::digest::{SHA256, digest};
use roxmltree::{Document, Node};

use super::{
    envelope::{Transaction, find_element, find_text, list_texts},
    mime::{MimeBody, UnpackedBody},
};
use crate::{
    phone::{Country, RemoteAddress},
    providers::messaging::{DeliveryReceipt, InboundMessage, ReceiptStatus},
};

pub struct InboundRequest {
    pub transaction: Transaction,
    /// The element that answers this request, such as `DeliverRsp`.
    pub response_name: &'static str,
    /// One per recipient, because a group message can address several lines.
    pub messages: Vec<InboundMessage>,
    pub receipt: Option<DeliveryReceipt>,
}

pub fn parse_request(body: &MimeBody, default_country: Country) -> anyhow::Result<InboundRequest> {
    let body = body.unpack_parts()?;
    let document = Document::parse(&body.envelope).context("envelope is not valid XML")?;
    let operation = find_element(document.root(), "Body")
        .and_then(|soap_body| soap_body.first_element_child())
        .context("envelope has no operation in its Body")?;
    let (response_name, messages, receipt) = match operation.tag_name().name() {
        "DeliverReq" => (
            "DeliverRsp",
            parse_messages(operation, &body, default_country)?,
            None,
        ),
        "DeliveryReportReq" => ("DeliveryReportRsp", Vec::new(), parse_receipt(operation)),
        "ReadReplyReq" => ("ReadReplyRsp", Vec::new(), None),
        _ => bail!("operation is not DeliverReq, DeliveryReportReq or ReadReplyReq"),
    };
    Ok(InboundRequest {
        transaction: Transaction::from_operation(operation),
        response_name,
        messages,
        receipt,
    })
}

fn parse_messages(
    operation: Node,
    body: &UnpackedBody,
    default_country: Country,
) -> anyhow::Result<Vec<InboundMessage>> {
    let recipients =
        find_element(operation, "Recipients").context("DeliverReq has no Recipients")?;
    let sender = remove_address_type(find_text(operation, "Sender").unwrap_or_default());
    let text = prepend_subject(find_text(operation, "Subject"), body.texts.join("\n"));
    // A `TransactionID` alone may be a counter that restarts, so the whole envelope is the reference.
    let carrier_ref = find_text(operation.document().root(), "TransactionID")
        .map(|_| hex::encode(digest(&SHA256, body.envelope.as_bytes())));
    let build_message = |address| {
        let recipient = RemoteAddress::from_carrier(remove_address_type(address), default_country);
        Some(InboundMessage {
            to: recipient.as_number()?.clone(),
            from: sender.to_owned(),
            body: text.clone(),
            media: body.media.clone(),
            carrier_ref: carrier_ref.clone(),
        })
    };
    Ok(list_texts(recipients).filter_map(build_message).collect())
}

/// Reduces `+14155550101/TYPE=PLMN@host` to its number.
fn remove_address_type(address: &str) -> &str {
    address
        .split_once("/TYPE=")
        .map_or(address, |(number, _)| number)
}

/// Skips a subject that a phone or carrier filled in: a placeholder or the start of `text`.
fn prepend_subject(subject: Option<&str>, text: String) -> String {
    let is_placeholder = |subject: &str| {
        subject
            .replace(|character: char| !character.is_alphabetic(), "")
            .eq_ignore_ascii_case("nosubject")
    };
    match subject {
        Some(subject) if !is_placeholder(subject) && !text.starts_with(subject) => {
            format!("{subject}\n{text}").trim_end().to_owned()
        }
        _ => text,
    }
}

/// Returns `None` for a report without an ID or a final status.
fn parse_receipt(operation: Node) -> Option<DeliveryReceipt> {
    let status = match find_text(operation, "MMStatus")?
        .to_ascii_lowercase()
        .as_str()
    {
        "retrieved" => ReceiptStatus::Delivered,
        "expired" | "rejected" | "unrecognised" | "deliveryconditionnotmet" => {
            ReceiptStatus::Failed
        }
        _ => return None,
    };
    Some(DeliveryReceipt {
        carrier_ref: find_text(operation, "MessageID")?.to_owned(),
        status,
    })
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::adapters::property_tests::{build_seeded_config, generate_mutations};

    const REQUEST: &[u8] = b"--a\r\nContent-Type: text/xml\r\nContent-ID: <s>\r\n\r\n\
        <Envelope><Body><DeliverReq><Sender>14155550101</Sender>\
        <Recipients>14155550100</Recipients></DeliverReq></Body></Envelope>\r\n\
        --a\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n\
        --b\r\nContent-Type: text/plain; charset=utf-8\r\n\r\nHi\r\n\
        --b\r\nContent-Type: image/gif; name=a.gif\r\nContent-Transfer-Encoding: base64\r\n\r\n\
        R0lGODlh\r\n--b--\r\n--a--\r\n";

    #[test]
    fn typed_subject_becomes_the_first_line() {
        assert_eq!(
            prepend_subject(Some("Leak"), "Under the sink".into()),
            "Leak\nUnder the sink"
        );
    }

    #[test]
    fn generated_subject_is_skipped() {
        for subject in ["NoSubject", "<no subject>", "Under the"] {
            assert_eq!(
                prepend_subject(Some(subject), "Under the sink".into()),
                "Under the sink"
            );
        }
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn no_request_panics_the_parser(content in generate_mutations(REQUEST.to_vec())) {
            let body = MimeBody {
                content_type: "multipart/related; boundary=a; start=\"<s>\"".into(),
                content: content.into(),
            };

            let result = parse_request(&body, Country::US);

            prop_assert!(result.is_ok() || body.content != REQUEST);
        }
    }
}
