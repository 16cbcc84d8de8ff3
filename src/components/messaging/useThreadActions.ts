import { useUpdateContact } from '../../contacts/useUpdateContact';
import { isFullNumber } from '../../lib/phone';
import type { Thread } from '../../messaging/models';
import { useUpdateThread } from '../../messaging/useThread';
import { usePlaceCall } from '../calling/usePlaceCall';
import { showRequestError } from '../system/showRequestError';
import type { SwipeAction } from '../ui';
import { useBlockThread } from './useBlockThread';

function listActions(...actions: (SwipeAction | false | null | undefined)[]): SwipeAction[] {
  return actions.flatMap((action) => action || []);
}

/** The swipe actions of a row in Messages. */
export function useThreadActions(thread: Thread | undefined) {
  const placeCall = usePlaceCall();
  const blockThread = useBlockThread();
  const { mutate: updateThread } = useUpdateThread({ onError: showRequestError });
  const { mutate: updateContact } = useUpdateContact({ onError: showRequestError });
  if (!thread) {
    return {};
  }

  const { contact, remoteNumber } = thread;
  const isUnread = thread.unreadCount > 0;
  return {
    leftActions: listActions(
      isFullNumber(remoteNumber) && {
        label: 'Call',
        icon: 'call',
        tone: 'success',
        onPress: () => placeCall(remoteNumber, contact),
      },
      {
        label: isUnread ? 'Read' : 'Unread',
        icon: isUnread ? 'chatbubble' : 'chatbubble-ellipses',
        tone: 'primary',
        onPress: () => updateThread({ thread, changes: { read: isUnread } }),
      },
      thread.needsReply && {
        label: 'No reply needed',
        icon: 'checkmark-circle',
        tone: 'accent',
        onPress: () => updateThread({ thread, changes: { needsReply: false } }),
      },
    ),
    rightActions: listActions(
      contact && {
        label: contact.muted ? 'Unmute' : 'Mute',
        icon: contact.muted ? 'notifications' : 'notifications-off',
        tone: 'neutral',
        onPress: () => updateContact({ contactId: contact.id, changes: { muted: !contact.muted } }),
      },
      { label: 'Block', icon: 'ban', tone: 'danger', onPress: () => blockThread(thread) },
    ),
  };
}
