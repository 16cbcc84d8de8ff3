use serde_json::{Value, json};

use crate::{
    availability::put_availability,
    support::{ApiClient, TestApp, TestOwner},
};

const CUSTOMER_NUMBER: &str = "+14155550101";
const TUESDAY_NOON: &str = "2040-01-10T12:00:00-08:00";
const TUESDAY_NIGHT: &str = "2040-01-10T22:00:00-08:00";

/// The owner is open on Tuesdays from 08:00 to 18:00, and auto-replies at other times.
async fn create_owner_with_hours(app: &TestApp) -> TestOwner {
    let owner = app.create_owner().await;
    let update = json!({
        "officeHoursEnabled": true,
        "weekly": [{ "day": 2, "start": "08:00", "end": "18:00" }],
        "offHoursAction": "auto_reply",
        "offHoursReply": "We are closed.",
    });
    put_availability(&owner, update).await;
    owner
}

async fn evaluate_routing(client: &ApiClient, request: Value) -> Value {
    client
        .post("/routing/evaluate", request)
        .await
        .expect_success()
}

async fn evaluate_call(client: &ApiClient, remote_number: &str, timestamp: &str) -> Value {
    let request =
        json!({ "channel": "call", "remoteNumber": remote_number, "timestamp": timestamp });
    evaluate_routing(client, request).await
}

#[tokio::test]
async fn call_in_office_hours_rings_even_after_the_current_trial_would_end() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_hours(&app).await;

    let evaluation = evaluate_call(&owner, CUSTOMER_NUMBER, TUESDAY_NOON).await;

    assert_eq!(evaluation["action"], "ring");
}

#[tokio::test]
async fn off_hours_call_names_the_deciding_rule_and_the_reply() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_hours(&app).await;

    let evaluation = evaluate_call(&owner, CUSTOMER_NUMBER, TUESDAY_NIGHT).await;

    assert_eq!(evaluation["action"], "voicemail");
    assert_eq!(evaluation["autoReply"], "We are closed.");
    assert_eq!(
        evaluation["steps"][4],
        json!({ "rule": "off_hours", "result": "decides" })
    );
}

#[tokio::test]
async fn typed_number_matches_its_vip_contact() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_hours(&app).await;
    let contact = json!({ "name": "Maria", "phones": [CUSTOMER_NUMBER], "vip": true });
    owner.post("/contacts", contact).await.expect_success();

    let evaluation = evaluate_call(&owner, "(415) 555-0101", TUESDAY_NIGHT).await;

    assert_eq!(evaluation["reason"], "vip");
}

#[tokio::test]
async fn withheld_caller_short_code_and_own_line_get_no_reply() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_hours(&app).await;

    for remote_number in ["anonymous", "", "72345", &owner.e164] {
        let evaluation = evaluate_call(&owner, remote_number, TUESDAY_NIGHT).await;

        assert_eq!(
            evaluation["replySuppression"], "ineligible_number",
            "{remote_number:?}"
        );
    }
}

#[tokio::test]
async fn withheld_caller_is_unknown_for_screening() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    put_availability(&owner, json!({ "screening": "ask_name" })).await;

    let evaluation = evaluate_call(&owner, "anonymous", TUESDAY_NOON).await;

    assert_eq!(evaluation["action"], "screen");
}

#[tokio::test]
async fn missed_call_reply_is_reported_only_for_a_call_that_rings() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_hours(&app).await;
    let update = json!({ "missedCallReplyOn": true, "missedCallReply": "Call you back." });
    put_availability(&owner, update).await;

    let ringing_call = evaluate_call(&owner, CUSTOMER_NUMBER, TUESDAY_NOON).await;
    let diverted_call = evaluate_call(&owner, CUSTOMER_NUMBER, TUESDAY_NIGHT).await;

    assert_eq!(ringing_call["missedCallReply"], "Call you back.");
    assert_eq!(diverted_call["missedCallReply"], Value::Null);
}

#[tokio::test]
async fn text_without_a_timestamp_is_evaluated_at_the_current_time() {
    let app = TestApp::spawn().await;
    app.freeze_clock(TUESDAY_NIGHT);
    let owner = create_owner_with_hours(&app).await;

    let request = json!({ "channel": "text", "remoteNumber": CUSTOMER_NUMBER });

    assert_eq!(
        evaluate_routing(&owner, request).await["action"],
        "store_silently"
    );
}

#[tokio::test]
async fn spam_score_reaches_the_spam_rule() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let request = json!({ "channel": "call", "remoteNumber": CUSTOMER_NUMBER, "spamScore": 0.8 });

    assert_eq!(evaluate_routing(&owner, request).await["reason"], "spam");
}

#[tokio::test]
async fn spam_score_above_one_is_refused() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let request = json!({ "channel": "call", "remoteNumber": CUSTOMER_NUMBER, "spamScore": 80 });

    let response = owner.post("/routing/evaluate", request).await;

    response.assert_error(400, "invalid_request");
}
