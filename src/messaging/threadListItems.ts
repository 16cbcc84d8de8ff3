import type { Thread } from './models';
import { isQueued, type OutboxText } from './outbox/store';

export interface ThreadListItem {
  remoteNumber: string;
  /** Absent for a number that was first written to offline. */
  thread?: Thread;
  /** The number's latest unsent text, unless it was refused before the thread's last text. */
  outboxText?: OutboxText;
}

function getLastMessageTime(thread: Thread | undefined): number {
  return thread?.lastMessage ? Date.parse(thread.lastMessage.at) : 0;
}

export function buildThreadListItem(
  remoteNumber: string,
  thread: Thread | undefined,
  outboxTexts: OutboxText[],
): ThreadListItem {
  const text = outboxTexts.filter((other) => other.remoteNumber === remoteNumber).at(-1);
  const isLatest =
    text && (isQueued(text) || Date.parse(text.createdAt) > getLastMessageTime(thread));
  return { remoteNumber, thread, outboxText: isLatest ? text : undefined };
}

/** A queued text and a draft without a conversation sort as later than any time. */
function getSortTime({ thread, outboxText }: ThreadListItem): number {
  if (outboxText) {
    return isQueued(outboxText) ? Number.MAX_SAFE_INTEGER : Date.parse(outboxText.createdAt);
  }
  return getLastMessageTime(thread) || Number.MAX_SAFE_INTEGER;
}

export function sortNewestFirst(items: ThreadListItem[]): ThreadListItem[] {
  return [...items].sort((first, second) => getSortTime(second) - getSortTime(first));
}
