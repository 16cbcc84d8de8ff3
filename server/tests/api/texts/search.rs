use serde_json::{Value, json};

use super::{CUSTOMER, OTHER_CUSTOMER, TestLine, collect_field};
use crate::{contacts::create_contact, support::ApiClient};

async fn search_bodies(client: &ApiClient, encoded_query: &str) -> Vec<Value> {
    let results = client
        .get(&format!("/search?query={encoded_query}"))
        .await
        .expect_success();
    collect_field(results["messages"].as_array().unwrap(), "/body")
}

#[tokio::test]
async fn one_query_finds_contacts_and_texts_with_their_contact() {
    let line = TestLine::spawn().await;
    create_contact(&line, "Nina Waters", &[CUSTOMER]).await;
    line.receive_text(CUSTOMER, "No hot water").await;

    let results = line.get("/search?query=water").await.expect_success();

    assert_eq!(results["contacts"][0]["name"], "Nina Waters");
    assert_eq!(results["messages"][0]["contact"]["name"], "Nina Waters");
}

#[tokio::test]
async fn matches_in_both_directions_are_listed_newest_first() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "No hot water").await;
    line.send_text(CUSTOMER, "Is the water heater on?").await;
    line.receive_text(CUSTOMER, "Yes").await;

    assert_eq!(
        search_bodies(&line, "water").await,
        ["Is the water heater on?", "No hot water"]
    );
}

#[tokio::test]
async fn search_ignores_case_accents_and_spacing() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "José’s\nCafé").await;

    assert_eq!(
        search_bodies(&line, "%20JOSE's%20%20cafe").await,
        ["José’s\nCafé"]
    );
}

#[tokio::test]
async fn wildcard_characters_match_literally() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "10% off").await;
    line.receive_text(CUSTOMER, "10 minutes").await;

    assert_eq!(search_bodies(&line, "%25").await, ["10% off"]);
}

#[tokio::test]
async fn blank_query_finds_nothing() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "Hello").await;

    let results = line.get("/search?query=%20%00").await.expect_success();

    assert_eq!(
        results,
        json!({ "contacts": [], "messages": [], "voicemails": [] })
    );
}

#[tokio::test]
async fn texts_of_another_owner_are_not_found() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "No hot water").await;
    let other_owner = line.app.create_owner().await;

    assert!(search_bodies(&other_owner, "water").await.is_empty());
}

#[tokio::test]
async fn texts_of_a_blocked_number_are_not_found() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "No hot water").await;

    line.set_blocked(CUSTOMER, true).await;

    assert!(search_bodies(&line, "water").await.is_empty());
}

#[tokio::test]
async fn two_characters_match_inside_a_word() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "No hot water").await;

    assert_eq!(search_bodies(&line, "at").await, ["No hot water"]);
}

#[tokio::test]
async fn text_larger_than_an_index_entry_is_listed_in_time_order() {
    let line = TestLine::spawn().await;
    let long_body: String = ('一'..).take(1500).chain("water".chars()).collect();
    line.receive_text(CUSTOMER, "No hot water").await;
    line.receive_text(CUSTOMER, &long_body).await;
    line.receive_text(CUSTOMER, "Any water?").await;

    assert_eq!(
        search_bodies(&line, "water").await,
        ["Any water?", &long_body, "No hot water"]
    );
}

#[tokio::test]
async fn digits_of_a_number_find_its_last_text() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "First").await;
    line.receive_text(CUSTOMER, "Last").await;
    line.receive_text(OTHER_CUSTOMER, "Other").await;

    assert_eq!(search_bodies(&line, "555-0101").await, ["Last"]);
}

#[tokio::test]
async fn digits_of_a_blocked_number_find_no_text() {
    let line = TestLine::spawn().await;
    line.receive_text(CUSTOMER, "Hello").await;

    line.set_blocked(CUSTOMER, true).await;

    assert!(search_bodies(&line, "0101").await.is_empty());
}

#[tokio::test]
async fn price_does_not_match_the_digits_of_a_contact() {
    let line = TestLine::spawn().await;
    create_contact(&line, "Nina Waters", &[CUSTOMER]).await;

    let results = line.get("/search?query=$55").await.expect_success();

    assert_eq!(results["contacts"], json!([]));
}
