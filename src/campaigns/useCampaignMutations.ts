import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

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
  // A retry must reuse the saved campaign. A second one would text every recipient again.
  const savedId = useRef(campaignId);

  async function saveContent(body: Schemas['CampaignRequest']) {
    const id = savedId.current;
    const campaign = id
      ? await getData(api.PUT('/campaigns/{id}', { params: { path: { id } }, body }))
      : await getData(api.POST('/campaigns', { body }));
    savedId.current = campaign.id;
    return campaign;
  }

  return useMutation({
    async mutationFn({ content, sendRequest }: CampaignSubmission) {
      const campaign = await saveContent(content);
      if (!sendRequest) {
        return campaign;
      }
      const params = { path: { id: campaign.id } };
      return getData(api.POST('/campaigns/{id}/send', { params, body: sendRequest }));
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
