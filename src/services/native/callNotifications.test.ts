import * as Notifications from 'expo-notifications';

import { buildSystemCallListeners } from '../../../dev/testing/systemCallListeners';
import {
  addCallNotificationListeners,
  dismissCallNotifications,
  showSilentCallNotification,
} from './callNotifications';

jest.mock(
  'expo-notifications',
  () =>
    ({
      addNotificationReceivedListener: jest.fn(),
      addNotificationResponseReceivedListener: jest.fn(),
      clearLastNotificationResponse: jest.fn(),
      dismissNotificationAsync: jest.fn(),
      getLastNotificationResponse: jest.fn(),
      getPresentedNotificationsAsync: jest.fn(),
      scheduleNotificationAsync: jest.fn(),
    }) satisfies Partial<typeof Notifications>,
);

const CALL = { callId: 'call-1', displayName: 'Mission Supply' };

function buildNotification(
  identifier: string,
  data: Record<string, string>,
): Notifications.Notification {
  const content = {
    title: null,
    subtitle: null,
    body: null,
    sound: null,
    categoryIdentifier: null,
    data,
  };
  return { date: 0, request: { identifier, content, trigger: null } };
}

const callNotification = buildNotification('push-1', {
  type: 'incoming_call',
  callId: CALL.callId,
});
const missedCallNotification = buildNotification('push-2', {
  type: 'missed_call',
  callId: CALL.callId,
});

function launchFromNotification(
  notification: Notifications.Notification,
  actionIdentifier: string,
) {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue({ notification, actionIdentifier });
  const listeners = buildSystemCallListeners();
  addCallNotificationListeners(listeners);
  return listeners;
}

test('a silent call notification has the call category and no sound', async () => {
  jest.mocked(Notifications.getPresentedNotificationsAsync).mockResolvedValue([]);

  await showSilentCallNotification(CALL);

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall?.[0]).toMatchObject({
    content: { title: 'Mission Supply', categoryIdentifier: 'incoming_call', sound: false },
  });
});

test('no notification is added when the push has shown one', async () => {
  jest.mocked(Notifications.getPresentedNotificationsAsync).mockResolvedValue([callNotification]);

  await showSilentCallNotification(CALL);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('dismissing the ring keeps the missed-call notification', async () => {
  jest
    .mocked(Notifications.getPresentedNotificationsAsync)
    .mockResolvedValue([callNotification, missedCallNotification]);

  await dismissCallNotifications(CALL.callId);

  expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([['push-1']]);
});

test.each([
  ['answer', 'onAnswer'],
  ['decline', 'onEnd'],
  ['expo.modules.notifications.actions.DEFAULT', 'onIncoming'],
] as const)('a launch from the action %s calls %s', (actionIdentifier, listenerName) => {
  const listeners = launchFromNotification(callNotification, actionIdentifier);

  expect(listeners[listenerName]).toHaveBeenCalledWith(CALL.callId);
});

test('a launch from another notification is left for the push service', () => {
  launchFromNotification(missedCallNotification, 'expo.modules.notifications.actions.DEFAULT');

  expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
});
