import { useFocusEffect } from '@react-navigation/native';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { UNREAD_COUNTS_QUERY_KEY } from '../messaging/useUnreadCounts';
import { CALLS_QUERY_KEY } from './useCallHistory';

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
