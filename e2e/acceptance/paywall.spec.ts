import { expect, test } from '../support/fixtures';

test('acceptance 12: Dial opens the paywall when the subscription is expired', async ({
  page,
  openApp,
  simulator,
  owner,
}) => {
  await simulator.updateOwner(owner, { subscriptionState: 'expired' });
  await openApp();

  await page.getByRole('button', { name: 'Dial', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Your line is paused' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Subscribe for $14.99/month' })).toBeVisible();
});
