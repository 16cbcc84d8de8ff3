import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { isTransientError } from '../api/errors';
import { useServerEvent } from '../api/events';
import { useApi } from '../api/useApi';
import { useServices } from '../services/useServices';

const MAX_RETRY_COUNT = 5;

/**
 * Sends this phone's push tokens to the server at launch, when one changes, and after each
 * reconnection. It ignores the permission, so allowing notifications later works at once.
 */
export function useDeviceRegistration(): void {
  const api = useApi();
  const { push, systemCalls } = useServices();
  const [issuedToken, setIssuedToken] = useState<string>();
  const [voipToken, setVoipToken] = useState<string>();
  const { mutate: registerDevice } = useMutation({
    // Requests run in order, because a late one without `voipToken` would erase it.
    scope: { id: 'deviceRegistration' },
    networkMode: 'online',
    retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
    mutationFn: async (tokens: { voipToken?: string }) =>
      api.POST('/devices', { body: { ...(await push.register()), ...tokens } }),
  });

  useEffect(() => push.onToken(setIssuedToken), [push]);
  useEffect(() => systemCalls.onVoipToken(setVoipToken), [systemCalls]);
  useEffect(() => registerDevice({ voipToken }), [registerDevice, issuedToken, voipToken]);
  useServerEvent('ready', () => registerDevice({ voipToken }));
}
