import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { FAKE_RECORDING_URI } from '../../../dev/fakes/FakeAudioRecorder';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
});

async function startRecording() {
  await renderApp(app, 'Greeting');
  await pressButton('Start recording');
}

async function recordGreeting() {
  await startRecording();
  await pressButton('Stop recording');
  await screen.findByText('Not saved yet');
}

async function typeGreeting(text: string) {
  await renderApp(app, 'Greeting');
  await pressControl('radio', 'Text');
  fireEvent.changeText(screen.getByLabelText('Greeting text'), text);
}

test('a recording can be heard before it is saved', async () => {
  await recordGreeting();

  await pressButton('Listen');

  expect(app.services.audioPlayback.players).toMatchObject([
    { state: 'playing', source: { uri: FAKE_RECORDING_URI } },
  ]);
});

test('a saved recording becomes the current greeting', async () => {
  await recordGreeting();

  await pressButton('Save greeting');

  expect(await screen.findByText('Recorded · 0:06')).toBeOnTheScreen();
  expect(app.services.files.readFile).toHaveBeenCalledWith(FAKE_RECORDING_URI);
});

test('a refused recording stays, with the reason', async () => {
  app.server.rejectRoute('put', '/greeting/recording', 400, 'greeting_silent');
  await recordGreeting();

  await pressButton('Save greeting');

  expect(await screen.findByText(/We couldn’t hear anything/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Listen' })).toBeOnTheScreen();
});

test('a recording stops at one minute', async () => {
  await startRecording();

  app.services.audioRecorder.durationSec = 60;

  expect(await screen.findByText('Not saved yet')).toBeOnTheScreen();
});

test('a recording stops when the app moves to the background', async () => {
  await startRecording();

  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => listeners.forEach(([, listener]) => listener('background')));

  expect(await screen.findByText('Not saved yet')).toBeOnTheScreen();
});

test('leaving during a recording asks first and then releases the microphone', async () => {
  await startRecording();
  await waitFor(() => expect(app.services.audioRecorder.isRecording).toBe(true));

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(app.services.audioRecorder.isRecording).toBe(false));
});

test('a denied microphone is explained and nothing is recorded', async () => {
  jest.spyOn(app.services.callMedia, 'requestMicrophone').mockResolvedValue(false);

  await startRecording();

  expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
  expect(app.services.audioRecorder.isRecording).toBe(false);
});

test('a recorder that fails to start is reported', async () => {
  jest
    .spyOn(app.services.audioRecorder, 'startRecording')
    .mockRejectedValue(new Error('device is busy'));

  await startRecording();

  expect(await screen.findByText('Couldn’t record')).toBeOnTheScreen();
});

test('a typed greeting is saved', async () => {
  await typeGreeting('Leave a message.');

  await pressButton('Save greeting');

  await waitFor(() => expect(app.records.greeting.text).toBe('Leave a message.'));
});

test('"Hear it" plays the text without saving it', async () => {
  await typeGreeting('Leave a message.');

  await pressButton('Hear it');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(app.records.greeting.kind).toBe('default');
});

test.each([
  ['blank', ' \n'],
  ['601-character', 'a'.repeat(601)],
])('a %s text cannot be saved', async (_description, text) => {
  await typeGreeting(text);

  expect(screen.getByRole('button', { name: 'Save greeting' })).toBeDisabled();
});

test('a server without a speech service offers only recording', async () => {
  app.records.greeting.isTextAvailable = false;

  await renderApp(app, 'Greeting');

  await screen.findByRole('button', { name: 'Start recording' });
  expect(screen.queryByRole('radio', { name: 'Text' })).toBeNull();
});

test('the owner can return to the standard greeting', async () => {
  app.records.greeting.kind = 'recorded';
  await renderApp(app, 'Greeting');

  await pressButton('Reset to the standard greeting');
  await pressButton('Erase my greeting');

  expect(await screen.findByText('Standard · 0:06')).toBeOnTheScreen();
});
