import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getData, type ApiClient } from '../api/client';
import { useServerEvent } from '../api/events';
import type { Page } from '../api/types';
import { useApi } from '../api/useApi';
import { updatePagedItems } from '../api/usePagedQuery';
import { createKeyedRunner } from '../lib/keyedRunner';
import type { Campaign } from './models';

export const campaignKeys = {
  all: ['campaigns'],
  list: ['campaigns', 'list'],
  previews: ['campaigns', 'preview'],
  getDetail: (campaignId: string) => ['campaigns', 'detail', campaignId],
  getMessages: (campaignId: string) => ['campaigns', 'messages', campaignId],
};

export function fetchCampaign(api: ApiClient, id: string): Promise<Campaign> {
  return getData(api.GET('/campaigns/{id}', { params: { path: { id } } }));
}

export function findListedCampaign(queryClient: QueryClient, campaignId: string) {
  return queryClient
    .getQueryData<InfiniteData<Page<Campaign>>>(campaignKeys.list)
    ?.pages.flatMap((page) => page.items)
    .find(({ id }) => id === campaignId);
}

/** A sending campaign changes several times a second, so only its own row is refetched. */
async function refetchCampaign(api: ApiClient, queryClient: QueryClient, id: string) {
  const campaign = await fetchCampaign(api, id);
  // The list is ordered by updatedAt, and a fetch in progress could overwrite the new row.
  const canReplaceRow =
    findListedCampaign(queryClient, id)?.updatedAt === campaign.updatedAt &&
    queryClient.isFetching({ queryKey: campaignKeys.list }) === 0;

  await queryClient.cancelQueries({ queryKey: campaignKeys.getDetail(id) });
  queryClient.setQueryData(campaignKeys.getDetail(id), campaign);
  if (canReplaceRow) {
    updatePagedItems<Campaign>(queryClient, campaignKeys.list, (items) =>
      items.map((item) => (item.id === id ? campaign : item)),
    );
  } else {
    await queryClient.invalidateQueries({ queryKey: campaignKeys.list });
  }
  await queryClient.invalidateQueries({ queryKey: campaignKeys.getMessages(id) });
}

/** Keeps campaigns and their previews in step with the server. Mount it once. */
export function useCampaignEvents(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateAll = () => queryClient.invalidateQueries({ queryKey: campaignKeys.all });
  const [syncCampaign] = useState(() =>
    createKeyedRunner((id) => refetchCampaign(api, queryClient, id).catch(invalidateAll)),
  );

  useServerEvent('campaign_changed', ({ campaignId }) => syncCampaign(campaignId));
  useServerEvent('contacts_changed', invalidateAll);
  useServerEvent('labels_changed', invalidateAll);
  useServerEvent('account_changed', invalidateAll);
}
