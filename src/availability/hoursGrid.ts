import moment from 'moment';

import { formatShortTime } from '../lib/time';
import {
  DAYS,
  getDayIntervals,
  getMinuteOfDay,
  isOvernight,
  MINUTES_PER_DAY,
  parseTimeOfDay,
  type OfficeInterval,
} from './weeklyHours';

export interface GridBar {
  day: number;
  startMinute: number;
  endMinute: number;
  /** Alternative texts for the bar, longest first. */
  labels: string[];
}

/** What the grid draws while office hours are off. */
export const ALWAYS_OPEN_HOURS = DAYS.map((day) => ({ day, start: '00:00', end: '00:00' }));

export function formatTimeOfDay(time: string): string {
  return formatShortTime(parseTimeOfDay(time));
}

function formatInterval({ start, end }: OfficeInterval): string {
  const isAllDay = start === '00:00' && end === '00:00';
  return isAllDay ? 'Open all day' : `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
}

function buildLabels(fullLabel: string): string[] {
  const shortLabel = fullLabel.replace(/ [AP]M/g, '');
  return [fullLabel, shortLabel, shortLabel.replace(' – ', '–')];
}

/** An overnight interval becomes two bars, the second at the start of the next day. */
export function buildGridBars(interval: OfficeInterval): GridBar[] {
  const { day, start, end } = interval;
  const firstBar = {
    day,
    startMinute: getMinuteOfDay(start),
    endMinute: start < end ? getMinuteOfDay(end) : MINUTES_PER_DAY,
    labels: buildLabels(formatInterval(interval)),
  };
  if (!isOvernight(interval)) {
    return [firstBar];
  }
  const nextDayBar = {
    day: (day + 1) % DAYS.length,
    startMinute: 0,
    endMinute: getMinuteOfDay(end),
    labels: buildLabels(`Until ${formatTimeOfDay(end)}`),
  };
  return [firstBar, nextDayBar];
}

/** The grid as a screen reader speaks it. */
export function describeWeeklyHours(weekly: OfficeInterval[]): string {
  return DAYS.map((day) => {
    const times = getDayIntervals(weekly, day).map(formatInterval).join(' and ');
    return `${moment.weekdays(day)}: ${times || 'Closed'}.`;
  }).join(' ');
}
