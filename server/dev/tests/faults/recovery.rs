//! Kills the server, cuts its database and stops its carrier while four lines are in use.

use std::{iter::repeat_n, time::Duration};

use futures_util::future::join_all;
use rand::prelude::*;
use reqwest::Method;
use serde_json::json;
use shopbell::db::connect;
use shopbell_dev::{database::set_database_reachable, polling::wait_until};
use tokio::time::{Instant, sleep};
use tokio_util::sync::CancellationToken;

use crate::{
    server_process::ServerProcess,
    stored_records::{StoredRecords, has_unfinished_work},
    traffic::Owner,
};

const AREA_CODES: [&str; 4] = ["206", "213", "503", "510"];
const KILLS_PER_OUTAGE: usize = 3;

#[derive(Clone, Copy)]
enum Fault {
    Kill,
    DatabaseOutage,
    CarrierOutage,
}

impl Fault {
    async fn set_active(self, server: &ServerProcess, is_active: bool) {
        match self {
            Self::Kill if is_active => server.kill_process(),
            Self::Kill => server.start_process().await,
            Self::DatabaseOutage => {
                let address = server.get_database_address();
                set_database_reachable(&address, !is_active).await.unwrap();
            }
            Self::CarrierOutage => {
                let faults = json!({ "carrierUnavailable": is_active });
                server
                    .send_until_acknowledged(Method::PUT, "/dev/faults", "", faults)
                    .await;
            }
        }
    }
}

fn read_setting(variable_name: &str, default_value: u64) -> u64 {
    std::env::var(variable_name).map_or(default_value, |value| value.parse().expect(variable_name))
}

async fn inject_faults(server: &ServerProcess, kill_count: usize, rng: &mut StdRng) {
    let outage_count = kill_count.div_ceil(KILLS_PER_OUTAGE);
    let mut faults: Vec<Fault> = repeat_n(Fault::Kill, kill_count)
        .chain(repeat_n(Fault::DatabaseOutage, outage_count))
        .chain(repeat_n(Fault::CarrierOutage, outage_count))
        .collect();
    faults.shuffle(rng);
    for fault in faults {
        sleep(Duration::from_millis(rng.random_range(200..1500))).await;
        fault.set_active(server, true).await;
        sleep(Duration::from_millis(rng.random_range(0..1000))).await;
        fault.set_active(server, false).await;
    }
    println!("kills: {kill_count}\ndatabase and carrier outages: {outage_count} each");
}

#[tokio::test]
async fn acknowledged_traffic_survives_kills_and_outages() {
    let kill_count = read_setting("FAULT_KILL_COUNT", 5) as usize;
    let mut rng = StdRng::seed_from_u64(read_setting("FAULT_SEED", 1));
    let server = ServerProcess::spawn().await;
    let owners = join_all(AREA_CODES.map(|area_code| Owner::create_on(&server, area_code))).await;
    join_all(owners.iter().map(Owner::configure_line)).await;

    let stop = CancellationToken::new();
    let traffic = join_all(
        owners
            .iter()
            .map(|owner| owner.run_traffic(rng.random(), &stop)),
    );
    let faults = async {
        inject_faults(&server, kill_count, &mut rng).await;
        stop.cancel();
        Instant::now()
    };
    let (acknowledged_traffic, faults_ended_at) = tokio::join!(traffic, faults);
    let mut connection = connect(&server.get_database_address()).await.unwrap();
    wait_until("no text, call or campaign is unfinished", async || {
        !has_unfinished_work(&mut connection).await
    })
    .await;
    println!("recovery: {:.1?}", faults_ended_at.elapsed());

    let records = StoredRecords::load_from(&mut connection).await.unwrap();
    records.print_counts();
    for traffic in &acknowledged_traffic {
        records.assert_stored_once(traffic);
    }
    records.assert_sent_once_or_failed();
    records.assert_sent_in_thread_order();
    for owner in &owners {
        owner.receive_call("+14155550118").await;
        assert_eq!(
            owner.fetch_items("/calls/live").await[0]["state"],
            "ringing"
        );
    }
    server.assert_no_error_output();
}
