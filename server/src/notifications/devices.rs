use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    auth::Owner,
    db::{Connection, ids::UserId, schema::devices},
    error::ApiResult,
    providers::push::{DevicePlatform, PushDevice},
    text::{parse_optional_line, parse_required_line},
};

const MAX_TOKEN_LENGTH: usize = 512;
const MAX_DEVICE_COUNT: i64 = 10;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceRequest {
    /// The APNs or FCM token.
    token: String,
    platform: DevicePlatform,
    /// The PushKit token of an iPhone.
    voip_token: Option<String>,
}

/// Assigns the token to the owner's session, and keeps only the owner's newest devices.
pub async fn store_device(
    connection: &mut Connection,
    owner: Owner,
    request: &DeviceRequest,
    now: Timestamp,
) -> ApiResult<()> {
    let token = parse_required_line("token", &request.token, MAX_TOKEN_LENGTH)?;
    let voip_token =
        parse_optional_line("voipToken", request.voip_token.as_deref(), MAX_TOKEN_LENGTH)?;
    let values = (
        devices::user_id.eq(owner.user_id),
        devices::session_id.eq(owner.session_id),
        devices::platform.eq(request.platform),
        devices::voip_token.eq(&voip_token),
        devices::registered_at.eq(now),
    );
    diesel::insert_into(devices::table)
        .values((devices::token.eq(&token), values))
        .on_conflict(devices::token)
        .do_update()
        .set(values)
        .execute(connection)
        .await?;

    let excess_tokens: Vec<String> = devices::table
        .filter(devices::user_id.eq(owner.user_id))
        .order(devices::registered_at.desc())
        .offset(MAX_DEVICE_COUNT)
        .select(devices::token)
        .load(connection)
        .await?;
    Ok(delete_devices(connection, &excess_tokens).await?)
}

pub async fn load_devices(
    connection: &mut Connection,
    user_id: UserId,
) -> QueryResult<Vec<PushDevice>> {
    let rows = devices::table
        .filter(devices::user_id.eq(user_id))
        .select((devices::platform, devices::token, devices::voip_token))
        .load(connection)
        .await?;
    let build_device = |(platform, token, voip_token)| PushDevice {
        platform,
        token,
        voip_token,
    };
    Ok(rows.into_iter().map(build_device).collect())
}

pub async fn delete_devices(connection: &mut Connection, tokens: &[String]) -> QueryResult<()> {
    diesel::delete(devices::table.filter(devices::token.eq_any(tokens)))
        .execute(connection)
        .await?;
    Ok(())
}
