use jiff::{SignedDuration, Timestamp};
use serde_json::{Value, json};

use super::billing::change_billing;
use crate::{
    numbers::{is_offered, reserve_number},
    support::{TestApp, TestOwner},
};

/// Friday, noon in the business's zone. The trial ends on day 7 and the number is released on day 37.
const TRIAL_START: &str = "2027-03-05T20:00:00Z";
const SECOND: SignedDuration = SignedDuration::from_secs(1);

async fn start_trial() -> (TestApp, TestOwner) {
    let app = TestApp::spawn().await;
    app.freeze_clock(TRIAL_START);
    let owner = app.create_owner().await;
    (app, owner)
}

fn get_day(day_index: i64) -> Timestamp {
    TRIAL_START.parse::<Timestamp>().unwrap() + SignedDuration::from_hours(24 * day_index)
}

async fn run_maintenance_at(app: &TestApp, time: Timestamp) {
    app.fakes.clock.freeze_at(time);
    app.run_maintenance_jobs().await;
}

/// Returns the subscription's state and the number's status.
async fn get_statuses(owner: &TestOwner) -> [Value; 2] {
    let account = owner.get("/account").await.expect_success();
    [
        account["subscription"]["state"].clone(),
        account["phoneNumber"]["status"].clone(),
    ]
}

fn list_mail_subjects(app: &TestApp) -> Vec<String> {
    app.fakes
        .mail
        .list_mail(None)
        .into_iter()
        .map(|mail| mail.subject)
        .collect()
}

#[tokio::test]
async fn trial_end_suspends_the_number_without_a_job() {
    let (app, owner) = start_trial().await;

    app.fakes.clock.freeze_at(get_day(7) - SECOND);
    assert_eq!(get_statuses(&owner).await, ["trial", "active"]);

    app.fakes.clock.freeze_at(get_day(7));
    assert_eq!(get_statuses(&owner).await, ["expired", "suspended"]);
}

#[tokio::test]
async fn each_notice_is_mailed_once_at_its_time() {
    let (app, _owner) = start_trial().await;
    let mut expected_subjects = Vec::new();

    for (day_index, subject) in [
        (4, "Your free trial ends on Friday, March 12"),
        (6, "Your free trial ends on Friday, March 12"),
        (7, "Your line is paused"),
        (30, "You lose your number on Sunday, April 11"),
        (36, "You lose your number on Sunday, April 11"),
        (37, "Your number was released"),
    ] {
        run_maintenance_at(&app, get_day(day_index) - SECOND).await;
        assert_eq!(list_mail_subjects(&app), expected_subjects);

        run_maintenance_at(&app, get_day(day_index)).await;
        expected_subjects.insert(0, subject);
        assert_eq!(list_mail_subjects(&app), expected_subjects);
    }
}

#[tokio::test]
async fn trial_reminder_names_the_local_time_of_the_end() {
    let (app, _owner) = start_trial().await;

    run_maintenance_at(&app, get_day(4)).await;

    let body = &app.fakes.mail.list_mail(None)[0].body;
    assert!(body.contains("by 12:00 PM that day"), "{body}");
}

#[tokio::test]
async fn expiry_is_also_pushed() {
    let (app, owner) = start_trial().await;
    owner
        .post("/devices", json!({ "token": "phone", "platform": "ios" }))
        .await
        .expect_success();

    run_maintenance_at(&app, get_day(7)).await;

    let pushes = app.get_items("/dev/pushes?token=phone").await;
    assert_eq!(
        pushes.iter().map(|push| &push["title"]).collect::<Vec<_>>(),
        ["Your line is paused"]
    );
}

#[tokio::test]
async fn subscriber_gets_no_trial_reminder() {
    let (app, owner) = start_trial().await;
    change_billing(&owner, "subscribe").await;

    run_maintenance_at(&app, get_day(6)).await;

    assert!(list_mail_subjects(&app).is_empty());
}

#[tokio::test]
async fn missed_renewal_keeps_the_number_active_during_grace() {
    let (app, owner) = start_trial().await;
    change_billing(&owner, "subscribe").await;

    run_maintenance_at(&app, get_day(31)).await;

    assert_eq!(get_statuses(&owner).await, ["grace", "active"]);
    assert_eq!(list_mail_subjects(&app), ["Your payment didn’t go through"]);
}

#[tokio::test]
async fn number_is_released_thirty_days_after_expiry() {
    let (app, owner) = start_trial().await;

    run_maintenance_at(&app, get_day(37) - SECOND).await;
    assert_eq!(get_statuses(&owner).await, ["expired", "suspended"]);

    run_maintenance_at(&app, get_day(37)).await;
    assert_eq!(get_statuses(&owner).await, ["expired", "released"]);
}

#[tokio::test]
async fn renewal_before_the_release_restores_the_number() {
    let (app, owner) = start_trial().await;
    run_maintenance_at(&app, get_day(37) - SECOND).await;

    change_billing(&owner, "subscribe").await;
    run_maintenance_at(&app, get_day(38)).await;

    assert_eq!(get_statuses(&owner).await, ["active", "active"]);
}

#[tokio::test]
async fn renewal_after_the_release_allows_a_new_number() {
    let (app, owner) = start_trial().await;
    run_maintenance_at(&app, get_day(37)).await;

    change_billing(&owner, "subscribe").await;
    assert_eq!(get_statuses(&owner).await, ["active", "released"]);

    reserve_number(&owner, "+15125552000")
        .await
        .expect_success();
    owner
        .post("/numbers/activate", json!({}))
        .await
        .expect_success();
    assert_eq!(get_statuses(&owner).await, ["active", "active"]);
}

#[tokio::test]
async fn released_number_is_offered_again_after_45_days() {
    let (app, owner) = start_trial().await;
    run_maintenance_at(&app, get_day(37)).await;

    app.fakes.clock.freeze_at(get_day(82) - SECOND);
    assert!(!is_offered(&owner, &owner.e164).await);

    app.fakes.clock.freeze_at(get_day(82));
    assert!(is_offered(&owner, &owner.e164).await);
}

#[tokio::test]
async fn number_in_quarantine_cannot_be_reserved() {
    let (app, owner) = start_trial().await;

    run_maintenance_at(&app, get_day(37)).await;

    reserve_number(&owner, &owner.e164)
        .await
        .assert_error(409, "number_unavailable");
}
