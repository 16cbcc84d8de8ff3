use futures_util::future::join_all;
use serde_json::json;

use super::{CUSTOMER, TestLine};
use crate::availability::put_availability;

const DAILY_CAP: i32 = 5000;

#[tokio::test]
async fn concurrent_requests_on_two_instances_cannot_exceed_the_cap() {
    let line = TestLine::spawn().await;
    let instances = [&line, &line.spawn_second_instance().await];
    line.set_daily_text_count(DAILY_CAP - 3).await;
    let numbers: Vec<_> = (10..22)
        .map(|suffix| format!("+141555501{suffix}"))
        .collect();

    let requests = numbers.iter().zip(instances.iter().cycle());
    let responses =
        join_all(requests.map(|(number, instance)| instance.post_text(number, "Hi"))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 429)
            .count(),
        9
    );
    assert_eq!(line.fetch_accepted_texts().await.len(), 3);
}

#[tokio::test]
async fn refused_text_is_not_stored() {
    let line = TestLine::spawn().await;
    line.set_daily_text_count(DAILY_CAP).await;

    line.post_text(CUSTOMER, "Hi")
        .await
        .assert_error(429, "daily_limit_reached");

    assert!(line.get_items("/threads").await.is_empty());
}

#[tokio::test]
async fn cap_resets_at_midnight_in_the_business_zone() {
    let line = TestLine::spawn().await;
    line.set_daily_text_count(DAILY_CAP).await;

    line.set_local_time(0, "23:59:59");
    let early_response = line.post_text(CUSTOMER, "Hi").await;
    line.set_local_time(1, "00:00");
    let late_response = line.post_text(CUSTOMER, "Hi").await;

    assert_eq!([early_response.status, late_response.status], [429, 200]);
}

#[tokio::test]
async fn changing_the_time_zone_does_not_reset_the_cap() {
    let line = TestLine::spawn().await;
    line.set_daily_text_count(DAILY_CAP).await;

    put_availability(&line, json!({ "timezone": "Pacific/Auckland" })).await;

    line.post_text(CUSTOMER, "Hi")
        .await
        .assert_error(429, "daily_limit_reached");
}

#[tokio::test]
async fn auto_reply_counts_toward_the_cap() {
    let line = TestLine::spawn().await;
    put_availability(&line, json!({ "dndOn": true })).await;
    line.set_daily_text_count(DAILY_CAP - 1).await;

    line.receive_text(CUSTOMER, "Hello").await;

    line.post_text(CUSTOMER, "Hi")
        .await
        .assert_error(429, "daily_limit_reached");
}

#[tokio::test]
async fn text_at_the_cap_is_stored_without_an_auto_reply() {
    let line = TestLine::spawn().await;
    put_availability(&line, json!({ "dndOn": true })).await;
    line.set_daily_text_count(DAILY_CAP).await;

    line.receive_text(CUSTOMER, "Hello").await;

    assert_eq!(
        line.fetch_thread(CUSTOMER).await["lastMessage"]["body"],
        "Hello"
    );
}
