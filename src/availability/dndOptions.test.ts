import { buildLineStatus } from '../../dev/fakes/api/availability';
import { buildLoadedAvailability } from '../../dev/testing/availability';
import type { Schemas } from '../api/types';
import { listDndOptions, type DndOption } from './dndOptions';

function findOption(optionId: DndOption['id'], overrides?: Partial<Schemas['Availability']>) {
  return listDndOptions(buildLoadedAvailability(overrides)).find(({ id }) => id === optionId);
}

test('one hour is measured from the server’s time', () => {
  expect(findOption('hour')).toMatchObject({
    detail: 'Until 3:41 PM',
    endsAt: '2027-03-09T23:41:00.000Z',
  });
});

test('closing time is not offered outside office hours', () => {
  expect(
    findOption('closing', { lineStatus: buildLineStatus({ closesAt: null }) }),
  ).toBeUndefined();
});

test('tomorrow ends at tomorrow’s opening time', () => {
  const weekly = [{ day: 3, start: '10:30', end: '17:00' }];

  expect(findOption('tomorrow', { weekly })?.endsAt).toBe('2027-03-10T18:30:00.000Z');
});

test('tomorrow ends at 8 AM when the business is closed that day', () => {
  expect(findOption('tomorrow', { weekly: [] })?.detail).toBe('Wed, 8 AM');
});
