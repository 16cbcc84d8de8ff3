import {
  answerCall,
  dialCustomer,
  getCurrentCall,
  getIncomingCall,
  openCallsTab,
  openDialer,
  pressKeys,
} from '../calling/steps';
import {
  ARABIC_NAME_NUMBER,
  createStressContacts,
  LONG_NAME_NUMBER,
  LONG_TEXT,
} from '../calling/stressData';
import { createApi } from '../support/fixtures';
import { expect, test, waitForSkeleton } from '../support/screenshots';

const VIP_NUMBER = '+14155550118';

test('calls tab', async ({ page, context, openApp, saveScreenshot }) => {
  await openApp();
  await openCallsTab(page);
  const spamRow = page.getByRole('button', { name: 'Likely spam' }).first();
  await expect(spamRow).toBeVisible();
  await saveScreenshot('calls');

  await spamRow.click();
  await saveScreenshot('calls-actions');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await context.setOffline(true);
  await saveScreenshot('calls-offline');
});

test('calls tab without data', async ({ page, openApp, simulator, saveScreenshot }) => {
  const isCallList = (url: URL) => url.pathname === '/calls';
  await page.route(isCallList, () => {});
  await openApp({ session: await simulator.createOwner() });
  await openCallsTab(page);
  await waitForSkeleton(page);
  await saveScreenshot('calls-loading');

  await page.route(isCallList, (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
  await page.reload();
  await openCallsTab(page);
  await expect(page.getByText('Couldn’t load your calls')).toBeVisible();
  await saveScreenshot('calls-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No calls yet')).toBeVisible();
  await saveScreenshot('calls-empty');
});

test('dialer', async ({ page, context, openApp, saveScreenshot }) => {
  await page.addInitScript(() => {
    MediaDevices.prototype.getUserMedia = () =>
      Promise.reject(new DOMException('denied', 'NotAllowedError'));
  });
  await openApp();
  await openDialer(page);
  await saveScreenshot('dialer-empty');

  await page.getByRole('button', { name: 'Search contacts' }).click();
  await page.getByRole('searchbox').fill('mar');
  await expect(page.getByRole('button', { name: 'Marcus Lee' })).toBeVisible();
  await saveScreenshot('dialer-search');

  await page.route(/\/contacts\?.*query=tom/, (route) => route.fulfill({ status: 503 }));
  await page.getByRole('searchbox').fill('tom');
  await expect(page.getByText('Couldn’t search your contacts')).toBeVisible();
  await saveScreenshot('dialer-search-error');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressKeys(page, '415555011');
  await expect(page.getByText('3 matching contacts')).toBeVisible();
  await saveScreenshot('dialer');

  await page.getByRole('button', { name: 'Marcus Lee' }).click();
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await saveScreenshot('dialer-microphone-denied');

  await pressKeys(page, ['Not now', 'Call']);
  await saveScreenshot('dialer-invalid');

  await context.setOffline(true);
  await pressKeys(page, '8');
  await saveScreenshot('dialer-offline');

  await pressKeys(page, ['(415) 555-0118', 'Clear', ...'911']);
  await saveScreenshot('dialer-emergency');
});

test('inbound call', async ({ page, context, openApp, simulator, owner, saveScreenshot }) => {
  await page.clock.install();
  await openApp();
  const call = await simulator.startCall({ from: VIP_NUMBER, to: owner.e164 });
  await expect(getIncomingCall(page)).toContainText('Your note');
  await saveScreenshot('call-incoming');

  await page.getByRole('button', { name: 'Reply with text' }).click();
  await saveScreenshot('call-reply-with-text');

  await pressKeys(page, ['Close']);
  await answerCall(page);
  await page.getByRole('switch', { name: 'Speaker' }).check();
  await saveScreenshot('call-connected');

  await pressKeys(page, ['Keypad', '4', '7', 'Pound']);
  await saveScreenshot('call-keypad');

  await pressKeys(page, ['Minimize call']);
  await saveScreenshot('call-minimized');

  await page.getByRole('button', { name: 'Return to call' }).click();
  const secondCall = await simulator.startCall({ from: '+14155550114', to: owner.e164 });
  await expect(getCurrentCall(page)).toContainText('Marcus Lee called');
  await saveScreenshot('call-second-caller');

  await context.setOffline(true);
  await expect(getCurrentCall(page)).toContainText('Reconnecting…');
  await saveScreenshot('call-reconnecting');

  await page.clock.fastForward(15_000);
  await expect(getCurrentCall(page)).toContainText('Connection lost');
  await saveScreenshot('call-connection-lost');
  await Promise.all([simulator.endCall(call.id), simulator.endCall(secondCall.id)]);
});

test('screened call', async ({ page, openApp, simulator, serverUrl, saveScreenshot }) => {
  const owner = await simulator.createOwner();
  await createApi(serverUrl, owner.token).PUT('/availability', { body: { screening: 'ask_name' } });
  await simulator.startCall({
    from: '+16285550109',
    to: owner.e164,
    transcript: 'Dana from Bayview Dental',
  });
  await openApp({ session: owner });
  await expect(getIncomingCall(page)).toContainText('The caller said');
  await saveScreenshot('call-screened');
});

test('outbound call', async ({ page, openApp, simulator, saveScreenshot }) => {
  const owner = await simulator.createOwner();
  await openApp({ session: owner });
  const id = await dialCustomer(page, simulator, owner);
  await saveScreenshot('call-ringing');

  await simulator.sendRequest('POST', `/calls/${id}/busy`);
  await expect(getCurrentCall(page)).toContainText('Line busy');
  await saveScreenshot('call-busy');
});

test('unreachable number', async ({ page, openApp, simulator, saveScreenshot }) => {
  await openApp({ session: await simulator.createOwner() });
  await openDialer(page);
  await pressKeys(page, [...'011442079460958', 'Call']);
  await expect(getCurrentCall(page)).toContainText('Couldn’t connect the call');
  await saveScreenshot('call-unreachable');
});

test('calls with long content', async ({ page, openApp, simulator, serverUrl, saveScreenshot }) => {
  const owner = await simulator.createOwner();
  await createStressContacts(createApi(serverUrl, owner.token));
  await simulator.sendText({ from: LONG_NAME_NUMBER, to: owner.e164, body: LONG_TEXT });
  await openApp({ session: owner });
  await openCallsTab(page);
  for (const from of ['anonymous', ARABIC_NAME_NUMBER]) {
    const { id } = await simulator.startCall({ from, to: owner.e164 });
    await expect(getIncomingCall(page)).toBeVisible();
    await simulator.endCall(id);
    await expect(getIncomingCall(page)).toBeHidden();
  }
  await simulator.startCall({ from: LONG_NAME_NUMBER, to: owner.e164 });
  await expect(getIncomingCall(page)).toContainText('Your note');
  await saveScreenshot('call-incoming-stress');

  await answerCall(page);
  await pressKeys(page, ['Minimize call']);
  await saveScreenshot('calls-stress');

  await pressKeys(page, ['Dial', ...'016']);
  await expect(page.getByText('2 matching contacts')).toBeVisible();
  await saveScreenshot('dialer-stress');
});
