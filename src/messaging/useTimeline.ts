import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useApi } from '../api/useApi';
import { getTimelineQueryOptions, trimTimeline } from './timelineCache';

/** Reads a thread's texts and calls. `items` is oldest first, and undefined until it has loaded. */
export function useTimeline(threadId: string | undefined, aroundMessageId?: string) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(getTimelineQueryOptions(useApi(), threadId, aroundMessageId));
  const { data, error, fetchStatus, hasNextPage, hasPreviousPage, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items).reverse(), [data]);

  // An event's refetch cancels the request for an older page, so the request is kept as state.
  const pageCount = data?.pages.length ?? 0;
  const [request, setRequest] = useState({ aroundMessageId, pageCount: 0 });
  const isOlderRequested =
    request.aroundMessageId === aroundMessageId && request.pageCount > pageCount;
  const shouldFetchOlder = isOlderRequested && hasNextPage && fetchStatus === 'idle' && !error;
  useEffect(() => {
    if (shouldFetchOlder) {
      fetchNextPage();
    }
  }, [shouldFetchOlder, fetchNextPage]);

  useEffect(() => () => trimTimeline(queryClient, threadId), [queryClient, threadId]);

  function loadNewer() {
    if (hasPreviousPage) {
      query.fetchPreviousPage();
    }
  }

  return {
    items,
    error,
    isFirstFetch: !query.isFetched,
    hasOlder: hasNextPage,
    isLoadingOlder: isOlderRequested,
    hasNewer: hasPreviousPage,
    loadOlder: () => setRequest({ aroundMessageId, pageCount: pageCount + 1 }),
    loadNewer,
    refetch: query.refetch,
  };
}
