import {
  answerCall,
  CUSTOMER_NUMBER,
  getIncomingCall,
  openDialer,
  pressKeys,
} from '../calling/steps';
import { expectFrequency, replaceMicrophone } from '../calling/tones';
import { openVoicemail, playVoicemail } from '../voicemail/steps';
import { test as base, expect } from './support/fixtures';
import { Softphone } from './support/Softphone';
import { getDurationSeconds, measureFrequency } from './support/wav';

const OWNER_TONE_HZ = 700;
const CUSTOMER_TONE_HZ = 1100;
/** The default greeting and the beep, and a few seconds of recording. */
const VOICEMAIL_CALL_SECONDS = 12;
const RING_AND_VOICEMAIL_TIMEOUT_MS = 70_000;

const test = base.extend<{ softphone: Softphone }>({
  softphone: async ({ deployment }, use) => {
    const softphone = new Softphone(deployment, CUSTOMER_NUMBER, CUSTOMER_TONE_HZ);
    await use(softphone);
    await softphone.stop();
  },
});

function expectReceivedFrequency(softphone: Softphone) {
  return expect.poll(() => measureFrequency(softphone.readAudio('received')));
}

test.beforeEach(async ({ page, openApp }) => {
  await replaceMicrophone(page, OWNER_TONE_HZ);
  await openApp();
});

test('baresip calls in, the app answers, and each hears the other', async ({
  page,
  owner,
  softphone,
}) => {
  softphone.dialNumber(owner.e164);
  await expect(getIncomingCall(page)).toContainText('(415) 555-0177');

  await answerCall(page);

  await expectFrequency(page).toBe(CUSTOMER_TONE_HZ);
  await expectReceivedFrequency(softphone).toBe(OWNER_TONE_HZ);
});

test('the app calls baresip, and each hears the other', async ({ page, softphone }) => {
  softphone.start();

  await openDialer(page);
  await pressKeys(page, [...CUSTOMER_NUMBER.replace('+1', ''), 'Call']);
  await expect(page.getByRole('timer')).toBeVisible();

  await expectFrequency(page).toBe(CUSTOMER_TONE_HZ);
  await expectReceivedFrequency(softphone).toBe(OWNER_TONE_HZ);
});

test('an unanswered call leaves a playable voicemail', async ({
  page,
  api,
  owner,
  request,
  serverUrl,
  softphone,
}) => {
  softphone.dialNumber(owner.e164);
  await expect
    .poll(() => getDurationSeconds(softphone.readAudio('sent')), {
      timeout: RING_AND_VOICEMAIL_TIMEOUT_MS,
    })
    .toBeGreaterThan(VOICEMAIL_CALL_SECONDS);
  await softphone.hangUp();

  await openVoicemail(page, /^\(415\) 555-0177/);
  await playVoicemail(page);

  const { data } = await api.GET('/voicemails');
  const recording = await request.get(serverUrl + data!.items[0]!.audioUrl);
  expect(measureFrequency(await recording.body())).toBe(CUSTOMER_TONE_HZ);
});

test('SIGTERM lets a running call finish', async ({
  page,
  deployment,
  owner,
  request,
  softphone,
}) => {
  softphone.dialNumber(owner.e164);
  await answerCall(page);

  const exitCode = deployment.terminateAndRestart();
  await expect.poll(async () => (await request.get(`${deployment.url}/ready`)).status()).toBe(503);
  await expectFrequency(page).toBe(CUSTOMER_TONE_HZ);
  await softphone.hangUp();

  expect(await exitCode).toBe(0);
});

test('the log of a call holds no phone number', async ({ page, deployment, owner, softphone }) => {
  softphone.dialNumber(owner.e164);
  await answerCall(page);

  await softphone.hangUp();

  expect(deployment.log).toContain('"level":"INFO"');
  expect(deployment.log).not.toMatch(/415555\d{4}/);
});
