import { buildAddressBookEntries } from '../../dev/fakes/FakeAddressBook';
import { INDEX_LETTERS } from '../../src/contacts/listEntries';
import { expect, test } from '../support/fixtures';
import { openContactsTab } from './steps';

const ENTRY_COUNT = 10_000;
/** A screen shows about 10 rows. */
const MAX_MOUNTED_ROW_COUNT = 50;
/** Of the 50 pages between the top and the middle letter. */
const MAX_JUMP_PAGE_COUNT = 6;
const GENERATED_NAME = /^[A-Z] Customer \d+$/;

test.describe('the list of 10,000 contacts', () => {
  test.beforeEach(async ({ page, api, openApp }) => {
    const unnamedRecord = { phones: ['+14155550177'] };
    const contacts = [...buildAddressBookEntries(ENTRY_COUNT - 1), unnamedRecord];
    await api.POST('/contacts/import', { body: { source: 'device', contacts } });
    await openApp();
    await openContactsTab(page);
    await expect(page.getByText('10,000 contacts')).toBeVisible();
  });

  test('has an index that reaches every letter', async ({ page }) => {
    test.slow();
    const rail = page.getByRole('slider', { name: 'Jump to letter' });
    const letterHeight = (await rail.evaluate((node) => node.clientHeight)) / INDEX_LETTERS.length;
    const firstNames = [...buildAddressBookEntries(26).map(({ name }) => name), '(415) 555-0177'];

    for (const [index, name] of firstNames.entries()) {
      await rail.click({ position: { x: 24, y: (index + 0.5) * letterHeight } });

      await expect(page.getByText(name)).toBeInViewport();
    }
  });

  test('ends at the letter where a drag along the index ends', async ({ page }) => {
    const rail = page.getByRole('slider', { name: 'Jump to letter' });

    await rail.dragTo(rail, { sourcePosition: { x: 24, y: 4 }, steps: 13 });

    await expect(page.getByText('N Customer 00013')).toBeInViewport();
  });

  test('fetches only the pages near the letter of a jump', async ({ page }) => {
    await expect(page.getByText('A Customer 00000')).toBeVisible();
    const pageUrls = new Set<string>();
    page.on('request', (request) => {
      if (request.url().includes('/contacts?')) {
        pageUrls.add(request.url());
      }
    });

    await page.getByRole('slider', { name: 'Jump to letter' }).click();

    await expect(page.getByText('N Customer 00013')).toBeInViewport();
    expect(pageUrls.size).toBeLessThanOrEqual(MAX_JUMP_PAGE_COUNT);
  });

  test('mounts only a few screens of rows', async ({ page }) => {
    await page.getByRole('slider', { name: 'Jump to letter' }).click();
    await expect(page.getByText('N Customer 00013')).toBeInViewport();

    expect(await page.getByText(GENERATED_NAME).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
});

test('the checklist of 10,000 entries mounts only a few screens of rows', async ({
  page,
  openApp,
}) => {
  await openApp({ addressBook: { entryCount: ENTRY_COUNT } });
  await openContactsTab(page);
  await page.getByRole('button', { name: 'Import from phone' }).click();

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByText('A Customer 00000').hover();
  await page.mouse.wheel(0, 100_000);

  await expect(page.getByText(/^[B-Z] Customer \d+$/).first()).toBeAttached();
  expect(await page.getByText(GENERATED_NAME).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
