use mailparse::{MailHeaderMap, parse_mail};
use shopbell::providers::messaging::{MessagingProvider, RejectionReason, SendError};
use tokio::{
    io::AsyncReadExt,
    net::{TcpListener, TcpSocket},
};

use super::{build_client, build_envelope, get_element_text};
use crate::adapters::{
    http_stub::HttpStub,
    messaging::{IMAGE_CONTENT, build_picture_message},
};

fn spawn_carrier(http_status: u16, operation: &str, status_code: u16) -> HttpStub {
    let children_xml = format!(
        "<Status><StatusCode>{status_code}</StatusCode></Status><MessageID>m-1</MessageID>"
    );
    HttpStub::spawn(http_status, build_envelope(operation, &children_xml))
}

async fn send_picture(url: &str) -> Result<String, SendError> {
    build_client(url)
        .send_message(build_picture_message())
        .await
}

/// Returns the request that the carrier receives, as one MIME entity.
async fn capture_submit() -> Vec<u8> {
    let carrier = spawn_carrier(200, "SubmitRsp", 1000);
    send_picture(&carrier.server.url).await.unwrap();
    let request = carrier.get_last_request();
    let header = format!(
        "Content-Type: {}\r\n\r\n",
        request.get_header("content-type")
    );
    [header.as_bytes(), &request.body].concat()
}

#[tokio::test]
async fn accepted_submit_returns_the_message_id() {
    let carrier = spawn_carrier(200, "SubmitRsp", 1000);

    assert_eq!(send_picture(&carrier.server.url).await.unwrap(), "m-1");
}

#[tokio::test]
async fn submit_uses_basic_authentication() {
    let carrier = spawn_carrier(200, "SubmitRsp", 1000);

    send_picture(&carrier.server.url).await.unwrap();

    assert_eq!(
        carrier.get_last_request().get_header("authorization"),
        "Basic dXNlcjpwYXNzd29yZA=="
    );
}

#[tokio::test]
async fn envelope_names_the_parties_and_requests_a_report() {
    let entity = capture_submit().await;

    let envelope = parse_mail(&entity).unwrap().subparts[0].get_body().unwrap();

    assert_eq!(get_element_text(&envelope, "VASPID"), "shop&bell");
    assert_eq!(get_element_text(&envelope, "SenderAddress"), "14155550100");
    assert_eq!(get_element_text(&envelope, "To"), "14155550101");
    assert_eq!(get_element_text(&envelope, "DeliveryReport"), "true");
}

#[tokio::test]
async fn envelope_refers_to_a_part_with_the_picture_and_text() {
    let entity = capture_submit().await;

    let parts = parse_mail(&entity).unwrap().subparts;

    let (envelope, content) = (parts[0].get_body().unwrap(), &parts[1]);
    let content_id = content.headers.get_first_value("Content-ID").unwrap();
    assert!(envelope.contains(&format!("\"cid:{}\"", content_id.trim_matches(['<', '>']))));
    assert_eq!(content.subparts[0].ctype.mimetype, "image/jpeg");
    assert_eq!(content.subparts[0].get_body_raw().unwrap(), IMAGE_CONTENT);
    assert_eq!(content.subparts[1].get_body().unwrap(), "Fixed 👍");
}

#[tokio::test]
async fn address_error_with_http_200_is_a_rejection() {
    let carrier = spawn_carrier(200, "RSErrorRsp", 2002);

    let result = send_picture(&carrier.server.url).await;

    assert!(matches!(
        result,
        Err(SendError::Rejected(RejectionReason::InvalidDestination))
    ));
}

#[tokio::test]
async fn service_unavailable_fault_permits_a_retry() {
    let carrier = spawn_carrier(500, "RSErrorRsp", 4006);

    assert!(matches!(
        send_picture(&carrier.server.url).await,
        Err(SendError::Unavailable(_))
    ));
}

#[tokio::test]
async fn http_429_is_throttling() {
    let carrier = HttpStub::spawn(429, "");

    assert!(matches!(
        send_picture(&carrier.server.url).await,
        Err(SendError::Throttled)
    ));
}

#[tokio::test]
async fn gateway_timeout_gives_an_unknown_outcome() {
    let carrier = HttpStub::spawn(504, "<html>Gateway Timeout</html>");

    assert!(matches!(
        send_picture(&carrier.server.url).await,
        Err(SendError::OutcomeUnknown(_))
    ));
}

#[tokio::test]
async fn refused_connection_permits_a_retry() {
    // A bound socket that does not listen refuses connections.
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();

    let result = send_picture(&format!("http://{}", socket.local_addr().unwrap())).await;

    assert!(matches!(result, Err(SendError::Unavailable(_))));
}

#[tokio::test]
async fn connection_loss_after_the_request_gives_an_unknown_outcome() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}", listener.local_addr().unwrap());
    tokio::spawn(async move { listener.accept().await.unwrap().0.read_u8().await });

    assert!(matches!(
        send_picture(&url).await,
        Err(SendError::OutcomeUnknown(_))
    ));
}
