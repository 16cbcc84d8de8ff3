import { useMutation } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { useInvalidateContacts } from './contactCache';

/** Sets the block, opt-out or not-spam flag of any number, saved or not. */
export function useUpdateNumberFlags({ onError }: { onError: (error: Error) => void }) {
  const api = useApi();
  const invalidateContacts = useInvalidateContacts();
  return useMutation({
    mutationFn: (changes: Schemas['NumberFlagChanges']) =>
      getData(api.PATCH('/number-flags', { body: changes })),
    onSuccess: invalidateContacts,
    onError,
  });
}
