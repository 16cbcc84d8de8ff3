import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { useInvalidateContacts } from './contactCache';
import type { Contact } from './types';
import { getContactQueryKey } from './useContact';

const MUTATION_KEY = ['updateContact'];

export type ContactToggles = Partial<
  Pick<Contact, 'vip' | 'muted' | 'blocked' | 'optedOut' | 'labelIds'>
>;

interface ContactUpdate {
  contactId: string;
  changes: ContactToggles;
}

export function useUpdateContact({ onError }: { onError: (error: Error) => void }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateContacts = useInvalidateContacts();
  return useMutation({
    mutationKey: MUTATION_KEY,
    // Requests in one scope run in order, so the last tap on a switch wins.
    scope: { id: 'updateContact' },
    mutationFn: ({ contactId, changes }: ContactUpdate) =>
      getData(api.PATCH('/contacts/{id}', { params: { path: { id: contactId } }, body: changes })),
    onSuccess(contact) {
      queryClient.setQueryData(getContactQueryKey(contact.id), contact);
      invalidateContacts();
    },
    onError,
  });
}

/** Returns `contact` with its pending updates applied. A failed update drops out by itself. */
export function useOptimisticContact(contact: Contact): Contact {
  const pendingUpdates = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as ContactUpdate,
  });
  return pendingUpdates
    .filter((update) => update.contactId === contact.id)
    .reduce((result, update) => ({ ...result, ...update.changes }), contact);
}
