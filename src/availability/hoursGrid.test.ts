import { buildGridBars } from './hoursGrid';

test('a daytime interval is one bar with labels of decreasing length', () => {
  expect(buildGridBars({ day: 1, start: '08:30', end: '18:00' })).toEqual([
    { day: 1, startMinute: 510, endMinute: 1080, labels: ['8:30 AM – 6 PM', '8:30 – 6', '8:30–6'] },
  ]);
});

test('an overnight interval on Saturday continues on Sunday’s track', () => {
  expect(buildGridBars({ day: 6, start: '21:00', end: '02:00' })).toMatchObject([
    { day: 6, startMinute: 1260, endMinute: 1440 },
    { day: 0, startMinute: 0, endMinute: 120 },
  ]);
});

test('an interval that ends at midnight draws nothing on the next day', () => {
  expect(buildGridBars({ day: 1, start: '18:00', end: '00:00' })).toMatchObject([
    { day: 1, endMinute: 1440 },
  ]);
});
