import { buildMessage, CUSTOMER_NUMBER } from '../../dev/fakes/api/messaging';
import { buildConversationRows } from './conversationRows';
import type { Message } from './models';
import type { OutboxText } from './outbox/store';

// Times without an offset are local, as day boundaries are.
const NOON = '2026-03-09T12:00';

function buildOutboxText(overrides: Partial<OutboxText>): OutboxText {
  return {
    id: 'queued',
    remoteNumber: CUSTOMER_NUMBER,
    body: 'On my way',
    images: [],
    attachmentIds: [],
    createdAt: NOON,
    errorCode: null,
    ...overrides,
  };
}

function buildRows(
  messages: Partial<Message>[],
  { outboxTexts = [], hasOlder = false }: { outboxTexts?: OutboxText[]; hasOlder?: boolean } = {},
) {
  const items = messages.map((overrides) => ({
    type: 'message' as const,
    message: buildMessage({ at: NOON, ...overrides }),
  }));
  return buildConversationRows({ items, outboxTexts, hasOlder });
}

describe('groups', () => {
  test('consecutive texts from one side form a group with one caption', () => {
    expect(buildRows([{}, {}, { at: '2026-03-09T12:05' }])).toMatchObject([
      { isGroupStart: true, isGroupEnd: false, hasCaption: false },
      { isGroupStart: false, isGroupEnd: false, hasCaption: false },
      { isGroupStart: false, isGroupEnd: true, hasCaption: true },
    ]);
  });

  test.each<[string, Partial<Message>, Partial<Message>]>([
    ['the other direction', {}, { status: 'sent' }],
    ['a gap of more than five minutes', {}, { at: '2026-03-09T12:06' }],
    ['midnight', { at: '2026-03-09T23:59' }, { at: '2026-03-10T00:00' }],
    ['another status', { status: 'delivered' }, { status: 'sent' }],
    ['each failed text', { status: 'failed' }, { status: 'failed' }],
    ['an auto-reply', { status: 'sent', autoReplyKind: 'dnd' }, { status: 'sent' }],
    ['a campaign text', { status: 'sent' }, { status: 'sent', campaignId: 'campaign-1' }],
  ])('%s starts a new group', (_condition, first, second) => {
    expect(buildRows([first, second])).toMatchObject([
      { isGroupEnd: true },
      { isGroupStart: true },
    ]);
  });

  test('a received text that was answered within five minutes has no caption', () => {
    expect(buildRows([{}, { status: 'sent' }])).toMatchObject([
      { hasCaption: false },
      { hasCaption: true },
    ]);
  });
});

describe('days', () => {
  test('the first row of each day starts it', () => {
    const rows = buildRows([{}, { at: '2026-03-09T18:00' }, { at: '2026-03-10T08:00' }]);

    expect(rows.map((row) => row.isDayStart)).toEqual([true, false, true]);
  });

  test('the oldest loaded row starts no day while older rows exist', () => {
    expect(buildRows([{}], { hasOlder: true })).toMatchObject([{ isDayStart: false }]);
  });
});

describe('outbox texts', () => {
  test('a queued text stays below a text that arrived later', () => {
    const rows = buildRows([{ id: 'received', at: '2026-03-09T15:00' }], {
      outboxTexts: [buildOutboxText({})],
    });

    expect(rows.map((row) => row.id)).toEqual(['received', 'queued']);
  });

  test('a text in both the timeline and the outbox is one row with the server’s status', () => {
    const rows = buildRows([{ id: 'text-1', status: 'sent' }], {
      outboxTexts: [buildOutboxText({ id: 'text-1' })],
    });

    expect(rows).toMatchObject([{ message: { status: 'sent' } }]);
  });

  test('a refused text is failed', () => {
    const outboxTexts = [buildOutboxText({ errorCode: 'daily_limit_reached' })];

    expect(buildRows([], { outboxTexts })).toMatchObject([{ message: { status: 'failed' } }]);
  });
});
