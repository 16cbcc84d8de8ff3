import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { needsReview, type RegistrationValues } from './registration';
import { useAccount, useUpdateAccount } from './useAccount';

/** A review locks campaigns, so values that need none only update the display name. */
export function useSubmitRegistration() {
  const api = useApi();
  const storedBusiness = useAccount().business;
  const updateAccount = useUpdateAccount();
  return useMutation({
    mutationFn(values: RegistrationValues) {
      if (needsReview(values, storedBusiness)) {
        const timezone = getCalendars()[0].timeZone;
        return getData(api.PUT('/business', { body: { ...values, timezone } }));
      }
      const displayName = values.displayName || values.legalName;
      return getData(api.PATCH('/business', { body: { displayName } }));
    },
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
