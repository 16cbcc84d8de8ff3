import moment from 'moment';

import type { Schemas } from '../api/types';

export type OfficeInterval = Schemas['OfficeInterval'];

export const MONDAY = 1;
/** The API's day numbers, in display order. */
export const DAYS = [1, 2, 3, 4, 5, 6, 0];
export const MINUTES_PER_DAY = 24 * 60;
export const MAX_INTERVALS_PER_DAY = 6;

const WEEKDAYS = [1, 2, 3, 4, 5];
const TIME_FORMAT = 'HH:mm';
const DEFAULT_TIMES = { start: '09:00', end: '17:00' };

/** Returns `HH:mm` as a local Date, on a day without a daylight saving change. */
export function parseTimeOfDay(time: string): Date {
  return moment(`2001-01-01T${time}`).toDate();
}

export function toTimeOfDay(date: Date): string {
  return moment(date).format(TIME_FORMAT);
}

export function getMinuteOfDay(time: string): number {
  return moment.duration(time).asMinutes();
}

function addHours(time: string, hourCount: number): string {
  return moment(parseTimeOfDay(time)).add(hourCount, 'hours').format(TIME_FORMAT);
}

/** True when the interval continues past the midnight that ends its day. */
export function isOvernight({ start, end }: OfficeInterval): boolean {
  return end <= start && end !== '00:00';
}

export function getDayIntervals(weekly: OfficeInterval[], day: number): OfficeInterval[] {
  return weekly.filter((interval) => interval.day === day);
}

export function closeDay(weekly: OfficeInterval[], day: number): OfficeInterval[] {
  return weekly.filter((interval) => interval.day !== day);
}

/** A closed day gets the week's first times. An open day gets two more hours after a break. */
export function addInterval(weekly: OfficeInterval[], day: number): OfficeInterval[] {
  const lastInterval = getDayIntervals(weekly, day).at(-1);
  const times = lastInterval
    ? { start: addHours(lastInterval.end, 1), end: addHours(lastInterval.end, 3) }
    : (weekly[0] ?? DEFAULT_TIMES);
  return [...weekly, { ...times, day }];
}

export function copyMondayToWeekdays(weekly: OfficeInterval[]): OfficeInterval[] {
  const mondayIntervals = getDayIntervals(weekly, MONDAY);
  return [
    ...WEEKDAYS.flatMap((day) => mondayIntervals.map((interval) => ({ ...interval, day }))),
    ...weekly.filter(({ day }) => !WEEKDAYS.includes(day)),
  ];
}
