import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import type { RegistrationValues } from './registration';
import { useUpdateAccount } from './useAccount';

export function useSubmitRegistration() {
  const api = useApi();
  const updateAccount = useUpdateAccount();
  return useMutation({
    mutationFn: (values: RegistrationValues) =>
      getData(api.PUT('/business', { body: { ...values, timezone: getCalendars()[0].timeZone } })),
    onSuccess: (business) => void updateAccount({ business }),
  });
}

export function useRenameBusiness() {
  const api = useApi();
  const updateAccount = useUpdateAccount();
  return useMutation({
    mutationFn: (displayName: string) => getData(api.PATCH('/business', { body: { displayName } })),
    onSuccess: (business) => void updateAccount({ business }),
  });
}
