import { act, screen } from '@testing-library/react-native';

import { buildCampaign, buildSendingCampaign } from '../../../dev/fakes/api/campaigns';
import { createCampaignApp } from '../../../dev/testing/campaigns';
import { pressButton } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import type { TestApp } from '../../../dev/testing/testApp';
import type { Campaign } from '../../campaigns/models';
import type { Message } from '../../messaging/models';

let app: TestApp;

beforeEach(() => {
  app = createCampaignApp();
});

async function renderDetail(campaign: Campaign) {
  app.records.campaigns.push(campaign);
  await renderApp(app, 'CampaignDetail', { campaignId: campaign.id });
  await screen.findByText(campaign.name);
}

function addCampaignMessage(overrides: Partial<Message>) {
  app.records.campaignMessages.push({ ...app.records.addMessage(overrides), contact: null });
}

test('a reply that arrives is listed and counted', async () => {
  const campaign = buildSendingCampaign();
  await renderDetail(campaign);

  await act(async () => {
    addCampaignMessage({ body: 'STOP', keyword: 'opt_out' });
    campaign.replyCount = 1;
    campaign.counts.optedOut = 1;
    app.server.emitEvent({ type: 'campaign_changed', campaignId: campaign.id });
  });

  expect(await screen.findByText('STOP')).toBeOnTheScreen();
  expect(screen.getByLabelText('Opted out 1')).toBeOnTheScreen();
});

test('a reply opens its conversation', async () => {
  addCampaignMessage({ body: 'YES please' });
  await renderDetail(buildSendingCampaign({ replyCount: 1 }));

  await pressButton(/YES please/);

  expect(await screen.findByRole('article', { name: /YES please/ })).toBeOnTheScreen();
});

test('See all lists the replies beyond the first four', async () => {
  [1, 2, 3, 4, 5].forEach((number) => addCampaignMessage({ body: `Reply ${number}` }));
  await renderDetail(buildSendingCampaign({ replyCount: 5 }));

  await pressButton('See all 5 replies');

  expect(await screen.findByText('Reply 5')).toBeOnTheScreen();
});

test('a failed recipient is listed with the reason', async () => {
  addCampaignMessage({ status: 'failed', failureReason: 'invalid_destination' });

  await renderDetail(
    buildSendingCampaign({ counts: { sent: 0, delivered: 0, failed: 1, optedOut: 0 } }),
  );

  expect(await screen.findByText('This number can’t receive texts.')).toBeOnTheScreen();
});

test('a waiting campaign says when it continues', async () => {
  await renderDetail(
    buildSendingCampaign({ waitReason: 'quiet_hours', resumesAt: '2027-03-10T17:00:00Z' }),
  );

  expect(await screen.findByText('Sending continues tomorrow, 9 AM.')).toBeOnTheScreen();
});

test('a sending campaign is cancelled after a confirmation', async () => {
  await renderDetail(buildSendingCampaign());

  await pressButton('Cancel campaign');
  await pressButton('Stop sending');

  expect(await screen.findByText('Canceled after sending 86 of 142 texts.')).toBeOnTheScreen();
});

test('a declined confirmation cancels nothing', async () => {
  await renderDetail(buildSendingCampaign());

  await pressButton('Cancel campaign');
  await pressButton('Keep sending');

  expect(app.server.getRequests('post', '/campaigns/{id}/cancel')).toEqual([]);
});

test('a scheduled campaign warns of what would stop it', async () => {
  app.records.campaignPreview.blocker = 'subscription_required';

  await renderDetail(buildCampaign({ state: 'scheduled', scheduledAt: '2027-03-11T18:00:00Z' }));

  expect(await screen.findByRole('button', { name: 'Renew subscription' })).toBeOnTheScreen();
});

test('a campaign that could not start says why', async () => {
  await renderDetail(buildCampaign({ startFailure: 'too_many_recipients' }));

  expect(screen.getByText(/Its labels had more than 1,000 people/)).toBeOnTheScreen();
});

test('a deleted campaign says so', async () => {
  await renderApp(app, 'CampaignDetail', { campaignId: 'campaign-2' });

  expect(await screen.findByText('This campaign was deleted')).toBeOnTheScreen();
});

test('a deletion that ends after the owner went back leaves the list open', async () => {
  app.records.campaigns.push(buildCampaign({ state: 'cancelled' }));
  let sendResponse = () => {};
  const response = new Promise<void>((resolve) => (sendResponse = resolve));
  app.server.handle('delete', '/campaigns/{id}', () => response);
  await renderApp(app, 'Campaigns');
  await pressButton(/Spring tune-up/);
  await pressButton('Delete campaign');
  await pressButton('Delete');
  await pressButton('Back');

  await act(async () => sendResponse());

  expect(await screen.findByText('No campaigns yet')).toBeOnTheScreen();
});
