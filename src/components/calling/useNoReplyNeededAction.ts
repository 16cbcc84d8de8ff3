import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../api/useApi';
import { buildNoReplyNeededAction } from '../inbox/noReplyNeededAction';
import { showRequestError } from '../system/showRequestError';
import type { SwipeAction } from '../ui';

/** Takes a caller out of "Needs reply". The `thread_changed` event then updates the lists. */
export function useNoReplyNeededAction(threadId: string): SwipeAction {
  const api = useApi();
  const { mutate: clearNeedsReply } = useMutation({
    mutationFn: (id: string) =>
      api.PATCH('/threads/{id}', { params: { path: { id } }, body: { needsReply: false } }),
    onError: showRequestError,
  });
  return buildNoReplyNeededAction(() => clearNeedsReply(threadId));
}
