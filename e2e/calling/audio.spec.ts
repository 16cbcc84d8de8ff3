import type { Page } from '@playwright/test';

import { test as base, expect } from '../support/fixtures';
import {
  connectInboundCall,
  connectOutboundCall,
  dialCustomer,
  getCurrentCall,
  getCustomerCall,
  pressKeys,
} from './steps';
import { attachCustomerAudio, expectFrequency, replaceMicrophone } from './tones';

const OWNER_TONE_HZ = 700;
const CUSTOMER_TONE_HZ = 1100;

const test = base.extend<{ customerPage: Page }>({
  customerPage: async ({ browser, serverUrl }, use) => {
    // A second tab in the owner's context would make Chromium throttle the app's frames.
    const customerPage = await browser.newPage();
    await replaceMicrophone(customerPage, CUSTOMER_TONE_HZ);
    await customerPage.goto(`${serverUrl}/dev`);
    await use(customerPage);
    await customerPage.close();
  },
});

test.beforeEach(async ({ page, openApp }) => {
  await replaceMicrophone(page, OWNER_TONE_HZ);
  await openApp();
});

for (const [direction, connectCall] of Object.entries({
  inbound: connectInboundCall,
  outbound: connectOutboundCall,
})) {
  test(`each end of an ${direction} call hears the other end's tone`, async ({
    page,
    customerPage,
    simulator,
    owner,
  }) => {
    const id = await connectCall(page, simulator, owner);

    await attachCustomerAudio(customerPage, simulator, id);

    await expectFrequency(page).toBe(CUSTOMER_TONE_HZ);
    await expectFrequency(customerPage).toBe(OWNER_TONE_HZ);
  });
}

test('the owner hears ringback until the customer answers', async ({ page, simulator, owner }) => {
  await dialCustomer(page, simulator, owner);

  // North American ringback mixes 440 and 480 Hz.
  await expectFrequency(page).toEqual(expect.closeTo(460, -2));
});

test('keypad digits reach the carrier leg in order', async ({ page, simulator, owner }) => {
  const id = await connectOutboundCall(page, simulator, owner);

  await pressKeys(page, ['Keypad', '4', '4', 'Star', '0', 'Pound']);

  await expect.poll(() => getCustomerCall(simulator, id)).toMatchObject({ digits: '44*0#' });
});

test.describe('during a call', () => {
  test.beforeEach(async ({ page, customerPage, simulator, owner }) => {
    const id = await connectInboundCall(page, simulator, owner);
    await attachCustomerAudio(customerPage, simulator, id);
    await expectFrequency(customerPage).toBe(OWNER_TONE_HZ);
  });

  test('mute silences the owner until it is turned off', async ({ page, customerPage }) => {
    await page.getByRole('switch', { name: 'Mute' }).check();
    await expectFrequency(customerPage).toBeNull();

    await page.getByRole('switch', { name: 'Mute' }).uncheck();
    await expectFrequency(customerPage).toBe(OWNER_TONE_HZ);
  });

  test('a second caller who hangs up leaves the screen and the audio intact', async ({
    page,
    customerPage,
    simulator,
    owner,
  }) => {
    const secondCall = await simulator.startCall({ from: '+16285550109', to: owner.e164 });
    await expect(getCurrentCall(page)).toContainText('(628) 555-0109 called');

    await simulator.endCall(secondCall.id);

    await expect
      .poll(() => getCustomerCall(simulator, secondCall.id))
      .toMatchObject({ state: 'ended' });
    await expectFrequency(page).toBe(CUSTOMER_TONE_HZ);
    await expectFrequency(customerPage).toBe(OWNER_TONE_HZ);
    await expect(getCurrentCall(page).getByRole('heading')).toHaveText('(415) 555-0177');
  });

  test('audio resumes after a network interruption', async ({ page, customerPage, context }) => {
    await context.setOffline(true);
    await expect(getCurrentCall(page)).toContainText('Reconnecting…');

    await context.setOffline(false);

    await expect(page.getByRole('timer')).toBeVisible();
    await expectFrequency(page).toBe(CUSTOMER_TONE_HZ);
    await expectFrequency(customerPage).toBe(OWNER_TONE_HZ);
  });

  test('audio continues while the owner uses the app', async ({ page }) => {
    await page.getByRole('button', { name: 'Minimize call' }).click();

    await page.getByRole('tab', { name: 'Business' }).click();

    await expect(page.getByRole('button', { name: 'Return to call' })).toBeVisible();
    await expectFrequency(page).toBe(CUSTOMER_TONE_HZ);
  });
});
