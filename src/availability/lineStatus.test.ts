import { waitFor } from '@testing-library/react-native';

import { buildLineStatus } from '../../dev/fakes/api/availability';
import { buildLoadedAvailability } from '../../dev/testing/availability';
import { renderAppHook } from '../../dev/testing/render';
import { createTestApp } from '../../dev/testing/testApp';
import type { Schemas } from '../api/types';
import { describeLineStatus, formatUpcomingTime, useLineStatus } from './lineStatus';
import { useAvailability } from './useAvailability';

test.each([
  ['2027-03-09T18:30:00-08:00', '6:30 PM'],
  ['2027-03-10T00:00:00-08:00', 'midnight'],
  ['2027-03-10T08:00:00-08:00', 'Wed 8 AM'],
  ['2027-03-15T08:00:00-07:00', 'Mon 8 AM'],
  ['2027-03-16T08:00:00-07:00', 'Mar 16'],
])('on Tuesday afternoon, %s reads "%s"', (time, expectedText) => {
  expect(formatUpcomingTime(time, buildLoadedAvailability())).toBe(expectedText);
});

test.each<[Partial<Schemas['LineStatus']>, string]>([
  [{ state: 'open' }, 'Open until 6 PM'],
  [{ state: 'open', changesAt: null }, 'Always open'],
  [{ state: 'closed' }, 'Closed · auto-reply on'],
  [{ state: 'do_not_disturb' }, 'Do not disturb until 6 PM'],
  [{ state: 'do_not_disturb', changesAt: null }, 'Do not disturb on'],
  [{ state: 'suspended' }, 'Line paused'],
])('the status %j reads "%s"', (status, expectedLabel) => {
  const availability = buildLoadedAvailability({ lineStatus: buildLineStatus(status) });

  expect(describeLineStatus(availability).label).toBe(expectedLabel);
});

test('a status whose next change has passed is unknown', async () => {
  const app = createTestApp();
  app.records.availability.lineStatus.changesAt = '2027-03-09T14:00:00-08:00';

  const { result } = await renderAppHook(app, () => ({
    ...useAvailability(),
    status: useLineStatus(),
  }));

  await waitFor(() => expect(result.current.availability).toBeDefined());
  expect(result.current.status).toBeNull();
});
