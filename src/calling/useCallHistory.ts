import { useFocusEffect } from '@react-navigation/native';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { getData } from '../api/client';
import { useServerEvent } from '../api/events';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { usePagedQuery } from '../api/usePagedQuery';
import { formatDay } from '../lib/time';
import { useToday } from '../lib/useToday';
import { useInboxFilter } from '../messaging/inboxFilter';
import { UNREAD_COUNTS_QUERY_KEY } from '../messaging/useUnreadCounts';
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

/** The Calls tab's list under its current filter. */
export function useCallHistory() {
  const api = useApi();
  const queryClient = useQueryClient();
  const filter = useInboxFilter();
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

/** Marks missed calls as read when the owner leaves the screen or the app. They stand out until then. */
export function useMarkCallsReadOnBlur(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate: markCallsRead } = useMutation({
    mutationFn: () => api.POST('/calls/read', { body: {} }),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: CALLS_QUERY_KEY });
      queryClient.invalidateQueries({ queryKey: UNREAD_COUNTS_QUERY_KEY });
    },
  });

  useFocusEffect(
    useCallback(() => {
      function handleBlur() {
        if (queryClient.getQueryData<Schemas['UnreadCounts']>(UNREAD_COUNTS_QUERY_KEY)?.calls)
          markCallsRead();
      }

      const unsubscribe = focusManager.subscribe((isAppActive) => {
        if (!isAppActive) handleBlur();
      });
      return () => {
        unsubscribe();
        handleBlur();
      };
    }, [markCallsRead, queryClient]),
  );
}
