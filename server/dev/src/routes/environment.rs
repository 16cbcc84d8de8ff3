//! The fake clock, faults and mailbox.

use actix_web::{
    get, put,
    web::{Data, Json, Query, ServiceConfig},
};
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use shopbell::{
    error::ApiResult,
    http::pagination::Page,
    jobs::{Queue, enqueue_maintenance_jobs},
    providers::mail::Mail,
    server::build_job_registry,
    state::AppState,
};

use crate::fakes::{Fakes, faults::Faults};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_clock)
        .service(set_clock)
        .service(get_faults)
        .service(set_faults)
        .service(list_mail);
}

#[derive(Serialize, Deserialize)]
struct ClockSetting {
    now: Option<Timestamp>,
}

#[get("/dev/clock")]
async fn get_clock(state: AppState) -> Json<ClockSetting> {
    Json(ClockSetting {
        now: Some(state.now()),
    })
}

/// Moves the clock, starts the work that became due, and has connected apps refetch.
#[put("/dev/clock")]
async fn set_clock(
    state: AppState,
    fakes: Data<Fakes>,
    setting: Json<ClockSetting>,
) -> ApiResult<Json<ClockSetting>> {
    match setting.now {
        Some(now) => fakes.clock.run_from(now),
        None => fakes.clock.reset(),
    }
    enqueue_maintenance_jobs(&state, &build_job_registry()).await?;
    Queue::ALL
        .into_iter()
        .for_each(|queue| state.jobs.wake_worker(queue));
    state.events.request_refetch();
    Ok(Json(ClockSetting {
        now: Some(state.now()),
    }))
}

#[get("/dev/faults")]
async fn get_faults(fakes: Data<Fakes>) -> Json<Faults> {
    Json(fakes.faults.read().clone())
}

/// Replaces all faults: an omitted one is cleared.
#[put("/dev/faults")]
async fn set_faults(fakes: Data<Fakes>, faults: Json<Faults>) -> Json<Faults> {
    *fakes.faults.write() = faults.clone();
    faults
}

#[derive(Deserialize)]
struct MailQuery {
    to: Option<String>,
}

#[get("/dev/mail")]
async fn list_mail(fakes: Data<Fakes>, query: Query<MailQuery>) -> Json<Page<Mail>> {
    Json(Page::from_all(fakes.mail.list_mail(query.to.as_deref())))
}
