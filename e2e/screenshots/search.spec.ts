import { openSearch } from '../search/steps';
import { expect, test, waitForSkeleton } from '../support/screenshots';

test('Search', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  const searchField = await openSearch(page);
  await saveScreenshot('search-start');

  await searchField.fill('water');
  await expect(page.getByRole('button', { name: 'Call Nina Waters' })).toBeVisible();
  await saveScreenshot('search-results');

  await page.getByRole('radio', { name: 'Voicemail' }).click();
  await saveScreenshot('search-voicemail');

  await searchField.fill('415 555 0177');
  await expect(page.getByText('Not in your contacts')).toBeVisible();
  await saveScreenshot('search-number');

  await searchField.fill('sump pump');
  await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();
  await saveScreenshot('search-empty');

  await page.context().setOffline(true);
  await searchField.fill('heater');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await saveScreenshot('search-offline');
});

test('Search without a response', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/search?query=water', () => {});
  await page.route('**/search?query=heater', (route) => route.fulfill({ status: 503 }));
  await openApp();
  const searchField = await openSearch(page);

  await searchField.fill('water');
  await waitForSkeleton(page);
  await saveScreenshot('search-loading');

  await searchField.fill('heater');
  await expect(page.getByRole('heading', { name: 'Couldn’t search' })).toBeVisible();
  await saveScreenshot('search-error');
});
