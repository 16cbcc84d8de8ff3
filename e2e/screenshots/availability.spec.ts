import moment from 'moment-timezone';

import type { Schemas } from '../../src/api/types';
import {
  getHoursGrid,
  openAvailability,
  openHoursEditor,
  openRuleTest,
  selectSaturdayEvening,
  selectTestCaller,
} from '../availability/steps';
import { expect, test, waitForSkeleton } from '../support/screenshots';

const NIGHT_HOURS = [
  { day: 2, start: '06:30', end: '09:15' },
  { day: 3, start: '00:00', end: '00:00' },
  { day: 5, start: '18:00', end: '06:00' },
  { day: 6, start: '21:00', end: '02:00' },
];

let demoAvailability: Schemas['Availability'] | undefined;

test.beforeEach(async ({ api, simulator }) => {
  // A time in the past, at which the trial still runs and no scheduled campaign is due.
  const lastTuesday = moment.tz('America/Los_Angeles').day(-5).set({ hour: 15, minute: 45 });
  await simulator.setClock(lastTuesday.startOf('minute').toDate());
  demoAvailability = (await api.GET('/availability')).data;
  await api.PUT('/availability', { body: { offHoursAction: 'auto_reply', screening: 'ask_name' } });
});

test.afterEach(({ api }) => api.PUT('/availability', { body: { ...demoAvailability } }));

test('Availability', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openAvailability(page);
  await saveScreenshot('availability');

  await page.getByRole('button', { name: /^Unknown callers/ }).click();
  await saveScreenshot('availability-screening');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  // The closed sheet returns the focus to its row, which scrolls the screen.
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.context().setOffline(true);
  await page.getByText('Your rules keep working').scrollIntoViewIfNeeded();
  await saveScreenshot('availability-offline');

  await page.getByRole('button', { name: /^Missed-call auto-reply/ }).click();
  await saveScreenshot('auto-reply');

  await page.getByRole('button', { name: 'Save auto-reply' }).click();
  await saveScreenshot('auto-reply-error');
});

test('Availability while loading', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/availability', () => {});
  await openApp();
  await openAvailability(page);
  await waitForSkeleton(page);
  await saveScreenshot('availability-loading');
});

test('Availability after a failure', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/availability', (route) => route.fulfill({ status: 503 }));
  await openApp();
  await openAvailability(page);
  await expect(page.getByRole('heading', { name: 'Couldn’t load your rules' })).toBeVisible();
  await saveScreenshot('availability-error');
});

test('unusual hours', async ({ page, openApp, api, saveScreenshot }) => {
  await api.PUT('/availability', { body: { officeHoursEnabled: false } });
  await openApp();
  await openAvailability(page);
  await saveScreenshot('availability-always-open');

  await api.PUT('/availability', { body: { officeHoursEnabled: true, weekly: NIGHT_HOURS } });
  await expect(getHoursGrid(page)).toHaveAccessibleName(/9 PM – 2 AM/);
  await saveScreenshot('availability-overnight');

  await getHoursGrid(page).click();
  await saveScreenshot('office-hours-overnight');
});

test('off-hours reply', async ({ page, openApp, api, saveScreenshot }) => {
  await api.PUT('/availability', {
    body: { offHoursReply: 'Closed 🔧 مغلق. '.repeat(100).trim() },
  });
  await openApp();
  await openAvailability(page);
  await page.getByRole('button', { name: /^Off-hours auto-reply/ }).click();
  await saveScreenshot('auto-reply-extreme');

  await api.PUT('/availability', { body: { officeHoursEnabled: false } });
  await expect(page.getByText('Your line is always open')).toBeVisible();
  await saveScreenshot('auto-reply-always-open');
});

test('Office hours', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openHoursEditor(page);
  await saveScreenshot('office-hours');

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await saveScreenshot('office-hours-time-zone');
});

test('Do not disturb', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Business' }).click();
  await page.getByRole('switch', { name: 'Do not disturb' }).click();
  await saveScreenshot('do-not-disturb');

  await page.getByRole('button', { name: 'Turn on until 6 PM' }).click();
  await page.getByRole('tab', { name: 'Voicemail' }).click();
  await page.getByRole('button', { name: /^Do not disturb until 6 PM/ }).click();
  await saveScreenshot('do-not-disturb-on');
});

test('Test my rules', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openRuleTest(page);
  await selectSaturdayEvening(page);
  await expect(page.getByRole('heading', { name: 'Sent to voicemail' })).toBeVisible();
  await saveScreenshot('rule-test-voicemail');

  await selectTestCaller(page, 'Maria Alvarez');
  await expect(page.getByRole('heading', { name: 'Your phone rings' })).toBeVisible();
  await saveScreenshot('rule-test');

  await page.getByRole('button', { name: /^Who/ }).click();
  await saveScreenshot('rule-test-callers');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'A text' }).click();
  await expect(page.getByText('Couldn’t run the test')).toBeVisible();
  await saveScreenshot('rule-test-offline');
});
