import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { VOICEMAIL_TIMEOUT_MS } from '../voicemail/steps';
import { openBlockedNumbers, openContact, openContactsTab } from './steps';

const MAIN_NUMBER = '+14155550118';
const OTHER_NUMBER = '+14155550183';
const MARIA = { name: 'Maria Alvarez', phones: [MAIN_NUMBER, OTHER_NUMBER] };

/** A list recycles its rows, so their order in the document is not their order on screen. */
function getTopOffset(row: Locator): Promise<number> {
  return row.evaluate((element) => element.getBoundingClientRect().top);
}

test('saving an unknown number from its conversation links its history', async ({
  page,
  owner,
  simulator,
  openApp,
}) => {
  await simulator.sendText({ from: MAIN_NUMBER, to: owner.e164, body: 'Free today?' });
  await openApp();
  await page.getByRole('button', { name: /Free today\?/ }).click();

  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Maria Alvarez');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('button', { name: /^Maria Alvarez/ }).click();
  await expect(page.getByRole('button', { name: /Maria texted.*Free today\?/ })).toBeVisible();
});

test('the timeline merges the texts and voicemails of every number, newest first', async ({
  page,
  api,
  owner,
  simulator,
  openApp,
}) => {
  await api.POST('/contacts', { body: MARIA });
  await api.PUT('/availability', {
    body: { officeHoursEnabled: true, weekly: [], offHoursAction: 'voicemail' },
  });
  await simulator.sendText({ from: MAIN_NUMBER, to: owner.e164, body: 'Free today?' });
  await openApp();
  await openContact(page, 'Maria Alvarez');

  await simulator.startCall({ from: OTHER_NUMBER, to: owner.e164, transcript: 'It is dripping.' });

  const voicemailRow = page.getByRole('button', { name: /^Voicemail ·.*It is dripping/ });
  const textRow = page.getByRole('button', { name: /^Maria texted.*Free today/ });
  await expect(voicemailRow).toBeVisible({ timeout: VOICEMAIL_TIMEOUT_MS });
  expect(await getTopOffset(voicemailRow)).toBeLessThan(await getTopOffset(textRow));
});

test('the timeline loads older pages while scrolling', async ({
  page,
  api,
  owner,
  simulator,
  openApp,
}) => {
  await api.POST('/contacts', { body: MARIA });
  for (let index = 0; index < 55; index++) {
    await simulator.sendText({ from: MAIN_NUMBER, to: owner.e164, body: `Text ${index}` });
  }
  await openApp();
  await openContact(page, 'Maria Alvarez');
  await page.getByRole('heading', { name: 'Timeline' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Text 0')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('deleting a contact keeps its texts under the number', async ({
  page,
  api,
  owner,
  simulator,
  openApp,
}) => {
  await api.POST('/contacts', { body: MARIA });
  await simulator.sendText({ from: MAIN_NUMBER, to: owner.e164, body: 'Free today?' });
  await openApp();
  await openContact(page, 'Maria Alvarez');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: 'Delete contact' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByRole('button', { name: /\(415\) 555-0118.*Free today/ })).toBeVisible();
});

test('a text from a blocked contact is readable from Blocked numbers', async ({
  page,
  api,
  owner,
  simulator,
  openApp,
}) => {
  await api.POST('/contacts', { body: { ...MARIA, blocked: true } });
  await simulator.sendText({ from: OTHER_NUMBER, to: owner.e164, body: 'Call me back' });
  await openApp();
  await openBlockedNumbers(page);

  await page.getByRole('button', { name: '(415) 555-0183' }).click();

  await expect(page.getByText('Call me back')).toBeVisible();
});

test('a label created for several contacts filters the list', async ({ page, api, openApp }) => {
  await api.POST('/contacts', { body: MARIA });
  await api.POST('/contacts', { body: { name: 'Ben Carter', phones: ['+14155550149'] } });
  await api.POST('/contacts', { body: { name: 'Tom Becker', phones: ['+14155550125'] } });
  await openApp();
  await openContactsTab(page);
  await page.getByRole('button', { name: 'Select' }).click();
  await page.getByRole('checkbox', { name: 'Ben Carter' }).click();
  await page.getByRole('checkbox', { name: 'Maria Alvarez' }).click();

  await page.getByRole('button', { name: 'Add labels' }).click();
  await page.getByRole('button', { name: 'New label' }).click();
  await page.getByRole('textbox', { name: 'Label name' }).fill('Clients');
  await page.getByRole('button', { name: 'Save label' }).click();
  await page.getByRole('button', { name: 'Add to 2 contacts' }).click();
  await page.getByRole('radio', { name: 'Clients' }).click();

  await expect(page.getByText('2 contacts', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tom Becker' })).toBeHidden();
});
