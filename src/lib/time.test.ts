import {
  formatDate,
  formatDuration,
  formatDurationWithUnits,
  formatListTime,
  formatShortTime,
} from './time';

const TUESDAY_AFTERNOON = '2027-03-09T14:41';

test.each([
  ['2027-03-09T00:05', '12:05 AM'],
  ['2027-03-08T23:59', 'Yesterday'],
  ['2027-03-03T09:00', 'Wednesday'],
  ['2027-03-02T09:00', 'Mar 2'],
  ['2026-12-24T09:00', 'Dec 24, 2026'],
])('formatListTime shows %s as %j', (time, expected) => {
  expect(formatListTime(time, TUESDAY_AFTERNOON)).toBe(expected);
});

test.each([
  ['2027-04-11T09:00', 'April 11'],
  ['2028-01-02T09:00', 'January 2, 2028'],
])('formatDate shows %s as %j', (time, expected) => {
  expect(formatDate(time, TUESDAY_AFTERNOON)).toBe(expected);
});

test.each([
  ['2027-03-09T18:00', '6 PM'],
  ['2027-03-09T18:30', '6:30 PM'],
])('formatShortTime shows %s as %j', (time, expected) => {
  expect(formatShortTime(time)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [42.9, '0:42'],
  [725, '12:05'],
  [3723, '1:02:03'],
])('formatDuration shows %d seconds as %j', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [38, '38 sec'],
  [120, '2 min'],
  [252, '4 min 12 sec'],
  [3600, '1 hr'],
  [3930, '1 hr 5 min'],
])('formatDurationWithUnits shows %d seconds as %j', (seconds, expected) => {
  expect(formatDurationWithUnits(seconds)).toBe(expected);
});
