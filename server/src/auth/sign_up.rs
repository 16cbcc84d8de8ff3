use jiff::SignedDuration;

use super::{EmailAddress, User, client_limit::SignInClient, queries::insert_user};
use crate::{
    db::{Connection, rate_limit::RateLimit},
    error::ApiResult,
    state::AppState,
};

const SIGN_UPS_PER_CLIENT: RateLimit = RateLimit {
    name: "sign-ups",
    max_count: 10,
    window: SignedDuration::from_hours(1),
};

pub async fn sign_up(
    state: &AppState,
    connection: &mut Connection,
    client: SignInClient,
    email: EmailAddress,
    auth_id: String,
) -> ApiResult<User> {
    SIGN_UPS_PER_CLIENT
        .record_hit(connection, &client.address.to_string(), state.now())
        .await?;
    Ok(insert_user(connection, email, auth_id, state.now()).await?)
}
