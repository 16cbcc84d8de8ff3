import type { Moment, MomentInput } from 'moment';

import { formatShortTime, formatTime } from '../lib/time';
import { toZonedTime } from '../lib/timeZone';
import type { SendRequest } from './models';
import type { BusinessClock } from './useBusinessClock';

const DEFAULT_HOUR = 10;
const DAY_OPTION_COUNT = 5;

/** The current schedule if it is still ahead, otherwise tomorrow morning. */
export function getInitialSchedule(
  scheduledAt: string | null | undefined,
  { now, timeZone }: BusinessClock,
): Moment {
  return scheduledAt && now.isBefore(scheduledAt)
    ? toZonedTime(scheduledAt, timeZone)
    : now.clone().add(1, 'day').hour(DEFAULT_HOUR).startOf('hour');
}

/** Returns the wall-clock time of `time` on five days: from today, or around a later `time`. */
export function listDayOptions(time: Moment, now: Moment): Moment[] {
  const dayOffset = time.clone().startOf('day').diff(now.clone().startOf('day'), 'days');
  const selectedIndex = dayOffset < DAY_OPTION_COUNT ? dayOffset : Math.floor(DAY_OPTION_COUNT / 2);
  return Array.from({ length: DAY_OPTION_COUNT }, (_, index) =>
    time.clone().add(index - selectedIndex, 'days'),
  );
}

export function findScheduleError(time: Moment, now: Moment): string | undefined {
  if (!time.isAfter(now)) {
    return 'That time has already passed';
  }
  return time.isAfter(now.clone().add(1, 'year')) ? 'Pick a time within the next year' : undefined;
}

/** "Today at 10:00 AM", "Thu, Mar 11 at 10:00 AM" or "Mar 11, 2025 at 10:00 AM". */
export function formatCampaignTime(time: MomentInput, { now, timeZone }: BusinessClock): string {
  const zonedTime = toZonedTime(time, timeZone);
  const dateFormat = zonedTime.isSame(now, 'year') ? 'ddd, MMM D' : 'MMM D, YYYY';
  const day = zonedTime.calendar(now, {
    sameDay: '[Today]',
    nextDay: '[Tomorrow]',
    lastDay: '[Yesterday]',
    nextWeek: dateFormat,
    lastWeek: dateFormat,
    sameElse: dateFormat,
  });
  return `${day} at ${formatTime(zonedTime)}`;
}

/** A future time inside a sentence: "tomorrow, 9 AM", "Thursday, 11 AM" or "Mar 25, 1:30 PM". */
export function formatStartTime(time: MomentInput, { now, timeZone }: BusinessClock): string {
  const zonedTime = toZonedTime(time, timeZone);
  const day = zonedTime.calendar(now, {
    sameDay: '[today]',
    nextDay: '[tomorrow]',
    nextWeek: 'dddd',
    lastDay: 'MMM D',
    lastWeek: 'MMM D',
    sameElse: 'MMM D',
  });
  return `${day}, ${formatShortTime(zonedTime)}`;
}

/** The ways to start at `time`, or now without it. In quiet hours, waiting for their end is first. */
export function listSendOptions(
  time: Moment | undefined,
  quietHoursEndAt: string | null | undefined,
  clock: BusinessClock,
): { label: string; request: SendRequest }[] {
  const request = time ? { scheduledAt: time.toISOString() } : {};
  if (!quietHoursEndAt) {
    return [{ label: time ? `Schedule for ${formatStartTime(time, clock)}` : 'Send now', request }];
  }
  return [
    {
      label: `Send at ${formatShortTime(toZonedTime(quietHoursEndAt, clock.timeZone))}`,
      request: { scheduledAt: quietHoursEndAt },
    },
    {
      label: time ? `Send at ${formatShortTime(time)} anyway` : 'Send now anyway',
      request: { ...request, ignoreQuietHours: true },
    },
  ];
}
