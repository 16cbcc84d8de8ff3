import { addInterval, copyMondayToWeekdays, getDayIntervals } from './weeklyHours';

const MONDAY_MORNING = { day: 1, start: '08:00', end: '13:00' };

test('a closed day opens with the week’s first times', () => {
  expect(addInterval([MONDAY_MORNING], 6)).toContainEqual({ ...MONDAY_MORNING, day: 6 });
});

test('the first open day of an empty week gets 9 to 5', () => {
  expect(addInterval([], 0)).toEqual([{ day: 0, start: '09:00', end: '17:00' }]);
});

test('a second interval starts an hour after the first ends', () => {
  expect(addInterval([MONDAY_MORNING], 1)).toContainEqual({ day: 1, start: '14:00', end: '16:00' });
});

test('copying Monday replaces a weekday’s own intervals', () => {
  const weekly = copyMondayToWeekdays([MONDAY_MORNING, { day: 5, start: '17:00', end: '21:00' }]);

  expect(getDayIntervals(weekly, 5)).toEqual([{ ...MONDAY_MORNING, day: 5 }]);
});

test('copying Monday keeps the weekend', () => {
  const saturday = { day: 6, start: '09:00', end: '14:00' };

  expect(getDayIntervals(copyMondayToWeekdays([MONDAY_MORNING, saturday]), 6)).toEqual([saturday]);
});
