//! Random event orders against the whole engine. `calls::machine` has the same test without I/O.

use rand::{SeedableRng, rngs::StdRng, seq::SliceRandom};
use shopbell::providers::voice::{LegEndReason, LegStatus};
use shopbell_dev::{fakes::voice::FakeCallState, phone_client::PhoneClient};

use super::fixtures::{CUSTOMER_NUMBER, TestCall, TestLine};
use crate::support::wait_until;

const SEED_COUNT: u64 = 40;

#[derive(Clone, Copy, Debug)]
enum Step {
    Answer,
    Decline,
    OwnerHangUp,
    CustomerHangUp,
    Timeout,
    PhoneDisconnect,
}

async fn run_step(step: Step, line: &TestLine, call: &TestCall, phone: &mut Option<PhoneClient>) {
    match step {
        Step::Answer if call.fetch_call().await["direction"] == "out" => {
            call.report_customer_status(LegStatus::Connected);
        }
        Step::Answer => {
            let new_phone = phone.insert(PhoneClient::create_offer().await.unwrap());
            let response = call.negotiate_audio("answer", new_phone).await;
            assert!([200, 409].contains(&response.status), "{}", response.body);
        }
        Step::Decline => call.send_command("decline").await,
        Step::OwnerHangUp => call.send_command("hang-up").await,
        Step::CustomerHangUp => call.report_customer_status(LegStatus::Ended(LegEndReason::HungUp)),
        Step::Timeout => line.advance_seconds(90),
        Step::PhoneDisconnect => {
            if let Some(phone) = phone.take() {
                phone.close_connection().unwrap();
            }
        }
    }
}

#[tokio::test]
async fn any_event_order_leaves_one_row_closed_legs_and_no_task() {
    let line = TestLine::spawn().await;
    let engine = &line.app.call_engine;

    for seed in 0..SEED_COUNT {
        let mut steps = [
            Step::Answer,
            Step::Answer,
            Step::Decline,
            Step::OwnerHangUp,
            Step::CustomerHangUp,
            Step::Timeout,
            Step::PhoneDisconnect,
        ];
        steps.shuffle(&mut StdRng::seed_from_u64(seed));
        println!("seed {seed}: {steps:?}");
        let (call, mut phone) = if seed % 2 == 0 {
            (line.receive_call().await, None)
        } else {
            let (call, phone) = line.place_call(CUSTOMER_NUMBER).await;
            (call, Some(phone))
        };

        for step in steps {
            run_step(step, &line, &call, &mut phone).await;
        }

        call.wait_for_customer_state(FakeCallState::Ended).await;
        wait_until("no call task or WebRTC leg is left", async || {
            engine.count_running_calls() == 0 && engine.endpoint.count_open_legs() == 0
        })
        .await;
        assert!(call.fetch_call().await["outcome"].is_string());
        assert_eq!(line.owner.get_items("/calls").await.len() as u64, seed + 1);
    }
}
