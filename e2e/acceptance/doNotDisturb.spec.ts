import { pickHour, pickWeekday } from '../availability/steps';
import { expect, test } from '../support/fixtures';
import {
  CALLER_NUMBER,
  openVoicemailTab,
  TRANSCRIPT,
  VOICEMAIL_TIMEOUT_MS,
} from '../voicemail/steps';

test.beforeEach(({ simulator }) => simulator.setClock('2027-03-09T17:00:00-08:00'));

test('acceptance 5: a call during do not disturb gets voicemail and the reply, until its end time', async ({
  page,
  openApp,
  owner,
  simulator,
}) => {
  await openApp();
  await openVoicemailTab(page);
  await page.getByRole('button', { name: 'Always open' }).click();
  await page.getByRole('radio', { name: 'Pick a time' }).click();
  await pickWeekday(page, 'Tue');
  await pickHour(page, 6, 'PM');
  await page.getByRole('button', { name: 'Turn on until 6 PM' }).click();
  await expect(page.getByRole('button', { name: 'Do not disturb until 6 PM' })).toBeVisible();

  await simulator.startCall({ from: CALLER_NUMBER, to: owner.e164, transcript: TRANSCRIPT });

  await expect(page.getByText(TRANSCRIPT)).toBeVisible({ timeout: VOICEMAIL_TIMEOUT_MS });
  await expect
    .poll(() => simulator.listSentTexts(owner.e164))
    .toMatchObject([
      { to: CALLER_NUMBER, body: expect.stringContaining("I can't answer right now.") },
    ]);

  await simulator.setClock('2027-03-09T18:01:00-08:00');

  await expect(page.getByRole('button', { name: 'Always open' })).toBeVisible();
  await page.getByRole('tab', { name: 'Business' }).click();
  await expect(page.getByRole('switch', { name: 'Do not disturb' })).not.toBeChecked();
});
