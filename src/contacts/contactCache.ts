import { useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '../api/events';

/** The prefix of every query that a change to a contact, a label or a number flag can outdate. */
export const CONTACTS_QUERY_KEY = ['contacts'];

export function useInvalidateContacts(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: CONTACTS_QUERY_KEY });
}

export function useContactEvents(): void {
  const invalidateContacts = useInvalidateContacts();
  useServerEvent('contacts_changed', invalidateContacts);
  useServerEvent('labels_changed', invalidateContacts);
}
