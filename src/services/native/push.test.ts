import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePush } from './push';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const notifications = jest.mocked(Notifications);
const foregroundHandler = notifications.setNotificationHandler.mock.lastCall?.[0];
const receivedListener = notifications.addNotificationReceivedListener.mock.lastCall?.[0];

const notification: Notifications.Notification = {
  date: 0,
  request: {
    identifier: 'notification-1',
    trigger: null,
    content: {
      title: 'Maria Alvarez',
      subtitle: null,
      body: 'Free today?',
      data: { type: 'message' },
      categoryIdentifier: null,
      sound: null,
    },
  },
};
const expectedMessage = { title: 'Maria Alvarez', body: 'Free today?', data: { type: 'message' } };

function answerPermissionPrompt(granted: boolean) {
  const { GRANTED, DENIED } = Notifications.PermissionStatus;
  notifications.requestPermissionsAsync.mockResolvedValue({
    granted,
    status: granted ? GRANTED : DENIED,
    canAskAgain: false,
    expires: 'never',
  });
}

test('registration returns the device token', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });

  expect(await nativePush.register()).toEqual({ token: 'a1b2', platform: 'ios' });
});

test('a replaced token reaches the token handler', () => {
  const handler = jest.fn();
  nativePush.onToken(handler);

  notifications.addPushTokenListener.mock.lastCall?.[0]({ type: 'android', data: 'c3d4' });

  expect(handler).toHaveBeenCalledWith('c3d4');
});

test('a refused prompt reports the permission as denied', async () => {
  answerPermissionPrompt(false);

  expect(await nativePush.requestPermission()).toBe('denied');
});

test.each([
  ['alert', true],
  ['hide', false],
] as const)('presentation %s sets the banner and the sound to %s', async (presentation, isOn) => {
  const handler = jest.fn(() => presentation);
  const unsubscribe = nativePush.onMessage(handler);

  const behavior = await foregroundHandler?.handleNotification(notification);

  expect(handler).toHaveBeenCalledWith(expectedMessage);
  expect(behavior).toMatchObject({ shouldShowBanner: isOn, shouldPlaySound: isOn });
  unsubscribe();
});

test('a foreground push on Android is shown as a local notification on its channel', () => {
  const data: Record<string, string> = { channelId: 'messages' };
  const remoteMessage = { data } as Notifications.FirebaseRemoteMessage;

  receivedListener?.({
    date: 0,
    request: { ...notification.request, trigger: { type: 'push', remoteMessage } },
  });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'notification-1',
    content: { ...expectedMessage, sound: true },
    trigger: { channelId: 'messages' },
  });
});

test.each<[string, Notifications.NotificationTrigger]>([
  ['an iOS push', { type: 'push', payload: {} }],
  ['a local notification', { channelId: 'messages' }],
])('%s is not shown a second time', (_name, trigger) => {
  receivedListener?.({ date: 0, request: { ...notification.request, trigger } });

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the notification that launched the app is opened once', () => {
  notifications.getLastNotificationResponse.mockReturnValue({
    notification,
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
  });
  const handler = jest.fn();

  nativePush.onOpen(handler);

  expect(handler).toHaveBeenCalledWith(expectedMessage);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('Android gets its channels even when the permission is denied', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  answerPermissionPrompt(false);

  await nativePush.requestPermission();

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'messages',
    expect.objectContaining({ name: 'Texts' }),
  );
  platform.restore();
});

test('iOS shows the badge count', async () => {
  await nativePush.setBadgeCount(3);

  expect(notifications.setBadgeCountAsync).toHaveBeenCalledWith(3);
});

test('a badge count of 0 cancels no Android notification', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await nativePush.setBadgeCount(0);

  expect(notifications.setBadgeCountAsync).not.toHaveBeenCalled();
  platform.restore();
});

test('only the matching notifications are dismissed', async () => {
  const content = { ...notification.request.content, data: { type: 'voicemail' } };
  notifications.getPresentedNotificationsAsync.mockResolvedValue([
    notification,
    { date: 0, request: { identifier: 'notification-2', trigger: null, content } },
  ]);

  await nativePush.dismissNotifications(({ data }) => data.type === 'voicemail');

  expect(notifications.dismissNotificationAsync.mock.calls).toEqual([['notification-2']]);
});
