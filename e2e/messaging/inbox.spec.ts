import { CUSTOMER, expect, test } from '../support/messaging';

const MARIA = { name: 'Maria Alvarez', phones: ['+14155550118'] };

test.describe('with two conversations', () => {
  test.beforeEach(async ({ api, openApp, messagesPage, receiveText }) => {
    const { data: label } = await api.POST('/labels', {
      body: { name: 'Clients', color: '#3572F0' },
    });
    await api.POST('/contacts', { body: { ...MARIA, vip: true, labelIds: label && [label.id] } });
    await receiveText('It’s dripping again.', { from: MARIA.phones[0] });
    await receiveText('Free today?', { from: MARIA.phones[0] });
    await receiveText('Could I get a quote?');
    await openApp();
    await expect(messagesPage.getRow(MARIA.name)).toBeVisible();
  });

  for (const chipName of ['VIP', 'Clients']) {
    test(`the ${chipName} chip hides other senders`, async ({ page, messagesPage }) => {
      await page.getByRole('radio', { name: chipName }).click();

      await expect(messagesPage.getRow(CUSTOMER.formatted)).toBeHidden();
      await expect(messagesPage.getRow(MARIA.name)).toBeVisible();
    });
  }

  for (const chipName of ['Unread', 'Needs reply']) {
    test(`an answered conversation leaves ${chipName}`, async ({ page, messagesPage }) => {
      await page.getByRole('radio', { name: chipName }).click();
      await messagesPage.getRow(MARIA.name).click();

      await messagesPage.sendText('I can be there at 4.');
      await messagesPage.getButton('Back').click();

      await expect(messagesPage.getRow(CUSTOMER.formatted)).toBeVisible();
      await expect(messagesPage.getRow(MARIA.name)).toBeHidden();
    });
  }

  test('a swipe reveals Read, which lowers the tab’s badge', async ({ page, messagesPage }) => {
    await expect(page.getByRole('tab', { name: 'Messages, 2 unread' })).toBeVisible();

    await messagesPage.swipeRight(messagesPage.getRow(MARIA.name));
    await messagesPage.getButton('Read').click();

    await expect(page.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  });

  test('Mute adds the muted icon', async ({ messagesPage }) => {
    const row = messagesPage.getRow(MARIA.name);

    await messagesPage.chooseAction(row, 'Mute');

    await expect(row.getByRole('img', { name: 'Muted' })).toBeVisible();
  });

  test('rows and texts are readable after a cold start without the server', async ({
    page,
    serverUrl,
    messagesPage,
  }) => {
    await messagesPage.getRow(MARIA.name).click();
    await messagesPage.waitUntilCached('dripping again');
    await page.route(`${serverUrl}/**`, (route) => route.abort());

    await page.reload();
    await messagesPage.getRow(MARIA.name).click();

    await expect(messagesPage.getText('Can’t reach Shopbell')).toBeVisible();
    await expect(messagesPage.getBubble('It’s dripping again.')).toBeVisible();
  });

  test('a slow server leaves the cached rows below a banner', async ({
    page,
    serverUrl,
    messagesPage,
  }) => {
    await messagesPage.waitUntilCached(MARIA.name);
    await page.route(`${serverUrl}/**`, () => {});

    await page.reload();

    await expect(messagesPage.getText('Slow connection')).toBeVisible();
    await expect(messagesPage.getRow(MARIA.name)).toBeVisible();
  });
});

test('a text that arrives while the socket is down appears once after the reconnection', async ({
  page,
  openApp,
  messagesPage,
  receiveText,
}) => {
  let isSocketDown = true;
  await page.routeWebSocket(/events$/, (socket) =>
    isSocketDown ? socket.close() : socket.connectToServer(),
  );
  await openApp();
  await expect(messagesPage.getText('No conversations yet')).toBeVisible();

  await receiveText('Could I get a quote?');
  isSocketDown = false;

  await expect(page.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await expect(messagesPage.getRow('Could I get a quote? 1 unread')).toHaveCount(1);
});

test('scrolling loads the conversations beyond the first page', async ({
  openApp,
  messagesPage,
  receiveText,
}) => {
  for (let number = 100; number < 160; number++) {
    await receiveText(`Text #${number}`, { from: `+14155550${number}` });
  }
  await openApp();
  await expect(messagesPage.getRow('Text #159')).toBeVisible();

  await messagesPage.scrollTo(messagesPage.getRow('Text #100'), 'down');

  await expect(messagesPage.getRow('Text #100')).toHaveCount(1);
});
