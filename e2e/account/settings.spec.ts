import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import { openSettings, signIn } from './steps';

test('a rejected registration is edited, resubmitted and approved', async ({
  page,
  openApp,
  simulator,
  owner,
}) => {
  await simulator.updateOwner(owner, { registrationStatus: 'rejected' });
  await openApp();
  await openSettings(page);
  await page.getByRole('button', { name: /^Registration/ }).click();
  await expect(page.getByText(/The legal name doesn’t match the tax ID/)).toBeVisible();

  await page.getByRole('button', { name: 'Edit and resubmit' }).click();
  await page.getByRole('textbox', { name: 'Legal name' }).fill('Harbor Plumbing & Heating LLC');
  await page.getByRole('button', { name: 'Resubmit' }).click();

  await expect(page.getByRole('heading', { name: 'Registration approved' })).toBeVisible();
  await expect(
    page.getByText('Harbor Plumbing & Heating LLC').filter({ visible: true }),
  ).toBeVisible();
});

test('an expired account can export its contacts', async ({
  page,
  openApp,
  simulator,
  owner,
  api,
}) => {
  await api.POST('/contacts', { body: { name: 'María Álvarez', phones: ['+14155550118'] } });
  await simulator.updateOwner(owner, { subscriptionState: 'expired' });
  await openApp();
  await openSettings(page);
  await page.getByRole('button', { name: 'Export data' }).click();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export contacts' }).click();

  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'utf8')).toContain('María Álvarez');
});

test('a deleted account is gone when its address signs in again', async ({
  page,
  openApp,
  simulator,
  owner,
}) => {
  await openApp();
  await openSettings(page);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();

  await signIn(page, simulator, owner.email);
  await expect(page.getByText('Register your business')).toBeVisible();
});
