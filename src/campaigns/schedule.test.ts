import moment from 'moment-timezone';

import { TEST_CLOCK } from '../../dev/testing/campaigns';
import {
  findScheduleError,
  formatCampaignTime,
  formatStartTime,
  getInitialSchedule,
  listDayOptions,
  listSendOptions,
} from './schedule';

const { now, timeZone } = TEST_CLOCK;

function parseTime(wallClockTime: string) {
  return moment.tz(wallClockTime, timeZone);
}

function formatDayOptions(wallClockTime: string) {
  return listDayOptions(parseTime(wallClockTime), now).map((day) => day.format('D HH:mm'));
}

test('a new schedule starts tomorrow at 10 AM in the business zone', () => {
  expect(getInitialSchedule(null, TEST_CLOCK).toISOString()).toBe('2027-03-10T18:00:00.000Z');
});

test('rescheduling starts from the current schedule', () => {
  expect(getInitialSchedule('2027-03-20T19:30:00Z', TEST_CLOCK).format('D HH:mm')).toBe('20 12:30');
});

test('the day options start today while they include the chosen day', () => {
  expect(formatDayOptions('2027-03-13 09:00')).toEqual(
    [9, 10, 11, 12, 13].map((day) => `${day} 09:00`),
  );
});

test('the options around a later day keep its time across a daylight saving change', () => {
  expect(formatDayOptions('2027-03-14 11:00')).toEqual(
    [12, 13, 14, 15, 16].map((day) => `${day} 11:00`),
  );
});

test.each([
  ['2027-03-09 14:41', 'That time has already passed'],
  ['2027-03-09 14:42', undefined],
  ['2028-03-10 10:00', 'Pick a time within the next year'],
])('the schedule error for %s is %s', (time, expectedError) => {
  expect(findScheduleError(parseTime(time), now)).toBe(expectedError);
});

test.each([
  ['2027-03-10T07:30:00Z', 'Today at 11:30 PM'],
  ['2027-03-11T18:00:00Z', 'Thu, Mar 11 at 10:00 AM'],
  ['2026-12-01T18:00:00Z', 'Dec 1, 2026 at 10:00 AM'],
])('the campaign time %s reads "%s"', (time, expectedText) => {
  expect(formatCampaignTime(time, TEST_CLOCK)).toBe(expectedText);
});

test.each([
  ['2027-03-10 09:00', 'tomorrow, 9 AM'],
  ['2027-03-11 11:00', 'Thursday, 11 AM'],
  ['2027-03-16 13:30', 'Mar 16, 1:30 PM'],
])('the start time %s reads "%s"', (time, expectedText) => {
  expect(formatStartTime(parseTime(time), TEST_CLOCK)).toBe(expectedText);
});

test('a schedule in quiet hours offers their end first', () => {
  const options = listSendOptions(
    parseTime('2027-03-10 21:00'),
    '2027-03-11T17:00:00Z',
    TEST_CLOCK,
  );

  expect(options).toEqual([
    { label: 'Send at 9 AM', request: { scheduledAt: '2027-03-11T17:00:00Z' } },
    {
      label: 'Send at 9 PM anyway',
      request: { scheduledAt: '2027-03-11T05:00:00.000Z', ignoreQuietHours: true },
    },
  ]);
});
