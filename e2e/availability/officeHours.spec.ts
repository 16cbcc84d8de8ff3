import { expect, test } from '../support/fixtures';
import { getHoursGrid, openAvailability, openHoursEditor, pickHour } from './steps';

const CUSTOMER_NUMBER = '+14155550101';
const TUESDAY_HOURS = {
  officeHoursEnabled: true,
  weekly: [{ day: 2, start: '08:00', end: '18:00' }],
};

test.beforeEach(({ simulator }) => simulator.setClock('2027-03-09T16:00:00-08:00'));

test('edited hours appear in the grid', async ({ page, openApp }) => {
  await openApp();
  await openHoursEditor(page);

  await page.getByRole('button', { name: 'Monday opens at 9:00 AM' }).click();
  await pickHour(page, 7, 'AM');
  await page.getByRole('button', { name: 'Copy Monday to all weekdays' }).click();
  await page.getByRole('switch', { name: 'Open on Wednesday' }).click();
  await page.getByRole('button', { name: 'Add a period on Thursday' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(getHoursGrid(page)).toHaveAccessibleName(
    /Tuesday: 7 AM – 5 PM\. Wednesday: Closed\. Thursday: 7 AM – 5 PM and 6 PM – 8 PM\./,
  );
});

test('a time zone in which the day is over closes the line', async ({ page, openApp, api }) => {
  await api.PUT('/availability', { body: TUESDAY_HOURS });
  await openApp();
  await expect(page.getByRole('button', { name: 'Open until 6 PM' })).toBeVisible();
  await openHoursEditor(page);

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox').fill('toronto');
  await page.getByRole('radio', { name: /^Toronto Time/ }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Availability Closed/ })).toBeVisible();
});

test('the status pill changes at closing time without a refresh', async ({
  page,
  openApp,
  api,
  simulator,
}) => {
  await api.PUT('/availability', { body: TUESDAY_HOURS });
  await openApp();
  await expect(page.getByRole('button', { name: 'Open until 6 PM' })).toBeVisible();

  await simulator.setClock('2027-03-09T17:59:57-08:00');

  await expect(page.getByRole('button', { name: 'Closed · voicemail on' })).toBeVisible();
});

test('a customer gets the off-hours reply that the owner wrote', async ({
  page,
  openApp,
  api,
  owner,
  simulator,
}) => {
  await api.PUT('/availability', { body: { officeHoursEnabled: true, weekly: [] } });
  await openApp();
  await openAvailability(page);
  await page.getByRole('radio', { name: 'Auto-reply' }).click();
  await page.getByRole('button', { name: /^Off-hours auto-reply/ }).click();
  await page.getByRole('textbox', { name: 'Auto-reply text' }).fill('Back on Monday 🔧');
  await page.getByRole('button', { name: 'Save auto-reply' }).click();
  await expect(getHoursGrid(page)).toBeVisible();

  await simulator.sendText({ from: CUSTOMER_NUMBER, to: owner.e164, body: 'Are you open?' });

  await expect
    .poll(() => simulator.listSentTexts(owner.e164))
    .toMatchObject([{ to: CUSTOMER_NUMBER, body: 'Back on Monday 🔧' }]);
});
