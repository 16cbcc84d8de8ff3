import moment, { type MomentInput } from 'moment';

// Each function accepts an ISO string, a Date or a moment. A moment keeps its time zone.

/** "2:32 PM" */
export function formatTime(time: MomentInput): string {
  return moment(time).format('h:mm A');
}

/** "6 PM" on the hour, otherwise "6:30 PM". */
export function formatShortTime(time: MomentInput): string {
  return formatTime(time).replace(':00', '');
}

/** "March 12", or "March 12, 2025" outside the current year. */
export function formatDate(time: MomentInput, now: MomentInput = Date.now()): string {
  return moment(time).format(moment(time).isSame(now, 'year') ? 'MMMM D' : 'MMMM D, YYYY');
}

/** "Friday, March 12" */
export function formatLongDate(time: MomentInput): string {
  return moment(time).format('dddd, MMMM D');
}

/** "Today", "Yesterday", a weekday within the past week, "Mar 2", or "Mar 2, 2025". */
export function formatDay(time: MomentInput, now: MomentInput = Date.now()): string {
  const dateFormat = moment(time).isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY';
  return moment(time).calendar(now, {
    sameDay: '[Today]',
    lastDay: '[Yesterday]',
    lastWeek: 'dddd',
    nextDay: '[Tomorrow]',
    nextWeek: dateFormat,
    sameElse: dateFormat,
  });
}

/** The timestamp of a list row: the time for today, otherwise the day. */
export function formatListTime(time: MomentInput, now: MomentInput = Date.now()): string {
  // Date parses an ISO string natively, and moment with several regular expressions.
  const date = typeof time === 'string' ? new Date(time) : time;
  return moment(date).isSame(now, 'day') ? formatTime(date) : formatDay(date, now);
}

function splitDuration(totalSeconds: number) {
  const duration = moment.duration(totalSeconds, 'seconds');
  return {
    hours: Math.floor(duration.asHours()),
    minutes: duration.minutes(),
    seconds: duration.seconds(),
  };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** A timer: "0:42", "12:05", "1:02:03". */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(seconds)}`
    : `${minutes}:${padToTwoDigits(seconds)}`;
}

/** "38 sec", "4 min 12 sec", "1 hr 5 min". */
export function formatDurationWithUnits(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  if (hours > 0) {
    return minutes > 0 ? `${hours} hr ${minutes} min` : `${hours} hr`;
  }
  if (minutes > 0) {
    return seconds > 0 ? `${minutes} min ${seconds} sec` : `${minutes} min`;
  }
  return `${seconds} sec`;
}
