import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCall } from '../../../dev/fakes/api/calls';
import { buildPage } from '../../../dev/fakes/api/InMemoryServer';
import { buildVoicemail } from '../../../dev/fakes/api/voicemails';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp, renderTab, setOnline } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';
import { useVoicemailPlaybackOptions } from '../../voicemail/playbackOptions';
import type { Voicemail } from '../../voicemail/voicemailCache';

const TRANSCRIPT = 'The water heater is knocking.';

let app: TestApp;
let voicemail: Voicemail;

beforeEach(() => {
  useVoicemailPlaybackOptions.setState(useVoicemailPlaybackOptions.getInitialState());
  app = createTestApp();
  voicemail = buildVoicemail({ transcript: TRANSCRIPT });
  app.records.voicemails.push(voicemail);
});

function emitVoicemailChange() {
  const { id: voicemailId, threadId } = voicemail;
  return act(async () =>
    app.server.emitEvent({ type: 'voicemail_changed', voicemailId, threadId }),
  );
}

function getPlayer() {
  return app.services.audioPlayback.players.at(-1);
}

describe('Voicemail tab', () => {
  test('the tile plays in place', async () => {
    await renderTab(app, 'Voicemail');

    await pressButton(/^Play voicemail from \(415\) 555-0125/);

    expect(getPlayer()).toMatchObject({
      state: 'playing',
      source: { uri: app.server.url + voicemail.audioUrl },
    });
    expect(screen.getByRole('button', { name: /^Pause voicemail/ })).toBeOnTheScreen();
  });

  test('playing marks the voicemail as read', async () => {
    await renderTab(app, 'Voicemail');

    await pressButton(/^Play voicemail/);

    await waitFor(() => expect(voicemail.read).toBe(true));
  });

  test('a playing voicemail does not cause its Unread list to reload', async () => {
    app.server.handle('get', '/voicemails', () => buildPage(voicemail.read ? [] : [voicemail]));
    await renderTab(app, 'Voicemail');
    await screen.findByText(TRANSCRIPT);
    fireEvent.press(screen.getByText('Unread'));
    await pressButton(/^Play voicemail/);

    await emitVoicemailChange();

    const requests = app.server.getRequests('get', '/voicemails');
    expect(requests.filter(({ query }) => query.filter === 'unread')).toHaveLength(1);
  });

  test('leaving the tab pauses playback', async () => {
    await renderTab(app, 'Voicemail');
    await pressButton(/^Play voicemail/);

    await pressControl('tab', /Business/);

    expect(getPlayer()?.state).toBe('paused');
  });

  test('offline, the tile explains itself and the voicemail stays unread', async () => {
    await renderTab(app, 'Voicemail');
    await screen.findByText(TRANSCRIPT);
    await setOnline(app, false);

    await pressButton(/^Play voicemail/);

    expect(screen.getByText('Reconnect to listen.')).toBeOnTheScreen();
    expect(screen.getByHintText('Unread')).toBeOnTheScreen();
  });

  test('offline, a listed voicemail still opens', async () => {
    await renderTab(app, 'Voicemail');
    await screen.findByText(TRANSCRIPT);
    await setOnline(app, false);

    await pressButton(TRANSCRIPT);

    expect(await screen.findByRole('button', { name: 'Copy transcript' })).toBeOnTheScreen();
  });

  test('a deleted voicemail leaves the list', async () => {
    await renderTab(app, 'Voicemail');
    await pressButton(TRANSCRIPT);

    await pressButton('Delete');
    await pressButton('Delete voicemail');

    expect(await screen.findByText('No voicemail yet')).toBeOnTheScreen();
  });
});

describe('Voicemail detail', () => {
  const renderDetail = () => renderApp(app, 'VoicemailDetail', { voicemailId: voicemail.id });

  test('opening marks the voicemail as read', async () => {
    await renderDetail();

    await waitFor(() => expect(voicemail.read).toBe(true));
  });

  test('the transcript replaces "Transcribing…" after its event', async () => {
    Object.assign(voicemail, { transcript: null, transcriptStatus: 'pending' });
    await renderDetail();
    await screen.findByText('Transcribing…');

    Object.assign(voicemail, { transcript: TRANSCRIPT, transcriptStatus: 'done' });
    await emitVoicemailChange();

    expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
  });

  test('a voicemail that another phone deleted says so', async () => {
    await renderDetail();
    await screen.findByText(TRANSCRIPT);

    app.records.voicemails.pop();
    await emitVoicemailChange();

    expect(await screen.findByText('This voicemail was deleted')).toBeOnTheScreen();
  });

  test('a declined call is named as the reason', async () => {
    voicemail.routingReason = 'available';
    app.records.calls.push(buildCall({ id: voicemail.callId, endReason: 'declined' }));

    await renderDetail();

    expect(await screen.findByText(/ · Declined$/)).toBeOnTheScreen();
  });

  test('an unknown caller can be blocked', async () => {
    await renderDetail();

    await pressButton('Block this number');
    await pressButton('Block');

    await waitFor(() =>
      expect(app.server.getRequests('patch', '/number-flags')).toMatchObject([
        { body: { remoteNumber: voicemail.remoteNumber, blocked: true } },
      ]),
    );
  });

  test('the speed applies while playing', async () => {
    await renderDetail();
    await pressButton('Play');

    await pressButton('Speed, 1×');

    expect(getPlayer()?.rate).toBe(1.5);
  });

  test('turning the speaker off moves playback to the earpiece', async () => {
    await renderDetail();
    await pressButton('Play');

    await pressControl('switch', 'Speaker');

    expect(app.services.audioPlayback.output).toBe('earpiece');
  });

  test('the screen turns off at the ear while the earpiece plays', async () => {
    await renderDetail();
    await pressControl('switch', 'Speaker');

    await pressButton('Play');

    await waitFor(() => expect(app.services.proximitySensor.isMonitoring).toBe(true));
  });

  test('skipping stops at the end', async () => {
    voicemail.durationSec = 3;
    await renderDetail();

    await pressButton('Skip 5 seconds');

    expect(getPlayer()?.positionSec).toBe(3);
  });

  test('a screen reader can adjust the position', async () => {
    await renderDetail();

    fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '5 sec of 42 sec' });
  });

  test('Call back dials the caller from the business line', async () => {
    await renderDetail();

    await pressButton('Call back');

    await waitFor(() =>
      expect(app.server.getRequests('post', '/calls')).toMatchObject([
        { body: { remoteNumber: voicemail.remoteNumber } },
      ]),
    );
  });

  test('a call stops playback', async () => {
    await renderDetail();
    await pressButton('Play');

    await pressButton('Call back');

    await waitFor(() => expect(getPlayer()?.state).toBe('released'));
  });

  test('nothing plays during a call', async () => {
    await renderDetail();
    await pressButton('Call back');
    await pressButton('Minimize call');

    await pressButton('Play');

    expect(screen.getByText('Finish your current call first')).toBeOnTheScreen();
    expect(app.services.audioPlayback).toMatchObject({ output: null, players: [] });
  });

  test('Text opens the caller’s conversation', async () => {
    await renderDetail();

    await pressButton('Text');

    await waitFor(() =>
      expect(app.server.getRequests('post', '/threads')).toMatchObject([
        { body: { remoteNumber: voicemail.remoteNumber } },
      ]),
    );
  });

  test('a private number cannot be called back', async () => {
    voicemail.remoteNumber = 'anonymous';

    await renderDetail();

    expect(await screen.findByText('Private number')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call back' })).toBeNull();
  });
});
