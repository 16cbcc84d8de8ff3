import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { usePagedQuery } from '../api/usePagedQuery';
import { CONTACTS_QUERY_KEY } from './contactCache';

export function useBlockedNumbers() {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...CONTACTS_QUERY_KEY, 'blocked'],
    fetchPage: (cursor) => getData(api.GET('/blocked-numbers', { params: { query: { cursor } } })),
  });
}
