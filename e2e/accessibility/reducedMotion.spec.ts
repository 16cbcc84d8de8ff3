import { openSettings } from '../account/steps';
import { CUSTOMER, expect, test } from '../support/messaging';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a sheet opens in view and closes after a choice', async ({ page, openApp }) => {
  await openApp();
  await openSettings(page);

  await page.getByRole('button', { name: /^Appearance/ }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a toast becomes opaque', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Business' }).click();
  const toastContainer = page.getByRole('status').filter({ hasText: 'copied' }).locator('..');

  // A toast leaves by itself, so a slow machine may need another press.
  await expect(async () => {
    await page.getByRole('button', { name: 'Copy' }).click();
    await expect(toastContainer).toHaveCSS('opacity', '1', { timeout: 2000 });
  }).toPass();
});

test('a swiped row closes after its action', async ({
  page,
  openApp,
  messagesPage,
  receiveText,
}) => {
  await receiveText('Could I get a quote?');
  await openApp();

  await messagesPage.swipeRight(messagesPage.getRow(CUSTOMER.formatted));
  await messagesPage.getButton('Read').click();

  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  await expect(messagesPage.getButton('Hide actions')).toBeHidden();
});

test('a skeleton appears without pulsing', async ({ page, openApp }) => {
  await page.route('**/account', () => {});
  await openApp();

  const skeleton = page.getByRole('progressbar', { name: 'Loading' });

  await expect(skeleton).toHaveCSS('opacity', '1');
  await expect(skeleton.locator('> div')).toHaveCSS('opacity', '1');
});
