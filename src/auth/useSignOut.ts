import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../account/useAccount';
import { hasErrorCode } from '../api/errors';
import { useApi } from '../api/useApi';
import { useServices } from '../services/useServices';
import { endSession } from './sessionStore';

/**
 * Revokes the session, then erases the account from the phone. It fails offline, because a session
 * that the server still knows would keep sending its customers' texts to this phone.
 */
export function useSignOut({ onError }: { onError: (error: Error) => void }) {
  const api = useApi();
  const services = useServices();
  const { user } = useAccount();
  return useMutation({
    async mutationFn() {
      try {
        await api.POST('/auth/sign-out');
      } catch (error) {
        // A 401 means that the session is already revoked, as after a lost response.
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
      }
    },
    onSuccess: () => endSession(services, user.id),
    onError,
  });
}
