import { useState } from 'react';

import { useIsOnline } from '../../api/connection';

/** Returns a list's `refreshing` and `onRefresh` props. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  // Offline, a refetch stays paused until the connection returns.
  return { refreshing: isRefreshing && isOnline, onRefresh: refreshList };
}
