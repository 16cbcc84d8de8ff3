//! `SubmitReq` and its response.

use quick_xml::escape::escape;
use reqwest::StatusCode;
use roxmltree::Document;
use uuid::Uuid;

use super::{
    envelope::{Transaction, find_text},
    mime::{CONTENT_ID, MimeBody},
};
use crate::{
    phone::RemoteAddress,
    providers::messaging::{OutboundMessage, RejectionReason, SendError},
};

/// The content of a `SubmitRsp`, or of the `RSErrorRsp` in a SOAP fault.
struct SubmitStatus {
    code: u16,
    message_id: Option<String>,
}

pub fn build_request(message: &OutboundMessage, vasp_id: &str, vas_id: Option<&str>) -> String {
    let vasp_id = escape(vasp_id);
    let vas_id_xml = vas_id
        .map(|id| format!("<VASID>{}</VASID>", escape(id)))
        .unwrap_or_default();
    let sender = message.from.as_str().trim_start_matches('+');
    let recipient = escape(message.to.as_str().trim_start_matches('+'));
    let recipient_tag = match message.to {
        RemoteAddress::Number(_) => "Number",
        _ => "ShortCode",
    };
    let children_xml = format!(
        r#"
<SenderIdentification>
<VASPID>{vasp_id}</VASPID>{vas_id_xml}
<SenderAddress><Number>{sender}</Number></SenderAddress>
</SenderIdentification>
<Recipients><To><{recipient_tag}>{recipient}</{recipient_tag}></To></Recipients>
<DeliveryReport>true</DeliveryReport>
<Content href="cid:{CONTENT_ID}" allowAdaptations="true"/>
"#
    );
    let transaction = Transaction::new(Uuid::new_v4().simple().to_string());
    transaction.build_envelope(&transaction.build_operation("SubmitReq", &children_xml))
}

/// The MM7 status decides, whatever `http_status` is: a fault can come with 200 or 500.
pub fn parse_response(http_status: StatusCode, body: &MimeBody) -> Result<String, SendError> {
    let Some(SubmitStatus { code, message_id }) = parse_status(body) else {
        return Err(classify_http_status(http_status));
    };
    let reason = match code {
        // Without a `MessageID` the message is sent, but no report can name it.
        1000..2000 => return Ok(message_id.unwrap_or_else(|| Uuid::now_v7().to_string())),
        // Server error and service unavailable.
        3000 | 4006 => return Err(SendError::Unavailable(format!("MM7 status is {code}"))),
        2002 | 2003 => RejectionReason::InvalidDestination,
        2004 => RejectionReason::MediaNotSupported,
        _ => RejectionReason::Other,
    };
    tracing::warn!("SubmitReq was rejected with MM7 status {code}");
    Err(SendError::Rejected(reason))
}

fn parse_status(body: &MimeBody) -> Option<SubmitStatus> {
    let envelope = body.unpack_parts().ok()?.envelope;
    let document = Document::parse(&envelope).ok()?;
    Some(SubmitStatus {
        code: find_text(document.root(), "StatusCode")?.parse().ok()?,
        message_id: find_text(document.root(), "MessageID").map(str::to_owned),
    })
}

fn classify_http_status(status: StatusCode) -> SendError {
    let description = format!("MM7_URL answered {status} without an MM7 status");
    if status == StatusCode::TOO_MANY_REQUESTS {
        SendError::Throttled
    } else if status == StatusCode::PAYLOAD_TOO_LARGE {
        SendError::Rejected(RejectionReason::MediaNotSupported)
    } else if status.is_client_error() || status == StatusCode::SERVICE_UNAVAILABLE {
        SendError::Unavailable(description)
    } else {
        SendError::OutcomeUnknown(description)
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::adapters::property_tests::{build_seeded_config, generate_mutations};

    const RESPONSE: &[u8] = b"<Envelope><Body><SubmitRsp><Status><StatusCode>1000</StatusCode>\
        </Status><MessageID>1</MessageID></SubmitRsp></Body></Envelope>";

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn no_response_panics_the_parser(content in generate_mutations(RESPONSE.to_vec())) {
            let body = MimeBody { content_type: "text/xml".into(), content: content.into() };

            let result = parse_response(StatusCode::OK, &body);

            prop_assert!(!result.is_ok_and(|message_id| message_id.is_empty()));
        }
    }
}
