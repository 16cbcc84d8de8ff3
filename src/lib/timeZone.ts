import moment, { type Moment, type MomentInput } from 'moment-timezone';

/** The zones that North American owners know by name, in the order in which they are offered. */
export const TIME_ZONE_NAMES: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
  'America/Halifax': 'Atlantic Time',
  'America/St_Johns': 'Newfoundland Time',
  UTC: 'UTC',
};

/** "Los Angeles" for America/Los_Angeles. */
export function formatTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** "Pacific Time", or "Toronto Time" for a zone without a common name. */
export function formatTimeZone(timeZone: string): string {
  return TIME_ZONE_NAMES[timeZone] ?? `${formatTimeZoneCity(timeZone)} Time`;
}

/** Returns `time` as a moment whose fields and formats are those of the IANA zone `timeZone`. */
export function toZonedTime(time: MomentInput, timeZone: string): Moment {
  return moment(time).tz(timeZone);
}

/** Returns a Date that shows the wall-clock time of `time` in the phone's zone, as pickers do. */
export function toPickerDate(time: Moment): Date {
  return new Date(time.year(), time.month(), time.date(), time.hour(), time.minute());
}

/** The inverse of `toPickerDate`: reads the wall-clock time of `date` as a time in `timeZone`. */
export function fromPickerDate(date: Date, timeZone: string): Moment {
  return moment.tz(moment(date).format('YYYY-MM-DDTHH:mm'), timeZone);
}
