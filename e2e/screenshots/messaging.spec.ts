import { readFile } from 'node:fs/promises';

import type { Route } from '@playwright/test';

import { createMaximumLabels } from '../contacts/records';
import { createApi } from '../support/fixtures';
import { MessagesPage } from '../support/messaging';
import { test as base, expect, waitForSkeleton } from '../support/screenshots';

const MARIA_NUMBER = '+14155550118';
const THREADS_URL = /\/threads(\?|$)/;
const TIMELINE_URL = /\/timeline/;
const SAVED_REPLIES_URL = /\/saved-replies$/;

const test = base.extend<{ messagesPage: MessagesPage }>({
  messagesPage: ({ page }, use) => use(new MessagesPage(page)),
});

test('Messages and a conversation', async ({
  page,
  context,
  simulator,
  openApp,
  messagesPage,
  saveScreenshot,
}) => {
  await openApp();
  await messagesPage.getRow('James Okafor').click();
  await messagesPage.composer.fill('The repipe comes to $2,400 with parts and labor.');
  await messagesPage.getButton('Back').click();
  await saveScreenshot('messages');

  await messagesPage.swipeRight(messagesPage.getRow('Priya Nair'));
  await saveScreenshot('messages-swipe');
  await messagesPage.getButton('Hide actions').click({ position: { x: 20, y: 20 } });

  await messagesPage.getRow('Maria Alvarez').click();
  await messagesPage.sendText('That’s the trap seal. Easy fix.');
  await messagesPage.sendText('I can be there at 4.');
  await expect(messagesPage.getText(/^(Queued|Sent \d)/)).toHaveCount(0);
  await simulator.setFaults({ rejectedNumbers: [MARIA_NUMBER] });
  await messagesPage.sendText('Same gate code?');
  await expect(messagesPage.getButton('Retry')).toBeVisible();
  await page.route(/\/messages$/, () => {});
  await messagesPage.sendText('Put a bucket under it for now.');
  await saveScreenshot('conversation');

  await messagesPage.getButton('Photo').click();
  await saveScreenshot('photo-viewer');
  await messagesPage.getButton('Close').click();

  await context.setOffline(true);
  await saveScreenshot('conversation-offline');
  await messagesPage.getButton('Back').click();
  await saveScreenshot('messages-offline');
});

test('an unknown number and saved replies', async ({
  page,
  openApp,
  messagesPage,
  saveScreenshot,
}) => {
  await openApp();
  await messagesPage.getRow('(415) 555-0177').click();
  await messagesPage.getButton('Saved replies').click();
  await expect(messagesPage.getText('Free estimate')).toBeVisible();
  await saveScreenshot('saved-replies-sheet');

  await messagesPage.getButton('Edit').click();
  await saveScreenshot('saved-replies');

  await messagesPage.getRow('Free estimate').click();
  await saveScreenshot('saved-reply-form');

  await messagesPage.getButton('Cancel').click();
  await page.context().setOffline(true);
  await expect(messagesPage.getText('No connection')).toBeVisible();
  await saveScreenshot('saved-replies-offline');
});

test('Saved replies when empty', async ({
  page,
  simulator,
  openApp,
  messagesPage,
  saveScreenshot,
}) => {
  await openApp({ session: await simulator.createOwner() });
  await page.getByRole('tab', { name: 'Business' }).click();
  await messagesPage.getRow('Saved replies').click();
  await expect(messagesPage.getText('No saved replies yet')).toBeVisible();
  await saveScreenshot('saved-replies-empty');
});

test('New text', async ({ page, openApp, messagesPage, saveScreenshot }) => {
  await openApp();
  await messagesPage.getButton('New text').click();
  await page.getByRole('textbox', { name: 'To' }).fill('Mar');
  await expect(messagesPage.getText(/^\d matches/)).toBeVisible();
  await saveScreenshot('new-text');

  await page.getByRole('textbox', { name: 'To' }).fill('555-0199');
  await messagesPage.sendText('Hi, it’s Sam from Harbor Plumbing.');
  await expect(page.getByText('No contact matches')).toBeVisible();
  await saveScreenshot('new-text-invalid');

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'To' }).fill('415 555 0199');
  await expect(messagesPage.getButton('Text (415) 555-0199')).toBeVisible();
  await saveScreenshot('new-text-offline');
});

test('loading and errors', async ({ page, openApp, messagesPage, saveScreenshot }) => {
  async function saveFailingLoad(url: RegExp, name: string, startLoad: () => Promise<void>) {
    const pendingRoutes: Route[] = [];
    const rejectRoute = (route: Route) => route.fulfill({ status: 500 });
    await page.route(url, (route) => pendingRoutes.push(route));
    await startLoad();
    await waitForSkeleton(page);
    await saveScreenshot(`${name}-loading`);

    await page.route(url, rejectRoute);
    await Promise.all(pendingRoutes.map(rejectRoute));
    await expect(messagesPage.getButton('Retry')).toBeVisible();
    await saveScreenshot(`${name}-error`);
    await page.unrouteAll();
  }

  await saveFailingLoad(THREADS_URL, 'messages', openApp);
  await messagesPage.getButton('Retry').click();
  await saveFailingLoad(TIMELINE_URL, 'conversation', () =>
    messagesPage.getRow('Priya Nair').click(),
  );
  await saveFailingLoad(SAVED_REPLIES_URL, 'saved-replies', async () => {
    await openApp();
    await page.getByRole('tab', { name: 'Business' }).click();
    await messagesPage.getRow('Saved replies').click();
  });
});

test('a new line with unusual texts', async ({
  page,
  simulator,
  serverUrl,
  openApp,
  messagesPage,
  saveScreenshot,
}) => {
  const session = await simulator.createOwner();
  const parties = { from: MARIA_NUMBER, to: session.e164 };
  await openApp({ session });
  await expect(messagesPage.getText('No conversations yet')).toBeVisible();
  await saveScreenshot('messages-empty');

  await createApi(serverUrl, session.token).POST('/contacts', {
    body: { name: 'Maximiliana Featherstonehaugh-Cholmondeley', phones: [MARIA_NUMBER], vip: true },
  });
  await messagesPage.startConversation(MARIA_NUMBER);
  await expect(messagesPage.getText('Start the conversation')).toBeVisible();
  await saveScreenshot('conversation-empty');

  await simulator.sendText({ ...parties, body: '', imageCount: 3, fileCount: 1 });
  await simulator.sendText({ ...parties, body: 'See example.com/heater or call 415-555-0125 🙏' });
  await simulator.sendText({
    ...parties,
    body: 'هل يمكنك الحضور اليوم؟ السخان يسرّب الماء منذ الصباح.',
  });
  await simulator.sendText({ ...parties, body: 'Cancel' });
  await expect(messagesPage.getText('Opted out')).toBeVisible();
  await saveScreenshot('conversation-attachments');

  await page.route(/\/messages$/, (route) =>
    route.fulfill({ status: 429, json: { code: 'daily_limit_reached' } }),
  );
  await messagesPage.sendText('Did you mean your 3 PM appointment?');
  await messagesPage.attachPhoto(await readFile('assets/icon.png'));
  await messagesPage.composer.fill('The repipe includes all parts. '.repeat(52));
  await expect(messagesPage.getButton('Remove photo 1')).toBeVisible();
  await saveScreenshot('conversation-limits');

  await page.route(/\/attachments$/, () => {});
  await messagesPage.sendText('Our new logo');
  await messagesPage.attachPhoto(Buffer.from('not a JPEG'));
  await expect(messagesPage.getButton('OK')).toBeVisible();
  await saveScreenshot('conversation-upload');

  await openApp({ session, isPushDenied: true });
  await page.getByRole('radio', { name: 'Unread' }).click();
  await expect(messagesPage.getButton('Clear filter')).toBeVisible();
  await saveScreenshot('messages-empty-filter');
});

test('long names, 50 labels and the longest text', async ({
  simulator,
  serverUrl,
  openApp,
  messagesPage,
  saveScreenshot,
}) => {
  const session = await simulator.createOwner();
  const api = createApi(serverUrl, session.token);
  const labelIds = await createMaximumLabels(api);
  const customers = [
    {
      name: 'عبد الرحمن بن محمد الهاشمي',
      body: 'هل يمكنك الحضور اليوم؟ السخان يسرّب الماء منذ الصباح.',
    },
    { name: '🌸 Zoë’s Flowers 🌷', body: '🙏🔧💧' },
    {
      name: 'Maximiliana Featherstonehaugh-Cholmondeley',
      body: 'The heater knocks. '.repeat(85).slice(0, 1600),
    },
  ];
  for (const [index, { name, body }] of customers.entries()) {
    const from = `+1415555012${index}`;
    await api.POST('/contacts', {
      body: { name, phones: [from], vip: true, muted: true, labelIds },
    });
    await simulator.sendText({ from, to: session.e164, body });
  }
  await openApp({ session });
  await expect(messagesPage.getRow('Maximiliana')).toBeVisible();
  await saveScreenshot('messages-long-content');

  await messagesPage.getRow('Maximiliana').click();
  await expect(messagesPage.getBubble('The heater knocks.')).toBeVisible();
  await saveScreenshot('conversation-long-content');

  await messagesPage.getButton('Saved replies').click();
  await expect(messagesPage.getText(/^Save the answers/)).toBeVisible();
  await saveScreenshot('saved-replies-sheet-empty');
});
