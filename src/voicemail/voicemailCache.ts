import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Page, Schemas } from '../api/types';
import { updatePagedItems } from '../api/usePagedQuery';
import type { InboxFilter } from '../messaging/inboxFilter';

export type Voicemail = Schemas['Voicemail'];
export type VoicemailSummary = Schemas['VoicemailSummary'];

export const voicemailKeys = {
  all: ['voicemails'],
  lists: ['voicemails', 'list'],
  getList: (filter: InboxFilter) => ['voicemails', 'list', filter],
  getDetail: (voicemailId: string) => ['voicemails', 'detail', voicemailId],
};

export function findListedVoicemail(queryClient: QueryClient, voicemailId: string) {
  return queryClient
    .getQueriesData<InfiniteData<Page<Voicemail>>>({ queryKey: voicemailKeys.lists })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === voicemailId);
}

export function setCachedRead(queryClient: QueryClient, voicemailId: string, read: boolean) {
  updatePagedItems<Voicemail>(queryClient, voicemailKeys.lists, (items) =>
    items.map((item) => (item.id === voicemailId ? { ...item, read } : item)),
  );
  queryClient.setQueryData<Voicemail>(
    voicemailKeys.getDetail(voicemailId),
    (voicemail) => voicemail && { ...voicemail, read },
  );
}

export function removeListedVoicemail(queryClient: QueryClient, voicemailId: string) {
  updatePagedItems<Voicemail>(queryClient, voicemailKeys.lists, (items) =>
    items.filter(({ id }) => id !== voicemailId),
  );
}
