import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

async function callLine(page: Page, voice: string) {
  await page.getByLabel('What the customer says').selectOption({ label: voice });
  await page.getByRole('button', { name: 'Call the line' }).click();
}

test.beforeEach(async ({ page, api, owner, serverUrl }) => {
  await api.PUT('/availability', { body: { dndOn: true } });
  await page.goto(`${serverUrl}/dev`);
  await expect(page.getByLabel('Business line')).toHaveValue(owner.e164);
});

test('a clip is left as a voicemail with its transcript', async ({ page, api }) => {
  const transcript = 'Hi, please call me back. Thanks.';

  await callLine(page, transcript);

  await expect
    .poll(async () => (await api.GET('/voicemails')).data?.items)
    .toMatchObject([{ transcript }]);
});

test('the microphone passes screening', async ({ page, api }) => {
  await api.PUT('/availability', { body: { dndOn: false, screening: 'ask_name' } });

  await callLine(page, 'Use my microphone');

  await expect
    .poll(async () => (await api.GET('/calls/live')).data?.items)
    .toMatchObject([{ state: 'ringing' }]);
});
