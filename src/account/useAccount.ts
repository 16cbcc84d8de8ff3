import { queryOptions, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import { getData, type ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';

export type Account = Schemas['Account'];

export const ACCOUNT_QUERY_KEY = ['account'];

export function getAccountQueryOptions(api: ApiClient) {
  return queryOptions({ queryKey: ACCOUNT_QUERY_KEY, queryFn: () => getData(api.GET('/account')) });
}

/**
 * Returns the last known account. `AccountGate` loads it before any signed-in screen renders, so
 * this hook never suspends.
 */
export function useAccount(): Account {
  return useSuspenseQuery(getAccountQueryOptions(useApi())).data;
}

/** The ISO country in which typed numbers are parsed. */
export function useBusinessCountry(): string {
  return useAccount().business?.country ?? 'US';
}

/** The provisioned number: null while it is only reserved, and after its release. */
export function getBusinessNumber({ phoneNumber }: Account): Schemas['PhoneNumber'] | null {
  return phoneNumber?.status === 'active' || phoneNumber?.status === 'suspended'
    ? phoneNumber
    : null;
}

export function useBusinessNumber(): Schemas['PhoneNumber'] | null {
  return getBusinessNumber(useAccount());
}

/** The number that the owner selected in the picker. A released number is not one. */
export function useReservedNumber(): Schemas['PhoneNumber'] | null {
  const { phoneNumber } = useAccount();
  return phoneNumber?.status === 'reserved' ? phoneNumber : null;
}

/** Returns a function that applies a mutation's result to the cached account, then refetches it. */
export function useUpdateAccount(): (changes: Partial<Account>) => Promise<void> {
  const queryClient = useQueryClient();
  return (changes) => {
    queryClient.setQueryData<Account>(
      ACCOUNT_QUERY_KEY,
      (account) => account && { ...account, ...changes },
    );
    return queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  };
}
