import { useQuery } from '@tanstack/react-query';

import type { PushPermission } from '../services/push';
import { useServices } from '../services/useServices';

/** Invalidate it after `push.register()`, which can change the permission. */
export const PUSH_PERMISSION_QUERY_KEY = ['pushPermission'];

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
