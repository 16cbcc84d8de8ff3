//! The rules themselves are tested in `routing`. These tests show that calls obey them.

use serde_json::{Value, json};
use shopbell_dev::fakes::voice::FakeCallState;

use super::fixtures::{CUSTOMER_NUMBER, TestLine};

fn build_closed_hours() -> Value {
    json!({
        "officeHoursEnabled": true,
        "weekly": [],
        "offHoursAction": "auto_reply",
        "offHoursReply": "We are closed.",
    })
}

fn build_missed_call_reply() -> Value {
    json!({ "missedCallReplyOn": true, "missedCallReply": "Sorry we missed you." })
}

#[tokio::test]
async fn blocked_contact_is_rejected_without_a_ring() {
    let line = TestLine::spawn().await;
    line.save_customer(json!({ "blocked": true })).await;

    let call = line.receive_call().await;

    call.wait_for_customer_state(FakeCallState::Rejected).await;
    assert_eq!(call.fetch_call().await["outcome"], "blocked");
    assert!(line.list_pushes().await.is_empty());
}

#[tokio::test]
async fn likely_spam_is_listed_as_blocked() {
    let line = TestLine::spawn().await;

    let request = json!({ "from": CUSTOMER_NUMBER, "spamScore": 0.8 });
    let call = line.receive_call_from(request).await.fetch_call().await;

    assert_eq!(call["outcome"], "blocked");
    assert_eq!(call["routingReason"], "spam");
    assert_eq!(call["spamScore"], 0.8);
}

#[tokio::test]
async fn number_marked_not_spam_rings() {
    let line = TestLine::spawn().await;
    let flags = json!({ "remoteNumber": CUSTOMER_NUMBER, "notSpam": true });
    line.owner
        .patch("/number-flags", flags)
        .await
        .expect_success();

    let request = json!({ "from": CUSTOMER_NUMBER, "spamScore": 1 });
    let call = line.receive_call_from(request).await;

    assert_eq!(call.fetch_call().await["state"], "ringing");
}

#[tokio::test]
async fn two_calls_during_dnd_go_to_voicemail_with_one_reply() {
    let line = TestLine::spawn_with_rules(json!({ "dndOn": true, "dndReply": "On a job." })).await;

    line.receive_call().await.hang_up_as_customer().await;
    let call = line.receive_call().await.fetch_call().await;

    assert_eq!(call["state"], "voicemail");
    assert_eq!(call["routingReason"], "do_not_disturb");
    assert_eq!(line.list_sent_texts().await, ["On a job."]);
}

#[tokio::test]
async fn withheld_callers_during_dnd_leave_voicemail_and_get_no_reply() {
    let line = TestLine::spawn_with_rules(json!({ "dndOn": true })).await;

    for caller_id in ["anonymous", ""] {
        let call = line.receive_voicemail(caller_id, "Call me").await;

        assert_eq!(call["remoteNumber"], "anonymous");
        assert_eq!(call["contact"], Value::Null);
        assert_eq!(call["outcome"], "voicemail");
    }
    assert!(line.list_sent_texts().await.is_empty());
}

#[tokio::test]
async fn call_outside_office_hours_gets_voicemail_and_the_reply() {
    let line = TestLine::spawn_with_rules(build_closed_hours()).await;

    let call = line.receive_call().await;

    assert_eq!(call.fetch_call().await["state"], "voicemail");
    assert_eq!(line.list_sent_texts().await, ["We are closed."]);
}

#[tokio::test]
async fn vip_rings_outside_office_hours() {
    let line = TestLine::spawn_with_rules(build_closed_hours()).await;
    line.save_customer(json!({ "vip": true })).await;

    let call = line.receive_call().await;

    assert_eq!(call.fetch_call().await["state"], "ringing");
}

#[tokio::test]
async fn expired_line_takes_a_voicemail() {
    let line = TestLine::spawn().await;
    line.advance_seconds(8 * 24 * 3600);

    let call = line.receive_voicemail(CUSTOMER_NUMBER, "Call me").await;

    assert_eq!(call["routingReason"], "suspended");
    assert_eq!(call["outcome"], "voicemail");
}

#[tokio::test]
async fn call_that_rang_unanswered_gets_the_missed_call_reply() {
    let line = TestLine::spawn_with_rules(build_missed_call_reply()).await;

    line.receive_call().await.hang_up_as_customer().await;

    assert_eq!(line.list_sent_texts().await, ["Sorry we missed you."]);
}

#[tokio::test]
async fn declined_call_gets_no_missed_call_reply() {
    let line = TestLine::spawn_with_rules(build_missed_call_reply()).await;

    line.receive_voicemail(CUSTOMER_NUMBER, "Call me").await;

    assert!(line.list_sent_texts().await.is_empty());
}
