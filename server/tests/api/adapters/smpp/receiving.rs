use jiff::SignedDuration;
use rusmpp::{CommandId, CommandStatus, pdus::DeliverSm};

use super::message_center::{Connection, MessageCenter, build_delivery};
use crate::support::wait_until;

fn build_segment(number: u8, count: u8, content: &[u8]) -> DeliverSm {
    build_delivery(0x40, &[&[5, 0, 3, 42, count, number], content].concat())
}

/// Passes the reassembly timeout and starts a client, which looks for overdue texts at once.
async fn restart_after_reassembly_timeout(center: &MessageCenter) -> Connection {
    center.app.advance_clock(SignedDuration::from_mins(6));
    let connection = center.bind_client(&[]).await;
    wait_until("no segment is pending", async || {
        count_pending_segments(center).await == 0
    })
    .await;
    connection
}

async fn count_pending_segments(center: &MessageCenter) -> i64 {
    use diesel::{ExpressionMethods, QueryDsl};
    use diesel_async::RunQueryDsl;
    use shopbell::db::schema::smpp_inbound_segments::{is_reported, table};

    let query = table.filter(is_reported.eq(false)).count();
    query
        .get_result(&mut center.app.get_connection().await)
        .await
        .unwrap()
}

#[tokio::test]
async fn text_is_committed_before_its_acknowledgement() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    let status = connection.send_delivery(build_delivery(0, b"Hello")).await;

    assert_eq!(status, CommandStatus::EsmeRok);
    assert_eq!(center.handler.get_bodies(), ["Hello"]);
}

#[tokio::test]
async fn each_form_of_the_recipient_names_the_same_line() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    for address in ["+14155550100", "14155550100", "4155550100"] {
        let mut delivery = build_delivery(0, b"Hello");
        delivery.destination_addr = address.parse().unwrap();
        connection.send_delivery(delivery).await;

        let message = center.handler.messages.lock().pop().unwrap();
        assert_eq!(message.to.as_str(), "+14155550100");
    }
}

#[tokio::test]
async fn failed_commit_requests_a_redelivery() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    center.handler.set_failing(true);

    let status = connection.send_delivery(build_delivery(0, b"Hello")).await;

    assert_eq!(status, CommandStatus::EsmeRxTAppn);
}

#[tokio::test]
async fn segment_is_not_acknowledged_while_the_database_is_down() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    center.app.set_database_reachable(false).await;

    let status = connection.send_delivery(build_segment(1, 2, b"A")).await;

    assert_eq!(status, CommandStatus::EsmeRxTAppn);
}

#[tokio::test]
async fn undecodable_delivery_does_not_block_the_next() {
    const TRUNCATED_PDU: &[u8] = b"\0\0\0\x18\0\0\0\x05\0\0\0\0\0\0\0\x07\0\x05\0Caf\xE9\0";
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    connection.send_bytes(TRUNCATED_PDU).await;
    let response = connection.expect_command(CommandId::DeliverSmResp).await;
    connection.send_delivery(build_delivery(0, b"Hello")).await;

    assert_eq!(
        (response.sequence_number, response.status),
        (7, CommandStatus::EsmeRxPAppn)
    );
    assert_eq!(center.handler.get_bodies(), ["Hello"]);
}

#[tokio::test]
async fn text_from_a_non_ascii_sender_is_stored() {
    const HEADER: &[u8] = b"\0\0\0\x32\0\0\0\x05\0\0\0\0\0\0\0\x07";
    const BODY: &[u8] = b"\0\x05\0Caf\xE9\0\x01\x0114155550142\0\0\0\0\0\0\0\0\0\0\x02Hi";
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    connection.send_bytes(&[HEADER, BODY].concat()).await;
    connection.expect_command(CommandId::DeliverSmResp).await;

    assert_eq!(center.handler.get_bodies(), ["Hi"]);
}

#[tokio::test]
async fn reordered_and_repeated_segments_give_one_text() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    for (number, content) in [(3, b"C"), (1, b"A"), (1, b"A"), (2, b"B")] {
        connection
            .send_delivery(build_segment(number, 3, content))
            .await;
    }

    assert_eq!(center.handler.get_bodies(), ["ABC"]);
}

#[tokio::test]
async fn segments_at_two_instances_are_joined() {
    let center = MessageCenter::spawn().await;

    center
        .bind_client(&[])
        .await
        .send_delivery(build_segment(1, 2, b"A"))
        .await;
    center
        .bind_client(&[])
        .await
        .send_delivery(build_segment(2, 2, b"B"))
        .await;

    assert_eq!(center.handler.get_bodies(), ["AB"]);
}

#[tokio::test]
async fn surrogate_pair_across_two_segments_is_one_emoji() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    for (number, content) in [(1, b"\xD8\x3D"), (2, b"\xDE\x00")] {
        let mut segment = build_segment(number, 2, content);
        segment.data_coding = 8.into();
        connection.send_delivery(segment).await;
    }

    assert_eq!(center.handler.get_bodies(), ["😀"]);
}

#[tokio::test]
async fn uncommitted_long_text_is_reported_when_its_last_segment_is_redelivered() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    connection.send_delivery(build_segment(1, 2, b"A")).await;
    center.handler.set_failing(true);
    connection.send_delivery(build_segment(2, 2, b"B")).await;
    center.handler.set_failing(false);

    connection.send_delivery(build_segment(2, 2, b"B")).await;

    assert_eq!(center.handler.get_bodies(), ["AB"]);
}

#[tokio::test]
async fn long_text_sent_twice_is_reported_twice() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    for number in [1, 2, 1, 2] {
        connection
            .send_delivery(build_segment(number, 2, b"A"))
            .await;
    }

    let messages = center.handler.messages.lock();
    assert_ne!(messages[0].carrier_ref, messages[1].carrier_ref);
}

#[tokio::test]
async fn reused_reference_starts_a_new_text() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    for (number, content) in [(1, b"A"), (1, b"X"), (2, b"Y")] {
        connection
            .send_delivery(build_segment(number, 2, content))
            .await;
    }

    assert_eq!(center.handler.get_bodies(), ["A…", "XY"]);
}

#[tokio::test]
async fn overdue_text_is_reported_with_its_gaps_marked() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    connection.send_delivery(build_segment(1, 4, b"A")).await;
    connection.send_delivery(build_segment(3, 4, b"C")).await;

    restart_after_reassembly_timeout(&center).await;

    assert_eq!(center.handler.get_bodies(), ["A…C…"]);
}

#[tokio::test]
async fn segment_redelivered_after_its_text_is_discarded() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    for (number, content) in [(1, b"A"), (2, b"B"), (2, b"B")] {
        connection
            .send_delivery(build_segment(number, 2, content))
            .await;
    }

    restart_after_reassembly_timeout(&center).await;

    assert_eq!(center.handler.get_bodies(), ["AB"]);
}
