import moment, { type MomentInput } from 'moment';

import { formatCount } from '../lib/formatCount';
import { formatDate } from '../lib/time';
import type { Subscription } from '../services/subscription';

export const TRIAL_DAY_COUNT = 7;

/** Counts calendar days from `now` to `deadline`: 0 on the day itself, and after it. */
export function countDaysUntil(deadline: MomentInput, now: number): number {
  return Math.max(0, moment(deadline).startOf('day').diff(moment(now).startOf('day'), 'days'));
}

/** "Free trial ends in 7 days", "Free trial ends today". */
export function describeTrialEnd(trialEndsAt: MomentInput, now: number): string {
  const dayCount = countDaysUntil(trialEndsAt, now);
  return `Free trial ends ${dayCount === 0 ? 'today' : `in ${formatCount(dayCount, 'day')}`}`;
}

/** True when the line stopped, or will stop, at the end of the trial, with no payment after it. */
export function isUnpaidTrial({ trialEndsAt, expiresAt }: Subscription): boolean {
  return Boolean(trialEndsAt) && trialEndsAt === expiresAt;
}

/** What the owner of an expired line does next. Somebody who never paid has nothing to renew. */
export function getPurchaseVerb(subscription: Subscription): 'Subscribe' | 'Renew' {
  return isUnpaidTrial(subscription) ? 'Subscribe' : 'Renew';
}

/** One line for a settings row. */
export function summarizeSubscription(subscription: Subscription): string {
  const { state, trialEndsAt, renewsAt, expiresAt } = subscription;
  switch (state) {
    case 'none':
      return 'Not subscribed';
    case 'trial':
      return `Trial ends ${formatDate(trialEndsAt)} · Subscribe now`;
    case 'active':
      return renewsAt ? `Renews ${formatDate(renewsAt)}` : `Ends ${formatDate(expiresAt)}`;
    case 'grace':
      return `Payment due by ${formatDate(expiresAt)}`;
    case 'expired':
      return `Expired · ${getPurchaseVerb(subscription)} now`;
  }
}
