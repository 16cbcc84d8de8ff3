import type { Route } from '@playwright/test';

import { CUSTOMER, expect, test } from '../support/messaging';

const TEXT_COUNT = 120;

function buildBody(number: number): string {
  return `Text #${number}.${' It wraps onto more lines.'.repeat(number % 4)}`;
}

test.beforeEach(async ({ openApp, messagesPage, receiveText }) => {
  for (let number = 1; number <= TEXT_COUNT; number++) {
    await receiveText(buildBody(number));
  }
  await openApp();
  await messagesPage.getRow(CUSTOMER.formatted).click();
  await expect(messagesPage.getBubble(`#${TEXT_COUNT}.`)).toBeInViewport({ ratio: 1 });
});

test('an older page loads without moving the visible texts', async ({ page, messagesPage }) => {
  const olderPageRoute = new Promise<Route>((resolve) => page.route(/timeline\?cursor/, resolve));
  const oldestLoadedBubble = messagesPage.getBubble('#71.');
  await messagesPage.scrollTo(oldestLoadedBubble, 'up');
  const getTop = async () => (await oldestLoadedBubble.boundingBox())?.y;
  const expectedTop = await getTop();

  await (await olderPageRoute).continue();

  await expect(messagesPage.getBubble('#70.')).toBeVisible();
  await expect.poll(getTop).toBe(expectedTop);
});

test('scrolling up reaches the first text', async ({ messagesPage }) => {
  await messagesPage.scrollTo(messagesPage.getBubble('#1.'), 'up');

  await expect(messagesPage.getText('Today')).toBeVisible();
});

test('a received text is followed at the end of the list', async ({
  messagesPage,
  receiveText,
}) => {
  await receiveText('Still there?');

  await expect(messagesPage.getBubble('Still there?')).toBeInViewport({ ratio: 1 });
});

test('a received text does not move the older texts that the owner is reading', async ({
  messagesPage,
  receiveText,
}) => {
  const bubble = messagesPage.getBubble('#100.');
  await messagesPage.scrollTo(bubble, 'up');
  const expectedBox = await bubble.boundingBox();

  await receiveText('Still there?');

  await expect(messagesPage.getBubble('Still there?')).toBeAttached();
  await expect.poll(() => bubble.boundingBox()).toEqual(expectedBox);
});

test('the latest text stays in view when the list shrinks, as for a keyboard', async ({
  page,
  messagesPage,
}) => {
  await page.setViewportSize({ width: 390, height: 520 });

  await expect(messagesPage.getBubble(`#${TEXT_COUNT}.`)).toBeInViewport({ ratio: 1 });
});

test('sending from an older position returns to the end', async ({ messagesPage }) => {
  await messagesPage.scrollTo(messagesPage.getBubble('#80.'), 'up');

  await messagesPage.sendText('On my way');

  await expect(messagesPage.getBubble('On my way')).toBeInViewport({ ratio: 1 });
});
