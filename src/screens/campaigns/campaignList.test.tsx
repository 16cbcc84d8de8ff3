import { act, screen } from '@testing-library/react-native';

import { buildExpiredAccount } from '../../../dev/fakes/api/account';
import { buildCampaign, buildSendingCampaign } from '../../../dev/fakes/api/campaigns';
import { createCampaignApp } from '../../../dev/testing/campaigns';
import { pressButton } from '../../../dev/testing/press';
import { renderApp, renderTab } from '../../../dev/testing/render';
import type { TestApp } from '../../../dev/testing/testApp';
import type { Campaign } from '../../campaigns/models';

let app: TestApp;

beforeEach(() => {
  app = createCampaignApp();
});

function emitCampaignChange() {
  return act(async () =>
    app.server.emitEvent({ type: 'campaign_changed', campaignId: 'campaign-1' }),
  );
}

test('the Business tab leads to the empty list', async () => {
  await renderTab(app, 'Business');

  await pressButton(/Campaigns/);

  expect(await screen.findByText('No campaigns yet')).toBeOnTheScreen();
});

test.each<[string, Campaign]>([
  ['About 1 minute left', buildSendingCampaign()],
  ['Daily sending limit reached', buildSendingCampaign({ waitReason: 'daily_limit' })],
  [
    'Thu, Mar 11 at 10:00 AM · 29 recipients',
    buildCampaign({ state: 'scheduled', scheduledAt: '2027-03-11T18:00:00Z', recipientCount: 29 }),
  ],
  ['Nobody with its labels could get it.', buildCampaign({ startFailure: 'no_recipients' })],
  ['Untitled campaign', buildCampaign({ name: '' })],
  ['Closed on Monday', buildCampaign({ name: '', body: 'Closed on Monday' })],
])('a card shows "%s"', async (expectedText, campaign) => {
  app.records.campaigns.push(campaign);

  await renderApp(app, 'Campaigns');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('progress updates live without refetching the list', async () => {
  const campaign = buildSendingCampaign();
  app.records.campaigns.push(campaign);
  await renderApp(app, 'Campaigns');
  await screen.findByText('86 of 142 sent');

  campaign.counts.sent = 87;
  await emitCampaignChange();

  expect(await screen.findByText('87 of 142 sent')).toBeOnTheScreen();
  expect(app.server.getRequests('get', '/campaigns')).toHaveLength(1);
});

test('a campaign from another phone appears', async () => {
  await renderApp(app, 'Campaigns');
  await screen.findByText('No campaigns yet');

  app.records.campaigns.push(buildCampaign());
  await emitCampaignChange();

  expect(await screen.findByText('Spring tune-up')).toBeOnTheScreen();
});

test('New campaign opens the paywall when the subscription is expired', async () => {
  await renderApp(createCampaignApp({ account: buildExpiredAccount() }), 'Campaigns');

  await pressButton('New campaign');

  expect(await screen.findByText('Your line is paused')).toBeOnTheScreen();
});

test('a failed load is explained', async () => {
  app.server.rejectRoute('get', '/campaigns', 429, 'rate_limited');

  await renderApp(app, 'Campaigns');

  expect(await screen.findByText('Couldn’t load your campaigns')).toBeOnTheScreen();
});
