import type { Page } from '@playwright/test';
import moment from 'moment';

import { createApi, expect, test } from '../support/fixtures';
import { generateEmail, openSettings, registerBusiness, reserveNumber } from './steps';

async function payForSubscription(page: Page) {
  await page.getByRole('button', { name: /^Subscription/ }).click();
  const billingPagePromise = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Subscribe for $14.99/month' }).click();
  const billingPage = await billingPagePromise;
  await billingPage.waitForLoadState();
  await billingPage.getByRole('button', { name: 'Pay for 30 days' }).click();
  await expect(billingPage.getByText(/Paid until/)).toBeVisible();
  await billingPage.close();
}

test('a payment restores a suspended number', async ({ page, openApp, simulator, owner }) => {
  await simulator.updateOwner(owner, { subscriptionState: 'expired' });
  await openApp();
  await openSettings(page);
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();

  await payForSubscription(page);

  await expect(page.getByText('You’re subscribed')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
});

test('a payment after the release leads to a new number', async ({
  page,
  openApp,
  simulator,
  owner,
}) => {
  await simulator.updateOwner(owner, { subscriptionState: 'expired' });
  await simulator.setClock(moment().add(30, 'days').toDate());
  await openApp();
  await openSettings(page);
  await expect(page.getByText('Released', { exact: true })).toBeVisible();

  await payForSubscription(page);
  await reserveNumber(page, 'Oakland');
  await page.getByRole('button', { name: /^Continue with \(510\)/ }).click();

  await expect(page.getByText('Your number is ready')).toBeVisible();
});

test('a lapsed reservation that another owner took returns to the picker', async ({
  page,
  openApp,
  simulator,
  serverUrl,
}) => {
  await openApp({ session: await simulator.createSession(generateEmail()) });
  await registerBusiness(page);
  await reserveNumber(page, '2065552345');
  await page.getByRole('button', { name: 'Continue with (206) 555-2345' }).click();

  await simulator.setClock(moment().add(11, 'minutes').toDate());
  const otherApi = createApi(serverUrl, (await simulator.createSession(generateEmail())).token);
  await otherApi.PUT('/business', {
    body: { legalName: 'Pike Florist', type: 'other', country: 'US', region: 'Washington' },
  });
  await otherApi.POST('/numbers/reserve', { body: { e164: '+12065552345' } });
  await page.getByRole('button', { name: 'Start free trial' }).click();

  await expect(page.getByText(/That number was just taken/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Pick your number' })).toBeVisible();
});
