//! Fixed-window limits that hold across instances.

use diesel::{
    dsl::case_when,
    prelude::*,
    sql_types::{Integer, Timestamptz},
};
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};

use super::{Connection, schema::rate_limits};
use crate::error::{ApiError, ApiResult, ErrorCode};

pub struct RateLimit {
    pub name: &'static str,
    pub max_count: i32,
    pub window: SignedDuration,
}

impl RateLimit {
    /// Counts one hit for `subject` (a user ID, e-mail address or client address), and fails with
    /// `rate_limited` when that exceeds the limit.
    pub async fn record_hit(
        &self,
        connection: &mut Connection,
        subject: &str,
        now: Timestamp,
    ) -> ApiResult<()> {
        let next_window_end = now + self.window;
        let is_window_open = rate_limits::window_ends_at.gt(now);
        let hit_count: i32 = diesel::insert_into(rate_limits::table)
            .values((
                rate_limits::name.eq(self.name),
                rate_limits::subject.eq(subject),
                rate_limits::window_ends_at.eq(next_window_end),
                rate_limits::hit_count.eq(1),
            ))
            .on_conflict((rate_limits::subject, rate_limits::name))
            .do_update()
            .set((
                rate_limits::hit_count.eq(case_when::<_, _, Integer>(
                    is_window_open,
                    rate_limits::hit_count + 1,
                )
                .otherwise(1)),
                rate_limits::window_ends_at.eq(case_when::<_, _, Timestamptz>(
                    is_window_open,
                    rate_limits::window_ends_at,
                )
                .otherwise(next_window_end)),
            ))
            .returning(rate_limits::hit_count)
            .get_result(connection)
            .await?;
        if hit_count > self.max_count {
            return Err(ApiError::new(
                ErrorCode::RateLimited,
                format!(
                    "{} exceed {} per {:#}",
                    self.name, self.max_count, self.window
                ),
            ));
        }
        Ok(())
    }
}

pub async fn delete_ended_windows(
    connection: &mut Connection,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(rate_limits::table.filter(rate_limits::window_ends_at.le(now)))
        .execute(connection)
        .await
}

pub async fn delete_subject_windows(
    connection: &mut Connection,
    subject: &str,
) -> QueryResult<usize> {
    diesel::delete(rate_limits::table.filter(rate_limits::subject.eq(subject)))
        .execute(connection)
        .await
}
