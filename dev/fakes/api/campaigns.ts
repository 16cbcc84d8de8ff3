import { randomUUID } from 'expo-crypto';

import type { Schemas } from '../../../src/api/types';
import type { Campaign, CampaignPreview } from '../../../src/campaigns/models';
import { buildErrorResponse, buildPage, type InMemoryServer } from './InMemoryServer';

/** The time of the availability fake: Tuesday, March 9, at 2:41 PM Pacific Time. */
const NOW = '2027-03-09T22:41:00Z';

/** A draft. */
export function buildCampaign(overrides?: Partial<Campaign>): Campaign {
  return {
    id: 'campaign-1',
    name: 'Spring tune-up',
    labelIds: ['label-1'],
    body: 'Hi {first_name}, tune-ups are $79.',
    state: 'draft',
    counts: { sent: 0, delivered: 0, failed: 0, optedOut: 0 },
    remainingCount: 0,
    remainingDurationSec: 0,
    replyCount: 0,
    skippedCount: 0,
    updatedAt: NOW,
    ...overrides,
  };
}

/** A campaign that has sent 86 of its 142 texts. */
export function buildSendingCampaign(overrides?: Partial<Campaign>): Campaign {
  return buildCampaign({
    state: 'sending',
    startedAt: NOW,
    recipientCount: 142,
    counts: { sent: 86, delivered: 80, failed: 0, optedOut: 0 },
    remainingCount: 56,
    remainingDurationSec: 56,
    ...overrides,
  });
}

/** One recipient, and nothing that prevents a send. */
export function buildCampaignPreview(overrides?: Partial<CampaignPreview>): CampaignPreview {
  return {
    recipientCount: 1,
    maxRecipientCount: 1000,
    optedOutCount: 0,
    blockedCount: 0,
    duplicateCount: 0,
    recipients: [
      {
        contactId: 'contact-1',
        name: 'Maria Alvarez',
        remoteNumber: '+14155550118',
        labelCount: 1,
      },
    ],
    excluded: [],
    sample: { firstName: 'Maria', body: 'Hi Maria, tune-ups are $79.\nReply STOP to opt out.' },
    longestBodyLength: 50,
    durationSec: 1,
    ...overrides,
  };
}

/** Every campaign has the same `campaignPreview` and `campaignMessages`. */
export function installCampaignRoutes(server: InMemoryServer) {
  const campaigns: Campaign[] = [];
  const campaignPreview = buildCampaignPreview();
  const campaignMessages: Schemas['MessageWithContact'][] = [];

  function updateCampaign(id: string, changes?: Partial<Campaign>) {
    const campaign = campaigns.find((item) => item.id === id);
    return campaign ? Object.assign(campaign, changes) : buildErrorResponse(404, 'not_found');
  }

  function listMessages(status: Schemas['MessageStatus']) {
    return buildPage(campaignMessages.filter((message) => message.status === status));
  }

  server.handle('get', '/campaigns', () => buildPage(campaigns));
  server.handle('post', '/campaigns', ({ body: { id, ...content } }) => {
    if (id && campaigns.some((campaign) => campaign.id === id)) {
      return updateCampaign(id, content);
    }
    const campaign = buildCampaign({ id: id ?? randomUUID(), ...content });
    campaigns.unshift(campaign);
    return campaign;
  });
  server.handle('post', '/campaigns/preview', () => campaignPreview);
  server.handle('get', '/campaigns/{id}', ({ path }) => updateCampaign(path.id));
  server.handle('delete', '/campaigns/{id}', ({ path }) => {
    campaigns.splice(0, Infinity, ...campaigns.filter(({ id }) => id !== path.id));
  });
  server.handle('post', '/campaigns/{id}/send', ({ path, body: { scheduledAt } }) =>
    updateCampaign(
      path.id,
      scheduledAt ? { state: 'scheduled', scheduledAt } : { state: 'sending', startedAt: NOW },
    ),
  );
  server.handle('post', '/campaigns/{id}/cancel', ({ path }) =>
    updateCampaign(path.id, { state: 'cancelled', finishedAt: NOW }),
  );
  server.handle('get', '/campaigns/{id}/replies', () => listMessages('received'));
  server.handle('get', '/campaigns/{id}/failures', () => listMessages('failed'));

  return { campaigns, campaignPreview, campaignMessages };
}
