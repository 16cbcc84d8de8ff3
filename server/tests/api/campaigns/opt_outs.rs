use serde_json::{Value, json};

use super::{
    create_draft, fetch_campaign, fetch_texted_indexes, get_path, get_recipient_number,
    preview::fetch_preview, run_for_seconds, spawn_line_with_draft,
    spawn_line_with_started_campaign, start_campaign,
};
use crate::{
    availability::put_availability,
    texts::{TestLine, collect_field},
};

async fn receive_from_first_recipient(line: &TestLine, bodies: &[&str]) {
    for body in bodies {
        line.receive_text(&get_recipient_number(0), body).await;
    }
}

/// Returns the kind of each auto-reply to the first recipient.
async fn fetch_reply_kinds(line: &TestLine) -> Vec<Value> {
    let mut kinds = collect_field(
        &line.fetch_conversation(&get_recipient_number(0)).await,
        "/autoReplyKind",
    );
    kinds.retain(|kind| !kind.is_null());
    kinds
}

/// Sends "Again" to the labels of `campaign`, and returns the new campaign.
async fn send_second_campaign(line: &TestLine, campaign: &Value) -> Value {
    run_for_seconds(line, 1).await;
    let second_campaign = create_draft(line, campaign["labelIds"].clone(), "Again").await;
    start_campaign(line, &second_campaign).await;
    second_campaign
}

async fn fetch_last_accepted_body(line: &TestLine) -> Value {
    line.fetch_accepted_texts().await.pop().unwrap()["body"].take()
}

#[tokio::test]
async fn stop_excludes_the_contact_from_the_next_campaign() {
    let (line, campaign) = spawn_line_with_started_campaign(1).await;

    receive_from_first_recipient(&line, &["STOP"]).await;

    assert_eq!(line.get_items("/contacts").await[0]["optedOut"], true);
    assert_eq!(fetch_preview(&line, &campaign).await["recipientCount"], 0);
}

#[tokio::test]
async fn recipient_who_sends_stop_before_their_turn_is_skipped() {
    let (line, campaign) = spawn_line_with_started_campaign(3).await;

    line.receive_text(&get_recipient_number(1), "STOP").await;
    run_for_seconds(&line, 2).await;

    let campaign = fetch_campaign(&line, &campaign).await;
    assert_eq!(fetch_texted_indexes(&line).await, [0, 2]);
    assert_eq!(campaign["state"], "done");
    assert_eq!(campaign["skippedCount"], 1);
}

#[tokio::test]
async fn recipient_who_is_blocked_before_their_turn_is_skipped() {
    let (line, _campaign) = spawn_line_with_started_campaign(3).await;

    line.set_blocked(&get_recipient_number(2), true).await;
    run_for_seconds(&line, 2).await;

    assert_eq!(fetch_texted_indexes(&line).await, [0, 1]);
}

#[tokio::test]
async fn repeated_stop_during_do_not_disturb_gets_only_one_confirmation() {
    let (line, campaign) = spawn_line_with_started_campaign(1).await;
    put_availability(&line, json!({ "dndOn": true })).await;

    receive_from_first_recipient(&line, &[" Stop. ", " Stop. "]).await;

    assert_eq!(fetch_reply_kinds(&line).await, ["opt_out_confirmation"]);
    assert_eq!(
        fetch_campaign(&line, &campaign).await["counts"]["optedOut"],
        1
    );
}

#[tokio::test]
async fn opt_out_without_a_campaign_stays_unread_and_unanswered() {
    let line = TestLine::spawn().await;

    receive_from_first_recipient(&line, &["Cancel"]).await;

    let thread = line.fetch_thread(&get_recipient_number(0)).await;
    assert_eq!(thread["optedOut"], true);
    assert_eq!(thread["unreadCount"], 1);
    assert_eq!(thread["lastMessage"]["keyword"], "opt_out");
}

#[tokio::test]
async fn blocked_number_opts_out_without_a_confirmation() {
    let (line, _campaign) = spawn_line_with_started_campaign(1).await;
    line.set_blocked(&get_recipient_number(0), true).await;

    receive_from_first_recipient(&line, &["STOP"]).await;

    assert_eq!(
        line.fetch_thread(&get_recipient_number(0)).await["optedOut"],
        true
    );
    assert!(fetch_reply_kinds(&line).await.is_empty());
}

#[tokio::test]
async fn opted_out_number_gets_manual_texts_but_no_auto_reply() {
    let line = TestLine::spawn().await;
    put_availability(&line, json!({ "dndOn": true })).await;

    receive_from_first_recipient(&line, &["STOP", "Are you free?"]).await;
    line.send_text(&get_recipient_number(0), "Yes").await;

    assert_eq!(
        collect_field(&line.fetch_accepted_texts().await, "/body"),
        ["Yes"]
    );
}

#[tokio::test]
async fn help_after_a_campaign_is_answered_with_the_business_number() {
    let (line, _campaign) = spawn_line_with_started_campaign(1).await;

    receive_from_first_recipient(&line, &["help"]).await;

    assert_eq!(
        fetch_last_accepted_body(&line).await,
        "Harbor Plumbing: For help, call or text (415) 555-2000. Msg & data rates may apply. Reply STOP to opt out."
    );
}

#[tokio::test]
async fn help_without_a_campaign_is_an_ordinary_text() {
    let line = TestLine::spawn().await;
    put_availability(&line, json!({ "dndOn": true })).await;

    receive_from_first_recipient(&line, &["Help!"]).await;

    assert_eq!(fetch_reply_kinds(&line).await, ["dnd"]);
}

#[tokio::test]
async fn one_number_gets_at_most_five_keyword_replies_an_hour() {
    let (line, _campaign) = spawn_line_with_started_campaign(1).await;

    receive_from_first_recipient(&line, &["HELP"; 7]).await;

    assert_eq!(fetch_reply_kinds(&line).await, ["help"; 5]);
}

#[tokio::test]
async fn second_campaign_has_no_stop_notice() {
    let (line, campaign) = spawn_line_with_started_campaign(1).await;

    send_second_campaign(&line, &campaign).await;

    assert_eq!(fetch_last_accepted_body(&line).await, "Again");
}

#[tokio::test]
async fn stop_notice_is_repeated_when_the_carrier_rejected_the_first_text() {
    let (line, campaign) = spawn_line_with_draft(1).await;
    line.app.fakes.faults.write().rejected_numbers = vec![get_recipient_number(0)];
    start_campaign(&line, &campaign).await;
    line.app.fakes.faults.write().rejected_numbers.clear();

    send_second_campaign(&line, &campaign).await;

    assert_eq!(
        fetch_last_accepted_body(&line).await,
        "Again\nReply STOP to opt out."
    );
}

#[tokio::test]
async fn start_opts_in_and_the_stop_notice_returns() {
    let (line, campaign) = spawn_line_with_started_campaign(1).await;
    receive_from_first_recipient(&line, &["STOP", "START"]).await;

    send_second_campaign(&line, &campaign).await;

    assert_eq!(
        fetch_last_accepted_body(&line).await,
        "Again\nReply STOP to opt out."
    );
}

#[tokio::test]
async fn opt_out_counts_for_the_latest_campaign_only() {
    let (line, campaign) = spawn_line_with_started_campaign(1).await;
    let second_campaign = send_second_campaign(&line, &campaign).await;

    receive_from_first_recipient(&line, &["STOP"]).await;

    assert_eq!(
        fetch_campaign(&line, &campaign).await["counts"]["optedOut"],
        0
    );
    assert_eq!(
        fetch_campaign(&line, &second_campaign).await["counts"]["optedOut"],
        1
    );
}

#[tokio::test]
async fn replies_list_the_first_answer_or_the_opt_out_of_each_recipient() {
    let (line, campaign) = spawn_line_with_started_campaign(2).await;
    receive_from_first_recipient(&line, &["Yes please", "Tuesday?"]).await;
    run_for_seconds(&line, 1).await;
    line.receive_text(&get_recipient_number(1), "Who is this?")
        .await;
    line.receive_text(&get_recipient_number(1), "STOP").await;

    let replies = line
        .get_items(&format!("{}/replies", get_path(&campaign)))
        .await;

    assert_eq!(collect_field(&replies, "/body"), ["Yes please", "STOP"]);
    assert_eq!(fetch_campaign(&line, &campaign).await["replyCount"], 2);
}

#[tokio::test]
async fn reply_is_published_as_a_campaign_change() {
    let (line, campaign) = spawn_line_with_started_campaign(1).await;
    let mut socket = line.open_event_socket().await;

    receive_from_first_recipient(&line, &["Yes please"]).await;

    assert_eq!(
        socket.wait_for_event("campaign_changed").await["campaignId"],
        campaign["id"]
    );
}
