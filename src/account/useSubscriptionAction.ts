import { useMutation } from '@tanstack/react-query';

import { useApi } from '../api/useApi';
import type { SubscriptionService } from '../services/subscription';
import { useServices } from '../services/useServices';
import { useUpdateAccount } from './useAccount';

/** Runs one method of the subscription service, and stores the state that it returns. */
export function useSubscriptionAction(method: keyof SubscriptionService) {
  const api = useApi();
  const { createSubscriptionService } = useServices();
  const updateAccount = useUpdateAccount();
  return useMutation({
    mutationFn: () => createSubscriptionService(api)[method](),
    onSuccess: (subscription) => updateAccount({ subscription }),
  });
}
