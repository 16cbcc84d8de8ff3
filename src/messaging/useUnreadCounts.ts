import { queryOptions, useQuery } from '@tanstack/react-query';

import { getData, type ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';

export const UNREAD_COUNTS_QUERY_KEY = ['unreadCounts'];

export function getUnreadCountsQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: UNREAD_COUNTS_QUERY_KEY,
    queryFn: () => getData(api.GET('/unread-counts')),
  });
}

/** Returns the badge counts of the three Inbox tabs, or undefined until they have loaded. */
export function useUnreadCounts(): Schemas['UnreadCounts'] | undefined {
  return useQuery(getUnreadCountsQueryOptions(useApi())).data;
}
