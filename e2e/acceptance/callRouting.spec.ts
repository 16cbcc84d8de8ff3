import { CUSTOMER_NUMBER, getIncomingCall, openCallsTab } from '../calling/steps';
import { expect, test } from '../support/fixtures';

const CONTACT = { name: 'Maria Alvarez', phones: [CUSTOMER_NUMBER] };

test('acceptance 2: a blocked contact does not ring and is logged as blocked', async ({
  page,
  openApp,
  api,
  simulator,
  owner,
}) => {
  await api.POST('/contacts', { body: { ...CONTACT, blocked: true } });
  await openApp();
  await openCallsTab(page);

  await simulator.startCall({ from: CUSTOMER_NUMBER, to: owner.e164 });

  await expect(page.getByRole('button', { name: CONTACT.name })).toContainText('Blocked');
  await expect(page.locator('html')).not.toHaveAttribute('data-ringing');
  expect((await api.GET('/calls')).data?.items).toMatchObject([{ outcome: 'blocked' }]);
});

test('acceptance 4: a VIP rings outside office hours', async ({
  page,
  openApp,
  api,
  simulator,
  owner,
}) => {
  await api.POST('/contacts', { body: { ...CONTACT, vip: true } });
  await api.PUT('/availability', {
    body: { officeHoursEnabled: true, weekly: [], offHoursAction: 'auto_reply' },
  });
  await openApp();

  await simulator.startCall({ from: CUSTOMER_NUMBER, to: owner.e164 });

  await expect(getIncomingCall(page).getByRole('heading')).toHaveText(CONTACT.name);
  await expect(getIncomingCall(page)).toContainText('VIP');
  await expect(page.locator('html')).toHaveAttribute('data-ringing');
});
