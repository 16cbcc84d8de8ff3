import { buildMessage, buildThread, CUSTOMER_NUMBER } from '../../dev/fakes/api/messaging';
import type { OutboxText } from './outbox/store';
import { buildThreadListItem, sortNewestFirst } from './threadListItems';

const thread = buildThread({ lastMessage: buildMessage({ at: '2026-03-09T17:00:00Z' }) });
const threadItem = { remoteNumber: CUSTOMER_NUMBER, thread };

function buildEarlierText(overrides: Partial<OutboxText>): OutboxText {
  return {
    id: 'text-1',
    remoteNumber: CUSTOMER_NUMBER,
    body: 'On my way',
    images: [],
    attachmentIds: [],
    createdAt: '2026-03-02T17:00:00Z',
    errorCode: null,
    ...overrides,
  };
}

test('a row with a queued text comes before a newer conversation', () => {
  const queuedItem = { remoteNumber: '+14155550118', outboxText: buildEarlierText({}) };

  expect(sortNewestFirst([threadItem, queuedItem])).toEqual([queuedItem, threadItem]);
});

test('a row with a refused text comes after a newer conversation', () => {
  const outboxText = buildEarlierText({ errorCode: 'destination_not_allowed' });
  const refusedItem = { remoteNumber: '+442079460958', outboxText };

  expect(sortNewestFirst([refusedItem, threadItem])).toEqual([threadItem, refusedItem]);
});

test('a refused text does not replace a later text of its thread', () => {
  const refusedText = buildEarlierText({ errorCode: 'daily_limit_reached' });

  expect(buildThreadListItem(CUSTOMER_NUMBER, thread, [refusedText]).outboxText).toBeUndefined();
});
