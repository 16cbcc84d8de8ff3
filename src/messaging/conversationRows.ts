import type { Schemas } from '../api/types';
import type { Message, TimelineItem } from './models';
import type { OutboxText } from './outbox/store';

/** Consecutive texts that are further apart start a new group. */
const MAX_GROUP_GAP_MS = 5 * 60_000;

/** A message from the server, or an outbox text in the same shape. */
export type DisplayedMessage = Partial<Message> &
  Pick<Message, 'id' | 'direction' | 'body' | 'attachments' | 'status' | 'at'> & {
    outboxText?: OutboxText;
  };

type Entry = { id: string; at: string } & (
  { message: DisplayedMessage; call?: undefined } | { call: Schemas['Call']; message?: undefined }
);

export type ConversationRow = Entry & {
  /** True for the first row of a day, above which the day is named. */
  isDayStart: boolean;
  isGroupStart: boolean;
  isGroupEnd: boolean;
  /** True when the status or the time is shown below the row. */
  hasCaption: boolean;
};

export function toDisplayedMessage(outboxText: OutboxText): DisplayedMessage {
  const { id, body, createdAt, errorCode } = outboxText;
  const status = errorCode ? 'failed' : 'queued';
  return { id, direction: 'out', body, attachments: [], status, at: createdAt, outboxText };
}

function toMessageEntry(message: DisplayedMessage): Entry {
  return { id: message.id, at: message.at, message };
}

function toEntry(item: TimelineItem): Entry {
  return item.type === 'message'
    ? toMessageEntry(item.message)
    : { id: item.call.id, at: item.call.at, call: item.call };
}

function isLaterDay(previous: Entry, next: Entry): boolean {
  const getDayStart = ({ at }: Entry) => new Date(at).setHours(0, 0, 0, 0);
  return getDayStart(next) > getDayStart(previous);
}

function isCloseInTime(previous: Entry, next: Entry): boolean {
  const gapMs = Date.parse(next.at) - Date.parse(previous.at);
  return gapMs <= MAX_GROUP_GAP_MS && !isLaterDay(previous, next);
}

/** False for a text that needs a caption or a notice of its own. */
function isGroupable({ status, autoReplyKind, campaignId, keyword }: DisplayedMessage): boolean {
  return status !== 'failed' && !autoReplyKind && !campaignId && !keyword;
}

/** A group has one caption, so its texts have the same status. The status implies the direction. */
function isSameGroup(previous: Entry | undefined, next: Entry | undefined): boolean {
  if (!previous?.message || !next?.message) {
    return false;
  }
  return (
    previous.message.status === next.message.status &&
    isGroupable(previous.message) &&
    isGroupable(next.message) &&
    isCloseInTime(previous, next)
  );
}

interface ConversationContent {
  /** Oldest first. */
  items: TimelineItem[];
  outboxTexts: OutboxText[];
  /** True when earlier items are not loaded, so that the first day may have started before them. */
  hasOlder: boolean;
}

/** Lists the server's items in its order, then the outbox texts that it has not returned. */
export function buildConversationRows({
  items,
  outboxTexts,
  hasOlder,
}: ConversationContent): ConversationRow[] {
  const serverEntries = items.map(toEntry);
  const outboxEntries = outboxTexts
    .filter((text) => !serverEntries.some(({ id }) => id === text.id))
    .map((text) => toMessageEntry(toDisplayedMessage(text)));

  return [...serverEntries, ...outboxEntries].map((entry, index, entries) => {
    const previous = entries[index - 1];
    const next = entries[index + 1];
    const isGroupEnd = !isSameGroup(entry, next);
    // The caption of a prompt answer already tells the time.
    const isAnswered =
      entry.message?.direction === 'in' && next !== undefined && isCloseInTime(entry, next);
    return {
      ...entry,
      isDayStart: previous ? isLaterDay(previous, entry) : !hasOlder,
      isGroupStart: !isSameGroup(previous, entry),
      isGroupEnd,
      hasCaption: isGroupEnd && !isAnswered,
    };
  });
}
