import { act, screen } from '@testing-library/react-native';

import { buildRingingCall } from '../../../dev/fakes/api/calls';
import { buildContact, buildLabel } from '../../../dev/fakes/api/contacts';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderComponent } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';
import type { Call } from '../../calling/activeCall';
import { CallOverlay } from './CallOverlay';

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  await renderComponent(app, <CallOverlay />);
});

/** Stores a record, which hides an earlier one with the same ID, and delivers its event. */
async function publishCall(overrides?: Partial<Call>) {
  const call = buildRingingCall(overrides);
  app.records.calls.unshift(call);
  await act(async () =>
    app.server.emitEvent({ type: 'call_changed', callId: call.id, threadId: call.threadId }),
  );
}

describe('an incoming call', () => {
  test('shows the line and what the owner knows about the caller', async () => {
    const contact = buildContact({ vip: true, labelIds: ['label-1'], notes: 'Gate code 4471.' });
    app.records.contacts.push(contact);
    app.records.labels.push(buildLabel());
    app.records.addMessage({ remoteNumber: '+14155550118', direction: 'in', body: 'Free today?' });

    await publishCall({ contact });

    const expectedTexts = [
      'Harbor Plumbing · Business line',
      'Maria Alvarez',
      'VIP',
      'Clients',
      'Free today?',
      'Gate code 4471.',
    ];
    for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('leaves the screen on at the ear', async () => {
    await publishCall();
    await screen.findByRole('button', { name: 'Answer' });

    expect(app.services.proximitySensor.isMonitoring).toBe(false);
  });

  test('from a private number offers no text reply', async () => {
    await publishCall({ remoteNumber: 'anonymous' });

    expect(await screen.findByText('Private number')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reply with text' })).toBeNull();
  });

  test('is declined by a text reply', async () => {
    await publishCall();

    await pressButton('Reply with text');
    await pressButton('On my way. See you soon.');

    expect(app.server.getRequests('post', '/calls/{id}/decline')).toHaveLength(1);
  });

  test('keeps ringing when the microphone is denied', async () => {
    app.services.callMedia.isMicrophoneGranted = false;
    await publishCall();

    await pressButton('Answer');
    await pressButton('Not now');

    expect(app.services.systemCalls.statuses.get('call-1')).toBe('ringing');
  });

  test('plays a screened name that has no transcript', async () => {
    await publishCall({
      screening: { audioUrl: '/media/name.wav', durationSec: 3, peaks: [50], transcript: null },
    });

    await pressButton('Play name');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('a connected call', () => {
  const connectedAt = '2027-03-09T22:41:00Z';

  beforeEach(async () => {
    await publishCall();
    await pressButton('Answer');
    await screen.findByRole('timer');
  });

  test('Mute also mutes the system call', async () => {
    await pressControl('switch', 'Mute');

    expect(app.services.callMedia.isMuted).toBe(true);
    expect(app.services.systemCalls.isMuted).toBe(true);
  });

  test('Speaker changes the audio route', async () => {
    await pressControl('switch', 'Speaker');

    expect(app.services.systemCalls.isSpeakerOn).toBe(true);
  });

  test.each([
    ['earpiece', true],
    ['speaker', false],
    ['headset', false],
  ] as const)('on the %s sets proximity monitoring to %s', (audioRoute, isMonitoring) => {
    act(() => app.services.systemCalls.listeners?.onAudioRouteChange(audioRoute));

    expect(app.services.proximitySensor.isMonitoring).toBe(isMonitoring);
  });

  test('stops proximity monitoring when it ends', async () => {
    await pressButton('Hang up');

    expect(app.services.proximitySensor.isMonitoring).toBe(false);
  });

  test('plays the tone of a pressed key', async () => {
    await pressButton('Keypad');

    await pressButton('5');

    expect(app.services.systemCalls.playedKeyTones).toEqual(['5']);
  });

  test('can be resumed after the system held it', async () => {
    act(() => app.services.systemCalls.listeners?.onHoldChange(true));

    await pressButton('Resume');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('can be hung up from the minimized bar', async () => {
    await pressButton('Minimize call');

    await pressButton('Hang up');

    expect(app.server.getRequests('post', '/calls/{id}/hang-up')).toHaveLength(1);
  });

  test('names a second caller while minimized', async () => {
    await pressButton('Minimize call');

    await publishCall({
      id: 'call-2',
      remoteNumber: '+16285550109',
      state: 'voicemail',
      endReason: 'line_busy',
    });

    expect(await screen.findByText('(628) 555-0109 called')).toBeOnTheScreen();
  });

  test('offers Call back after the connection is lost', async () => {
    await publishCall({ state: 'ended', endReason: 'connection_lost', connectedAt });

    await pressButton('Call back');

    expect(await screen.findByText('Calling…')).toBeOnTheScreen();
  });
});
