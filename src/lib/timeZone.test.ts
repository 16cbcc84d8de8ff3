import { formatTimeZone, fromPickerDate, toPickerDate, toZonedTime } from './timeZone';

test.each([
  ['America/Los_Angeles', 'Pacific Time'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires Time'],
])('%s is named %s', (timeZone, expectedName) => {
  expect(formatTimeZone(timeZone)).toBe(expectedName);
});

test('a picker shows the wall-clock time of the business’s zone', () => {
  const time = toZonedTime('2027-03-09T22:41:00Z', 'Asia/Tokyo');

  expect(toPickerDate(time)).toEqual(new Date(2027, 2, 10, 7, 41));
});

test('a picked time uses the offset of its own day', () => {
  const time = fromPickerDate(new Date(2027, 2, 14, 9, 0), 'America/New_York');

  expect(time.toISOString()).toBe('2027-03-14T13:00:00.000Z');
});
