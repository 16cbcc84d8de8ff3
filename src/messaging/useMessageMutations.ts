import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../api/useApi';
import { useServices } from '../services/useServices';
import type { DisplayedMessage } from './conversationRows';
import { removeOutboxText, retryOutboxText } from './outbox/store';
import { getTimelinesQueryKey } from './timelineCache';

function useMessageMutation(changeMessage: (message: DisplayedMessage) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changeMessage,
    onSettled: (_data, _error, { threadId }) =>
      threadId && queryClient.invalidateQueries({ queryKey: getTimelinesQueryKey(threadId) }),
  });
}

/** The request names the attempt, so a repeated press starts it only once. */
export function useRetryMessage() {
  const api = useApi();
  return useMessageMutation(async ({ id, attempt = 0, outboxText }) =>
    outboxText
      ? retryOutboxText(id)
      : api.POST('/messages/{id}/retry', {
          params: { path: { id } },
          body: { attempt: attempt + 1 },
        }),
  );
}

/** Deletes a queued or failed text. */
export function useDeleteMessage() {
  const api = useApi();
  const { files } = useServices();
  return useMessageMutation(({ id, outboxText }) =>
    outboxText
      ? removeOutboxText(files, outboxText)
      : api.DELETE('/messages/{id}', { params: { path: { id } } }),
  );
}
