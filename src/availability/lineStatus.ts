import type { Moment, MomentInput } from 'moment';

import { formatShortTime } from '../lib/time';
import { toZonedTime } from '../lib/timeZone';
import type { Tone } from '../theme';
import { useAvailability, type Availability } from './useAvailability';

export interface LineStatusText {
  state: Availability['lineStatus']['state'];
  tone: Tone;
  /** "Open until 6 PM" */
  label: string;
  /** What follows, such as "then auto-reply". */
  detail?: string;
}

const OFF_HOURS_TEXTS = {
  ring: { closedLabel: 'Closed · still ringing', openDetail: undefined },
  voicemail: { closedLabel: 'Closed · voicemail on', openDetail: 'then voicemail' },
  auto_reply: { closedLabel: 'Closed · auto-reply on', openDetail: 'then auto-reply' },
};

/** "6 PM" today, "midnight", "Wed 8 AM" within a week, otherwise "Mar 12". */
export function formatUpcomingTime(
  time: MomentInput,
  { now, timezone }: { now: Moment; timezone: string },
): string {
  const zonedTime = toZonedTime(time, timezone);
  const startOfToday = now.clone().startOf('day');
  if (zonedTime.isSame(now, 'day')) {
    return formatShortTime(zonedTime);
  }
  if (zonedTime.isSame(startOfToday.clone().add(1, 'day'))) {
    return 'midnight';
  }
  if (zonedTime.isBefore(startOfToday.add(1, 'week'))) {
    return `${zonedTime.format('ddd')} ${formatShortTime(zonedTime)}`;
  }
  return zonedTime.format('MMM D');
}

export function describeDndEnd(availability: Availability): string {
  const { dndUntil } = availability;
  return `On until ${dndUntil ? formatUpcomingTime(dndUntil, availability) : 'you turn it off'}`;
}

export function describeLineStatus(availability: Availability): LineStatusText {
  const { state, changesAt } = availability.lineStatus;
  const { closedLabel, openDetail } = OFF_HOURS_TEXTS[availability.offHoursAction];
  const changeTime = changesAt ? formatUpcomingTime(changesAt, availability) : undefined;
  switch (state) {
    case 'suspended':
      return { state, tone: 'danger', label: 'Line paused', detail: 'calls go to voicemail' };
    case 'do_not_disturb':
      return {
        state,
        tone: 'accent',
        label: changeTime ? `Do not disturb until ${changeTime}` : 'Do not disturb on',
      };
    case 'closed':
      return {
        state,
        tone: 'warning',
        label: closedLabel,
        detail: changeTime && `opens ${changeTime}`,
      };
    case 'open':
      return changeTime
        ? { state, tone: 'success', label: `Open until ${changeTime}`, detail: openDetail }
        : { state, tone: 'success', label: 'Always open' };
  }
}

/** Returns null while the status is unknown: not loaded yet, or cached past its next change. */
export function useLineStatus(): LineStatusText | null {
  const { availability, hasNumber } = useAvailability();
  if (!hasNumber) {
    return { state: 'suspended', tone: 'danger', label: 'No number' };
  }
  if (!availability) {
    return null;
  }
  const { changesAt } = availability.lineStatus;
  const isOutdated = changesAt !== null && availability.now.isAfter(changesAt);
  return isOutdated ? null : describeLineStatus(availability);
}
