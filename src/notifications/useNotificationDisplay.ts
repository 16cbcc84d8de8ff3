import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { isThreadOpen } from '../messaging/openThread';
import { getUnreadCountsQueryOptions } from '../messaging/useUnreadCounts';
import type { PushData } from '../services/push';
import { useServices } from '../services/useServices';

function isForOpenThread(data: PushData): boolean {
  return data.type === 'message' && isThreadOpen(data.threadId);
}

function isRead(data: PushData, unreadCounts: Schemas['UnreadCounts']): boolean {
  switch (data.type) {
    case 'message':
      return unreadCounts.messages === 0 || isForOpenThread(data);
    case 'missed_call':
      return unreadCounts.calls === 0;
    case 'voicemail':
      return unreadCounts.voicemails === 0;
    default:
      return false;
  }
}

/** Limits banners, delivered notifications and the app icon's badge to what is unread. */
export function useNotificationDisplay(): void {
  const api = useApi();
  const { push } = useServices();
  const { data, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useQuery(
    getUnreadCountsQueryOptions(api),
  );
  // Counts from the offline cache are older than the pushes that arrived since.
  const unreadCounts = isFetchedAfterMount && isSuccess ? data : undefined;

  useEffect(
    () => push.onMessage((message) => (isForOpenThread(message.data) ? 'hide' : 'alert')),
    [push],
  );

  // A push also sets the badge, so unchanged counts are applied again after each fetch.
  useEffect(() => {
    if (unreadCounts) {
      push.setBadgeCount(unreadCounts.messages + unreadCounts.calls + unreadCounts.voicemails);
      push.dismissNotifications((message) => isRead(message.data, unreadCounts));
    }
  }, [push, unreadCounts, dataUpdatedAt]);
}
