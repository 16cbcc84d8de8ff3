import { useMutation } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { useInvalidateContacts } from './contactCache';
import type { LabelFields } from './labelForm';

/** Updates the label `labelId`, or creates one without it. */
export function useSaveLabel(labelId: string | undefined) {
  const api = useApi();
  const invalidateContacts = useInvalidateContacts();
  return useMutation({
    mutationFn: (body: LabelFields) =>
      labelId
        ? getData(api.PATCH('/labels/{id}', { params: { path: { id: labelId } }, body }))
        : getData(api.POST('/labels', { body })),
    onSuccess: invalidateContacts,
  });
}

export function useDeleteLabel({ onError }: { onError: (error: Error) => void }) {
  const api = useApi();
  const invalidateContacts = useInvalidateContacts();
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/labels/{id}', { params: { path: { id } } }),
    onSuccess: invalidateContacts,
    onError,
  });
}

export function useAssignLabels({ onError }: { onError: (error: Error) => void }) {
  const api = useApi();
  const invalidateContacts = useInvalidateContacts();
  return useMutation({
    mutationFn: (body: Schemas['LabelAssignment']) => api.POST('/contacts/labels', { body }),
    onSuccess: invalidateContacts,
    onError,
  });
}
