import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { updatePagedItems } from '../api/usePagedQuery';
import { campaignKeys } from './campaignCache';
import type { Campaign, SendRequest } from './models';

interface CampaignSubmission {
  content: Schemas['CampaignRequest'];
  /** Without it, the campaign keeps its state. */
  sendRequest?: SendRequest;
}

/** The refetch follows because a live update can be newer than the mutation's response. */
function useStoreCampaign(): (campaign: Campaign) => void {
  const queryClient = useQueryClient();
  return (campaign) => {
    queryClient.setQueryData(campaignKeys.getDetail(campaign.id), campaign);
    queryClient.invalidateQueries({ queryKey: campaignKeys.getDetail(campaign.id) });
    queryClient.invalidateQueries({ queryKey: campaignKeys.list });
  };
}

/** Saves, and optionally sends, the campaign `campaignId`, or a new one without it. */
export function useSubmitCampaign(campaignId: string | undefined) {
  const api = useApi();
  const storeCampaign = useStoreCampaign();
  // Every attempt has the same ID, so one whose response is lost leaves no second campaign.
  const [id] = useState(() => campaignId ?? randomUUID());

  return useMutation({
    async mutationFn({ content, sendRequest }: CampaignSubmission) {
      const campaign = await getData(api.POST('/campaigns', { body: { ...content, id } }));
      if (!sendRequest) {
        return campaign;
      }
      return getData(
        api.POST('/campaigns/{id}/send', { params: { path: { id } }, body: sendRequest }),
      );
    },
    onSuccess: storeCampaign,
  });
}

export type SubmitMutation = ReturnType<typeof useSubmitCampaign>;

export function useCancelCampaign() {
  const api = useApi();
  const storeCampaign = useStoreCampaign();
  return useMutation({
    mutationFn: (id: string) =>
      getData(api.POST('/campaigns/{id}/cancel', { params: { path: { id } } })),
    onSuccess: storeCampaign,
  });
}

export function useDeleteCampaign() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/campaigns/{id}', { params: { path: { id } } }),
    onSuccess: (_response, id) =>
      updatePagedItems<Campaign>(queryClient, campaignKeys.list, (items) =>
        items.filter((item) => item.id !== id),
      ),
  });
}
