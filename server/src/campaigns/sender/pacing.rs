//! At most one campaign text a second per owner, across campaigns and instances.

use diesel::{prelude::*, query_dsl::methods::FilterDsl};
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};

use crate::db::{Connection, ids::UserId, schema::campaign_pacing};

pub const SEND_INTERVAL: SignedDuration = SignedDuration::from_secs(1);
/// The lease of an instance that crashes during a submit ends after this long.
const LEASE_DURATION: SignedDuration = SignedDuration::from_secs(15);

pub fn estimate_duration_seconds(text_count: i64) -> i64 {
    text_count * SEND_INTERVAL.as_secs()
}

/// Returns false while another submit holds the lease, and for `SEND_INTERVAL` after it.
pub async fn try_acquire_send_lease(
    connection: &mut Connection,
    user_id: UserId,
    now: Timestamp,
) -> QueryResult<bool> {
    let lease = campaign_pacing::next_send_at.eq(now + LEASE_DURATION);
    let changed_row_count = diesel::insert_into(campaign_pacing::table)
        .values((campaign_pacing::user_id.eq(user_id), lease))
        .on_conflict(campaign_pacing::user_id)
        .do_update()
        .set(lease)
        .filter(campaign_pacing::next_send_at.le(now))
        .execute(connection)
        .await?;
    Ok(changed_row_count > 0)
}

/// The interval starts after the submit, so a slow submit cannot bring two texts closer together.
pub async fn release_send_lease(
    connection: &mut Connection,
    user_id: UserId,
    now: Timestamp,
) -> QueryResult<()> {
    diesel::update(campaign_pacing::table.find(user_id))
        .set(campaign_pacing::next_send_at.eq(now + SEND_INTERVAL))
        .execute(connection)
        .await?;
    Ok(())
}
