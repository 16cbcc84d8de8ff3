import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useConnectionStatus } from '../api/connection';
import type { Thread } from './models';
import { useUpdateThread } from './useThread';

const openThreadIds = new Set<string>();

/** True while the thread's conversation is on screen and the app is in the foreground. */
export function isThreadOpen(threadId: string): boolean {
  return openThreadIds.has(threadId);
}

/** Registers the screen's thread as open, and marks its texts as read while the owner sees them. */
export function useOpenThread(thread: Thread | undefined): void {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const openThreadId = useIsFocused() && isAppActive ? thread?.id : undefined;
  const isConnected = ['online', 'slow'].includes(useConnectionStatus());
  const { mutate: updateThread } = useUpdateThread();

  useEffect(() => {
    if (!openThreadId) {
      return;
    }
    openThreadIds.add(openThreadId);
    return () => void openThreadIds.delete(openThreadId);
  }, [openThreadId]);

  const markRead = useEffectEvent(() => {
    if (thread && thread.unreadCount > 0) {
      updateThread({ thread, changes: { read: true } });
    }
  });

  // Depending on unreadCount instead would repeat a failed request without end.
  const lastMessageId = thread?.lastMessage?.id;
  useEffect(() => {
    if (openThreadId && isConnected) {
      markRead();
    }
  }, [openThreadId, isConnected, lastMessageId]);
}
