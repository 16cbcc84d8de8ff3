import { CampaignsPage } from '../campaigns/CampaignsPage';
import {
  createCampaign,
  generateClients,
  getBusinessTime,
  getClientNumber,
} from '../campaigns/records';
import { createMaximumLabels } from '../contacts/records';
import { createApi } from '../support/fixtures';
import { expect, test, waitForSkeleton } from '../support/screenshots';

let campaignsPage: CampaignsPage;

test.beforeEach(async ({ page, simulator }) => {
  campaignsPage = new CampaignsPage(page);
  await simulator.setClock(getBusinessTime(14));
});

test('Campaigns and their details', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await campaignsPage.openList();
  await expect(campaignsPage.getText('Scheduled')).toBeVisible();
  await saveScreenshot('campaigns');

  await campaignsPage.getButton(/Our new number/).click();
  await expect(campaignsPage.getText('Alice Tanaka')).toBeVisible();
  await saveScreenshot('campaign-done');

  await campaignsPage.getText('The carrier couldn’t deliver it.').scrollIntoViewIfNeeded();
  await saveScreenshot('campaign-done-end');

  await campaignsPage.getButton(/^See all \d+ replies/).click();
  await expect(campaignsPage.getText('Replies')).toBeVisible();
  await saveScreenshot('campaign-replies');
  await campaignsPage.getButton('Back').click();

  await campaignsPage.getButton('Back').click();
  await campaignsPage.getButton(/Backflow test reminder/).click();
  await expect(campaignsPage.getButton(/\d+ recipients/)).toBeVisible();
  await saveScreenshot('campaign-scheduled');

  await campaignsPage.getButton('Back').click();
  await page.context().setOffline(true);
  await campaignsPage.getText('No connection').scrollIntoViewIfNeeded();
  await saveScreenshot('campaigns-offline');
});

test('Campaign form', async ({ page, simulator, openApp, saveScreenshot }) => {
  await openApp();
  await campaignsPage.openList();
  await campaignsPage.getButton(/Spring heater tune-up/).click();
  await expect(campaignsPage.getButton('Send now')).toBeEnabled();
  await saveScreenshot('campaign-form');

  await campaignsPage.getButton(/\d+ recipients/).click();
  await saveScreenshot('campaign-recipients');
  await page.getByRole('radio', { name: 'Skipped' }).click();
  await saveScreenshot('campaign-skipped');
  await campaignsPage.getSheetButton('Close').click();

  await campaignsPage.getButton('Schedule').click();
  await expect(campaignsPage.getSheetButton(/^Schedule for/)).toBeEnabled();
  await saveScreenshot('campaign-schedule');
  await campaignsPage.getSheetButton(/^Time/).click();
  await page.getByRole('radio', { name: 'PM' }).click();
  await campaignsPage.getSheetButton('Done').click();
  await expect(campaignsPage.getSheetButton('Send at 10 PM anyway')).toBeEnabled();
  await saveScreenshot('campaign-schedule-quiet-hours');
  await campaignsPage.getSheetButton('Close').click();

  await campaignsPage.getButton('Send now').click();
  await expect(campaignsPage.getSheetButton('Send now')).toBeEnabled();
  await saveScreenshot('campaign-send');
  await campaignsPage.getSheetButton('Close').click();

  await simulator.setClock(getBusinessTime(21));
  await campaignsPage.getButton('Send now').click();
  await expect(campaignsPage.getSheetButton('Send at 9 AM')).toBeEnabled();
  await saveScreenshot('campaign-send-quiet-hours');
});

test('Campaign form with problems', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await campaignsPage.openList();
  await campaignsPage.getButton('New campaign').click();
  await expect(campaignsPage.getText('Add a label that has customers to text')).toBeVisible();
  await saveScreenshot('campaign-form-empty');

  await campaignsPage.addLabel('Leads');
  await campaignsPage.messageField.fill(
    `Hi {name} 🔧 ${'مرحبا {first_name}, we fix leaks. '.repeat(70)}`,
  );
  await campaignsPage.getButton('First name').scrollIntoViewIfNeeded();
  await expect(campaignsPage.getText('Shorten the message to send')).toBeVisible();
  await saveScreenshot('campaign-form-too-long');

  await page.route('**/campaigns/preview', (route) => route.fulfill({ status: 503 }));
  await campaignsPage.messageField.fill('Free estimates all week.');
  await expect(campaignsPage.getText('Couldn’t count recipients')).toBeVisible();
  await saveScreenshot('campaign-form-error');

  await page.context().setOffline(true);
  await expect(campaignsPage.getText('Sending needs a connection')).toBeVisible();
  await saveScreenshot('campaign-form-offline');
});

test('Campaigns while loading', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/campaigns', () => {});
  await openApp();
  await campaignsPage.openList();
  await waitForSkeleton(page);
  await saveScreenshot('campaigns-loading');
});

test('Campaigns after a failure', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/campaigns', (route) => route.fulfill({ status: 503 }));
  await openApp();
  await campaignsPage.openList();
  await expect(campaignsPage.getButton('Retry')).toBeVisible();
  await saveScreenshot('campaigns-error');
});

// The next tests use a new owner, because sending would change the demo's conversations.

test('a campaign in progress', async ({ simulator, serverUrl, openApp, saveScreenshot }) => {
  const session = await simulator.createOwner();
  const api = createApi(serverUrl, session.token);
  await openApp({ session });
  await campaignsPage.openList();
  await expect(campaignsPage.getText('No campaigns yet')).toBeVisible();
  await saveScreenshot('campaigns-empty');

  await simulator.setFaults({ rejectedNumbers: [1, 2, 3, 4, 5].map(getClientNumber) });
  const labelIds = [await generateClients(api, 142)];
  await createCampaign(api, {
    labelIds,
    name: 'Winter pipe insulation special for landlords and cafés ❄️',
  });
  await createCampaign(api, { name: '', body: 'We’re closed on Monday.' });
  await createCampaign(api, { labelIds }, {});
  await expect(campaignsPage.getText(/^([5-9]|\d\d+) of 142 sent/)).toBeVisible({
    timeout: 60_000,
  });
  await saveScreenshot('campaigns-sending');

  await campaignsPage.getButton(/Spring heater tune-up/).click();
  await saveScreenshot('campaign-sending');

  await campaignsPage.getButton('See all 5 failed texts').click();
  await saveScreenshot('campaign-failures');
  await campaignsPage.getButton('Back').click();

  await simulator.setClock(getBusinessTime(20));
  await campaignsPage.getText('Waiting').scrollIntoViewIfNeeded();
  await saveScreenshot('campaign-waiting');

  await campaignsPage.getButton('Cancel campaign').click();
  await saveScreenshot('campaign-cancel');
  await campaignsPage.getSheetButton('Stop sending').click();
  await expect(campaignsPage.getText('Canceled')).toBeVisible();
  await saveScreenshot('campaign-cancelled');
});

test('a campaign that cannot start', async ({ simulator, serverUrl, openApp, saveScreenshot }) => {
  const session = await simulator.createOwner();
  const api = createApi(serverUrl, session.token);
  const startTime = getBusinessTime(15);
  await createCampaign(
    api,
    { labelIds: [await generateClients(api, 142)] },
    { scheduledAt: startTime.toISOString() },
  );
  await simulator.updateOwner(session, { registrationStatus: 'rejected' });
  await openApp({ session });
  await campaignsPage.openList();
  await campaignsPage.getButton(/Spring heater tune-up/).click();
  await expect(campaignsPage.getButton('View registration')).toBeVisible();
  await saveScreenshot('campaign-scheduled-blocked');

  await simulator.setClock(startTime);
  await expect(campaignsPage.getText('Not sent')).toBeVisible();
  await saveScreenshot('campaign-not-started');

  await simulator.updateOwner(session, { registrationStatus: 'pending' });
  await campaignsPage.getButton('Edit').click();
  await expect(campaignsPage.getText('Registration is pending')).toBeVisible();
  await saveScreenshot('campaign-form-pending');
});

test('a campaign with extreme values', async ({
  simulator,
  serverUrl,
  openApp,
  saveScreenshot,
}) => {
  const session = await simulator.createOwner();
  const api = createApi(serverUrl, session.token);
  const labelIds = await createMaximumLabels(api);
  await api.POST('/contacts', {
    body: { name: 'ليلى الحداد', phones: ['+14155550101'], labelIds },
  });
  const name = 'Winter pipe insulation special for landlords and cafés ❄️';
  const body = 'مرحبا {first_name}, we fix leaks 🔧 '.repeat(44);
  await createCampaign(
    api,
    { name, labelIds, body },
    { scheduledAt: getBusinessTime(15).toISOString() },
  );
  await openApp({ session });
  await campaignsPage.openList();
  await expect(campaignsPage.getText('+46 more')).toBeVisible();
  await saveScreenshot('campaigns-extreme');

  await campaignsPage.getButton(/Winter pipe/).click();
  await expect(campaignsPage.getButton(/1 recipient/)).toBeVisible();
  await saveScreenshot('campaign-extreme');

  await campaignsPage.getButton('Edit').click();
  await expect(campaignsPage.getButton('Send now')).toBeEnabled();
  await saveScreenshot('campaign-form-extreme');
});
