import { answerSquareConsent, openImport } from '../contacts/steps';
import { expect, test as base, waitForSkeleton } from '../support/screenshots';

/** An import changes its account, so these tests leave the demo business alone. */
const test = base.extend({
  owner: async ({ simulator }, use) => use(await simulator.createOwner()),
});

test.beforeEach(async ({ api }) => {
  await api.POST('/labels', { body: { name: 'Clients', color: '#3572F0' } });
  await api.POST('/contacts', { body: { name: 'Alice Tanaka', phones: ['+14155550137'] } });
  await api.POST('/contacts', { body: { name: 'Ben Carter', phones: ['+14155550149'] } });
});

test('import from the phone', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openImport(page, 'phone');
  await page.getByRole('searchbox', { name: 'Search 14 contacts' }).fill('Xavier');
  await expect(page.getByText('Nobody matches “Xavier”')).toBeVisible();
  await saveScreenshot('import-search-empty');

  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await expect(page.getByRole('checkbox', { name: 'Aunt June' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByRole('checkbox', { name: 'Aunt June' }).click();
  await page.getByRole('button', { name: 'Add label' }).click();
  await page.getByRole('checkbox', { name: 'Clients' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshot('import-checklist');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Import 10 contacts' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshot('import-offline');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await saveScreenshot('import-result');

  await page.getByRole('button', { name: '2 were already saved' }).click();
  await saveScreenshot('import-merged');
});

test('limited access to the phone’s contacts', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/contacts/import', () => {});
  await openApp({ addressBook: { access: 'limited' } });
  await openImport(page, 'phone');
  await expect(page.getByText('Limited access')).toBeVisible();
  await saveScreenshot('import-limited');

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Import 3 contacts' }).click();
  await saveScreenshot('import-progress');
});

test('denied access to the phone’s contacts', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ addressBook: { access: 'denied' } });
  await openImport(page, 'phone');
  await expect(page.getByText('Contacts access is off')).toBeVisible();
  await saveScreenshot('import-denied');
});

test('a phone without contacts', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ addressBook: { entryCount: 0 } });
  await openImport(page, 'phone');
  await expect(page.getByText('No contacts on this phone')).toBeVisible();
  await saveScreenshot('import-empty');
});

test('Square while loading', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/square/customers*', () => {});
  await openApp();
  await openImport(page, 'Square');
  await waitForSkeleton(page);
  await saveScreenshot('import-loading');
});

test('import from Square', async ({ page, openApp, simulator, saveScreenshot }) => {
  await openApp();
  await openImport(page, 'Square');
  await expect(page.getByText('Connect your Square account')).toBeVisible();
  await saveScreenshot('import-square-connect');

  await simulator.setFaults({ squareFails: true });
  await page.getByRole('button', { name: 'Connect Square' }).click();
  await answerSquareConsent(page, 'Allow');
  await expect(page.getByText('Couldn’t reach Square')).toBeVisible();
  await saveScreenshot('import-square-error');

  await simulator.setFaults({});
  await page.getByRole('button', { name: 'Retry' }).click();
  await answerSquareConsent(page, 'Allow');
  await expect(page.getByText('214 selected')).toBeVisible();
  await saveScreenshot('import-square');
});
