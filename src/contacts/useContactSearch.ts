import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { useDebouncedValue } from '../lib/useDebouncedValue';
import { CONTACTS_QUERY_KEY } from './contactCache';
import { listContactMatches, type ContactMatch } from './contactMatches';

const MAX_CONTACT_COUNT = 30;
const DEBOUNCE_DELAY_MS = 100;
const RESULT_LIFETIME_MS = 60_000;

/** Finds the numbers of contacts by name, digits or note. An empty query lists the first contacts. */
export function useContactSearch(query: string): { matches: ContactMatch[]; isLoading: boolean } {
  const api = useApi();
  const debouncedQuery = useDebouncedValue(query.trim(), DEBOUNCE_DELAY_MS);
  const { data, isPending, isPlaceholderData, isPaused } = useQuery({
    queryKey: [...CONTACTS_QUERY_KEY, 'search', debouncedQuery],
    queryFn: ({ signal }) =>
      getData(
        api.GET('/contacts', {
          params: { query: { query: debouncedQuery, limit: MAX_CONTACT_COUNT } },
          signal,
        }),
      ),
    placeholderData: keepPreviousData,
    gcTime: RESULT_LIFETIME_MS,
    meta: { persist: false },
  });
  // Offline, the previous query's contacts would never be replaced.
  const contacts = isPlaceholderData && isPaused ? [] : (data?.items ?? []);
  const isOutdated = isPending || isPlaceholderData || debouncedQuery !== query.trim();
  return { matches: listContactMatches(contacts, query), isLoading: isOutdated && !isPaused };
}
