//! The fair-use cap on an owner's outbound texts.

use diesel::sql_types::{Integer, Timestamptz, Uuid};
use diesel_async::RunQueryDsl;
use jiff::{Timestamp, tz::TimeZone};

use crate::{
    db::prepare_query,
    error::{ApiError, ApiResult, ErrorCode},
    subscriptions::Line,
    transaction::Transaction,
};

const MAX_DAILY_TEXT_COUNT: i32 = 5000;

/// Counts one outbound text. Returns false, and counts nothing, when the cap is reached.
pub async fn try_count_text(
    transaction: &Transaction,
    line: &Line,
    now: Timestamp,
) -> ApiResult<bool> {
    let changed_row_count = prepare_query(
        "INSERT INTO daily_text_counts AS counter (user_id, text_count, resets_at)
         VALUES ($user_id, 1, $next_midnight)
         ON CONFLICT (user_id) DO UPDATE SET
             text_count = CASE WHEN counter.resets_at > $now THEN counter.text_count + 1 ELSE 1 END,
             resets_at = CASE WHEN counter.resets_at > $now THEN counter.resets_at ELSE $next_midnight END
         WHERE counter.resets_at <= $now OR counter.text_count < $max_count",
    )
    .bind::<Uuid>("user_id", line.user_id)
    .bind::<Timestamptz>("next_midnight", get_next_midnight(&line.timezone, now)?)
    .bind::<Timestamptz>("now", now)
    .bind::<Integer>("max_count", MAX_DAILY_TEXT_COUNT)
    .execute(&mut &**transaction)
    .await?;
    Ok(changed_row_count > 0)
}

/// Counts one outbound text, or fails with `daily_limit_reached`.
pub async fn count_text(transaction: &Transaction, line: &Line, now: Timestamp) -> ApiResult<()> {
    if try_count_text(transaction, line, now).await? {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::DailyLimitReached,
        "Daily sending limit reached, try tomorrow.",
    ))
}

pub fn get_next_midnight(timezone: &TimeZone, now: Timestamp) -> anyhow::Result<Timestamp> {
    let tomorrow = timezone.to_datetime(now).date().tomorrow()?;
    Ok(timezone.to_timestamp(tomorrow.into())?)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn day_of_a_daylight_saving_change_ends_at_local_midnight() {
        let timezone = TimeZone::get("America/Los_Angeles").unwrap();
        let now = "2027-03-14T00:30:00-08:00".parse().unwrap();

        let midnight = get_next_midnight(&timezone, now).unwrap();

        assert_eq!(midnight, "2027-03-15T00:00:00-07:00".parse().unwrap());
    }
}
