import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { SystemCall, SystemCallListeners } from '../systemCalls';

// The server's pushes use the same category, channel and data.
const INCOMING_CALL_TYPE = 'incoming_call';
const SILENT_CHANNEL_ID = 'silent_calls';
const ANSWER_ACTION_ID = 'answer';
const DECLINE_ACTION_ID = 'decline';

/** Returns the call ID of an incoming-call notification, or null for any other notification. */
export function getIncomingCallId(notification: Notifications.Notification): string | null {
  const { data } = notification.request.content;
  return data?.type === INCOMING_CALL_TYPE && typeof data.callId === 'string' ? data.callId : null;
}

export async function registerCallNotifications(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(INCOMING_CALL_TYPE, [
    {
      identifier: ANSWER_ACTION_ID,
      buttonTitle: 'Answer',
      options: { opensAppToForeground: true },
    },
    {
      identifier: DECLINE_ACTION_ID,
      buttonTitle: 'Decline',
      options: { opensAppToForeground: false, isDestructive: true },
    },
  ]);
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
      name: 'Calls from muted contacts',
      importance: Notifications.AndroidImportance.HIGH,
      sound: null,
      enableVibrate: false,
    });
  }
}

async function listCallNotifications(callId: string) {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.filter((notification) => getIncomingCallId(notification) === callId);
}

/** Shows a notification with Answer and Decline and no sound, unless the push has shown one. */
export async function showSilentCallNotification({
  callId,
  displayName,
}: Pick<SystemCall, 'callId' | 'displayName'>): Promise<void> {
  if ((await listCallNotifications(callId)).length > 0) return;
  await Notifications.scheduleNotificationAsync({
    // A later push has the same identifier, so it replaces this notification.
    identifier: callId,
    content: {
      title: displayName,
      body: 'Incoming call on your business line',
      categoryIdentifier: INCOMING_CALL_TYPE,
      data: { type: INCOMING_CALL_TYPE, callId },
      sound: false,
    },
    trigger: { channelId: SILENT_CHANNEL_ID },
  });
}

export async function dismissCallNotifications(callId: string): Promise<void> {
  const notifications = await listCallNotifications(callId);
  await Promise.all(
    notifications.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

/** Forwards incoming-call notifications and their buttons, including a press that launched the app. */
export function addCallNotificationListeners(listeners: SystemCallListeners) {
  function handleResponse({ notification, actionIdentifier }: Notifications.NotificationResponse) {
    const callId = getIncomingCallId(notification);
    if (!callId) return;
    Notifications.clearLastNotificationResponse();
    if (actionIdentifier === ANSWER_ACTION_ID) listeners.onAnswer(callId);
    else if (actionIdentifier === DECLINE_ACTION_ID) listeners.onEnd(callId);
    else listeners.onIncoming(callId);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Notifications.addNotificationReceivedListener((notification) => {
      const callId = getIncomingCallId(notification);
      if (callId) listeners.onIncoming(callId);
    }),
  ];
}
