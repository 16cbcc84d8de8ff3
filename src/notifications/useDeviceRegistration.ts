import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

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
  const voipTokenRef = useRef<string>(undefined);
  const { mutate: registerDevice } = useMutation({
    // A request without `voipToken` erases it, so requests run in order and read the latest one.
    scope: { id: 'deviceRegistration' },
    networkMode: 'online',
    retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
    mutationFn: async () =>
      api.POST('/devices', {
        body: { ...(await push.register()), voipToken: voipTokenRef.current },
      }),
  });

  useEffect(() => push.onToken(setIssuedToken), [push]);
  useEffect(
    () =>
      systemCalls.onVoipToken((voipToken) => {
        voipTokenRef.current = voipToken;
        registerDevice();
      }),
    [systemCalls, registerDevice],
  );
  useEffect(() => registerDevice(), [registerDevice, issuedToken]);
  useServerEvent('ready', () => registerDevice());
}
