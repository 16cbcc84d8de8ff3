//! The queue's guarantees, observed through the `send_mail` and `send_registration` jobs.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::SignedDuration;
use shopbell::{db::schema::jobs, jobs::NewJob, providers::mail::Mail, subscriptions::SendMail};

use crate::{numbers::create_registered_client, support::TestApp};

const MINUTE: SignedDuration = SignedDuration::from_mins(1);

fn build_mail_job(subject: impl ToString) -> NewJob {
    NewJob::without_owner(&SendMail(Mail {
        to: "sam@example.com".into(),
        subject: subject.to_string(),
        body: String::new(),
    }))
}

async fn enqueue_jobs(app: &TestApp, new_jobs: impl IntoIterator<Item = NewJob>) {
    let mut transaction = app.state.begin_transaction().await.unwrap();
    for job in new_jobs {
        transaction.enqueue_job(job).await.unwrap();
    }
    transaction.commit().await.unwrap();
}

/// Runs the due jobs and returns the subjects sent so far, oldest first.
async fn collect_subjects(app: &TestApp) -> Vec<String> {
    app.run_due_jobs().await;
    app.fakes
        .mail
        .list_mail(None)
        .into_iter()
        .rev()
        .map(|mail| mail.subject)
        .collect()
}

#[tokio::test]
async fn job_of_a_rolled_back_transaction_never_runs() {
    let app = TestApp::spawn().await;
    let mut transaction = app.state.begin_transaction().await.unwrap();
    transaction
        .enqueue_job(build_mail_job("rolled back"))
        .await
        .unwrap();

    drop(transaction);
    enqueue_jobs(&app, [build_mail_job("committed")]).await;

    assert_eq!(collect_subjects(&app).await, ["committed"]);
}

#[tokio::test]
async fn delayed_job_holds_back_only_its_ordering_key() {
    let app = TestApp::spawn().await;
    let now = app.freeze_clock("2027-03-05T12:00:00Z");
    let new_jobs = [
        build_mail_job("first")
            .with_ordering_key("a")
            .with_run_at(now + MINUTE),
        build_mail_job("second").with_ordering_key("a"),
        build_mail_job("unrelated").with_ordering_key("b"),
    ];

    enqueue_jobs(&app, new_jobs).await;
    assert_eq!(collect_subjects(&app).await, ["unrelated"]);

    app.advance_clock(MINUTE);
    assert_eq!(
        collect_subjects(&app).await,
        ["unrelated", "first", "second"]
    );
}

#[tokio::test]
async fn job_with_a_waiting_duplicate_is_dropped() {
    let app = TestApp::spawn().await;

    enqueue_jobs(
        &app,
        ["first", "second"].map(|subject| build_mail_job(subject).with_deduplication_key("a")),
    )
    .await;

    assert_eq!(collect_subjects(&app).await, ["first"]);
}

#[tokio::test]
async fn two_instances_run_each_job_once() {
    let app = TestApp::spawn().await;
    let second_app = app.spawn_second_instance().await;

    enqueue_jobs(&app, (0..200).map(build_mail_job)).await;
    let (subjects, second_subjects) =
        tokio::join!(collect_subjects(&app), collect_subjects(&second_app));

    assert_eq!(subjects.len() + second_subjects.len(), 200);
}

#[tokio::test]
async fn job_of_a_crashed_instance_runs_when_its_lease_ends() {
    let app = TestApp::spawn().await;
    let now = app.freeze_clock("2027-03-05T12:00:00Z");
    let mut transaction = app.state.begin_transaction().await.unwrap();
    transaction
        .enqueue_job(build_mail_job("abandoned"))
        .await
        .unwrap();
    let lease = (
        jobs::leased_until.eq(now + MINUTE),
        jobs::attempt_count.eq(1),
    );
    diesel::update(jobs::table)
        .set(lease)
        .execute(&mut transaction)
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    app.advance_clock(MINUTE);

    assert_eq!(collect_subjects(&app).await, ["abandoned"]);
}

#[tokio::test]
async fn failed_job_is_retried_after_its_delay() {
    let app = TestApp::spawn().await;
    app.fakes.faults.write().carrier_unavailable = true;
    let client = create_registered_client(&app, "sam").await;
    app.run_due_jobs().await;

    app.fakes.faults.write().carrier_unavailable = false;
    app.advance_clock(MINUTE);
    app.run_due_jobs().await;

    assert_eq!(
        client.get("/account").await.body["business"]["registrationStatus"],
        "approved"
    );
}

#[tokio::test]
async fn job_without_an_attempt_left_makes_its_failure_visible() {
    let app = TestApp::spawn().await;
    app.fakes.faults.write().carrier_unavailable = true;
    let client = create_registered_client(&app, "sam").await;

    for _ in 0..10 {
        app.run_due_jobs().await;
        app.advance_clock(MINUTE * 5);
    }

    assert_eq!(
        client.get("/account").await.body["business"]["registrationStatus"],
        "draft"
    );
}
