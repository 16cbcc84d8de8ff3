import { useMutation } from '@tanstack/react-query';

import { useApi } from '../api/useApi';
import { endSession } from '../auth/sessionStore';
import { useServices } from '../services/useServices';
import { useAccount } from './useAccount';

export function useDeleteAccount({ onError }: { onError: (error: Error) => void }) {
  const api = useApi();
  const services = useServices();
  const { user } = useAccount();
  return useMutation({
    mutationFn: () => api.DELETE('/account'),
    onSuccess: () => endSession(services, user.id, 'accountDeleted'),
    onError,
  });
}
