import { screen, waitFor } from '@testing-library/react-native';

import { buildExpiredAccount } from '../../../dev/fakes/api/account';
import { buildLineStatus } from '../../../dev/fakes/api/availability';
import { listAvailabilityUpdates } from '../../../dev/testing/availability';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderTab } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';

async function openSheet(app: TestApp) {
  await renderTab(app, 'Business');
  await pressControl('switch', /Do not disturb/);
}

test('during office hours, the default end is closing time', async () => {
  const app = createTestApp();
  await openSheet(app);

  await pressButton('Turn on until 6 PM');

  await waitFor(() =>
    expect(listAvailabilityUpdates(app)).toEqual([
      { dndOn: true, dndUntil: '2027-03-10T02:00:00Z' },
    ]),
  );
});

test('it can stay on without an end', async () => {
  await openSheet(createTestApp());

  await pressControl('radio', 'Until I turn it off');
  await pressButton('Turn on');

  expect(await screen.findByText('On until you turn it off')).toBeOnTheScreen();
});

test('a picked time that has passed is refused', async () => {
  await openSheet(createTestApp());
  await pressControl('radio', 'Pick a time');
  await pressButton('Done');

  await pressControl('radio', 'AM');
  await pressButton('Done');

  expect(await screen.findByText('That time has already passed')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Pick a time' })).not.toBeChecked();
});

test('the switch turns it off without a sheet', async () => {
  const app = createTestApp();
  app.records.availability.dndOn = true;
  await renderTab(app, 'Business');

  await pressControl('switch', /Do not disturb/);

  await waitFor(() => expect(listAvailabilityUpdates(app)).toEqual([{ dndOn: false }]));
});

test('the status pill leads to turning it off', async () => {
  const app = createTestApp();
  app.records.availability.dndOn = true;
  app.records.availability.lineStatus = buildLineStatus({ state: 'do_not_disturb' });
  await renderTab(app, 'Voicemail');

  await pressButton('Do not disturb until 6 PM');
  await pressButton('Turn off');

  await waitFor(() => expect(listAvailabilityUpdates(app)).toEqual([{ dndOn: false }]));
});

test('the pill of an expired line opens the paywall', async () => {
  const app = createTestApp({ account: buildExpiredAccount() });
  app.records.availability.lineStatus = buildLineStatus({ state: 'suspended' });
  await renderTab(app, 'Voicemail');

  await pressButton('Line paused');

  expect(await screen.findByRole('heading', { name: 'Your line is paused' })).toBeOnTheScreen();
});
