import { useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '../api/events';

/** The prefix of every query that a change to a contact, a label or a number flag can outdate. */
export const CONTACTS_QUERY_KEY = ['contacts'];
export const TIMELINES_QUERY_KEY = [...CONTACTS_QUERY_KEY, 'timeline'];

export function useInvalidateContacts(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: CONTACTS_QUERY_KEY });
}

/** Keeps contacts, labels and contact timelines in step with the server. Mount it once. */
export function useContactEvents(): void {
  const queryClient = useQueryClient();
  const invalidateContacts = useInvalidateContacts();
  const invalidateTimelines = () =>
    queryClient.invalidateQueries({ queryKey: TIMELINES_QUERY_KEY });
  useServerEvent('contacts_changed', invalidateContacts);
  useServerEvent('labels_changed', invalidateContacts);
  useServerEvent('message_changed', invalidateTimelines);
  useServerEvent('call_changed', invalidateTimelines);
  useServerEvent('voicemail_changed', invalidateTimelines);
}
