import moment from 'moment';

import { generateEmail, openSettings } from '../account/steps';
import { createApi } from '../support/fixtures';
import { expect, test, waitForSkeleton } from '../support/screenshots';

const SETTINGS_ROWS = {
  'number-details': /^\(415\)/,
  subscription: /^Subscription/,
  registration: /^Registration/,
  appearance: /^Appearance/,
  export: /^Export data/,
  'sign-out': /^Sign out/,
  'delete-account': /^Delete account/,
};

const LONG_NAME =
  'Wolfeschlegelsteinhausen & Töchter 🔧 سباكة الميناء Plumbing, Heating and Drain Specialists';

test.afterEach(async ({ page, simulator, owner }) => {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await simulator.updateOwner(owner, {
    subscriptionState: 'trial',
    registrationStatus: 'approved',
  });
});

test('Business and Settings', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Business' }).click();
  await expect(page.getByText('in your free trial')).toBeVisible();
  await saveScreenshot('business');

  await openSettings(page);
  await saveScreenshot('settings');

  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'No connection' })).toBeVisible();
  await saveScreenshot('settings-offline');
});

for (const [name, rowName] of Object.entries(SETTINGS_ROWS)) {
  test(name, async ({ page, openApp, saveScreenshot }) => {
    await openApp();
    await openSettings(page);
    await page.getByRole('button', { name: rowName }).click();
    await saveScreenshot(name);
  });
}

test('subscription states', async ({ page, openApp, simulator, owner, saveScreenshot }) => {
  const headings = [
    ['active', 'You’re subscribed'],
    ['grace', 'Your payment is overdue'],
    ['expired', 'Your line is paused'],
  ] as const;
  await openApp();
  await openSettings(page);
  await page.getByRole('button', { name: SETTINGS_ROWS.subscription }).click();

  for (const [subscriptionState, name] of headings) {
    await simulator.updateOwner(owner, { subscriptionState });
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await saveScreenshot(`subscription-${subscriptionState}`);
  }
});

test('end of the trial', async ({ page, openApp, api, saveScreenshot }) => {
  const { data: account } = await api.GET('/account');
  await page.clock.setSystemTime(
    moment(account?.subscription.trialEndsAt).subtract(1, 'day').toDate(),
  );
  await openApp();
  await expect(page.getByText('Trial ends tomorrow')).toBeVisible();
  await saveScreenshot('trial-ending');
});

test('expired line', async ({ page, openApp, simulator, owner, saveScreenshot }) => {
  await simulator.updateOwner(owner, { subscriptionState: 'expired' });
  await openApp({ isPushDenied: true });
  await page.getByRole('button', { name: 'New text' }).click();
  await expect(page.getByRole('button', { name: 'Subscribe for' })).toBeVisible();
  await saveScreenshot('paywall');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('tab', { name: 'Business' }).click();
  await saveScreenshot('business-expired');

  await openSettings(page);
  await saveScreenshot('settings-expired');
});

test('released number', async ({ page, openApp, api, saveScreenshot }) => {
  const { data: account } = await api.GET('/account');
  const subscription = { state: 'expired', releasesAt: moment().subtract(1, 'day').toISOString() };
  await page.route('**/account', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { ...account, phoneNumber: null, subscription },
    }),
  );
  await openApp();
  await page.getByRole('tab', { name: 'Business' }).click();
  await saveScreenshot('business-released');

  await page.getByRole('button', { name: /^Availability/ }).click();
  await saveScreenshot('availability-released');

  await page.getByRole('button', { name: 'Get a new number' }).click();
  await saveScreenshot('paywall-released');
});

test('rejected registration', async ({ page, openApp, simulator, owner, saveScreenshot }) => {
  await simulator.updateOwner(owner, { registrationStatus: 'rejected' });
  await openApp();
  await page.getByRole('tab', { name: 'Business' }).click();
  await saveScreenshot('business-rejected');

  await page.getByRole('button', { name: 'See why' }).click();
  await saveScreenshot('registration-rejected');

  await page.getByRole('button', { name: 'Edit and resubmit' }).click();
  await expect(page.getByText('What to fix')).toBeVisible();
  await saveScreenshot('edit-registration');
});

test('pending registration', async ({ page, openApp, simulator, owner, saveScreenshot }) => {
  await simulator.updateOwner(owner, { registrationStatus: 'pending' });
  await openApp();
  await openSettings(page);
  await page.getByRole('button', { name: SETTINGS_ROWS.registration }).click();
  await expect(page.getByText('Registration in review')).toBeVisible();
  await saveScreenshot('registration-pending');
});

test('account that does not load', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/account', (route) => route.abort());
  await openApp();
  await expect(page.getByText('Couldn’t load your account')).toBeVisible();
  await saveScreenshot('account-error');
});

test('account while loading', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/account', () => {});
  await openApp();
  await waitForSkeleton(page);
  await saveScreenshot('account-loading');
});

test('registration form without the operator’s settings', async ({
  page,
  openApp,
  simulator,
  saveScreenshot,
}) => {
  await page.route('**/config', () => {});
  await openApp({ session: await simulator.createSession(generateEmail()) });
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  await waitForSkeleton(page);
  await saveScreenshot('register-business-loading');

  await page.route('**/config', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Couldn’t reach Shopbell' })).toBeVisible();
  await saveScreenshot('register-business-error');
});

test('business with a long name', async ({
  page,
  openApp,
  simulator,
  serverUrl,
  saveScreenshot,
}) => {
  const owner = await simulator.createOwner();
  await createApi(serverUrl, owner.token).PUT('/business', {
    body: {
      legalName: LONG_NAME,
      type: 'other',
      country: 'CA',
      region: 'Newfoundland and Labrador',
    },
  });
  await simulator.updateOwner(owner, { registrationStatus: 'approved' });
  await openApp({ session: owner });
  await page.getByRole('tab', { name: 'Business' }).click();
  await saveScreenshot('business-extreme');

  await openSettings(page);
  await saveScreenshot('settings-extreme');

  await page.getByRole('button', { name: SETTINGS_ROWS.registration }).click();
  await saveScreenshot('registration-extreme');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^\(\d{3}\)/ }).click();
  await page.getByRole('button', { name: /^Display name/ }).click();
  await saveScreenshot('display-name-extreme');
});
