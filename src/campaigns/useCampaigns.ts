import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { usePagedQuery } from '../api/usePagedQuery';
import { campaignKeys, fetchCampaign, findListedCampaign } from './campaignCache';
import type { Campaign, CampaignMessageKind, CampaignState } from './models';

const STATE_RANKS: Record<CampaignState, number> = {
  sending: 0,
  scheduled: 1,
  draft: 2,
  done: 3,
  cancelled: 3,
};

/** Lists unfinished campaigns first, and the newest first within a state. */
export function useCampaigns() {
  const api = useApi();
  const query = usePagedQuery<Campaign>({
    queryKey: campaignKeys.list,
    fetchPage: (cursor) => getData(api.GET('/campaigns', { params: { query: { cursor } } })),
  });
  const items = [...query.items].sort((a, b) => STATE_RANKS[a.state] - STATE_RANKS[b.state]);
  return { ...query, items };
}

/** Starts from the list's copy, so that the detail opens at once and offline. */
export function useCampaign(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: campaignKeys.getDetail(id),
    queryFn: () => fetchCampaign(api, id),
    initialData: () => findListedCampaign(queryClient, id),
    initialDataUpdatedAt: 0,
  });
}

export function useCampaignMessages(id: string, kind: CampaignMessageKind) {
  const api = useApi();
  return usePagedQuery<Schemas['MessageWithContact']>({
    queryKey: [...campaignKeys.getMessages(id), kind],
    fetchPage: (cursor) =>
      getData(api.GET(`/campaigns/{id}/${kind}`, { params: { path: { id }, query: { cursor } } })),
  });
}
