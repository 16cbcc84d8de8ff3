import type { Page } from '@playwright/test';

import { FAKE_PUSH_TOKEN } from '../../dev/fakes/FakePushService';
import { LAUNCH_PUSH_KEY } from '../../dev/preview/storageKeys';
import { createCampaign, createClients, MARIA, MARIA_NUMBER } from '../campaigns/records';
import { expect, test } from '../support/fixtures';
import type { Simulator } from '../support/Simulator';

/** Waits for the server's push with `body`, then restarts the app as a tap on it would. */
async function launchFromPush(page: Page, simulator: Simulator, body: string) {
  const findPush = async () =>
    (await simulator.listPushes(FAKE_PUSH_TOKEN)).find((push) => push.body === body);
  await expect.poll(findPush).toBeDefined();
  const item = { key: LAUNCH_PUSH_KEY, value: JSON.stringify(await findPush()) };
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), item);
  await page.reload();
}

test.beforeEach(async ({ page, openApp }) => {
  await Promise.all([page.waitForResponse('**/devices'), openApp()]);
});

test('a tap on a text’s push starts the app in its conversation', async ({
  page,
  owner,
  simulator,
}) => {
  const body = 'The basement is flooding';
  await simulator.sendText({ from: MARIA_NUMBER, to: owner.e164, body });

  await launchFromPush(page, simulator, body);

  await expect(page.getByRole('article', { name: body })).toBeVisible();
});

test('a tap on a finished campaign’s push starts the app at its results', async ({
  page,
  api,
  simulator,
}) => {
  const labelIds = [await createClients(api, [MARIA])];
  await createCampaign(api, { name: 'Storm notice', labelIds }, { ignoreQuietHours: true });

  await launchFromPush(page, simulator, 'Storm notice: 1 of 1 sent.');

  await expect(page.getByRole('group', { name: 'Sent 1' })).toBeVisible();
});
