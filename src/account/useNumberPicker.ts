import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getData } from '../api/client';
import { hasErrorCode } from '../api/errors';
import { useApi } from '../api/useApi';
import { ACCOUNT_QUERY_KEY, useUpdateAccount } from './useAccount';

const AVAILABLE_NUMBERS_QUERY_KEY = ['availableNumbers'];

/** Searches by area code or city. An empty `area` searches nothing. */
export function useAvailableNumbers(area: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...AVAILABLE_NUMBERS_QUERY_KEY, area],
    queryFn: async () =>
      (await getData(api.GET('/numbers', { params: { query: { area } } }))).items,
    enabled: area !== '',
    networkMode: 'always',
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Returns an `onError` that refetches the offer and the reservation when a number was taken. */
export function useRefreshAfterConflict(): (error: Error) => void {
  const queryClient = useQueryClient();
  return (error) => {
    if (hasErrorCode(error, 'number_unavailable')) {
      queryClient.invalidateQueries({ queryKey: AVAILABLE_NUMBERS_QUERY_KEY });
      queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    }
  };
}

export function useReserveNumber() {
  const api = useApi();
  const updateAccount = useUpdateAccount();
  return useMutation({
    // Reservations run in order, so that the last one tapped is the one that the server holds.
    scope: { id: 'reservation' },
    mutationFn: (e164: string) => getData(api.POST('/numbers/reserve', { body: { e164 } })),
    onSuccess: (phoneNumber) => void updateAccount({ phoneNumber }),
    onError: useRefreshAfterConflict(),
  });
}

/** Provisions the reserved number for an owner who already has a subscription. */
export function useActivateNumber() {
  const api = useApi();
  const updateAccount = useUpdateAccount();
  return useMutation({
    mutationFn: () => getData(api.POST('/numbers/activate')),
    onSuccess: (phoneNumber) => updateAccount({ phoneNumber }),
    onError: useRefreshAfterConflict(),
  });
}
