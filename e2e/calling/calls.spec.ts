import { expect, test } from '../support/fixtures';
import {
  answerCall,
  connectInboundCall,
  CUSTOMER_NUMBER,
  dialCustomer,
  getCurrentCall,
  getCustomerCall,
  getIncomingCall,
  openCallsTab,
} from './steps';

const MESSAGE = 'Hi, please call me back. Thanks.';

test.beforeEach(({ openApp }) => openApp());

test('hanging up ends the call for the customer', async ({ page, simulator, owner }) => {
  const id = await connectInboundCall(page, simulator, owner);

  await page.getByRole('button', { name: 'Hang up' }).click();

  await expect.poll(() => getCustomerCall(simulator, id)).toMatchObject({ state: 'ended' });
});

test('the call screen closes when the customer hangs up', async ({ page, simulator, owner }) => {
  const id = await connectInboundCall(page, simulator, owner);

  await simulator.endCall(id);

  await expect(getCurrentCall(page)).toBeHidden();
});

test('a declined caller leaves a voicemail', async ({ page, simulator, owner }) => {
  await openCallsTab(page);
  await simulator.startCall({ from: CUSTOMER_NUMBER, to: owner.e164, transcript: MESSAGE });

  await page.getByRole('button', { name: 'Decline' }).click();

  await expect(page.getByText('Declined · Voicemail')).toBeVisible();
});

test('Reply with text sends the chosen text to the caller', async ({ page, simulator, owner }) => {
  const body = 'On my way. See you soon.';
  await simulator.startCall({ from: CUSTOMER_NUMBER, to: owner.e164 });

  await page.getByRole('button', { name: 'Reply with text' }).click();
  await page.getByRole('button', { name: body }).click();

  await expect
    .poll(() => simulator.listSentTexts(owner.e164))
    .toMatchObject([{ to: CUSTOMER_NUMBER, body }]);
});

test('a busy number can be called again', async ({ page, simulator, owner }) => {
  const id = await dialCustomer(page, simulator, owner);
  await simulator.sendRequest('POST', `/calls/${id}/busy`);
  await expect(getCurrentCall(page)).toContainText('Line busy');

  await page.getByRole('button', { name: 'Call again' }).click();

  await expect(getCurrentCall(page)).toContainText('Ringing…');
});

test('swiping a missed call reveals Call back, which dials it', async ({
  page,
  simulator,
  owner,
}) => {
  const { id } = await simulator.startCall({ from: CUSTOMER_NUMBER, to: owner.e164 });
  await simulator.endCall(id);
  await openCallsTab(page);
  const row = page.getByRole('button', { name: 'Missed · No answer' });

  await row.dragTo(row, {
    sourcePosition: { x: 80, y: 35 },
    targetPosition: { x: 280, y: 35 },
    steps: 8,
  });
  await page.getByRole('button', { name: 'Call back' }).click();

  await expect(getCurrentCall(page)).toContainText('Ringing…');
});

test('answering on one phone stops the ring on the other', async ({
  page,
  browser,
  openApp,
  simulator,
  owner,
}) => {
  const otherPhone = await browser.newPage();
  await openApp({ page: otherPhone, session: await simulator.createSession(owner.email) });
  await simulator.startCall({ from: CUSTOMER_NUMBER, to: owner.e164 });
  await expect(getIncomingCall(otherPhone)).toBeVisible();

  await answerCall(page);

  await expect(otherPhone.getByRole('dialog')).toBeHidden();
  await otherPhone.close();
});

test('a screened call rings with the stated name', async ({ page, api, simulator, owner }) => {
  await api.PUT('/availability', { body: { screening: 'ask_name' } });

  await simulator.startCall({
    from: CUSTOMER_NUMBER,
    to: owner.e164,
    transcript: 'Dana from Bayview Dental',
  });

  await expect(getIncomingCall(page)).toContainText('“Dana from Bayview Dental”');
});

test('a number marked as not spam rings', async ({ page, simulator, owner }) => {
  const spamCall = { from: CUSTOMER_NUMBER, to: owner.e164, spamScore: 0.95 };
  await simulator.startCall(spamCall);
  await openCallsTab(page);
  await page.getByRole('button', { name: 'Blocked · Likely spam' }).click();
  await page.getByRole('button', { name: 'Not spam' }).click();
  await expect(page.getByText('Marked as not spam')).toBeVisible();

  await simulator.startCall(spamCall);

  await expect(getIncomingCall(page)).toBeVisible();
});

for (const from of ['anonymous', '']) {
  test(`during do not disturb, the caller ID "${from}" leaves a voicemail and gets no reply`, async ({
    page,
    api,
    simulator,
    owner,
  }) => {
    await api.PUT('/availability', { body: { dndOn: true } });
    await openCallsTab(page);

    await simulator.startCall({ from, to: owner.e164, transcript: MESSAGE });

    await expect(page.getByRole('button', { name: 'Private number' })).toContainText(
      'Sent to voicemail · Do not disturb',
    );
    await expect(page.getByRole('tab', { name: 'Voicemail, 1 unread' })).toBeVisible();
    expect(await simulator.listSentTexts(owner.e164)).toEqual([]);
  });
}

test.describe('when the phone goes offline while ringing', () => {
  test.beforeEach(async ({ page, context, simulator, owner }) => {
    await page.clock.install();
    await simulator.startCall({ from: CUSTOMER_NUMBER, to: owner.e164, transcript: MESSAGE });
    await expect(getIncomingCall(page)).toBeVisible();
    await context.setOffline(true);
  });

  test('Answer shows "No connection"', async ({ page }) => {
    await page.getByRole('button', { name: 'Answer' }).click();

    await expect(getIncomingCall(page)).toContainText('No connection');
  });

  test('the ring ends by a local timeout', async ({ page }) => {
    await page.clock.fastForward(25_000);

    await expect(getIncomingCall(page)).toBeHidden();
  });

  test('the caller reaches voicemail', async ({ api, simulator }) => {
    await simulator.setClock(new Date(Date.now() + 25_000));

    await expect
      .poll(async () => (await api.GET('/calls')).data?.items)
      .toMatchObject([{ outcome: 'voicemail' }]);
  });
});
