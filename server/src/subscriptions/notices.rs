//! The words of each milestone's e-mail and push.

use jiff::Timestamp;

use super::{Line, milestones::Milestone, terms::RELEASE_DELAY};

pub struct Notice {
    pub title: String,
    pub body: String,
}

pub fn build_notice(milestone: Milestone, line: &Line, expires_at: Timestamp) -> Notice {
    let format_date = |time: Timestamp| {
        line.timezone
            .to_datetime(time)
            .strftime("%A, %B %-d")
            .to_string()
    };
    let expiry_time = line.timezone.to_datetime(expires_at).strftime("%-I:%M %p");
    let number = line.e164.format_for_display();
    let (expiry_date, release_date) = (
        format_date(expires_at),
        format_date(expires_at + RELEASE_DELAY),
    );
    let (title, body) = match milestone {
        Milestone::TrialEnding => (
            format!("Your free trial ends on {expiry_date}"),
            format!("Subscribe by {expiry_time} that day to keep {number} ringing."),
        ),
        Milestone::RenewalMissed => (
            "Your payment didn’t go through".to_owned(),
            format!(
                "Update your payment by {expiry_time} on {expiry_date} to keep {number} ringing."
            ),
        ),
        Milestone::Expired => (
            "Your line is paused".to_owned(),
            format!(
                "Calls to {number} now go to voicemail. Subscribe before {release_date} to keep your number."
            ),
        ),
        Milestone::ReleaseApproaching => (
            format!("You lose your number on {release_date}"),
            format!("Subscribe before then to keep {number}. After that, it can’t be restored."),
        ),
        Milestone::Released => (
            "Your number was released".to_owned(),
            format!(
                "{number} no longer reaches you. Your history is still here, and you can subscribe to pick a new number."
            ),
        ),
    };
    Notice { title, body }
}
