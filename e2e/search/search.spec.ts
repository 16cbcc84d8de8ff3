import { expect, test } from '../support/fixtures';
import { openSearch } from './steps';

test('a result opens its conversation at an old message', async ({ page, simulator, openApp }) => {
  await openApp({ session: await simulator.createOwner({ threadCount: 1, messageCount: 600 }) });
  const searchField = await openSearch(page);

  await searchField.fill('#437');
  await page.getByRole('button', { name: '#437' }).click();

  await expect(page.getByRole('article', { name: '#437' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Go to latest' })).toBeVisible();
});

test('a query ignores case and accents', async ({ page, api, owner, simulator, openApp }) => {
  await api.POST('/contacts', { body: { name: 'Café Zoë', phones: ['+14155550118'] } });
  await simulator.sendText({ from: '+14155550125', to: owner.e164, body: 'Meet at the café?' });
  await openApp();
  const searchField = await openSearch(page);

  await searchField.fill(' CAFE ');

  await expect(page.getByRole('button', { name: 'Call Café Zoë' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Meet at the café' })).toBeVisible();
});
