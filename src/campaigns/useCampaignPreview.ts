import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { useDebouncedValue } from '../lib/useDebouncedValue';
import { measureBodyLength } from './bodyLength';
import { campaignKeys } from './campaignCache';

const DEBOUNCE_DELAY_MS = 300;

/** Asks the server who would get a campaign. While `isUpdating`, `preview` is the previous answer. */
export function useCampaignPreview(request: Schemas['CampaignPreviewRequest']) {
  const api = useApi();
  const debouncedRequest = { ...request, body: useDebouncedValue(request.body, DEBOUNCE_DELAY_MS) };
  const { data, error, isFetching, isPaused, isPlaceholderData, refetch } = useQuery({
    queryKey: [...campaignKeys.previews, debouncedRequest],
    queryFn: async ({ signal }) => ({
      body: debouncedRequest.body ?? '',
      preview: await getData(api.POST('/campaigns/preview', { body: debouncedRequest, signal })),
    }),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
  const isUpdating = isFetching || debouncedRequest.body !== request.body;
  // Offline, the previous answer would never be replaced.
  const preview = isPaused && isPlaceholderData ? undefined : data?.preview;
  const bodyLength = measureBodyLength(request.body ?? '', data);
  return { preview, bodyLength, error, isUpdating, refetch };
}

export type PreviewQuery = ReturnType<typeof useCampaignPreview>;
