import { attachCustomerAudio, expectFrequency, replaceMicrophone } from '../calling/tones';
import { expect, test } from '../support/fixtures';
import { CALLER_NUMBER, openGreeting, recordForSeconds } from './steps';

const GREETING_TONE_HZ = 1500;

test('a declined caller hears the greeting that the owner recorded', async ({
  page,
  context,
  openApp,
  owner,
  simulator,
  serverUrl,
}) => {
  await replaceMicrophone(page, GREETING_TONE_HZ);
  await openApp();
  await openGreeting(page);
  await recordForSeconds(page, 8);
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await page.getByRole('button', { name: 'Save greeting' }).click();
  await expect(page.getByText(/^Recorded \w+ \d+ ·/)).toBeVisible();
  const customerPage = await context.newPage();
  await customerPage.goto(`${serverUrl}/dev`);

  const { id } = await simulator.startCall({ from: CALLER_NUMBER, to: owner.e164 });
  await attachCustomerAudio(customerPage, simulator, id);
  await page.getByRole('button', { name: 'Decline' }).click();

  await expectFrequency(customerPage).toBe(GREETING_TONE_HZ);
});

test('a typed greeting is kept across a restart of the app', async ({ page, openApp }) => {
  const textInput = page.getByRole('textbox', { name: 'Greeting text' });
  await openApp();
  await openGreeting(page);
  await page.getByRole('radio', { name: 'Text' }).click();
  await textInput.fill('This is José’s café.');
  await page.getByRole('button', { name: 'Save greeting' }).click();
  await expect(page.getByText(/^Typed \w+ \d+ ·/)).toBeVisible();

  await openApp();
  await openGreeting(page);

  await expect(textInput).toHaveValue('This is José’s café.');
});
