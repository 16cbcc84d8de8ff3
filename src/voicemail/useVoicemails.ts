import { matchQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getData } from '../api/client';
import { useServerEvent } from '../api/events';
import { useApi } from '../api/useApi';
import { usePagedQuery } from '../api/usePagedQuery';
import type { InboxFilter } from '../messaging/inboxFilter';
import { isClipLoaded, pausePlayback } from './playback';
import {
  findListedVoicemail,
  removeListedVoicemail,
  setCachedRead,
  voicemailKeys,
  type Voicemail,
} from './voicemailCache';

export function useVoicemails(filter: InboxFilter) {
  const api = useApi();
  return usePagedQuery<Voicemail>({
    queryKey: voicemailKeys.getList(filter),
    fetchPage: (cursor) =>
      getData(api.GET('/voicemails', { params: { query: { ...filter, cursor } } })),
  });
}

/** Starts from the list's copy, so that the detail opens at once and offline. */
export function useVoicemail(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: voicemailKeys.getDetail(id),
    queryFn: () => getData(api.GET('/voicemails/{id}', { params: { path: { id } } })),
    initialData: () => findListedVoicemail(queryClient, id),
    initialDataUpdatedAt: 0,
  });
}

export function useSetVoicemailRead(onError?: (error: Error) => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, read }: Pick<Voicemail, 'id' | 'read'>) =>
      api.PATCH('/voicemails/{id}', { params: { path: { id } }, body: { read } }),
    onMutate: ({ id, read }) => setCachedRead(queryClient, id, read),
    onError(error, { id, read }) {
      setCachedRead(queryClient, id, !read);
      onError?.(error);
    },
  });
}

export function useDeleteVoicemail(onError: (error: Error) => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/voicemails/{id}', { params: { path: { id } } }),
    onSuccess(_response, id) {
      if (isClipLoaded(id)) {
        pausePlayback();
      }
      removeListedVoicemail(queryClient, id);
    },
    onError,
  });
}

export function useVoicemailEvents(): void {
  const queryClient = useQueryClient();
  const invalidateAll = () => queryClient.invalidateQueries({ queryKey: voicemailKeys.all });

  useServerEvent('contacts_changed', invalidateAll);
  useServerEvent('labels_changed', invalidateAll);
  useServerEvent('thread_changed', () =>
    queryClient.invalidateQueries({ queryKey: voicemailKeys.getList({ filter: 'needs_reply' }) }),
  );
  useServerEvent('voicemail_changed', ({ voicemailId }) => {
    // Playing marks a voicemail as read, and its row must not leave "Unread" while it plays.
    const unreadList = {
      queryKey: voicemailKeys.getList({ filter: 'unread' }),
      type: 'active',
    } as const;
    queryClient.invalidateQueries({
      queryKey: voicemailKeys.all,
      predicate: (query) => !(isClipLoaded(voicemailId) && matchQuery(unreadList, query)),
    });
  });
}
