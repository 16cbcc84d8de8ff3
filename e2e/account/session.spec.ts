import { expect, test } from '../support/fixtures';
import { enterMailedCode, generateEmail, openSettings, signIn } from './steps';

test('a revoked session returns to Sign in', async ({ page, openApp, api }) => {
  await openApp();
  await expect(page.getByRole('tablist')).toBeVisible();

  await api.POST('/auth/sign-out');
  await page.reload();

  await expect(page.getByText('Please sign in again')).toBeVisible();
});

test('a second account on the same phone sees nothing of the first', async ({
  page,
  openApp,
  simulator,
  owner,
}) => {
  const secondOwner = await simulator.createOwner();
  await simulator.sendText({ from: '+14155550101', to: owner.e164, body: 'My gate code is 4821' });
  await openApp();
  await expect(page.getByText('My gate code is 4821')).toBeVisible();

  await openSettings(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, simulator, secondOwner.email);

  await expect(page.getByText('No conversations yet')).toBeVisible();
  const storedText = JSON.stringify(await page.context().storageState());
  expect(storedText).not.toContain('My gate code');
  expect(storedText).not.toContain(owner.userId);
});

test('a new Google identity starts onboarding', async ({ page, openApp }) => {
  await openApp({ session: null });

  page.once('dialog', (dialog) => dialog.accept(generateEmail()));
  await page.getByRole('button', { name: 'Continue with Google' }).click();

  await expect(page.getByText('Register your business')).toBeVisible();
});

test('an Apple identity joins an existing account with its e-mail code', async ({
  page,
  openApp,
  simulator,
  owner,
}) => {
  await openApp({ session: null });

  page.once('dialog', (dialog) => dialog.accept(owner.email));
  await page.getByRole('button', { name: 'Continue with Apple' }).click();
  await enterMailedCode(page, simulator, owner.email);

  await openSettings(page);
  await expect(page.getByText(owner.email)).toBeVisible();
});
