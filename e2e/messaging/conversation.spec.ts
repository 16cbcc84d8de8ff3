import { CUSTOMER, expect, test } from '../support/messaging';

const HOUR_MS = 3_600_000;

test.describe('a new conversation', () => {
  test.beforeEach(async ({ openApp, messagesPage }) => {
    await openApp();
    await messagesPage.startConversation();
  });

  test('a text is delivered and its answer appears below it', async ({
    messagesPage,
    receiveText,
  }) => {
    await messagesPage.sendText('Is 4 PM OK?');
    await expect(messagesPage.getText(/^Delivered/)).toBeVisible();

    await receiveText('See you then');

    await expect.poll(() => messagesPage.listBodies()).toEqual(['Is 4 PM OK?', 'See you then']);
  });

  test('a text to a formatted number and its answer from E.164 share one row', async ({
    messagesPage,
    receiveText,
  }) => {
    await messagesPage.sendText('Is 4 PM OK?');
    await messagesPage.getButton('Back').click();
    await expect(messagesPage.getRow('You: Is 4 PM OK?')).toBeVisible();

    await receiveText('See you then');

    await expect(messagesPage.getRow(CUSTOMER.formatted)).toHaveText([/See you then/]);
  });

  test('a refused text shows the reason and is sent by Retry', async ({
    simulator,
    messagesPage,
    listSentBodies,
  }) => {
    await simulator.setFaults({ rejectedNumbers: [CUSTOMER.e164] });
    await messagesPage.sendText('Same gate code?');
    await expect(messagesPage.getText('This number can’t receive texts.')).toBeVisible();
    await simulator.setFaults({});

    await messagesPage.getButton('Retry').click();

    await expect(messagesPage.getText(/^Delivered/)).toBeVisible();
    expect(await listSentBodies()).toEqual(['Same gate code?']);
  });

  test('1,600 accented characters are sent intact', async ({ messagesPage, listSentBodies }) => {
    await messagesPage.sendText('é'.repeat(1600));

    await expect.poll(listSentBodies).toEqual(['é'.repeat(1600)]);
  });

  test('1,601 characters cannot be sent', async ({ messagesPage }) => {
    await messagesPage.composer.fill('é'.repeat(1601));

    await expect(messagesPage.getText('Too long to send · 1,601/1,600')).toBeVisible();
    await expect(messagesPage.getButton('Send')).toBeDisabled();
  });

  test('a received text is shown without its NUL', async ({ messagesPage, receiveText }) => {
    await receiveText('mail ana\u0000example.com');

    await expect.poll(() => messagesPage.listBodies()).toEqual(['mail anaexample.com']);
  });

  test('a question stays above its answer when the phone’s clock is an hour fast', async ({
    page,
    messagesPage,
    receiveText,
  }) => {
    await page.clock.setSystemTime(Date.now() + HOUR_MS);
    await messagesPage.sendText('Is 4 PM OK?');
    await expect(messagesPage.getText(/^(Sent|Delivered) \d/)).toBeVisible();

    await receiveText('See you then');

    await expect.poll(() => messagesPage.listBodies()).toEqual(['Is 4 PM OK?', 'See you then']);
  });

  test('a number in a text opens Shopbell’s dialer', async ({
    page,
    messagesPage,
    receiveText,
  }) => {
    await receiveText('Call my husband at 415.555.0125');

    await page.getByRole('link', { name: '415.555.0125' }).click();

    await expect(messagesPage.getText('(415) 555-0125')).toBeVisible();
  });

  test('a new saved reply can be inserted and sent', async ({
    page,
    messagesPage,
    listSentBodies,
  }) => {
    await messagesPage.getButton('Saved replies').click();
    await messagesPage.getButton('New saved reply').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Warranty');
    await page.getByRole('textbox', { name: 'Reply text' }).fill('Our work is covered for a year.');
    await messagesPage.getButton('Save reply').click();

    await messagesPage.getButton('Saved replies').click();
    await page.getByRole('button', { name: 'Warranty' }).click();
    await messagesPage.getButton('Send').click();

    await expect.poll(listSentBodies).toEqual(['Our work is covered for a year.']);
  });
});

test('a pasted number with invisible format characters is accepted', async ({
  page,
  openApp,
  messagesPage,
  simulator,
  owner,
}) => {
  await openApp();
  await messagesPage.getButton('New text').click();
  await page.getByRole('textbox', { name: 'To' }).fill('\u2068+1 415-555-0104\u2069');

  await messagesPage.sendText('Hello');

  await expect
    .poll(() => simulator.listSentTexts(owner.e164))
    .toMatchObject([{ to: '+14155550104' }]);
});

test('a text from an area code that the metadata lacks can be answered', async ({
  openApp,
  messagesPage,
  receiveText,
  simulator,
  owner,
}) => {
  await receiveText('Are you open?', { from: '+18615550106' });
  await openApp();
  await messagesPage.getRow('(861) 555-0106').click();

  await messagesPage.sendText('Until 6');

  await expect
    .poll(() => simulator.listSentTexts(owner.e164))
    .toMatchObject([{ to: '+18615550106' }]);
});

test.describe('an unknown number', () => {
  test.beforeEach(async ({ openApp, messagesPage, receiveText }) => {
    await receiveText('Could I get a quote?');
    await openApp();
    await messagesPage.getRow(CUSTOMER.formatted).click();
  });

  test('Block removes the conversation from Messages', async ({ page, messagesPage }) => {
    await messagesPage.getButton('Block').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
    await expect(messagesPage.getButton('Unblock')).toBeVisible();

    await messagesPage.getButton('Back').click();

    await expect(messagesPage.getText('No conversations yet')).toBeVisible();
  });

  test('Add contact names the conversation', async ({ page, messagesPage }) => {
    await messagesPage.getButton('Add contact').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Dana Brooks');
    await messagesPage.getButton('Save').click();

    await expect(page.getByRole('button', { name: 'Dana Brooks' })).toBeVisible();
    await expect(messagesPage.getBubble('Could I get a quote?')).toBeVisible();
  });
});
