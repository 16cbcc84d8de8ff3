import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePush } from './push';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const notifications = jest.mocked(Notifications);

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
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });
}

test('registration returns the device token', async () => {
  answerPermissionPrompt(true);

  expect(await nativePush.register()).toEqual({ token: 'a1b2', platform: 'ios' });
});

test('a denied permission gives no token', async () => {
  answerPermissionPrompt(false);

  expect(await nativePush.register()).toBeNull();
});

test('a foreground notification reaches the message handler', () => {
  const handler = jest.fn();
  nativePush.onMessage(handler);

  notifications.addNotificationReceivedListener.mock.lastCall?.[0](notification);

  expect(handler).toHaveBeenCalledWith(expectedMessage);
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

  await nativePush.register();

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'messages',
    expect.objectContaining({ name: 'Texts' }),
  );
  platform.restore();
});
