import { useQuery } from '@tanstack/react-query';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { CONTACTS_QUERY_KEY } from './contactCache';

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
