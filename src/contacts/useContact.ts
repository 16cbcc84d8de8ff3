import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { CONTACTS_QUERY_KEY } from './contactCache';
import type { Contact, ContactSummary } from './types';

export function getContactQueryKey(contactId: string) {
  return [...CONTACTS_QUERY_KEY, 'detail', contactId];
}

export function useContact(contactId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getContactQueryKey(contactId),
    queryFn: () => getData(api.GET('/contacts/{id}', { params: { path: { id: contactId } } })),
  });
}

/** Returns a function that stores a listed contact as stale data, so that its sheet opens at once. */
export function useCacheContact(): (contact: Contact) => void {
  const queryClient = useQueryClient();
  return (contact) =>
    queryClient.setQueryData(getContactQueryKey(contact.id), contact, { updatedAt: 0 });
}

export function useContactWithNumber(remoteNumber: string | undefined): ContactSummary | null {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...CONTACTS_QUERY_KEY, 'number', remoteNumber],
    queryFn: remoteNumber
      ? () => getData(api.GET('/number-flags', { params: { query: { remoteNumber } } }))
      : skipToken,
    meta: { persist: false },
  });
  return data?.contact ?? null;
}
