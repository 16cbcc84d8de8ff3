import { expect, test } from '../support/fixtures';
import { openAvailability, openRuleTest, selectSaturdayEvening, selectTestCaller } from './steps';

test.beforeEach(async ({ api }) => {
  await api.POST('/contacts', {
    body: { name: 'Maria Alvarez', phones: ['+14155550118'], vip: true },
  });
});

test.describe('with Saturday hours that end at 2 PM', () => {
  test.beforeEach(async ({ page, api, openApp }) => {
    await api.PUT('/availability', {
      body: {
        officeHoursEnabled: true,
        weekly: [{ day: 6, start: '09:00', end: '14:00' }],
        offHoursAction: 'auto_reply',
      },
    });
    await openApp();
    await openRuleTest(page);
    await selectSaturdayEvening(page);
  });

  test('a VIP’s evening call rings, decided by the office hours rule', async ({ page }) => {
    await selectTestCaller(page, 'Maria Alvarez');

    await expect(
      page.getByText('You close at 2 PM on Saturdays, but Maria Alvarez is a VIP.'),
    ).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Your phone rings' })).toBeVisible();
    await expect(page.getByRole('listitem').filter({ hasText: 'Decides' })).toContainText(
      'Outside office hours',
    );
  });

  test('an unknown number’s evening text shows an auto-reply but stores none', async ({
    page,
    api,
  }) => {
    await page.getByRole('radio', { name: 'A text' }).click();

    await expect(page.getByRole('heading', { name: 'It arrives silently' })).toBeVisible();
    await expect(page.getByText('They get your auto-reply.')).toBeVisible();
    expect((await api.GET('/threads')).data?.items).toEqual([]);
  });
});

test('the rule test follows a change of the screening mode', async ({ page, openApp }) => {
  await openApp();
  await openAvailability(page);

  await page.getByRole('button', { name: /^Unknown callers/ }).click();
  await page.getByRole('radio', { name: /^Ask for name/ }).click();
  await page.getByRole('button', { name: 'Test my rules' }).click();

  await expect(page.getByRole('heading', { name: 'Asked for a name' })).toBeVisible();
});

test('a spam caller is blocked by default', async ({ page, openApp }) => {
  await openApp();
  await openRuleTest(page);

  await selectTestCaller(page, 'A spam caller');

  await expect(page.getByRole('heading', { name: 'The call is blocked' })).toBeVisible();
});
