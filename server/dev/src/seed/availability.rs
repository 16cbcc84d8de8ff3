//! The demo business's office hours and auto-reply texts.

use shopbell::{
    availability::{AvailabilityUpdate, update_availability},
    db::ids::UserId,
    error::ApiResult,
    routing::{OffHoursAction, OfficeInterval, TimeOfDay},
    state::AppState,
};

/// Day, start hour and end hour.
const DEMO_HOURS: [(u8, i8, i8); 7] = [
    (1, 8, 18),
    (2, 8, 18),
    (3, 8, 18),
    (4, 8, 13),
    (4, 17, 21),
    (5, 8, 18),
    (6, 9, 14),
];

pub async fn seed_availability(state: &AppState, user_id: UserId) -> ApiResult<()> {
    let weekly = DEMO_HOURS.map(|(day, start_hour, end_hour)| OfficeInterval {
        day,
        start: TimeOfDay::from_hour(start_hour),
        end: TimeOfDay::from_hour(end_hour),
    });
    let update = AvailabilityUpdate {
        office_hours_enabled: Some(true),
        weekly: Some(weekly.to_vec()),
        // With this action, a simulated call rings at any hour.
        off_hours_action: Some(OffHoursAction::Ring),
        dnd_reply: Some("I'm on a job right now. I'll get back to you as soon as I can.".into()),
        ..Default::default()
    };
    update_availability(state, user_id, &update).await?;
    Ok(())
}
