import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushMessage, PushService } from '../push';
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
  return { title: content.title, body: content.body, data: content.data ?? {} };
}

Notifications.setNotificationHandler({
  async handleNotification(notification) {
    // In the foreground, the call screen announces an incoming call.
    const shouldAlert = getIncomingCallId(notification) === null;
    return {
      shouldShowBanner: shouldAlert,
      shouldShowList: shouldAlert,
      shouldPlaySound: shouldAlert,
      shouldSetBadge: true,
    };
  },
});

export const nativePush: PushService = {
  async getPermission() {
    return (await Notifications.getPermissionsAsync()).status;
  },

  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await createAndroidChannels();
    }
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) {
      return null;
    }
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
  },

  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      handler(toPushMessage(notification)),
    );
    return () => subscription.remove();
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

  async clearNotifications() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setBadgeCountAsync(0);
  },
};
