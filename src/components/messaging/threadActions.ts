import useLatestCallback from 'use-latest-callback';

import { useUpdateContact } from '../../contacts/useUpdateContact';
import { isFullNumber } from '../../lib/phone';
import type { Thread } from '../../messaging/models';
import { useUpdateThread } from '../../messaging/useThread';
import { usePlaceCall } from '../calling/usePlaceCall';
import { buildNoReplyNeededAction } from '../inbox/noReplyNeededAction';
import { showRequestError } from '../system/showRequestError';
import type { SwipeAction } from '../ui';
import { useBlockThread } from './useBlockThread';

type ThreadAction = 'call' | 'toggleRead' | 'clearNeedsReply' | 'toggleMuted' | 'block';

export type RunThreadAction = (action: ThreadAction, thread: Thread) => void;

/** Returns a function with a stable identity, so that all rows share its queries and mutations. */
export function useRunThreadAction(): RunThreadAction {
  const placeCall = usePlaceCall();
  const blockThread = useBlockThread();
  const { mutate: updateThread } = useUpdateThread({ onError: showRequestError });
  const { mutate: updateContact } = useUpdateContact({ onError: showRequestError });

  return useLatestCallback((action: ThreadAction, thread: Thread) => {
    const { contact, remoteNumber, unreadCount } = thread;
    switch (action) {
      case 'call':
        return placeCall(remoteNumber, contact);
      case 'toggleRead':
        return updateThread({ thread, changes: { read: unreadCount > 0 } });
      case 'clearNeedsReply':
        return updateThread({ thread, changes: { needsReply: false } });
      case 'toggleMuted':
        return (
          contact && updateContact({ contactId: contact.id, changes: { muted: !contact.muted } })
        );
      case 'block':
        return blockThread(thread);
    }
  });
}

function listActions(...actions: (SwipeAction | false | null | undefined)[]): SwipeAction[] {
  return actions.flatMap((action) => action || []);
}

/** The swipe actions of a row in Messages. */
export function buildSwipeActions(thread: Thread, runAction: RunThreadAction) {
  const { contact, remoteNumber } = thread;
  const isUnread = thread.unreadCount > 0;
  return {
    leftActions: listActions(
      isFullNumber(remoteNumber) && {
        label: 'Call',
        icon: 'call',
        tone: 'success',
        onPress: () => runAction('call', thread),
      },
      {
        label: isUnread ? 'Read' : 'Unread',
        menuLabel: isUnread ? 'Mark as read' : 'Mark as unread',
        icon: isUnread ? 'chatbubble' : 'chatbubble-ellipses',
        tone: 'primary',
        onPress: () => runAction('toggleRead', thread),
      },
      thread.needsReply && buildNoReplyNeededAction(() => runAction('clearNeedsReply', thread)),
    ),
    rightActions: listActions(
      contact && {
        label: contact.muted ? 'Unmute' : 'Mute',
        icon: contact.muted ? 'notifications' : 'notifications-off',
        tone: 'neutral',
        onPress: () => runAction('toggleMuted', thread),
      },
      { label: 'Block', icon: 'ban', tone: 'danger', onPress: () => runAction('block', thread) },
    ),
  };
}
