import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Page } from '../api/types';
import { useApi } from '../api/useApi';
import { matchesQuery } from '../lib/textMatching';
import { useDebouncedValue } from '../lib/useDebouncedValue';
import { CONTACTS_QUERY_KEY } from './contactCache';
import { getQueryDigits, listContactMatches } from './contactMatches';
import type { Contact } from './types';

const MAX_CONTACT_COUNT = 30;
const DEBOUNCE_DELAY_MS = 100;
const RESULT_LIFETIME_MS = 60_000;

/** Searches the pages of the contact list that the phone has cached. */
function searchCachedContacts(queryClient: QueryClient, query: string): Contact[] {
  const contactsById = new Map(
    queryClient
      .getQueriesData<Partial<Page<Contact>>>({ queryKey: [...CONTACTS_QUERY_KEY, 'list'] })
      .flatMap(([, page]) => page?.items ?? [])
      .map((contact) => [contact.id, contact]),
  );
  return [...contactsById.values()]
    .filter(({ name, phones }) =>
      matchesQuery([name, ...phones].join(' '), getQueryDigits(query) || query),
    )
    .slice(0, MAX_CONTACT_COUNT);
}

/** Finds the numbers of contacts by name, digits or note. An empty query lists the first contacts. */
export function useContactSearch(query: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const debouncedQuery = useDebouncedValue(query.trim(), DEBOUNCE_DELAY_MS);
  const { data, error, isPending, isPlaceholderData, isPaused, refetch } = useQuery({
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
  const isWaitingForNetwork = isPaused && (isPending || isPlaceholderData);
  const contacts = isWaitingForNetwork
    ? searchCachedContacts(queryClient, query)
    : (data?.items ?? []);
  const isOutdated = isPending || isPlaceholderData || debouncedQuery !== query.trim();
  return {
    matches: listContactMatches(contacts, query),
    isLoading: isOutdated && !isPaused,
    // After a failed refetch, the previous answer to this query still applies.
    error: data || isOutdated ? null : error,
    refetch,
  };
}
