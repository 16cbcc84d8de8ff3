import {
  ARABIC_NAME_NUMBER,
  createStressContacts,
  LONG_NAME_NUMBER,
  LONG_TEXT,
} from '../calling/stressData';
import { createApi } from '../support/fixtures';
import { expect, test, waitForSkeleton } from '../support/screenshots';
import {
  openGreeting,
  openVoicemail,
  openVoicemailTab,
  playVoicemail,
  recordForSeconds,
  VOICEMAIL_TIMEOUT_MS,
} from '../voicemail/steps';

const PENDING_TRANSCRIPT = { transcript: null, transcriptStatus: 'pending' };

// A handler that still awaits `route.fetch()` would fail when the context closes.
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('Voicemail tab', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/voicemails', async (route) => {
    const json = await (await route.fetch()).json();
    Object.assign(json.items[0], PENDING_TRANSCRIPT);
    await route.fulfill({ json });
  });
  await openApp();
  await openVoicemailTab(page);
  await expect(page.getByText('Transcribing…').first()).toBeVisible();
  await saveScreenshot('voicemail');

  await page.context().setOffline(true);
  await expect(page.getByText('You can read your voicemail')).toBeVisible();
  await saveScreenshot('voicemail-offline');
});

test('empty Voicemail tab', async ({ page, openApp, simulator, saveScreenshot }) => {
  await openApp({ session: await simulator.createOwner() });
  await openVoicemailTab(page);
  await expect(page.getByRole('heading', { name: 'No voicemail yet' })).toBeVisible();
  await saveScreenshot('voicemail-empty');
});

test('Voicemail tab while loading', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/voicemails', () => {});
  await openApp();
  await openVoicemailTab(page);
  await waitForSkeleton(page);
  await saveScreenshot('voicemail-loading');
});

test('Voicemail tab after a failure', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/voicemails', (route) => route.fulfill({ status: 503 }));
  await openApp();
  await openVoicemailTab(page);
  await expect(page.getByRole('heading', { name: 'Couldn’t load your voicemail' })).toBeVisible();
  await saveScreenshot('voicemail-error');
});

test('voicemail detail', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openVoicemail(page, /^Tom Becker/);
  await page.getByRole('button', { name: 'Skip 5 seconds' }).click();
  await playVoicemail(page);
  await saveScreenshot('voicemail-detail');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openVoicemail(page, /^Mission Supply/);
  await saveScreenshot('voicemail-transcript-unavailable');

  await page.getByRole('button', { name: 'Delete' }).click();
  await saveScreenshot('voicemail-delete');
});

test('voicemail detail while transcribing', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/voicemails/*', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), ...PENDING_TRANSCRIPT } }),
  );
  await openApp();
  await openVoicemail(page, /^\(628\)/);
  await expect(page.getByRole('heading', { name: 'Transcribing…' })).toBeVisible();
  await saveScreenshot('voicemail-transcribing');
});

test('voicemail detail without its data', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openVoicemail(page, /^Tom Becker/);
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnect to listen or call back.')).toBeVisible();
  await saveScreenshot('voicemail-detail-offline');

  await page.route('**/voicemails/*', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await page.context().setOffline(false);
  await expect(page.getByText('This voicemail was deleted')).toBeVisible();
  await saveScreenshot('voicemail-deleted');
});

test('voicemail with long content', async ({
  page,
  openApp,
  simulator,
  serverUrl,
  saveScreenshot,
}) => {
  const owner = await simulator.createOwner();
  const api = createApi(serverUrl, owner.token);
  await createStressContacts(api);
  await api.PUT('/availability', { body: { dndOn: true } });
  const transcripts = {
    [LONG_NAME_NUMBER]: LONG_TEXT,
    [ARABIC_NAME_NUMBER]: 'مرحباً، سخان الماء لا يعمل منذ الصباح. أرجو الاتصال بي في أقرب وقت ممكن.',
  };
  for (const [from, transcript] of Object.entries(transcripts)) {
    await simulator.startCall({ from, to: owner.e164, transcript });
  }
  await openApp({ session: owner });
  await openVoicemailTab(page);
  await expect(page.getByRole('button', { name: /The boiler in|سخان الماء/ })).toHaveCount(2, {
    timeout: VOICEMAIL_TIMEOUT_MS,
  });
  await saveScreenshot('voicemail-stress');

  await openVoicemail(page, /^Maximiliana/);
  await saveScreenshot('voicemail-detail-stress');
});

test('greeting without its data', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/greeting', () => {});
  await openApp();
  await openGreeting(page);
  await waitForSkeleton(page);
  await saveScreenshot('greeting-loading');

  await page.route('**/greeting', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await openGreeting(page);
  await expect(page.getByText('Couldn’t load your greeting')).toBeVisible();
  await saveScreenshot('greeting-error');
});

test('greeting', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openGreeting(page);
  await expect(page.getByText('Current greeting')).toBeVisible();
  await saveScreenshot('greeting');

  await recordForSeconds(page, 6);
  await saveScreenshot('greeting-recording');

  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(page.getByRole('button', { name: 'Listen' })).toBeVisible();
  await saveScreenshot('greeting-recorded');

  await page.getByRole('radio', { name: 'Text' }).click();
  await saveScreenshot('greeting-text');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Save greeting' }).click();
  await saveScreenshot('greeting-offline');
});
