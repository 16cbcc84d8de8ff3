//! The demo business, and generated accounts for tests and benchmarks.

mod availability;
mod calls;
mod campaigns;
mod contacts;
pub mod history;
pub mod media;
pub mod owners;
mod texts;

use shopbell::auth::find_user_by_email;

use crate::DevServer;

pub const DEMO_EMAIL: &str = "sam@example.com";
const DEMO_NUMBER: &str = "+14155550142";

pub async fn seed_demo_business(dev_server: &DevServer) -> anyhow::Result<()> {
    let state = &dev_server.server.state;
    if find_user_by_email(&mut *state.get_connection().await?, &DEMO_EMAIL.parse()?)
        .await?
        .is_some()
    {
        return Ok(());
    }
    let owner = owners::create_owner(state, DEMO_EMAIL, Some(DEMO_NUMBER.parse()?)).await?;
    contacts::seed_contacts(state, owner.user_id).await?;
    availability::seed_availability(state, owner.user_id).await?;
    campaigns::seed_campaigns(state, owner.user_id).await?;
    texts::seed_texts(state, owner.user_id).await?;
    calls::seed_calls(state, owner.user_id).await?;
    tracing::debug!(user_id = %owner.user_id, "demo business seeded");
    Ok(())
}
