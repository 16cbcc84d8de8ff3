use serde_json::{Value, json};

use crate::support::{ApiClient, TestApp};

async fn get_availability(client: &ApiClient) -> Value {
    client.get("/availability").await.expect_success()
}

pub async fn put_availability(client: &ApiClient, update: Value) -> Value {
    client.put("/availability", update).await.expect_success()
}

#[tokio::test]
async fn new_account_is_always_open_and_blocks_spam() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let availability = get_availability(&owner).await;

    assert_eq!(availability["officeHoursEnabled"], false);
    assert_eq!(availability["lineStatus"]["state"], "open");
    assert_eq!(availability["spamBlock"], true);
    assert_eq!(availability["screening"], "off");
    assert_eq!(availability["missedCallReplyOn"], false);
    assert_eq!(availability["timezone"], "America/Los_Angeles");
}

#[tokio::test]
async fn concurrent_updates_of_different_fields_all_take_effect() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    tokio::join!(
        put_availability(&owner, json!({ "spamBlock": false })),
        put_availability(&owner, json!({ "screening": "ask_name" })),
        put_availability(&owner, json!({ "dndOn": true })),
    );

    let availability = get_availability(&owner).await;
    assert_eq!(availability["spamBlock"], false);
    assert_eq!(availability["screening"], "ask_name");
    assert_eq!(availability["dndOn"], true);
}

#[tokio::test]
async fn update_does_not_affect_another_owner() {
    let app = TestApp::spawn().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);
    put_availability(&other_owner, json!({})).await;

    put_availability(&owner, json!({ "dndOn": true })).await;

    assert_eq!(get_availability(&other_owner).await["dndOn"], false);
}

#[tokio::test]
async fn update_is_announced_to_the_owners_phones() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let mut socket = owner.open_event_socket().await;

    put_availability(&owner, json!({ "dndOn": true })).await;

    socket.wait_for_event("availability_changed").await;
}

#[tokio::test]
async fn dnd_reads_as_off_after_its_end_time() {
    let app = TestApp::spawn().await;
    app.freeze_clock("2027-03-09T17:00:00-08:00");
    let owner = app.create_owner().await;
    let update = json!({ "dndOn": true, "dndUntil": "2027-03-09T18:00:00-08:00" });
    assert_eq!(put_availability(&owner, update).await["dndOn"], true);

    app.freeze_clock("2027-03-09T18:01:00-08:00");

    let availability = get_availability(&owner).await;
    assert_eq!(availability["dndOn"], false);
    assert_eq!(availability["dndUntil"], Value::Null);
    assert_eq!(availability["lineStatus"]["state"], "open");
}

#[tokio::test]
async fn dnd_without_an_end_time_drops_the_earlier_end_time() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    put_availability(
        &owner,
        json!({ "dndOn": true, "dndUntil": "2999-01-01T00:00:00Z" }),
    )
    .await;

    let availability = put_availability(&owner, json!({ "dndOn": true })).await;

    assert_eq!(availability["dndOn"], true);
    assert_eq!(availability["dndUntil"], Value::Null);
}

#[tokio::test]
async fn dnd_with_a_past_end_time_stays_off() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let update = json!({ "dndOn": true, "dndUntil": "-009000-01-01T00:00:00Z" });

    assert_eq!(put_availability(&owner, update).await["dndOn"], false);
}

#[tokio::test]
async fn intervals_are_normalized_sorted_and_deduplicated() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let weekly = json!([
        { "day": 2, "start": "18:00", "end": "24:00" },
        { "day": 1, "start": "9:00", "end": "12:00" },
        { "day": 1, "start": "09:00", "end": "12:00" },
    ]);

    put_availability(&owner, json!({ "weekly": weekly })).await;

    assert_eq!(
        get_availability(&owner).await["weekly"],
        json!([
            { "day": 1, "start": "09:00", "end": "12:00" },
            { "day": 2, "start": "18:00", "end": "00:00" },
        ])
    );
}

#[tokio::test]
async fn time_zone_is_stored_on_the_business() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let availability = put_availability(&owner, json!({ "timezone": "america/new_york" })).await;

    assert_eq!(availability["timezone"], "America/New_York");
    let account = owner.get("/account").await.expect_success();
    assert_eq!(account["business"]["timezone"], "America/New_York");
}

#[tokio::test]
async fn default_reply_follows_the_display_name_after_a_full_update() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    put_availability(&owner, get_availability(&owner).await).await;

    owner
        .patch("/business", json!({ "displayName": "Bay Pipes" }))
        .await
        .expect_success();

    assert_eq!(
        get_availability(&owner).await["offHoursReply"],
        "We're closed right now and will reply as soon as we open. - Bay Pipes"
    );
}

#[tokio::test]
async fn reply_loses_nul_and_outer_whitespace() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    put_availability(&owner, json!({ "dndReply": " On a job.\0\nBack at 5. \n" })).await;

    assert_eq!(
        get_availability(&owner).await["dndReply"],
        "On a job.\nBack at 5."
    );
}

#[tokio::test]
async fn blank_reply_restores_the_default_text() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let default_reply = get_availability(&owner).await["missedCallReply"].take();
    put_availability(&owner, json!({ "missedCallReply": "Call you back." })).await;

    let availability = put_availability(&owner, json!({ "missedCallReply": " \u{200b}" })).await;

    assert_eq!(availability["missedCallReply"], default_reply);
}

#[tokio::test]
async fn invalid_updates_are_refused() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let seven_intervals: Vec<Value> = (1..=7)
        .map(|hour| json!({ "day": 1, "start": format!("0{hour}:00"), "end": "12:00" }))
        .collect();

    for update in [
        json!({ "weekly": [{ "day": 7, "start": "09:00", "end": "17:00" }] }),
        json!({ "weekly": [{ "day": -1, "start": "09:00", "end": "17:00" }] }),
        json!({ "weekly": [{ "day": 1, "start": "25:00", "end": "17:00" }] }),
        json!({ "weekly": seven_intervals }),
        json!({ "timezone": "Mars/Olympus" }),
        json!({ "offHoursAction": "forward" }),
        json!({ "offHoursReply": "é".repeat(1601) }),
        json!({ "dndUntil": "2999-01-01T00:00:00Z" }),
    ] {
        let response = owner.put("/availability", update).await;

        response.assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn refused_update_changes_no_field() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let update = json!({ "timezone": "America/New_York", "dndReply": "a".repeat(1601) });

    owner.put("/availability", update).await;

    assert_eq!(
        get_availability(&owner).await["timezone"],
        "America/Los_Angeles"
    );
}
