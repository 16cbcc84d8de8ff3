import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getData, type ApiClient } from '../api/client';
import { useServerEvent } from '../api/events';
import { useApi } from '../api/useApi';
import { createKeyedRunner } from '../lib/keyedRunner';
import { storeThread, THREADS_QUERY_KEY } from './threadCache';
import { getTimelineQueryOptions, getTimelinesQueryKey } from './timelineCache';
import { UNREAD_COUNTS_QUERY_KEY } from './useUnreadCounts';

function refetchAllThreads(queryClient: QueryClient) {
  queryClient.invalidateQueries({ queryKey: THREADS_QUERY_KEY });
  queryClient.invalidateQueries({ queryKey: UNREAD_COUNTS_QUERY_KEY });
}

/** Refetches one row, so the cost of an event does not depend on the length of the list. */
async function refetchThread(api: ApiClient, queryClient: QueryClient, id: string) {
  queryClient.invalidateQueries({ queryKey: UNREAD_COUNTS_QUERY_KEY });
  const timelineRefetch = queryClient.invalidateQueries({ queryKey: getTimelinesQueryKey(id) });
  const thread = await getData(api.GET('/threads/{id}', { params: { path: { id } } }));
  storeThread(queryClient, thread);
  if (thread.unreadCount > 0) {
    // The conversation then opens at once, also after the connection is lost.
    queryClient.prefetchInfiniteQuery(getTimelineQueryOptions(api, id));
  }
  await timelineRefetch;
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

  useServerEvent('thread_changed', ({ threadId }) => syncThread(threadId));
  useServerEvent('message_changed', ({ threadId }) => syncThread(threadId));
  useServerEvent('call_changed', ({ threadId }) => syncThread(threadId));
  useServerEvent('voicemail_changed', ({ threadId }) => syncThread(threadId));
  useServerEvent('contacts_changed', () => refetchAllThreads(queryClient));
}
