import { generateEmail, registerBusiness, reserveNumber, signIn } from '../account/steps';
import { expect, test } from '../support/fixtures';

test('acceptance 1: onboarding ends with an active number, a 7-day trial and an empty Inbox', async ({
  page,
  openApp,
  simulator,
}) => {
  await openApp({ session: null });
  await signIn(page, simulator, generateEmail());

  await registerBusiness(page);
  await reserveNumber(page, '415');
  await page.getByRole('button', { name: /^Continue with \(415\)/ }).click();
  await page.getByRole('button', { name: 'Start free trial' }).click();

  await expect(page.getByText('Active · Free trial ends in 7 days')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Messages' }).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
});
