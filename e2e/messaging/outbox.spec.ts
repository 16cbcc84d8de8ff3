import type { BrowserContext, Page } from '@playwright/test';

import { SESSION_KEY } from '../../dev/preview/storageKeys';
import { CUSTOMER, expect, test } from '../support/messaging';
import { buildJpeg } from '../support/photos';

/** Restarts the offline app. The browser is online only to load the bundle, with the API blocked. */
async function reloadOffline(page: Page, serverUrl: string) {
  await page.route(`${serverUrl}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await page.getByRole('tablist').waitFor();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

async function restartNetwork(context: BrowserContext) {
  await context.setOffline(true);
  await context.setOffline(false);
}

test.beforeEach(async ({ openApp, messagesPage }) => {
  await openApp();
  await messagesPage.startConversation();
  await messagesPage.waitUntilCached(CUSTOMER.e164);
});

test('acceptance 11: queued texts survive a restart and are sent in order', async ({
  page,
  context,
  serverUrl,
  messagesPage,
  listSentBodies,
}) => {
  const bodies = ['On my way', 'Ten minutes out', 'At the gate'];
  await context.setOffline(true);
  for (const body of bodies) {
    await messagesPage.sendText(body);
  }

  await reloadOffline(page, serverUrl);
  await messagesPage.getRow('Queued · At the gate').click();
  await expect(messagesPage.getText('Queued')).toBeVisible();
  await context.setOffline(false);

  await expect(messagesPage.getText('Queued')).toHaveCount(0);
  expect(await listSentBodies()).toEqual(bodies);
  expect(await messagesPage.listBodies()).toEqual(bodies);
});

test('a queued photo survives a restart', async ({
  page,
  context,
  serverUrl,
  messagesPage,
  simulator,
  owner,
}) => {
  await context.setOffline(true);
  await messagesPage.attachPhoto(await buildJpeg(page, { width: 400, height: 300 }));
  await messagesPage.sendText('Here it is');

  await reloadOffline(page, serverUrl);
  await expect(messagesPage.getRow('Queued · Photo · Here it is')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => simulator.listSentTexts(owner.e164))
    .toMatchObject([{ body: 'Here it is', mediaUrls: [expect.any(String)] }]);
});

test('a queued text survives a 401 and is sent after the next sign-in', async ({
  page,
  context,
  api,
  simulator,
  owner,
  messagesPage,
  listSentBodies,
}) => {
  await context.setOffline(true);
  await messagesPage.sendText('On my way');
  await api.POST('/auth/sign-out');
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'e-mail' })).toBeVisible();

  const session = JSON.stringify(await simulator.createSession(owner.email));
  await page.evaluate((item) => localStorage.setItem(...item), [SESSION_KEY, session] as const);
  await page.reload();

  await expect.poll(listSentBodies).toEqual(['On my way']);
});

test('after two reconnections the queued text is sent once and the failed one waits', async ({
  context,
  simulator,
  messagesPage,
  listSentBodies,
}) => {
  await simulator.setFaults({ rejectedNumbers: [CUSTOMER.e164] });
  await messagesPage.sendText('Failed earlier');
  await expect(messagesPage.getButton('Retry')).toBeVisible();
  await simulator.setFaults({});
  await context.setOffline(true);
  await messagesPage.sendText('Queued just now');

  await restartNetwork(context);
  await restartNetwork(context);

  await expect(messagesPage.getText(/^Delivered/)).toBeVisible();
  await expect(messagesPage.getButton('Retry')).toBeVisible();
  expect(await listSentBodies()).toEqual(['Queued just now']);
});

test('a text whose response is lost is sent once, although Retry and the outbox both run', async ({
  page,
  serverUrl,
  messagesPage,
  listSentBodies,
}) => {
  // The server handles every request, and no response arrives. The route stays registered, because
  // Playwright reports no event for a request that starts while interception is being turned off.
  let isLosingResponses = true;
  await page.route(`${serverUrl}/**`, async (route) => {
    if (!isLosingResponses) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await messagesPage.sendText('On my way');
  await expect.poll(listSentBodies).toEqual(['On my way']);

  await messagesPage.chooseAction(messagesPage.getBubble('On my way'), 'Retry');
  await page.waitForEvent('requestfailed', (request) => request.url().endsWith('/messages'));
  const response = page.waitForResponse(`${serverUrl}/messages`, { timeout: 60_000 });
  isLosingResponses = false;
  await response;

  await expect(messagesPage.getText(/^Delivered/)).toBeVisible();
  expect(await messagesPage.listBodies()).toEqual(['On my way']);
  expect(await listSentBodies()).toEqual(['On my way']);
});
