import { expectImportCounts, openImport } from '../contacts/steps';
import { expect, test } from '../support/fixtures';

test('acceptance 9: importing a saved number from the phone merges it', async ({
  page,
  api,
  openApp,
}) => {
  await api.POST('/contacts', { body: { name: 'Alice (kitchen)', phones: ['+14155550137'] } });
  await openApp();
  await openImport(page, 'phone');

  await page.getByRole('checkbox', { name: /Alice Tanaka.*Already saved/ }).click();
  await page.getByRole('button', { name: 'Import 1 contact' }).click();

  await expectImportCounts(page, { added: 0, merged: 1, skipped: 0 });
  expect((await api.GET('/contacts')).data?.items).toMatchObject([
    { name: 'Alice (kitchen)', phones: ['+14155550137'], email: 'alice@example.com' },
  ]);
});
