//! Applies a partial update to the settings.

use jiff::Timestamp;

use super::{
    models::{Availability, AvailabilityUpdate},
    settings::{Settings, WeeklyIntervals, build_default_replies, lock_settings, store_settings},
};
use crate::{
    businesses::{parse_timezone, set_timezone},
    db::ids::UserId,
    error::{ApiError, ApiResult},
    events::Event,
    providers::messaging::MAX_BODY_LENGTH,
    routing::OfficeInterval,
    state::AppState,
    subscriptions::get_line,
    text::{check_length, normalize_identifier, remove_nul},
};

const MAX_DAY: u8 = 6;
const MAX_INTERVALS_PER_DAY: usize = 6;

/// Concurrent updates of different fields all take effect, because each holds the row's lock.
pub async fn update_availability(
    state: &AppState,
    user_id: UserId,
    update: &AvailabilityUpdate,
) -> ApiResult<Availability> {
    let now = state.now();
    let mut transaction = state.begin_transaction().await?;
    let mut settings = lock_settings(&mut transaction, user_id).await?;
    if let Some(timezone) = &update.timezone {
        set_timezone(&mut transaction, user_id, &parse_timezone(timezone)?).await?;
        transaction.publish_event(user_id, Event::AccountChanged);
    }
    let line = get_line(&mut transaction, user_id, now).await?;

    apply_options(&mut settings, update);
    apply_do_not_disturb(&mut settings, update, now)?;
    apply_replies(&mut settings, update, &line.display_name)?;
    if let Some(intervals) = &update.weekly {
        settings.weekly = parse_weekly(intervals)?;
    }

    store_settings(&mut transaction, user_id, &settings).await?;
    transaction.publish_event(user_id, Event::AvailabilityChanged);
    transaction.commit().await?;
    Ok(settings.into_availability(&line, now))
}

fn apply_options(settings: &mut Settings, update: &AvailabilityUpdate) {
    assign_if_given(
        &mut settings.office_hours_enabled,
        update.office_hours_enabled,
    );
    assign_if_given(&mut settings.off_hours_action, update.off_hours_action);
    assign_if_given(
        &mut settings.missed_call_reply_on,
        update.missed_call_reply_on,
    );
    assign_if_given(&mut settings.screening, update.screening);
    assign_if_given(&mut settings.spam_block, update.spam_block);
}

fn assign_if_given<T>(field: &mut T, value: Option<T>) {
    if let Some(value) = value {
        *field = value;
    }
}

fn apply_do_not_disturb(
    settings: &mut Settings,
    update: &AvailabilityUpdate,
    now: Timestamp,
) -> ApiResult<()> {
    match (update.dnd_on, update.dnd_until) {
        (None, None) => {}
        (None, Some(_)) => return Err(ApiError::invalid_request("dndUntil requires dndOn")),
        (Some(is_on), ends_at) => {
            settings.dnd_on = is_on && ends_at.is_none_or(|ends_at| now < ends_at);
            settings.dnd_until = ends_at.filter(|_| settings.dnd_on);
        }
    }
    Ok(())
}

fn apply_replies(
    settings: &mut Settings,
    update: &AvailabilityUpdate,
    display_name: &str,
) -> ApiResult<()> {
    let defaults = build_default_replies(display_name);
    if let Some(text) = &update.off_hours_reply {
        settings.off_hours_reply = parse_reply("offHoursReply", text, &defaults.off_hours)?;
    }
    if let Some(text) = &update.dnd_reply {
        settings.dnd_reply = parse_reply("dndReply", text, &defaults.do_not_disturb)?;
    }
    if let Some(text) = &update.missed_call_reply {
        settings.missed_call_reply = parse_reply("missedCallReply", text, &defaults.missed_call)?;
    }
    Ok(())
}

/// Returns `None` for a blank or default text, which then keeps following the display name.
fn parse_reply(field_name: &str, input: &str, default_text: &str) -> ApiResult<Option<String>> {
    let text = remove_nul(input).trim().to_owned();
    check_length(field_name, &text, MAX_BODY_LENGTH)?;
    let is_default = text == default_text || normalize_identifier(&text).is_empty();
    Ok((!is_default).then_some(text))
}

fn parse_weekly(intervals: &[OfficeInterval]) -> ApiResult<WeeklyIntervals> {
    let mut intervals = intervals.to_vec();
    intervals.sort();
    intervals.dedup();
    for day_intervals in intervals.chunk_by(|left, right| left.day == right.day) {
        let (day, interval_count) = (day_intervals[0].day, day_intervals.len());
        if day > MAX_DAY {
            return Err(ApiError::invalid_request(format!(
                "weekly has day {day}; the maximum is {MAX_DAY}"
            )));
        }
        if interval_count > MAX_INTERVALS_PER_DAY {
            return Err(ApiError::invalid_request(format!(
                "weekly has {interval_count} intervals on day {day}; \
                 the maximum is {MAX_INTERVALS_PER_DAY}"
            )));
        }
    }
    Ok(WeeklyIntervals(intervals))
}
