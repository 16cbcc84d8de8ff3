use serde::{Deserialize, Serialize};

use super::{
    platform::{RevokeAppleGrant, delete_expired_nonces},
    sign_in_codes::delete_expired_codes,
};
use crate::{
    db::rate_limit::delete_ended_windows,
    jobs::{Job, JobRegistry},
    state::AppState,
};

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_maintenance(DeleteExpiredSignInData);
    registry.register_job::<RevokeAppleGrant>();
}

#[derive(Serialize, Deserialize)]
struct DeleteExpiredSignInData;

impl Job for DeleteExpiredSignInData {
    const KIND: &'static str = "delete_expired_sign_in_data";

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let mut connection = state.get_connection().await?;
        delete_expired_codes(&mut connection, state.now()).await?;
        delete_expired_nonces(&mut connection, state.now()).await?;
        delete_ended_windows(&mut connection, state.now()).await?;
        Ok(())
    }
}
