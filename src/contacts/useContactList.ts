import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getData, type ApiClient } from '../api/client';
import { useApi } from '../api/useApi';
import { CONTACTS_QUERY_KEY } from './contactCache';

const PAGE_SIZE = 100;
/** A row this close to the end of its page also loads the next page. */
const PREFETCH_DISTANCE = 30;

export type ContactSort = 'name' | 'last_activity' | 'created';

export interface ContactFilter {
  query?: string;
  labelId?: string;
  vip?: boolean;
}

export interface ContactListView {
  filter: ContactFilter;
  sort: ContactSort;
}

function getSortQueryKey(sort: ContactSort) {
  return [...CONTACTS_QUERY_KEY, 'list', sort];
}

function getPageQueryOptions(
  api: ApiClient,
  { filter, sort }: ContactListView,
  contactIndex: number,
) {
  const offset = contactIndex - (contactIndex % PAGE_SIZE);
  const query = { ...filter, sort, offset, limit: PAGE_SIZE };
  return queryOptions({
    queryKey: [...getSortQueryKey(sort), filter, offset],
    queryFn: () => getData(api.GET('/contacts', { params: { query } })),
    meta: { persist: !filter.query },
  });
}

/**
 * Reads the section counts of a view. While another view loads, `data` stays on the previous one,
 * so rows must use `data.view`.
 */
export function useContactSections(view: ContactListView) {
  const api = useApi();
  const queryClient = useQueryClient();

  // Calls and texts reorder this sort without a contact event.
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({ queryKey: getSortQueryKey('last_activity') });
    }, [queryClient]),
  );

  return useQuery({
    queryKey: [...getSortQueryKey(view.sort), view.filter, 'sections'],
    async queryFn() {
      const [sections] = await Promise.all([
        getData(api.GET('/contacts/sections', { params: { query: view.filter } })),
        queryClient.prefetchQuery(getPageQueryOptions(api, view, 0)),
      ]);
      return { view, sections: sections.items };
    },
    placeholderData: keepPreviousData,
    meta: { persist: !view.filter.query },
  });
}

/** Reads one row of a view. Only the pages of mounted rows are fetched. */
export function useContactAt(view: ContactListView, contactIndex: number) {
  const api = useApi();
  const { data, error, refetch } = useQuery({
    ...getPageQueryOptions(api, view, contactIndex),
    select: (page) => ({
      contact: page.items[contactIndex % PAGE_SIZE],
      hasNextPage: page.nextCursor !== null,
    }),
  });
  useQuery({
    ...getPageQueryOptions(api, view, contactIndex + PREFETCH_DISTANCE),
    enabled: data?.hasNextPage === true,
    notifyOnChangeProps: [],
  });
  return { contact: data?.contact, error, refetch };
}
