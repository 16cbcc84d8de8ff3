import { useMemo } from 'react';

import { useIsOnline } from '../api/connection';
import { buildConversationRows } from './conversationRows';
import type { TimelineItem } from './models';
import { useOutboxTexts } from './outbox/store';
import { useThread } from './useThread';
import { useTimeline } from './useTimeline';

/** Everything exchanged with one number: its timeline and its outbox texts. */
export function useConversation(remoteNumber: string, aroundMessageId?: string) {
  const threadQuery = useThread(remoteNumber);
  const thread = threadQuery.data;
  const { items, isFirstFetch, refetch, ...timeline } = useTimeline(thread?.id, aroundMessageId);
  const outboxTexts = useOutboxTexts(remoteNumber);
  const isOnline = useIsOnline();

  const error = thread ? timeline.error : threadQuery.error;
  const isLoading = !items && isOnline && !error;
  const lastMessage = items || (isLoading && isFirstFetch) ? null : thread?.lastMessage;
  const { hasOlder, hasNewer } = timeline;

  const rows = useMemo(() => {
    // Without a cached timeline, the Inbox row's text is all that the phone has.
    const knownItems: TimelineItem[] = lastMessage
      ? [{ type: 'message', message: lastMessage }]
      : [];
    return buildConversationRows({
      items: items ?? knownItems,
      outboxTexts: hasNewer ? [] : outboxTexts,
      hasOlder,
    });
  }, [items, lastMessage, outboxTexts, hasOlder, hasNewer]);

  return {
    ...timeline,
    rows,
    error,
    isLoading,
    isLoaded: items !== undefined,
    refetch: () => (thread ? refetch() : threadQuery.refetch()),
  };
}

export type Conversation = ReturnType<typeof useConversation>;
