use std::time::{Duration, Instant};

use rusmpp::{CommandId, CommandStatus, values::Ton};
use shopbell::providers::messaging::{MessagingProvider, RejectionReason, SendError};

use super::message_center::{MessageCenter, build_two_segment_body};
use crate::adapters::messaging::build_text;

async fn get_send_error(status: CommandStatus) -> SendError {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    let send = connection.spawn_send("Hello");
    connection.reject_submit(status).await;
    send.await.unwrap().unwrap_err()
}

#[tokio::test]
async fn short_text_is_one_gsm7_submit_that_requests_a_receipt() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    connection.spawn_send("é @ €5");

    let submit = connection.accept_submit("1").await;
    assert_eq!(submit.source_addr.as_str(), "14155550100");
    assert_eq!(submit.destination_addr.as_str(), "14155550101");
    assert_eq!(submit.dest_addr_ton, Ton::International);
    assert_eq!(u8::from(submit.esm_class), 0);
    assert_eq!(u8::from(submit.data_coding), 0);
    assert_eq!(u8::from(submit.registered_delivery), 1);
    assert_eq!(&submit.short_message()[..], b"\x05 \x00 \x1B\x655");
}

#[tokio::test]
async fn invalid_destination_status_is_a_rejection() {
    let error = get_send_error(CommandStatus::EsmeRinvdstadr).await;

    assert!(matches!(
        error,
        SendError::Rejected(RejectionReason::InvalidDestination)
    ));
}

#[tokio::test]
async fn throttled_first_segment_is_left_to_the_caller() {
    let error = get_send_error(CommandStatus::EsmeRthrottled).await;

    assert!(matches!(error, SendError::Throttled));
}

#[tokio::test]
async fn throttled_later_segment_is_repeated_alone() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    let send = connection.spawn_send(&build_two_segment_body());
    connection.accept_submit("1").await;

    let throttled_submit = connection
        .reject_submit(CommandStatus::EsmeRthrottled)
        .await;

    assert_eq!(connection.accept_submit("2").await, throttled_submit);
    assert!(send.await.unwrap().is_ok());
}

#[tokio::test]
async fn long_text_continues_on_the_next_connection() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    let send = connection.spawn_send(&build_two_segment_body());
    connection.accept_submit("1").await;

    let refused_submit = connection
        .reject_submit(CommandStatus::EsmeRinvbndsts)
        .await;
    let mut connection = center.accept_bind(connection.disconnect()).await;

    assert_eq!(connection.accept_submit("2").await, refused_submit);
    assert!(send.await.unwrap().is_ok());
}

#[tokio::test]
async fn carrier_is_unavailable_before_the_bind() {
    let center = MessageCenter::spawn().await;
    let client = center.start_client(&["--smpp-tls=false"]);

    let result = client.send_message(build_text("Hello")).await;

    assert!(matches!(result, Err(SendError::Unavailable(_))));
}

#[tokio::test]
async fn connection_loss_after_the_submit_gives_an_unknown_outcome() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    let send = connection.spawn_send("Hello");
    connection.expect_command(CommandId::SubmitSm).await;

    connection.disconnect();

    assert!(matches!(
        send.await.unwrap(),
        Err(SendError::OutcomeUnknown(_))
    ));
}

#[tokio::test]
async fn text_behind_a_full_window_is_not_written() {
    let center = MessageCenter::spawn().await;
    let mut connection = center
        .bind_client(&["--smpp-window-size=1", "--smpp-enquire-link-seconds=1"])
        .await;
    connection.spawn_send("First");
    connection.expect_command(CommandId::SubmitSm).await;

    let second_send = connection.spawn_send("Second");
    connection.expect_command(CommandId::EnquireLink).await;
    connection.disconnect();

    assert!(matches!(
        second_send.await.unwrap(),
        Err(SendError::Unavailable(_))
    ));
}

#[tokio::test]
async fn segments_do_not_exceed_the_submit_rate() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&["--smpp-submit-rate=2"]).await;
    let started_at = Instant::now();

    connection.spawn_send(&build_two_segment_body());
    connection.accept_submit("1").await;
    connection.accept_submit("2").await;

    assert!(started_at.elapsed() >= Duration::from_millis(500));
}

#[tokio::test]
async fn text_is_sent_when_its_message_id_cannot_be_stored() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    center.app.set_database_reachable(false).await;

    let send = connection.spawn_send("Hello");
    connection.accept_submit("1").await;

    assert!(send.await.unwrap().is_ok());
}
