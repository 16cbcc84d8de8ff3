import {
  useIsMutating,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { useInvalidateContacts } from './contactCache';
import type { ContactFields } from './contactForm';
import type { Contact } from './types';
import { getContactQueryKey } from './useContact';

const SAVE_MUTATION_KEY = ['saveContact'];
const DELETE_MUTATION_KEY = ['deleteContact'];

/** Updates the contact `contactId`, or creates one without it. */
export function useSaveContact(contactId: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateContacts = useInvalidateContacts();
  return useMutation({
    mutationKey: SAVE_MUTATION_KEY,
    mutationFn: (body: ContactFields & Partial<Pick<Contact, 'vip' | 'muted'>>) =>
      contactId
        ? getData(api.PATCH('/contacts/{id}', { params: { path: { id: contactId } }, body }))
        : getData(api.POST('/contacts', { body })),
    onSuccess: (contact) => queryClient.setQueryData(getContactQueryKey(contact.id), contact),
    // After a refusal, this lets `useContactWithNumber` find the contact that has the number.
    onSettled: () => void invalidateContacts(),
  });
}

/** The contacts that the form has saved in the last few minutes. */
export function useRecentlySavedContacts(): Contact[] {
  return useMutationState({
    filters: { mutationKey: SAVE_MUTATION_KEY, status: 'success' },
    select: (mutation) => mutation.state.data as Contact,
  });
}

export function useDeleteContact({ onError }: { onError: (error: Error) => void }) {
  const api = useApi();
  const invalidateContacts = useInvalidateContacts();
  return useMutation({
    mutationKey: DELETE_MUTATION_KEY,
    mutationFn: (id: string) => api.DELETE('/contacts/{id}', { params: { path: { id } } }),
    onSuccess: () => void invalidateContacts(),
    onError,
  });
}

export function useIsDeletingContact(): boolean {
  return useIsMutating({ mutationKey: DELETE_MUTATION_KEY }) > 0;
}
