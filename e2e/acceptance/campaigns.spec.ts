import { expect, test } from '../campaigns/fixtures';
import {
  createCampaign,
  createClients,
  MARIA,
  MARIA_NUMBER,
  TOM,
  TOM_NUMBER,
} from '../campaigns/records';

test('acceptance 7: a campaign skips the blocked and the opted-out contact', async ({
  api,
  owner,
  simulator,
  openApp,
  campaignsPage,
}) => {
  await createClients(api, [
    MARIA,
    { ...TOM, blocked: true },
    { name: 'Greg Olsen', phones: ['+14155550188'], optedOut: true },
  ]);
  await openApp();
  await campaignsPage.openList();

  await campaignsPage.fillNewCampaign('Hi {first_name}, tune-ups are $79.');
  const expectedBody = 'Hi Maria, tune-ups are $79.\nReply STOP to opt out.';
  await expect(campaignsPage.getText('1 recipient')).toBeVisible();
  await expect(campaignsPage.getText('Skips 1 opted out, 1 blocked')).toBeVisible();
  await expect(campaignsPage.getText(expectedBody)).toBeVisible();
  await campaignsPage.sendNow();

  await expect(campaignsPage.getCount('Sent 1')).toBeVisible();
  await expect(campaignsPage.getText('Done')).toBeVisible();
  expect(await simulator.listSentTexts(owner.e164)).toMatchObject([
    { to: MARIA_NUMBER, body: expectedBody },
  ]);
});

test('acceptance 8: a recipient who replies STOP is left out of the next campaign', async ({
  api,
  owner,
  simulator,
  openApp,
  campaignsPage,
}) => {
  await createCampaign(api, { labelIds: [await createClients(api, [MARIA, TOM])] }, {});
  await openApp();
  await campaignsPage.openList();
  await campaignsPage.getButton(/Spring heater tune-up/).click();
  await expect(campaignsPage.getCount('Sent 2')).toBeVisible();

  await simulator.sendText({ from: TOM_NUMBER, to: owner.e164, body: 'STOP' });

  await expect(campaignsPage.getCount('Opted out 1')).toBeVisible();
  const { data: contacts } = await api.GET('/contacts', { params: { query: { query: 'Tom' } } });
  expect(contacts?.items).toMatchObject([{ optedOut: true }]);

  await campaignsPage.getButton('Back').click();
  await campaignsPage.fillNewCampaign('Second offer');
  await expect(campaignsPage.getText('Skips 1 opted out')).toBeVisible();
  await campaignsPage.sendNow();
  await expect(campaignsPage.getText('Done')).toBeVisible();
  const texts = await simulator.listSentTexts(owner.e164);
  expect(texts.filter(({ body }) => body.includes('Second offer'))).toMatchObject([
    { to: MARIA_NUMBER },
  ]);
});

test('acceptance 10: a pending registration disables sending and says why', async ({
  owner,
  simulator,
  openApp,
  campaignsPage,
}) => {
  await simulator.updateOwner(owner, { registrationStatus: 'pending' });
  await openApp();
  await campaignsPage.openList();

  await campaignsPage.getButton('New campaign').click();

  await expect(campaignsPage.getText('Registration is pending')).toBeVisible();
  await expect(
    campaignsPage.getText('Sending unlocks when registration is approved'),
  ).toBeVisible();
  await expect(campaignsPage.getButton('Send now')).toBeDisabled();
  await expect(campaignsPage.getButton('Schedule')).toBeDisabled();
});
