import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { usePagedQuery } from '../api/usePagedQuery';
import { TIMELINES_QUERY_KEY } from './contactCache';

/** The calls, texts and voicemails of every number of a contact, newest first. */
export function useContactTimeline(contactId: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...TIMELINES_QUERY_KEY, contactId],
    fetchPage: (cursor) =>
      getData(
        api.GET('/contacts/{id}/timeline', {
          params: { path: { id: contactId }, query: { cursor } },
        }),
      ),
  });
}
