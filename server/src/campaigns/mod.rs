//! Promotions to the contacts that have chosen labels.

mod cancellation;
mod editing;
mod eligibility;
mod models;
mod personalization;
mod preview;
mod pushes;
mod queries;
mod quiet_hours;
mod recipients;
mod results;
mod routes;
mod sender;
mod starting;

pub use self::{
    editing::save_campaign,
    models::{CampaignRequest, CampaignState, SendRequest},
    personalization::personalize_body,
    recipients::load_audience,
    routes::configure_routes,
    starting::send_campaign,
};
use crate::jobs::JobRegistry;

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<starting::StartScheduledCampaign>();
    registry.register_job::<sender::AdvanceCampaign>();
}
