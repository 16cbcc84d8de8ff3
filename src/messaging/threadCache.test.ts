import { buildMessage, buildThread } from '../../dev/fakes/api/messaging';
import type { Thread } from './models';
import { upsertThread } from './threadCache';

function buildThreadAt(id: string, hour: number, overrides?: Partial<Thread>): Thread {
  const lastMessage = buildMessage({ at: `2026-03-09T${hour}:00:00Z` });
  return buildThread({ id, lastMessage, ...overrides });
}

const PAGES = [
  { items: [buildThreadAt('a', 16), buildThreadAt('b', 16)], nextCursor: 'second' },
  { items: [buildThreadAt('c', 14), buildThreadAt('d', 12)], nextCursor: 'third' },
];

function listIdsAfterUpsert(thread: Thread): string[] {
  return upsertThread(PAGES, thread).flatMap((page) => page.items.map(({ id }) => id));
}

test('a thread with a new text moves from a later page to the top', () => {
  expect(listIdsAfterUpsert(buildThreadAt('d', 17))).toEqual(['d', 'a', 'b', 'c']);
});

test('an unblocked thread is inserted by the time of its last text', () => {
  expect(listIdsAfterUpsert(buildThreadAt('e', 13))).toEqual(['a', 'b', 'c', 'e', 'd']);
});

test('a thread whose time is unchanged keeps its position among equal times', () => {
  expect(listIdsAfterUpsert(buildThreadAt('b', 16))).toEqual(['a', 'b', 'c', 'd']);
});

test('a thread beyond the loaded pages is left for its own page', () => {
  expect(listIdsAfterUpsert(buildThreadAt('e', 10))).toEqual(['a', 'b', 'c', 'd']);
});

test('a blocked thread is removed', () => {
  expect(listIdsAfterUpsert(buildThreadAt('b', 16, { blocked: true }))).toEqual(['a', 'c', 'd']);
});

test('a thread whose only text was deleted is removed', () => {
  expect(listIdsAfterUpsert(buildThread({ id: 'b' }))).toEqual(['a', 'c', 'd']);
});
