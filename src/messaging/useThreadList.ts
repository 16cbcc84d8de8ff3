import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { usePagedQuery } from '../api/usePagedQuery';
import { hasContent, NEW_TEXT_DRAFT_KEY, useDraftStore } from './drafts';
import { NO_FILTER, type InboxFilter } from './inboxFilter';
import type { Thread } from './models';
import { useOutboxStore, type OutboxText } from './outbox/store';
import { findCachedThread, getThreadListQueryKey } from './threadCache';

export interface ThreadListItem {
  remoteNumber: string;
  /** Absent for a number that was first written to offline. */
  thread?: Thread;
  /** The latest unsent text to the number. */
  outboxText?: OutboxText;
}

export function useThreads(filter: InboxFilter) {
  const api = useApi();
  return usePagedQuery<Thread>({
    queryKey: getThreadListQueryKey(filter),
    fetchPage: (cursor) =>
      getData(api.GET('/threads', { params: { query: { ...filter, cursor } } })),
  });
}

/**
 * The rows of the Messages tab. Without a filter, numbers with an unsent text come first, then
 * drafts to numbers that the server does not list, then the server's threads.
 */
export function useThreadList(filter: InboxFilter) {
  const queryClient = useQueryClient();
  const query = useThreads(filter);
  const outboxTexts = useOutboxStore(({ texts }) => texts);
  const draftKeys = useDraftStore(
    useShallow(({ drafts }) => drafts.filter(hasContent).map((draft) => draft.key)),
  );

  const items = useMemo((): ThreadListItem[] => {
    const listedThreads = new Map(query.items.map((thread) => [thread.remoteNumber, thread]));
    const findThread = (remoteNumber: string) =>
      listedThreads.get(remoteNumber) ?? findCachedThread(queryClient, remoteNumber);
    const draftOnlyNumbers = draftKeys.filter(
      (key) => key !== NEW_TEXT_DRAFT_KEY && !findThread(key)?.lastMessage,
    );
    const outboxNumbers = outboxTexts.map((text) => text.remoteNumber).reverse();
    const latestTexts = new Map(outboxTexts.map((text) => [text.remoteNumber, text]));
    const localNumbers = filter === NO_FILTER ? [...outboxNumbers, ...draftOnlyNumbers] : [];
    return Array.from(new Set([...localNumbers, ...listedThreads.keys()]), (remoteNumber) => ({
      remoteNumber,
      thread: findThread(remoteNumber),
      outboxText: latestTexts.get(remoteNumber),
    }));
  }, [queryClient, query.items, filter, outboxTexts, draftKeys]);

  return { ...query, items };
}
