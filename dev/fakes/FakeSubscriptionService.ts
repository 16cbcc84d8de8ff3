import moment from 'moment';

import { TRIAL_DAY_COUNT } from '../../src/account/subscription';
import type { Schemas } from '../../src/api/types';
import type { Subscription, SubscriptionService } from '../../src/services/subscription';

const BILLING_DAY_COUNT = 30;
const GRACE_DAY_COUNT = 7;
const RELEASE_DAY_COUNT = 30;

function addDays(time: moment.MomentInput, dayCount: number): string {
  return moment(time).add(dayCount, 'days').toISOString();
}

/** Keeps the subscription in the in-memory `account`, on a clock that a test can advance. */
export class FakeSubscriptionService implements SubscriptionService {
  private readonly now = moment();

  constructor(private readonly account: Schemas['Account']) {}

  async startTrial() {
    const trialEndsAt = addDays(this.now, TRIAL_DAY_COUNT);
    return this.storeState({ state: 'trial', trialEndsAt, expiresAt: trialEndsAt });
  }

  async getState() {
    return this.account.subscription;
  }

  restore() {
    return this.getState();
  }

  /** Acts as an owner who pays for one period on the billing page. */
  async manage() {
    const renewsAt = addDays(this.now, BILLING_DAY_COUNT);
    return this.storeState({
      state: 'active',
      renewsAt,
      expiresAt: addDays(renewsAt, GRACE_DAY_COUNT),
    });
  }

  /** Moves the clock on by `dayCount` days in which no payment arrives. */
  advanceClock(dayCount: number) {
    this.now.add(dayCount, 'days');
    const { subscription } = this.account;
    const expiresAt = subscription.expiresAt ?? subscription.trialEndsAt;
    if (expiresAt && this.now.isSameOrAfter(expiresAt)) {
      this.storeState({
        ...subscription,
        state: 'expired',
        releasesAt: addDays(expiresAt, RELEASE_DAY_COUNT),
      });
    } else if (subscription.renewsAt && this.now.isSameOrAfter(subscription.renewsAt)) {
      this.storeState({ ...subscription, state: 'grace' });
    }
  }

  private storeState(subscription: Subscription): Subscription {
    this.account.subscription = subscription;
    if (this.account.phoneNumber) {
      this.account.phoneNumber.status = subscription.state === 'expired' ? 'suspended' : 'active';
    }
    return subscription;
  }
}
