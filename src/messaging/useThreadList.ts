import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { usePagedQuery } from '../api/usePagedQuery';
import { hasContent, NEW_TEXT_DRAFT_KEY, useDraftStore } from './drafts';
import { NO_FILTER, type InboxFilter } from './inboxFilter';
import type { Thread } from './models';
import { useOutboxStore } from './outbox/store';
import { findCachedThread, getThreadListQueryKey } from './threadCache';
import { buildThreadListItem, sortNewestFirst } from './threadListItems';

export function useThreads(filter: InboxFilter) {
  const api = useApi();
  return usePagedQuery<Thread>({
    queryKey: getThreadListQueryKey(filter),
    fetchPage: (cursor) =>
      getData(api.GET('/threads', { params: { query: { ...filter, cursor } } })),
  });
}

/**
 * The rows of the Messages tab. Without a filter, numbers with a queued text come first, then
 * drafts to numbers that the server does not list, then all others by their latest text.
 */
export function useThreadList(filter: InboxFilter) {
  const queryClient = useQueryClient();
  const query = useThreads(filter);
  const outboxTexts = useOutboxStore(({ texts }) => texts);
  const draftKeys = useDraftStore(
    useShallow(({ drafts }) => drafts.filter(hasContent).map((draft) => draft.key)),
  );

  const items = useMemo(() => {
    const listedThreads = new Map(query.items.map((thread) => [thread.remoteNumber, thread]));
    const findThread = (remoteNumber: string) =>
      listedThreads.get(remoteNumber) ?? findCachedThread(queryClient, remoteNumber);
    const draftOnlyNumbers = draftKeys.filter(
      (key) => key !== NEW_TEXT_DRAFT_KEY && !findThread(key)?.lastMessage,
    );
    const outboxNumbers = outboxTexts.map((text) => text.remoteNumber).reverse();
    const localNumbers = filter === NO_FILTER ? [...outboxNumbers, ...draftOnlyNumbers] : [];
    const rows = Array.from(new Set([...localNumbers, ...listedThreads.keys()]), (remoteNumber) =>
      buildThreadListItem(remoteNumber, findThread(remoteNumber), outboxTexts),
    );
    return localNumbers.length > 0 ? sortNewestFirst(rows) : rows;
  }, [queryClient, query.items, filter, outboxTexts, draftKeys]);

  return { ...query, items };
}
