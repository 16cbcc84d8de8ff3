import moment from 'moment-timezone';
import assert from 'node:assert';

import type { ApiClient } from '../../src/api/client';
import type { Schemas } from '../../src/api/types';

export const MARIA_NUMBER = '+14155550118';
export const TOM_NUMBER = '+14155550125';
export const MARIA = { name: 'Maria Alvarez', phones: [MARIA_NUMBER] };
export const TOM = { name: 'Tom Becker', phones: [TOM_NUMBER] };

/** Fixed at import, so that a test that runs across midnight keeps its days. */
const TODAY = moment.tz('America/Los_Angeles').startOf('day');

/** A full hour in the business's zone, `dayOffset` days from today. */
export function getBusinessTime(hour: number, dayOffset = 0): Date {
  return TODAY.clone().add(dayOffset, 'days').hour(hour).toDate();
}

async function createClientsLabel(api: ApiClient): Promise<string> {
  const { data: label } = await api.POST('/labels', {
    body: { name: 'Clients', color: '#3572F0' },
  });
  assert(label);
  return label.id;
}

/** Saves `contacts` under the new label "Clients", and returns that label's ID. */
export async function createClients(api: ApiClient, contacts: Schemas['ContactRequest'][]) {
  const labelId = await createClientsLabel(api);
  for (const contact of contacts) {
    await api.POST('/contacts', { body: { ...contact, labelIds: [labelId] } });
  }
  return labelId;
}

export function getClientNumber(index: number): string {
  return `+1628${2_000_000 + index}`;
}

/** Like `createClients`, with `contactCount` generated contacts. */
export async function generateClients(api: ApiClient, contactCount: number) {
  const labelId = await createClientsLabel(api);
  const contacts = Array.from({ length: contactCount }, (_, index) => ({
    name: `Client ${String(index).padStart(4, '0')}`,
    phones: [getClientNumber(index)],
  }));
  await api.POST('/contacts/import', { body: { source: 'device', contacts, labelIds: [labelId] } });
  return labelId;
}

/** Creates a draft, and sends or schedules it when `sendRequest` is given. */
export async function createCampaign(
  api: ApiClient,
  content: Partial<Schemas['CampaignRequest']>,
  sendRequest?: Schemas['CampaignSendRequest'],
) {
  const { data: campaign } = await api.POST('/campaigns', {
    body: {
      name: 'Spring heater tune-up',
      labelIds: [],
      body: 'Hi {first_name}, it’s Harbor Plumbing. Water heater tune-ups are now $79.',
      ...content,
    },
  });
  assert(campaign);
  if (sendRequest) {
    await api.POST('/campaigns/{id}/send', {
      params: { path: { id: campaign.id } },
      body: sendRequest,
    });
  }
}
