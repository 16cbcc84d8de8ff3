import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getData } from '../api/client';
import { useServerEvent } from '../api/events';
import { useApi } from '../api/useApi';
import { usePagedQuery } from '../api/usePagedQuery';
import { formatDay } from '../lib/time';
import { useToday } from '../lib/useToday';
import type { InboxFilter } from '../messaging/inboxFilter';
import type { Call } from './activeCall';

export const CALLS_QUERY_KEY = ['calls'];

export interface CallHistoryItem {
  call: Call;
  /** Set on the first call of each day. */
  dayTitle: string | null;
  isLastOfDay: boolean;
}

function groupCallsByDay(calls: Call[], today: number): CallHistoryItem[] {
  const days = calls.map((call) => new Date(call.at).toDateString());
  return calls.map((call, index) => ({
    call,
    dayTitle: days[index] === days[index - 1] ? null : formatDay(call.at, today),
    isLastOfDay: days[index] !== days[index + 1],
  }));
}

export function useCallHistory(filter: InboxFilter) {
  const api = useApi();
  const queryClient = useQueryClient();
  const today = useToday();
  const { items: calls, ...query } = usePagedQuery<Call>({
    queryKey: [...CALLS_QUERY_KEY, filter],
    fetchPage: (cursor) => getData(api.GET('/calls', { params: { query: { ...filter, cursor } } })),
  });

  // Opening a conversation marks its calls as read, and replying changes the "Needs reply" filter.
  useServerEvent('thread_changed', ({ threadId }) => {
    const hasUnreadCall = calls.some((call) => call.threadId === threadId && !call.read);
    const refetchType = hasUnreadCall || filter.filter ? 'active' : 'none';
    queryClient.invalidateQueries({ queryKey: CALLS_QUERY_KEY, refetchType });
  });

  const items = useMemo(() => groupCallsByDay(calls, today), [calls, today]);
  return { ...query, items };
}

export function useCallRecord(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...CALLS_QUERY_KEY, 'detail', id],
    queryFn: () => getData(api.GET('/calls/{id}', { params: { path: { id } } })),
  });
}
