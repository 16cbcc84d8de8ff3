import { createMaximumLabels } from '../contacts/records';
import { openBlockedNumbers, openContact, openContactsTab } from '../contacts/steps';
import { createApi } from '../support/fixtures';
import { expect, test, waitForSkeleton } from '../support/screenshots';

test('contact list', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openContactsTab(page);
  await expect(page.getByRole('button', { name: 'Aaron Whitfield' })).toBeVisible();
  await saveScreenshot('contacts');

  await page.getByRole('button', { name: 'Select' }).click();
  await page.getByRole('checkbox', { name: 'Aaron Whitfield' }).click();
  await page.getByRole('checkbox', { name: 'Alice Tanaka' }).click();
  await saveScreenshot('contacts-selection');

  await page.getByRole('button', { name: 'Add labels' }).click();
  await page.getByRole('checkbox', { name: 'Landlords', exact: true }).click();
  await saveScreenshot('contacts-add-labels');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Sort: Name' }).click();
  await saveScreenshot('contacts-sort');

  await page.getByRole('radio', { name: 'Last activity' }).click();
  await expect(page.getByText('Sort: Last activity')).toBeVisible();
  await page.context().setOffline(true);
  await saveScreenshot('contacts-offline');

  await page.context().setOffline(false);
  await page.getByRole('searchbox').fill('gate');
  await expect(page.getByText('2 contacts', { exact: true })).toBeVisible();
  await saveScreenshot('contacts-search');

  await page.getByRole('searchbox').fill('Xavier');
  await expect(page.getByText('Nobody matches “Xavier”')).toBeVisible();
  await saveScreenshot('contacts-search-empty');
});

test('contact list without contacts', async ({ page, openApp, simulator, saveScreenshot }) => {
  await page.route('**/contacts/sections*', () => {});
  await openApp({ session: await simulator.createOwner() });
  await openContactsTab(page);
  await waitForSkeleton(page);
  await saveScreenshot('contacts-loading');

  await page.route('**/contacts/sections*', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await openContactsTab(page);
  await expect(page.getByText('Couldn’t load your contacts')).toBeVisible();
  await saveScreenshot('contacts-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Import from Square' })).toBeVisible();
  await saveScreenshot('contacts-empty');

  await page.getByRole('button', { name: 'New contact' }).click();
  await saveScreenshot('contact-form-new');
});

test('contact sheet and form', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openContact(page, 'Maria Alvarez');
  await expect(page.getByText(/texted|sent a photo/).first()).toBeAttached();
  await saveScreenshot('contact-sheet');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Other number 1' }).fill('(415) 555-018');
  await page.getByRole('textbox', { name: 'Other number 1' }).blur();
  await expect(page.getByText('Enter a valid number')).toBeVisible();
  await saveScreenshot('contact-form');

  await page.getByRole('textbox', { name: 'Other number 1' }).fill('(415) 555-0125');
  await expect(page.getByText('Tom Becker already has this number')).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Other number 1' })).toBeFocused();
  await saveScreenshot('contact-form-saved-number');
});

test('opted-out contact', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/contacts/*/timeline*', (route) => route.fulfill({ status: 500 }));
  await openApp();
  await openContact(page, 'Ana Ruiz');
  await expect(page.getByText('Couldn’t load the timeline')).toBeAttached();
  await saveScreenshot('contact-sheet-opted-out');
});

test('contact with extreme values', async ({
  page,
  openApp,
  simulator,
  serverUrl,
  saveScreenshot,
}) => {
  const owner = await simulator.createOwner();
  const api = createApi(serverUrl, owner.token);
  const labelIds = await createMaximumLabels(api);
  const name = 'Wolfeschlegelstein-Bergerdorff Property Management 🏠';
  const flags = { vip: true, muted: true, blocked: true };
  await api.POST('/contacts', { body: { name, phones: ['+442079460958'], labelIds, ...flags } });
  await api.POST('/contacts', { body: { name: 'ليلى الحداد', phones: ['+14155550101'] } });
  await api.POST('/contacts', { body: { name: '', phones: ['+14155550102'] } });
  await openApp({ session: owner });
  await openContactsTab(page);
  await expect(page.getByText('+48')).toBeVisible();
  await saveScreenshot('contacts-extreme');

  await page.getByRole('button', { name }).click();
  await expect(page.getByText('No calls or texts yet')).toBeAttached();
  await saveScreenshot('contact-sheet-extreme');

  await page.getByRole('button', { name: '47 more' }).click();
  await saveScreenshot('label-picker-extreme');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Edit labels' }).click();
  await expect(page.getByText('50 of 50')).toBeVisible();
  await saveScreenshot('labels-extreme');
});

test('contact that another phone deletes', async ({
  page,
  openApp,
  simulator,
  serverUrl,
  saveScreenshot,
}) => {
  const owner = await simulator.createOwner();
  const api = createApi(serverUrl, owner.token);
  const { data: contact } = await api.POST('/contacts', {
    body: { name: 'Maria Alvarez', phones: ['+14155550118'] },
  });
  await openApp({ session: owner });
  await openContact(page, 'Maria Alvarez');
  await expect(page.getByText('No calls or texts yet')).toBeAttached();
  await page.context().setOffline(true);
  await expect(page.getByText('No connection').filter({ visible: true })).toBeVisible();
  await saveScreenshot('contact-sheet-offline');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await api.DELETE('/contacts/{id}', { params: { path: { id: contact?.id ?? '' } } });
  await expect(page.getByText('Deleted on another phone')).toBeVisible();
  await saveScreenshot('contact-form-deleted');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('This contact was deleted')).toBeVisible();
  await saveScreenshot('contact-deleted');
});

test('labels', async ({ page, openApp, simulator, saveScreenshot }) => {
  await openApp();
  await openContactsTab(page);
  await page.getByRole('button', { name: 'Edit labels' }).click();
  await expect(page.getByText('Your labels')).toBeVisible();
  await saveScreenshot('labels');

  await page.getByRole('button', { name: 'Service plan' }).click();
  await saveScreenshot('label-editor');

  await openApp({ session: await simulator.createOwner() });
  await page.getByRole('tab', { name: 'Business' }).click();
  await page.getByRole('button', { name: /^Labels/ }).click();
  await expect(page.getByText('No labels yet')).toBeVisible();
  await saveScreenshot('labels-empty');
});

test('blocked numbers', async ({ page, openApp, simulator, saveScreenshot }) => {
  await openApp();
  await openBlockedNumbers(page);
  await expect(page.getByRole('button', { name: 'Unblock Brad Nolan' })).toBeVisible();
  await saveScreenshot('blocked-numbers');

  await openApp({ session: await simulator.createOwner() });
  await openBlockedNumbers(page);
  await expect(page.getByText('No blocked numbers')).toBeVisible();
  await saveScreenshot('blocked-numbers-empty');

  await page.getByRole('button', { name: 'Enter a number' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('555-0177');
  await page.getByRole('button', { name: 'Block number' }).click();
  await expect(page.getByText('Include the area code')).toBeVisible();
  await saveScreenshot('block-number');
});

test('labels and blocked numbers after a failure', async ({ page, openApp, saveScreenshot }) => {
  await page.route(/\/(labels|blocked-numbers)$/, (route) => route.fulfill({ status: 500 }));
  await openApp();
  await openContactsTab(page);
  await page.getByRole('button', { name: 'Edit labels' }).click();
  await expect(page.getByText('Couldn’t load your labels')).toBeVisible();
  await saveScreenshot('labels-error');

  await page.getByRole('button', { name: 'Back' }).click();
  await openBlockedNumbers(page);
  await expect(page.getByText('Couldn’t load your blocked numbers')).toBeVisible();
  await saveScreenshot('blocked-numbers-error');
});
