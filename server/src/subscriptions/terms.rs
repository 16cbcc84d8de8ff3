//! The stored dates from which a subscription's state follows at any time.

use diesel::prelude::*;
use jiff::{SignedDuration, Timestamp};

use super::{Subscription, SubscriptionState};
use crate::db::schema::subscriptions;

pub const TRIAL_DURATION: SignedDuration = SignedDuration::from_hours(7 * 24);
const GRACE_DURATION: SignedDuration = SignedDuration::from_hours(7 * 24);
pub const RELEASE_DELAY: SignedDuration = SignedDuration::from_hours(30 * 24);

#[derive(Clone, Copy, Debug, Default, Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = subscriptions, treat_none_as_null = true)]
pub struct SubscriptionTerms {
    pub trial_ends_at: Option<Timestamp>,
    pub paid_until: Option<Timestamp>,
    /// False after a cancellation, which ends without a grace period.
    pub will_renew: bool,
}

impl SubscriptionTerms {
    pub fn get_state(&self, now: Timestamp) -> SubscriptionState {
        let is_ahead =
            |deadline: Option<Timestamp>| deadline.is_some_and(|deadline| now < deadline);
        if is_ahead(self.paid_until) {
            SubscriptionState::Active
        } else if is_ahead(self.trial_ends_at) {
            SubscriptionState::Trial
        } else if is_ahead(self.get_expiry()) {
            SubscriptionState::Grace
        } else if self.get_expiry().is_some() {
            SubscriptionState::Expired
        } else {
            SubscriptionState::None
        }
    }

    /// Returns when service ends if no further payment arrives.
    pub fn get_expiry(&self) -> Option<Timestamp> {
        let grace_ends_at = self
            .get_renewal()
            .map(|renews_at| renews_at + GRACE_DURATION);
        self.trial_ends_at.max(self.paid_until).max(grace_ends_at)
    }

    pub fn get_renewal(&self) -> Option<Timestamp> {
        self.paid_until.filter(|_| self.will_renew)
    }

    /// A cancellation or refund never backdates the expiry, so the owner gets every release warning.
    pub fn with_payment(self, paid_until: Timestamp, will_renew: bool, now: Timestamp) -> Self {
        let terms = Self {
            paid_until: Some(paid_until),
            will_renew,
            ..self
        };
        let earliest_expiry = self.get_expiry().map(|expires_at| expires_at.min(now));
        if terms.get_expiry() < earliest_expiry {
            return Self {
                paid_until: earliest_expiry,
                will_renew: false,
                ..self
            };
        }
        terms
    }

    pub fn to_subscription(self, now: Timestamp) -> Subscription {
        let (state, expires_at) = (self.get_state(now), self.get_expiry());
        let expired_at = expires_at.filter(|_| state == SubscriptionState::Expired);
        Subscription {
            state,
            trial_ends_at: self.trial_ends_at,
            renews_at: self.get_renewal(),
            expires_at,
            releases_at: expired_at.map(|expired_at| expired_at + RELEASE_DELAY),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const DEADLINE: Timestamp = Timestamp::constant(1_800_000_000, 0);
    const MICROSECOND: SignedDuration = SignedDuration::from_micros(1);
    const TRIAL: SubscriptionTerms = SubscriptionTerms {
        trial_ends_at: Some(DEADLINE),
        paid_until: None,
        will_renew: false,
    };
    const PAID: SubscriptionTerms = SubscriptionTerms {
        trial_ends_at: None,
        paid_until: Some(DEADLINE),
        will_renew: true,
    };

    fn get_states_around(terms: SubscriptionTerms, boundary: Timestamp) -> [SubscriptionState; 2] {
        [
            terms.get_state(boundary - MICROSECOND),
            terms.get_state(boundary),
        ]
    }

    #[test]
    fn account_without_dates_has_no_subscription() {
        assert_eq!(
            SubscriptionTerms::default().get_state(DEADLINE),
            SubscriptionState::None
        );
    }

    #[test]
    fn unpaid_trial_expires_without_grace() {
        assert_eq!(
            get_states_around(TRIAL, DEADLINE),
            [SubscriptionState::Trial, SubscriptionState::Expired]
        );
    }

    #[test]
    fn payment_during_the_trial_makes_it_active() {
        let terms = SubscriptionTerms {
            trial_ends_at: Some(DEADLINE),
            ..PAID
        };

        assert_eq!(
            terms.get_state(DEADLINE - MICROSECOND),
            SubscriptionState::Active
        );
    }

    #[test]
    fn missed_renewal_starts_grace() {
        assert_eq!(
            get_states_around(PAID, DEADLINE),
            [SubscriptionState::Active, SubscriptionState::Grace]
        );
    }

    #[test]
    fn grace_expires_after_seven_days() {
        let boundary = DEADLINE + SignedDuration::from_hours(7 * 24);

        assert_eq!(
            get_states_around(PAID, boundary),
            [SubscriptionState::Grace, SubscriptionState::Expired]
        );
    }

    #[test]
    fn cancelled_subscription_expires_without_grace() {
        let terms = SubscriptionTerms {
            will_renew: false,
            ..PAID
        };

        assert_eq!(
            get_states_around(terms, DEADLINE),
            [SubscriptionState::Active, SubscriptionState::Expired]
        );
    }

    #[test]
    fn cancellation_after_expiry_keeps_the_expiry() {
        let now = DEADLINE + SignedDuration::from_hours(35 * 24);

        assert_eq!(
            PAID.with_payment(DEADLINE, false, now).get_expiry(),
            PAID.get_expiry()
        );
    }

    #[test]
    fn cancellation_during_grace_expires_at_that_moment() {
        let now = DEADLINE + SignedDuration::from_hours(48);

        assert_eq!(
            PAID.with_payment(DEADLINE, false, now).get_expiry(),
            Some(now)
        );
    }
}
