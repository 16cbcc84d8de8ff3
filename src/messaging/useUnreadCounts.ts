import { useQuery } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';

export const UNREAD_COUNTS_QUERY_KEY = ['unreadCounts'];

/** Returns the badge counts of the three Inbox tabs, or undefined until they have loaded. */
export function useUnreadCounts(): Schemas['UnreadCounts'] | undefined {
  const api = useApi();
  return useQuery({
    queryKey: UNREAD_COUNTS_QUERY_KEY,
    queryFn: () => getData(api.GET('/unread-counts')),
  }).data;
}
