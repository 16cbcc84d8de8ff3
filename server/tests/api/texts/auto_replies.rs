use futures_util::future::join_all;
use serde_json::json;

use super::{CUSTOMER, OTHER_CUSTOMER, TestLine, collect_field};
use crate::availability::put_availability;

async fn spawn_closed_line() -> TestLine {
    let line = TestLine::spawn().await;
    let settings = json!({
        "officeHoursEnabled": true,
        "weekly": [],
        "offHoursAction": "auto_reply",
        "offHoursReply": "We are closed.",
    });
    put_availability(&line, settings).await;
    line
}

/// Returns how many texts the carrier has accepted in total.
async fn receive_text_at(line: &TestLine, time: &str) -> usize {
    line.set_local_time(0, time);
    line.receive_text(CUSTOMER, "Hello").await;
    line.fetch_accepted_texts().await.len()
}

#[tokio::test]
async fn off_hours_text_gets_a_flagged_reply() {
    let line = spawn_closed_line().await;

    line.receive_text(CUSTOMER, "Hello").await;

    let reply = &line.fetch_conversation(CUSTOMER).await[1];
    assert_eq!(reply["autoReply"], true);
    assert_eq!(reply["autoReplyKind"], "off_hours");
    assert_eq!(
        collect_field(&line.fetch_accepted_texts().await, "/body"),
        ["We are closed."]
    );
}

#[tokio::test]
async fn auto_replied_thread_carries_the_newest_unread_text() {
    let line = spawn_closed_line().await;

    line.receive_text(CUSTOMER, "Do you fix boilers?").await;

    let thread = line.fetch_thread(CUSTOMER).await;
    assert_eq!(thread["unreadText"], "Do you fix boilers?");
}

#[tokio::test]
async fn read_thread_carries_no_unread_text() {
    let line = spawn_closed_line().await;
    line.receive_text(CUSTOMER, "Do you fix boilers?").await;

    let thread = line.update_thread(CUSTOMER, json!({ "read": true })).await;

    assert!(thread["unreadText"].is_null());
}

#[tokio::test]
async fn concurrent_texts_on_two_instances_cause_one_reply() {
    let line = spawn_closed_line().await;
    let instances = [&line, &line.spawn_second_instance().await];

    join_all(
        instances
            .iter()
            .cycle()
            .take(10)
            .map(|instance| instance.receive_text(CUSTOMER, "Hello")),
    )
    .await;

    assert_eq!(line.fetch_accepted_texts().await.len(), 1);
    assert_eq!(line.fetch_thread(CUSTOMER).await["unreadCount"], 10);
}

#[tokio::test]
async fn second_reply_is_due_after_exactly_twelve_hours() {
    let line = spawn_closed_line().await;

    assert_eq!(receive_text_at(&line, "10:00").await, 1);
    assert_eq!(receive_text_at(&line, "21:59:59").await, 1);
    assert_eq!(receive_text_at(&line, "22:00").await, 2);
}

#[tokio::test]
async fn limit_spans_reply_kinds() {
    let line = spawn_closed_line().await;
    line.receive_text(CUSTOMER, "Hello").await;

    put_availability(&line, json!({ "dndOn": true })).await;

    assert_eq!(receive_text_at(&line, "11:00").await, 1);
}

#[tokio::test]
async fn limit_spans_calls_and_texts() {
    let line = spawn_closed_line().await;

    line.post(
        "/dev/calls",
        json!({ "from": CUSTOMER, "to": line.owner.e164 }),
    )
    .await
    .expect_success();
    line.wait_for_accepted_text().await;

    assert_eq!(receive_text_at(&line, "10:00:01").await, 1);
}

#[tokio::test]
async fn limit_is_per_number() {
    let line = spawn_closed_line().await;

    line.receive_text(CUSTOMER, "Hello").await;
    line.receive_text(OTHER_CUSTOMER, "Hello").await;

    assert_eq!(line.fetch_accepted_texts().await.len(), 2);
}

#[tokio::test]
async fn owner_text_suppresses_the_off_hours_reply_for_thirty_minutes() {
    let line = spawn_closed_line().await;

    line.fetch_message(&line.send_text(CUSTOMER, "Still need me?").await)
        .await;

    assert_eq!(receive_text_at(&line, "10:29:59").await, 1);
    assert_eq!(receive_text_at(&line, "10:30").await, 2);
}

#[tokio::test]
async fn owner_text_does_not_suppress_the_do_not_disturb_reply() {
    let line = TestLine::spawn().await;
    put_availability(&line, json!({ "dndOn": true })).await;

    line.fetch_message(&line.send_text(CUSTOMER, "Still need me?").await)
        .await;

    assert_eq!(receive_text_at(&line, "10:01").await, 2);
}

#[tokio::test]
async fn sender_that_may_not_be_texted_gets_no_reply() {
    let line = spawn_closed_line().await;
    line.set_blocked(CUSTOMER, true).await;

    for sender in [
        "72345",
        "ACME",
        "anonymous",
        "+442079460958",
        "+19005550101",
        CUSTOMER,
        &line.owner.e164,
    ] {
        line.receive_text(sender, "Hello").await;

        assert_eq!(line.fetch_conversation(sender).await.len(), 1, "{sender}");
    }
}

#[tokio::test]
async fn auto_reply_leaves_the_thread_needing_a_reply() {
    let line = spawn_closed_line().await;

    line.receive_text(CUSTOMER, "Hello").await;

    assert_eq!(line.fetch_thread(CUSTOMER).await["needsReply"], true);
}
