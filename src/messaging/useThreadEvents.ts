import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getData, type ApiClient } from '../api/client';
import { useServerEvent } from '../api/events';
import { useApi } from '../api/useApi';
import { createKeyedRunner } from '../lib/keyedRunner';
import { NO_FILTER } from './inboxFilter';
import { storeThread, THREADS_QUERY_KEY } from './threadCache';
import { getTimelineQueryOptions, getTimelinesQueryKey } from './timelineCache';
import { useThreads } from './useThreadList';
import { UNREAD_COUNTS_QUERY_KEY } from './useUnreadCounts';

const MAX_PREFETCHED_TIMELINE_COUNT = 5;

function refetchAllThreads(queryClient: QueryClient) {
  queryClient.invalidateQueries({ queryKey: THREADS_QUERY_KEY });
  queryClient.invalidateQueries({ queryKey: UNREAD_COUNTS_QUERY_KEY });
}

/** Refetches one row, so the cost of an event does not depend on the length of the list. */
async function refetchThread(api: ApiClient, queryClient: QueryClient, id: string) {
  queryClient.invalidateQueries({ queryKey: UNREAD_COUNTS_QUERY_KEY });
  const timelineRefetch = queryClient.invalidateQueries({ queryKey: getTimelinesQueryKey(id) });
  storeThread(queryClient, await getData(api.GET('/threads/{id}', { params: { path: { id } } })));
  await timelineRefetch;
}

/**
 * Fetches the newest unread conversations, so that they open at once and also offline. Observing
 * the unfiltered list also keeps it current while the tab shows a filter.
 */
function usePrefetchUnreadTimelines(api: ApiClient, queryClient: QueryClient) {
  const { items: threads } = useThreads(NO_FILTER);
  useEffect(() => {
    const unreadThreads = threads.filter(({ unreadCount }) => unreadCount > 0);
    for (const { id } of unreadThreads.slice(0, MAX_PREFETCHED_TIMELINE_COUNT)) {
      // A cached timeline is fetched again only after an event has invalidated it.
      queryClient.prefetchInfiniteQuery({
        ...getTimelineQueryOptions(api, id),
        staleTime: Infinity,
      });
    }
  }, [api, queryClient, threads]);
}

/** Keeps threads, timelines and unread counts in step with the server. Mount it once. */
export function useThreadEvents(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const [syncThread] = useState(() =>
    createKeyedRunner((id) =>
      refetchThread(api, queryClient, id).catch(() => refetchAllThreads(queryClient)),
    ),
  );

  usePrefetchUnreadTimelines(api, queryClient);
  useServerEvent('thread_changed', ({ threadId }) => syncThread(threadId));
  useServerEvent('message_changed', ({ threadId }) => syncThread(threadId));
  useServerEvent('call_changed', ({ threadId }) => syncThread(threadId));
  useServerEvent('voicemail_changed', ({ threadId }) => syncThread(threadId));
  useServerEvent('contacts_changed', () => refetchAllThreads(queryClient));
}
