import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PushPermission } from '../services/push';
import { useServices } from '../services/useServices';

const PUSH_PERMISSION_QUERY_KEY = ['pushPermission'];

/** The notification permission, read again whenever the app returns from the phone's Settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PUSH_PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    meta: { persist: false },
  }).data;
}

/** Asks for the notification permission once per launch. Mount it once. */
export function usePushPermissionRequest(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    push
      .requestPermission()
      .then((permission) => queryClient.setQueryData(PUSH_PERMISSION_QUERY_KEY, permission));
  }, [push, queryClient]);
}
