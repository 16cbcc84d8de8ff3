import assert from 'node:assert';
import { readFile } from 'node:fs/promises';

import { expect } from '../support/fixtures';
import { getScrubber, openVoicemail, openVoicemailTab, readPlaybackSeconds, test } from './steps';

test.beforeEach(({ openApp, leaveVoicemail }) => Promise.all([openApp(), leaveVoicemail()]));

test('playing a voicemail in the list clears the tab’s badge', async ({ page }) => {
  const tab = page.getByRole('tab', { name: 'Voicemail' });
  await openVoicemailTab(page);
  await expect(tab).toContainText('1');

  await page.getByRole('button', { name: /^Play voicemail/ }).click();

  await expect(tab).not.toContainText('1');
});

test('dragging across the waveform moves the position', async ({ page }) => {
  await openVoicemail(page);
  const box = await getScrubber(page).boundingBox();
  const durationSec = Number(await getScrubber(page).getAttribute('aria-valuemax'));
  assert(box);
  const [targetSec, y] = [1.5, box.y + box.height / 2];

  await page.mouse.move(box.x + box.width - 1, y);
  await page.mouse.down();
  await page.mouse.move(box.x + (box.width * targetSec) / durationSec, y, { steps: 5 });
  await page.mouse.up();

  await expect.poll(() => readPlaybackSeconds(page)).toBe(1);
});

test('sharing hands over the recording as a WAV file', async ({ page }) => {
  await openVoicemail(page);
  const pendingDownload = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share' }).click();

  const file = await readFile(await (await pendingDownload).path());
  expect(file.toString('ascii', 8, 12)).toBe('WAVE');
});
