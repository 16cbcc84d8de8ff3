import { focusManager } from '@tanstack/react-query';

import { buildRingingCall } from '../../dev/fakes/api/calls';
import { buildContact } from '../../dev/fakes/api/contacts';
import { advanceTime, CallControllerFixture } from '../../dev/testing/callController';
import { getCallPresentation } from './activeCall';
import { CONNECT_TIMEOUT_MS, ICE_RESTART_INTERVAL_MS, RECONNECT_TIMEOUT_MS } from './CallAudio';
import { BUSY_TONE_DURATION_MS } from './CallSession';

const CALL_ID = 'call-1';
const CONNECTED_AT = '2027-03-09T22:41:00Z';

let phone: CallControllerFixture;

beforeEach(async () => {
  // Reading a response body needs real microtasks.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  phone = new CallControllerFixture();
  await advanceTime();
});

afterEach(() => {
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

function failNextRequest() {
  jest.spyOn(phone.server, 'fetch').mockRejectedValueOnce(new TypeError('Network request failed'));
}

describe('a ringing call', () => {
  test.each([
    [false, 'ringing'],
    [true, 'ringingSilently'],
  ])('with isSilent %s has the system status %s', async (isSilent, expectedStatus) => {
    await phone.receiveCall({ isSilent });

    expect(phone.systemCalls.statuses.get(CALL_ID)).toBe(expectedStatus);
  });

  test.each([
    [true, '★ Maria Alvarez'],
    [false, 'Maria Alvarez'],
  ])('from a contact with vip %s has the system name "%s"', async (vip, expectedName) => {
    await phone.receiveCall({ contact: buildContact({ vip }) });

    expect(phone.systemCalls.displayNames.get(CALL_ID)).toBe(expectedName);
  });

  test('stops when another phone answers', async () => {
    await phone.receiveCall();

    await phone.updateRecord({ state: 'connecting' });

    expect(getCallPresentation(phone.call)).toBe('hidden');
    expect(phone.systemCalls.statuses.get(CALL_ID)).toBe('answeredElsewhere');
  });

  test('stops by a local timeout when no event arrives', async () => {
    await phone.receiveCall({ ringRemainingMs: 20_000 });
    phone.server.isReachable = false;

    await advanceTime(20_000);

    expect(phone.systemCalls.statuses.get(CALL_ID)).toBe('unanswered');
  });

  test('does not ring again when a stale record follows the decline', async () => {
    await phone.receiveCall();
    phone.controller.session?.hangUp();
    phone.controller.dismissEndedCall();

    await phone.updateRecord({ state: 'ringing' });

    expect(phone.call).toBeNull();
  });

  test('is found when it began before the controller started', async () => {
    phone.stopController();
    await phone.receiveCall();

    phone.controller.start();
    await advanceTime();

    expect(phone.call?.phase).toBe('incoming');
  });

  test('is found after a socket reconnection', async () => {
    phone.records.push(buildRingingCall());

    phone.controller.syncLiveCalls();
    await advanceTime();

    expect(phone.call?.phase).toBe('incoming');
  });

  test('ends as answered elsewhere when this phone answers second', async () => {
    await phone.receiveCall();
    phone.records[0] = buildRingingCall({ state: 'connecting' });
    phone.server.rejectRoute('post', '/calls/{id}/answer', 409, 'call_not_ringing');

    await phone.answerCall();

    expect(phone.call?.end?.reason).toBe('answered_elsewhere');
  });
});

describe('the system call UI', () => {
  test('answers a call that the app has not read yet', async () => {
    phone.records.push(buildRingingCall());

    phone.systemCalls.listeners?.onIncoming(CALL_ID);
    phone.systemCalls.listeners?.onAnswer(CALL_ID);
    await advanceTime();

    expect(phone.systemCalls.statuses.get(CALL_ID)).toBe('connected');
  });

  test('declines a call that the app has not read yet', async () => {
    phone.systemCalls.listeners?.onEnd(CALL_ID);
    await advanceTime();

    expect(phone.server.getRequests('post', '/calls/{id}/decline')).toHaveLength(1);
  });

  test('answers although the first read of the call fails', async () => {
    phone.records.push(buildRingingCall());
    failNextRequest();

    phone.systemCalls.listeners?.onAnswer(CALL_ID);
    await advanceTime();

    expect(phone.systemCalls.statuses.get(CALL_ID)).toBe('connected');
  });

  test('answers in the background although the first read of the ICE servers fails', async () => {
    focusManager.setFocused(false);
    await phone.receiveCall();
    failNextRequest();

    phone.systemCalls.listeners?.onAnswer(CALL_ID);
    await advanceTime(CONNECT_TIMEOUT_MS);

    expect(phone.systemCalls.statuses.get(CALL_ID)).toBe('connected');
  });

  test('repeats a decline that fails', async () => {
    await phone.receiveCall();
    failNextRequest();

    phone.systemCalls.listeners?.onEnd(CALL_ID);
    await advanceTime();

    expect(phone.server.getRequests('post', '/calls/{id}/decline')).toHaveLength(1);
  });

  test('repeats a hang-up that fails', async () => {
    await phone.connectInboundCall();
    failNextRequest();

    phone.systemCalls.listeners?.onEnd(CALL_ID);
    await advanceTime();

    expect(phone.server.getRequests('post', '/calls/{id}/hang-up')).toHaveLength(1);
  });

  test('stops the ring of a late push', async () => {
    phone.records.push(buildRingingCall({ state: 'voicemail', endReason: 'no_answer' }));

    phone.systemCalls.listeners?.onIncoming(CALL_ID);
    await advanceTime();

    expect(phone.systemCalls.statuses.get(CALL_ID)).toBe('remoteEnded');
  });

  test('frees the line for the next call when its ring times out before any timer', async () => {
    await phone.receiveCall();
    phone.systemCalls.listeners?.onRingTimeout(CALL_ID);

    await phone.receiveCall({ id: 'call-2' });

    expect(phone.systemCalls.statuses.get('call-2')).toBe('ringing');
  });

  test('sends the digits of its own keypad', async () => {
    await phone.connectInboundCall();

    phone.systemCalls.listeners?.onDigits('42');
    await advanceTime();

    expect(phone.server.getRequests('post', '/calls/{id}/digits')).toMatchObject([
      { body: { digits: '42' } },
    ]);
  });

  test('cannot answer without the microphone', async () => {
    phone.callMedia.isMicrophoneGranted = false;
    await phone.receiveCall();

    phone.systemCalls.listeners?.onAnswer(CALL_ID);
    await advanceTime();

    expect(phone.call?.end?.reason).toBe('microphone_denied');
  });

  test.each(['onMuteChange', 'onHoldChange'] as const)(
    'silences the microphone through %s',
    async (listenerName) => {
      await phone.connectInboundCall();

      phone.systemCalls.listeners?.[listenerName](true);

      expect(phone.callMedia.isMuted).toBe(true);
    },
  );
});

describe('an outbound call', () => {
  test('ignores a stale record of an earlier state', async () => {
    await phone.placeCall();
    await phone.updateRecord({ state: 'connected', connectedAt: CONNECTED_AT });

    await phone.updateRecord({ state: 'ringing', connectedAt: null });

    expect(phone.call?.phase).toBe('connected');
  });

  test('is never sent when it is hung up at once', async () => {
    phone.controller.placeCall('+14155550118', null);

    phone.controller.session?.hangUp();
    await advanceTime();

    expect(phone.server.getRequests('post', '/calls')).toHaveLength(0);
    expect(phone.callMedia.isOpen).toBe(false);
  });

  test('repeats a hang-up that overtook the call request', async () => {
    phone.server.handle('post', '/calls', ({ body }) => {
      phone.controller.session?.hangUp();
      return {
        call: buildRingingCall({ id: body.id, direction: 'out', state: 'connecting' }),
        answer: '',
      };
    });

    await phone.placeCall();

    expect(phone.server.getRequests('post', '/calls/{id}/hang-up')).toHaveLength(2);
  });

  test('fails when audio does not connect in time', async () => {
    phone.callMedia.canConnect = false;
    await phone.placeCall();

    await advanceTime(CONNECT_TIMEOUT_MS);

    expect(phone.call?.end?.reason).toBe('media_timeout');
    expect(phone.callMedia.isOpen).toBe(false);
  });

  test('keeps its audio open only for the duration of the busy tone', async () => {
    await phone.placeCall();

    await phone.updateRecord({ state: 'ended', endReason: 'busy' });
    expect(phone.callMedia.isOpen).toBe(true);

    await advanceTime(BUSY_TONE_DURATION_MS);
    expect(phone.callMedia.isOpen).toBe(false);
  });
});

describe('a connected call', () => {
  beforeEach(() => phone.connectInboundCall());

  test('is unaffected by a second call that rings and hangs up', async () => {
    await phone.receiveCall({ id: 'call-2' });
    await phone.updateRecord({ state: 'ended', endReason: 'line_busy' }, 1);

    expect(phone.call).toMatchObject({ id: CALL_ID, phase: 'connected' });
    expect(phone.callMedia.isOpen).toBe(true);
  });

  test('recovers when a later ICE restart succeeds', async () => {
    phone.server.isReachable = false;
    phone.callMedia.dropConnection();
    await advanceTime(ICE_RESTART_INTERVAL_MS);
    expect(phone.call?.isReconnecting).toBe(true);

    phone.server.isReachable = true;
    await advanceTime(RECONNECT_TIMEOUT_MS);

    expect(phone.call).toMatchObject({ phase: 'connected', isReconnecting: false });
  });

  test('restarts ICE once after a network change', async () => {
    phone.controller.session?.handleNetworkChange();
    await advanceTime(RECONNECT_TIMEOUT_MS);

    expect(phone.server.getRequests('post', '/calls/{id}/reconnect')).toHaveLength(1);
  });

  test('ends when audio does not return in time', async () => {
    phone.server.isReachable = false;

    phone.callMedia.dropConnection();
    await advanceTime(RECONNECT_TIMEOUT_MS);

    expect(phone.call?.end?.reason).toBe('connection_lost');
  });

  test('sends a digit only after the previous one was acknowledged', async () => {
    phone.server.handle('post', '/calls/{id}/digits', () => new Promise<void>(() => {}));

    phone.controller.session?.pressKey('1');
    phone.controller.session?.pressKey('2');
    await advanceTime();

    expect(phone.server.getRequests('post', '/calls/{id}/digits')).toMatchObject([
      { body: { digits: '1' } },
    ]);
  });

  test('releases the microphone at sign-out', () => {
    phone.stopController();

    expect(phone.callMedia.isOpen).toBe(false);
  });
});
