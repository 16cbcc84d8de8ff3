use serde_json::json;

use crate::{
    calls::fixtures::{CUSTOMER_NUMBER, TestLine},
    support::{ApiClient, TestApp, TestOwner, wait_until},
};

async fn export_rows(client: &ApiClient, kind: &str) -> Vec<Vec<String>> {
    let response = client.get(&format!("/export/{kind}")).await;
    assert_eq!(response.status, 200);
    csv::Reader::from_reader(response.bytes.as_ref())
        .deserialize()
        .map(Result::unwrap)
        .collect()
}

async fn create_owner_with_contact(app: &TestApp) -> TestOwner {
    app.freeze_clock("2027-03-05T12:00:00-08:00");
    let owner = app.create_owner().await;
    let label = owner
        .post("/labels", json!({ "name": "Clients", "color": "#3572F0" }))
        .await
        .expect_success();
    let contact = json!({
        "name": "José",
        "phones": ["415 555 0101", "+44 20 7946 0958"],
        "notes": "Gate \"B\",\nside door",
        "labelIds": [label["id"]],
        "vip": true,
    });
    owner.post("/contacts", contact).await.expect_success();
    owner
}

#[tokio::test]
async fn contact_row_holds_every_field() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contact(&app).await;

    let rows = export_rows(&owner, "contacts").await;

    assert_eq!(
        rows[0].join("|"),
        "2027-03-05 12:00:00|(415) 555-0101, +44 20 7946 0958|José||Gate \"B\",\nside door|Clients|true|false|false|false"
    );
}

#[tokio::test]
async fn formula_in_a_message_stays_text() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contact(&app).await;
    app.post(
        "/dev/messages",
        json!({ "from": "+14155550101", "to": owner.e164, "body": "=1+1" }),
    )
    .await
    .expect_success();

    let rows = export_rows(&owner, "messages").await;

    assert_eq!(
        rows[0].join("|"),
        "2027-03-05 12:00:00|(415) 555-0101|José|in|received|'=1+1|false"
    );
}

#[tokio::test]
async fn call_row_names_its_outcome_and_rule() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contact(&app).await;
    app.post(
        "/dev/calls",
        json!({ "from": "+14155550199", "to": owner.e164, "spamScore": 1 }),
    )
    .await
    .expect_success();
    wait_until("the call has ended", async || {
        owner
            .get_items("/calls")
            .await
            .iter()
            .any(|call| call["outcome"] == "blocked")
    })
    .await;

    let rows = export_rows(&owner, "calls").await;

    assert_eq!(
        rows[0].join("|"),
        "2027-03-05 12:00:00|(415) 555-0199||in|blocked|spam|0 s|"
    );
}

#[tokio::test]
async fn export_larger_than_one_batch_has_every_message() {
    let app = TestApp::spawn().await;
    let account = app
        .post(
            "/dev/accounts",
            json!({ "threadCount": 10, "messageCount": 2500 }),
        )
        .await
        .expect_success();

    let rows = export_rows(
        &app.with_token(account["token"].as_str().unwrap()),
        "messages",
    )
    .await;

    assert_eq!(rows.len(), 2500);
}

#[tokio::test]
async fn expired_account_can_export() {
    let app = TestApp::spawn().await;
    let owner = create_owner_with_contact(&app).await;

    app.freeze_clock("2027-03-20T12:00:00Z");

    assert_eq!(export_rows(&owner, "contacts").await.len(), 1);
}

#[tokio::test]
async fn file_starts_with_a_byte_order_mark_and_a_header() {
    let app = TestApp::spawn().await;

    let response = app.create_owner().await.get("/export/calls").await;

    assert!(
        response
            .bytes
            .starts_with("\u{feff}\"Time\",\"Number\"".as_bytes())
    );
}

#[tokio::test]
async fn voicemail_row_holds_its_rule_and_the_duration_of_the_recording() {
    let line = TestLine::spawn_with_rules(json!({ "dndOn": true })).await;
    let call = line.receive_voicemail(CUSTOMER_NUMBER, "Call me").await;

    let rows = export_rows(&line.owner, "calls").await;

    let duration = format!("{} s", call["voicemail"]["durationSec"]);
    assert_eq!(rows[0][4..7], ["voicemail", "do_not_disturb", &duration]);
}
