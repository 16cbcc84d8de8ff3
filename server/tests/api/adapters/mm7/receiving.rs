use std::sync::Arc;

use actix_web::web::Data;
use reqwest::{Method, RequestBuilder};
use shopbell::providers::{
    carrier_events::CarrierEventHandler,
    messaging::{DeliveryReceipt, ReceiptStatus},
};

use super::{CARRIER_NAMESPACE, INBOUND_PASSWORD, build_client, build_envelope, get_element_text};
use crate::{
    adapters::{
        http_stub::LocalServer, messaging::IMAGE_CONTENT, recording_handler::RecordingHandler,
    },
    support::{ApiClient, ApiResponse},
};

const MULTIPART_TYPE: &str =
    r#"multipart/related; type="text/xml"; start="<soap>"; boundary=outer"#;
const ONE_RECIPIENT: &str = "<To><Number>14155550100</Number></To>";

struct InboundRoute {
    server: LocalServer,
    handler: Arc<RecordingHandler>,
}

impl InboundRoute {
    fn spawn() -> Self {
        let client = Arc::new(build_client("http://127.0.0.1/unused"));
        let handler = Arc::new(RecordingHandler::default());
        let handler_data = Data::from(handler.clone() as Arc<dyn CarrierEventHandler>);
        let server = LocalServer::spawn(move |config| {
            client.configure_routes(config.app_data(handler_data.clone()));
        });
        Self { server, handler }
    }

    fn build_request(&self, content_type: &str, body: Vec<u8>) -> RequestBuilder {
        ApiClient::new(self.server.url.parse().unwrap())
            .build_request(Method::POST, "/carrier/mm7")
            .header("content-type", content_type)
            .body(body)
    }

    /// Returns the response's HTTP status and envelope.
    async fn post(&self, content_type: &str, body: Vec<u8>) -> (u16, String) {
        let request = self
            .build_request(content_type, body)
            .basic_auth("carrier", Some(INBOUND_PASSWORD));
        let response = ApiResponse::fetch_from(request).await;
        (
            response.status,
            String::from_utf8(response.bytes.into()).unwrap(),
        )
    }

    async fn deliver_picture(&self, recipients_xml: &str) -> (u16, String) {
        self.post(MULTIPART_TYPE, build_deliver_request(recipients_xml))
            .await
    }

    async fn post_report(&self, mm_status: &str) -> (u16, String) {
        let children_xml = format!("<MessageID>m-1</MessageID><MMStatus>{mm_status}</MMStatus>");
        self.post(
            "text/xml",
            build_envelope("DeliveryReportReq", &children_xml).into(),
        )
        .await
    }
}

/// The content precedes the envelope, which only the `start` parameter identifies.
fn build_deliver_request(recipients_xml: &str) -> Vec<u8> {
    let children_xml = format!(
        "<Sender> <RFC2822Address>+14155550101/TYPE=PLMN@mms.example</RFC2822Address> </Sender>
         <Recipients>{recipients_xml}</Recipients>"
    );
    let head = "--outer\r\nContent-Type: multipart/mixed; boundary=inner\r\n\r\n\
        --inner\r\nContent-Type: application/smil\r\n\r\n<smil/>\r\n\
        --inner\r\nContent-Type: text/plain\r\n\r\nIt leaks 💧\r\n\
        --inner\r\nContent-Type: image/jpeg; name=\"sink.jpg\"\r\n\
        Content-Transfer-Encoding: binary\r\n\r\n";
    let tail = format!(
        "\r\n--inner--\r\n\
         --outer\r\nContent-Type: text/xml\r\nContent-ID: <soap>\r\n\r\n{}\r\n--outer--\r\n",
        build_envelope("DeliverReq", &children_xml)
    );
    [head.as_bytes(), IMAGE_CONTENT, tail.as_bytes()].concat()
}

#[tokio::test]
async fn deliver_request_gives_the_parties_text_and_picture() {
    let route = InboundRoute::spawn();

    route.deliver_picture(ONE_RECIPIENT).await;

    let message = route.handler.messages.lock().pop().unwrap();
    assert_eq!(
        (message.from.as_str(), message.to.as_str()),
        ("+14155550101", "+14155550100")
    );
    assert_eq!(message.body, "It leaks 💧");
    assert_eq!(message.media.len(), 1);
    assert_eq!(message.media[0].content_type, "image/jpeg");
    assert_eq!(message.media[0].file_name.as_deref(), Some("sink.jpg"));
    assert_eq!(message.media[0].content, IMAGE_CONTENT);
}

#[tokio::test]
async fn response_echoes_the_transaction_and_schema() {
    let route = InboundRoute::spawn();

    let (status, envelope) = route.deliver_picture(ONE_RECIPIENT).await;

    assert_eq!(status, 200);
    assert!(envelope.contains(&format!("<DeliverRsp xmlns=\"{CARRIER_NAMESPACE}\">")));
    assert_eq!(get_element_text(&envelope, "TransactionID"), "a&1");
    assert_eq!(get_element_text(&envelope, "MM7Version"), "5.3.0");
    assert_eq!(get_element_text(&envelope, "StatusCode"), "1000");
}

#[tokio::test]
async fn redelivery_has_the_same_carrier_ref() {
    let route = InboundRoute::spawn();

    route.deliver_picture(ONE_RECIPIENT).await;
    route.deliver_picture(ONE_RECIPIENT).await;

    let messages = route.handler.messages.lock();
    assert!(messages[0].carrier_ref.is_some());
    assert_eq!(messages[0].carrier_ref, messages[1].carrier_ref);
}

#[tokio::test]
async fn group_message_is_reported_for_each_number() {
    let route = InboundRoute::spawn();
    let copies =
        "<Cc><RFC2822Address>a@example.com</RFC2822Address><Number>4155550102</Number></Cc>";

    route
        .deliver_picture(&format!("{ONE_RECIPIENT}{copies}"))
        .await;

    let messages = route.handler.messages.lock();
    let recipients: Vec<_> = messages.iter().map(|message| message.to.as_str()).collect();
    assert_eq!(recipients, ["+14155550100", "+14155550102"]);
}

#[tokio::test]
async fn failed_commit_is_a_server_fault() {
    let route = InboundRoute::spawn();
    route.handler.set_failing(true);

    let (status, envelope) = route.deliver_picture(ONE_RECIPIENT).await;

    assert_eq!(
        (status, get_element_text(&envelope, "StatusCode")),
        (500, "4006".into())
    );
}

#[tokio::test]
async fn invalid_request_is_a_client_fault() {
    let route = InboundRoute::spawn();

    for body in [
        "<Envelope".into(),
        build_envelope("CancelReq", ""),
        build_envelope("DeliverReq", ""),
    ] {
        let (status, envelope) = route.post("text/xml", body.into()).await;

        assert_eq!(
            (status, get_element_text(&envelope, "StatusCode")),
            (400, "4004".into())
        );
    }
}

#[tokio::test]
async fn request_above_ten_mebibytes_is_refused() {
    let route = InboundRoute::spawn();
    let mut body = build_deliver_request(ONE_RECIPIENT);
    body.resize(10 * 1024 * 1024 + 1, b' ');

    let (status, _envelope) = route.post(MULTIPART_TYPE, body).await;

    assert_eq!(status, 400);
}

#[tokio::test]
async fn request_without_the_configured_credentials_is_refused() {
    let route = InboundRoute::spawn();
    let build_request =
        || route.build_request(MULTIPART_TYPE, build_deliver_request(ONE_RECIPIENT));

    for request in [
        build_request(),
        build_request().basic_auth("carrier", Some("incorrect")),
        build_request().basic_auth("other", Some(INBOUND_PASSWORD)),
    ] {
        assert_eq!(ApiResponse::fetch_from(request).await.status, 401);
    }
    assert!(route.handler.get_bodies().is_empty());
}

#[tokio::test]
async fn final_report_becomes_a_receipt() {
    for (mm_status, status) in [
        ("Retrieved", ReceiptStatus::Delivered),
        ("Expired", ReceiptStatus::Failed),
    ] {
        let route = InboundRoute::spawn();

        route.post_report(mm_status).await;

        let carrier_ref = "m-1".into();
        assert_eq!(
            route.handler.get_receipts(),
            [DeliveryReceipt {
                carrier_ref,
                status
            }]
        );
    }
}

#[tokio::test]
async fn intermediate_report_is_only_acknowledged() {
    let route = InboundRoute::spawn();

    let (status, _envelope) = route.post_report("Deferred").await;

    assert_eq!((status, route.handler.get_receipts()), (200, Vec::new()));
}
