//! The points in a subscription's life at which the owner is told something.

use jiff::{SignedDuration, Timestamp};

use super::{SubscriptionTerms, terms::RELEASE_DELAY};

const DAY: SignedDuration = SignedDuration::from_hours(24);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Milestone {
    TrialEnding,
    RenewalMissed,
    Expired,
    ReleaseApproaching,
    Released,
}

/// Returns the milestones in time order, assuming that no further payment arrives.
fn list_milestones(terms: &SubscriptionTerms) -> Vec<(Timestamp, Milestone)> {
    let Some(expires_at) = terms.get_expiry() else {
        return Vec::new();
    };
    let releases_at = expires_at + RELEASE_DELAY;
    let mut milestones = Vec::new();
    if terms.trial_ends_at == Some(expires_at) {
        milestones.push((expires_at - DAY * 3, Milestone::TrialEnding));
        milestones.push((expires_at - DAY, Milestone::TrialEnding));
    } else if let Some(renews_at) = terms.get_renewal() {
        // The webhook of a successful renewal can arrive hours after the due time.
        milestones.push((renews_at + DAY, Milestone::RenewalMissed));
    }
    milestones.extend([
        (expires_at, Milestone::Expired),
        (releases_at - DAY * 7, Milestone::ReleaseApproaching),
        (releases_at - DAY, Milestone::ReleaseApproaching),
        (releases_at, Milestone::Released),
    ]);
    milestones
}

/// After downtime only the latest milestone is still true, so earlier ones are skipped.
pub fn find_latest_milestone(terms: &SubscriptionTerms, now: Timestamp) -> Option<Milestone> {
    list_milestones(terms)
        .into_iter()
        .rfind(|(time, _)| *time <= now)
        .map(|(_, milestone)| milestone)
}

pub fn list_milestone_times(terms: &SubscriptionTerms) -> impl Iterator<Item = Timestamp> {
    list_milestones(terms).into_iter().map(|(time, _)| time)
}
