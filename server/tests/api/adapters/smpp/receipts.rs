use rusmpp::{CommandStatus, pdus::DeliverSm};
use shopbell::providers::messaging::{
    DeliveryReceipt,
    ReceiptStatus::{self, Delivered, Failed},
};

use super::message_center::{Connection, MessageCenter, build_delivery, build_two_segment_body};
use crate::support::wait_until;

fn build_receipt(message_id: &str, state: &str) -> DeliverSm {
    build_delivery(
        0x04,
        format!("id:{message_id} stat:{state} err:000").as_bytes(),
    )
}

/// Sends a text whose segments get the message IDs `1A` and `1B`, and returns its reference.
async fn send_two_segments(connection: &mut Connection) -> String {
    let send = connection.spawn_send(&build_two_segment_body());
    connection.accept_submit("1A").await;
    connection.accept_submit("1B").await;
    send.await.unwrap().unwrap()
}

#[track_caller]
fn assert_outcome(center: &MessageCenter, carrier_ref: String, status: ReceiptStatus) {
    assert_eq!(
        center.handler.get_receipts(),
        [DeliveryReceipt {
            carrier_ref,
            status
        }]
    );
}

#[tokio::test]
async fn text_is_not_delivered_while_a_segment_has_no_receipt() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    send_two_segments(&mut connection).await;

    connection
        .send_delivery(build_receipt("1A", "DELIVRD"))
        .await;
    connection
        .send_delivery(build_receipt("1A", "DELIVRD"))
        .await;

    assert_eq!(center.handler.get_receipts(), []);
}

#[tokio::test]
async fn receipts_at_two_instances_deliver_the_text() {
    let center = MessageCenter::spawn().await;
    let mut first_connection = center.bind_client(&[]).await;
    let carrier_ref = send_two_segments(&mut first_connection).await;
    let mut second_connection = center.bind_client(&[]).await;

    first_connection
        .send_delivery(build_receipt("1B", "DELIVRD"))
        .await;
    second_connection
        .send_delivery(build_receipt("1A", "DELIVRD"))
        .await;

    assert_outcome(&center, carrier_ref, Delivered);
}

#[tokio::test]
async fn one_failed_segment_fails_the_text() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    let carrier_ref = send_two_segments(&mut connection).await;

    connection
        .send_delivery(build_receipt("1B", "UNDELIV"))
        .await;
    connection
        .send_delivery(build_receipt("1A", "DELIVRD"))
        .await;

    assert_outcome(&center, carrier_ref, Failed);
}

#[tokio::test]
async fn decimal_receipts_match_hexadecimal_message_ids() {
    let center = MessageCenter::spawn().await;
    let mut connection = center
        .bind_client(&["--smpp-receipt-id-radix=decimal"])
        .await;
    let carrier_ref = send_two_segments(&mut connection).await;

    connection
        .send_delivery(build_receipt("0000000026", "DELIVRD"))
        .await;
    connection
        .send_delivery(build_receipt("0000000027", "DELIVRD"))
        .await;

    assert_outcome(&center, carrier_ref, Delivered);
}

#[tokio::test]
async fn receipts_that_precede_the_submit_responses_are_reported() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    connection
        .send_delivery(build_receipt("1A", "DELIVRD"))
        .await;
    connection
        .send_delivery(build_receipt("1B", "DELIVRD"))
        .await;

    let carrier_ref = send_two_segments(&mut connection).await;

    wait_until("a receipt is reported", async || {
        !center.handler.get_receipts().is_empty()
    })
    .await;
    assert_outcome(&center, carrier_ref, Delivered);
}

#[tokio::test]
async fn reused_message_id_does_not_inherit_a_receipt() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    send_two_segments(&mut connection).await;
    connection
        .send_delivery(build_receipt("1A", "DELIVRD"))
        .await;

    send_two_segments(&mut connection).await;
    connection
        .send_delivery(build_receipt("1B", "DELIVRD"))
        .await;

    assert_eq!(center.handler.get_receipts(), []);
}

#[tokio::test]
async fn uncommitted_receipt_is_reported_on_redelivery() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    let carrier_ref = send_two_segments(&mut connection).await;
    center.handler.set_failing(true);
    let first_status = connection
        .send_delivery(build_receipt("1A", "EXPIRED"))
        .await;
    center.handler.set_failing(false);

    connection
        .send_delivery(build_receipt("1A", "EXPIRED"))
        .await;

    assert_eq!(first_status, CommandStatus::EsmeRxTAppn);
    assert_outcome(&center, carrier_ref, Failed);
}
