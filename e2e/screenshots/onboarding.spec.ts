import { generateEmail, registerBusiness, reserveNumber } from '../account/steps';
import { expect, test, waitForSkeleton } from '../support/screenshots';

test('sign-in', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ session: null });
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await saveScreenshot('welcome');

  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('sam@example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('email-entry-invalid');

  await page.getByRole('textbox', { name: 'E-mail' }).fill('sam@example.com');
  await saveScreenshot('email-entry');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill('4829');
  await saveScreenshot('code-entry');

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: '6-digit code' }).fill('482913');
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('code-entry-offline');
});

test('onboarding', async ({ page, openApp, simulator, saveScreenshot }) => {
  await openApp({ session: await simulator.createSession(generateEmail()) });
  await page.getByRole('textbox', { name: 'Legal name' }).fill('Harbor Plumbing LLC');
  await saveScreenshot('register-business');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Choose a state or region')).toBeInViewport();
  await saveScreenshot('register-business-invalid');

  await registerBusiness(page);
  await expect(page.getByText('Where are your customers?')).toBeVisible();
  await saveScreenshot('pick-number-start');

  await page.getByRole('searchbox', { name: 'Area code or city' }).fill('Atlantis');
  await expect(page.getByText('No numbers in “Atlantis”')).toBeVisible();
  await saveScreenshot('pick-number-empty');

  await simulator.setFaults({ carrierUnavailable: true });
  await page.getByRole('searchbox', { name: 'Area code or city' }).fill('510');
  await expect(page.getByText('Couldn’t load numbers')).toBeVisible();
  await saveScreenshot('pick-number-error');

  await page.route(/area=650/, () => {});
  await page.getByRole('searchbox', { name: 'Area code or city' }).fill('650');
  await waitForSkeleton(page);
  await saveScreenshot('pick-number-loading');

  await simulator.setFaults({});
  await reserveNumber(page, '415');
  await saveScreenshot('pick-number');

  await page.getByRole('button', { name: /^Continue with/ }).click();
  await expect(page.getByText('Try it free for 7 days')).toBeVisible();
  await saveScreenshot('start-trial');

  await page.getByRole('button', { name: 'Start free trial' }).click();
  await expect(page.getByText('Your number is ready')).toBeVisible();
  await saveScreenshot('number-ready');
});
