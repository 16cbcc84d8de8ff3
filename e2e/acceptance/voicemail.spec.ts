import { expect } from '../support/fixtures';
import {
  openVoicemail,
  playVoicemail,
  test,
  TRANSCRIPT,
  VOICEMAIL_TIMEOUT_MS,
} from '../voicemail/steps';

test('acceptance 6: a voicemail plays and shows its transcript', async ({
  page,
  openApp,
  leaveVoicemail,
}) => {
  await openApp();
  await leaveVoicemail();

  await openVoicemail(page);

  await expect(page.getByText(TRANSCRIPT).filter({ visible: true })).toBeVisible();
  await playVoicemail(page);
});

test('acceptance 6: a voicemail whose transcription fails says so and still plays', async ({
  page,
  openApp,
  simulator,
  leaveVoicemail,
}) => {
  await simulator.setFaults({ transcriptionFails: true });
  await openApp();
  await leaveVoicemail();

  await openVoicemail(page);

  await expect(page.getByRole('heading', { name: 'Transcript unavailable' })).toBeVisible({
    timeout: VOICEMAIL_TIMEOUT_MS,
  });
  await playVoicemail(page);
});
