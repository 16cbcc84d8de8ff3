import type { Page } from '@playwright/test';

import { openSettings } from '../account/steps';
import { test as base, expect } from '../support/fixtures';

export const CALLER_NUMBER = '+14155550125';
export const TRANSCRIPT = 'The water heater is knocking.';

/** The greeting and the message play in real time. */
export const VOICEMAIL_TIMEOUT_MS = 60_000;

export const test = base.extend<{ leaveVoicemail: () => Promise<void> }>({
  /** Has CALLER_NUMBER reach voicemail and say TRANSCRIPT. Resolves once the recording is stored. */
  leaveVoicemail: ({ api, owner, simulator }, use) =>
    use(async () => {
      await api.PUT('/availability', { body: { screening: 'voicemail' } });
      await simulator.startCall({ from: CALLER_NUMBER, to: owner.e164, transcript: TRANSCRIPT });
      await expect
        .poll(async () => (await api.GET('/voicemails')).data?.items, {
          timeout: VOICEMAIL_TIMEOUT_MS,
        })
        .toHaveLength(1);
    }),
});

export async function openVoicemailTab(page: Page) {
  await page.getByRole('tab', { name: 'Voicemail' }).click();
}

export async function openVoicemail(page: Page, name: RegExp = /^\(415\) 555-0125/) {
  await openVoicemailTab(page);
  await page.getByRole('button', { name }).click();
  await expect(getScrubber(page)).toBeVisible();
}

export async function openGreeting(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: /^Voicemail greeting/ }).click();
}

export function getScrubber(page: Page) {
  return page.getByRole('slider', { name: 'Playback position' });
}

export async function readPlaybackSeconds(page: Page): Promise<number> {
  return Number(await getScrubber(page).getAttribute('aria-valuenow'));
}

/** Presses Play on the detail screen, and waits until the audio has advanced. */
export async function playVoicemail(page: Page) {
  const startSeconds = await readPlaybackSeconds(page);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect
    .poll(() => readPlaybackSeconds(page), { intervals: [100] })
    .toBeGreaterThan(startSeconds);
}

/** Starts a recording on the greeting screen, and waits until it has lasted `minSeconds`, up to 9. */
export async function recordForSeconds(page: Page, minSeconds: number) {
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('timer')).not.toHaveText(new RegExp(`0:0[0-${minSeconds - 1}]`));
}
