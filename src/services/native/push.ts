import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushData, PushMessage, PushPresentation, PushService } from '../push';
import { getIncomingCallId } from './callNotifications';

/** Android channels by the `channelId` that the server sends. */
const CHANNELS = {
  messages: { name: 'Texts' },
  calls: { name: 'Missed calls' },
  voicemail: { name: 'Voicemail' },
  account: { name: 'Account and campaigns' },
};

async function createAndroidChannels() {
  await Promise.all(
    Object.entries(CHANNELS).map(([channelId, channel]) =>
      Notifications.setNotificationChannelAsync(channelId, {
        ...channel,
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );
}

function toPushMessage({ request: { content } }: Notifications.Notification): PushMessage {
  return { title: content.title, body: content.body, data: (content.data ?? {}) as PushData };
}

const messageHandlers = new Set<(message: PushMessage) => PushPresentation>();

Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const message = toPushMessage(notification);
    const presentations = Array.from(messageHandlers, (handler) => handler(message));
    // In the foreground, the call screen announces an incoming call.
    const shouldAlert = getIncomingCallId(notification) === null && !presentations.includes('hide');
    return {
      shouldShowBanner: shouldAlert,
      shouldShowList: shouldAlert,
      shouldPlaySound: shouldAlert,
      shouldSetBadge: shouldAlert,
    };
  },
});

// In the foreground, Android neither shows a data-only push nor passes it to the handler above.
// A local copy of it does reach the handler.
Notifications.addNotificationReceivedListener((notification) => {
  const { identifier, trigger } = notification.request;
  const channelId = trigger && 'remoteMessage' in trigger && trigger.remoteMessage?.data.channelId;
  if (channelId && getIncomingCallId(notification) === null) {
    Notifications.scheduleNotificationAsync({
      identifier,
      content: { ...toPushMessage(notification), sound: true },
      trigger: { channelId },
    });
  }
});

export const nativePush: PushService = {
  async getPermission() {
    return (await Notifications.getPermissionsAsync()).status;
  },

  async requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await createAndroidChannels();
    }
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async register() {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
  },

  onToken(handler) {
    const subscription = Notifications.addPushTokenListener(({ data }) => handler(data));
    return () => subscription.remove();
  },

  onMessage(handler) {
    messageHandlers.add(handler);
    return () => void messageHandlers.delete(handler);
  },

  onOpen(handler) {
    function handleResponse(response: Notifications.NotificationResponse) {
      // The system call service handles an incoming call's notification.
      if (getIncomingCallId(response.notification)) {
        return;
      }
      Notifications.clearLastNotificationResponse();
      handler(toPushMessage(response.notification));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async setBadgeCount(count) {
    // Android derives the badge from the delivered notifications. A count of 0 would cancel all of
    // them, including that of a ringing call.
    if (Platform.OS === 'ios') {
      await Notifications.setBadgeCountAsync(count);
    }
  },

  async dismissNotifications(shouldDismiss) {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(
      notifications
        .filter((notification) => shouldDismiss(toPushMessage(notification)))
        .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  },

  async clearNotifications() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setBadgeCountAsync(0);
  },
};
