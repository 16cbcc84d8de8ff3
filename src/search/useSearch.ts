import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { getData } from '../api/client';
import { useServerEvent } from '../api/events';
import { useApi } from '../api/useApi';
import { useDebouncedValue } from '../lib/useDebouncedValue';

export const SEARCH_LABEL = 'Search people, texts, voicemail';

const SEARCH_QUERY_KEY = ['search'];
const MAX_QUERY_LENGTH = 200;
const DEBOUNCE_DELAY_MS = 150;
const RESULT_LIFETIME_MS = 60_000;

export function normalizeQuery(input: string): string {
  return Array.from(input.trim().replace(/\s+/g, ' ')).slice(0, MAX_QUERY_LENGTH).join('');
}

/** Earlier results stay until the next ones arrive, so `data.query` names what they match. */
export function useSearch(typedQuery: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useDebouncedValue(typedQuery, DEBOUNCE_DELAY_MS);

  const invalidateResults = () => queryClient.invalidateQueries({ queryKey: SEARCH_QUERY_KEY });
  useServerEvent('contacts_changed', invalidateResults);
  useServerEvent('message_changed', invalidateResults);
  useServerEvent('voicemail_changed', invalidateResults);

  return useQuery({
    queryKey: [...SEARCH_QUERY_KEY, query],
    queryFn: async ({ signal }) => ({
      query,
      results: await getData(api.GET('/search', { params: { query: { query } }, signal })),
    }),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: RESULT_LIFETIME_MS,
    meta: { persist: false },
  });
}
