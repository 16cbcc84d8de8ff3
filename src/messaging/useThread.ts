import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../api/useApi';
import type { Thread } from './models';
import { getThreadQueryOptions, patchThread } from './threadCache';

export interface ThreadChanges {
  read?: boolean;
  needsReply?: boolean;
}

export function useThread(remoteNumber: string) {
  return useQuery(getThreadQueryOptions(useApi(), useQueryClient(), remoteNumber));
}

function applyChanges(thread: Thread, { read, needsReply }: ThreadChanges): Thread {
  const unreadCount = read ? 0 : 1;
  return {
    ...thread,
    unreadCount: read === undefined ? thread.unreadCount : unreadCount,
    needsReply: needsReply ?? thread.needsReply,
  };
}

/** Shows the change at once. The `thread_changed` event then updates the badges and the filters. */
export function useUpdateThread({ onError }: { onError?: (error: Error) => void } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ thread, changes }: { thread: Thread; changes: ThreadChanges }) =>
      api.PATCH('/threads/{id}', { params: { path: { id: thread.id } }, body: changes }),
    onMutate: ({ thread, changes }) => patchThread(queryClient, applyChanges(thread, changes)),
    onError(error, { thread }) {
      patchThread(queryClient, thread);
      onError?.(error);
    },
  });
}
