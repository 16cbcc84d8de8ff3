//! A call waits for no other client.

use diesel::QueryDsl;
use diesel_async::RunQueryDsl;
use futures_util::future::select_all;
use serde_json::json;
use shopbell::db::schema::rate_limits;
use shopbell_dev::event_client::EventClient;

use super::fixtures::TestLine;
use crate::support::wait_until;

/// Far more than the instance has database connections and HTTP workers.
const SIGN_IN_COUNT: i64 = 50;

async fn assert_call_connects(line: &TestLine) {
    let mut socket = line.owner.open_event_socket().await;
    let call = line.receive_call().await;
    socket.wait_for_event("call_changed").await;
    let mut phone = call.answer_as_owner().await;
    call.assert_two_way_audio(&mut phone).await;
}

#[tokio::test]
async fn call_connects_while_sign_in_requests_are_queued() {
    let line = TestLine::spawn().await;
    // Takes the hashing pool until the sender is dropped, as an endless backlog would.
    let (_sender, receiver) = std::sync::mpsc::channel::<()>();
    let backlog = line
        .app
        .state
        .hashing_pool
        .run_task(move || receiver.recv());
    let sign_ins = (0..SIGN_IN_COUNT).map(|index| {
        let request = json!({ "email": format!("{index}@example.com") });
        Box::pin(line.app.post("/auth/code", request))
    });

    let call = async {
        wait_until("the sign-in requests are counted", async || {
            let mut connection = line.app.get_connection().await;
            let window_count = rate_limits::table
                .count()
                .get_result::<i64>(&mut connection);
            window_count.await.unwrap() >= SIGN_IN_COUNT
        })
        .await;
        assert_call_connects(&line).await;
    };

    tokio::select! {
        biased;
        _ = backlog => panic!("the backlog ended before the call connected"),
        _ = select_all(sign_ins) => panic!("a sign-in request did not wait for the backlog"),
        () = call => {}
    }
}

#[tokio::test]
async fn call_connects_while_another_socket_of_its_owner_is_stalled() {
    let line = TestLine::spawn().await;
    let token = line.owner.token.as_ref().unwrap();
    let mut stalled_socket = EventClient::connect(&line.app.base_url, token)
        .await
        .unwrap();

    stalled_socket.stall_connection().await.unwrap();

    assert_call_connects(&line).await;
}
