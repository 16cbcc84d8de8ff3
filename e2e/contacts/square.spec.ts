import { expect, test } from '../support/fixtures';
import { answerSquareConsent, expectImportCounts, openContactsTab } from './steps';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openContactsTab(page);
  await page.getByRole('button', { name: 'Import from Square' }).click();
  await page.getByRole('button', { name: 'Connect Square' }).click();
});

test('every page of Square customers is imported', async ({ page }) => {
  await answerSquareConsent(page, 'Allow');

  await page.getByRole('button', { name: 'Import 214 contacts' }).click();

  await expectImportCounts(page, { added: 214, merged: 0, skipped: 2 });
  await page.getByRole('button', { name: 'View contacts' }).click();
  await expect(page.getByText('214 contacts', { exact: true })).toBeVisible();
});

test.describe('during a Square outage', () => {
  test.beforeEach(async ({ page, simulator }) => {
    await answerSquareConsent(page, 'Allow');
    await expect(page.getByText('214 selected')).toBeVisible();
    await page.getByRole('button', { name: 'Cancel' }).click();
    await simulator.setFaults({ squareFails: true });
    await page.getByRole('button', { name: 'Import from Square' }).click();
    await expect(page.getByText('Couldn’t reach Square')).toBeVisible();
  });

  test('nothing is added', async ({ api }) => {
    expect((await api.GET('/contacts')).data?.items).toEqual([]);
  });

  test('Retry works once it ends', async ({ page, simulator }) => {
    await simulator.setFaults({});

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByText('214 selected')).toBeVisible();
  });
});

test('denied access can be retried', async ({ page }) => {
  await answerSquareConsent(page, 'Deny');
  await expect(page.getByText('Square isn’t connected')).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();
  await answerSquareConsent(page, 'Allow');

  await expect(page.getByText('214 selected')).toBeVisible();
});

test('Disconnect ends the connection', async ({ page }) => {
  await answerSquareConsent(page, 'Allow');

  await page.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByRole('button', { name: 'Disconnect Square' }).click();

  await expect(page.getByText('Connect your Square account')).toBeVisible();
});
