import { waitFor } from '@testing-library/react-native';
import * as Calls from 'expo-callkit-telecom';
import { AppState, Platform } from 'react-native';

import { buildSystemCallListeners } from '../../../dev/testing/systemCallListeners';
import { buildRingingSession } from '../../../dev/testing/systemCallSession';
import type { SystemCall } from '../systemCalls';
import { showSilentCallNotification } from './callNotifications';
import { NativeSystemCalls } from './systemCalls';

jest.mock('expo-callkit-telecom', () => {
  const mockAddListener = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    addAudioRouteChangedListener: mockAddListener(),
    addCallAnsweredListener: mockAddListener(),
    addCallEndedListener: mockAddListener(),
    addCallSessionAddedListener: mockAddListener(),
    addCallSessionRemovedListener: mockAddListener(),
    addDTMFListener: mockAddListener(),
    addReportedCallEndedListener: mockAddListener(),
    addSetHeldActionListener: mockAddListener(),
    addSetMutedActionListener: mockAddListener(),
    addVoIPPushTokenUpdatedListener: mockAddListener(),
    answerCall: jest.fn(),
    endCall: jest.fn(),
    fulfillIncomingCallConnected: jest.fn(),
    getActiveCallSession: jest.fn(),
    getVoIPPushToken: jest.fn(),
    playDTMF: jest.fn(),
    prepareAudioSessionForCall: jest.fn(),
    registerVoIPPush: jest.fn(),
    reportCallEnded: jest.fn(),
    reportIncomingCall: jest.fn(async () => {}),
    reportOutgoingCallConnected: jest.fn(),
    startOutgoingCall: jest.fn(async () => 'outgoing-session'),
  } satisfies Partial<typeof Calls>;
});
jest.mock('./callNotifications', () => ({
  addCallNotificationListeners: () => [],
  dismissCallNotifications: jest.fn(),
  registerCallNotifications: jest.fn(),
  showSilentCallNotification: jest.fn(),
}));

const CALL: SystemCall = {
  callId: 'call-1',
  direction: 'in',
  remoteNumber: '+14155550118',
  displayName: 'Maria Alvarez',
};
const meta = { flushed: false, timestamp: '2027-03-09T22:41:00Z' };

/** Calls the listener that was last passed to `addListener`. */
async function emitEvent<Event>(
  addListener: (listener: (event: Event) => void) => unknown,
  event: NoInfer<Event>,
) {
  await jest.mocked(addListener).mock.lastCall?.[0](event);
}

function startService(launchSession: Calls.CallSession | null = null) {
  jest.mocked(Calls.getActiveCallSession).mockResolvedValue(launchSession);
  const service = new NativeSystemCalls();
  const listeners = buildSystemCallListeners();
  service.subscribe(listeners);
  return { service, listeners };
}

async function startRingingService() {
  const result = startService();
  await emitEvent(Calls.addCallSessionAddedListener, { meta, session: buildRingingSession() });
  return result;
}

function emitAnswer() {
  return emitEvent(Calls.addCallAnsweredListener, {
    meta,
    id: 'session-1',
    requestId: 'request-1',
  });
}

describe('alerting', () => {
  test('a socket event reports the call as the push does', async () => {
    const { service } = startService();

    await service.showIncomingCall(CALL, { isSilent: false });

    expect(Calls.reportIncomingCall).toHaveBeenCalledWith(buildRingingSession().incomingCallEvent);
  });

  test('a socket event after the push reports nothing', async () => {
    const { service } = await startRingingService();

    await service.showIncomingCall(CALL, { isSilent: false });

    expect(Calls.reportIncomingCall).not.toHaveBeenCalled();
  });

  test('a push after the socket event is ended without ending the call', async () => {
    const { listeners } = await startRingingService();

    await emitEvent(Calls.addCallSessionAddedListener, {
      meta,
      session: buildRingingSession({ id: 'duplicate' }),
    });
    await emitEvent(Calls.addCallSessionRemovedListener, { meta, id: 'duplicate' });

    expect(Calls.reportCallEnded).toHaveBeenCalledWith('duplicate', 'answeredElsewhere');
    expect(listeners.onEnd).not.toHaveBeenCalled();
  });

  test.each([
    ['background', 1],
    ['active', 0],
  ] as const)(
    'a silent call in app state %s shows %d notifications and never rings',
    async (appState, expectedCount) => {
      AppState.currentState = appState;
      const { service } = startService();

      await service.showIncomingCall(CALL, { isSilent: true });

      expect(showSilentCallNotification).toHaveBeenCalledTimes(expectedCount);
      expect(Calls.reportIncomingCall).not.toHaveBeenCalled();
    },
  );
});

describe('cold start', () => {
  test('a call that rang before launch is announced', async () => {
    const { listeners } = startService(buildRingingSession());

    await waitFor(() => expect(listeners.onIncoming).toHaveBeenCalledWith(CALL.callId));
  });

  test('a queued answer is delivered with the server call ID', async () => {
    const { listeners } = startService(buildRingingSession());

    await emitAnswer();

    expect(listeners.onAnswer).toHaveBeenCalledWith(CALL.callId);
  });
});

describe('connecting', () => {
  test('answering in the app answers the system call', async () => {
    const { service } = await startRingingService();

    await service.activateCall(CALL);

    expect(Calls.answerCall).toHaveBeenCalledWith('session-1');
  });

  test('a call answered on the lock screen is not answered again', async () => {
    const { service } = await startRingingService();
    await emitAnswer();

    await service.activateCall(CALL);

    expect(Calls.answerCall).not.toHaveBeenCalled();
  });

  test('connected audio fulfills the answer request', async () => {
    const { service } = await startRingingService();
    await emitAnswer();

    await service.reportConnected(CALL.callId);

    expect(Calls.fulfillIncomingCallConnected).toHaveBeenCalledWith('request-1');
  });

  test('an iPhone registers an answered silent call as incoming', async () => {
    const { service } = startService();
    jest.mocked(Calls.reportIncomingCall).mockImplementationOnce(async () => {
      jest.mocked(Calls.getActiveCallSession).mockResolvedValue(buildRingingSession());
    });

    await service.activateCall(CALL);

    expect(Calls.answerCall).toHaveBeenCalledWith('session-1');
  });

  test('an answered silent call that a Focus mode refuses is registered as outgoing', async () => {
    const { service } = startService();
    jest.mocked(Calls.reportIncomingCall).mockRejectedValueOnce(new Error('filtered'));

    await service.activateCall(CALL);

    expect(Calls.startOutgoingCall).toHaveBeenCalled();
  });

  test('Android does not ring for an answered silent call', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const { service } = startService();

    await service.activateCall(CALL);

    expect(Calls.reportIncomingCall).not.toHaveBeenCalled();
    platform.restore();
  });

  test('an outgoing call is reported as connected under its session ID', async () => {
    const { service } = startService();
    await service.activateCall({ ...CALL, direction: 'out' });

    await service.reportConnected(CALL.callId);

    expect(Calls.reportOutgoingCallConnected).toHaveBeenCalledWith('outgoing-session');
  });
});

describe('during a call', () => {
  test('a key tone is played for the system call', async () => {
    const { service } = await startRingingService();

    await service.playKeyTone(CALL.callId, '5');

    expect(Calls.playDTMF).toHaveBeenCalledWith('session-1', '5');
  });

  test.each([
    ['background', 1],
    ['active', 0],
  ] as const)('a digit in app state %s is forwarded %d times', async (appState, expectedCount) => {
    AppState.currentState = appState;
    const { listeners } = await startRingingService();

    await emitEvent(Calls.addDTMFListener, { meta, id: 'session-1', digits: '5' });

    expect(listeners.onDigits).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([
    ['builtInReceiver', 'earpiece'],
    ['builtInSpeaker', 'speaker'],
    ['bluetoothHFP', 'headset'],
  ] as const)('the output %s is the route %s', async (portType, expectedRoute) => {
    const { listeners } = startService();
    const currentRoute = { inputs: [], outputs: [{ portType, portName: '', uid: '' }] };

    await emitEvent(Calls.addAudioRouteChangedListener, { meta, currentRoute });

    expect(listeners.onAudioRouteChange).toHaveBeenCalledWith(expectedRoute);
  });
});

describe('ending', () => {
  test('ending the call in the system UI notifies the app once', async () => {
    const { listeners } = await startRingingService();
    const session = buildRingingSession();

    await emitEvent(Calls.addCallEndedListener, { meta, id: session.id, session });
    await emitEvent(Calls.addCallSessionRemovedListener, { meta, id: session.id });

    expect(jest.mocked(listeners.onEnd).mock.calls).toEqual([[CALL.callId]]);
  });

  test('an end that the app reported does not notify the app', async () => {
    const { service, listeners } = await startRingingService();

    await service.reportEnded(CALL.callId, 'answeredElsewhere');
    await emitEvent(Calls.addCallSessionRemovedListener, { meta, id: 'session-1' });

    expect(Calls.reportCallEnded).toHaveBeenCalledWith('session-1', 'answeredElsewhere');
    expect(listeners.onEnd).not.toHaveBeenCalled();
  });

  test('the system ring timeout is reported as a timeout, not as a decline', async () => {
    const { listeners } = await startRingingService();

    await emitEvent(Calls.addReportedCallEndedListener, {
      meta,
      id: 'session-1',
      session: buildRingingSession(),
      reason: 'unanswered',
    });
    await emitEvent(Calls.addCallSessionRemovedListener, { meta, id: 'session-1' });

    expect(listeners.onRingTimeout).toHaveBeenCalledWith(CALL.callId);
    expect(listeners.onEnd).not.toHaveBeenCalled();
  });
});

test.each([
  ['APNS_VOIP', [['token-1']]],
  ['FCM', []],
] as const)('a %s token gives the VoIP handler the calls %j', (type, expectedCalls) => {
  jest.mocked(Calls.getVoIPPushToken).mockReturnValue({ token: 'token-1', type });
  const handler = jest.fn();

  new NativeSystemCalls().onVoipToken(handler);

  expect(handler.mock.calls).toEqual(expectedCalls);
});
