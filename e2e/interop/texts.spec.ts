import { randomUUID } from 'node:crypto';

import type { Client } from 'openapi-fetch';

import type { paths } from '../../src/api/schema';
import { expect, test } from './support/fixtures';

const CUSTOMER_NUMBER = '+14155550101';
/** 1,600 characters. The numbering reveals a lost, repeated or reordered segment. */
const LONG_TEXT = Array.from({ length: 200 }, (_, index) => `${100 + index} é😀🔧.`).join('');

async function sendText(api: Client<paths>, body: string): Promise<string> {
  const id = randomUUID();
  await api.POST('/messages', { body: { id, remoteNumber: CUSTOMER_NUMBER, body } });
  return id;
}

/** Returns the failure reason of a failed message, and otherwise its status. */
async function getOutcome(api: Client<paths>, id: string) {
  const { data } = await api.GET('/messages/{id}', { params: { path: { id } } });
  return data?.failureReason ?? data?.status;
}

test('a 1,600-character text with emoji is sent intact and delivered', async ({
  api,
  owner,
  messageCenter,
}) => {
  const id = await sendText(api, LONG_TEXT);

  await expect.poll(() => getOutcome(api, id)).toBe('delivered');
  expect(messageCenter.getTexts(owner.e164, CUSTOMER_NUMBER)).toEqual([LONG_TEXT]);
});

test('a 1,600-character text with emoji is received as one message', async ({
  api,
  owner,
  messageCenter,
}) => {
  messageCenter.sendLongText(CUSTOMER_NUMBER, owner.e164, LONG_TEXT);

  await expect
    .poll(async () => (await api.GET('/threads')).data?.items)
    .toMatchObject([
      { remoteNumber: CUSTOMER_NUMBER, unreadCount: 1, lastMessage: { body: LONG_TEXT } },
    ]);
});

test('a long GSM-7 text with extension characters is sent intact', async ({
  api,
  owner,
  messageCenter,
}) => {
  const body = 'Café @ 5 [€20] {ñ_£}~|^\\'.repeat(20);

  await sendText(api, body);

  await expect.poll(() => messageCenter.getTexts(owner.e164, CUSTOMER_NUMBER)).toEqual([body]);
});

test('a failure receipt fails the text', async ({ api, messageCenter }) => {
  const remoteNumber = '+14155550102';
  const id = randomUUID();
  messageCenter.unreachableNumbers.add(remoteNumber);

  await api.POST('/messages', { body: { id, remoteNumber, body: 'Hello' } });

  await expect.poll(() => getOutcome(api, id)).toBe('undelivered');
});

test('across a dropped connection, each text is sent once or visibly fails', async ({
  api,
  owner,
  messageCenter,
}) => {
  const bodies = ['One', 'Two', 'Three', 'Four', 'Five'];
  messageCenter.disconnectAfter(3);

  const ids: string[] = [];
  for (const body of bodies) {
    ids.push(await sendText(api, body));
  }

  await expect
    .poll(() => Promise.all(ids.map((id) => getOutcome(api, id))))
    .toEqual(['delivered', 'delivered', 'outcome_unknown', 'delivered', 'delivered']);
  expect(messageCenter.getTexts(owner.e164, CUSTOMER_NUMBER)).toEqual(bodies);
});

test('a long text that a dropped connection interrupts visibly fails', async ({
  api,
  owner,
  messageCenter,
}) => {
  messageCenter.disconnectAfter(10);

  const id = await sendText(api, LONG_TEXT);

  await expect.poll(() => getOutcome(api, id)).toBe('outcome_unknown');
  expect(messageCenter.getTexts(owner.e164, CUSTOMER_NUMBER)).toEqual([]);
});
